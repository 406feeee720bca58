import { randomUUID } from 'node:crypto';
import { withRowAnswers } from '@butcher/core/rules/price-lists/answers';
import { readSheets } from '@butcher/core/rules/price-lists/listed-rows';
import { inList, listOfFile, lacksFamilies } from '@butcher/core/rules/price-lists/lists';
import { productsOf, toRemember } from '@butcher/core/rules/price-lists/outcomes';
import { previewOf } from '@butcher/core/rules/price-lists/preview';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { tablesOf } from '../support/price-lists.ts';

const catalogOf = (shop) => shop.owner.call('get_catalog', { shopId: shop.id });
const named = async (shop, wanted) => (await catalogOf(shop)).products.filter(({ name }) => name === wanted);

const newList = (fileName) => ({ key: randomUUID(), fileName, family: null });

/** Opens a file as the screen does. `choose` says which list it is, and `answers` go by a row's name. */
async function open(shop, fileName, lines, { choose, answers: byName = {} } = {}) {
  const { answers: remembered } = await shop.owner.call('begin_import', { shopId: shop.id });
  const read = readSheets(await tablesOf(['Nom;Prix;Unité;Famille', ...lines].join('\n')), remembered);
  const list = lacksFamilies(read)
    ? (choose?.(remembered.lists) ?? listOfFile(newList(fileName), read, remembered) ?? null)
    : undefined;
  const sheets = list ? inList(read, list) : read;
  const given = sheets[0].rows.flatMap(({ key, name }) => (byName[name] ? { key, ...byName[name] } : []));
  const answers = withRowAnswers(remembered, given);
  const preview = previewOf(sheets, answers.rows, await catalogOf(shop), {
    list,
    listings: answers.listings,
  });
  const input = {
    shopId: shop.id,
    products: productsOf(preview),
    answers: toRemember(answers, preview, list),
  };
  return { ...preview, save: () => shop.owner.call('import_products', input) };
}

async function importing(...file) {
  const opened = await open(...file);
  expect(opened).toMatchObject({ questions: [], problems: [] });
  return opened.save();
}

async function edit(shop, name, changes) {
  const [product] = await named(shop, name);
  await shop.owner.call('save_product', {
    shopId: shop.id,
    ...product,
    priceCents: product.pricePerKgCents ?? product.unitPriceCents,
    ...changes,
  });
}

const rename = (shop, former, name) => edit(shop, former, { name });

test('an earlier answer does not undo what was since edited in the catalog', async ({ shop }) => {
  const lines = ['Gratin;9;pièce;Traiteur', 'Jus de pomme;4;pièce;Cave'];
  const answers = { Gratin: { details: { vatRate: 1000 } }, 'Jus de pomme': { details: { alcohol: true } } };
  await importing(shop, 'a.csv', lines, { answers });
  expect(await named(shop, 'Jus de pomme')).toMatchObject([{ alcohol: true, vatRate: 2000 }]);
  await edit(shop, 'Gratin', { vatRate: 550 });
  await edit(shop, 'Jus de pomme', { vatRate: 550, alcohol: false });

  const edited = await catalogOf(shop);
  await importing(shop, 'a.csv', lines);
  expect(await catalogOf(shop)).toEqual(edited);
});

test('next month’s file finds what was renamed in the catalog, which keeps its new name', async ({
  shop,
}) => {
  const answers = { 'HAMPE VBF': { name: 'Hampe' } };
  await importing(shop, 'a.csv', ['Onglet;30;kg;Bœuf', 'HAMPE VBF;24;kg;Bœuf'], { answers });
  await rename(shop, 'Onglet', 'Onglet paré');
  await rename(shop, 'Hampe', 'Hampe à griller');
  await shop.owner.call('rename_family', { shopId: shop.id, family: 'Bœuf', name: 'Aubrac' });

  for (const euros of [31, 32]) {
    const lines = [`Onglet;${euros};kg;Bœuf`, 'HAMPE VBF;25;kg;Bœuf'];
    expect(await importing(shop, 'b.csv', lines)).toEqual({ created: 0, updated: 2 });
    expect(await named(shop, 'Onglet paré')).toMatchObject([
      { family: 'Aubrac', pricePerKgCents: 100 * euros },
    ]);
  }
  expect(await named(shop, 'Hampe à griller')).toMatchObject([{ pricePerKgCents: 2500 }]);
});

test('a product that was given another row’s name follows that row', async ({ shop }) => {
  await importing(shop, 'a.csv', ['Onglet;30;kg;Bœuf']);
  await rename(shop, 'Onglet', 'Hampe');
  expect(await importing(shop, 'a.csv', ['Onglet;31;kg;Bœuf', 'Hampe;25;kg;Bœuf'])).toEqual({
    created: 1,
    updated: 1,
  });
  expect(await named(shop, 'Hampe')).toMatchObject([{ pricePerKgCents: 2500 }]);
});

test.for([true, false])(
  'a product renamed as another dish is asked about once (the same: %s)',
  async (isSame, { shop }) => {
    await importing(shop, 'a.csv', ['Blanquette;22;kg;Traiteur']);
    await rename(shop, 'Blanquette', 'Bourguignon');
    const [{ id }] = await named(shop, 'Bourguignon');
    const lines = ['Blanquette;24;kg;Traiteur'];
    expect((await open(shop, 'a.csv', lines)).rows).toMatchObject([
      { questions: ['same_product'], namesakes: [{ id }] },
    ]);

    await importing(shop, 'a.csv', lines, { answers: { Blanquette: { productId: isSame ? id : null } } });
    expect(await importing(shop, 'a.csv', lines)).toEqual({ created: 0, updated: 1 });
    expect(await named(shop, 'Bourguignon')).toMatchObject([{ pricePerKgCents: isSame ? 2400 : 2200 }]);
    expect(await named(shop, 'Blanquette')).toHaveLength(isSame ? 0 : 1);
  },
);

test('a name that has passed to another product is asked about, where the row has no family', async ({
  shop,
}) => {
  await importing(shop, 'a.csv', ['Onglet;30;kg']);
  await rename(shop, 'Onglet', 'Onglet mariné');
  await shop.owner.call('import_products', {
    shopId: shop.id,
    products: [{ name: 'Onglet', pricingMode: 'weight', priceCents: 2800 }],
  });
  expect((await open(shop, 'a.csv', ['Onglet;29;kg'])).rows).toMatchObject([
    { questions: ['same_product'], namesakes: [{ name: 'Onglet' }, { name: 'Onglet mariné' }] },
  ]);
});

const VEAL = ['Épaule;22,90;kg', 'Jarret;19,50;kg', 'Pied;3;pièce'];
const PORK = ['Épaule;19,90;kg', 'Jarret;17,90;kg', 'Pied;2,50;pièce'];

test('the pork’s list takes neither the products nor the answers of the veal’s', async ({ shop }) => {
  await importing(shop, 'veau.csv', VEAL, { answers: { Pied: { isLeftOut: true } } });
  expect((await open(shop, 'porc.csv', PORK)).questions).toContain('same_list');

  const another = () => newList('porc.csv');
  expect(await open(shop, 'porc.csv', PORK, { choose: another })).toMatchObject({
    questions: ['same_product'],
    leftOut: [],
  });
  await importing(shop, 'porc.csv', PORK, {
    choose: () => ({ ...another(), family: 'Porc' }),
    answers: { Épaule: { productId: null }, Jarret: { productId: null } },
  });

  expect(await importing(shop, 'veau.csv', VEAL.with(0, 'Épaule;23,50;kg'))).toEqual({
    created: 0,
    updated: 2,
  });
  expect(await importing(shop, 'porc.csv', PORK.with(0, 'Épaule;20,50;kg'))).toEqual({
    created: 0,
    updated: 3,
  });
  const shoulders = (await named(shop, 'Épaule')).map(({ family, pricePerKgCents }) => [
    family,
    pricePerKgCents,
  ]);
  expect(Object.fromEntries(shoulders)).toEqual({ null: 2350, Porc: 2050 });
});

test('a file is taken for a list only if it has its name, dates aside, and no new row', async ({ shop }) => {
  await importing(shop, 'Veau janvier 2027.csv', VEAL);
  const asks = async (...file) => (await open(shop, ...file)).questions.includes('same_list');
  expect(await asks('veau_2027-02-01.csv', VEAL.slice(1))).toBe(false);
  expect(await asks('veau 2.csv', VEAL)).toBe(true);
  expect(await asks('Veau janvier 2027.csv', [...VEAL, 'Travers;12,90;kg'])).toBe(true);
  expect(await importing(shop, 'autre.csv', VEAL, { choose: ([veal]) => veal })).toEqual({
    created: 0,
    updated: 3,
  });
});
