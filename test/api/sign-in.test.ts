import { randomUUID } from 'node:crypto';
import { CLOSED_SIGNED_OUT } from '@butcher/core/contract/realtime';
import { DAY, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { cutOff } from '../support/interference.ts';
import { placeOrder } from '../support/ordering.ts';
import { codeMailedTo, signUp } from '../support/people.ts';
import { listenAs } from '../support/sockets.ts';

const profile = { role: 'customer', displayName: 'Odette', language: 'fr' };

async function askForCode(world, email = `${randomUUID()}@example.com`) {
  await world.visitor.call('request_code', { email, language: 'fr' });
  const code = codeMailedTo(world, email);
  return {
    email,
    code,
    enter: (typed = code) => codeOf(world.visitor.call('verify_code', { email, code: typed, profile })),
  };
}

test('a code works once, is not stored, and waits while a new person gives their name', async ({ world }) => {
  const { email, code, enter } = await askForCode(world);
  expect(await world.sql('select from private.sign_in_codes where code_hash = $1', [code])).toEqual([]);
  expect(await world.visitor.call('verify_code', { email, code })).toEqual({ status: 'profile_needed' });
  expect(await enter()).toBe('ok');
  expect(await enter()).toBe('code_expired');
});

test('a code lasts ten minutes and allows five tries', async ({ world }) => {
  const late = await askForCode(world);
  world.clock.advance(10 * MINUTE);
  expect(await late.enter()).toBe('code_expired');

  const { code, enter } = await askForCode(world);
  const tries = await Promise.all(
    Array.from({ length: 7 }, () => enter(code === '111111' ? '222222' : '111111')),
  );
  expect(tries.filter((each) => each === 'wrong_code')).toHaveLength(5);
  expect(await enter()).toBe('code_expired');
});

test('an address is the same whatever its case and spaces, and gets five codes at a time', async ({
  world,
  customer,
}) => {
  const request = { email: `  ${customer.email.toUpperCase()} `, language: 'en' };
  await world.visitor.call('request_code', request);
  const again = await world.visitor.call('verify_code', {
    ...request,
    code: codeMailedTo(world, customer.email),
  });
  expect(again.account.id).toBe(customer.id);
  const codes = await Promise.all(
    [2, 3, 4, 5, 6].map(() => codeOf(world.visitor.call('request_code', request))),
  );
  expect(codes.sort()).toEqual(['ok', 'ok', 'ok', 'ok', 'rate_limited']);
});

test('signing in on a French device leaves an English account English', async ({ world, customer }) => {
  const { enter } = await askForCode(world, customer.email);
  expect(await enter()).toBe('ok');
  expect(await customer.call('get_account', {})).toMatchObject({ language: 'en' });
});

test('sign-in says that it is unavailable while mail is down', async ({ world }) => {
  cutOff(world.mailer, 'send');
  expect(await codeOf(askForCode(world))).toBe('sign_in_unavailable');
});

test('a butcher starts with a pending shop', async ({ world }) => {
  expect((await signUp(world, { role: 'butcher' })).memberships).toMatchObject([
    { status: 'pending', role: 'owner' },
  ]);
});

test('signing out ends that session and closes its socket, and no other', async ({
  world,
  shop,
  customer,
}) => {
  const otherDevice = await signUp(world, { email: customer.email });
  const [ended, kept] = await Promise.all([listenAs(world, customer), listenAs(world, otherDevice)]);
  await customer.call('sign_out', {});
  expect(await ended.closeCode).toBe(CLOSED_SIGNED_OUT);
  expect(await codeOf(customer.call('list_orders', {}))).toBe('signed_out');
  expect(await codeOf(customer.call('list_shops', {}))).toBe('ok');

  const order = await placeOrder(otherDevice, shop);
  await expect.poll(() => kept.events).toContainEqual({ type: 'order_changed', orderId: order.id });
});

test('a session ends after 90 days', async ({ world, customer }) => {
  world.clock.advance(90 * DAY);
  expect(await codeOf(customer.call('get_account', {}))).toBe('signed_out');
});

test('a browser’s session is a cookie that only our own pages can use', async ({ world }) => {
  const { email, code } = await askForCode(world);
  const post = (name, payload, headers = {}) =>
    world.server.http.inject({ method: 'POST', url: `/api/${name}`, payload, headers });
  const signedIn = await post('verify_code', { email, code, profile, keepIn: 'cookie' });
  expect(signedIn.json().token).toBeNull();
  expect(signedIn.cookies).toMatchObject([{ httpOnly: true, sameSite: 'Lax' }]);

  const cookie = `session=${signedIn.cookies[0].value}`;
  expect((await post('get_account', {}, { cookie, origin: world.url })).statusCode).toBe(200);
  expect((await post('get_account', {}, { cookie, origin: 'https://elsewhere.example' })).statusCode).toBe(
    403,
  );
});
