import { expect } from '@playwright/test';
import { WEB_DIR } from '../support/build-web-app.ts';
import { chatOf } from '../support/chat.ts';
import {
  button,
  expectText,
  field,
  heading,
  openTab,
  tap,
  tapAndConfirm,
  text,
} from '../support/gestures.ts';
import { inspect, signedInState, test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';
import { upgradeFrom } from '../upgrade/release.ts';

test('an app that is older than its server shows unknown states, events and refusals in plain words', async ({
  open,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, '/account');
  await page.route(/api\/(get_order|list_orders)/, async (route) => {
    const body = await (await route.fetch()).text();
    await route.fulfill({
      body: body.replace(/"(state|stage|type|status)":"\w+"/g, '"$1":"from_the_future"'),
    });
  });
  await page.route('**/api/cancel_order', (route) =>
    route.fulfill({ status: 409, json: { error: { code: 'from_the_future' } } }),
  );

  await openTab(page, 'Orders');
  await expect(heading(page, 'Current')).toBeVisible();
  await tap(page, /In progress/);
  await expectText(page, order.pickupCode);
  await expectText(page, 'Order updated');
  await tapAndConfirm(page, 'Cancel the order');
  await expectText(page, 'This was refused');
  await expect(text(page, /Offline|from_the_future/)).toHaveCount(0);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('an app that the server no longer serves says to update, and still shows its pickup code', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/orders/${order.id}`);
  await expectText(page, order.pickupCode);
  world.settings.minAppVersion = '1.100.0';
  await tapAndConfirm(page, 'Cancel the order');
  await expect(page.getByRole('status').filter({ hasText: 'Update the app', visible: true })).toBeVisible();
  await expectText(page, order.pickupCode);
  await inspect(page, 'must-update');
  expect(await world.sql('select state from orders')).toEqual([{ state: 'paid' }]);

  const visitor = await open(null, '/sign-in');
  await field(visitor, 'E-mail address').fill(customer.email);
  await tap(visitor, 'Send me a code');
  await expect(visitor.getByRole('alert')).toContainText('Update the app to go on');
});

const upgraded = test.extend({
  upgrade: async ({}, provide) => {
    const upgrade = await upgradeFrom('format-1', { webDir: WEB_DIR });
    await provide(upgrade);
    await upgrade.world.stop();
  },
  world: ({ upgrade }, provide) => provide(upgrade.world),
});

upgraded(
  'what the first release stored on a device opens whole, with no server',
  async ({ open, upgrade }) => {
    const { world, release, people } = upgrade;
    async function openDeviceOf(side: 'customer' | 'shop') {
      const { cookies } = await signedInState(world, people[side]);
      const localStorage = Object.entries(release.devices[side]).map(([name, value]) => ({ name, value }));
      const page = await open(null, 'about:blank', {
        storageState: { cookies, origins: [{ origin: world.url, localStorage }] },
      });
      await page.clock.setSystemTime(release.devicesNow);
      await page.route('**/api/*', (route) => route.abort());
      return page;
    }

    const counter = await openDeviceOf('shop');
    for (const [path, words] of [
      ['', 'Odette Martin'],
      [`/orders/${release.orderIds.halfWeighed}`, '€15.30'],
      [`/orders/${release.orderIds.supplementPending}`, 'Awaiting supplement'],
      ['/cutting-list', 'Bavette'],
    ]) {
      await counter.goto(`/counter${path}`);
      await expectText(counter, words);
    }

    const page = await openDeviceOf('customer');
    const ready = await people.customer.call('get_order', { orderId: release.orderIds.ready });
    for (const path of [`/s/${release.shop.qrSlug}`, '/basket']) {
      await page.goto(path);
      await expect(button(page, /^Bavette, 500/)).toBeVisible();
    }
    await page.goto('/orders');
    await expectText(page, 'Supplement to approve');
    await page.goto(`/orders/${ready.id}`);
    await expectText(page, ready.pickupCode);
    await page.unrouteAll();
    await expect.poll(chatOf(people.shop, ready, 'shop').texts).toEqual(['On my way']);
  },
);
