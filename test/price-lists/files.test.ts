import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readApart } from '@butcher/server/price-lists/read-apart';
import { readPriceFile } from '@butcher/server/price-lists/read-file';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import expected from './fixtures/expected.json' with { type: 'json' };

const fixture = (name: string) => join(import.meta.dirname, 'fixtures', name);
const COMMAND = join(import.meta.dirname, '../../dev/scripts/price-list.ts');
const run = (...options: string[]) => promisify(execFile)(process.execPath, [COMMAND, ...options]);
const tillExport = await readFile(fixture('till-export.xlsx'));

function withSheet(change: (xml: string) => string) {
  const parts = unzipSync(tillExport);
  const path = 'xl/worksheets/sheet1.xml';
  return Buffer.from(zipSync({ ...parts, [path]: strToU8(change(strFromU8(parts[path]))) }, { level: 1 }));
}

const listOfLength = (length: number) =>
  ['Nom;Prix/kg', ...Array.from({ length }, (_, index) => `Morceau ${index};10`)].join('\n');

test.each(Object.keys(expected))('the command prints the preview of %s', async (name) => {
  expect(JSON.parse((await run(fixture(name))).stdout)).toMatchObject({ ...expected[name], questions: [] });
});

test('the command fails with the reason for a refusal', async () => {
  await expect(run(fixture('expected.json'))).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('This format cannot be imported'),
  });
});

test.each([
  ['empty', ''],
  ['empty', 'Nom;Prix\n;\n'],
  ['pdf', '%PDF-1.7'],
  ['old_excel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['picture', Buffer.from('ffd8ffe0', 'hex')],
  ['other_format', '<html><table><tr><td>Merguez</td></tr></table></html>'],
  ['other_format', zipSync({ 'content.xml': strToU8('<office:document-content/>') })],
  ['damaged', tillExport.subarray(0, 2000)],
  ['stray_quote', 'Nom;Prix\n"Merguez;14,90\nOnglet;30'],
  ['too_many_rows', listOfLength(2101)],
  ['too_many_columns', 'x;'.repeat(101)],
])('a file is refused as %s', async (cause, file) => {
  expect(await readPriceFile(Buffer.from(file))).toMatchObject({ refusal: { cause } });
});

test('the rows of 2,000 products and 100 boxes are read', async () => {
  expect((await readPriceFile(Buffer.from(listOfLength(2100)))).tables[0].lines).toHaveLength(2100);
});

test('a formula that ends in an error spoils its own cell only', async () => {
  const file = withSheet((xml) => xml.replace('<c r="G3"><v>39.9</v>', '<c r="G3" t="e"><v>#REF!</v>'));
  expect((await readPriceFile(file)).tables[0].lines).toHaveLength(5);
});

test('a small workbook that unpacks to over 50 MB is refused', async () => {
  const file = withSheet((xml) => xml + ' '.repeat(50 * 1024 * 1024));
  expect(await readApart(file)).toEqual({ refusal: { cause: 'too_large_unpacked' } });
});

test('a cell in the far corner of a sheet ends its reader and nothing else', async () => {
  const corner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  expect(await readApart(withSheet((xml) => xml.replace('</sheetData>', corner)))).toEqual({
    refusal: { cause: 'too_complex' },
  });
  expect(await readApart(tillExport)).toEqual(await readPriceFile(tillExport));
});

test('files that are read at once, or one after the other, each get their own reading', async () => {
  const countRows = async (length) =>
    (await readApart(Buffer.from(listOfLength(length)))).tables[0].lines.length;
  expect(await Promise.all([1, 2, 3].map(countRows))).toEqual([1, 2, 3]);
  expect([await countRows(4), await countRows(5)]).toEqual([4, 5]);
});
