import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect, vi } from 'vitest';
import { test } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { cutOff } from '../support/interference.ts';
import { addPhone, expectAll, headlinesTo, mailsTo, mailText } from '../support/notifications.ts';
import {
  about,
  finalize,
  makeReady,
  paySupplement,
  placeOrder,
  propose,
  sendRequest,
} from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { dropHolds } from '../support/refunds.ts';
import { hireStaff } from '../support/shops.ts';

test('the shop’s people are mailed about an unseen order and a lapsing hold, never with the code', async ({
  world,
  shop,
  customer,
}) => {
  const staff = await hireStaff(world, shop);
  const phone = await addPhone(world, shop.owner);
  const [order, seen] = [await placeOrder(customer, shop), await placeOrder(customer, shop)];
  await makeReady(shop, seen);
  await world.pass(10 * MINUTE);
  await shop.owner.call('start_preparing', about(order));
  await world.pass(6 * DAY);

  expect(phone.events()).toEqual(['new_order', 'new_order', 'order_unseen', 'hold_lapsing']);
  for (const person of [shop.owner, staff]) {
    expect(headlinesTo(world, person)).toEqual(['Order still unopened', 'Card hold ends soon']);
    for (const { text } of mailsTo(world, person)) {
      expect(text).toContain(`/counter/orders/${order.id}`);
      expect(text).not.toContain(order.pickupCode);
    }
  }
});

test('a run of messages left unread makes one mail, and those read in time none', async ({
  world,
  shop,
  customer,
}) => {
  const { id: orderId } = await sendRequest(customer, shop);
  async function write(body) {
    const message = await chatOf(shop.owner, { id: orderId }, 'shop').send(body);
    await world.pass(MINUTE);
    return message;
  }
  await customer.call('mark_messages_read', { orderId, upTo: (await write('Hello')).id });
  await world.pass(5 * MINUTE);
  await write('No veal left.');
  await write('Would pork do?');
  await world.pass(5 * MINUTE);
  expect(headlinesTo(world, customer)).toEqual(['New message']);
  expectAll(mailText(world, customer, 'New message'), [
    '“No veal left.”\n\n“Would pork do?”',
    `/orders/${orderId}/chat`,
  ]);

  await write('Or lamb?');
  await world.pass(5 * MINUTE);
  expect(mailText(world, customer, 'New message')).toContain('“Or lamb?”');
});

test('mail waits out an outage, and only what is still true then goes', async ({ world, shop, customer }) => {
  const leaver = await hireStaff(world, shop);
  const restore = cutOff(world.mailer, 'send');
  const order = await placeOrder(customer, shop);
  await sendRequest(customer, shop);
  await makeReady(shop, order);
  await world.pass(10 * MINUTE);
  await shop.owner.call('collect_order', { orderId: order.id, pickupCode: order.pickupCode });
  await world.sql('delete from shop_members where profile_id = $1', [leaver.id]);

  restore();
  await world.pass(MINUTE);
  await world.pass(HOUR);
  expect(headlinesTo(world, customer)).toEqual(['Order confirmed', 'Receipt no. 1']);
  expect(headlinesTo(world, shop.owner)).toEqual(['Order still unopened']);
  expect(headlinesTo(world, leaver)).toEqual([]);
});

test('a refused mail is not tried again, and a failing one for a day', async ({ world, shop, customer }) => {
  const unknown = await signUp(world);
  for (const person of [customer, unknown]) await placeOrder(person, shop);
  world.mailer.send = vi.fn(({ to }) =>
    to === unknown.email ? Promise.resolve('refused') : Promise.reject(new Error('busy')),
  );
  for (const wait of [0, MINUTE, DAY, HOUR]) await world.pass(wait);
  const tries = ({ email }) => world.mailer.send.mock.calls.filter(([{ to }]) => to === email).length;
  expect([tries(unknown), tries(customer)]).toEqual([1, 2]);
  expect(await world.sql('select from private.pending_mails where profile_id = $1', [customer.id])).toEqual(
    [],
  );
});

test('nothing reaches an account that is deleted while its mail waits', async ({ world, shop, customer }) => {
  const phone = await addPhone(world, customer);
  const restore = cutOff(world.mailer, 'send');
  const order = await placeOrder(customer, shop);
  await world.pass(0);
  await makeReady(shop, order);
  await shop.owner.call('collect_order', { orderId: order.id, pickupCode: order.pickupCode });
  await customer.call('delete_account', {});

  restore();
  await world.pass(MINUTE);
  expect([phone.events(), headlinesTo(world, customer)]).toEqual([[], []]);
  expect(await world.sql('select from private.pending_mails where profile_id = $1', [customer.id])).toEqual(
    [],
  );
});

test('an accepted proposal is not offered, nor a lapsed hold’s price called a supplement, by a late mail', async ({
  world,
  shop,
  customer,
}) => {
  const restore = cutOff(world.mailer, 'send');
  const proposal = await propose(shop, await sendRequest(customer, shop));
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await world.pass(0);
  await customer.call('accept_proposal', { ...about(proposal), estimateCents: 4200 });
  await dropHolds(world, shop);
  await finalize(shop, await shop.owner.call('leave_at_till', about(order)), 520);

  restore();
  await world.pass(MINUTE);
  expect(new Set(headlinesTo(world, customer))).toEqual(new Set(['Order confirmed', 'Payment needed']));
});

test('a lapsed hold is not mailed once its order is paid', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  await dropHolds(world, shop);
  await paySupplement(customer, await finalize(shop, order, 520));
  await world.pass(0);
  expect(headlinesTo(world, shop.owner)).toEqual(['Payment received']);
});
