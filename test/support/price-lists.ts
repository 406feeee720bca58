import type { Answers } from '@butcher/core/contract/price-lists';
import { NO_ANSWERS } from '@butcher/core/rules/price-lists/answers';
import { readSheets } from '@butcher/core/rules/price-lists/listed-rows';
import { previewOf } from '@butcher/core/rules/price-lists/preview';
import { readPriceFile } from '@butcher/server/price-lists/read-file';
import writeXlsxFile from 'write-excel-file/node';

const CUTS = [
  'Côte',
  'Épaule',
  'Filet',
  'Rôti',
  'Collier',
  'Poitrine',
  'Jarret',
  'Sauté',
  'Pavé',
  'Brochette',
];
const ANIMALS = ['de bœuf', 'de veau', 'd’agneau', 'de porc', 'de chevreuil'];
const GRADES = ['bio', 'Label Rouge', 'd’Auvergne'];

/** 150 products by the kilo, from €10.90 up, as French Excel saves them. */
export const SHOP_PRICE_LIST = [
  'Tarifs de janvier;;;',
  'Désignation;Famille;Prix TTC;Unité',
  ...CUTS.flatMap((cut) =>
    ANIMALS.flatMap((animal) => GRADES.map((grade) => `${cut} ${animal} ${grade}`)),
  ).map(
    (name, index) =>
      `${name};${name.startsWith('Brochette') ? 'Barbecue' : 'Boucherie'};${10 + (index % 30)},90 €;kg`,
  ),
].join('\r\n');

/** An XLSX file with these sheets, each a list of rows. */
export const workbook = (sheets: Record<string, (string | number | Date | null)[][]>) =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();

export async function tablesOf(file: string | Buffer) {
  const reading = await readPriceFile(Buffer.from(file));
  if ('refusal' in reading) throw new Error(reading.refusal.cause);
  return reading.tables;
}

export async function previewFile(file: string | Buffer, answers: Answers = NO_ANSWERS, catalog = {}) {
  const sheets = readSheets(await tablesOf(file), answers);
  return previewOf(sheets, answers.rows, { products: [], boxes: [], ...catalog });
}
