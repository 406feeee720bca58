import { expect } from '@playwright/test';
import {
  addBeef,
  button,
  choose,
  expectText,
  field,
  goToCheckout,
  heading,
  main,
  openTab,
  PAY,
  payWith,
  sheet,
  signInByCode,
  tap,
  tapAndConfirm,
  text,
} from '../support/gestures.ts';
import { test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { addProduct, LYON, openShop } from '../support/shops.ts';

const ONE_HOLD = [{ kind: 'hold', status: 'authorized', amount: 1725, captured: 0, refunded: 0 }];

test('check 1: a shop 2 km away is listed with "2.0 km"', async ({ open, shop, customer }) => {
  const geolocation = { latitude: LYON.lat + 0.018, longitude: LYON.lng };
  const page = await open(customer, '/', { geolocation, permissions: ['geolocation'] });
  const card = button(page, new RegExp(shop.name));
  await expect(card).toContainText('2.0 km');
  await expect(card).toContainText(/09:00\W+12:30, 15:30\W+19:00/);
  await expect(card).toContainText('today at 09:00');
});

test('check 2: 500 g at €30/kg is estimated at €15.00 and authorized for €17.25', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const page = await open(customer, `/s/${shop.qrSlug}`);
  await addBeef(page);
  await expect(page.getByRole('group', { name: 'Bavette' })).toContainText('€15.00');
  await goToCheckout(page);
  await expect(main(page)).toContainText('Authorization on your card€17.25');
  await tap(page, PAY);
  await payWith(page, 'approve');
  await expect(heading(page, 'Confirmed')).toBeVisible();
  expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);

  await expect(page).toHaveURL(/orders\/./);
  await page.goBack();
  await expect(heading(page, 'Confirmed')).toBeHidden();
  await expect(button(page, PAY)).toBeHidden();
});

test('check 3: a product from another shop asks to clear the basket', async ({ open, world, shop }) => {
  const other = await openShop(world, { name: 'Chez Augustin' });
  const page = await open(null, `/s/${shop.qrSlug}`);
  await addBeef(page);
  await page.goto(`/s/${other.qrSlug}`);
  await tap(page, 'Add Bavette');
  await expect(sheet(page)).toContainText('Your basket holds items from Maison Vernay');
  await tap(page, 'No, go back');
  await expect(sheet(page)).toBeHidden();
  await page.goto('/basket');
  await expect(main(page)).toContainText(/Maison Vernay.*500\sg/);

  await page.goto(`/s/${other.qrSlug}`);
  await tapAndConfirm(page, 'Add Bavette', 'Clear the basket and add');
  await tap(page, /^Basket · 1\sitem/);
  await expect(heading(page, 'Basket')).toBeVisible();
  await expect(main(page)).toContainText(/Chez Augustin.*€1\.50/);
  await expect(page.getByRole('group', { name: 'Bavette' })).toHaveCount(1);
});

test('check 4: a full slot is greyed out and cannot be chosen', async ({ open, world, customer }) => {
  const shop = await openShop(world, { capacity: 1 });
  await placeOrder(customer, shop);
  const page = await open(null, `/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await tap(page, /^Basket/);
  await tap(page, 'Choose a pickup time');
  await expect(page.getByRole('radio', { name: '09:00 Full' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: '09:30' })).toBeEnabled();
  expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);
});

test('check 8: cancelling a paid order voids its authorization', async ({ open, world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/orders/${order.id}`);
  await tapAndConfirm(page, 'Cancel the order');
  await expect(heading(page, 'Cancelled')).toBeVisible();
  await expect.poll(() => world.paymentsAt(shop)).toMatchObject([{ status: 'voided', captured: 0 }]);
});

test('check 12: another customer’s order is denied', async ({ open, world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const page = await open(await signUp(world), '/orders');
  const answer = page.waitForResponse('**/api/get_order');
  await page.goto(`/orders/${order.id}`);
  expect((await answer).status()).toBe(403);
  await expectText(page, 'Not allowed');
  await expect(button(page, 'Retry')).toBeHidden();
  await expect(text(page, 'Bavette')).toHaveCount(0);
});

test('a visitor orders, signs in on the way, and collects', async ({ open, world, shop }) => {
  const counter = await open(shop.owner, '/');
  const page = await open(null, '/');
  await tap(page, new RegExp(shop.name));
  await addBeef(page);
  await openTab(page, 'Boxes');
  await tap(page, 'Add Colis barbecue');
  await tap(page, 'More: Colis barbecue');
  await expect(page.getByRole('group', { name: 'Colis barbecue' })).toContainText(
    /Merguez6\spieces.*600\sg€28\.50/,
  );
  await goToCheckout(page);
  await signInByCode(page, world, 'odette@example.com', { name: 'Odette Martin' });
  await tap(page, PAY);
  await payWith(page, 'approve');

  await tap(counter, /Odette Martin/);
  await field(counter, 'Weight: Bavette').fill('520');
  await tapAndConfirm(counter, 'Confirm the weights', 'Charge €44.10');
  await tap(counter, 'Mark ready');
  await expect(heading(page, 'Ready')).toBeVisible();
  await field(counter, 'Customer’s pickup code').fill(await text(page, /^\d{6}$/).innerText());
  await tap(counter, 'Hand over the order');
  await expect(heading(page, 'Collected')).toBeVisible();
  expect(await world.paymentsAt(shop)).toMatchObject([{ amount: 5003, captured: 4410 }]);
});

test('350 g at €12.90/kg is €4.52 on every screen', async ({ open, world, shop, customer }) => {
  await addProduct(world, shop.id, { name: 'Poitrine', pricePerKgCents: 1290, minGrams: 350 });
  const page = await open(customer, `/s/${shop.qrSlug}`);
  await tap(page, 'Add Poitrine');
  await tap(page, /^Basket .* €4\.52/);
  await expect(main(page)).toContainText(/includes weighed items.*Estimated total€4\.52/);
  await tap(page, 'Choose a pickup time');
  await choose(page, '09:00');
  await tap(page, PAY);
  await payWith(page, 'approve');
  await expect(main(page)).toContainText(/Confirmed.*Estimated total€4\.52.*€5\.20/);
  expect(await world.paymentsAt(shop)).toMatchObject([{ amount: 520 }]);
});

test('a phone in London shows 09:00 on both sides of the change of clocks', async ({ open, world, shop }) => {
  world.clock.set('2027-03-26T20:00:00Z');
  const page = await open(await signUp(world), `/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await goToCheckout(page);
  await expectText(page, 'Tomorrow at 09:00');
  await tap(page, 'Change the time');
  await choose(page, 'Sun 28');
  await page.getByRole('radiogroup', { name: 'Sunday 28 March' }).getByRole('radio').first().click();
  await expectText(page, 'Sunday 28 March at 09:00');
});

test('the basket survives a reload, less what was withdrawn', async ({ open, world, shop }) => {
  const page = await open(null, `/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await page.getByRole('searchbox').fill('cotelette');
  await tap(page, 'Add Côtelette d’agneau');
  await world.sql('update products set visible = false where id = $1', [shop.beef]);
  await page.goto('/basket');
  await expectText(page, 'removed from the basket: Bavette');
  await expect(page.getByRole('group')).toHaveText([/Côtelette d’agneau.*about 90\sg each/]);
});

test.describe('at checkout', () => {
  let page;
  test.beforeEach(async ({ open, shop, customer }) => {
    page = await open(customer, `/s/${shop.qrSlug}`);
    await addBeef(page);
    await goToCheckout(page);
    await tap(page, PAY);
    await expect(sheet(page)).toBeVisible();
  });

  test('a decline stays with the provider’s message, and 3-D Secure then goes through', async ({
    world,
    shop,
    customer,
  }) => {
    await payWith(page, 'decline');
    await expectText(page, 'Your card was declined: insufficient funds.');
    expect((await customer.call('list_orders', {})).orders).toEqual([]);

    await tap(page, PAY);
    await payWith(page, 'challenge');
    await page.frameLocator('iframe').getByRole('button', { name: 'Confirm the payment' }).click();
    await expect(heading(page, 'Confirmed')).toBeVisible();
    expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'declined' }, ...ONE_HOLD]);
  });

  test('a lost reply is retried without a second hold', async ({ world, shop }) => {
    await payWith(page, 'lose_reply');
    await expectText(page, 'you will not pay twice');
    await tap(page, 'Retry');
    await expect(heading(page, 'Confirmed')).toBeVisible();
    expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);
  });

  test('a price that rose is shown before anything is held', async ({ world, shop }) => {
    await world.sql('update products set price_per_kg_cents = 3200 where id = $1', [shop.beef]);
    await payWith(page, 'approve');
    await expect(main(page)).toContainText(/€16\.00.*€18\.40.*nothing was charged/s);
    expect(await world.paymentsAt(shop)).toEqual([]);
  });

  test('a slot that has just filled sends the customer back to pick another', async ({ world, shop }) => {
    await world.sql('update slot_templates set capacity = 1');
    await placeOrder(await signUp(world), shop);
    await payWith(page, 'approve');
    await expectText(page, 'Slot just filled, pick another');
    await expect(page.getByRole('radio', { name: '09:00 Full' })).toBeDisabled();
    expect(await world.paymentsAt(shop)).toEqual(ONE_HOLD);
  });
});
