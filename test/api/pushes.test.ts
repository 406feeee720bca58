import { createServer } from '@butcher/server/create-server';
import { DAY, HOUR, MINUTE, SECOND } from '@butcher/server/platform/time/durations';
import { expect, onTestFinished, vi } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { beforeReply, cutOff } from '../support/interference.ts';
import { addPhone, headlinesTo, repeatNotice } from '../support/notifications.ts';
import { about, makeReady, placeOrder, propose, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { hireStaff } from '../support/shops.ts';

/** Has the push service give these answers, by token, instead of delivering. */
function answer(world, results) {
  const { send } = world.push;
  world.push.send = (pushes) =>
    Promise.all(pushes.map(async (push) => results[push.token] ?? (await send([push]))[0]));
  return () => (world.push.send = send);
}

async function startSecondServer(world) {
  const server = await createServer(world);
  onTestFinished(server.close);
  return server;
}

test('a push goes once to the customer or to all the shop’s people, each in their language', async ({
  world,
  shop,
}) => {
  const customer = await signUp(world, { language: 'fr' });
  const phone = await addPhone(world, customer);
  const counter = [await addPhone(world, shop.owner), await addPhone(world, await hireStaff(world, shop))];
  const order = await placeOrder(customer, shop);
  await makeReady(shop, order);
  await world.pass(0);
  await world.pass(MINUTE);

  expect(phone.events()).toEqual(['payment_captured', 'order_ready']);
  expect(phone.pushes()[1]).toEqual({
    token: phone.token,
    title: 'Commande prête',
    body: 'N°\u00a01 · Maison Vernay',
    data: { event: 'order_ready', orderId: order.id, shopName: 'Maison Vernay', side: 'customer' },
  });
  for (const { pushes } of counter) {
    expect(pushes()).toMatchObject([
      { title: 'New order', body: 'No. 1 · Odette Martin', data: { side: 'shop' } },
    ]);
  }
  expect(headlinesTo(world, customer)).toEqual(['Commande confirmée', expect.stringMatching(/^Reçu/)]);
});

const PARTINGS = {
  'turns pushes off': (_, person) => person.call('set_push_enabled', { pushEnabled: false }),
  'signs out': (_, person) => person.call('sign_out', {}),
  'withdraws the permission': (_, person) => person.call('unregister_device', {}),
  'hands the phone to another account': async (world, _, token) =>
    addPhone(world, await signUp(world), token),
  'lets the session expire': (world, person) =>
    world.sql('update private.sessions set expires_at = $1 where profile_id = $2', [
      world.clock.now(),
      person.id,
    ]),
};

for (const [parting, part] of Object.entries(PARTINGS)) {
  test(`somebody who ${parting} is mailed instead`, async ({ world, shop, customer }) => {
    const phone = await addPhone(world, customer);
    const request = await sendRequest(customer, shop);
    await part(world, customer, phone.token);
    await propose(shop, request);
    await world.pass(0);
    expect(phone.events()).toEqual([]);
    expect(headlinesTo(world, customer)).toEqual(['Proposal received']);
  });
}

test('each session has one token, and signing out leaves the others theirs', async ({
  world,
  shop,
  customer,
}) => {
  const [second, third] = [await signUp(world, customer), await signUp(world, customer)];
  const replaced = await addPhone(world, customer);
  const phones = [
    replaced,
    await addPhone(world, customer),
    await addPhone(world, second),
    await addPhone(world, third),
  ];
  await Promise.all([1, 2, 3].map(() => addPhone(world, second, phones[2].token)));
  await third.call('sign_out', {});
  await propose(shop, await sendRequest(customer, shop));
  await world.pass(0);
  expect(phones.map(({ events }) => events().length)).toEqual([0, 1, 1, 0]);
  expect(await codeOf(addPhone(world, third))).toBe('signed_out');
  expect(await codeOf(addPhone(world, customer, 'x'.repeat(256)))).toBe('invalid_input');
});

test('a retry goes only to those whom the push missed', async ({ world, shop, customer }) => {
  const reached = await addPhone(world, shop.owner);
  const missed = await addPhone(world, await hireStaff(world, shop));
  const restore = answer(world, { [missed.token]: { status: 'failed' } });
  await placeOrder(customer, shop);
  await world.pass(0);
  await world.pass(MINUTE);
  expect([reached.events(), missed.events()]).toEqual([['new_order'], []]);

  restore();
  await world.pass(MINUTE);
  await world.pass(5 * MINUTE);
  expect([reached.events(), missed.events()]).toEqual([['new_order'], ['new_order']]);
});

test('with the push service down, the order goes on and its news is mailed', async ({
  world,
  shop,
  customer,
}) => {
  const phone = await addPhone(world, customer);
  const restore = cutOff(world.push, 'send');
  expect(await makeReady(shop, await placeOrder(customer, shop))).toMatchObject({ state: 'ready' });
  await world.pass(0);
  expect(headlinesTo(world, customer)).toContain('Order ready');

  restore();
  await world.pass(MINUTE);
  expect(phone.events()).toEqual(['payment_captured']);
});

test('delivery is given up after a day', async ({ world, shop, customer }) => {
  const phone = await addPhone(world, customer);
  const restore = cutOff(world.push, 'send');
  await makeReady(shop, await placeOrder(customer, shop));
  await world.pass(23 * HOUR);
  restore();
  await world.pass(HOUR + SECOND);
  expect(phone.events()).toEqual([]);
  expect(
    await world.sql('select from notifications where due_at is not null and shop_id = $1', [shop.id]),
  ).toEqual([]);
});

test('“ready” is not sent for an order that has since been cancelled', async ({ world, shop, customer }) => {
  const phone = await addPhone(world, customer);
  const order = await makeReady(shop, await placeOrder(customer, shop));
  await shop.owner.call('cancel_order', { ...about(order), side: 'shop', reason: 'The cold room failed' });
  await world.pass(0);
  expect(phone.events()).toEqual(['order_cancelled', 'refund_issued']);
});

test('a dead token is dropped, and the news mailed', async ({ world, shop, customer }) => {
  const { token } = await addPhone(world, customer);
  answer(world, { [token]: { status: 'dead_token' } });
  await propose(shop, await sendRequest(customer, shop));
  await world.pass(0);
  expect(await world.sql('select from private.device_tokens where token = $1', [token])).toEqual([]);
  expect(headlinesTo(world, customer)).toEqual(['Proposal received']);
});

for (const [tablet, mails] of Object.entries({ ok: [], failed: ['Proposal received'] })) {
  test(`receipts are read after 15 minutes: a dead phone, and a tablet that says ${tablet}`, async ({
    world,
    shop,
    customer,
  }) => {
    const devices = [await addPhone(world, customer), await addPhone(world, await signUp(world, customer))];
    answer(world, {
      [devices[0].token]: { status: 'ok', deliveryId: 'phone' },
      [devices[1].token]: { status: 'ok', deliveryId: 'tablet' },
    });
    world.push.readDeliveries = vi
      .fn()
      .mockRejectedValueOnce(new Error('unreachable'))
      .mockResolvedValueOnce(new Map([['phone', 'dead_token']]))
      .mockResolvedValue(new Map(Object.entries({ phone: 'dead_token', tablet })));
    await propose(shop, await sendRequest(customer, shop));
    await world.pass(0);
    await world.pass(14 * MINUTE);
    expect(world.push.readDeliveries).not.toHaveBeenCalled();

    for (const minutes of [1, 15]) await world.pass(minutes * MINUTE);
    expect(headlinesTo(world, customer)).toEqual([]);
    for (const minutes of [30, 120]) await world.pass(minutes * MINUTE);
    expect(world.push.readDeliveries).toHaveBeenCalledTimes(3);
    expect(headlinesTo(world, customer)).toEqual(mails);
    expect(
      await world.sql('select token from private.device_tokens where profile_id = $1', [customer.id]),
    ).toEqual([{ token: devices[1].token }]);
  });
}

test('a receipt that never comes is forgotten after a day', async ({ world, shop, customer }) => {
  const { token } = await addPhone(world, customer);
  answer(world, { [token]: { status: 'ok', deliveryId: 'lost' } });
  await propose(shop, await sendRequest(customer, shop));
  await world.pass(0);
  await world.pass(HOUR);
  expect(await world.sql('select from private.pending_pushes')).toHaveLength(1);
  await world.pass(DAY);
  expect(await world.sql('select from private.pending_pushes')).toEqual([]);
});

test('two servers share a backlog of several batches, and send nothing twice', async ({
  world,
  shop,
  customer,
}) => {
  const phone = await addPhone(world, shop.owner);
  const order = await placeOrder(customer, shop);
  for (const event of ['new_order', 'order_confirmed']) await repeatNotice(world, order, event, 449);
  const second = await startSecondServer(world);
  await Promise.all([world.server.runDueJobs(), second.runDueJobs()]);
  expect(phone.events()).toHaveLength(450);
  expect(headlinesTo(world, customer)).toHaveLength(450);
});

test('a slow send keeps its claim, and holds no transaction', async ({ world, shop, customer }) => {
  const phone = await addPhone(world, shop.owner);
  await placeOrder(customer, shop);
  const second = await startSecondServer(world);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const reply = Promise.withResolvers();
  beforeReply(world.push, 'send', () => reply.promise);
  const sending = world.server.runDueJobs();
  await expect.poll(phone.events).toEqual(['new_order']);
  expect(
    await world.sql(
      `select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`,
    ),
  ).toEqual([]);

  world.clock.advance(MINUTE);
  vi.advanceTimersByTime(5 * SECOND);
  const due = () => world.sql('select from private.unsent_pushes where due_at <= $1', [world.clock.now()]);
  await expect.poll(due).toEqual([]);
  await second.runDueJobs();
  reply.resolve();
  await sending;
  vi.useRealTimers();
  expect(phone.events()).toEqual(['new_order']);
});

test('what a dead server had claimed is sent by another', async ({ world, shop, customer }) => {
  const phone = await addPhone(world, shop.owner);
  await placeOrder(customer, shop);
  const [claim, death] = [Promise.withResolvers(), Promise.withResolvers()];
  const send = () => (claim.resolve(), death.promise);
  const dying = await startSecondServer({ ...world, push: { ...world.push, send } });
  const stuck = dying.runDueJobs();
  await claim.promise;

  await world.pass(0);
  expect(phone.events()).toEqual([]);
  await world.pass(MINUTE);
  expect(phone.events()).toEqual(['new_order']);
  expect(headlinesTo(world, customer)).toEqual(['Order confirmed']);
  death.resolve([]);
  await stuck;
});
