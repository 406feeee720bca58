import { DAY } from '@butcher/server/platform/time/durations';
import { expect } from '@playwright/test';
import { chatOf } from '../support/chat.ts';
import {
  button,
  doubleTap,
  expectText,
  field,
  goToCheckout,
  heading,
  openTab,
  payWith,
  sheet,
  tap,
  tapAndConfirm,
  text,
} from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { cutLineAt } from '../support/network.ts';
import { about, makeReady, placeOrder } from '../support/ordering.ts';
import { codeMailedTo } from '../support/people.ts';
import { uploadPhoto } from '../support/photos.ts';

test('bad day: a double tap is one tap, except on + and −', async ({ open, world, shop, customer }) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  world.clock.advance(DAY);
  await shop.owner.call('mark_uncollected', about(order));
  const page = await open(null, `/s/${shop.qrSlug}.`, { viewport: { width: 390, height: 720 } });
  const asked: string[] = [];
  page.on('request', (request) => asked.push(...(/request_code|delete_account/.exec(request.url()) ?? [])));

  // The quantity takes the place of the word "Add", and the bin that of the last "−".
  await button(page, 'Add Bavette').dblclick({ position: { x: 14, y: 24 } });
  await doubleTap(page, 'More: Bavette');
  await expect(button(page, 'Bavette, 150 g')).toBeVisible();
  await tap(page, 'Less: Bavette');
  await doubleTap(page, 'Less: Bavette');
  await expect(button(page, 'Bavette, 50 g')).toBeVisible();
  await openTab(page, 'Family meals');
  await doubleTap(page, 'Add Poulet rôti');
  await tap(page, 'Add Rôti de porc');
  await tap(page, /^Basket/);
  await doubleTap(page, 'Remove Poulet rôti');
  await expect(button(page, /^More: /)).toHaveCount(2);

  await page.goto('/account/delete');
  await field(page, 'E-mail address').fill(customer.email);
  await doubleTap(page, 'Send me a code');
  await doubleTap(page, 'Send a new code');
  await expectText(page, 'A new code is on its way');
  await field(page, '6-digit code').fill(codeMailedTo(world, customer.email));
  await expectText(page, 'You paid Maison Vernay €15.00 for an order that was not collected');
  await doubleTap(page, 'Delete my account');
  await inspect(page, 'deletion-uncollected');
  await expect(button(page, 'Delete for good')).toBeVisible();
  expect(asked).toEqual(['request_code', 'request_code']);
});

test('bad day: an error comes into view, and goes with its cause', async ({ open, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/orders/${order.id}`, { viewport: { width: 390, height: 500 } });
  const reconnect = await cutLineAt(page, 'cancel_order');
  await doubleTap(page, 'Cancel the order');
  await tap(sheet(page), 'Cancel the order');
  await expect(text(page, 'No connection')).toBeInViewport({ ratio: 1 });
  await reconnect();
  await expectText(page, 'It is back, so you can try again');
  await expect(text(page, 'No connection')).toBeHidden();
  await shop.owner.call('start_preparing', about(order));
  await expect(text(page, 'you can try again')).toBeHidden();

  const visitor = await open(null, '/sign-in', { viewport: { width: 390, height: 360 } });
  await field(visitor, 'E-mail address').fill('odette@example.com');
  await tap(visitor, 'Send me a code');
  await field(visitor, '6-digit code').fill('000000');
  await expect(visitor.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await field(visitor, '6-digit code').fill('11111');
  await expect(visitor.getByRole('alert')).toBeHidden();
});

test('bad day: Back closes a sheet or a photo, on a cold link and after a reload', async ({
  open,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const imageUrl = await uploadPhoto(shop.owner, { orderId: order.id });
  await chatOf(shop.owner, order, 'shop').send('Like this?', { imageUrl });
  const page = await open(customer, '/account');
  async function openAndGoBack(name: string) {
    const url = page.url();
    await tap(page, name);
    await expect(sheet(page)).toBeVisible();
    await page.goBack();
    await expect(sheet(page)).toBeHidden();
    await expect(button(page, name)).toBeVisible();
    await expect(page).toHaveURL(url);
  }

  await openAndGoBack('Edit my details');
  await page.reload();
  await openAndGoBack('Edit my details');
  await tap(page, 'Delete my account');
  await tapAndConfirm(page, 'Delete my account', 'No, go back');
  await tap(page, 'Back');
  await expect(page).toHaveURL('/account');

  await page.route('**/photos/**', (route) => route.abort());
  await page.goto(`/orders/${order.id}/chat`);
  await expect(button(page, 'Reload the photo')).toBeVisible();
  await inspect(page, 'photo-not-loaded');
  await page.unrouteAll();
  await tap(page, 'Reload the photo');
  await openAndGoBack('Enlarge the photo');
  await page.goBack();
  await expect(page).toHaveURL('/account');
});

test('bad day: a card page that does not load has a retry', async ({ open, shop, customer }) => {
  const page = await open(customer, `/s/${shop.qrSlug}`);
  await page.route('**/card/*', (route) => route.abort(), { times: 1 });
  await tap(page, 'Add Bavette');
  await goToCheckout(page);
  await tap(page, /^(Pay|Order|Confirm)/);
  await expectText(page, 'Is the page not showing?');
  await inspect(page, 'card-page-not-loaded');
  await tap(page, 'Retry');
  await payWith(page, 'approve');
  await expect(heading(page, 'Confirmed')).toBeVisible();
});

test('bad day: alcohol added to an order asks for 18, and the button stays in sight on a small phone', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await world.sql('update products set alcohol = true where id = $1', [shop.wine]);
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/orders/${order.id}/edit`, {
    locale: 'fr-FR',
    viewport: { width: 360, height: 640 },
  });
  await tap(page, 'Ajouter un produit');
  await tap(sheet(page), 'Ajouter Côtes-du-rhône');
  await tap(sheet(page), 'Terminé');
  await tap(page, /^Modifier avec/);
  await expect(text(page, 'Confirmez votre âge')).toBeInViewport({ ratio: 1 });
  await expect(button(page, /^Modifier avec/)).toBeInViewport({ ratio: 1 });

  await test.step('the card page and its decline are in French too, although the account is English', async () => {
    await page.getByRole('switch').click();
    await tap(page, /^Modifier avec/);
    await expect(field(page.frameLocator('iframe'), 'Numéro de carte')).toBeVisible();
    await payWith(page, 'decline');
    await expectText(page, 'Votre carte a été refusée');
  });
});
