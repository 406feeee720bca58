// Usage, in a checkout of the release: npm run build && node test/upgrade/record.ts format-N
// Saves what that release stores (database, photos, a browser's state) and how it answers.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, expect } from '@playwright/test';
import { WEB_DIR } from '../support/build-web-app.ts';
import { chromiumOptions } from '../support/chromium.ts';
import { addBeef, expectText, tap } from '../support/gestures.ts';
import { signedInState } from '../support/journey.ts';
import { signUp } from '../support/people.ts';
import { openShop } from '../support/shops.ts';
import { startWorld } from '../support/world.ts';
import { FIXTURES, migrationHashes } from './release.ts';
import { trade } from './trade.ts';

const folder = join(FIXTURES, process.argv[2]!);
const world = await startWorld({ webDir: WEB_DIR, secret: 'signs the sessions of a recorded release' });
const shop = await openShop(world);
const people = { customer: await signUp(world), shop: shop.owner };
const { orders, ...traded } = await trade(world, shop, people.customer);

const browser = await chromium.launch(chromiumOptions());
async function deviceOf(person, browse, lastKept: string) {
  const storageState = await signedInState(world, person);
  const page = await browser.newPage({ baseURL: world.url, storageState, locale: 'en-GB' });
  await browse(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(lastKept);
  await page.waitForTimeout(1000);
  return page.evaluate(() => ({ ...localStorage }));
}
async function visit(page, path: string, words: string) {
  await page.goto(path);
  await expectText(page, words);
  await page.waitForTimeout(1000);
}
const devices = {
  customer: await deviceOf(
    people.customer,
    async (page) => {
      await visit(page, `/s/${shop.qrSlug}`, 'Bavette');
      await addBeef(page);
      await visit(page, '/orders', 'Ready');
      await visit(page, `/orders/${orders.edited.id}`, 'Quantities changed');
      await visit(page, `/orders/${orders.ready.id}`, 'Pickup code');
      await tap(page, 'Chat');
      await expectText(page, 'No messages');
      await page.context().setOffline(true);
      await page.getByRole('textbox').fill('On my way');
      await tap(page, 'Send');
    },
    'On my way',
  ),
  shop: await deviceOf(
    people.shop,
    async (page) => {
      await visit(page, `/counter/orders/${orders.halfWeighed.id}`, 'Bavette');
      await visit(page, '/counter/cutting-list', 'Bavette');
      await visit(page, '/counter/catalog', 'Bavette');
      await visit(page, '/counter/slots', 'Monday');
      await visit(page, '/counter', 'Odette Martin');
    },
    'get_board',
  ),
};
await browser.close();

const answers: object[] = [];
async function ask(side: keyof typeof people, operation, input: object) {
  const answer = await people[side].call(operation, input);
  answers.push({ side, operation, input, answer });
  return answer;
}
const shopId = shop.id;
for (const { id: orderId } of Object.values(orders)) {
  await ask('shop', 'get_order', { orderId, side: 'shop' });
  const { receipts } = await ask('customer', 'get_order', { orderId });
  for (const { id: receiptId } of receipts) await ask('customer', 'get_receipt', { receiptId });
}
await ask('customer', 'get_shop', { qrSlug: shop.qrSlug });
await ask('customer', 'list_messages', { orderId: orders.paid.id });
for (const operation of ['get_account', 'list_orders', 'list_notifications'])
  await ask('customer', operation, {});
for (const operation of ['get_account', 'list_notifications']) await ask('shop', operation, {});
for (const operation of [
  'get_board',
  'get_cutting_list',
  'get_catalog',
  'get_schedule',
  'get_shop_profile',
  'get_team',
])
  await ask('shop', operation, { shopId });
await ask('shop', 'get_takings', { shopId, period: 'month' });

const release = {
  now: world.clock.now(),
  devicesNow: new Date(),
  secret: world.settings.secret,
  migrations: await migrationHashes(),
  tokens: { customer: people.customer.token, shop: people.shop.token },
  shop: { id: shopId, qrSlug: shop.qrSlug },
  orderIds: Object.fromEntries(Object.entries(orders).map(([name, { id }]) => [name, id])),
  ...traded,
  devices,
  answers,
};
const dump = execFileSync('pg_dump', ['--no-owner', '--rows-per-insert=500', world.settings.databaseUrl])
  .toString()
  .replace(/^(--|\\).*\n|^\n| FOR ROLE \w+/gm, '');
await mkdir(folder, { recursive: true });
await writeFile(join(folder, 'database.sql'), dump);
await writeFile(join(folder, 'release.json'), JSON.stringify(release));
await cp(world.settings.photoDir, join(folder, 'photos'), { recursive: true });
await world.stop();
