import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { plugInCamera } from '../support/camera.ts';
import { chatOf } from '../support/chat.ts';
import { copyOrder } from '../support/copied-orders.ts';
import {
  button,
  choose,
  expectText,
  field,
  heading,
  openTab,
  sheet,
  tap,
  text,
} from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { fromCatalog, takeOrder } from '../support/order-book.ts';
import { about, grams, guests, makeReady, pieces, placeOrder, sendRequest } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { scanWithKeys } from '../support/scanner.ts';

const SMALL_TABLET = { viewport: { width: 1024, height: 768 } };
const CONTACTS = ['Mme D’Arcy', 'M. Benali', 'Jean-Baptiste de La Rochefoucauld', 'Luc Roy', 'Mme Perrin'];

/** The numbers of the orders whose cards are wholly in sight. */
const numbersInSight = (page) =>
  button(page, /^N°/).evaluateAll((cards) =>
    cards
      .filter((card) => {
        const { left, top, bottom } = card.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) => card.contains(document.elementFromPoint(left + 40, y)));
      })
      .map((card) => /\d+/.exec(card.textContent)[0]),
  );

test('order book: a Saturday of forty orders shows a dozen at once, and hides nothing that needs somebody', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const saturday = (index) => `2027-01-16T${['08:00', '08:30', '09:30', '10:30'][index % 4]}:00.000Z`;
  const regular = await signUp(world, { displayName: 'Aïcha Morel' });
  const orders = [await makeReady(shop, await placeOrder(customer, shop))];
  for (let index = 0; index < 40; index++) {
    const lines = [grams(index % 2 ? shop.beef : shop.pork, 500 + 50 * index), pieces(shop.chicken, 1)];
    const order =
      index % 8 < 3
        ? await placeOrder(index % 2 ? customer : regular, shop, { lines, slotStart: saturday(index) })
        : await takeOrder(shop, {
            contact: { id: randomUUID(), name: CONTACTS[index % 5], phone: null },
            time: ['morning', '10:00', 'afternoon'][index % 3],
            lines: lines.map((line) => fromCatalog(line)),
          });
    orders.push(order);
    if (index < 8) await makeReady(shop, order);
  }
  const monday = await placeOrder(customer, shop, { slotStart: '2027-01-18T09:00:00.000Z' });
  await world.sql(`update orders set hold_expires_at = '2027-01-15T10:00Z' where id = $1`, [monday.id]);
  await chatOf(customer, monday).send('Sans barde, merci');
  await shop.owner.call('set_bag_place', { orderId: orders[1].id, bagPlace: 'B2' });
  await shop.owner.call('mark_all_seen', { shopId: shop.id, orders: [...orders, monday].map(about) });
  await sendRequest(customer, shop, '2027-01-17T09:00:00.000Z');
  await placeOrder(customer, shop, { slotStart: '2027-01-17T09:00:00.000Z' });
  world.clock.set('2027-01-16T08:10:00Z');

  const page = await open(shop.owner, '/counter', { ...SMALL_TABLET, locale: 'fr-FR' });
  const phone = await open(shop.owner, '/counter', {
    viewport: { width: 360, height: 740 },
    locale: 'fr-FR',
  });
  await expect(button(page, /^N°\s2 /)).toContainText(/PAYÉ.*B2/);
  await expect(button(page, /^N°\s5 /)).toContainText(/Matin.*À RÉGLER/);
  await expect(button(page, /^N°\s10 /)).toContainText(/En retard.*CARTE/);
  await inspect(page, 'board-tablet');
  await inspect(phone, 'board-phone');
  const inSight = await numbersInSight(page);
  expect(inSight.length).toBeGreaterThanOrEqual(12);
  expect(new Set(inSight).size).toBe(inSight.length);

  await test.step('whatever the day, each concern is one tap away', async () => {
    await choose(page, /^Demain 1, dont 1\snouvelle/);
    await expect(button(page, /^N°/)).toHaveText([/^N°\s44 /, /^N°\s43 /]);
    await inspect(page, 'board-quiet-day');
    for (const [flag, numbers] of [
      [/^4\sen retard/, ['10', '18', '26', '34']],
      [/^1\snon retirée/, ['1']],
      [/^1\sà lire/, ['42']],
      [/^1\scarte/, ['42']],
      [/^Voir 2\snouvelles/, ['43', '44']],
    ]) {
      await expect(button(phone, flag)).toBeInViewport({ ratio: 1 });
      await tap(page, flag);
      await expect.poll(() => numbersInSight(page)).toEqual(numbers);
    }
  });

  await test.step('where there is room, a card shows all its products', async () => {
    await tap(page, /^4\sen retard/);
    const products = text(button(page, /^N°\s10 /), 'Poulet rôti');
    expect(
      await products.evaluate((line) => [
        line.scrollWidth - line.clientWidth,
        line.scrollHeight - line.clientHeight,
      ]),
    ).toEqual([0, 0]);
  });

  await expect(button(phone, 'Nouvelle commande')).toHaveText('Nouvelle commande');
  await test.step('the smallest phone has its four groups on one line, and an order in sight', async () => {
    await phone.setViewportSize({ width: 320, height: 568 });
    await expect(phone.getByRole('tab', { name: 'Retraits' })).toBeInViewport({ ratio: 1 });
    await expect(button(phone, /^N°/).first()).toBeInViewport();
    await expect(button(phone, 'Nouvelle commande')).toBeInViewport({ ratio: 1 });
  });
  await tap(phone, 'Tout vu');
  await expect(button(page, 'Tout vu')).toBeHidden();
  await choose(page, /^Aujourd’hui/);
  await shop.owner.call('collect_order', { orderId: orders[4].id });
  await tap(page, /^Retraits du jour 1\sfait sur 41/);
  await expect(button(page, /^N°\s2 /)).toContainText('Prête');
  await inspect(page, 'board-pickups');
});

test('order book: from the ring to the handover takes six taps', async ({ open, world, shop, customer }) => {
  const page = await open(shop.owner, '/counter');
  await expectText(page, 'Nothing to prepare');
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  const order = await placeOrder(customer, shop);
  await takeOrder(shop, { date: '2027-01-12', time: '11:00' });

  await tap(page, /^See 1\snew order/);
  await expect(field(page, 'Weight: Bavette')).toBeFocused();
  await page.keyboard.type('520');
  await tap(page, 'Confirm the weights');
  await tap(sheet(page), 'Charge €15.60 and mark ready');
  await expect(button(page, /^Next.*Mme D’Arcy/)).toBeVisible();
  await tap(page, 'Back to the orders');
  await page.getByRole('searchbox').click();
  await page.keyboard.type(`${order.pickupCode}\n`);
  await expect(field(page, 'Customer’s pickup code')).toHaveValue(order.pickupCode);
  await expect(page).toHaveURL(`${world.url}/counter/orders/${order.id}`);
  await tap(page, 'Hand over the order');
  await expectText(page, /^Collected$/);

  expect(await page.evaluate(() => window.taps)).toBe(6);
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1560 }]);
});

test('order book: an order is found by its code, its ticket, a phone number or a product', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop, { lines: [guests(shop.box, 4)] });
  await makeReady(shop, order);
  await world.sql(`update pickup_codes set code = '481516'`);
  const taken = await takeOrder(shop, { lines: [{ source: 'free', label: '12 merguez' }] });
  const page = await open(shop.owner, '/counter');
  const camera = await plugInCamera(page);
  await page.reload();
  const search = page.getByRole('searchbox');
  async function expectHandover() {
    await expect(field(page, 'Customer’s pickup code')).toHaveValue('481516');
    await tap(page, 'Back');
    await expect(search).toHaveValue('');
  }

  await search.fill('481 517');
  await expectText(page, 'No order to collect has this code.');
  await search.fill('481 516');
  await expectHandover();
  await scanWithKeys(page, '481516');
  await expectHandover();
  await tap(page, 'Scan a code');
  await camera.show('481516');
  await expectHandover();
  await scanWithKeys(page, `${world.url}/counter/orders/${taken.id}`);
  await expect(heading(page, /^No\.\s2 · Mme D’Arcy/)).toBeVisible();
  await scanWithKeys(page, '481516');
  await expect(field(page, 'Customer’s pickup code')).toHaveValue('481516');
  await scanWithKeys(page, `${world.url}/counter/orders/${taken.id}`);
  await expect(heading(page, /^No\.\s2 · Mme D’Arcy/)).toBeVisible();
  await tap(page, 'Back');

  await search.fill('06 39 98');
  await expect(button(page, /^No\./)).toHaveText([/Mme D’Arcy/]);
  expect(await world.sql('select tries from private.wrong_code_searches')).toEqual([{ tries: 1 }]);

  await search.fill('merguez');
  await expectText(page, 'No customer by that name. For a product');
  await openTab(page, 'Products');
  await expect(button(page, /^No\./)).toHaveText([/Mme D’Arcy.*12 merguez/, /Odette Martin.*Colis barbecue/]);
  await expect(button(page, '06 39 98 12 34')).toBeVisible();
  await inspect(page, 'board-recall');
  await tap(page, /^Until/);
  await page.getByRole('checkbox', { name: 'Friday 15 January' }).click();
  await tap(page, /Odette Martin/);
  await tap(page, 'Back');
  await expect(button(page, /^No\./)).toHaveText([/Odette Martin/]);

  await test.step('the ticket of a closed order says how it ended, and its code opens nothing', async () => {
    await shop.owner.call('collect_order', { orderId: order.id, pickupCode: '481516' });
    await shop.owner.call('cancel_order', { side: 'shop', orderId: taken.id, reason: 'A rappelé' });
    for (const [{ id }, ending] of [
      [order, /^Collected$/],
      [taken, /^Cancelled$/],
    ]) {
      await scanWithKeys(page, `${world.url}/counter/orders/${id}`);
      await expectText(page, ending);
      await expect(button(page, /^Hand over/)).toHaveCount(0);
      await expect(text(page, /TO PAY/)).toHaveCount(0);
    }
    await scanWithKeys(page, '481516');
    await expectText(page, 'No order to collect has this code.');
    await scanWithKeys(page, `${world.url}/counter/orders/${taken.id}`);
    await expect(text(page, 'No order to collect has this code.')).toHaveCount(0);
    await page.goto(`/counter/orders/${order.id}/lines`);
    await expectText(page, 'This order’s items can no longer be changed.');
  });
});

test('bad day: on a slow line, a board of 400 shows each answer, merges the news and drops what nobody wants', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const first = await takeOrder(shop, { date: '2027-01-12' });
  await copyOrder(world, await takeOrder(shop), 399);
  const page = await open(shop.owner, 'about:blank');
  const events = [];
  const isAbout = (order) => (event) => event.includes(order.id);
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => events.push(payload)));
  await page.goto('/counter');
  const moveBag = (bagPlace) => shop.owner.call('set_bag_place', { orderId: first.id, bagPlace });
  await expect.poll(() => moveBag('A1').then(() => events.some(isAbout(first)))).toBe(true);
  await expectText(page, 'A1');

  const held = [];
  await page.route('**/get_board', async (route) => {
    const response = await route.fetch();
    if ((await response.text()).includes('"A1"')) await route.fulfill({ response });
    else held.push(() => route.fulfill({ response }));
  });
  await moveBag('B1');
  await expect.poll(() => held.length).toBe(1);
  const placed = await placeOrder(customer, shop);
  for (const place of ['B2', 'B3', 'B4']) await moveBag(place);
  await expect
    .poll(() => events.slice(events.findIndex(isAbout(placed))).filter(isAbout(first)))
    .toHaveLength(3);
  await held[0]();
  await expectText(page, 'B1');
  await expect.poll(() => held.length).toBe(2);
  await held[1]();
  await expectText(page, 'B4');
  await expect(button(page, /Odette Martin/)).toBeVisible();
  expect(held).toHaveLength(2);

  const chooseDay = (name) => page.getByRole('radio', { name }).click();
  await chooseDay(/^Saturday 16 January 400/);
  await expect.poll(() => held.length).toBe(3);
  const dropped = page.waitForEvent('requestfailed');
  await chooseDay(/^Today/);
  expect((await dropped).postDataJSON()).toMatchObject({ day: '2027-01-16' });
  await expect(button(page, 'All seen')).toBeEnabled();

  await page.unroute('**/get_board');
  await chooseDay(/^Saturday/);
  await expect(button(page, /^No\.\s3 /)).toBeVisible();
  const { orders } = await shop.owner.call('find_orders', { shopId: shop.id, query: '3' });
  await shop.owner.call('mark_ready', about(orders[0]));
  await expect(page.getByRole('tab', { name: '399 To prepare' })).toBeVisible();
  await expect(button(page, /^No\.\s3 /)).toBeHidden();

  await expect(button(page, /^Notifications, 1\snew/)).toBeVisible();
  await tap(page, 'All seen');
  await expect(button(page, 'Notifications')).toBeVisible();
});
