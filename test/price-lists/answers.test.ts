import { mayBeAlcohol } from '@butcher/core/rules/price-lists/alcohol';
import { keyOf, NO_ANSWERS, withLayoutAnswer, withRowAnswers } from '@butcher/core/rules/price-lists/answers';
import { detailsAfter } from '@butcher/core/rules/price-lists/imported-products';
import { correctionOf, outcomeOf, productsOf } from '@butcher/core/rules/price-lists/outcomes';
import {
  mayFollowGroup,
  modeAnswers,
  moveKey,
  rowsWithAssumedVat,
} from '@butcher/core/rules/price-lists/preview';
import { possibleModes } from '@butcher/core/rules/price-lists/row-terms';
import { priceColumns } from '@butcher/server/catalog/prices';
import { expect, test } from 'vitest';
import { previewFile, tablesOf, workbook } from '../support/price-lists.ts';

const sold = (name, cents, family = null) => ({
  id: `${family} ${name}`,
  name,
  ...priceColumns('weight', cents),
  ...detailsAfter({ name, family, pricingMode: 'weight' }, undefined),
});

/** The answers once the file's first row, or its first problem, has been given this one. */
async function answering(file, answerOf, catalog = {}) {
  const { rows, problems } = await previewFile(file, NO_ANSWERS, catalog);
  const [row] = [...problems, ...rows];
  return withRowAnswers(NO_ANSWERS, [{ key: row.listed.key, ...answerOf(row) }]);
}

const correcting = (file, typed) =>
  answering(file, (row) => correctionOf(row, { ...row, ...outcomeOf(row).details, ...typed }));

const list = (...lines) => ['Nom;Prix;Unité;Famille', ...lines].join('\n');

test.each([
  ['Onglet;40;kg', []],
  ['Onglet;40,01;kg', ['price_move']],
  ['Onglet;3;kg', ['price_move']],
  ['Onglet;30;pièce', ['price_move']],
])('"%s" for a product at €30 a kilo asks %j', async (line, questions) => {
  const products = [sold('Onglet', 3000, 'Bœuf')];
  expect(await previewFile(list(`${line};Bœuf`), NO_ANSWERS, { products })).toMatchObject({ questions });
});

test('accepting one steep move accepts no other', async () => {
  const catalog = { products: [sold('Onglet', 3000, 'Bœuf')] };
  const answers = await answering(
    list('Onglet;45;kg;Bœuf'),
    (row) => ({ acceptedMove: moveKey(row) }),
    catalog,
  );
  expect((await previewFile(list('Onglet;45;kg;Bœuf'), answers, catalog)).questions).toEqual([]);
  expect((await previewFile(list('Onglet;450;kg;Bœuf'), answers, catalog)).questions).toEqual(['price_move']);
});

test('a name that the catalog has in another family is asked about, and stays where it is', async () => {
  const [file, catalog] = [list('Épaule;23;kg;Boucherie'), { products: [sold('Épaule', 2290, 'Veau')] }];
  const savedAs = async (productId) =>
    productsOf(await previewFile(file, await answering(file, () => ({ productId })), catalog));
  expect((await previewFile(file, NO_ANSWERS, catalog)).questions).toEqual(['same_product']);
  expect(await savedAs('Veau Épaule')).toMatchObject([
    { id: 'Veau Épaule', family: 'Veau', priceCents: 2300 },
  ]);
  expect(await savedAs(null)).toEqual([
    {
      name: 'Épaule',
      family: 'Boucherie',
      pricingMode: 'weight',
      priceCents: 2300,
      listedAs: expect.any(String),
    },
  ]);
});

test('a row with no family never picks between two products of its name', async () => {
  const products = [sold('Épaule', 2290, 'Veau'), sold('Épaule', 990, 'Porc')];
  expect((await previewFile(list('Épaule;10;kg'), NO_ANSWERS, { products })).rows).toMatchObject([
    { existing: undefined, namesakes: products, questions: ['same_product'] },
  ]);
});

test('the veal’s workbook and then the lamb’s give two shoulders', async () => {
  const file = (sheet, price) =>
    workbook({
      [sheet]: [
        ['Nom', 'Prix/kg'],
        ['Épaule', price],
      ],
    });
  const [veal] = productsOf(await previewFile(await file('Veau', 22.9)));
  const products = [sold(veal.name, veal.priceCents, veal.family)];
  expect((await previewFile(await file('Agneau', 22.5), NO_ANSWERS, { products })).rows).toMatchObject([
    { family: 'Agneau', existing: undefined, namesakes: [{ family: 'Veau' }], questions: ['same_product'] },
  ]);
  expect((await previewFile(await file('Export articles', 22.5))).rows).toMatchObject([{ family: null }]);
});

test('a known name without a family is asked about, and overwrites nothing if it is another product', async () => {
  const file = list('Épaule;22,50;kg', 'Souris;27;kg');
  const catalog = { products: [sold('Épaule', 2290), sold('Quasi', 3350)] };
  expect((await previewFile(file, NO_ANSWERS, catalog)).questions).toEqual(['same_product']);
  expect(await previewFile(file, await answering(file, () => ({ productId: null })), catalog)).toMatchObject({
    rows: [{ name: 'Souris' }],
    problems: [{ problem: { problem: 'taken_name' } }],
  });
});

test('a row of a family does not take a product that has none without asking', async () => {
  const catalog = { products: [sold('Épaule', 2290)] };
  const { questions } = await previewFile(list('Épaule;22,50;kg;Agneau'), NO_ANSWERS, catalog);
  expect(questions).toEqual(['same_product']);
});

test('a price for 100 g, once taken by the kilo, follows next month’s file', async () => {
  const answers = await correcting(list('Foie gras;13,90;100 g'), {
    pricingMode: 'weight',
    priceCents: 13_900,
  });
  expect((await previewFile(list('Foie gras;14,50;100 g'), answers)).rows).toMatchObject([
    { priceCents: 14_500 },
  ]);
});

test('a typed price stands only while the file gives the one that it replaced', async () => {
  const answers = await correcting(list('Onglet;299;kg;Bœuf'), { name: 'Onglet paré', priceCents: 2990 });
  const rowsOf = async (line, catalog) => (await previewFile(list(`${line};Bœuf`), answers, catalog)).rows;
  expect(await rowsOf('Onglet;299;kg')).toMatchObject([{ name: 'Onglet paré', priceCents: 2990 }]);
  expect(await rowsOf('Onglet;31;kg')).toMatchObject([{ name: 'Onglet paré', priceCents: 3100 }]);
  const repriced = { products: [sold('Onglet paré', 3200, 'Bœuf')] };
  expect(await rowsOf('Onglet;299;kg', repriced)).toMatchObject([{ questions: ['price_move'] }]);
});

test('an answered unit gives way once the file states one', async () => {
  const answers = await answering(list('Quiche;18'), () => ({ pricingMode: 'weight' }));
  expect((await previewFile(list('Quiche;3,80;pièce'), answers)).rows).toMatchObject([
    { pricingMode: 'unit' },
  ]);
});

test('leaving out one of two rows at different prices frees the other, in whatever order they come', async () => {
  const answers = await answering(list('Onglet;30;kg', 'Onglet;32;kg'), () => ({ isLeftOut: true }));
  expect(await previewFile(list('Onglet;32;kg', 'Onglet;30;kg'), answers)).toMatchObject({
    rows: [{ priceCents: 3200 }],
    leftOut: [{ priceCents: 3000 }],
    problems: [],
  });
});

test('answers on columns and VAT hold for the same header only', async () => {
  const file = 'Nom;Prix HT/kg;Code TVA\nHampe;20;A';
  const answers = withLayoutAnswer(NO_ANSWERS, await tablesOf(file), {
    vatCodes: [{ key: keyOf('A'), rate: 550 }],
  });
  expect((await previewFile(file.replace('20', '22'), answers)).rows).toMatchObject([{ priceCents: 2321 }]);
  expect((await previewFile(file.replace('Nom', 'Article'), answers)).rows).toMatchObject([
    { priceCents: null },
  ]);
});

test('allergens are understood whole, or asked about', async () => {
  const { rows } = await previewFile(
    'Nom;Prix/kg;Allergènes\nGratin;18;Œufs, lait et GLUTEN\nHampe;25;aucun\nPâté;19;lait, sans gluten\nGîte;16;',
  );
  expect(rows.map(({ details, questions }) => [details.allergens, ...questions])).toEqual([
    [['eggs', 'milk', 'gluten']],
    [[]],
    [undefined, 'unread_cell'],
    [undefined],
  ]);
});

test('a column of unknown marks is asked about, and next month only for a new mark', async () => {
  const file = (mark) => `Nom;Prix/kg;Fin de série\nHampe;24,90;non\nOie;19,90;oui\nDinde;17;${mark}`;
  const { questions, rows } = await previewFile(file('non'));
  expect(questions).toEqual(['other_column']);
  const marks = rows
    .flatMap(({ listed }) => listed.marks)
    .map(({ key, cell }) => ({ key, isOffSale: cell === 'oui' }));
  const answers = withLayoutAnswer(NO_ANSWERS, await tablesOf(file('non')), { marks });

  const next = await previewFile(file('OUI'), answers);
  expect(next.questions).toEqual([]);
  expect(productsOf(next).map(({ visible }) => visible)).toEqual([undefined, false, false]);
  expect((await previewFile(file('bientôt'), answers)).questions).toEqual(['other_column']);
});

test('a column of unknown numbers holds back the prices beside them', async () => {
  const file = 'Nom;Prix;Unité;Stock;PCB\nAssortiment;72;kg;3;4\nHaché;54;kg;8;3';
  const { questions, rows } = await previewFile(file);
  expect([questions, rows.map(({ priceCents }) => priceCents)]).toEqual([['other_column'], [null, null]]);
  const marks = rows[0].listed.marks.map(({ key }) => ({ key, isOffSale: false }));
  const answers = withLayoutAnswer(NO_ANSWERS, await tablesOf(file), { marks });
  expect(await previewFile(file, answers)).toMatchObject({ questions: [], rows: [{ priceCents: 7200 }, {}] });
});

test('numbers before the names may be counts, and are asked about', async () => {
  expect((await previewFile('6;Merguez;7,20;kg\n4;Paupiettes;14;kg')).questions).toContain('other_column');
});

test.each([
  ['Remarque', (index) => `voir avec le chef avant le jour ${index}`],
  ['Date de fin de vente', (index) => `${index + 1}/12/2026`],
  ['Date de fin', () => '2026-12-31'],
  ['Code état', () => 'S'],
  ['Dispo le dimanche', () => 'oui'],
])('the column "%s" is asked about, and can take its rows off sale', async (title, cellOf) => {
  const marked = Array.from({ length: 25 }, (_, index) => `Morceau ${index};20;kg;${cellOf(index)}`);
  const file = [`Nom;Prix;Unité;${title}`, 'Hampe;24,90;kg;', ...marked].join('\n');
  const { questions, rows } = await previewFile(file);
  expect(questions).toEqual(['other_column']);

  const marks = rows
    .flatMap(({ listed }) => listed.marks)
    .map(({ key, cell }) => ({ key, isOffSale: cell !== '' }));
  const answered = await previewFile(file, withLayoutAnswer(NO_ANSWERS, await tablesOf(file), { marks }));
  expect(answered.questions).toEqual([]);
  expect(productsOf(answered).filter(({ visible }) => visible !== false)).toMatchObject([{ name: 'Hampe' }]);
});

test('once the price is chosen, the other prices are not asked about', async () => {
  const file = 'Nom;Unité;Prix;Nouveau prix\nHampe;kg;24,90;25,90';
  const chosen = { columns: { name: 0, unit: 1, price: 3 }, isPriceChosen: true };
  expect(await previewFile(file, withLayoutAnswer(NO_ANSWERS, await tablesOf(file), chosen))).toMatchObject({
    questions: [],
    rows: [{ priceCents: 2590 }],
  });
});

test('VAT is assumed only for a new product that has no rate, and is 20% for alcohol', async () => {
  const file =
    'Nom;Prix;Unité;TVA;Alcool;Famille\nOnglet;30;kg;;;Bœuf\nGratin;9;U;10\nPoulet rôti;18;U\nPineau;14;U;;oui';
  const preview = await previewFile(file, NO_ANSWERS, { products: [sold('Onglet', 3000, 'Bœuf')] });
  expect(rowsWithAssumedVat(preview)).toMatchObject([{ name: 'Poulet rôti' }]);
  expect(preview.rows.map((row) => outcomeOf(row).details.vatRate)).toEqual([550, 1000, 550, 2000]);
});

test('whatever its name and its rate, a new product may be alcohol unless its own cell says', async () => {
  const lines = ['Onglet;30;kg;;;Bœuf', 'Pineau;14;U;;oui', 'Le Petit Canon;8;U', 'Irancy;15;U;5,5'];
  const file = ['Nom;Prix;Unité;TVA;Alcool;Famille', ...lines].join('\n');
  const { rows } = await previewFile(file, NO_ANSWERS, { products: [sold('Onglet', 3000, 'Bœuf')] });
  expect(rows.filter(mayBeAlcohol)).toMatchObject([{ name: 'Le Petit Canon' }, { name: 'Irancy' }]);
});

test('alcohol is not sold by the kilo without a question, and its VAT is added at 20%', async () => {
  const file = 'Nom;Prix HT au kg\nMorgon;10';
  const marked = async (more) =>
    withLayoutAnswer(
      await answering(file, () => ({ details: { alcohol: true }, ...more })),
      await tablesOf(file),
      { vat: 550 },
    );
  const preview = await previewFile(file, await marked());
  expect([preview.questions, modeAnswers(preview, () => 'weight')]).toEqual([['pricing_mode'], []]);
  expect((await previewFile('Nom;Prix au kg;Alcool\nMorgon;12;oui')).questions).toEqual(['pricing_mode']);
  expect(productsOf(await previewFile(file, await marked({ pricingMode: 'unit' })))).toMatchObject([
    { pricingMode: 'unit', priceCents: 1200, vatRate: 2000, alcohol: true },
  ]);
});

test.each(['Escargots;10,50;la douzaine', 'Escargots;10,50 € la douzaine'])(
  '"%s", once taken by the piece, says in its name what a piece is',
  async (line) => {
    const answers = await answering(list(line), () => ({ pricingMode: 'unit' }));
    expect(productsOf(await previewFile(list(line), answers))).toMatchObject([
      { name: 'Escargots (la douzaine)', priceCents: 1050 },
    ]);
  },
);

test.each([
  ['Colis;89;kg;5', 'weight', 'Colis', 1780],
  ['Colis;89;kg;5', 'unit', 'Colis (5 kg)', 8900],
  ['Crépinettes;7,60;pièces;4', 'unit', 'Crépinettes (lot de 4)', 760],
  ['Farce;5,90;1/2 kg', 'weight', 'Farce', 1180],
  ['Farce;5,90;la livre', 'weight', 'Farce', 1180],
])('the pack "%s", taken by %s, is "%s" at %i cents', async (line, pricingMode, name, priceCents) => {
  const file = `Nom;Prix;Unité;Quantité par offre\n${line}`;
  const answers = await answering(file, () => ({ pricingMode }));
  expect(productsOf(await previewFile(file, answers))).toMatchObject([{ name, priceCents, pricingMode }]);
});

test('a kilo is offered for a pack only if its weight is known', async () => {
  const { rows } = await previewFile(
    'Nom;Prix;Unité;Quantité par offre\nColis;89;kg;5\nCrépinettes;7,60;pièce;4',
  );
  expect(rows.map(({ terms }) => possibleModes(terms))).toEqual([['weight', 'unit'], ['unit']]);
});

test('a price for 100 g that becomes a kilo’s takes "les 100 g" out of the name, and makes no twin', async () => {
  const file = 'Nom;Prix au kg;Famille\nFoie gras (les 100 g);13,90;Fêtes';
  const answers = await answering(file, () => ({ pricingMode: 'weight' }));
  expect(productsOf(await previewFile(file, answers))).toMatchObject([
    { name: 'Foie gras', priceCents: 13_900 },
  ]);
  for (const existing of [sold('Foie gras', 13_900, 'Fêtes'), sold('Foie gras (les 100 g)', 1390, 'Fêtes')])
    expect((await previewFile(file, answers, { products: [existing] })).rows).toMatchObject([{ existing }]);
});

test('eggs by the dozen and by the piece are still two products next month', async () => {
  const file = list('Œufs;4,20;la douzaine;Ferme', 'Œufs;0,40;pièce;Ferme');
  const products = [sold('Œufs (la douzaine)', 420, 'Ferme'), sold('Œufs', 40, 'Ferme')];
  const { rows } = await previewFile(file, await answering(file, () => ({ pricingMode: 'unit' })), {
    products,
  });
  expect(rows.map(({ existing }) => existing)).toEqual(products);
});

test('a list does not lower the rate of a product that is alcohol', async () => {
  const products = [{ ...sold('Morgon', 1250, 'Cave'), alcohol: true, vatRate: 2000 }];
  const file = 'Nom;Prix;Unité;Famille;TVA\nMorgon;12,50;kg;Cave;5,5';
  const { rows } = await previewFile(file, NO_ANSWERS, { products });
  expect(outcomeOf(rows[0]).changed).toEqual([]);
});

test('no answer for all the rest takes a row whose prices contradict its weight', async () => {
  const preview = await previewFile('Nom;Description;Prix\nBlanquette 500 g;98 €/kg;9,49');
  expect(preview.questions).toEqual(['pricing_mode']);
  expect(['weight', 'unit'].flatMap((mode) => modeAnswers(preview, () => mode))).toEqual([]);
});

test('a group’s unit is not for a bottle, nor for a row with two prices', async () => {
  const lines = ['Hampe;24;A', 'Gîte;16', 'Morgon;12;A;oui', 'Escalope;4,50;;;30 €/kg', 'Onglet;30;kg'];
  const { rows } = await previewFile(['Nom;Prix;Unité;Alcool;Description', ...lines].join('\n'));
  expect(rows.filter(mayFollowGroup)).toMatchObject([{ name: 'Hampe' }, { name: 'Gîte' }]);
});
