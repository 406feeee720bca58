import { TEST_CARDS } from '@butcher/dev/stand-ins/test-cards';
import { expect } from '@playwright/test';
import {
  button,
  expectText,
  field,
  heading,
  main,
  openTab,
  PAY,
  payWith,
  radio,
  sheet,
  tap,
  tapAndConfirm,
  tapUnawareOf,
  text,
} from '../support/gestures.ts';
import { FRENCH, inspect, TABLET, test } from '../support/journey.ts';
import { mailText } from '../support/notifications.ts';
import { fromCatalog, takeOrder } from '../support/order-book.ts';
import { propose, sendRequest, about, pieces, placeOrder, weightsOf } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { addProduct, LYON, openShop } from '../support/shops.ts';
import { FEAST_SLOT, book, FEAST_HOLD, planFeast, specialDay } from '../support/special-days.ts';

const date = (scope, name) => scope.getByRole('checkbox', { name });

async function saveCard(page, card) {
  const number = page.frameLocator('iframe').getByRole('textbox');
  await number.fill(TEST_CARDS[card]);
  await number.press('Enter');
}

test('special days: from an order on 25 November to its receipt on 24 December', async ({ open, world }) => {
  world.clock.set('2027-11-25T09:00:00Z');
  const [shop, customer] = [await openShop(world), await signUp(world)];
  const capon = await addProduct(world, shop.id, { name: 'Chapon', pricePerKgCents: 2500, pieceGrams: 3000 });
  await planFeast(shop, {
    name: 'Noël',
    days: [specialDay('2027-12-23'), specialDay('2027-12-24')],
    ordering: { from: '2027-11-25', until: '2027-12-20' },
    onlyItemIds: [capon],
  });

  const page = await open(customer, '/', {
    geolocation: { latitude: LYON.lat, longitude: LYON.lng },
    permissions: ['geolocation'],
  });
  const announcement = 'Noël: pickup on Thursday 23 and Friday 24 December. Order by Monday 20 December.';
  await expect(button(page, /Maison Vernay/)).toContainText(announcement);
  await inspect(page, 'special-card');
  await tap(page, /Maison Vernay/);
  await expect(page.getByRole('group', { name: 'Chapon' })).toContainText('Only for Noël');
  await expectText(page, announcement);
  await tap(page, 'Add Chapon');
  await tap(page, /^Basket/);
  await tap(page, 'Choose a pickup time');
  await expectText(page, 'Chapon: only for Noël.');
  await expect(radio(page, 'Fri 26')).toBeHidden();
  await radio(page, 'Fri 24').click();
  await inspect(page, 'special-slots');
  await radio(page, '10:00').click();
  await expectText(
    page,
    'Nothing is held today: your card will be saved, and at most €86.25 will be held on it on Tuesday 21 December',
  );
  await inspect(page, 'special-checkout');
  await tap(page, 'If something is missing Ask me');
  await radio(page, 'A similar product').click();
  await tap(page, PAY);
  await saveCard(page, 'approve');
  await expect(heading(page, 'Order confirmed')).toBeVisible();
  await inspect(page, 'special-booked');
  const promise = '€86.25 will be held on the card on Tuesday 21 December';
  await expect.poll(() => mailText(world, customer, 'Order confirmed')).toContain(promise);

  world.clock.set('2027-12-19T09:00:00Z');
  await expect.poll(() => mailText(world, customer, 'Card hold coming up')).toContain(promise);
  expect(await world.paymentsAt(shop)).toEqual([]);
  const latecomer = await open(null, `/s/${shop.qrSlug}`);
  await tap(latecomer, 'Add Bavette');
  await tap(latecomer, /^Basket/);
  await tap(latecomer, 'Choose a pickup time');
  await expect(radio(latecomer, 'Fri 24')).toHaveCount(1);
  const ditherer = await open(null, `/s/${shop.qrSlug}`);
  await tap(ditherer, 'Add Chapon');

  world.clock.set('2027-12-21T09:00:00Z');
  await expect(main(page)).toContainText('Authorization on your card€86.25');
  const drawn = await (await latecomer.request.get(`/s/${shop.qrSlug}`)).text();
  expect(drawn).toMatch(/"(Add|Ajouter) Bavette"/);
  expect(drawn).not.toMatch(/"(Add|Ajouter) Chapon"/);
  await latecomer.goto(`/s/${shop.qrSlug}`);
  await tap(latecomer.getByRole('group', { name: 'Chapon' }), /Chapon/);
  await expect(sheet(latecomer)).toContainText('Online orders closed for Noël');
  await expect(button(sheet(latecomer), /^Add/)).toHaveCount(0);
  await ditherer.goto('/basket');
  await expectText(ditherer, 'Can no longer be ordered online: Chapon.');
  await expect(button(ditherer, 'Choose a pickup time')).toBeDisabled();

  world.clock.set('2027-12-24T07:00:00Z');
  const [{ id: orderId }] = (await customer.call('list_orders', {})).orders;
  const order = await customer.call('get_order', { orderId });
  expect(order.ifMissing).toBe('similar');
  await shop.owner.call('finalize_order', { ...weightsOf(order, 3200), markReady: true });
  await shop.owner.call('collect_order', { orderId, pickupCode: order.pickupCode });
  await tap(page, /^Receipt no/);
  await expectText(page, /24 December 2027/);
  await expectText(page, '€80.00');
  expect(await world.paymentsAt(shop)).toMatchObject([{ amount: 8625, captured: 8000 }]);
});

test('special days: the owner plans them, and copies them the next year', async ({ open, world, shop }) => {
  const page = await open(shop.owner, '/counter/slots');
  await openTab(page, 'Special days');
  await tap(page, 'Add special days');
  await tap(page, 'Save');
  await expectText(page, 'Choose at least one day.');
  await field(page, 'Name').fill('Carnaval');
  await tap(page, 'Next month');
  await date(page, 'Monday 15 February').click();
  await date(page, 'Tuesday 16 February').click();
  await tap(page, /^Monday 15 February/);
  await tap(sheet(page), 'Remove period 2');
  await field(sheet(page), 'From').fill('7h30');
  await field(sheet(page), 'Orders per slot').fill('12');
  await sheet(page).getByRole('switch').click();
  await tap(sheet(page), 'Done');
  await tap(page, /^Last day to order/);
  await date(sheet(page), 'Wednesday 10 February').click();
  await inspect(page, 'special-editor');

  await page.setViewportSize(TABLET.viewport);
  for (const [list, product] of [
    ['Kept for these days', 'Poulet rôti'],
    ['Left out of these days', 'Bavette'],
  ]) {
    await tap(page.getByRole('group', { name: list }), 'Choose products');
    await sheet(page).getByRole('switch', { name: product }).click();
    await tap(sheet(page), 'Done');
  }
  await tap(page, 'Limit a product');
  await tap(sheet(page), 'Poulet rôti');
  await field(sheet(page), /^Quantity to sell/).fill('60');
  await tap(sheet(page), 'Done');
  await inspect(page, 'special-editor-tablet');
  await tap(page, 'Save');
  await expectText(page, 'Orders from Tuesday 12 January to Wednesday 10 February');
  await inspect(page, 'special-list-tablet');
  const stored = async () => (await shop.owner.call('get_schedule', { shopId: shop.id })).specialDays;
  const plannedFor = (year) => ({
    days: [15, 16].map((day) =>
      specialDay(`${year}-02-${day}`, { start: '07:30', end: '12:30', capacity: 12 }),
    ),
    ordering: { from: `${year}-01-12`, until: `${year}-02-10` },
    onlyItemIds: [shop.chicken],
    leftOutItemIds: [shop.beef],
    limits: [{ itemId: shop.chicken, measure: 'pieces', quantity: 60 }],
  });
  expect(await stored()).toMatchObject([plannedFor(2027)]);

  await takeOrder(shop, { date: '2027-02-16', lines: [fromCatalog(pieces(shop.chicken, 5))] });
  await tap(page, /^Carnaval/);
  await expectText(page, 'Already ordered: 5 pieces');
  await page.goto('/counter/totals');
  await tap(page, 'Carnaval');
  await expect(page.getByRole('group', { name: 'Poulet rôti' })).toContainText('5 pieces');

  world.clock.set('2027-02-20T09:00:00Z');
  await page.goto('/counter/slots');
  await tap(page, /^Carnaval.*copy them/);
  await expectText(page, 'Copied from last time');
  await tap(page, 'Save');
  await expect.poll(stored).toMatchObject([plannedFor(2028)]);
});

test('special days: an order is moved to them, enlarged and given another card', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await planFeast(shop);
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/orders/${order.id}/edit`);
  await page
    .getByRole('radiogroup', { name: /^Carnaval/ })
    .getByRole('radio')
    .last()
    .click();
  await radio(page, '10:00').click();
  await expectText(page, 'The amount already held will be released');
  await inspect(page, 'special-moving');
  await tap(page, 'Change with obligation to pay');
  await saveCard(page, 'approve');
  await expect(heading(page, 'Order confirmed')).toBeVisible();
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }]);

  await page.goto(`/orders/${order.id}/edit`);
  await tap(page, 'Less: Bavette');
  await expect(button(page, 'Save')).toBeEnabled();
  await tap(page, /^Bavette, 450/);
  await radio(page, /^1\skg/).click();
  await expectText(page, 'at most €34.50 will be held on it on Saturday 13 February');
  await tap(page, 'Change with obligation to pay');
  await saveCard(page, 'later_expire');
  await expect(button(page, 'Change the card')).toBeVisible();
  await expect(page).toHaveURL(`/orders/${order.id}`);

  await page.goto('/account');
  await tapAndConfirm(page, new RegExp(`^Remove .*${TEST_CARDS.later_expire.slice(-4)}`), 'Remove the card');
  await tap(page, 'See the order');
  await tap(page, 'Change the card');
  await expect(sheet(page)).toContainText('at most €34.50');
  await inspect(page, 'special-card-change');
  await saveCard(page, 'approve');
  await expectText(page, 'New card saved');
  world.clock.set(FEAST_HOLD);
  await expect(main(page)).toContainText('Authorization on your card€34.50');
});

test('special days: wine added within what was agreed asks for an age, and for no card', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await world.sql('update products set alcohol = true where id = $1', [shop.wine]);
  await planFeast(shop);
  const order = await book(customer, shop);
  const page = await open(customer, `/orders/${order.id}/edit`);
  await tap(page, 'Add a product');
  await tap(sheet(page), 'Add Côtes-du-rhône');
  await tap(sheet(page), 'Done');
  await tap(page, /^Bavette, 500/);
  await radio(page, /^100\sg/).click();
  await tap(page, 'Save');
  await expectText(page, 'Confirm your age');
  await page.getByRole('switch', { name: /^I am 18 or over/ }).click();
  await tap(page, 'Save');
  await expect(heading(page, 'Order confirmed')).toBeVisible();
  expect(await world.sql('select id from order_amendments where is_of_age')).toHaveLength(1);
});

test('special days: a proposal for them is paid by saving the card', async ({ open, shop, customer }) => {
  await planFeast(shop);
  const proposal = await propose(shop, await sendRequest(customer, shop, FEAST_SLOT));
  await customer.call('accept_proposal', { ...about(proposal), estimateCents: 4200 });
  const page = await open(customer, `/orders/${proposal.id}`, FRENCH);
  await expectText(page, /48,30\s€ au plus y seront réservés le samedi 13 février/);
  await tap(page, /^S’il manque un article/);
  await radio(page, 'M’en passer').click();
  await inspect(page, 'special-proposal');
  await tap(page, 'Commander avec obligation de paiement');
  await saveCard(page, 'lose_reply');
  await tap(page, 'Réessayer');
  await expect(heading(page, 'Commande confirmée')).toBeVisible();
  expect(await customer.call('get_order', about(proposal))).toMatchObject({
    state: 'booked',
    ifMissing: 'leave_out',
  });
});

test('special days: a hold that fails is answered with a card, or left due at the till', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await planFeast(shop);
  const renewed = await book(customer, shop, { card: 'later_challenge' });
  const left = await book(customer, shop, { card: 'later_decline' });
  const counter = await open(shop.owner, `/counter/orders/${left.id}`, TABLET);
  const unavailable = counter.getByText('Unavailable', { exact: true }).last();
  await unavailable.click();
  await expectText(counter, 'To tell them now');
  await unavailable.click();
  await expect(text(counter, 'To tell them now')).toBeHidden();
  expect(await world.paymentsAt(shop)).toEqual([]);
  await expectText(counter, 'To be held: €17.25');

  world.clock.set(FEAST_HOLD);
  const phone = await open(customer, `/orders/${renewed.id}`);
  await expect(heading(phone, 'Your card is needed')).toBeVisible();
  await expect
    .poll(() => mailText(world, customer, 'Card hold failed'))
    .toContain('€17.25 could not be held');
  await inspect(phone, 'special-card-needed');
  await tap(phone, 'Enter my card again');
  await payWith(phone, 'approve');
  await expect(heading(phone, 'Confirmed')).toBeVisible();

  await expectText(counter, 'could not be held on the customer’s card');
  await expect(text(counter, 'To be held: €17.25')).toBeHidden();
  await inspect(counter, 'special-flagged');
  await tapAndConfirm(counter, 'Leave due at the till');
  await expectText(counter, 'TO PAY');
  expect(await customer.call('get_order', about(left))).toMatchObject({
    pickupCode: left.pickupCode,
    payment: { method: 'till', tillCents: 1500 },
  });
});

test('special days: few are left, and the telephone takes the last before any card is asked', async ({
  open,
  shop,
  customer,
}) => {
  const counter = await open(shop.owner, '/counter/slots');
  await tap(counter, 'Limit a product');
  await tap(sheet(counter), 'Poulet rôti');
  await field(sheet(counter), /^Quantity to sell/).fill('12');
  await tap(sheet(counter), 'Save');
  await expectText(counter, '12 pieces');
  await inspect(counter, 'special-daily');
  const telephone = (count) =>
    takeOrder(shop, { date: '2027-01-12', lines: [fromCatalog(pieces(shop.chicken, count))] });
  await telephone(10);
  await expectText(counter, 'Already ordered: 10 pieces for today');

  const page = await open(customer, `/s/${shop.qrSlug}`);
  await page.getByRole('searchbox').or(page.getByRole('textbox')).first().fill('poulet');
  await expectText(page, 'Only 2 pieces left for Tuesday 12 January');
  await inspect(page, 'special-few-left');
  await tap(page, 'Add Poulet rôti');
  await tap(page, /^Basket/);
  await tap(page, 'Choose a pickup time');
  await radio(page, '10:00').click();
  await tapUnawareOf(page, PAY, () => telephone(2));
  await expectText(page, 'Poulet rôti: none left for Tuesday 12 January.');
  await expect(page.locator('iframe')).toHaveCount(0);
  await tap(page, 'Change the time');
  await expect(radio(page, 'Tue 12')).toBeDisabled();
  await radio(page, '10:00').click();
  await expect(text(page, 'Tomorrow at 10:00')).toBeVisible();
  await expect(button(page, PAY)).toBeEnabled();
});
