import { TEST_CARDS } from '@butcher/dev/stand-ins/test-cards';
import { expect, type Locator } from '@playwright/test';
import { copyOrder } from '../support/copied-orders.ts';
import { button, field, heading, openTab, PAY, sheet, tabTo, tap } from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';
import { codeMailedTo } from '../support/people.ts';
import { fillShelves } from '../support/shelves.ts';

test('accessibility: an order is placed by keyboard alone', async ({ open, world, shop }) => {
  const page = await open(null, '/', { viewport: { width: 1280, height: 800 } });
  const { keyboard } = page;

  async function typeAt(target, ...keys) {
    await tabTo(target);
    await keyboard.type(keys.join(''));
  }

  await typeAt(button(page, new RegExp(shop.name)), '\n');
  await typeAt(button(page, 'Add Bavette'), '\n', ' ');
  await typeAt(button(page, /^Bavette, 100\sg/), '\n');
  await inspect(page, 'quantity-desktop');
  await typeAt(page.getByRole('radio', { name: '500 g' }), ' ');
  await typeAt(button(page, /^Basket/), '\n');
  await typeAt(button(page, 'Choose a pickup time'), '\n');
  await typeAt(page.getByRole('radio', { name: '09:00' }), ' ');
  await typeAt(field(page, 'E-mail address'), 'odette@example.com\n');
  await expect(field(page, '6-digit code')).toBeFocused();
  await keyboard.type(codeMailedTo(world, 'odette@example.com'));
  await typeAt(field(page, 'Your name'), 'Odette');
  await typeAt(button(page, 'Create my account'), '\n');
  await typeAt(button(page, PAY), '\n');
  await typeAt(page.frameLocator('iframe').getByRole('textbox'), `${TEST_CARDS.approve}\n`);

  await expect(heading(page, 'Confirmed')).toBeVisible();
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized', amount: 1725 }]);
});

/** A list never drops its first rows, 14 at most, nor those within 10 screens. This goes past both. */
async function expectKeysToScroll(rows: Locator) {
  const { keyboard } = rows.page();
  await expect(async () => {
    const drawn = await rows.count();
    await rows.last().focus();
    expect(drawn).toBeGreaterThan(14);
  }).toPass({ intervals: [100] });
  const list = await rows.first().evaluateHandle((box: Element) => {
    while (getComputedStyle(box).overflowY !== 'auto') box = box.parentElement;
    return box;
  });
  const screensDown = () => list.evaluate((box) => box.scrollTop / box.clientHeight);
  const start = await screensDown();
  await expect
    .poll(() => keyboard.press('PageDown').then(screensDown), { intervals: [100], timeout: 30_000 })
    .toBeGreaterThan(start + 14);
}

test('accessibility: Page Down goes on far past the row that has the focus', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const small = { viewport: { width: 360, height: 640 } };
  const order = await placeOrder(customer, shop);
  await copyOrder(world, order, 120);
  await fillShelves(world, shop.id, 300);

  const counter = await open(shop.owner, '/counter', small);
  await test.step('the board', () => expectKeysToScroll(button(counter, /Bavette/)));
  await counter.goto('/counter/catalog');
  await test.step('the catalog', () => expectKeysToScroll(button(counter, /^Morceau/)));

  const page = await open(customer, '/orders', small);
  await test.step('a list in pages', () => expectKeysToScroll(button(page, /Bavette/)));
  await page.goto(`/orders/${order.id}/edit`);
  await tap(page, 'Add a product');
  await test.step('a list in a sheet', () => expectKeysToScroll(button(sheet(page), /^Add Morceau/)));
});

test('accessibility: the page keys scroll a screen as soon as it opens', async ({ open, world, shop }) => {
  await fillShelves(world, shop.id, 60);
  const page = await open(shop.owner, '/counter');

  async function expectKeysToPass(top: Locator) {
    await expect(top).toBeInViewport();
    await expect(async () => {
      await page.keyboard.press('PageDown');
      await expect(top).not.toBeInViewport({ timeout: 500 });
    }).toPass();
    await expect(async () => {
      await page.keyboard.press('PageUp');
      await expect(top).toBeInViewport({ timeout: 500 });
    }).toPass();
  }

  await openTab(page, 'Catalog');
  await test.step('from its tab', () => expectKeysToPass(button(page, /^Allergens/)));
  await tap(page, /^Allergens/);
  await expect(heading(page, 'Allergens')).toBeFocused();
  await test.step('from its title', () => expectKeysToPass(page.getByRole('switch')));
});
