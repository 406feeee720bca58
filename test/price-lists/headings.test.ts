import { keyOf, NO_ANSWERS, withLayoutAnswer } from '@butcher/core/rules/price-lists/answers';
import { readSheets } from '@butcher/core/rules/price-lists/listed-rows';
import { expect, test } from 'vitest';
import { previewFile, tablesOf, workbook } from '../support/price-lists.ts';

const answered = async (file, answer) => withLayoutAnswer(NO_ANSWERS, await tablesOf(file), answer);

async function toConfirm(file, answers = NO_ANSWERS) {
  const [{ headings }] = readSheets(await tablesOf(file), answers);
  return headings.filter(({ isConfirmed }) => !isConfirmed).map(({ family }) => family);
}

const denying = async (file, ...texts) =>
  previewFile(file, await answered(file, { notHeadings: texts.map((text) => keyOf(text)) }));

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
  const answers = await answered(file, { headings: [keyOf('Volaille')] });
  expect(await toConfirm(`${file}\nGibier\nLièvre;19`, answers)).toEqual(['Gibier']);
});

test('a heading that is denied lacks its price, and the family and the unit above it go on', async () => {
  expect(await denying('Nom;Prix\nVolaille (au kg)\nPintade;14\nChapon\nCanette;13', 'Chapon')).toMatchObject(
    {
      questions: [],
      rows: [{ family: 'Volaille' }, { family: 'Volaille', pricingMode: 'weight' }],
      problems: [{ name: 'Chapon', problem: { column: 'price' } }],
    },
  );
});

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

test('a heading’s terms outlast a denied remark and a repeated header', async () => {
  const rows = ['Poulet;13,50', 'Sur commande.', 'Pintade;16,50', 'Nom;Prix', 'Canette;17'];
  const file = ['Nom;Prix', 'RÔTISSERIE (à la pièce, TVA 10 %)', ...rows, 'Tous nos prix sont au kilo'].join(
    '\n',
  );
  const roast = { family: 'RÔTISSERIE', pricingMode: 'unit', details: { vatRate: 1000 } };
  expect((await denying(file, 'Sur commande.')).rows).toMatchObject([roast, roast, roast]);
});

test('the headings to confirm are the families that the rows get, on two levels too', async () => {
  const file =
    'Nom;Prix/kg\nPORC\nÀ griller\nCôte;12\nÀ mijoter\nÉpaule;10\nVEAU\nCôte;29\nÀ mijoter\nÉpaule;18';
  expect(await toConfirm(file)).toEqual(['PORC', 'À mijoter', 'VEAU', 'À mijoter']);
  const { rows } = await denying(file, 'À mijoter');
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
