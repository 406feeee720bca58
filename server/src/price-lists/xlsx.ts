import { PRICE_LIST_LIMITS } from '@butcher/core/rules/catalog-limits';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { FileRefused } from './refusal.ts';
import { Sheet } from './sheet.ts';

/** fflate never unpacks more than an archive declares, so the copy that it makes is of a known size. */
function boundedCopy(bytes: Uint8Array): Buffer {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > PRICE_LIST_LIMITS.unpackedBytes) throw new FileRefused('too_large_unpacked');
      return /\.(?:xml|rels)$/.test(name);
    },
  });
  if (!('xl/workbook.xml' in parts)) throw new FileRefused('other_format');
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return cell.toLocaleDateString('fr-FR', { timeZone: 'UTC' });
  return ['string', 'number', 'boolean'].includes(typeof cell) ? String(cell) : '';
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  const workbook = await readXlsxFile(boundedCopy(bytes));
  if (workbook.length > PRICE_LIST_LIMITS.sheets) throw new FileRefused('too_many_sheets');
  return workbook.map(({ sheet: name, data }) => {
    const sheet = new Sheet(name);
    for (const cells of data) sheet.addRow(cells.map(textOf));
    return sheet;
  });
}
