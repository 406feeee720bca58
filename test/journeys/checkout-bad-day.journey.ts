import { HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect, type Page } from '@playwright/test';
import {
  button,
  expectText,
  field,
  goToCheckout,
  heading,
  main,
  PAY,
  payWith,
  radio,
  sheet,
  signInByCode,
  tap,
  tapAndConfirm,
  tapUnawareOf,
  text,
} from '../support/gestures.ts';
import { cutOff } from '../support/interference.ts';
import { inspect, test } from '../support/journey.ts';
import { about, grams, pieces, placeOrder, propose, sendRequest } from '../support/ordering.ts';
import { addProduct } from '../support/shops.ts';

const PAY_EDIT = 'Change with obligation to pay';

const setProduct = (world, id, change) => world.sql(`update products set ${change} where id = $1`, [id]);
const ordersOf = async (customer) => (await customer.call('list_orders', {})).orders;

async function setBeef(page: Page, weight: string) {
  await tap(page, /^Bavette, \d/);
  await radio(page, new RegExp(`^${weight.replace(' ', '\\s')}`)).click();
}

const loseNextReply = (page: Page, operation: string) =>
  page.route(
    `**/api/${operation}`,
    (route) => route.fetch().then(() => route.fulfill({ status: 503, json: { error: { code: 'timeout' } } })),
    { times: 1 },
  );

test('bad day: each change and refusal is named before the card is asked for', async ({
  open,
  world,
  shop,
}) => {
  const page = await open(null, `/s/${shop.qrSlug}`);
  await tap(page, 'Add Bavette');
  await setBeef(page, '1 kg');
  await goToCheckout(page);
  await setProduct(world, shop.beef, 'price_per_kg_cents = 4000');
  await signInByCode(page, world, 'odette@example.com', { name: 'Odette Martin' });
  await expectText(page, 'Bavette: €30.00 → €40.00/kg');

  const payAfter = (change: string) => tapUnawareOf(page, PAY, () => setProduct(world, shop.beef, change));
  await payAfter(`allergens = '{mustard}'`);
  await expectText(page, 'Bavette, allergens: not stated → mustard');
  await inspect(page, 'checkout-changed');
  await expect(sheet(page)).toBeHidden();

  await tap(page, PAY);
  await expect(sheet(page)).toContainText('not stated → mustard');
  await inspect(page, 'card-sheet-news');
  await tap(sheet(page), 'Close');

  await tapUnawareOf(page, PAY, () => world.clock.advance(2 * HOUR));
  await expectText(page, 'This slot is no longer offered');
  await expect(button(page, PAY)).toBeDisabled();
  await tap(page, 'Change the time');
  await radio(page, '16:00').click();
  await expect(button(page, PAY)).toBeEnabled();

  await payAfter(`sold_out_on = '2027-01-12'`);
  await expectText(page, 'Bavette: sold out today');
  await expect(button(page, PAY)).toBeDisabled();
  await tap(page, 'Change the time');
  await radio(page, 'Wed 13').click();
  await radio(page, '10:00').click();
  await tap(page, PAY);
  await payWith(page, 'approve');
  await expect(heading(page, 'Confirmed')).toBeVisible();
  expect(await world.paymentsAt(shop)).toMatchObject([{ amount: 4600 }]);

  await expect(page).toHaveURL(/orders\/./);
  await page.goBack();
  await expect(heading(page, 'Orders')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('bad day: ordering again names a new minimum, piece weight, unit and allergen', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop, {
    lines: [
      { ...grams(shop.beef, 150), note: 'Thin slices' },
      pieces(shop.chops, 4),
      grams(shop.pork, 800),
      pieces(shop.chicken, 1),
    ],
  });
  await customer.call('cancel_order', { orderId: order.id });
  await setProduct(world, shop.beef, 'min_grams = 500');
  await setProduct(world, shop.chops, 'piece_grams = 135');
  await setProduct(
    world,
    shop.pork,
    `pricing_mode = 'unit', price_per_kg_cents = null, unit_price_cents = 450`,
  );
  await setProduct(world, shop.chicken, `allergens = '{celery}'`);

  const page = await open(customer, '/orders');
  await tap(page, 'Order again');
  await expectText(page, 'Bavette: 150 g → 500 g (the new minimum)');
  await expectText(page, 'Côtelette d’agneau: about 90 g → 135 g each');
  await expectText(page, 'Rôti de porc: €20.00/kg → €4.50 each');
  await expectText(page, 'Rôti de porc: 800 g → 1 piece (now sold by the piece)');
  await expect(page.getByRole('group', { name: 'Poulet rôti' })).toContainText('Allergens: celery');
  await inspect(page, 'basket-changed');
  await tap(page, 'Got it');
  await tap(page, 'Choose a pickup time');
  await radio(page, '10:00').click();
  await expectText(page, 'Note: Thin slices');
  await expectText(page, 'Allergens: celery');
  await expect(text(page, '→')).toHaveCount(0);
});

test('bad day: a payment whose reply is lost makes one order, and the basket keeps what is new', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await addProduct(world, shop.id, { name: 'Pâté', unitPriceCents: 600 });
  const page = await open(customer, `/s/${shop.qrSlug}`);
  async function payUnanswered() {
    await tap(page, 'Add Bavette');
    await goToCheckout(page);
    await tap(page, PAY);
    await payWith(page, 'lose_reply');
    await expectText(page, 'you will not pay twice');
  }
  await payUnanswered();
  await page.reload();
  await expect(heading(page, 'Confirmed')).toBeVisible();
  expect(await ordersOf(customer)).toHaveLength(1);

  const restoreBank = cutOff(world.gateway, 'authorize');
  await page.goto(`/s/${shop.qrSlug}`);
  await payUnanswered();
  await page.goto(`/s/${shop.qrSlug}`);
  await tap(page, 'Add Pâté');
  await goToCheckout(page, '10:00');
  await expectText(page, 'waiting for the bank’s answer');
  await expect(button(page, PAY)).toBeDisabled();
  restoreBank();
  world.clock.advance(5 * MINUTE);
  await expect(text(page, 'this is already ordered: Bavette (50 g)')).toBeVisible({ timeout: 20_000 });
  await inspect(page, 'checkout-earlier-order');
  await tap(page, 'See that order');
  await expectText(page, 'Today at 09:00');
  await page.goto('/basket');
  await expect(page.getByRole('group')).toHaveText([/Pâté/]);
  expect(await world.paymentsAt(shop)).toMatchObject([{ amount: 173 }, { amount: 173 }]);
});

test('bad day: a request that was changed after its reply was lost replaces the first', async ({
  open,
  shop,
  customer,
}) => {
  const page = await open(customer, `/s/${shop.qrSlug}/request`);
  await field(page, 'Your meal').fill('A roast for Sunday');
  await field(page, 'Number of guests').fill('6');
  await radio(page, 'Sat 16').click();
  await radio(page, '10:00').click();
  await radio(page, 'Sun 17').click();
  await tap(page, 'Send the request');
  await expectText(page, 'Choose a pickup time.');
  await radio(page, '10:00').click();

  await loseNextReply(page, 'create_request');
  await tap(page, 'Send the request');
  await expectText(page, 'This is taking too long');
  await field(page, 'Number of guests').fill('10');
  await field(page, /^Preferences/).fill('Nut allergy');
  await tap(page, 'Send the request');
  await expectText(page, 'Your first request did go through');
  await inspect(page, 'request-earlier');
  await tapAndConfirm(page, 'Replace the request that was sent');
  await expect(heading(page, 'Requested')).toBeVisible();
  await expectText(page, 'Nut allergy');
  expect(await ordersOf(customer)).toMatchObject([
    { state: 'requested', guests: 10, slotStart: { date: '2027-01-17' } },
    { state: 'cancelled', guests: 6 },
  ]);
});

test('bad day: an edit whose reply is lost says what was saved, and Back asks about the rest', async ({
  open,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/orders/${order.id}`);
  await tap(page, 'Change the order');
  await setBeef(page, '1 kg');
  await tap(page, 'Add a product');
  await tap(sheet(page), 'Add Poulet rôti');
  await tap(sheet(page), 'Done');
  await radio(page, 'Sun 17').click();
  await expect(button(page, PAY_EDIT)).toBeDisabled();
  await radio(page, 'Tue 12').click();
  await tap(page, PAY_EDIT);
  await payWith(page, 'lose_reply');
  await expectText(page, 'you will not pay twice');
  await setBeef(page, '2 kg');
  await tap(page, 'Retry');
  await expectText(page, 'Your earlier change went through');
  await expectText(page, 'Currently: 1 kg');
  await inspect(page, 'edit-earlier');

  await page.goBack();
  await tap(sheet(page), 'No, go back');
  await tap(page, PAY_EDIT);
  await loseNextReply(page, 'edit_order');
  await payWith(page, 'approve');
  await expectText(page, 'Bavette: 1 kg → 2 kg');
  expect(await ordersOf(customer)).toMatchObject([
    { lines: [{ grams: 2000 }, { label: 'Poulet rôti', qty: 1 }] },
  ]);
});

test('bad day: proposals and edits say what the shop would refuse, before any card', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const proposal = await propose(shop, await sendRequest(customer, shop));
  await customer.call('accept_proposal', { ...about(proposal), estimateCents: proposal.estimateCents });
  await world.sql('insert into slot_closures (shop_id, date) values ($1, $2)', [
    shop.id,
    proposal.slotStart.date,
  ]);
  const page = await open(customer, `/orders/${proposal.id}`);
  await expectText(page, 'too near, or no longer offered');
  await expect(button(page, PAY)).toBeDisabled();
  await inspect(page, 'proposal-day-closed');
  await radio(page, '16:00').click();
  await tapUnawareOf(page, PAY, () => world.sql('update shops set paused = true'));
  await expectText(page, 'not taking new orders');
  await expect(button(page, PAY)).toBeDisabled();
  expect(await world.paymentsAt(shop)).toEqual([]);

  await world.sql('update shops set paused = false');
  const order = await placeOrder(customer, shop);
  await page.goto(`/orders/${order.id}/edit`);
  await setBeef(page, '10 kg');
  await tapUnawareOf(page, PAY_EDIT, async () => {
    world.clock.advance(8 * HOUR);
    await setProduct(world, shop.beef, 'visible = false');
  });
  await expectText(page, /No longer on sale: Bavette[^]*too near/);
  await expect(sheet(page)).toBeHidden();
  await setBeef(page, '250 g');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(button(page, PAY_EDIT)).toBeEnabled();
});

test('lines differ by their choices, an item names the days that it rules out, and alcohol asks for 18', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const sauerkraut = await addProduct(world, shop.id, {
    name: 'Choucroute',
    unitPriceCents: 900,
    weekdays: [2, 4],
    noticeHours: 48,
  });
  await addProduct(world, shop.id, { name: 'Cidre', unitPriceCents: 500, alcohol: true });
  await setProduct(world, shop.beef, `choices = '[{"options": ["Fine", "Épaisse"]}]'`);
  const page = await open(customer, `/s/${shop.qrSlug}`);
  for (const name of ['Bavette', 'Choucroute', 'Cidre']) await tap(page, `Add ${name}`);
  await tap(page, /^Basket/);
  await radio(page, 'Fine').click();
  await inspect(page, 'basket-choices');
  await tap(page, 'Choose a pickup time');
  await expectText(page, /Choucroute: order 48\sh ahead.\sChoucroute: only on Tuesdays and Thursdays/);
  await expect(radio(page, 'Wed 13')).toBeDisabled();
  await inspect(page, 'slots-ruled-out');
  await radio(page, '10:00').click();
  await expect(main(page)).toContainText(/Thursday 14 January.*Bavette, 50\sg€1\.50Fine/);
  await tap(page, PAY);
  await expectText(page, 'Confirm your age');
  await inspect(page, 'checkout-alcohol');
  await page.getByRole('switch', { name: 'I am 18 or over' }).click();
  await tap(page, PAY);
  await payWith(page, 'approve');

  await tap(page, 'Change the order');
  await tap(page, 'Add a product');
  await tap(sheet(page), 'Add Bavette');
  await tap(sheet(page), 'Done');
  await radio(page, 'Épaisse').click();
  await tap(page, PAY_EDIT);
  await payWith(page, 'approve');
  await expect(heading(page, 'Confirmed')).toBeVisible();
  const [{ id: orderId }] = await ordersOf(customer);
  const { lines } = await customer.call('get_order', { orderId });
  expect(lines.map((line) => line.choices)).toEqual([['Fine'], [], [], ['Épaisse']]);

  await setProduct(world, sauerkraut, `weekdays = '{4}', notice_hours = 72`);
  await page.goto(`/s/${shop.qrSlug}`);
  await tap(page, 'Add Choucroute');
  await tap(page, /^Basket/);
  await tap(page, 'Choose a pickup time');
  await expectText(page, 'Choucroute: it is too late for the slots on offer. Come back in a few days');
});
