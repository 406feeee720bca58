import { fileURLToPath } from 'node:url';
import { DAY, HOUR } from '@butcher/server/platform/time/durations';
import { expect, type Page } from '@playwright/test';
import { chatOf, fillChat } from '../support/chat.ts';
import { enlargeText, storedOn } from '../support/device.ts';
import {
  button,
  expectText,
  field,
  openTab,
  sheet,
  signInByCode,
  tap,
  tapAndConfirm,
  tapToGiveFile,
  text,
} from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test as base } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { picture, sidewaysJpeg, uploadPhoto } from '../support/photos.ts';
import { hireStaff, openShop } from '../support/shops.ts';

const HEIC = fileURLToPath(new URL('../fixtures/plain.heic', import.meta.url));

const test = base.extend({
  order: async ({ customer, shop }, provide) => provide(await placeOrder(customer, shop)),
  butcher: async ({ shop, order }, provide) => provide(chatOf(shop.owner, order, 'shop')),
});

const bubble = (page: Page, words: string | RegExp) => page.getByRole('article').filter({ hasText: words });
const jpegFile = (buffer: Buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
const sizeOf = (scope) => scope.locator('img').evaluate((image) => [image.naturalWidth, image.naturalHeight]);

async function write(page: Page, words: string) {
  await field(page, /^(Your|Votre) message$/).fill(words);
  await tap(page, /^(Send|Envoyer)$/);
  await expect(bubble(page, words)).toBeVisible();
}

const choosePhoto = (page: Page, file) => tapToGiveFile(page, /^(Choose a|Choisir une) photo$/, file);

test('check 10: a message sent offline shows as queued and is delivered after reconnecting', async ({
  open,
  customer,
  order,
  butcher,
}) => {
  const page = await open(customer, `/orders/${order.id}`);
  await tap(page, 'Chat');
  await expectText(page, 'No messages');
  await page.context().setOffline(true);
  await expectText(page, 'Offline');
  await expect(button(page, 'Add a photo')).toBeDisabled();

  const texts = ['Thin slices, please', 'And no string', 'Thank you'];
  for (const words of texts) await write(page, words);
  await expect(bubble(page, 'Queued')).toHaveCount(3);
  expect(await butcher.texts()).toEqual([]);

  await page.context().setOffline(false);
  await expect(bubble(page, /· Sent/)).toHaveCount(3);
  await expect(page.getByRole('article')).toHaveText(texts.map((words) => new RegExp(words)));
  expect(await butcher.texts()).toEqual(texts);
});

test('the app restarts while sending a queued message, which arrives once', async ({
  open,
  customer,
  order,
  butcher,
}) => {
  const page = await open(customer, `/orders/${order.id}/chat`);
  // The server stores the first message, but its answer never comes.
  await page.route('**/api/send_message', (route) => void route.fetch(), { times: 1 });
  await write(page, 'First');
  await write(page, 'Second');
  await expect.poll(butcher.texts).toEqual(['First']);

  await page.goto('/orders');
  await expect.poll(() => storedOn(page)).not.toContain('outbox');
  expect(await butcher.texts()).toEqual(['First', 'Second']);
});

test('a lost request is repeated unasked, and a refused one on a tap', async ({
  open,
  world,
  customer,
  order,
}) => {
  await fillChat(world, order, 200);
  world.clock.advance(-HOUR);
  const page = await open(customer, `/orders/${order.id}/chat`);
  await page.route('**/api/send_message', (route) => route.abort(), { times: 1 });
  await write(page, 'One more thing');
  await expectText(page, 'Too many tries in a row');
  world.clock.advance(HOUR);
  await tap(page, 'Retry');
  await expect(bubble(page, 'One more thing')).toContainText('· Sent');
});

test('A signs out and B signs in: A’s outbox is gone and is never sent', async ({
  open,
  world,
  shop,
  order,
}) => {
  // A colleague, because the server would take this very message from them.
  const colleague = await hireStaff(world, shop);
  const page = await open(shop.owner, `/counter/orders/${order.id}/chat`);
  await page.route('**/api/send_message', () => undefined);
  await write(page, 'Written by A');

  await page.goto('/account');
  await tapAndConfirm(page, 'Sign out');
  await expect.poll(() => storedOn(page)).not.toContain('Written by A');
  await page.route('**/api/send_message', (route) => route.continue());
  await openTab(page, 'Account');
  await signInByCode(page, world, colleague.email);
  await tap(page, /Odette Martin/);
  await tap(page, 'Chat');
  await expectText(page, 'No messages');
  await write(page, 'Written by B');
  await expect.poll(chatOf(colleague, order, 'shop').texts).toEqual(['Written by B']);
});

test('both sides talk live, with unread counts, read marks, photos, and markup as text', async ({
  open,
  world,
  shop,
  customer,
  order,
}) => {
  const counter = await open(shop.owner, `/counter/orders/${order.id}`, TABLET);
  const page = await open(customer, `/orders/${order.id}/chat`);
  const markup = '<img src=x onerror=alert(1)> <b>thick</b> &amp; tied';
  await write(page, markup);
  await expect(bubble(page, markup)).toContainText('Sent');

  await tap(counter, /^Chat.*1\sunread/);
  await expect(bubble(counter, markup)).toBeVisible();
  await expect(counter.getByRole('log').locator('img, b')).toHaveCount(0);
  await expect(bubble(page, markup)).toContainText('Read');

  await tap(counter, 'Add a photo');
  await choosePhoto(counter, HEIC);
  await expectText(counter, 'The HEIC format cannot be read');
  await choosePhoto(counter, jpegFile(await sidewaysJpeg()));
  await expectText(counter, 'Photo ready to send');
  await write(counter, 'Like this?');
  await tap(bubble(page, 'Like this?'), 'Enlarge the photo');
  await expect.poll(() => sizeOf(sheet(page))).toEqual([300, 400]);
  await tap(sheet(page), 'Close');

  // As a phone's camera makes it: more than the server takes, until the app has shrunk it.
  await tap(page, 'Add a photo');
  await choosePhoto(page, jpegFile(Buffer.concat([await picture(4000, 3000).jpeg().toBuffer()], 6e6)));
  await expectText(page, 'Photo ready to send');
  await tap(page, 'Send');
  await tap(bubble(counter, 'Odette Martin'), 'Enlarge the photo');
  await expect.poll(() => sizeOf(sheet(counter))).toEqual([1600, 1200]);
  await tap(sheet(counter), 'Close');
  await tap(counter, 'Back');
  await expect(button(counter, 'Chat')).toBeVisible();

  await tap(bubble(page, 'Like this?'), 'Enlarge the photo');
  await expect(sheet(page)).toBeVisible();
  await world.sql('delete from private.sessions where profile_id = $1', [customer.id]);
  await expectText(page, 'Your session has ended');
  await expect(button(page, 'Close')).toBeHidden();
  await signInByCode(page, world, customer.email);
  await tap(sheet(page), 'Close');
});

test('1,000 messages open on the latest and scroll back to the first', async ({
  open,
  world,
  shop,
  order,
}) => {
  await fillChat(world, order, 1000);
  const page = await open(shop.owner, `/counter/orders/${order.id}/chat`);
  await expect(text(page, /^Message 1000$/)).toBeInViewport();
  await expect(page.getByRole('article')).toHaveCount(100);
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    await expect(text(page, /^Message 1$/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 90_000 });

  await write(page, 'That is a lot');
  await expect(bubble(page, 'That is a lot')).toBeInViewport();
});

test('accessibility: the chat, its photos, a report, and a refusal that keeps the text', async ({
  open,
  world,
}) => {
  const shop = await openShop(world, {
    name: 'Boucherie-Charcuterie de la Croix-Rousse, Vernay père et fille',
  });
  const customer = await signUp(world, {
    displayName: 'Marie-Bernadette de La Tour-Saint-Rambert',
    language: 'fr',
  });
  const order = await placeOrder(customer, shop);
  const butcher = chatOf(shop.owner, order, 'shop');
  const page = await open(customer, `/orders/${order.id}/chat`, FRENCH);
  await expectText(page, 'Aucun message');
  await inspect(page, 'chat-empty');

  await write(page, 'Bonjour, pouvez-vous couper la bavette en quatre ? Merci !');
  await expect(bubble(page, /· Envoyé/)).toBeVisible();
  await butcher.send('Bien sûr. Comme ceci ?', {
    imageUrl: await uploadPhoto(shop.owner, { orderId: order.id }),
  });
  await tap(page, 'Agrandir la photo');
  await inspect(page, 'chat-photo');
  await tap(sheet(page), 'Fermer');
  await tap(page, 'Ajouter une photo');
  await inspect(page, 'chat-add-photo');
  await choosePhoto(page, jpegFile(await sidewaysJpeg()));
  await expectText(page, 'Photo prête à envoyer');
  await field(page, 'Votre message').fill('Plutôt comme cela. '.repeat(110));
  await tap(page, 'Envoyer');
  await expectText(page, '2000 caractères au plus.');
  await inspect(page, 'chat-too-long');
  await tapAndConfirm(page, 'Retour', 'Non, revenir');
  await write(page, 'Plutôt comme cela.');

  const counter = await open(shop.owner, `/counter/orders/${order.id}/chat`, {
    ...TABLET,
    locale: 'fr-FR',
    colorScheme: 'dark',
  });
  await expect(bubble(page, /· Lu/)).toHaveCount(2);
  await inspect(counter, 'chat-counter');

  await tap(page, 'Signaler cette conversation');
  await field(page, /^Que s’est-il passé/).fill('Cette photo n’est pas la bonne');
  await inspect(page, 'chat-report');
  await tap(page, 'Envoyer le signalement');
  await expectText(page, 'votre signalement a été transmis');
  expect(await world.sql('select reason from private.reported_conversations')).toEqual([
    { reason: 'Cette photo n’est pas la bonne' },
  ]);

  await page.setViewportSize({ width: 360, height: 640 });
  await page.context().setOffline(true);
  await write(page, 'J’aurai dix minutes de retard');
  await inspect(page, 'chat-queued');
  await customer.call('cancel_order', { orderId: order.id });
  world.clock.advance(7 * DAY);
  await page.context().setOffline(false);
  await expectText(page, 'Non envoyé');
  await page.reload();
  await expect(bubble(page, 'J’aurai dix minutes de retard')).toContainText('Non envoyé');
  await expectText(page, 'on ne peut plus y écrire');
  await inspect(page, 'chat-refused');
  await tapAndConfirm(page, 'Supprimer');
  await expect(bubble(page, 'Non envoyé')).toBeHidden();

  world.clock.advance(-DAY);
  await page.reload();
  await enlargeText(page);
  await expect(field(page, 'Votre message')).toBeVisible();
  await inspect(page, 'chat-large-text');
});
