import { NO_ANSWERS, withRowAnswers } from '@butcher/core/rules/price-lists/answers';
import { readSheets } from '@butcher/core/rules/price-lists/listed-rows';
import { byEffect, productsOf, toRemember } from '@butcher/core/rules/price-lists/outcomes';
import { modeAnswers, previewOf } from '@butcher/core/rules/price-lists/preview';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { uploadPhoto } from '../support/photos.ts';
import { SHOP_PRICE_LIST } from '../support/price-lists.ts';
import { addProduct, hireStaff } from '../support/shops.ts';

const send = (shop, file, person = shop.owner) =>
  person.call('read_price_list', { shopId: shop.id, base64: Buffer.from(file).toString('base64') });
const save = (shop, products, person = shop.owner) =>
  person.call('import_products', { shopId: shop.id, products });
const catalogOf = (shop) => shop.owner.call('get_catalog', { shopId: shop.id });
const productsAt = async (shop) => (await catalogOf(shop)).products;
const byKilo = (name, priceCents = 1000) => ({ name, pricingMode: 'weight', priceCents });
const many = (length) => Array.from({ length }, (_, index) => byKilo(`Morceau ${index}`));

async function preview(shop, file, answers = NO_ANSWERS) {
  const sheets = readSheets((await send(shop, file)).tables, answers);
  return previewOf(sheets, answers.rows, await catalogOf(shop), { listings: answers.listings });
}

const exported = async (shop, language = 'fr') =>
  (await shop.owner.call('export_products', { shopId: shop.id, language })).csv;

test('a list imported twice at once makes each product once', async ({ shop }) => {
  const products = productsOf(await preview(shop, SHOP_PRICE_LIST));
  expect(await productsAt(shop)).toHaveLength(5);
  const outcomes = await Promise.all([save(shop, products), save(shop, products)]);
  expect(outcomes).toContainEqual({ created: 150, updated: 0 });
  expect(outcomes).toContainEqual({ created: 0, updated: 150 });
  expect(await productsAt(shop)).toHaveLength(155);
});

test('importing again finds a name however it is spelled, and changes only what is given', async ({
  world,
  shop,
}) => {
  const id = await addProduct(world, shop.id, {
    name: 'Côte de bœuf',
    section: 'grill',
    pricePerKgCents: 3990,
    pieceGrams: 1100,
    vatRate: 1000,
    description: 'Maturée.',
    origin: 'Aubrac',
    allergens: [],
    visible: false,
    soldOutOn: '2027-01-12',
    photoUrl: await uploadPhoto(shop.owner, { shopId: shop.id }),
  });
  const before = await productsAt(shop);
  const changed = (change) =>
    before.map((product) => (product.id === id ? { ...product, ...change } : product));

  await save(shop, [byKilo('COTE DE BOEUF', 4200)]);
  expect(await productsAt(shop)).toEqual(changed({ pricePerKgCents: 4200 }));
  await save(shop, [{ name: 'côte de boeuf', pricingMode: 'unit', priceCents: 4500, origin: 'Salers' }]);
  expect(await productsAt(shop)).toEqual(
    changed({
      pricingMode: 'unit',
      unitPriceCents: 4500,
      pricePerKgCents: null,
      pieceGrams: null,
      origin: 'Salers',
    }),
  );
});

test('an import is all or nothing', async ({ shop }) => {
  const before = await productsAt(shop);
  expect(await codeOf(save(shop, [byKilo('Bavette'), byKilo('Onglet', 0)]))).toBe('invalid_input');
  expect(await codeOf(save(shop, [byKilo('Bavette'), byKilo('BAVETTE')]))).toBe('invalid_input');
  expect(await codeOf(save(shop, Array(2101).fill(null)))).toBe('invalid_input');
  expect(await codeOf(save(shop, [byKilo('Bavette'), ...many(1996)]))).toBe('limit_reached');
  expect(await productsAt(shop)).toEqual(before);
  expect(await save(shop, many(1995))).toEqual({ created: 1995, updated: 0 });
});

test('a file past 5 MB is refused', async ({ shop }) => {
  expect(await send(shop, Buffer.alloc(5 * 1024 * 1024 + 1))).toEqual({ refusal: { cause: 'too_large' } });
});

test('only the shop’s staff may have a file read or imported', async ({ shop, customer }) => {
  expect(await codeOf(send(shop, SHOP_PRICE_LIST, customer))).toBe('not_allowed');
  expect(await codeOf(save(shop, [byKilo('Bavette')], customer))).toBe('not_allowed');
});

test('one name in two families is two products, and new families follow in the file’s order', async ({
  shop,
}) => {
  const shoulder = (family, priceCents) => ({ ...byKilo('Épaule', priceCents), family });
  await save(shop, [shoulder('Veau', 2290)]);
  await save(shop, [shoulder('Porc', 990), shoulder('Agneau', 2490)]);
  expect(await save(shop, [shoulder('PORC', 1050)])).toEqual({ created: 0, updated: 1 });
  const { families, products } = await shop.owner.call('get_catalog', { shopId: shop.id });
  expect(families).toEqual(['Veau', 'Porc', 'Agneau']);
  expect(families.map((name) => products.find(({ family }) => family === name).pricePerKgCents)).toEqual([
    2290, 1050, 2490,
  ]);
});

test('a row named like a box makes no twin', async ({ shop }) => {
  const { problems } = await preview(shop, 'Nom;Prix;Unité\nCOLIS BARBECUE;45;pièce');
  expect(problems).toMatchObject([{ problem: { problem: 'box_name' } }]);
  expect(await save(shop, [byKilo('colis barbecue'), byKilo('Onglet')])).toEqual({
    created: 1,
    updated: 0,
    boxNames: ['colis barbecue'],
  });
  expect(await productsAt(shop)).toHaveLength(6);
});

test('a usual portion goes when the product is counted another way', async ({ shop }) => {
  await save(shop, [{ ...byKilo('Paupiette'), usualQuantity: 800 }]);
  await save(shop, [{ ...byKilo('Paupiette'), pieceGrams: 180 }]);
  expect(await productsAt(shop)).toContainEqual(
    expect.objectContaining({ name: 'Paupiette', pieceGrams: 180, usualQuantity: null }),
  );
});

test('a colleague is not asked next month what was answered this month', async ({ world, shop }) => {
  const january = 'Nom;Prix\nOnglet;29,90\nQuiche;3,80';
  const modes = modeAnswers(await preview(shop, january), ({ name }) =>
    name === 'Quiche' ? 'unit' : 'weight',
  );
  const given = withRowAnswers(NO_ANSWERS, modes);
  const answered = await preview(shop, january, given);
  await shop.owner.call('import_products', {
    shopId: shop.id,
    products: productsOf(answered),
    answers: toRemember(given, answered),
  });

  const { answers } = await (await hireStaff(world, shop)).call('begin_import', { shopId: shop.id });
  expect((await preview(shop, 'Nom;Prix\nQUICHE;3,90\nHampe;24\nOnglet;31', answers)).rows).toMatchObject([
    { priceCents: 390, pricingMode: 'unit', questions: [] },
    { priceCents: null, questions: ['pricing_mode'] },
    { priceCents: 3100, pricingMode: 'weight', questions: [] },
  ]);
});

const ROAST = {
  ...byKilo('Rôti ficelé', 2890),
  family: 'Bœuf',
  section: 'family',
  vatRate: 1000,
  visible: false,
  origin: '@Aubrac; "label"',
  description: 'À 12 €/kg le jeudi.\n\nVendu  à la pièce, prix HT sur demande.',
  allergens: ['mustard', 'eggs', 'nuts'],
  pieceGrams: 1200,
  minGrams: 1200,
  usualQuantity: 2,
  choices: [{ options: ['1/2', 'Bardé', 'Avec / sans os'] }, { options: ['Sous vide'] }],
  noticeHours: 48,
  weekdays: [0, 4],
  code: '007',
};

const AWKWARD = [
  ROAST,
  ...['=1+1', "'=1", '-10 % merguez', '1/2', 'Total', 'Foie gras (les 100 g)', 'Jambon (HT)', 'Nom'].map(
    (name) => byKilo(name),
  ),
  ...['Veau', 'Porc', null].map((family) => ({ ...byKilo('Épaule'), family, code: '12', allergens: [] })),
  {
    name: 'Morgon au kg',
    pricingMode: 'unit',
    priceCents: 200_000,
    alcohol: true,
    vatRate: 2000,
    origin: '-',
  },
];

test.for(['fr', 'en'])(
  'importing the export in %s asks nothing and changes nothing',
  async (language, { shop }) => {
    await save(shop, AWKWARD);
    const box = { shopId: shop.id, id: shop.box };
    const contents = [{ label: '=Chipo | merguez : 2', measure: 'grams', perGuest: 150 }];
    await shop.owner.call('save_box', {
      ...box,
      ...(await shop.owner.call('get_box', box)),
      name: 'Foie gras (les 100 g)',
      contents,
    });
    const before = await catalogOf(shop);
    const reread = await preview(shop, await exported(shop, language));
    expect(reread).toMatchObject({ questions: [], problems: [], skipped: [] });
    expect(byEffect(reread.rows).unchanged).toHaveLength(before.products.length + 1);
    await save(shop, productsOf(reread));
    expect(await catalogOf(shop)).toEqual(before);
  },
);

test.for(['fr', 'en'])(
  'the export in %s brings back a product that was deleted',
  async (language, { shop }) => {
    const roast = async () => (await productsAt(shop)).find(({ name }) => name === ROAST.name);
    await save(shop, [
      { ...ROAST, description: 'Tendre.', choices: [{ options: ['1/2', 'Entier'] }, { options: ['Bardé'] }] },
    ]);
    const [before, csv] = [await roast(), await exported(shop, language)];
    await shop.owner.call('delete_item', { shopId: shop.id, id: before.id, kind: 'product' });
    await save(shop, productsOf(await preview(shop, csv)));
    expect(await roast()).toMatchObject({ ...before, id: expect.any(String) });
  },
);

test('the export is for French Excel, where what a shop typed stays text', async ({ shop }) => {
  await save(shop, AWKWARD);
  const csv = await exported(shop);
  expect(csv).toMatch(/^\ufeffNom;Prix TTC;Unité;Famille;/);
  expect(csv).toContain(`Rôti ficelé;28,90;kg;Bœuf;En famille;10%;non;"'@Aubrac; ""label"""`);
  expect(csv).toContain(";48;jeudi, dimanche;non;'007;");
  expect(csv).toContain("\n'=1+1;10,00;kg");
  expect(csv).not.toMatch(/(?:^|;)"?[=+@-]/m);
});

test('an edited export renames, moves, clears and copies', async ({ shop }) => {
  await save(shop, [{ ...ROAST, description: 'Tendre.' }]);
  const roasts = async () => (await productsAt(shop)).filter(({ code }) => code === '007');
  const [before] = await roasts();
  const [header, line] = (await exported(shop)).split('\r\n');
  const edited = line
    .replace('Rôti ficelé;28,90;kg;Bœuf', 'Rôti bardé;29,90;kg;Veau')
    .replace('Tendre.', '')
    .replace('jeudi, dimanche', '');
  const file = [header, edited, line.replace('Rôti ficelé', 'Rôti Orloff')].join('\n');
  expect(await save(shop, productsOf(await preview(shop, file)))).toEqual({ created: 1, updated: 1 });
  expect(await roasts()).toMatchObject([
    {
      ...before,
      name: 'Rôti bardé',
      family: 'Veau',
      pricePerKgCents: 2990,
      description: null,
      weekdays: null,
    },
    { name: 'Rôti Orloff', family: 'Bœuf', description: 'Tendre.' },
  ]);
  expect(await codeOf(save(shop, [{ ...byKilo('Rôti Orloff'), id: before.id, family: 'Bœuf' }]))).toBe(
    'invalid_input',
  );
});

const BOX_CELLS = '2 à 12;Merguez : 2 | Travers de porc : 200 g';

test('a box’s row in the export edits the box, and its copy makes another', async ({ shop }) => {
  const [before, lines] = [await catalogOf(shop), (await exported(shop)).split('\r\n')];
  const edited = lines
    .at(-1)
    .replace('Colis barbecue;9,50;personne;;Colis;5,5%;oui', 'Colis d’été;10,90;personne;;Colis;5,5%;non')
    .replace(BOX_CELLS, '4 à 8;Chipolatas : 3 | Poitrine : 150 g');
  const file = [lines[0], edited, lines.at(-1).replace('barbecue', 'plancha')].join('\n');
  expect(await save(shop, productsOf(await preview(shop, file)))).toEqual({ created: 1, updated: 1 });
  const contents = [
    { label: 'Chipolatas', measure: 'pieces', perGuest: 3 },
    { label: 'Poitrine', measure: 'grams', perGuest: 150 },
  ];
  const changes = {
    name: 'Colis d’été',
    pricePerGuestCents: 1090,
    visible: false,
    minGuests: 4,
    maxGuests: 8,
  };
  expect(await catalogOf(shop)).toEqual({
    ...before,
    boxes: [
      { ...before.boxes[0], ...changes, contents },
      { ...before.boxes[0], name: 'Colis plancha', id: expect.any(String) },
    ],
  });
});

test('a box’s cell that cannot be read is named, and makes no product', async ({ shop }) => {
  const csv = await exported(shop);
  for (const [cells, column] of [
    ['12 à 2;Merguez : 2', 'guests'],
    ['2 à 12;des merguez', 'contents'],
    ['2 à 12;Merguez : 0', 'contents'],
    [';', 'contents'],
  ])
    expect((await preview(shop, csv.replace(BOX_CELLS, cells))).problems).toMatchObject([
      { problem: { column } },
    ]);
  expect((await preview(shop, csv.replace(';personne;;', ';personne;Porc;'))).questions).toEqual([
    'unread_cell',
  ]);
  const { changed } = byEffect((await preview(shop, csv.replace('2 à 12', '6'))).rows);
  expect(changed).toMatchObject([{ box: { minGuests: 6, maxGuests: 6 } }]);
});
