import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { PUSH_CHANNEL } from '@butcher/core/contract/notifications';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

const refusal = (error: string) => ({
  status: 'error',
  message: 'ExponentPushToken[private]',
  details: { error },
});
const RECEIPTS = {
  arrived: { status: 'ok' },
  gone: refusal('DeviceNotRegistered'),
  bad: refusal('InvalidCredentials'),
};

function ticketFor(message) {
  if (Buffer.byteLength(JSON.stringify(message)) > 4096) return refusal('MessageTooBig');
  if (message.to.includes('foreign')) return refusal('InvalidCredentials');
  return message.to.includes('gone') ? RECEIPTS.gone : { status: 'ok', id: `receipt ${message.to}` };
}

let requests, statuses, failures;
beforeEach(() => {
  [requests, statuses, failures] = [[], [], []];
});

const service = createServer(async (request, response) => {
  const body = await json(request.headers['content-encoding'] ? request.pipe(createGunzip()) : request);
  requests.push({ body, authorization: request.headers.authorization });
  const projects = Object.groupBy(body.map?.(({ to }) => to) ?? [], (to) =>
    to.includes('foreign') ? '@other/app' : '@ours/app',
  );
  if (Object.keys(projects).length > 1) {
    const errors = [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Several projects', details: projects }];
    return response.writeHead(400).end(JSON.stringify({ errors }));
  }
  response.statusCode = statuses.shift() ?? 200;
  const data = request.url.endsWith('/send')
    ? body.map(ticketFor)
    : Object.fromEntries(body.ids.map((id) => [id, RECEIPTS[id]]));
  response.end(JSON.stringify(response.statusCode === 200 ? { data } : { errors: [{ message: 'Not now' }] }));
});
await once(service.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void service.close());

// The SDK reads its address as it is loaded.
vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${service.address().port}`);
const { createExpoPush } = await import('@butcher/production/expo-push');
vi.unstubAllEnvs();
const sender = createExpoPush('project-token', (error) => failures.push(error.message));

const pushTo = (device: string | number) => ({
  token: `ExponentPushToken[${device}]`,
  title: 'Maison Vernay',
  body: 'Votre commande est prête.',
  data: { event: 'order_ready', orderId: crypto.randomUUID(), shopName: 'Maison Vernay', side: 'customer' },
});

test('a push goes out with its order, sound and channel, and gives a receipt to read later', async () => {
  const { token, ...content } = pushTo('a');
  expect(await sender.send([{ token, ...content }])).toEqual([
    { status: 'ok', deliveryId: `receipt ${token}` },
  ]);
  expect(requests).toEqual([
    {
      authorization: 'Bearer project-token',
      body: [
        { to: token, ...content, sound: 'default', priority: 'high', ttl: 86_400, channelId: PUSH_CHANNEL },
      ],
    },
  ]);
});

test('an unregistered or malformed token is dead, and spoils nothing for the others', async () => {
  const results = await sender.send([{ ...pushTo('a'), token: 'nonsense' }, pushTo('gone'), pushTo('b')]);
  expect(results.map(({ status }) => status)).toEqual(['dead_token', 'dead_token', 'ok']);
  expect(requests[0].body).toHaveLength(2);
});

test('pushes leave by the hundred: a 429 is sent again, and a 503 fails only its own', async () => {
  statuses.push(429, 200, 503);
  const results = await sender.send(Array.from({ length: 250 }, (_, index) => pushTo(index)));
  expect(requests.map(({ body }) => body.length)).toEqual([100, 100, 100, 50]);
  expect(results.slice(100, 200)).toMatchObject(
    Array(100).fill({ status: 'failed', error: { message: 'Not now' } }),
  );
  expect(results.filter(({ status }) => status === 'ok')).toHaveLength(150);
  expect(results[249].deliveryId).toBe('receipt ExponentPushToken[249]');
});

test('a token of another project fails alone', async () => {
  expect(await sender.send([pushTo('a'), pushTo('foreign'), pushTo('b')])).toMatchObject([
    { status: 'ok' },
    { status: 'failed', error: { message: 'Expo refused a push: InvalidCredentials' } },
    { status: 'ok' },
  ]);
});

test('a long text is cut to what the service takes', async () => {
  expect(await sender.send([{ ...pushTo('a'), body: '🥩'.repeat(1200) }])).toMatchObject([{ status: 'ok' }]);
  expect(requests[0].body[0].body).toBe(`${'🥩'.repeat(500)}…`);
});

test('receipts that are not ready are left out, and a failure is reported without its token', async () => {
  const waiting = Array.from({ length: 300 }, (_, index) => `waiting ${index}`);
  const receipts = await sender.readDeliveries(['arrived', ...waiting, 'gone', 'bad']);
  expect(Object.fromEntries(receipts)).toEqual({ arrived: 'ok', gone: 'dead_token', bad: 'failed' });
  expect(requests.map(({ body }) => body.ids.length)).toEqual([300, 3]);
  expect(failures).toEqual(['Expo refused a push: InvalidCredentials']);
});

test.each(['new_order', 'new_request', 'order_unseen'])('%s rings, and soon expires', async (event) => {
  const push = pushTo('counter');
  await sender.send([{ ...push, data: { ...push.data, event, side: 'shop' } }]);
  const { orderId } = push.data;
  expect(requests[0].body).toMatchObject([
    {
      sound: 'new_order.wav',
      channelId: 'new-orders',
      interruptionLevel: 'time-sensitive',
      collapseId: orderId,
      tag: orderId,
      ttl: 900,
    },
  ]);
});
