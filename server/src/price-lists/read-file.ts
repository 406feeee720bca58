import type { FileReading, FileRefusal, PriceTable } from '@butcher/core/contract/price-lists';
import { missingColumn } from '@butcher/core/rules/price-lists/listed-rows';
import { readCsv } from './csv.ts';
import { findTable } from './find-table.ts';
import { FileRefused } from './refusal.ts';
import type { Sheet } from './sheet.ts';
import { readXlsx } from './xlsx.ts';

/** By a file's first bytes, in hexadecimal, since its name often lies. */
const ZIP = /^504b0[35]/;
const SENT_BY_MISTAKE: [FileRefusal['cause'], RegExp][] = [
  ['empty', /^$/],
  ['old_excel', /^d0cf11e0/],
  ['pdf', /^25504446/],
  ['picture', /^(?:ffd8ff|89504e47|.{8}66747970)/],
];

async function sheetsOf(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 8);
  const [mistake] = SENT_BY_MISTAKE.find(([, pattern]) => pattern.test(signature)) ?? [];
  if (mistake) throw new FileRefused(mistake);
  try {
    return ZIP.test(signature) ? await readXlsx(bytes) : [readCsv(bytes)];
  } catch (error) {
    throw error instanceof FileRefused ? error : new FileRefused('damaged');
  }
}

const likelihood = ({ guessedColumns, titles }: PriceTable): number =>
  missingColumn(guessedColumns) ? 0 : 1 + Math.sign(titles.length);

/** A small file can keep this busy for long, so a server calls it through `readApart`. */
export async function readPriceFile(bytes: Buffer): Promise<FileReading> {
  try {
    const tables = (await sheetsOf(bytes)).map(findTable).filter((table) => table.lines.length > 0);
    const [likeliest, ...others] = tables.sort((a, b) => likelihood(b) - likelihood(a));
    return likeliest ? { tables: [likeliest, ...others] } : { refusal: { cause: 'empty' } };
  } catch (error) {
    if (error instanceof FileRefused) return { refusal: error.refusal };
    throw error;
  }
}
