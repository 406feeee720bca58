import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { cutOff } from '../support/interference.ts';
import { expectAll, mailsTo, mailText } from '../support/notifications.ts';
import {
  about,
  finalize,
  grams,
  makeReady,
  orderOf,
  paySupplement,
  placeOrder,
  weightsOf,
} from '../support/ordering.ts';
import { bounceRefund, dropHolds, refund } from '../support/refunds.ts';
import { book, FEAST_HOLD, planFeast } from '../support/special-days.ts';

test('a lapsed hold’s mails ask for a card, then for the price, and never for a supplement', async ({
  world,
  shop,
  customer,
}) => {
  const order = await shop.owner.call('start_preparing', about(await placeOrder(customer, shop)));
  await world.pass(7 * DAY + MINUTE);
  expect(mailText(world, customer, 'Card hold expired')).toContain('€17.25 will be held');
  expect(mailText(world, shop.owner, 'Card hold expired')).toContain('no longer covered');
  await finalize(shop, order, 520);
  await world.pass(0);
  expect(mailText(world, customer, 'Payment needed')).toContain('which leaves €15.60 to pay');
  expect(JSON.stringify(mailsTo(world, customer))).not.toMatch(/supplement/i);
});

test('a cancellation’s mail does not say that nothing was charged while the bank has not answered', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  cutOff(world.gateway, 'capture');
  cutOff(world.gateway, 'lookup');
  await finalize(shop, order, 500);
  await shop.owner.call('cancel_order', { orderId: order.id, side: 'shop', reason: 'The cold room failed' });
  await world.pass(0);
  const text = mailText(world, customer, 'Order cancelled');
  expect(text).toContain('If it goes through, it will be refunded.');
  expect(text).not.toContain('Nothing was charged');
});

test('mails name what is due at the till, and a handover without the code', async ({
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await shop.owner.call('leave_at_till', about(order));
  await shop.owner.call('mark_ready', about(order));
  await world.pass(0);
  for (const headline of ['Amount to pay at the till', 'Order ready'])
    expectAll(mailText(world, customer, headline), [
      'comes to €21.00',
      '€3.75 to pay at the till',
      'can still refuse',
    ]);

  await shop.owner.call('set_handover_rule', { shopId: shop.id, handsOverWithoutCode: true });
  await shop.owner.call('collect_order', { orderId: order.id });
  await world.pass(0);
  expect(world.mailer.mails.at(-1)).toMatchObject({
    to: customer.email,
    text: expect.stringMatching(/handed over on Tuesday 12 January at .*, without its pickup code/),
  });
});

test('the shop is told to mark an order ready only once all of it is paid', async ({
  world,
  shop,
  customer,
}) => {
  await paySupplement(customer, await finalize(shop, await placeOrder(customer, shop), 700));
  await world.pass(0);
  expect(mailText(world, shop.owner, 'Payment received')).toContain('mark the order ready');

  const restore = cutOff(world.gateway, 'capture');
  await paySupplement(customer, await finalize(shop, await placeOrder(customer, shop), 700));
  await world.pass(0);
  expect(mailText(world, shop.owner, 'Payment received')).toContain(
    'asked for.\n\nA charge is waiting for the bank',
  );
  restore();
  await world.pass(MINUTE);
});

test('what a hold lost after its supplement leaves to pay is no supplement', async ({
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await dropHolds(world, shop);
  const partPaid = orderOf(await paySupplement(customer, order));
  await world.pass(0);
  expect(mailText(world, shop.owner, 'Payment received')).toContain('the customer has €17.25 to pay');
  expect(mailText(world, customer, 'Payment needed')).toContain('already paid €3.75, which leaves €17.25');

  await customer.call('refuse_supplement', about(partPaid));
  await world.pass(0);
  expect(mailText(world, shop.owner, 'Amount refused')).toContain('refuses to pay €17.25');
  expect(JSON.stringify(mailsTo(world, shop.owner))).not.toMatch(/supplement|ready/i);
});

test('a card whose hold is lost is not said to cover anything beside the till', async ({
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await dropHolds(world, shop);
  await shop.owner.call('leave_at_till', about(order));
  await world.pass(0);
  expectAll(mailText(world, customer, 'Payment needed'), [
    'leaves €17.25 to pay',
    'will have €3.75 to pay at the till',
  ]);
  expect(JSON.stringify(mailsTo(world, customer))).not.toContain('card covers');
});

test('a cancellation says who made it, or what was missing, and what became of the money', async ({
  world,
  shop,
  customer,
}) => {
  await customer.call('cancel_order', about(await placeOrder(customer, shop)));
  await finalize(shop, await placeOrder(customer, shop), 'unavailable');
  await world.pass(0);
  expect(mailText(world, shop.owner, 'Order cancelled')).toContain('The customer has cancelled');
  expectAll(mailText(world, customer, 'Order cancelled'), [
    'charged for:\n\nBavette',
    'The hold is released.',
  ]);

  const { id: orderId } = await makeReady(shop, await placeOrder(customer, shop));
  await shop.owner.call('cancel_order', { orderId, side: 'shop', reason: 'The cold room failed' });
  await world.pass(0);
  expectAll(mailText(world, customer, 'Order cancelled'), ['The shop has cancelled', 'has been refunded.']);
});

test('a credit note says that the money goes to the card, and a rejection that it is owed', async ({
  world,
  shop,
  customer,
}) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  await refund(shop, order, 300);
  await world.pass(0);
  expect(mailText(world, customer, 'Credit note')).toContain('A refund of €3.00 was issued to your card.');
  await bounceRefund(world, order, 300);
  await world.pass(0);
  for (const person of [customer, shop.owner])
    expect(mailText(world, person, 'Refund rejected')).toContain('still owed');
});

test('a reminder calls no order ready before it is, and names a card that is awaited', async ({
  world,
  shop,
  customer,
}) => {
  await placeOrder(customer, shop);
  for (const id of await dropHolds(world, shop)) await world.server.followPayment(id);
  await world.pass(2 * HOUR);
  expectAll(mailText(world, customer, 'Pickup coming up'), [
    'We will tell you as soon as your order is ready',
    'Enter your card again: €17.25 will be held',
  ]);
});

test('an order left to the till says what is missing once it is ready', async ({ world, shop, customer }) => {
  await planFeast(shop);
  const lines = [grams(shop.beef, 500), grams(shop.pork, 750)];
  const { id: orderId } = await book(customer, shop, { lines, card: 'later_decline' });
  world.clock.set(FEAST_HOLD);
  await world.pass(MINUTE);
  await world.pass(MINUTE);
  expect(mailText(world, customer, 'Card hold failed')).toContain('€34.50 could not be held');

  const flagged = await shop.owner.call('get_order', { orderId, side: 'shop' });
  const atTill = await shop.owner.call('leave_at_till', about(flagged));
  await shop.owner.call('finalize_order', { ...weightsOf(atTill, 520, 'unavailable'), markReady: true });
  await world.pass(0);
  expect(mailText(world, customer, 'Item unavailable')).toContain('Rôti de porc');
  expect(mailText(world, customer, 'Order ready')).toContain('You will pay €15.60 at the till');
});
