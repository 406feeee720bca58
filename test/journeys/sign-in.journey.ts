import { expect } from '@playwright/test';
import { plugInPasskeys, storedOn } from '../support/device.ts';
import { expectText, field, heading, openTab, signInByCode, tap } from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';
import { codeMailedTo } from '../support/people.ts';

test('a passkey, added once the address is proved, signs in', async ({ open, world }) => {
  const page = await open(null, '/sign-in');
  await plugInPasskeys(page);
  await signInByCode(page, world, 'odette@example.com', { name: 'Odette Martin' });
  await expect(heading(page, 'Shops')).toBeVisible();
  await openTab(page, 'Account');
  await tap(page, 'Add a passkey');
  await expectText(page, 'Passkey added');
  await tap(page, 'Sign out');
  await expect(heading(page, 'Shops')).toBeVisible();

  await openTab(page, 'Orders');
  await tap(page, 'Use a passkey');
  await expectText(page, 'No orders yet');
  expect(world.mailer.mails).toHaveLength(1);
});

test('whoever signs in next finds nothing of the last person’s', async ({ open, world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await page.goto('/orders');
  await expect.poll(() => storedOn(page)).toContain(order.id);

  await openTab(page, 'Account');
  await tap(page, 'Sign out');
  await expect(heading(page, 'Shops')).toBeVisible();
  await openTab(page, 'Orders');
  await signInByCode(page, world, 'next@example.com', { name: 'Bernard' });
  await expectText(page, 'No orders yet');
  expect(await storedOn(page)).not.toMatch(new RegExp(`${order.id}|${customer.email}|Bavette`));
  await page.goto('/basket');
  await expectText(page, 'Your basket is empty');
});

test('an unreachable server says "Sign-in unavailable, retry" and keeps the address', async ({ open }) => {
  const page = await open(null, '/sign-in');
  await page.route('**/api/request_code', (route) => route.abort(), { times: 1 });
  await field(page, 'E-mail address').fill('odette@example.com');
  await tap(page, 'Send me a code');
  await expectText(page, 'Sign-in unavailable, retry');
  await tap(page, 'Send me a code');
  await expectText(page, 'We have sent a code to odette@example.com');
});

test('a code goes once at its sixth digit, and a new account is shown the terms', async ({ open, world }) => {
  const termsUrl = `${world.url}/terms`;
  world.settings.operator = {
    termsUrl,
    privacyUrl: `${world.url}/privacy`,
    contactEmail: 'bonjour@example.com',
  };
  const page = await open(null, '/sign-in');
  const requests = [];
  page.context().on('request', (request) => requests.push(request.url()));
  await field(page, 'E-mail address').fill('odette@example.com');
  await tap(page, 'Send me a code');
  await expect(field(page, '6-digit code')).toBeFocused();
  await page.keyboard.type(`${codeMailedTo(world, 'odette@example.com')}\n`);

  await expectText(page, 'By creating your account, you accept the terms of use.');
  await inspect(page, 'sign-up-terms');
  expect(requests.filter((url) => url.endsWith('/verify_code'))).toHaveLength(1);
  await tap(page, 'Read the terms');
  await expect.poll(() => requests).toContain(termsUrl);
});
