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
