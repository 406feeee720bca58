import { expect } from '@playwright/test';
import { keepUnaware, storedOn } from '../support/device.ts';
import { button, expectText, field, openTab, signInByCode, tap } from '../support/gestures.ts';
import { test } from '../support/journey.ts';
import { cutLineAt } from '../support/network.ts';

test('two browser tabs fill one basket', async ({ open, shop }) => {
  const first = await open(null, `/s/${shop.qrSlug}`);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await openTab(second, 'Family meals');

  await tap(first, 'Add Bavette');
  await expect(button(second, /^Basket/)).toBeVisible();
  await tap(second, 'Add Poulet rôti');
  await tap(first, /^Basket/);
  await expect(first).toHaveURL(/\/basket$/);
  await expect(button(first, 'More: Poulet rôti')).toBeVisible();
  await expectText(first, 'Bavette');
});

test('bad day: a tab that hears late of a sign-out leaves nothing of the account', async ({
  open,
  customer,
}) => {
  const first = await open(customer, '/account');
  const second = await first.context().newPage();
  const { promise: signedOut, resolve: letAnswer } = Promise.withResolvers<void>();
  await second.route('**/api/get_account', (route) => signedOut.then(() => route.fallback()));
  const tell = await keepUnaware(second);
  await second.goto('/account');
  await expectText(second, customer.email);

  await cutLineAt(first, 'sign_out');
  await tap(first, 'Sign out');
  await expect.poll(() => storedOn(second)).not.toContain(customer.id);
  letAnswer();
  await expect.poll(() => storedOn(second)).toContain(customer.id);
  await Promise.all([second.waitForEvent('load'), tell()]);
  await expect(field(second, 'E-mail address')).toBeVisible();
  await expect.poll(() => storedOn(second)).not.toContain(customer.id);
});

test('bad day: a tab that slept through a sign-out leaves the next sign-in alone', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const first = await open(customer, '/account');
  const second = await first.context().newPage();
  const tell = await keepUnaware(second);
  await second.goto('/account');
  await expectText(second, customer.email);

  await tap(first, 'Sign out');
  await expectText(second, 'Your session has ended');
  await first.goto('/account');
  await signInByCode(first, world, customer.email);
  await first.goto(`/s/${shop.qrSlug}`);
  await tap(first, 'Add Bavette');
  await tap(first, /^Basket/);
  await expect(first).toHaveURL(/\/basket$/);

  await Promise.all([second.waitForEvent('load'), tell()]);
  await expectText(second, customer.email);
  await second.goto('/basket');
  await expect(button(second, 'More: Bavette')).toBeVisible();
});
