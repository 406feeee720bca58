import { MINUTE } from '@butcher/server/platform/time/durations';
import { afterAll, expect, test } from 'vitest';
import { operate } from '../support/operator.ts';
import { about, enterCard, finalize, orderOf, paySupplement, propose } from '../support/ordering.ts';
import { fetchPhoto } from '../support/photos.ts';
import { migrationHashes, upgradeFrom } from './release.ts';

const { world, release, people } = await upgradeFrom('format-1');
const { customer, shop: owner } = people;
const shop = { ...release.shop, owner };
afterAll(world.stop);

const read = (name: string) => customer.call('get_order', { orderId: release.orderIds[name] });

test('no released migration has changed', async () => {
  expect(await migrationHashes()).toMatchObject(release.migrations);
});

const withRoomForNewActions = (answer) =>
  JSON.parse(JSON.stringify(answer), (key, value) =>
    key === 'actions' ? expect.arrayContaining(value) : value,
  );

test('every answer still holds all that it did', async () => {
  expect(release.answers.length).toBeGreaterThan(50);
  for (const { side, operation, input, answer } of release.answers) {
    expect(await people[side].call(operation, input), operation).toMatchObject(withRoomForNewActions(answer));
  }
  expect((await fetchPhoto(world, release.photoUrl, owner)).status).toBe(200);
});

test('the payments and edits that were under way go through, once', async () => {
  const { editInChallenge, checkout } = release.unfinished;
  await world.sql(`update local_gateway.payments set status = 'authorized' where status = 'action_required'`);
  await customer.call('edit_order', editInChallenge);
  await world.pass(MINUTE);

  for (const name of ['editInChallenge', 'editUnanswered']) {
    const { payment, events } = await read(name);
    expect(payment).toMatchObject({ status: 'held', heldCents: 2760 });
    expect(events.slice(1)).toMatchObject([
      { slotChange: { after: { at: editInChallenge.slotStart } } },
      { lineChanges: [{ label: 'Bavette', measure: 'grams', before: 500, after: 800 }] },
    ]);
  }
  expect(orderOf(await customer.call('create_order', checkout))).toMatchObject({ state: 'paid', number: 20 });
  expect((await read('captureInFlight')).payment).toMatchObject({ status: 'paid', paidCents: 1560 });
  expect((await read('voidInFlight')).payment.status).toBe('released');

  const [{ operation }] = await world.sql('select operation from private.stuck_payments');
  await operate(world, 'Retry a refused refund', { operation });
  await world.pass(0);
  expect((await read('refundBounced')).payment).toMatchObject({ status: 'partly_refunded', paidCents: 1300 });
});

const collect = (order) => owner.call('collect_order', { ...about(order), pickupCode: order.pickupCode });

const NEXT_STEP = {
  requested: (order) => propose(shop, order),
  proposed: (order) => customer.call('accept_proposal', { ...about(order), estimateCents: 4200 }),
  awaiting_payment: async (order) =>
    customer.call('pay_order', { ...about(order), payment: await enterCard(customer, shop, 4830) }),
  paid: (order) => finalize(shop, order, ...order.lines.map(({ grams }) => grams)),
  weighing: (order) => finalize(shop, order),
  supplement_pending: (order) => paySupplement(customer, order),
  supplement_refused: (order) => owner.call('waive_supplement', about(order)),
  packing: (order) => owner.call('mark_ready', about(order)),
  ready: collect,
  uncollected: collect,
};

test('every open order can be finished, and the takings then equal the gateway’s records', async () => {
  for (const { id: orderId } of await world.sql('select id from orders')) {
    let order = await customer.call('get_order', { orderId });
    while (order.stage in NEXT_STEP) {
      await NEXT_STEP[order.stage](order);
      order = await customer.call('get_order', { orderId });
    }
  }
  expect(await world.sql('select state, count(*)::integer from orders group by 1 order by 1')).toEqual([
    { state: 'cancelled', count: 2 },
    { state: 'collected', count: 17 },
    { state: 'declined', count: 1 },
  ]);
  const payments = await world.paymentsAt(shop);
  expect(payments.filter(({ status }) => status === 'authorized')).toEqual([]);
  const { netCents } = await owner.call('get_takings', { shopId: shop.id, period: 'month' });
  expect(netCents).toBe(payments.reduce((sum, { captured, refunded }) => sum + captured - refunded, 0));
});
