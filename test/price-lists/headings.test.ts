import { NO_ANSWERS, withLayoutAnswer } from '@butcher/core/rules/price-lists/answers';
import { headingKey } from '@butcher/core/rules/price-lists/lines';
import { readSheets } from '@butcher/core/rules/price-lists/listed-rows';
import { modeAnswers } from '@butcher/core/rules/price-lists/preview';
import { expect, test } from 'vitest';
import { previewFile, tablesOf, workbook } from '../support/price-lists.ts';

const answered = async (file, answer) => withLayoutAnswer(NO_ANSWERS, await tablesOf(file), answer);

async function toConfirm(file, answers = NO_ANSWERS) {
  const [{ headings }] = readSheets(await tablesOf(file), answers);
  return headings.filter(({ isConfirmed }) => !isConfirmed).map(({ family }) => family);
}

const denying = async (file, ...texts) =>
  previewFile(file, await answered(file, { notHeadings: texts.map(headingKey) }));

test.each([
  'Chapon',
  'CHAPON',
  'Chapon;0',
  'Chapon (la pièce)',
  'Chapon;prix sur commande',
  'Chapon;au poids',
])('a product written "%s" is among the headings to confirm', async (line) => {
  const file = `Nom;Prix/kg\nVOLAILLES\nPintade;14\n${line}\nCanette;13\nAu kilo\nPoule;9`;
  expect(await toConfirm(file)).toEqual(['VOLAILLES', expect.stringMatching(/^chapon$/i)]);
});

test('next month, only a new heading is to confirm', async () => {
  const file = 'Nom;Prix/kg\nVolaille\nPintade;14';
  const answers = await answered(file, { headings: [headingKey('Volaille')] });
  expect(await toConfirm(`${file}\nGibier\nLièvre;19`, answers)).toEqual(['Gibier']);
});

test('a line that is denied is left out. Its family goes on, and the unit above is only suggested', async () => {
  const file = 'Nom;Prix\nLAPIN (au kg)\nRâble;19\nLapin\nCuisse;17\nFoie\nVEAU (au kg)\nQuasi;33';
  const preview = await denying(file, 'Lapin', 'Foie');
  expect(preview).toMatchObject({
    rows: [{ priceCents: 1900 }, { family: 'LAPIN', priceCents: null }, { family: 'VEAU', priceCents: 3300 }],
    leftOut: [
      { name: 'Lapin', family: 'LAPIN' },
      { name: 'Foie', family: 'LAPIN' },
    ],
    problems: [],
  });
  expect(['weight', 'unit'].map((mode) => modeAnswers(preview, () => mode).length)).toEqual([1, 0]);
});

test('a line that is denied gives no rate of VAT, and is no header', async () => {
  const file =
    'Nom;Prix/kg\nRôti;14\nPied;prix du jour\nLard;12\nAlcools : TVA 20 %\nSALAISONS\nJambon;39,90';
  const { rows } = await denying(file, 'Pied prix du jour', 'Alcools : TVA 20 %');
  expect(rows.at(-1)).toMatchObject({ pricingMode: 'weight', details: { vatRate: undefined } });
});

test('a header that is denied as a family still ends the unit of the one before', async () => {
  const file = 'Nom;Tarif kg\nCivet;19\nOiseau;Tarif pce\nColvert;13\nFÊTES\nChapon;60';
  const { rows } = await denying(file, 'Oiseau Tarif pce');
  expect(rows.map(({ priceCents }) => priceCents)).toEqual([1900, null, null]);
});

test.each(['* prix aux 100 g', '(à la pièce)'])(
  '"%s" between two families settles no price in either',
  async (note) => {
    const file = `Nom;Prix/kg\nFÊTES\nFoie gras;13,90\n${note}\nBŒUF\nOnglet;30\nVEAU\nQuasi;33`;
    const { rows } = await previewFile(file);
    expect(rows.filter(({ priceCents }) => priceCents)).toMatchObject([{ name: 'Quasi' }]);
  },
);

test('the unit of a heading that is denied is neither believed nor ignored', async () => {
  const { rows } = await denying('Nom;Prix/kg\nRôtis (la pièce)\nPoulet;13', 'Rôtis (la pièce)');
  expect(rows).toMatchObject([{ family: null, questions: ['pricing_mode'] }]);
});

test('a title that comes again on each page is denied once', async () => {
  const top = 'BOUCHERIE MARTIN\nProduit;Prix/kg';
  const file = [top, 'VEAU', 'Épaule;22,90', top, 'Jarret;19,50', top, 'PORC', 'Échine;12,90'].join('\n');
  const { rows } = await denying(file, 'BOUCHERIE MARTIN');
  expect(rows.map(({ family }) => family)).toEqual(['VEAU', 'VEAU', 'PORC']);
});

test('a sub-title for 100 g is still heard once it is denied', async () => {
  const file = 'Nom;Prix\nVOLAILLES (au kg)\nPintade;14\nFoies gras (les 100 g)\nMi-cuit;13,90';
  const { problems } = await denying(file, 'Foies gras (les 100 g)');
  expect(problems.at(-1)).toMatchObject({ name: 'Mi-cuit', centsByMode: { weight: 13_900 } });
});

test('a heading’s unit outlasts a repeated header, and a note does not replace it after a remark', async () => {
  const rows = ['Poulet;13,50', 'Nom;Prix', 'Pintade;16,50', 'Sur commande.', 'Canette;17'];
  const file = ['Nom;Prix', 'RÔTISSERIE (TVA 10 %, à la pièce)', ...rows, 'Tous nos prix sont au kilo'].join(
    '\n',
  );
  const roast = { family: 'RÔTISSERIE', pricingMode: 'unit', details: { vatRate: 1000 } };
  expect((await denying(file, 'Sur commande.')).rows).toMatchObject([roast, roast, { pricingMode: null }]);
});

test('headings on two levels are all shown at once, and the lesser ones can be denied', async () => {
  const file =
    'Nom;Prix/kg\nPORC\nÀ griller\nCôte;12\nÀ mijoter\nÉpaule;10\nVEAU\nCôte;29\nÀ mijoter\nÉpaule;18';
  expect(await toConfirm(file)).toEqual(['PORC', 'À griller', 'À mijoter', 'VEAU', 'À mijoter']);
  const { rows } = await denying(file, 'À griller', 'À mijoter');
  expect(rows.map(({ family }) => family)).toEqual(['PORC', 'PORC', 'VEAU', 'VEAU']);
});

test('a sheet names the family where its heading is denied', async () => {
  const sheet = (price) => [['Nom', 'Prix/kg'], ['À rôtir'], ['Épaule', price]];
  const { rows } = await denying(await workbook({ Veau: sheet(22.9), Porc: sheet(9.9) }), 'À rôtir');
  expect(rows).toMatchObject([
    { family: 'Veau', priceCents: 2290 },
    { family: 'Porc', priceCents: 990 },
  ]);
});
