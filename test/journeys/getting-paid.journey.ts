import { expect } from '@playwright/test';
import {
  addBeef,
  button,
  choose,
  expectText,
  field,
  goToCheckout,
  heading,
  openTab,
  PAY,
  payWith,
  sheet,
  tap,
  tapAndConfirm,
  text,
} from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { loseEveryReply } from '../support/network.ts';
import { finalize, grams, pieces, placeOrder } from '../support/ordering.ts';
import { openShop } from '../support/shops.ts';

test('accessibility: an owner sets up payments, and sees what is missing', async ({ open, world }) => {
  Object.assign(world.gateway, { needsPaymentAccount: true });
  const shop = await openShop(world, { status: 'pending' });
  const page = await open(shop.owner, '/counter/shop', FRENCH);
  await expect(button(page, /^Configurer les paiements/)).toBeVisible();
  await expect(text(page, 'en attente de validation')).toHaveCount(0);
  await inspect(page, 'payments-step');
  await openTab(page, 'Catalogue');
  await tap(page, 'Étape suivante');
  await expectText(page, 'Recevez l’argent de vos ventes');
  await inspect(page, 'payments-none');

  await tap(page, 'Configurer les paiements');
  await tap(page, 'Stop before the bank account');
  await expectText(page, 'L’IBAN de la boutique');
  await inspect(page, 'payments-incomplete');
  await tap(page, 'Compléter mon dossier');
  await tap(page, /accepted at once/);
  await expectText(page, 'Vous pouvez encaisser par carte');
  await page.setViewportSize(TABLET.viewport);
  await inspect(page, 'payments-active');
  await page.goto('/counter/shop');
  await expectText(page, 'en attente de validation');

  await expectText(await open(null, '/payments/done'), 'Go back to the app');
});

test('bad day: a refund whose reply is lost shows as done, and the takings follow', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const placed = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), pieces(shop.wine, 1)] });
  const order = await finalize(shop, placed, 520, null);
  const office = await open(shop.owner, '/counter/shop/takings');
  await choose(office, 'Other dates');
  for (const name of ['Tuesday 12 January', 'Saturday 2 January'])
    await sheet(office).getByRole('checkbox', { name }).click();
  await inspect(office, 'takings-dates');
  await tap(office, 'Show these dates');
  await expect(heading(office, 'From Saturday 2 January to Tuesday 12 January')).toBeVisible();

  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await loseEveryReply(page, 'refund_order');
  await tap(page, 'Make a refund');
  await page.getByRole('switch', { name: 'Côtes-du-rhône' }).click();
  await expect(field(page, 'Amount to refund')).toHaveValue('11.50');
  await field(page, /^Reason/).fill('Corked');
  await inspect(page, 'refund-lines');
  await tap(page, 'Refund');
  await expectText(page, 'Refund of €11.50 granted');
  await expect(text(page, 'Somebody else')).toHaveCount(0);
  expect(await world.paymentsAt(shop)).toMatchObject([{ refunded: 1150 }]);
  await tap(page, /^Credit note/);
  await expectText(page, 'Reason: Corked');
  await inspect(page, 'credit-note-lines');

  await expectText(office, 'Best day: Tuesday 12 January, €15.60');
  await inspect(office, 'takings-span');
});

test('accessibility: a card saved on the dark card page is removed in Account', async ({
  open,
  shop,
  customer,
}) => {
  const page = await open(customer, `/s/${shop.qrSlug}`, { colorScheme: 'dark' });
  await addBeef(page);
  await goToCheckout(page);
  await tap(page, PAY);
  const cardPage = page.frameLocator('iframe');
  await expect(cardPage.locator('body')).toHaveCSS('background-color', 'rgb(39, 31, 28)');
  await page.route('**/card/*', (route) => route.abort(), { times: 1 });
  await payWith(page, 'approve', { save: true });
  await expectText(cardPage, 'The payment service is not answering');
  await inspect(page, 'card-page-dark');
  await payWith(page, 'approve', { save: true });
  await expect(heading(page, 'Confirmed')).toBeVisible();

  await page.goto('/account');
  await button(page, /^Remove \(Visa.*4242, Maison Vernay/).scrollIntoViewIfNeeded();
  await inspect(page, 'saved-cards');
  await tapAndConfirm(page, /^Remove \(Visa/, 'Remove the card');
  await expect(heading(page, 'Saved cards')).toHaveCount(0);
});
