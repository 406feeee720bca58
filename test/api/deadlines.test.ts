import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import {
  about,
  enterCard,
  finalize,
  freeSlots,
  orderOf,
  placeOrder,
  propose,
  sendRequest,
  weightsOf,
} from '../support/ordering.ts';

const latestOf = async (person) => (await person.call('list_notifications', {})).notifications[0]?.event;

test('a hold that ends near its slot says by when to weigh, warns the shop, and is renewed once it lapses', async ({
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop, { slotStart: (await freeSlots(customer, shop)).at(-1) });
  expect(order.payment.weighBy).toMatchObject({ date: '2027-01-19', time: '06:00' });
  await world.pass(6 * DAY + MINUTE);
  expect(await latestOf(shop.owner)).toBe('hold_lapsing');
  const renew = async () =>
    customer.call('renew_hold', { orderId: order.id, payment: await enterCard(customer, shop, 1725) });
  expect(await codeOf(renew())).toBe('order_changed');

  await world.pass(DAY);
  expect([await latestOf(customer), await latestOf(shop.owner)]).toEqual(['hold_lapsed', 'hold_lapsed']);
  await shop.owner.call('save_weights', weightsOf(order, 520));
  const renewed = orderOf(await renew());
  expect(renewed.payment).toMatchObject({ status: 'held', heldCents: 1725, weighBy: null });
  expect((await finalize(shop, renewed)).payment).toMatchObject({ status: 'paid', paidCents: 1560 });
});

test('both sides hear a day before an ignored request ends, and each wait names its deadline', async ({
  world,
  shop,
  customer,
}) => {
  const request = await sendRequest(customer, shop);
  expect(request.answerBy).toEqual(request.slotStart);
  await world.pass(5 * DAY + 12 * HOUR);
  expect(await latestOf(customer)).toBeUndefined();
  await world.pass(HOUR);
  expect([await latestOf(customer), await latestOf(shop.owner)]).toEqual([
    'request_waiting',
    'request_waiting',
  ]);

  const proposal = await propose(shop, await propose(shop, request));
  expect(proposal.answerBy).toMatchObject({ date: '2027-01-19', time: '19:00' });
  expect(await latestOf(customer)).toBe('proposal_revised');
});

test('a customer who is too late is told that the butcher has started', async ({ shop, customer }) => {
  const order = await shop.owner.call('start_preparing', about(await placeOrder(customer, shop)));
  await expect(customer.call('cancel_order', about(order))).rejects.toMatchObject({
    details: { cause: 'preparation_started' },
  });
});
