import { expect, type Page } from '@playwright/test';
import { keepBusy } from '../support/device.ts';
import {
  button,
  choose,
  expectText,
  field,
  goToCheckout,
  heading,
  PAY,
  payWith,
  tap,
} from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { about, placeOrder } from '../support/ordering.ts';
import { codeMailedTo } from '../support/people.ts';

test('Back, reload and the focus follow a visitor to the checkout', async ({ open, world, shop }) => {
  const page = await open(null, `/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await tap(page, /^Basket/);
  await expect(heading(page, 'Basket')).toBeFocused();

  await tap(page, /^Bavette, /);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'Basket')).toBeVisible();
  await expect(page).toHaveURL('/basket');
  await page.goBack();
  await expect(button(page, /^Basket/)).toBeFocused();

  await goToCheckout(page);
  await expectText(page, 'Who is this order for?');
  await field(page, 'E-mail address').fill('odette@example.com');
  await tap(page, 'Send me a code');
  await expect(field(page, '6-digit code')).toBeFocused();
  await page.reload();
  await field(page, '6-digit code').fill(codeMailedTo(world, 'odette@example.com'));
  await field(page, 'Your name').fill('Odette');
  await expect(page.getByRole('radio', { name: 'Register my shop' })).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Checkout')).toBeFocused();
  await tap(page, 'Back');
  await expect(heading(page, 'Pickup time')).toBeFocused();
  await expect(page).toHaveURL('/basket/slot');
});

test('bad day: Back after paying passes over the basket, after a reload too', async ({
  open,
  shop,
  customer,
}) => {
  const page = await open(customer, `/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await goToCheckout(page);
  await expect(page).toHaveURL('/basket/checkout');
  await page.reload();
  await tap(page, 'Change the time');
  await choose(page, '10:00');
  await tap(page, PAY);
  await payWith(page, 'approve');
  await expect(page).toHaveURL(/orders\/./);
  await page.goBack();
  await expect(heading(page, 'Orders')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Add Bavette')).toBeVisible();
  await expect(page).toHaveURL(`/s/${shop.qrSlug}`);
});

/** The app's addresses that Back leads through, the present one last. */
const expectSteps = (page: Page, paths: string[]) =>
  expect
    .poll(() =>
      page.evaluate(() =>
        navigation
          .entries()
          .slice(0, navigation.currentEntry.index + 1)
          .map(({ url }) => new URL(url).pathname),
      ),
    )
    .toEqual(paths);

test('bad day: a reload leaves no step at which Back would do nothing', async ({ open, shop }) => {
  const shopPath = `/s/${shop.qrSlug}`;
  const page = await open(null, '/shops');
  await tap(page, new RegExp(shop.name));

  async function reloadAt(path: string) {
    await expectSteps(page, ['/shops', shopPath, path]);
    await page.reload();
    await expect(page.locator('#first-page')).toHaveCount(0);
  }

  await test.step('during a search', async () => {
    await page.getByRole('searchbox').fill('bavette');
    await reloadAt(shopPath);
    await expectSteps(page, ['/shops', shopPath]);
  });

  await test.step('nor after Forward', async () => {
    await page.goForward();
    await expectSteps(page, ['/shops', shopPath]);
  });

  await test.step('under a sheet', async () => {
    await button(page, 'See Bavette').press('Enter');
    await reloadAt(shopPath);
    await expectSteps(page, ['/shops', shopPath]);
  });

  await test.step('on a screen that is then left by its own arrow', async () => {
    await tap(page, 'Request a proposal');
    await reloadAt(`${shopPath}/request`);
    await tap(page, 'Back');
    await expectSteps(page, ['/shops', shopPath]);
  });

  await page.goBack();
  await expect(heading(page, 'Shops')).toBeVisible();
});

test('bad day: an order that was begun from the list, then reloaded, shows once it is paid', async ({
  open,
  shop,
  customer,
}) => {
  await customer.call('cancel_order', about(await placeOrder(customer, shop)));
  const page = await open(customer, '/orders');
  await tap(page, 'Order again');
  await expect(page).toHaveURL('/basket');
  await page.reload();
  await tap(page, 'Choose a pickup time');
  await choose(page, '10:00');
  await tap(page, PAY);
  // On its way to the order, the app steps back off a repeat of the list. A browser may be slow to do so.
  await page.evaluate(() => {
    const { traverseTo } = navigation;
    navigation.traverseTo = (...args) => {
      window.stepBack = () => Promise.allSettled([(navigation.traverseTo = traverseTo)(...args).committed]);
      return {};
    };
  });
  await payWith(page, 'approve');
  await expect(page).toHaveURL(/orders\/./);
  await page.evaluate(() => window.stepBack());
  await expect(heading(page, 'Confirmed')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Orders')).toBeVisible();
  await expectSteps(page, ['/orders']);
});

test('a pasted link to a chat leads back to its order, then to the orders', async ({
  open,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/orders/${order.id}/chat`);
  await expect(page.getByRole('textbox')).toBeVisible();
  await tap(page, 'Back');
  await expect(heading(page, 'Confirmed')).toBeVisible();
  await tap(page, 'Back');
  await expect(heading(page, 'Orders')).toBeFocused();
});

test('a click outside closes a sheet, but asks before it drops what was typed', async ({ open, shop }) => {
  const page = await open(shop.owner, '/counter/shop');
  await tap(page, 'Test the ring');
  await inspect(page, 'ring-test');
  await page.mouse.click(5, 5);
  await expect(page.getByRole('dialog')).toBeHidden();

  await tap(page, 'My account');
  await tap(page, 'Edit my details');
  const catchUp = await keepBusy(page);
  await field(page, /^Phone/).fill('06 39');
  await page.mouse.click(5, 5);
  await catchUp();
  await inspect(page, 'sheet-unsaved');
  await tap(page, 'No, go back');
  await expect(field(page, /^Phone/)).toHaveValue('06 39');
  await page.goBack();
  await tap(page, 'Leave anyway');
  await expect(page.getByRole('dialog')).toBeHidden();
});
