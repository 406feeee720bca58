import { expect } from '@playwright/test';
import { button, expectText, tap } from '../support/gestures.ts';
import { test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';

const SOCKETS = {
  'dies silently': (socket) => socket.send('{"type":"heartbeat"}'),
  'cannot connect': (socket) => socket.close(),
};

for (const [fate, serve] of Object.entries(SOCKETS)) {
  test(`an order shows within 30 s when the butcher’s socket ${fate}`, async ({ open, shop, customer }) => {
    const page = await open(shop.owner, 'about:blank');
    await page.clock.install();
    let sockets = 0;
    await page.routeWebSocket('**/api/events', (socket) =>
      sockets++ === 0 ? serve(socket) : socket.close(),
    );
    await page.goto('/counter', { waitUntil: 'networkidle' });
    await expectText(page, 'Nothing to prepare');

    await placeOrder(customer, shop);
    await expect(button(page, /Odette Martin/)).toBeHidden();
    await page.clock.runFor(30_000);
    await expect(button(page, /Odette Martin/)).toBeVisible();
  });
}

test('a slow answer shows a spinner, times out after 15 s and can be retried', async ({ open, shop }) => {
  const page = await open(null, '/shops');
  await page.clock.install();
  await page.route('**/api/get_shop', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/api/get_shop'), tap(page, new RegExp(`^${shop.name}`))]);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.runFor(15_000);
  await expectText(page, 'This is taking too long');
  await tap(page, 'Retry');
  await expect(button(page, 'Add Bavette')).toBeVisible();
});
