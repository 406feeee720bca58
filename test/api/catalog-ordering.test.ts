import { HOUR } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import {
  about,
  enterCard,
  orderOf,
  pieces,
  sendRequest,
  prepareCheckout,
  freeSlots,
  grams,
  guests,
  makeReady,
  placeOrder,
} from '../support/ordering.ts';
import { addProduct } from '../support/shops.ts';

test('sold out lasts for the Paris day, and names today’s orders that are not yet weighed', async ({
  world,
  shop,
  customer,
}) => {
  const sellOut = (id, kind) =>
    shop.owner.call('set_item_sold_out', { shopId: shop.id, id, kind, soldOut: true });
  const touched = async () => (await shop.owner.call('list_sold_out_lines', { shopId: shop.id })).lines;
  const beef = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), grams(shop.pork, 500)] });
  const boxed = await placeOrder(customer, shop, { lines: [guests(shop.box, 4)] });
  await makeReady(shop, await placeOrder(customer, shop));
  await Promise.all([sellOut(shop.beef, 'product'), sellOut(shop.box, 'box')]);

  expect(await codeOf(placeOrder(customer, shop))).toBe('sold_out');
  await placeOrder(customer, shop, { slotStart: (await freeSlots(customer, shop))[40] });
  expect(await touched()).toMatchObject([
    { itemId: shop.beef, orderId: beef.id, customerName: 'Odette Martin', grams: 500 },
    { itemId: shop.box, orderId: boxed.id, qty: 4 },
  ]);

  world.clock.set('2027-01-12T23:30:00Z');
  expect(await touched()).toEqual([]);
  expect(await sellOut(shop.wine, 'product')).toMatchObject({ soldOutOn: '2027-01-13' });
});

test('a line copies its choices, which are checked, and keeps them through an edit and a revised proposal', async ({
  world,
  shop,
  customer,
}) => {
  const [family, code] = ['Bœuf', '0042'];
  const choices = [{ options: ['Fin', 'Épais'] }, { options: ['Sous vide'] }];
  const id = await addProduct(world, shop.id, {
    name: 'Onglet',
    pricePerKgCents: 2000,
    family,
    choices,
    code,
  });
  const line = (...chosen) => ({ ...grams(id, 500), choices: chosen });
  const checkout = await prepareCheckout(customer, shop, { lines: [line(), line()] });
  for (const wrong of [line('Haché'), line('Fin', 'Épais')])
    expect(await codeOf(customer.call('create_order', { ...checkout, lines: [wrong] }))).toBe(
      'item_unavailable',
    );

  const order = await customer
    .call('create_order', { ...checkout, lines: [line('Sous vide', 'Fin'), line('Épais')] })
    .then(orderOf);
  const copied = [{ choices: ['Fin', 'Sous vide'], family, code, alcohol: false }, { choices: ['Épais'] }];
  expect(order.lines).toMatchObject(copied);
  const propose = (request) =>
    shop.owner.call('send_proposal', { ...about(request), lines: [{ source: 'catalog', ...line('Fin') }] });
  const proposal = await propose(await sendRequest(customer, shop));

  await world.sql(`update products set choices = '[]', family = null where id = $1`, [id]);
  const edited = await customer.call('edit_order', {
    ...about(order),
    lines: order.lines.map((each) => ({ lineId: each.id, quantity: 1000 })),
    payment: await enterCard(customer, shop, 4600),
  });
  expect(orderOf(edited).lines).toMatchObject(copied);
  expect((await propose(proposal)).lines).toMatchObject([{ choices: ['Fin'] }]);
});

test('notice and weekdays rule a pickup out, and name the item', async ({ world, shop, customer }) => {
  const capon = await addProduct(world, shop.id, { name: 'Chapon', unitPriceCents: 6000, noticeHours: 48 });
  const couscous = await addProduct(world, shop.id, {
    name: 'Couscous',
    unitPriceCents: 1200,
    weekdays: [4],
  });
  const order = (day) =>
    placeOrder(customer, shop, {
      lines: [pieces(capon, 1), pieces(couscous, 1)],
      slotStart: `2027-01-${day}T08:00:00Z`,
    });
  const refusal = (...itemIds) => ({ code: 'item_not_that_day', details: { itemIds } });

  await expect(order(15)).rejects.toMatchObject(refusal(couscous));
  const thursday = await order(14);
  await expect(
    customer.call('edit_order', { ...about(thursday), slotStart: '2027-01-15T08:00:00Z' }),
  ).rejects.toMatchObject(refusal(couscous));
  world.clock.advance(4 * HOUR);
  await expect(order(14)).rejects.toMatchObject(refusal(capon));
});
