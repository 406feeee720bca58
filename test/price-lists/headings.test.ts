import { keyOf, NO_ANSWERS, withLayoutAnswer } from '@butcher/core/rules/price-lists/answers';
import { readSheets } from '@butcher/core/rules/price-lists/listed-rows';
import { expect, test } from 'vitest';
import { previewFile, tablesOf } from '../support/price-lists.ts';

const answered = async (file, answer) => withLayoutAnswer(NO_ANSWERS, await tablesOf(file), answer);

async function toConfirm(file, answers = NO_ANSWERS) {
  const [{ headings }] = readSheets(await tablesOf(file), answers);
  return headings.filter(({ isConfirmed }) => !isConfirmed).map(({ family }) => family);
}

const denying = async (file, text) => previewFile(file, await answered(file, { notHeadings: [keyOf(text)] }));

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
