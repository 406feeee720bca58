import { expect } from '@playwright/test';
import {
  button,
  choose,
  expectText,
  field,
  heading,
  openTab,
  signInByCode,
  tap,
  tapAndConfirm,
} from '../support/gestures.ts';
import { FRENCH, inspect, test } from '../support/journey.ts';
import { freeSlots, placeOrder } from '../support/ordering.ts';
import { tapToPrint } from '../support/printing.ts';
import { readQrCode } from '../support/qr-codes.ts';
import { offerOnly, openShop } from '../support/shops.ts';

const scan = (page) => readQrCode(page, 'The shop’s QR code');

test('check 11: the QR code on the butcher’s screen and poster opens that shop', async ({ open, world }) => {
  const name =
    'Vernay <i>père & fils</i>, boucherie, charcuterie, volaille, traiteur à la Croix-Rousse depuis 1952';
  const shop = await openShop(world, { name });
  await openShop(world, { name: 'Chez Augustin' });
  const page = await open(shop.owner, '/counter/shop', { colorScheme: 'dark' });
  await tap(page, 'QR code and poster');
  const link = await scan(page);
  expect(link).toBe(`${world.url}/s/${shop.qrSlug}`);

  const phone = await open(null, link);
  await expect(heading(phone, name)).toBeVisible();
  await expect(button(phone, 'Add Bavette')).toBeVisible();

  const poster = await tapToPrint(page, 'Print the poster');
  await expect(heading(poster, name)).toBeVisible();
  expect(await scan(poster)).toBe(link);
  const sheets = (await poster.pdf({ preferCSSPageSize: true })).toString('latin1').match(/\/Type \/Page\b/g);
  expect(sheets).toHaveLength(1);
});

test('shop day: a colleague is invited, pauses new orders, and is removed', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await placeOrder(customer, shop);
  const owner = await open(shop.owner, '/counter/shop/staff');
  await field(owner, 'E-mail of the person to invite').fill('Karim@example.com ');
  await tap(owner, 'Send the invitation');
  await expectText(owner, 'Invitation sent');

  const [link] = world.mailer.mails.find(({ to }) => to === 'karim@example.com').text.match(/http\S+/);
  const karim = await open(null, link);
  await signInByCode(karim, world, 'karim@example.com', { name: 'Karim Saïdi' });
  await tap(karim, 'Join the team');
  await expect(button(karim, /Odette Martin/)).toBeVisible();
  await openTab(karim, 'Shop');
  await karim.getByRole('switch', { name: 'Pause new orders' }).click();
  await expect(karim.getByRole('switch', { name: 'Pause new orders' })).toBeChecked();
  await expect(button(karim, /Takings|Staff|Shop profile|Opening hours/)).toHaveCount(0);
  await expectText(await open(customer, `/s/${shop.qrSlug}`), 'not taking new orders');

  await openTab(karim, 'Orders');
  await tap(karim, 'Resume orders');
  await expect(button(karim, 'Resume orders')).toBeHidden();
  expect((await placeOrder(customer, shop)).state).toBe('paid');

  await tapAndConfirm(owner, 'Remove Karim Saïdi', 'Remove from the team');
  await expectText(karim, 'This page is for a shop’s staff.');
});

test('shop day: a butcher who helps at a second shop switches between them, then leaves', async ({
  open,
  world,
  shop,
}) => {
  const other = await openShop(world, { name: 'Chez Augustin' });
  await other.owner.call('invite_staff', { shopId: other.id, email: shop.owner.email });
  await shop.owner.call('answer_invitation', { shopId: other.id, accepts: true });
  const page = await open(shop.owner, '/counter/shop');
  await choose(page, 'Maison Vernay');
  await expect(button(page, 'Takings')).toBeVisible();
  await choose(page, 'Chez Augustin');
  await tapAndConfirm(page, 'Leave the team');
  await expect(heading(page, 'Orders')).toBeVisible();
  await openTab(page, 'Shop');
  await expect(heading(page, 'Maison Vernay')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('a shop with no slot to give tells both sides, and offers nothing to add', async ({
  open,
  shop,
  customer,
}) => {
  await offerOnly(shop, { weekday: 4, start: '09:00', end: '09:30' });
  await placeOrder(customer, shop, { slotStart: (await freeSlots(customer, shop))[0] });
  const page = await open(null, `/s/${shop.qrSlug}`, FRENCH);
  await expectText(page, 'Aucun créneau de retrait n’est libre');
  await expect(button(page, /^Ajouter /)).toHaveCount(0);
  await inspect(page, 'shop-full');

  const counter = await open(shop.owner, '/counter', FRENCH);
  await expectText(counter, 'sont complets ou fermés');
  await inspect(counter, 'board-full');

  const hours = [{ weekday: 4, start: '15:00', end: '19:00' }];
  await shop.owner.call('save_opening_hours', { shopId: shop.id, hours });
  await expectText(counter, 'aucun créneau de retrait n’est proposé');
  await tap(counter, 'Voir les créneaux');
  await expect(counter).toHaveURL(/slots$/);
  await inspect(counter, 'slots-outside-hours');
  await page.reload();
  await expectText(page, 'ne prend pas de nouvelles commandes');
  await expect(button(page, /^Ajouter /)).toHaveCount(0);

  await offerOnly(shop, hours[0]);
  await page.reload();
  await expect(button(page, 'Ajouter Bavette')).toBeVisible();
});
