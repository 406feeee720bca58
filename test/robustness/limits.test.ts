import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { createClient } from '@butcher/core/contract/client';
import { operations } from '@butcher/core/contract/operations';
import { LIMITS } from '@butcher/core/rules/limits';
import { createServer } from '@butcher/server/create-server';
import { MINUTE } from '@butcher/server/platform/time/durations';
import { describe, expect, onTestFinished } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { tally } from '../support/callers.ts';
import { freeSlots, grams, orderOf, prepareCheckout, sendRequest } from '../support/ordering.ts';
import { codeMailedTo } from '../support/people.ts';
import { openShop } from '../support/shops.ts';
import { listenAs } from '../support/sockets.ts';

const MESSAGE_TOO_BIG = 1009;
const TRY_AGAIN_LATER = 1013;

/** How many calls succeed, one after the other, and what the next is told. */
async function untilRefused(call: (index: number) => Promise<unknown>) {
  for (let index = 0; index <= 100; index++) {
    const code = await codeOf(call(index));
    if (code !== 'ok') return [index, code];
  }
  return 'never refused';
}

/** Announces a body and sends none of it, so only a refusal that does not wait for it can come back. */
async function announceBody(url: string, bytes: number, headers = {}) {
  const sending = request(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': bytes, ...headers },
    signal: AbortSignal.timeout(10_000),
  });
  sending.flushHeaders();
  const [response] = await once(sending, 'response');
  return json(response).finally(() => sending.destroy());
}

test('every operation refuses a body past its limit unread, and names the limit', async ({
  world,
  customer,
}) => {
  for (const [name, { bodyBytes = LIMITS.bodyBytes }] of Object.entries(operations)) {
    const answer = await announceBody(`${world.url}/api/${name}`, bodyBytes + 1, {
      authorization: `Bearer ${customer.token}`,
    });
    expect(answer, name).toEqual({ error: { code: 'too_large', limit: bodyBytes } });
  }
});

test('a visitor’s upload is refused unread', async ({ world }) => {
  expect(await announceBody(`${world.url}/api/upload_photo`, 5_000_000)).toEqual({
    error: { code: 'signed_out' },
  });
});

test('a basket takes 50 lines, and a longer one is refused for its length alone', async ({
  shop,
  customer,
}) => {
  const checkout = await prepareCheckout(customer, shop, { lines: Array(50).fill(grams(shop.beef, 100)) });
  for (const lines of [[...checkout.lines, checkout.lines[0]], Array(80_000).fill({})]) {
    const { details } = await customer.call('create_order', { ...checkout, lines }).catch((error) => error);
    expect(details).toEqual({ fields: { lines: expect.objectContaining({ limit: 50 }) } });
  }
  expect(await codeOf(customer.call('create_order', checkout))).toBe('ok');
});

test('nobody sits on a shop’s slots: three checkouts, for ten minutes, and three requests', async ({
  world,
  customer,
}) => {
  const shop = await openShop(world, { capacity: 1 });
  const free = async () => (await freeSlots(world.visitor, shop)).length;
  const slots = await freeSlots(customer, shop);
  const all = slots.length;
  const walkAway = async (index: number) =>
    customer.call(
      'create_order',
      await prepareCheckout(customer, shop, { card: 'challenge', slotStart: slots[index] }),
    );

  expect(await untilRefused(walkAway)).toEqual([3, 'too_many_checkouts']);
  expect(await free()).toBe(all - 3);
  await world.pass(10 * MINUTE);
  expect(await free()).toBe(all);
  expect(await untilRefused(() => sendRequest(customer, shop))).toEqual([3, 'too_many_requests_open']);
});

test('sending them all at once gets no more checkouts', async ({ shop, customer }) => {
  const checkouts = await Array.fromAsync((await freeSlots(customer, shop)).slice(0, 8), (slotStart) =>
    prepareCheckout(customer, shop, { card: 'challenge', slotStart }),
  );
  const codes = await Promise.all(
    checkouts.map((checkout) => codeOf(customer.call('create_order', checkout))),
  );
  expect(codes.sort()).toEqual([...Array(3).fill('ok'), ...Array(5).fill('too_many_checkouts')]);
});

test('a customer can leave 30 card pages unused', async ({ shop, customer }) => {
  const open = () => customer.call('open_payment_session', { shopId: shop.id, amountCents: 1000 });
  expect(await untilRefused(open)).toEqual([30, 'rate_limited']);
});

test('card pages that end in a refusal count only toward 120 in all', async ({ world, customer }) => {
  const shop = await openShop(world, { capacity: 1 });
  const checkout = await prepareCheckout(customer, shop);
  const { id: orderId } = orderOf(await customer.call('create_order', checkout));
  const open = (purpose?) =>
    customer.call('open_payment_session', { shopId: shop.id, amountCents: 1725, ...purpose });
  async function payForFullSlot() {
    const payment = { ...checkout.payment, sessionId: (await open()).sessionId };
    return customer.call('create_order', { ...checkout, draftId: randomUUID(), payment });
  }
  const codesOf = async (length, call) => new Set(await Array.fromAsync({ length }, () => codeOf(call())));

  expect(await codesOf(31, payForFullSlot)).toEqual(new Set(['slot_full']));
  await shop.owner.call('block_customer', { orderId });
  expect(await codesOf(79, () => open({ isForNewTerms: true }))).toEqual(new Set(['customer_blocked']));
  expect(await untilRefused(() => open())).toEqual([10, 'rate_limited']);
  expect(await world.paymentsAt(shop)).toHaveLength(1);
});

test('a person has 20 sockets, and a frame over 1 kB closes one', async ({ world, customer }) => {
  const sockets = await Array.fromAsync({ length: 21 }, () => listenAs(world, customer));
  expect(await sockets.pop().closeCode).toBe(TRY_AGAIN_LATER);
  for (const { socket } of sockets) socket.send('x'.repeat(1025));
  expect(await Promise.all(sockets.map(({ closeCode }) => closeCode))).toEqual(
    Array(20).fill(MESSAGE_TOO_BIG),
  );
});

describe('with calls going to two servers in turn', () => {
  async function twoServers(world) {
    await world.sql('delete from private.rate_limits');
    const second = await createServer(world);
    onTestFinished(second.close);
    const calls = [world.url, await second.http.listen()].map((url) => createClient(url, () => null));
    return (index: number) => calls[index % 2]!;
  }
  const newAddress = () => ({ email: `${randomUUID()}@example.com`, language: 'fr' as const });

  test('a caller gets 5 codes for one address in a quarter of an hour, and 20 in a day', async ({
    world,
  }) => {
    const server = await twoServers(world);
    const address = newAddress();
    for (const codes of [5, 5, 5, 5, 0]) {
      expect(await untilRefused((index) => server(index)('request_code', address))).toEqual([
        codes,
        'rate_limited',
      ]);
      world.clock.advance(15 * MINUTE);
    }
  });

  test('a caller gets 500 codes and 500 passkey challenges, however many it asks for at once', async ({
    world,
  }) => {
    const server = await twoServers(world);
    for (const name of ['request_code', 'start_passkey_sign_in'] as const) {
      await server(0)(name, newAddress());
      await world.sql('update private.rate_limits set uses = 470');
      expect(await tally(40, (index) => server(index)(name, newAddress()))).toEqual({
        ok: 30,
        rate_limited: 10,
      });
    }
  });

  test('a code allows five guesses, however many come at once', async ({ world }) => {
    const server = await twoServers(world);
    const { email, language } = newAddress();
    await server(0)('request_code', { email, language });
    const right = codeMailedTo(world, email);
    const guess = (index: number, code: string) => codeOf(server(index)('verify_code', { email, code }));

    const wrong = right === '111111' ? '222222' : '111111';
    const codes = await Promise.all(Array.from({ length: 20 }, (_, index) => guess(index, wrong)));
    expect(codes.sort()).toEqual([...Array(15).fill('code_expired'), ...Array(5).fill('wrong_code')]);
    expect(await guess(1, right)).toBe('code_expired');
  });
});
