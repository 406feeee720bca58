import { describeCover } from '@butcher/core/locales/common/line-changes';
import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { agreementsOf, reach, read } from '../support/late-holds.ts';
import { fromCatalog, kept } from '../support/order-book.ts';
import { about, atCounter, enterCard, finalize, orderOf, pieces, placeOrder } from '../support/ordering.ts';
import { book, FEAST_HOLD, FEAST_SLOT, planFeast, saveCard } from '../support/special-days.ts';

test.beforeEach(async ({ shop }) => {
  await planFeast(shop);
});

const resized = (order, quantity) => ({ ...about(order), lines: [{ lineId: order.lines[0].id, quantity }] });

test('an edit asks the card again only for an amount that was not agreed', async ({
  world,
  shop,
  customer,
}) => {
  const order = await book(customer, shop);
  const smaller = orderOf(
    await customer.call('edit_order', { ...resized(order, 400), slotStart: '2027-02-15T09:00:00.000Z' }),
  );
  expect(smaller.payment.lateHold).toEqual({ amountCents: 1380, agreedCents: 1725, on: '2027-02-12' });

  const larger = resized(smaller, 1000);
  expect(await codeOf(customer.call('edit_order', larger))).toBe('payment_needed');
  const pay = async (card?) =>
    customer.call('edit_order', { ...larger, payment: await saveCard(customer, shop, 3450, card) });
  expect(await codeOf(pay('decline'))).toBe('payment_declined');
  expect((await read(customer, order)).payment).toEqual(smaller.payment);
  await pay();
  expect(await agreementsOf(world, order)).toEqual([
    { cents: 1725, day: '2027-02-13' },
    { cents: 1725, day: '2027-02-12' },
    { cents: 3450, day: '2027-02-12' },
  ]);
  await reach(world, FEAST_HOLD, -DAY);
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized', amount: 3450 }]);
});

test('an order moved out of the coming week is released, and held again when it is moved back', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const away = { ...about(order), slotStart: FEAST_SLOT };
  expect(await codeOf(customer.call('edit_order', away))).toBe('payment_needed');
  const booked = orderOf(
    await customer.call('edit_order', { ...away, payment: await saveCard(customer, shop, 1725) }),
  );
  expect(booked).toMatchObject({ state: 'booked', pickupCode: order.pickupCode });
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }]);

  const nextMonday = orderOf(
    await customer.call('edit_order', { ...about(booked), slotStart: '2027-01-18T09:00:00.000Z' }),
  );
  expect(nextMonday.payment.lateHold).toMatchObject({ on: '2027-01-15' });
  const back = { ...about(nextMonday), slotStart: order.slotStart.at };
  expect(await codeOf(customer.call('edit_order', back))).toBe('payment_needed');
  const payment = await enterCard(customer, shop, 1725);
  expect(orderOf(await customer.call('edit_order', { ...back, payment })).state).toBe('paid');
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }, { status: 'authorized' }]);
});

test('what the shop adds weeks ahead holds nothing early, and never more than was agreed', async ({
  world,
  shop,
  customer,
}) => {
  const order = await book(customer, shop);
  const lines = [kept(order.lines[0]), fromCatalog(pieces(shop.chicken, 1))];
  const { proposedChange } = await shop.owner.call('change_lines', { ...about(order), lines });
  expect(describeCover(await read(customer, order), 2700, 'en')).toContain('more than the €17.25 to be held');
  const answer = { orderId: order.id, amendmentId: proposedChange.id, accepts: true };
  expect(await customer.call('answer_change', answer)).toMatchObject({
    stage: 'booked',
    estimateCents: 2700,
  });
  expect(await world.paymentsAt(shop)).toEqual([]);
  await reach(world, FEAST_HOLD);
  expect(await finalize(shop, await atCounter(shop, order), 500, null)).toMatchObject({
    authorizedCents: 1725,
    supplementCents: 975,
  });
});

test('a card that an order depends on is replaced before it is removed', async ({
  world,
  shop,
  customer,
}) => {
  const order = await book(customer, shop, { card: 'later_expire' });
  const [card] = (await customer.call('list_saved_cards', {})).cards;
  await expect(customer.call('remove_saved_card', card)).rejects.toMatchObject({
    code: 'card_in_use',
    details: { orderId: order.id },
  });
  await customer.call('replace_card', { orderId: order.id, payment: await saveCard(customer, shop, 1725) });
  await customer.call('remove_saved_card', card);
  await reach(world, FEAST_HOLD);
  expect((await read(customer, order)).state).toBe('paid');
});

test('the hold waits for a challenge that its customer left unanswered', async ({
  world,
  shop,
  customer,
}) => {
  const order = await book(customer, shop);
  await reach(world, FEAST_HOLD, -MINUTE);
  await customer.call('replace_card', {
    orderId: order.id,
    payment: await saveCard(customer, shop, 1725, 'challenge'),
  });
  await world.pass(2 * MINUTE);
  expect(await world.paymentsAt(shop)).toEqual([]);
  await world.pass(HOUR);
  await world.pass(0);
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized' }]);
});
