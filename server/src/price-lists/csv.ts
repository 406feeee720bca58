import { detect } from 'jschardet';
import Papa from 'papaparse';
import { FileRefused } from './refusal.ts';
import { Sheet } from './sheet.ts';

const SAMPLE_ROWS = 200;
/** Markup, or a first line that is not text. */
const NOT_A_TABLE = /^(?:\s*[<{]|.*\0)/;

const rowsSplitBy = (delimiter: string, sample: string): number =>
  Papa.parse<string[]>(sample, { delimiter }).data.filter((cells) => cells.length > 1).length;

/** False for plain lines whose commas are those of "Merguez, maison 14,90 €". */
function commasSeparate(sample: string): boolean {
  const withoutPrices = sample.replace(/ \d+,\d\d?(?![\d.,])/g, '');
  return /,\S/.test(withoutPrices) || rowsSplitBy(',', withoutPrices) > rowsSplitBy(',', sample) / 2;
}

/** Papa's own guess is misled by titles and by decimal commas, so the comma comes last. */
function separatorOf(text: string): string {
  const sample = text.split('\n', SAMPLE_ROWS).join('\n');
  const separators = [';', '\t', '|', ...(commasSeparate(sample) ? [','] : [])];
  const counts = separators.map((separator) => rowsSplitBy(separator, sample));
  return separators[counts.findIndex((count) => count > Math.max(...counts) * 0.6)] ?? ';';
}

export function readCsv(bytes: Uint8Array): Sheet {
  const { encoding } = detect(bytes, { detectEncodings: ['UTF-8', 'UTF-16', 'windows-1252'] });
  const text = new TextDecoder(encoding ?? undefined).decode(bytes).replace(/\r\n?/g, '\n');
  if (NOT_A_TABLE.test(text)) throw new FileRefused('other_format');
  const sheet = new Sheet('');
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    step({ data, errors }) {
      // An open quote swallows the rows after it.
      if (errors.length > 0) throw new FileRefused('stray_quote', sheet.rowCount + 1);
      sheet.addRow(data);
    },
  });
  return sheet;
}
