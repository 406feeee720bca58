import { NO_ANSWERS, withLayoutAnswer } from '@butcher/core/rules/price-lists/answers';
import { outcomeOf } from '@butcher/core/rules/price-lists/outcomes';
import { describe, expect, test } from 'vitest';
import { previewFile, tablesOf, workbook } from '../support/price-lists.ts';

async function read(file: string | Buffer, { modes = [], ...layout } = {}, products = []) {
  const answers = withLayoutAnswer(NO_ANSWERS, await tablesOf(file), layout);
  const asked = (await previewFile(file, answers)).rows;
  answers.rows = modes.map((pricingMode, index) => ({ key: asked[index].listed.key, pricingMode }));
  const { rows, problems, questions } = await previewFile(file, answers, { products });
  return {
    rows: rows.map((row) => `${row.name} ${row.priceCents} ${row.pricingMode}`),
    problems: problems.map(({ listed, problem: { problem } }) => `${listed.row} ${problem.rule ?? problem}`),
    questions,
  };
}

const CLEAN = { rows: ['Merguez 1490 weight', 'Poulet rôti 1200 unit'], problems: [], questions: [] };

test.each([
  ['no header', 'Merguez;14,90;kg\nPoulet rôti;12;pièce'],
  ['no header and a title', 'Maison Vernay\nMerguez;14,90;kg\nPoulet rôti;12;pièce'],
  ['tabs and old Mac line ends', 'Nom\tPrix\tUnité\rMerguez\t14,90\tkg\rPoulet rôti\t12,00\tU'],
  ['quoted decimal commas', 'Name,Price,Unit\nMerguez,"14,90",per kg\nPoulet rôti,€12.00,each'],
  ['no separator', 'Nos prix\nMerguez : 14,90 €/kg\nPoulet rôti ..... 12,00 la pièce'],
  ['prices in cents', 'name,price_cents,unit\nMerguez,1490,kg\nPoulet rôti,1200,piece'],
  ['padding', 'Nom;Prix;Unité\nMerguez\0\0;="14,900";kg\n Poulet  rôti ;12.-;pce\n\x1a'],
  ['the unit in the price', 'Article;Tarif\nMerguez;14,90 €/kg\nPoulet rôti;12 euros la pièce'],
  ['kilo and piece columns', 'Produit;Prix au kg;Prix pièce\nMerguez;14,90;-\nPoulet rôti;;12'],
  ['a second header', 'PORC;Prix au kg\nMerguez;14,90\nRÔTISSERIE;Prix à la pièce\nPoulet rôti;12'],
  ['units as headings', 'Produit;Prix\nAu kilo\nMerguez;14,90\nÀ la pièce\nPoulet rôti;12'],
  ['a header on two rows', 'Produit;Unité;Prix;\n;;HT;TTC\nMerguez;kg;14,12;14,90\nPoulet rôti;U;10,91;12'],
  ['lists side by side', 'Produit;€/kg;;Produit;€/pièce\nMerguez;14,90;;Poulet rôti;12'],
  ['details above', 'Nom :;Maison Vernay\nAnnée;2027\nProduit;PU;Unité\nMerguez;14,9;kg\nPoulet rôti;12;U'],
  ['a purchase price first', 'Libellé;Prix d’achat TTC;Prix;UV\nMerguez;7,10;14,90;KG\nPoulet rôti;5;12;U'],
  [
    'headings, totals and a footer',
    'Nom;Prix;Unité\nBŒUF\nMerguez;14,90;kg\n---;---\nNOS VOLAILLES\nPoulet rôti;12;U\nTotal;26,90\nPrix TTC',
  ],
])('a list with %s is read', async (_, file) => {
  expect(await read(file)).toEqual(CLEAN);
});

test('a family, as a column or a heading, gives the section where one matches', async () => {
  const { rows } = await previewFile(
    'Nom;Prix/kg;Famille\nBarbecue\nMerguez;14,90\nCollier;15;Agneau\nMiel;20;Cadeaux',
  );
  expect(rows.map((row) => outcomeOf(row).details.section)).toEqual(['grill', 'everyday', 'gift']);
});

test.each([
  ['Chapon;;kg', 'required'],
  ['Chapon;prix selon arrivage;kg', 'not_a_number'],
  ['Chapon;19,999;kg', 'too_many_decimals'],
  ['Chapon;1.250;kg', 'too_many_decimals'],
  ['Chapon;-5;kg', 'not_a_number'],
  ['Chapon;12-15;kg', 'not_a_number'],
  ['Chapon;12 $;kg', 'not_a_number'],
  ['Chapon;0;kg', 'min_cents'],
  ['Chapon;2500;kg', 'max_cents'],
  ['Chapon;2,50 € les 100 g;', 'other_quantity'],
  ['Chapon;2,50;100g', 'other_quantity'],
  ['Chapon;12/05/2027;kg', 'not_a_number'],
  [`${'Chapon '.repeat(20)};25;kg`, 'max_length'],
])('the row "%s" is a problem', async (line, rule) => {
  const file = `Nom;Prix;Unité;TVA\nMerguez;14,90;kg;5,5 %\n\n${line}\nPoulet rôti;12;pièce;0.1`;
  expect(await read(file)).toEqual({ ...CLEAN, problems: [`4 ${rule}`] });
});

describe('money is never guessed', () => {
  test.each([
    ['only a purchase price', 'Nom;Prix d’achat;Unité\nMerguez;7,10 €;kg', 'price_column'],
    ['a supplier’s list', 'Tarif fournisseur\nNom;Prix;Unité\nMerguez;7,10;kg', 'price_column'],
    ['two prices', 'Nom;Prix 2026;Prix 2027;Unité\nMerguez;13,90;14,90;kg', 'other_column'],
    ['codes and no header', '101;Merguez;14,90;kg', 'other_column'],
    ['two numbers and no header', 'Merguez;7,10;14,90;kg', 'price_column'],
    ['numbers that are not called prices', 'Nom;Colisage;Unité\nMerguez;12;kg', 'price_column'],
    ['no unit', 'Nom;Prix unitaire\nMerguez;14,90', 'pricing_mode'],
    ['a price per unit of sale', 'Nom;Prix de vente unit. TTC\nMerguez;14,90', 'pricing_mode'],
    ['only a trade price', 'Nom;Prix de gros;Unité\nMerguez;9,10;kg', 'price_column'],
    ['half a kilo', 'Nom;Prix\nChoucroute le demi kilo;9', 'pricing_mode'],
    ['a weight in the name', 'Nom;Prix\nPoulet 1,6 kg;14,90', 'pricing_mode'],
    ['"P", for poids or pièce', 'Nom;Prix;Unité\nMerguez;14,90;P', 'pricing_mode'],
    ['a code for a unit', 'Nom;Prix/kg;Unité\nMerguez;14,90;A', 'pricing_mode'],
    ['a pack in the title', 'Nom;Prix du lot;Unité\nMerguez;24;kg', 'pricing_mode'],
    ['two units', 'Nom;Prix au kg;Unité\nPoulet;12;pièce', 'pricing_mode'],
    ['a name against its column', 'Nom;Prix au kg\nPoulet rôti (la pièce);12', 'pricing_mode'],
    ['the unit of a quantity', 'Nom;Contenance;Unité;Prix\nCaissette;5;kg;60', 'pricing_mode'],
    ['a quantity that may be the stock', 'Nom;Quantité;Unité;Prix\nEntrecôte;12;kg;34,90', 'other_column'],
    ['"HT" in the title', 'Nom;P.V. H.T.;Unité\nMerguez;14;kg', 'vat'],
    ['"HT" in an earlier header', 'Nom;Prix HT\nRÔTISSERIE;la pièce\nCaille;9', 'vat'],
    ['"HT" under the header', 'Nom;Prix;UV\nNB : prix HT\nBŒUF\nGîte;15;kg\nVEAU\nQuasi;30;kg', 'vat'],
    ['"HT" in the price', 'Nom;Prix\nMerguez;14 € HT/kg', 'vat'],
    ['"hors taxes" in a footer', 'Nom;Prix/kg\nMerguez;14\nTous nos prix sont hors taxes', 'vat'],
  ])('%s raises a question', async (_, file, question) => {
    const { rows, questions } = await read(file);
    expect(questions).toEqual([question]);
    expect(rows.filter((row) => !row.includes('null'))).toEqual([]);
  });

  test('VAT is added at the row’s rate, else the catalog’s, else the one chosen', async () => {
    const file = 'Nom;Prix HT/kg;TVA\nFÊTES\nCôte;37,81990521327014;5,5\nCaviar;10;\nPoulet;10;';
    const { rows } = await read(file, { vat: 1000 }, [
      { id: 'caviar', name: 'CAVIAR', vatRate: 2000, family: 'Fêtes' },
    ]);
    expect(rows).toEqual(['Côte 3990 weight', 'Caviar 1200 weight', 'Poulet 1100 weight']);
  });

  test('where a row has both prices, the answer picks one', async () => {
    const file = 'Nom;Prix au kg;Prix pièce\nMerguez;14,90;1,20\nPoulet rôti;9,50;12';
    expect((await read(file)).questions).toEqual(['pricing_mode']);
    expect(await read(file, { modes: ['weight', 'unit'] })).toEqual(CLEAN);
  });

  test('prices under a later header for 100 g are not taken for kilos', async () => {
    const { problems } = await read(
      'Nom;Prix au kg\nMerguez;14,90\nCharcuterie;Prix les 100 g\nRosette;2,90',
    );
    expect(problems).toEqual(['4 other_quantity']);
  });

  test('nor are those for half a kilo', async () => {
    expect((await read('Nom;Prix demi kg\nGigot;14')).problems).toEqual(['2 other_quantity']);
  });

  test('a price cut in two by its comma is not read as whole euros', async () => {
    expect(await read('Nom,Prix/kg\nMerguez,14,90')).toMatchObject({ rows: [], problems: ['2 split_price'] });
  });

  test('nor is it once its column is chosen in a file with no header', async () => {
    const { problems } = await read('Merguez,14,90,kg', { columns: { name: 0, price: 1, unit: 3 } });
    expect(problems).toEqual(['1 split_price']);
  });

  test('a repeated name counts once, unless its prices differ', async () => {
    const file = 'Nom;Prix/kg\nMerguez;14,90\nMERGUEZ;14,9\nOnglet;30\nonglet;32';
    expect(await read(file)).toMatchObject({
      rows: ['Merguez 1490 weight'],
      problems: ['4 other_price', '5 other_price'],
    });
  });

  test('two equal rows stay one product once their unit is answered', async () => {
    const file = 'Nom;Prix\nMerguez;14,90\nPoulet rôti;12\nMerguez;14,9';
    expect(await read(file, { modes: ['weight', 'unit'] })).toEqual(CLEAN);
  });

  test('a name that heads nothing is a product that lacks its price', async () => {
    const file = 'Nom;Prix;Unité\nMerguez;14,90;kg\nPoulet rôti;12;U\nDinde';
    expect(await read(file)).toEqual({ ...CLEAN, problems: ['4 required'] });
  });

  test('a formula’s noise is dropped, but a real fraction of a cent is rounded only if asked', async () => {
    const file = await workbook({
      Tarif: [
        ['Nom', 'Prix/kg'],
        ['Merguez', Math.fround(14.9)],
        ['Gîte', 1.1 * 12],
        ['Onglet', 33.715],
        ['Foie', new Date('2027-05-12')],
      ],
    });
    expect(await read(file)).toMatchObject({
      rows: ['Merguez 1490 weight', 'Gîte 1320 weight'],
      problems: ['4 too_many_decimals', expect.stringMatching(/^5 /)],
    });
    expect((await read(file, { roundsToCents: true })).rows).toContain('Onglet 3372 weight');
  });

  test('of several sheets, the one with selling prices comes first', async () => {
    const list = (price) => [
      ['Nom', 'Prix/kg'],
      ['Merguez', price],
    ];
    const tables = await tablesOf(
      await workbook({ Notes: [['À revoir']], Achats: list(7), Boutique: list(14.9) }),
    );
    expect(tables.map((table) => table.sheet)).toEqual(['Boutique', 'Notes', 'Achats']);
  });
});
