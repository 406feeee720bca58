import { HOUR } from '@butcher/server/platform/time/durations';
import { expect } from '@playwright/test';
import { chatOf } from '../support/chat.ts';
import { enlargeText } from '../support/device.ts';
import { button, choose, expectText, field, heading, payWith, sheet, tap } from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { headlinesTo, mailsTo, mailText } from '../support/notifications.ts';
import {
  finalize,
  grams,
  guests,
  makeReady,
  pieces,
  placeOrder,
  propose,
  sendRequest,
} from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { openShop } from '../support/shops.ts';

const toast = (page) => page.getByRole('alert').getByRole('link');
const linkIn = (mail) => /^http\S+$/m.exec(mail)[0];

test('check 5: a proposal of €42 notifies the customer, who can accept it', async ({
  open,
  shop,
  customer,
}) => {
  const counter = await open(shop.owner, '/counter', TABLET);
  const phone = await open(customer, `/s/${shop.qrSlug}`);
  await tap(phone, 'Request a proposal');
  await field(phone, 'Your meal').fill('A Sunday lunch for the family');
  await field(phone, 'Number of guests').fill('6');
  await choose(phone, '18:00');
  await tap(phone, 'Send the request');
  await expect(heading(phone, 'Requested')).toBeVisible();
  await tap(phone, 'Back');

  await tap(counter, /Odette Martin/);
  await tap(counter, 'Make a proposal');
  await tap(counter, 'Add a free line');
  await field(sheet(counter), 'Description').fill('Rôti de veau Orloff');
  await field(sheet(counter), /^Fixed price/).fill('42');
  await tap(sheet(counter), 'Add the line');
  await tap(counter, 'Send the proposal');

  await expect(toast(phone)).toHaveText(/Proposal received.*Maison Vernay/);
  await expect(button(phone, /^Notifications, 1\snew$/)).toBeVisible();
  await toast(phone).click();
  await expect(heading(phone, 'Proposed')).toBeVisible();
  await expect(button(phone, 'Accept · €42.00')).toBeEnabled();
  expect(await toast(phone).count()).toBe(0);
  await tap(phone, 'Back');
  await expect(button(phone, 'Notifications')).toBeVisible();
});

test('shop day: a customer without the app follows an order by e-mail', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const arrival = async (headline) => {
    await expect.poll(() => headlinesTo(world, customer)).toContain(headline);
    return mailText(world, customer, headline);
  };
  const order = await placeOrder(customer, shop, { lines: [grams(shop.pork, 750)] });
  await finalize(shop, order, 950);
  expect(await arrival('Order confirmed')).toContain('Rôti de porc — €15.00');

  const page = await open(customer, linkIn(await arrival('Supplement to approve')));
  await expectText(page, 'we keep you posted by e-mail');
  await inspect(page, 'notification-tip');
  await tap(page, 'Approve and pay €1.75');
  await payWith(page, 'approve');
  expect(await arrival('Receipt no. 1')).toContain('€19.00');

  await shop.owner.call('mark_ready', { orderId: order.id });
  world.clock.advance(2 * HOUR);
  expect(await arrival('Order ready')).toContain(order.pickupCode);
  expect(await arrival('Pickup coming up')).toContain('Tuesday 12 January at 09:00');
  // The order was in sight all along.
  await expect(heading(page, 'Ready')).toBeVisible();
  expect(await toast(page).count()).toBe(0);
  await expect.poll(() => customer.call('list_unread_notifications', {})).toEqual({ notifications: [] });
});

test('a message about another order leads to its chat, and back to the weights being typed', async ({
  open,
  shop,
  customer,
}) => {
  const [weighed, other] = [await placeOrder(customer, shop), await placeOrder(customer, shop)];
  const page = await open(shop.owner, `/counter/orders/${weighed.id}`);
  await field(page, 'Weight: Bavette').fill('510');
  await expect
    .poll(async () => (await shop.owner.call('list_unread_notifications', {})).notifications)
    .toHaveLength(1);
  expect(await toast(page).count()).toBe(0);

  await chatOf(customer, other).send('Thin slices, please');
  await expect(toast(page)).toHaveText(/New message.*No\. 2 · Odette Martin/);
  await button(page, 'Back').click({ trial: true });
  await toast(page).hover();
  await inspect(page, 'toast-while-weighing');
  await toast(page).click();
  await expect(page).toHaveURL(`/counter/orders/${other.id}/chat`);
  await expectText(page, 'Thin slices, please');
  await tap(page, 'Back');
  await expect(field(page, 'Weight: Bavette')).toHaveValue('510');

  await page.goto('/counter');
  await expect(button(page, /^Notifications, 1/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await customer.call('cancel_order', { orderId: other.id });
  await expect(toast(page)).toContainText('Order cancelled');
  await button(page, 'Cutting list').click({ trial: true });
  await page.setViewportSize(TABLET.viewport);
  await inspect(page, 'toast-on-board');
});

test('accessibility: notifications and order mails', async ({ open, world }) => {
  const shop = await openShop(world, { name: 'Boucherie-charcuterie des Halles de la Croix-Rousse' });
  const customer = await signUp(world, { language: 'fr' });
  const page = await open(customer, '/orders', FRENCH);
  await tap(page, 'Notifications');
  await expectText(page, 'Aucune notification');
  await inspect(page, 'notifications-empty');
  await tap(page, 'Retour');

  const lines = [
    { ...grams(shop.beef, 500), note: 'Tranches fines' },
    pieces(shop.chops, 4),
    guests(shop.box, 6),
  ];
  await makeReady(shop, await placeOrder(customer, shop, { lines }));
  await propose(shop, await sendRequest(customer, shop));
  await page.setViewportSize({ width: 360, height: 640 });
  await finalize(shop, await placeOrder(customer, shop), 700);
  await expect(toast(page)).toContainText('Complément à valider');
  await button(page, /^Notifications, 4/).click({ trial: true });
  await inspect(page, 'notification-toast');
  await tap(page, /^Notifications, 4/);
  await expectText(page, 'Commande prête');
  await inspect(page, 'notifications');
  await enlargeText(page);
  await inspect(page, 'notifications-large-text');
  await tap(page, 'Tout marquer comme lu');
  await expect(page.getByText('Non lue')).toHaveCount(0);

  await page.goto('/account');
  const setting = page.getByRole('switch', { name: /^Notifications/ });
  await setting.click();
  await expect.poll(() => customer.call('get_account', {})).toMatchObject({ pushEnabled: false });
  await expect(setting).not.toBeChecked();
  await inspect(page, 'notification-setting');

  await expect.poll(() => mailsTo(world, customer)).toHaveLength(6);
  const reader = await page.context().newPage();
  await reader.setViewportSize({ width: 360, height: 1500 });
  for (const [index, { html }] of mailsTo(world, customer).entries()) {
    await reader.setContent(html);
    await inspect(reader, `mail-${index}`);
  }
});
