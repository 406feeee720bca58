import { expect, type Page } from '@playwright/test';
import { chatOf } from '../support/chat.ts';
import { storedOn } from '../support/device.ts';
import {
  button,
  choose,
  expectText,
  field,
  goToCheckout,
  heading,
  openTab,
  sheet,
  signInByCode,
  tap,
  tapAndConfirm,
} from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { cutLineAt, loseEveryReply } from '../support/network.ts';
import { about, placeOrder, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import type { World } from '../support/world.ts';

const expectStored = (page: Page) => expect.poll(() => storedOn(page));
const asksBeforeReload = (page: Page) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
const endSessionsOf = (world: World, { id }: { id: string }) =>
  world.sql('delete from private.sessions where profile_id = $1', [id]);

test('bad day: orders that were never opened show offline, as their list tells them', async ({
  open,
  shop,
  customer,
}) => {
  const cancelled = await placeOrder(customer, shop);
  const page = await open(customer, '/account');
  const order = await placeOrder(customer, shop);
  for (const { pickupCode } of [cancelled, order]) await expectStored(page).toContain(pickupCode);
  await page.route('**/api/get_order', (route) => route.abort());
  await customer.call('cancel_order', about(cancelled));
  await expectStored(page).toContain('cancelled');

  await page.route('**/api/*', (route) => route.abort());
  await page.goto('/orders');
  await tap(page, /^Confirmed/);
  await expectText(page, order.pickupCode);
  await tap(page, 'Back');
  await tap(page, /^Cancelled/);
  await expect(heading(page, 'Cancelled')).toBeVisible();
});

test('bad day: a session that ends keeps the basket and the outbox for its account alone', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/s/${shop.qrSlug}`);
  async function writeUnsent(words: string) {
    await page.route('**/api/send_message', (route) => route.abort());
    await page.goto(`/orders/${order.id}/chat`);
    await field(page, 'Your message').fill(words);
    await tap(page, 'Send');
    await expectStored(page).toContain('outbox');
    await expect.poll(() => asksBeforeReload(page)).toBe(false);
    await endSessionsOf(world, customer);
    await expectText(page, 'Your session has ended');
    await page.unrouteAll();
  }

  await tap(page, 'Add Bavette');
  await writeUnsent('On my way');
  expect(await asksBeforeReload(page)).toBe(false);
  await page.reload();
  await expect(field(page, 'E-mail address')).toBeVisible();
  await inspect(page, 'session-ended');
  await signInByCode(page, world, customer.email);
  await expect.poll(chatOf(shop.owner, order, 'shop').texts).toEqual(['On my way']);
  await expectStored(page).not.toContain('outbox');
  await page.goto('/basket');
  await expect(button(page, 'More: Bavette')).toBeVisible();

  await writeUnsent('For nobody else');
  await signInByCode(page, world, 'next@example.com', { name: 'Bernard' });
  await expectText(page, 'Not allowed');
  await expectStored(page).not.toMatch(/For nobody else|Bavette|Odette/);
});

test('bad day: what is being typed when a session ends waits for its account alone', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const page = await open(customer, `/s/${shop.qrSlug}/request`);
  await field(page, 'Your meal').fill('A roast for Sunday');
  await field(page, 'Number of guests').fill('6');
  await choose(page, '10:00');
  await page.route(
    '**/api/create_request',
    (route) => endSessionsOf(world, customer).then(() => route.continue()),
    { times: 1 },
  );
  await tap(page, 'Send the request');
  await expectText(page, 'Your session has ended');
  await expect(field(page, 'Your meal')).toBeHidden();
  await signInByCode(page, world, customer.email);
  await expectText(page, 'Your session had ended before this was sent');
  await field(page, 'Number of guests').fill('8');
  await tap(page, 'Send the request');
  await expect(heading(page, 'Requested')).toBeVisible();
  expect(await world.sql('select request_text as meal, guests from orders')).toEqual([
    { meal: 'A roast for Sunday', guests: 8 },
  ]);

  await tap(page, 'Chat');
  await field(page, 'Your message').fill('No garlic');
  await endSessionsOf(world, customer);
  await expectText(page, 'Your session has ended');
  await page.reload();
  await signInByCode(page, world, customer.email);
  await expect(field(page, 'Your message')).toHaveValue('No garlic');
  await tap(page, 'Send');
  await expect(field(page, 'Your message')).toBeEmpty();

  await page.goto(`/s/${shop.qrSlug}/request`);
  await field(page, 'Your meal').fill('For nobody else');
  await endSessionsOf(world, customer);
  await expectStored(page).toContain('For nobody else');
  await signInByCode(page, world, 'next@example.com', { name: 'Bernard' });
  await expect(field(page, 'Your meal')).toBeEmpty();
  await expectStored(page).not.toContain('For nobody else');
});

test('bad day: a butcher whose session ends finds the proposal and its open sheet again', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const request = await sendRequest(customer, shop);
  const page = await open(shop.owner, `/counter/orders/${request.id}/proposal`);
  await tap(page, 'Add a free line');
  await field(page, 'Description').fill('Épaule');
  await expect.poll(() => asksBeforeReload(page)).toBe(true);
  await tapAndConfirm(page, 'Close', 'Leave anyway');
  await field(page, /^A note/).fill('An hour in the oven');
  await tap(page, 'Add a free line');
  await field(page, 'Description').fill('Gigot');
  await endSessionsOf(world, shop.owner);
  await expect(field(page, 'E-mail address')).toBeVisible();
  expect(await asksBeforeReload(page)).toBe(true);
  await signInByCode(page, world, shop.owner.email);
  await field(page, /^Fixed price/).fill('45');
  await tap(page, 'Add the line');
  await tap(page, 'Send the proposal');
  await expect(button(page, 'Revise the proposal')).toBeVisible();
  await expect.poll(() => asksBeforeReload(page)).toBe(false);
  expect(await customer.call('get_order', about(request))).toMatchObject({
    lines: [{ label: 'Gigot', estimateCents: 4500 }],
    proposalNote: 'An hour in the oven',
  });
});

test('bad day: a basket filled after somebody else’s session ended outlives signing in', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const page = await open(customer, '/account');
  await endSessionsOf(world, customer);
  await page.reload();
  await expectText(page, 'Your session has ended');
  await page.goto(`/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await goToCheckout(page);
  await expectText(page, 'Your basket is kept');
  await signInByCode(page, world, 'next@example.com', { name: 'Bernard' });
  await expect(heading(page, 'Checkout')).toBeVisible();
  await expectStored(page).toContain('Bavette');
  await expectStored(page).not.toContain(customer.id);
});

test('bad day: an account whose deletion lost its reply is said to be deleted', async ({
  open,
  customer,
}) => {
  const page = await open(customer, '/account/delete');
  const reconnect = await cutLineAt(page, 'delete_account');
  await tapAndConfirm(page, 'Delete my account', 'Delete for good');
  await expectText(page, 'No connection');
  await reconnect();

  await loseEveryReply(page, 'delete_account');
  await tapAndConfirm(page, 'Delete my account', 'Delete for good');
  await expectText(page, /Your account .* deleted/);
  await expectStored(page).not.toContain(customer.id);
});

test('bad day: a link offers to switch account, and signing out offline ends the session later', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const other = await signUp(world, { email: 'bernard@example.com' });
  const sessionsOf = ({ id }) =>
    expect.poll(() => world.sql('select from private.sessions where profile_id = $1', [id]));
  const page = await open(other, `/orders/${order.id}`);
  await expectText(page, 'You are signed in as bernard@example.com');
  await inspect(page, 'other-account');
  const secondTab = await page.context().newPage();
  await secondTab.goto('/account');
  await expectText(secondTab, other.email);
  await Promise.all([secondTab.waitForEvent('load'), tap(page, 'Switch account')]);
  await expect(field(secondTab, 'E-mail address')).toBeVisible();
  await expectStored(secondTab).not.toContain(other.id);
  await secondTab.close();
  await signInByCode(page, world, customer.email);
  await expectText(page, order.pickupCode);
  await sessionsOf(other).toHaveLength(0);

  await page.goto('/shops');
  await expect(heading(page, 'Shops')).toBeVisible();
  await openTab(page, 'Account');
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await expectText(page, /^Offline$/);
  await tap(page, 'Sign out');
  await expectText(sheet(page), 'You are offline.');
  await tap(sheet(page), 'Sign out');
  await expect(page).toHaveURL('/shops');
  await expectStored(page).not.toContain(order.id);
  await sessionsOf(customer).toHaveLength(2);
  await page.context().setOffline(false);
  await sessionsOf(customer).toHaveLength(1);
  await expect.poll(() => page.context().cookies()).toEqual([]);
});
