import { readdir, cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { WEB_DIR } from '../support/build-web-app.ts';
import { addBeef, button, expectText, openTab, tap, text } from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { makeReady, placeOrder } from '../support/ordering.ts';
import { LYON } from '../support/shops.ts';
import { startWorld } from '../support/world.ts';

const workerInCharge = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

const keptOnDevice = (page: Page, words: string) =>
  expect.poll(() => page.evaluate(() => localStorage.getItem('personal:cache'))).toContain(words);

test('after a reload with no network, shops and orders show under the Offline banner', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const { id: orderId } = await makeReady(shop, await placeOrder(customer, shop));
  const { pickupCode } = await customer.call('get_order', { orderId, side: 'customer' });
  const code = new RegExp([...pickupCode].join('\\s?'));
  const page = await open(customer, '/', {
    serviceWorkers: 'allow',
    geolocation: { latitude: LYON.lat + 0.018, longitude: LYON.lng },
    permissions: ['geolocation'],
  });
  await tap(page, /Maison Vernay.*2\.0\skm/);
  await expect(button(page, 'Add Bavette')).toBeVisible();
  await tap(page, 'Back');
  await workerInCharge(page);
  await openTab(page, 'Orders');
  await tap(page, /Ready.*Maison Vernay/);
  await keptOnDevice(page, pickupCode);

  const cached = await page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return stores.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => /^\/(api|photos)\//.test(path))).toEqual([]);

  await page.context().setOffline(true);
  await page.reload();
  await expectText(page, /^Offline$/);
  await expectText(page, code);
  await page.goto('/orders');
  await expect(button(page, /Ready.*Maison Vernay/)).toBeVisible();

  // The device has moved since the list was read.
  await page.context().setGeolocation({ latitude: LYON.lat + 0.027, longitude: LYON.lng });
  await page.goto('/');
  await expectText(page, /^Offline$/);
  await expect(button(page, /Maison Vernay/)).toContainText('Next pickup today');
  await inspect(page, 'shops-offline');
  await tap(page, /Maison Vernay/);
  await tap(page, 'Add Bavette');
  await tap(page, /^Basket/);
  await expect(button(page, 'Choose a pickup time')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 48 * 3_600_000);
  await page.goto('/shops');
  await expectText(page, /^Offline$/);
  await expect(button(page, /Maison Vernay/)).not.toContainText(/today/i);

  await world.sql(`update shops set name = 'Vernay et Fille'`);
  await page.context().setOffline(false);
  await expect(button(page, /Vernay et Fille/)).toContainText(/3\.0\skm.*Next pickup today/s);
  await expect(text(page, /^Offline$/)).toBeHidden();
});

const withOwnRelease = test.extend({
  world: async ({}, provide) => {
    const webDir = await mkdtemp(join(tmpdir(), 'butcher-web-'));
    await cp(WEB_DIR, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    const world = await startWorld({ webDir });
    await provide(world);
    await world.stop();
    await rm(webDir, { recursive: true });
  },
});

withOwnRelease('a new deployment shows at the next load, and offline after that', async ({ open, world }) => {
  const page = await open(null, '/', { serviceWorkers: 'allow' });
  const { addServiceWorker } = await import('../../app/scripts/service-worker.ts');
  await workerInCharge(page);

  const { webDir } = world.settings;
  const index = join(webDir, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace('<body', '<body data-release="next"'));
  await addServiceWorker(webDir);

  await page.goto('/');
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  const keptPage = () =>
    page.evaluate(async () => (await caches.match('/index.html', { ignoreSearch: true }))?.text());
  await expect.poll(keptPage, { timeout: 60_000 }).toContain('data-release');
  await rm(index);
  await page.context().setOffline(true);
  await page.reload();
  await expectText(page, /^Offline$/);
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
});

/** Gives every script another name, as a new build does. */
async function deploy(webDir: string) {
  const scripts = join(webDir, '_expo/static/js/web');
  const renamed = (words: string) => words.replace(/-[\da-f]{8}([\da-f]{24}\.js)/g, '-00000000$1');
  for (const file of [
    join(webDir, 'index.html'),
    ...(await readdir(scripts)).map((name) => join(scripts, name)),
  ]) {
    const content = await readFile(file, 'utf8');
    await rm(file);
    await writeFile(renamed(file), renamed(content));
  }
}

withOwnRelease(
  'a tab that outlives a deployment reloads itself, and keeps its basket',
  async ({ open, world, shop }) => {
    const page = await open(null, `/s/${shop.qrSlug}`);
    await addBeef(page);
    await deploy(world.settings.webDir);
    // The same failure as the server's 404, which a journey would count as a missing file.
    await page.route(/-(?!0{8})[\da-f]{32}\.js/, (route) => route.abort());
    await tap(page, /^Basket/);
    await expect(button(page, 'Choose a pickup time')).toBeVisible();
    await expect(button(page, /^Bavette, 500/)).toBeVisible();
    await expect(page.locator('script[src*="index-00000000"]')).toBeAttached();
  },
);
