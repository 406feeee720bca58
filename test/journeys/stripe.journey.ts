import { expect } from '@playwright/test';
import { WEB_DIR } from '../support/build-web-app.ts';
import { addBeef, button, expectText, goToCheckout, heading, PAY, tap } from '../support/gestures.ts';
import { test as base, inspect } from '../support/journey.ts';
import { atCounter, finalize } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { openShop } from '../support/shops.ts';
import { interceptStripeJs } from '../support/stripe/stripe-js.ts';
import { startStripeWorld } from '../support/stripe/world.ts';

const test = base.extend({
  world: async ({}, provide) => {
    const world = await startStripeWorld({ webDir: WEB_DIR });
    await provide(world);
    await world.stop();
  },
  shop: async ({ world }, provide) =>
    provide(await openShop(world, { paymentAccount: world.stripe.openAccount() })),
});

test('on Stripe’s pages: a decline, then 3-D Secure, then the saved card for a supplement', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const page = await open(customer, `/s/${shop.qrSlug}`);
  await interceptStripeJs(page.context(), world.stripe);
  const ours = page.frameLocator('iframe');
  const stripes = ours.frameLocator('iframe');
  const optionsGiven = () => ours.locator('body').evaluate(() => window.stripeOptions);

  await addBeef(page);
  await goToCheckout(page);
  await tap(page, PAY);
  await stripes.getByLabel('decline').check();
  expect(await optionsGiven()).toMatchObject({
    publishableKey: world.stripe.keys.STRIPE_PUBLISHABLE_KEY,
    amount: 1725,
    captureMethod: 'manual',
    wallets: { applePay: 'auto', googlePay: 'auto' },
  });
  await inspect(page, 'stripe-sheet');
  await tap(ours, 'Authorize €17.25');
  await expectText(page, 'Your card was declined: insufficient funds.');

  await tap(page, PAY);
  await stripes.getByLabel('challenge').check();
  await stripes.getByLabel('keep').check();
  await tap(ours, 'Authorize €17.25');
  await tap(stripes, 'confirm');
  await expect(heading(page, 'Confirmed')).toBeVisible();

  const [order] = (await customer.call('list_orders', {})).orders;
  await finalize(shop, await atCounter(shop, order), 650);
  await tap(page, /^Approve/);
  await stripes.getByLabel('saved').check();
  expect(await optionsGiven()).toMatchObject({ amount: 225, captureMethod: 'automatic' });
  await tap(ours, 'Pay €2.25');
  await tap(stripes, 'confirm');
  await expect
    .poll(() => world.stripe.list('pi', shop.paymentAccount).map((intent) => intent.amount_received))
    .toEqual([225, 1725, undefined]);
});

test('accessibility: Stripe’s card page as a phone’s WebView shows it', async ({ open, world, shop }) => {
  const customer = await signUp(world, { language: 'fr' });
  const { sessionId, url } = await customer.call('open_payment_session', {
    shopId: shop.id,
    amountCents: 1725,
  });
  const page = await open(null, 'about:blank', {
    colorScheme: 'dark',
    viewport: { width: 360, height: 560 },
  });
  await interceptStripeJs(page.context(), world.stripe);
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => (window.posted = JSON.parse(text)) };
  });

  await page.route('**/stripe.js', (route) => route.abort(), { times: 1 });
  await page.goto(url);
  await expectText(page, 'Le service de paiement ne répond pas');
  await inspect(page, 'stripe-unavailable');
  await tap(page, 'Réessayer');

  await tap(page, /^Autoriser 17,25\s€$/);
  await expectText(page, 'Votre numéro de carte est incomplet.');
  await inspect(page, 'stripe-card');
  await page.frameLocator('iframe').getByLabel('challenge').check();
  await tap(page, /^Autoriser/);
  await expect
    .poll(() => page.evaluate(() => window.posted))
    .toEqual({ type: 'payment_method', sessionId, methodToken: expect.stringMatching(/^ctoken_/) });
  await expect(button(page, /^Autoriser/)).toBeDisabled();
});
