import { KNOWN_PARTS_HEADER } from '@butcher/core/contract/answer-parts';
import { MINUTE } from '@butcher/server/platform/time/durations';
import { expect, onTestFinished, test, vi } from 'vitest';
import { codeOf } from '../support/api-test.ts';
import { chatOf } from '../support/chat.ts';
import { copyOrder } from '../support/copied-orders.ts';
import { around } from '../support/interference.ts';
import { takeOrder } from '../support/order-book.ts';
import { makeReady, orderOf, prepareCheckout } from '../support/ordering.ts';
import { codeMailedTo, signUp } from '../support/people.ts';
import { openShop } from '../support/shops.ts';
import { listenAs } from '../support/sockets.ts';
import { startWorld } from '../support/world.ts';

const MESSAGE = 'La clé est sous le paillasson';
const DEVICE_TOKEN = 'ExponentPushToken[odette]';

test('logs hold no code, token, address or message text, even of what fails', async () => {
  const stdout = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => stdout.mockRestore());
  const world = await startWorld({ logLevel: 'info' });
  onTestFinished(world.stop);

  const [shop, customer] = [await openShop(world), await signUp(world)];
  const signInCode = codeMailedTo(world, customer.email);
  await listenAs(world, customer);
  await customer.call('register_device', { token: DEVICE_TOKEN, platform: 'ios' });
  const checkout = await prepareCheckout(customer, shop, { card: 'lose_reply' });
  expect(await codeOf(customer.call('create_order', checkout))).toBe('payment_unconfirmed');
  const order = orderOf(await customer.call('create_order', checkout));
  await makeReady(shop, order);
  await chatOf(shop.owner, order, 'shop').send(MESSAGE);

  // Providers' libraries hang the request on their errors.
  const failure = Object.assign(new Error('unreachable'), {
    request: [customer.email, DEVICE_TOKEN, MESSAGE],
  });
  const repairs = [world.mailer, world.push].map((sender) =>
    around(sender, 'send', () => Promise.reject(failure)),
  );
  expect(await codeOf(world.visitor.call('request_code', customer))).toBe('sign_in_unavailable');
  await world.pass(MINUTE);
  for (const repair of repairs) repair();
  await world.pass(MINUTE);
  await shop.owner.call('collect_order', { orderId: order.id, pickupCode: order.pickupCode! });

  // PostgreSQL quotes the whole of a row that it refuses, and JSON.parse the text that it cannot read.
  await world.sql('alter table messages add check (false) not valid');
  expect(await codeOf(chatOf(customer, order).send(MESSAGE))).toBe('server_error');
  await fetch(`${world.url}/api/send_message`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', origin: world.url, cookie: `session=${customer.token}` },
    body: `{"body":${MESSAGE}}`,
  });

  const log = stdout.mock.calls.map(([line]) => String(line)).join('');
  for (const line of ['/api/verify_code', '/api/events', 'the gateway gave no answer', 'request failed']) {
    expect(log).toContain(line);
  }
  for (const secret of [
    customer.token,
    customer.email,
    checkout.payment.methodToken,
    DEVICE_TOKEN,
    'La clé',
    world.settings.secret,
  ]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`\\b(${signInCode}|${order.pickupCode})\\b`));
});

test('a provider’s refusal that ends a request is logged with what its support asks for', async () => {
  using stdout = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  const world = await startWorld({ logLevel: 'warn' });
  onTestFinished(world.stop);
  const shop = await openShop(world);
  const details = { code: 'invalid_fields', param: 'dashboard', requestId: 'req_1' };
  around(world.gateway, 'openAccount', () => Promise.reject(Object.assign(new Error('No'), details)));

  await codeOf(shop.owner.call('set_up_payments', { shopId: shop.id, from: 'phone' }));
  expect(stdout.mock.calls.map(([line]) => JSON.parse(String(line)))).toMatchObject([{ err: details }]);
});

test('an app’s crash is logged without its sender, never as free text, and 30 times an hour at most', async () => {
  const stdout = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => stdout.mockRestore());
  const world = await startWorld({ logLevel: 'warn' });
  onTestFinished(world.stop);
  const customer = await signUp(world);
  const crash = {
    part: 'Ringer',
    kind: 'TypeError',
    frames: ['main.jsbundle:1:42'],
    platform: 'ios',
    version: '1.0.0',
  };

  expect(await codeOf(customer.call('report_crash', { ...crash, kind: MESSAGE }))).toBe('invalid_input');
  for (let sent = 0; sent < 30; sent++) await customer.call('report_crash', crash);
  expect(await codeOf(customer.call('report_crash', crash))).toBe('rate_limited');

  const lines = stdout.mock.calls
    .map(([line]) => String(line))
    .filter((line) => line.includes('the app crashed'));
  expect(lines.map((line) => JSON.parse(line).crash)).toEqual(Array(30).fill(crash));
  for (const personal of [customer.id, customer.email, '127.0.0.1']) expect(lines[0]).not.toContain(personal);
});

test('a caller who hangs up on a compressed board leaves no error in the log', async () => {
  using stdout = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  const world = await startWorld();
  onTestFinished(world.stop);
  const shop = await openShop(world);
  await copyOrder(world, await takeOrder(shop, { date: '2027-01-12' }), 40);
  const dropped = new Promise((resolve) =>
    world.server.http.server.once('request', ({ socket }, response) =>
      response.once('pipe', (answer) => {
        queueMicrotask(() => answer.unpipe(response).once('close', resolve));
        socket.destroy();
      }),
    ),
  );

  const asking = fetch(`${world.url}/api/get_board`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${shop.owner.token}`,
      [KNOWN_PARTS_HEADER]: 'none',
    },
    body: JSON.stringify({ shopId: shop.id }),
  });
  await expect(asking).rejects.toThrow();
  await dropped;
  expect(stdout.mock.calls).toEqual([]);
});
