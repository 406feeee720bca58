import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from '@butcher/dev/stand-ins/test-cards';
import { DAY, HOUR } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { cutOff } from '../support/interference.ts';
import {
  about,
  collect,
  freeSlots,
  grams,
  placeOrder,
  prepareCheckout,
  propose,
  sendRequest,
  submit,
} from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { filesOf, uploadPhoto } from '../support/photos.ts';
import { bounceRefund, refund } from '../support/refunds.ts';
import { hireStaff, openShop } from '../support/shops.ts';

const leave = (person) => codeOf(person.call('delete_account', {}));

/** The tables, the gateway's included, in which any row matches. */
async function tablesHolding(world, pattern: string) {
  const tables = await world.sql(
    `select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  const holding = [];
  for (const { name } of tables) {
    const rows = await world.sql(`select from ${name} whole where whole::text ~* $1`, [pattern]);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

test('no table keeps a word of a customer’s, and the shop keeps its books', async ({ world, shop }) => {
  const customer = await signUp(world, { email: 'zephyrine@example.com' });
  await customer.call('update_account', { displayName: 'Zephyrine', phone: '06 98 76 54 32' });
  const request = await customer.call('create_request', {
    draftId: randomUUID(),
    shopId: shop.id,
    slotStart: (await freeSlots(customer, shop)).at(-1),
    requestText: 'Zephyrine’s birthday lunch',
    preferences: 'No pork for Zephyrine',
    guests: 6,
  });
  await customer.call('cancel_order', { ...about(request), reason: 'Zephyrine is ill' });
  const lines = [{ ...grams(shop.beef, 500), note: 'Thin, as Zephyrine likes it' }];
  await codeOf(placeOrder(customer, shop, { lines, card: 'decline' }));
  const order = await collect(shop, await placeOrder(customer, shop, { lines }));
  const photoUrl = await uploadPhoto(customer, { orderId: order.id });
  await customer.call('send_message', {
    orderId: order.id,
    id: randomUUID(),
    body: 'From Zephyrine',
    imageUrl: photoUrl,
  });
  await customer.call('report_conversation', { orderId: order.id, reason: 'Rude to Zephyrine' });
  await world.visitor.call('request_code', { email: customer.email, language: 'en' });
  await world.pass(0);
  const traces = `zephyrine|06 98 76 54 32|${photoUrl.split('/').at(-1)}`;
  expect(await tablesHolding(world, traces)).toEqual(
    expect.arrayContaining([
      'identities',
      'messages',
      'order_events',
      'order_lines',
      'orders',
      'photos',
      'profiles',
    ]),
  );

  expect(await leave(customer)).toBe('ok');
  await world.pass(0);
  expect(await tablesHolding(world, traces)).toEqual([]);
  expect(await filesOf(world, photoUrl)).toEqual([]);
  expect(await codeOf(customer.call('get_account', {}))).toBe('signed_out');
  expect(await refund(shop, order, 200)).toMatchObject({
    customerName: null,
    customerPhone: null,
    receipts: [{ totalCents: 1500 }, { totalCents: 200 }],
  });
  expect((await shop.owner.call('get_takings', { shopId: shop.id, period: 'today' })).netCents).toBe(1300);

  const newcomer = await signUp(world, { email: customer.email });
  expect(await codeOf(newcomer.call('get_order', about(order)))).toBe('not_allowed');
});

test('an owner’s words go, the shop is suspended, and its customers keep their receipts', async ({
  world,
  shop,
  customer,
}) => {
  const { owner } = shop;
  await owner.call('update_account', { displayName: 'Anatole', phone: '06 11 22 33 44' });
  const order = await refund(
    shop,
    await collect(shop, await placeOrder(customer, shop)),
    100,
    'Anatole’s mistake',
  );
  await owner.call('reject_request', {
    ...about(await sendRequest(customer, shop)),
    reason: 'Anatole is away',
  });
  await world.sql(`update shops set email = $2, phone = '06 11 22 33 44' where id = $1`, [
    shop.id,
    owner.email,
  ]);

  expect(await leave(owner)).toBe('ok');
  expect(await tablesHolding(world, `anatole|06 11 22 33 44|${owner.email}`)).toEqual([]);
  expect(await codeOf(world.visitor.call('get_shop', { qrSlug: shop.qrSlug }))).toBe('shop_unavailable');
  expect((await customer.call('get_receipt', { receiptId: order.receipts[0].id })).seller.name).toBe(
    'Maison Vernay',
  );
});

test('an open order holds back its customer and the shop’s owner, but not the staff', async ({
  world,
  shop,
  customer,
}) => {
  const order = await propose(shop, await sendRequest(customer, shop));
  const refusalOf = (person) =>
    person.call('delete_account', {}).catch(({ code, details }) => ({ code, ...details }));
  expect(await refusalOf(customer)).toEqual({ code: 'account_has_open_orders', orderId: order.id });
  expect(await refusalOf(shop.owner)).toEqual({ code: 'account_has_open_orders' });
  expect(await leave(await hireStaff(world, shop))).toBe('ok');
  expect((await shop.owner.call('get_account', {})).memberships).toMatchObject([{ status: 'approved' }]);
  expect((await customer.call('get_order', about(order))).requestText).toBe('A Sunday lunch for the family');
});

test('money on its way holds back both: a checkout, a hold to release, a refund sent back', async ({
  world,
  shop,
  customer,
}) => {
  const expectBoth = async (code) =>
    expect([await leave(customer), await leave(shop.owner)]).toEqual([code, code]);

  await customer.call('create_order', await prepareCheckout(customer, shop, { card: 'challenge' }));
  await expectBoth('account_has_open_refund');
  await world.pass(HOUR);

  const restore = cutOff(world.gateway, 'void');
  await customer.call('cancel_order', about(await placeOrder(customer, shop)));
  await expectBoth('account_has_open_refund');
  restore();
  await world.pass(HOUR);

  const order = await refund(shop, await collect(shop, await placeOrder(customer, shop)), 300);
  const retry = await bounceRefund(world, order, 300);
  await expectBoth('account_has_open_refund');
  await retry();
  await expectBoth('ok');
});

/** Starts each call once the one before waits for the lock, then lets them through in that order. */
async function queuedAt(world, lock: string, calls: (() => Promise<unknown>)[]) {
  const waiting = () =>
    world.sql(`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`);
  await world.sql('select pg_advisory_lock(hashtextextended($1, 0))', [lock]);
  const outcomes = [];
  for (const call of calls) {
    outcomes.push(codeOf(call()));
    await expect.poll(waiting).toHaveLength(outcomes.length);
  }
  await world.sql('select pg_advisory_unlock_all()');
  return Promise.all(outcomes);
}

test.for([
  ['customer', 'checkout', 'signed_out'],
  ['customer', 'request', 'signed_out'],
  ['owner', 'checkout', 'not_allowed'],
  ['owner', 'request', 'not_allowed'],
])(
  'the %s’s deletion stops a %s that was already let in',
  async ([who, what, refusal], { world, shop, customer }) => {
    const [person, lock] =
      who === 'owner' ? [shop.owner, `bookings ${shop.id}`] : [customer, `customer ${customer.id}`];
    const order = () => (what === 'checkout' ? placeOrder(customer, shop) : sendRequest(customer, shop));
    expect(await queuedAt(world, lock, [() => person.call('delete_account', {}), order])).toEqual([
      'ok',
      refusal,
    ]);
    expect(await world.sql('select from orders where shop_id = $1', [shop.id])).toEqual([]);
    expect(await world.paymentsAt(shop)).toEqual([]);
  },
);

test('a checkout that is just ahead of a deletion refuses it', async ({ world, shop, customer }) => {
  const calls = [() => placeOrder(customer, shop), () => customer.call('delete_account', {})];
  expect(await queuedAt(world, `customer ${customer.id}`, calls)).toEqual([
    'ok',
    expect.stringMatching(/^account_has_open/),
  ]);
});

test('cards saved at any shop are forgotten, even without an order, once the gateway answers', async ({
  world,
  shop,
  customer,
}) => {
  const neighbour = await signUp(world);
  for (const [person, { id }] of [
    [customer, shop],
    [customer, await openShop(world)],
    [neighbour, shop],
  ]) {
    const { url } = await person.call('open_payment_session', {
      shopId: id,
      amountCents: 1725,
      kind: 'hold',
    });
    await submit(url, { number: TEST_CARDS.approve, save: 'on' });
  }
  const cardsOf = ({ id }) => world.sql('select from local_gateway.saved_cards where customer_id = $1', [id]);
  await world.pass(DAY);

  const restore = cutOff(world.gateway, 'forgetCustomer');
  expect(await leave(customer)).toBe('ok');
  await world.pass(DAY);
  expect(await cardsOf(customer)).toHaveLength(2);
  restore();
  await world.pass(HOUR);
  expect(await cardsOf(customer)).toHaveLength(0);
  expect(await cardsOf(neighbour)).toHaveLength(1);
});
