import { randomUUID } from 'node:crypto';
import { describeSizesLeft, describeTotal } from '@butcher/core/locales/butcher/portions';
import { byFamily, cutsOf, termsOf } from '@butcher/core/rules/cutting';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { fromCatalog, kept, takeOrder, telephoneOrder } from '../support/order-book.ts';
import {
  about,
  freeSlots,
  grams,
  guests,
  makeReady,
  pieces,
  placeOrder,
  sendRequest,
  weightsOf,
} from '../support/ordering.ts';
import { addProduct } from '../support/shops.ts';

async function readCuts(shop) {
  const { orders, boxedProducts } = await shop.owner.call('get_cutting_list', { shopId: shop.id });
  return cutsOf(orders, boxedProducts);
}

const tick = (shop, { id, lines }, index, { part = 0, isCut = true, ...fields } = {}) =>
  shop.owner.call('tick_portion', {
    orderId: id,
    lineId: lines[index].id,
    part,
    terms: termsOf(lines[index], part),
    isCut,
    ...fields,
  });

const inWords = (product) => `${product.label}: ${describeTotal(product, 'en')}`.replace(/\s/g, ' ');

test('the cutting list keeps each family apart, with the portions that have choices', async ({
  world,
  shop,
  customer,
}) => {
  const shoulder = { name: 'Épaule', unitPriceCents: 2000, choices: [{ options: ['Désossée'] }] };
  const pork = await addProduct(world, shop.id, { ...shoulder, family: 'Porc' });
  const veal = await addProduct(world, shop.id, { ...shoulder, family: 'Veau' });
  await world.sql(`update shops set family_order = '{Veau,Porc}' where id = $1`, [shop.id]);
  await placeOrder(customer, shop, {
    lines: [
      guests(shop.box, 3),
      pieces(pork, 1),
      pieces(veal, 1),
      { ...pieces(veal, 2), choices: ['Désossée'] },
    ],
  });

  const { orders, families } = await shop.owner.call('get_cutting_list', { shopId: shop.id });
  expect(byFamily(cutsOf(orders), families)).toMatchObject([
    {
      family: 'Veau',
      cuts: [
        {
          totals: [{ qty: 3 }],
          portions: [{ line: { choices: [] } }, { line: { qty: 2, choices: ['Désossée'] } }],
        },
      ],
    },
    { family: 'Porc', cuts: [{ totals: [{ qty: 1 }] }] },
    { family: null, cuts: [{ label: 'Colis barbecue' }, { label: 'Merguez' }, { label: 'Travers de porc' }] },
  ]);
});

test('the cutting list totals a day’s paid orders that are still to weigh, with their notes', async ({
  shop,
  customer,
}) => {
  const slots = await freeSlots(customer, shop);
  await placeOrder(customer, shop, {
    lines: [{ ...grams(shop.beef, 500), note: 'Thin slices' }, pieces(shop.chops, 4)],
  });
  await placeOrder(customer, shop, {
    lines: [grams(shop.beef, 750), pieces(shop.chops, 2), guests(shop.box, 3)],
  });
  await makeReady(shop, await placeOrder(customer, shop));
  await customer.call('cancel_order', about(await placeOrder(customer, shop)));
  await placeOrder(customer, shop, { slotStart: slots[20] });
  await sendRequest(customer, shop, slots[0]);

  const list = await shop.owner.call('get_cutting_list', { shopId: shop.id });
  expect(list.days).toEqual([
    { date: '2027-01-12', orderCount: 3 },
    { date: '2027-01-13', orderCount: 1 },
  ]);
  const cuts = cutsOf(list.orders);
  expect(cuts.map(inWords)).toEqual([
    'Bavette: 1.25 kg',
    'Colis barbecue: 3 guests',
    'Côtelette d’agneau: 6 pieces (about 540 g)',
    'Merguez: 6 pieces',
    'Travers de porc: 600 g',
  ]);
  expect(cuts[0]!.portions).toMatchObject([
    { order: { number: 1 }, line: { note: 'Thin slices' } },
    { order: { number: 2 }, amount: { grams: 750 } },
  ]);
});

test('what is in a box joins the product of that name, and pieces are not added to grams', async ({
  world,
  shop,
}) => {
  const merguez = await addProduct(world, shop.id, {
    name: 'MERGUEZ',
    family: 'Saucisses',
    pricePerKgCents: 1500,
    pieceGrams: 60,
  });
  const ribs = await addProduct(world, shop.id, { name: 'Travers de porc', unitPriceCents: 900 });
  const lines = [guests(shop.box, 4), pieces(merguez, 8), pieces(merguez, 4), pieces(ribs, 1)];
  await takeOrder(shop, {
    lines: [...lines.map((line) => fromCatalog(line)), { source: 'free', label: 'Rôti pour 6' }],
  });

  const cuts = await readCuts(shop);
  expect(cuts.map(inWords)).toEqual([
    'Colis barbecue: 4 guests',
    'MERGUEZ: 20 pieces (about 1.2 kg)',
    'Rôti pour 6: 1 piece',
    'Travers de porc: 800 g + 1 piece',
  ]);
  expect(cuts[1]!.family).toBe('Saucisses');
  expect(describeSizesLeft(cuts[1]!, 'en')).toMatch(/^Left: 1\s×\s4\spieces · 2\s×\s8\spieces$/);
});

test('a tick outlasts a weighing and another line’s change, but not a change to its own portion', async ({
  shop,
}) => {
  const lines = [grams(shop.beef, 500), guests(shop.box, 2), grams(shop.pork, 800)];
  const taking = telephoneOrder(shop, { lines: lines.map((line) => fromCatalog(line)) });
  const order = await shop.owner.call('take_order', taking);
  const statuses = async () => (await readCuts(shop)).map(({ portions }) => portions[0]!.status);
  await Promise.all([
    tick(shop, order, 0),
    tick(shop, order, 0),
    tick(shop, order, 1, { part: 1 }),
    tick(shop, order, 2),
  ]);
  await shop.owner.call('save_weights', weightsOf(order, 510));
  expect(await statuses()).toEqual(['cut', 'to_cut', 'cut', 'cut', 'to_cut']);

  const [beef, box, pork] = order.lines;
  const changed = await shop.owner.call('change_taken_order', {
    ...taking,
    ...about(order),
    lines: [kept(beef!, 900), kept(box!), { ...kept(pork!), note: 'Sans barde' }],
  });
  expect(await statuses()).toEqual(['to_cut_again', 'to_cut', 'cut', 'to_cut_again', 'to_cut']);

  await tick(shop, changed, 0);
  await tick(shop, changed, 1, { part: 1, isCut: false });
  expect(await statuses()).toEqual(['cut', 'to_cut', 'to_cut', 'to_cut_again', 'to_cut']);

  // These come from a device that had no network through the change.
  await tick(shop, order, 0);
  await tick(shop, order, 0, { isCut: false });
  await tick(shop, order, 1);
  await tick(shop, order, 2, { isCut: false });
  expect(await statuses()).toEqual(['cut', 'cut', 'to_cut', 'to_cut', 'to_cut']);
  await tick(shop, order, 2);
  expect(await statuses()).toEqual(['cut', 'cut', 'to_cut', 'to_cut_again', 'to_cut']);
});

test.for([
  [['slip'], 'to_cut'],
  [['slip', 'slip'], 'to_cut'],
  [['colleague', 'slip'], 'cut'],
  [['slip', 'colleague', 'slip'], 'cut'],
] as const)(
  'after the ticks %j, taking back the slip leaves a portion %s',
  async ([ticks, left], { shop }) => {
    const order = await takeOrder(shop, { lines: [fromCatalog(grams(shop.beef, 500))] });
    const status = async () => (await readCuts(shop))[0]!.portions[0]!.status;
    const ids = { slip: randomUUID(), colleague: randomUUID() };
    for (const each of ticks) await tick(shop, order, 0, { tickId: ids[each] });
    await tick(shop, order, 0, { isCut: false, tickId: ids.slip });
    expect(await status()).toBe(left);
    await tick(shop, order, 0, { isCut: false });
    expect(await status()).toBe('to_cut');
  },
);

test('totals by product cover both ends of a range of dates, given in either order', async ({ shop }) => {
  for (const date of ['2027-01-18', '2027-12-22', '2027-12-23', '2027-12-25'])
    await takeOrder(shop, { date });
  const lines = [grams(shop.beef, 700), guests(shop.box, 5)].map((line) => fromCatalog(line));
  await takeOrder(shop, { date: '2027-12-24', time: '23:45', lines });
  const totals = (dates = {}) => shop.owner.call('get_product_totals', { shopId: shop.id, ...dates });

  const christmas = await totals({ from: '2027-12-23', to: '2027-12-24' });
  expect(christmas.products.map(inWords)).toEqual([
    'Bavette: 1.2 kg',
    'Colis barbecue: 5 guests',
    'Merguez: 10 pieces',
    'Travers de porc: 1 kg',
  ]);
  expect(await totals({ from: '2027-12-24', to: '2027-12-23' })).toEqual(christmas);
  expect(await totals()).toMatchObject({
    from: '2027-01-12',
    to: '2027-01-18',
    products: [{ orderCount: 1 }],
  });
});
