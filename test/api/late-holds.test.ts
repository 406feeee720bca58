import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { beforeReply, cutOff, loseReplies } from '../support/interference.ts';
import { agreementsOf, reach, read } from '../support/late-holds.ts';
import {
  about,
  answerChallenge,
  atCounter,
  enterCard,
  finalize,
  orderOf,
  prepareCheckout,
  weightsOf,
} from '../support/ordering.ts';
import {
  book,
  FEAST_HOLD,
  FEAST_SLOT,
  planFeast,
  prepareBooking,
  saveCard,
} from '../support/special-days.ts';

test.beforeEach(async ({ shop }) => {
  await planFeast(shop);
});

async function toldTo(world, side, order) {
  const rows = await world.sql(
    'select event from notifications where order_id = $1 and side = $2 order by id',
    [order.id, side],
  );
  return rows.map(({ event }) => event);
}

test('the card is saved, held three days ahead, and charged the real weight', async ({
  world,
  shop,
  customer,
}) => {
  const order = await book(customer, shop);
  expect(order).toMatchObject({
    state: 'booked',
    payment: {
      method: 'hold_later',
      status: 'hold_planned',
      heldCents: 0,
      lateHold: { amountCents: 1725, on: '2027-02-13' },
    },
  });
  expect(await agreementsOf(world, order)).toEqual([{ cents: 1725, day: '2027-02-13' }]);
  await world.sql('update products set price_per_kg_cents = 4000 where id = $1', [shop.beef]);

  await reach(world, FEAST_HOLD, -MINUTE);
  expect(await toldTo(world, 'customer', order)).toEqual(['order_confirmed', 'hold_coming']);
  expect(await world.paymentsAt(shop)).toEqual([]);
  await world.pass(MINUTE);
  expect(await read(customer, order)).toMatchObject({
    state: 'paid',
    payment: { status: 'held', heldCents: 1725 },
  });

  await reach(world, FEAST_SLOT, -2 * HOUR);
  expect(await finalize(shop, order, 520)).toMatchObject({
    takenCents: 1560,
    receipts: [{ totalCents: 1560 }],
  });
  expect(await world.paymentsAt(shop)).toMatchObject([{ amount: 1725, captured: 1560 }]);
});

test('nothing is held more than a week ahead, and no card only saved within it', async ({
  world,
  shop,
  customer,
}) => {
  const held = await prepareCheckout(customer, shop, { slotStart: FEAST_SLOT });
  expect(await codeOf(customer.call('create_order', held))).toBe('payment_session_expired');
  expect(await codeOf(book(customer, shop, { slotStart: '2027-01-18T09:00:00.000Z' }))).toBe(
    'payment_session_expired',
  );
  expect(await world.paymentsAt(shop)).toEqual([]);
});

test('saving the card can be declined, challenged or unanswered', async ({ shop, customer }) => {
  expect(await codeOf(book(customer, shop, { card: 'decline' }))).toBe('payment_declined');
  const challenged = await prepareBooking(customer, shop, { card: 'challenge' });
  await answerChallenge(await customer.call('create_order', challenged), 'confirm');
  expect(orderOf(await customer.call('create_order', challenged))).toMatchObject({
    number: 1,
    state: 'booked',
  });
  const unanswered = await prepareBooking(customer, shop, { card: 'lose_reply' });
  expect(await codeOf(customer.call('create_order', unanswered))).toBe('payment_unconfirmed');
  expect(await customer.call('get_checkout', unanswered)).toMatchObject({
    order: { number: 2, state: 'booked' },
  });
});

test('weighing sooner asks for the hold first, and weighs nothing if that fails', async ({
  world,
  shop,
  customer,
}) => {
  const [good, bad] = [await book(customer, shop), await book(customer, shop, { card: 'later_decline' })];
  const weighed = await finalize(shop, good, 520);
  expect(weighed.events.map(({ type }) => type)).toEqual([
    'booked',
    'card_saved',
    'paid',
    'preparing',
    'weighed',
    'captured',
  ]);
  expect(await codeOf(finalize(shop, bad, 520))).toBe('order_changed');
  expect(await read(customer, bad)).toMatchObject({ state: 'booked', payment: { status: 'hold_failed' } });

  await customer.call('replace_card', { orderId: bad.id, payment: await saveCard(customer, shop, 1725) });
  await reach(world, FEAST_HOLD);
  expect(await world.paymentsAt(shop)).toMatchObject([
    { captured: 1560 },
    { status: 'declined' },
    { status: 'authorized' },
  ]);
});

test('a draft weeks ahead neither holds the card nor takes the order from its customer', async ({
  world,
  shop,
  customer,
}) => {
  const order = await book(customer, shop);
  const missing = await shop.owner.call('save_weights', weightsOf(order, 'unavailable'));
  await shop.owner.call('save_weights', weightsOf(missing, 520));
  expect(await world.paymentsAt(shop)).toEqual([]);
  expect((await read(customer, order)).actions).toEqual(['replace_card', 'edit_order', 'cancel_order']);

  await reach(world, FEAST_HOLD);
  await reach(world, FEAST_SLOT);
  await finalize(shop, await atCounter(shop, order));
  expect(await world.paymentsAt(shop)).toMatchObject([{ amount: 1725, captured: 1560 }]);
});

test.for(['later_decline', 'later_expire', 'later_challenge'] as const)(
  'a hold that fails (%s) flags the order and asks for a card every day',
  async (card, { world, shop, customer }) => {
    const order = await book(customer, shop, { card });
    await reach(world, FEAST_HOLD);
    expect(await atCounter(shop, order)).toMatchObject({
      state: 'booked',
      payment: { status: 'hold_failed' },
      actions: ['change_lines', 'leave_at_till', 'notify', 'cancel_order'],
    });
    expect(await toldTo(world, 'shop', order)).toContain('hold_failed');
    await world.pass(DAY);
    await world.pass(DAY);
    expect(await toldTo(world, 'customer', order)).toEqual([
      'order_confirmed',
      'hold_failed',
      'card_needed',
      'card_needed',
    ]);

    const payment = await enterCard(customer, shop, 1725);
    expect(orderOf(await customer.call('renew_hold', { orderId: order.id, payment }))).toMatchObject({
      state: 'paid',
      payment: { method: 'hold', status: 'held' },
    });
    expect((await world.paymentsAt(shop)).filter(({ status }) => status === 'authorized')).toHaveLength(1);
  },
);

test('a flagged order is left due at the till with its code, or else ends a day after its slot', async ({
  world,
  shop,
  customer,
}) => {
  const card = 'later_decline';
  const [left, forgotten] = [await book(customer, shop, { card }), await book(customer, shop, { card })];
  expect(await codeOf(shop.owner.call('leave_at_till', about(left)))).toBe('order_changed');
  await reach(world, FEAST_HOLD);
  const atTill = await shop.owner.call('leave_at_till', about(left));
  await reach(world, FEAST_SLOT, DAY - MINUTE);
  expect((await read(customer, forgotten)).state).toBe('booked');
  await world.pass(MINUTE);
  expect((await read(customer, forgotten)).events.at(-1)).toMatchObject({
    type: 'cancelled',
    cause: 'hold_failed',
  });

  await finalize(shop, atTill, 600);
  await shop.owner.call('mark_ready', about(atTill));
  expect(await codeOf(shop.owner.call('collect_order', { orderId: left.id }))).toBe('invalid_input');
  const handover = { orderId: left.id, pickupCode: left.pickupCode };
  expect(await codeOf(shop.owner.call('collect_order', { ...handover, tillCents: 1500 }))).toBe(
    'order_changed',
  );
  expect(await shop.owner.call('collect_order', { ...handover, tillCents: 1800 })).toMatchObject({
    state: 'collected',
    takenCents: 0,
    receipts: [],
  });
});

test('a lost reply, or servers that were down on the day, end in one hold', async ({
  world,
  shop,
  customer,
}) => {
  const order = await book(customer, shop, { card: 'later_lose_reply' });
  await reach(world, FEAST_HOLD, 2 * DAY);
  expect((await read(customer, order)).payment.status).toBe('hold_asked');
  expect(await codeOf(finalize(shop, order, 500))).toBe('payment_in_progress');
  await world.pass(MINUTE);
  expect((await read(customer, order)).state).toBe('paid');
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized' }]);
  expect(await toldTo(world, 'customer', order)).not.toContain('hold_coming');
});

test('a hold that never reaches the bank flags the order', async ({ world, shop, customer }) => {
  const order = await book(customer, shop);
  cutOff(world.gateway, 'authorizeSavedCard');
  await reach(world, FEAST_HOLD);
  await world.pass(13 * HOUR);
  expect((await read(customer, order)).payment.status).toBe('hold_failed');
});

test('a hold that lands once the order is cancelled, or left at the till, is released', async ({
  world,
  shop,
  customer,
}) => {
  const cancelled = await book(customer, shop, { slotStart: '2027-02-15T09:00:00.000Z' });
  const left = await book(customer, shop);
  await reach(world, FEAST_HOLD, -DAY - MINUTE);
  beforeReply(world.gateway, 'authorizeSavedCard', () =>
    customer.call('cancel_order', { orderId: cancelled.id }),
  );
  await world.pass(MINUTE);
  const restore = loseReplies(world.gateway, 'authorizeSavedCard');
  await reach(world, FEAST_HOLD, HOUR);
  await shop.owner.call('leave_at_till', about(left));
  restore();
  await world.pass(HOUR);
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }, { status: 'voided' }]);
  expect(await read(customer, left)).toMatchObject({ state: 'booked', payment: { method: 'till' } });
});

test('a suspended shop holds no saved card', async ({ world, shop, customer }) => {
  const order = await book(customer, shop);
  await world.sql(`update shops set status = 'suspended' where id = $1`, [shop.id]);
  await reach(world, FEAST_HOLD);
  expect(await read(customer, order)).toMatchObject({ state: 'cancelled', payment: { status: 'unpaid' } });
  expect(await world.paymentsAt(shop)).toEqual([]);
});
