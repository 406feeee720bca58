import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer as createRelay } from 'node:net';
import { json } from 'node:stream/consumers';
import { createServer } from '@butcher/server/create-server';
import { expect, onTestFinished, vi } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { callFrom } from '../support/callers.ts';
import { placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { picture, uploadPhoto } from '../support/photos.ts';

const post = (world, name: string, payload, headers = {}) =>
  world.server.http.inject({ method: 'POST', url: `/api/${name}`, payload, headers });

test('a caller’s flood is throttled, and another caller is served before it is over', async ({ world }) => {
  let answered = 0;
  const flood = Promise.all(
    Array.from({ length: 200 }, () => post(world, 'list_shops', {}).finally(() => answered++)),
  );
  await callFrom(world, '127.2.0.1')('get_service_info', {});
  expect(answered).toBeLessThan(10);

  const refusals = (await flood).filter(({ statusCode }) => statusCode !== 200);
  expect(refusals).toHaveLength(200 - 4 - 128);
  expect([refusals[0].statusCode, refusals[0].headers['retry-after'], refusals[0].json()]).toEqual([
    429,
    '1',
    { error: { code: 'rate_limited', retryAfterSeconds: 1 } },
  ]);
});

test.for([
  ['nested brackets', '['.repeat(3_500_000) + ']'.repeat(3_500_000)],
  ['empty objects', `[${'{},'.repeat(2_000_000)}0]`],
  ['numbers', `[${'0,'.repeat(3_000_000)}0]`],
])('megabytes of %s are refused unparsed', async ([, body], { world, customer }) => {
  using parse = vi.spyOn(JSON, 'parse');
  const headers = { authorization: `Bearer ${customer.token}`, 'content-type': 'application/json' };
  expect((await post(world, 'read_price_list', body, headers)).json().error.code).toBe('invalid_input');
  expect(parse.mock.calls.some(([text]) => text.length === body.length)).toBe(false);
});

/** Sends the headers of a large photo, and never the photo. */
function announceUpload(world, { token }, refusals) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'content-length': 7e6,
  };
  const sending = request(`${world.url}/api/upload_photo`, { method: 'POST', headers }, async (response) =>
    refusals.push((await json(response)).error),
  );
  sending.on('error', () => undefined).flushHeaders();
  return sending;
}

test('large bodies are taken a few at a time, the rest is refused unread, and checkouts go on', async ({
  world,
  shop,
  customer,
}) => {
  const refusals = [];
  const announce = (person) => announceUpload(world, person, refusals);
  const uploads = Array.from({ length: 10 }, () => announce(customer));
  await expect.poll(() => refusals).toEqual([{ code: 'rate_limited', retryAfterSeconds: 5 }]);
  uploads.push(...(await Array.fromAsync({ length: 38 }, () => signUp(world))).map(announce));
  await expect.poll(() => refusals.slice(1)).toEqual([{ code: 'busy', retryAfterSeconds: 5 }]);
  const order = await placeOrder(customer, shop);

  for (const upload of uploads) upload.destroy();
  await expect.poll(() => codeOf(uploadPhoto(customer, { orderId: order.id }))).toBe('ok');
});

test('somebody who hangs up while others’ photos go first can send again at once', async ({
  world,
  shop,
}) => {
  const uploads = [];
  for (const person of [...(await Array.fromAsync({ length: 6 }, () => signUp(world))), shop.owner]) {
    uploads.push(announceUpload(world, person, []));
    await person.call('get_account', {});
  }
  for (const upload of uploads.reverse()) {
    upload.destroy();
    await shop.owner.call('get_account', {});
  }
  expect(await codeOf(uploadPhoto(shop.owner, { shopId: shop.id }))).toBe('ok');
}, 20_000);

test('a photo that would take over 150 MB to decode is refused from its header', async ({ shop }) => {
  const jpeg = await picture().toColourspace('cmyk').jpeg({ progressive: true }).toBuffer();
  const frame = jpeg.indexOf('ffc2', 0, 'hex');
  for (const side of [5, 7]) jpeg.writeUInt16BE(7000, frame + side);
  await expect(uploadPhoto(shop.owner, { shopId: shop.id }, jpeg)).rejects.toMatchObject({
    code: 'photo_too_large',
    details: { limit: 18_750_000 },
  });
});

test('the health check gives up on a database that is frozen', async ({ world }) => {
  const address = new URL(world.settings.databaseUrl);
  const { hostname, port } = address;
  let thawed = Promise.resolve();
  const relay = createRelay((near) => {
    const far = connect(Number(port || 5432), hostname);
    near.on('data', (bytes) => void thawed.then(() => far.write(bytes)));
    near.on('close', () => far.destroy());
    far.on('error', () => near.destroy()).pipe(near.on('error', () => undefined));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  address.host = `127.0.0.1:${relay.address().port}`;
  const server = await createServer({ ...world, settings: { ...world.settings, databaseUrl: address.href } });
  onTestFinished(() => server.close().then(() => void relay.close()));
  const health = async () => (await server.http.inject('/health')).statusCode;

  await expect.poll(health).toBe(200);
  const frost = Promise.withResolvers();
  thawed = frost.promise;
  expect(await health()).toBe(503);
  frost.resolve();
  await expect.poll(health).toBe(200);
});
