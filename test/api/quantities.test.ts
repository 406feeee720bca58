import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { around } from '../support/interference.ts';
import { fromCatalog, takeOrder } from '../support/order-book.ts';
import { about, grams, orderOf, pieces, placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { saveCard, book, planFeast, prepareBooking } from '../support/special-days.ts';

const [SATURDAY, SUNDAY] = ['2027-01-16T09:00:00.000Z', '2027-01-17T09:00:00.000Z'];

const limitChickens = (shop, quantity) =>
  planFeast(shop, { limits: [{ itemId: shop.chicken, measure: 'pieces', quantity }] });
const chickens = (shop, count) => ({ lines: [pieces(shop.chicken, count)] });

async function leftOn(date, person, shop) {
  const { stocks } = await person.call('list_slots', { shopId: shop.id });
  return stocks.filter(({ dates }) => dates.includes(date)).map(({ left }) => left);
}

test(
  '200 people after the last 5 make 5 orders, and no other card is asked',
  { timeout: 120_000 },
  async ({ world, shop }) => {
    await limitChickens(shop, 5);
    const basket = { draftId: randomUUID(), shopId: shop.id, ...chickens(shop, 1) };
    const attempts = [];
    for (let index = 0; index < 200; index++) {
      const customer = await signUp(world);
      const slotStart = `2027-02-${15 + (index % 2)}T0${7 + (index % 3)}:00:00.000Z`;
      const booking = { ...basket, slotStart, payment: await saveCard(customer, shop, 1380) };
      attempts.push(() => codeOf(customer.call('create_order', booking)));
    }
    let cardsAsked = 0;
    around(world.gateway, 'saveCard', (proceed) => {
      cardsAsked++;
      return proceed();
    });
    const outcomes = Object.groupBy(await Promise.all(attempts.map((attempt) => attempt())), (code) => code);
    expect([outcomes.ok.length, outcomes.not_enough_left.length, cardsAsked]).toEqual([5, 195, 5]);
  },
);

test('a quantity comes back when its card is declined, or its order shrinks or is cancelled', async ({
  world,
  shop,
  customer,
}) => {
  await limitChickens(shop, 5);
  const left = () => leftOn('2027-02-15', world.visitor, shop);
  await codeOf(book(customer, shop, { ...chickens(shop, 5), card: 'decline' }));
  const order = await book(customer, shop, chickens(shop, 4));
  expect(await left()).toEqual([1]);
  const resize = (quantity) =>
    customer.call('edit_order', { ...about(order), lines: [{ lineId: order.lines[0].id, quantity }] });
  await expect(resize(6)).rejects.toMatchObject({
    code: 'not_enough_left',
    details: { itemIds: [shop.chicken] },
  });
  await resize(2);
  expect((await world.visitor.call('get_shop', { qrSlug: shop.qrSlug })).stocks).toMatchObject([
    { occasion: 'Carnaval', left: 3 },
  ]);
  await customer.call('cancel_order', { orderId: order.id });
  expect(await left()).toEqual([5]);
});

test('a challenge keeps its quantity from everybody but its own customer', async ({
  world,
  shop,
  customer,
}) => {
  await limitChickens(shop, 1);
  await customer.call(
    'create_order',
    await prepareBooking(customer, shop, { ...chickens(shop, 1), card: 'challenge' }),
  );
  const other = await signUp(world);
  expect([await leftOn('2027-02-16', other, shop), await leftOn('2027-02-16', customer, shop)]).toEqual([
    [0],
    [1],
  ]);
  expect(await codeOf(book(other, shop, chickens(shop, 1)))).toBe('not_enough_left');
  expect(await codeOf(book(customer, shop, chickens(shop, 1)))).toBe('ok');
  expect(await leftOn('2027-02-16', other, shop)).toEqual([0]);
});

test('a daily limit is shared with the telephone, which it warns and never stops', async ({
  shop,
  customer,
}) => {
  const limit = { shopId: shop.id, itemId: shop.beef, measure: 'grams' as const };
  await shop.owner.call('set_daily_limit', { ...limit, quantity: 1000 });
  const saturday = await placeOrder(customer, shop, { slotStart: SATURDAY });
  const taken = await takeOrder(shop, { lines: [fromCatalog(grams(shop.beef, 800))] });
  const load = (orderId?) =>
    shop.owner.call('get_day_load', { shopId: shop.id, date: '2027-01-16', orderId });
  expect([(await load()).limits, (await load(taken.id)).limits]).toMatchObject([
    [{ left: -300 }],
    [{ left: 500 }],
  ]);

  expect(await codeOf(placeOrder(customer, shop, { slotStart: SATURDAY }))).toBe('not_enough_left');
  const sunday = await placeOrder(customer, shop, { slotStart: SUNDAY });
  const move = (order, slotStart) => customer.call('edit_order', { ...about(order), slotStart });
  expect(await codeOf(move(sunday, SATURDAY))).toBe('not_enough_left');
  expect(orderOf(await move(saturday, '2027-01-16T10:00:00.000Z')).slotStart.time).toBe('11:00');
  await shop.owner.call('set_daily_limit', { ...limit, quantity: null });
  expect(await codeOf(move(sunday, SATURDAY))).toBe('ok');
});

test('on special days, their own limit replaces the daily one', async ({ shop, customer }) => {
  await shop.owner.call('set_daily_limit', {
    shopId: shop.id,
    itemId: shop.chicken,
    measure: 'pieces',
    quantity: 2,
  });
  await limitChickens(shop, 10);
  await book(customer, shop, chickens(shop, 3));
  expect([await leftOn('2027-01-16', customer, shop), await leftOn('2027-02-15', customer, shop)]).toEqual([
    [2],
    [7],
  ]);
});
