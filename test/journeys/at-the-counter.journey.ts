import { expect } from '@playwright/test';
import {
  button,
  doubleTap,
  expectText,
  field,
  heading,
  main,
  sheet,
  tap,
  tapAndConfirm,
  text,
} from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { loseReply } from '../support/network.ts';
import { fromCatalog, kept, takeOrder } from '../support/order-book.ts';
import {
  about,
  atCounter,
  finalize,
  grams,
  orderOf,
  pieces,
  placeOrder,
  prepareCheckout,
  weightsOf,
} from '../support/ordering.ts';
import { readQrCode } from '../support/qr-codes.ts';
import { addProduct, hireStaff } from '../support/shops.ts';
import { book, planFeast } from '../support/special-days.ts';

async function addLine(page, typed, measure, quantity) {
  const search = page.getByLabel('Product, code or free text').first();
  await search.fill(typed);
  await search.press('Enter');
  await field(sheet(page), measure).fill(quantity);
  await tap(sheet(page), 'Add the line');
}

test('order book: a telephone order is prepared without a weight, and handed over against its amount', async ({
  open,
  shop,
}) => {
  const lines = [fromCatalog(grams(shop.beef, 500)), { source: 'free', label: 'Rôti pour 6' }];
  const order = await takeOrder(shop, { date: '2027-01-12', lines });
  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await expect(main(page)).toContainText(
    /Today, in the morning.*TO PAY about\s€15\.00 \+\s1\spriced\sat\sthe\still.*Sonner à l’arrière/,
  );
  await expect(button(page, /06 39 98 12 34/)).toBeVisible();
  await expect(main(page)).not.toContainText(/Chat|Remind|Block|€0\.00|card/);
  await inspect(page, 'telephone-order');

  await test.step('a double tap marks it ready, and no more', async () => {
    await doubleTap(page, 'Mark ready');
    await tap(page, 'Note the bag’s place');
    await field(page, 'Place in the cold room').fill('B3');
    await tap(sheet(page), 'Save');
    await expect(button(page, 'Bag: B3')).toBeVisible();
    expect(await atCounter(shop, order)).toMatchObject({ state: 'ready', bagPlace: 'B3' });
  });

  await test.step('a colleague weighs it under the open question', async () => {
    await page.reload();
    await tap(page, 'Hand over the order');
    await expectText(sheet(page), 'Hand over to Mme D’Arcy?');
    await inspect(page, 'telephone-handover');
    await shop.owner.call('save_weights', weightsOf(await atCounter(shop, order), 600));
    await tap(sheet(page), 'Review the order');
  });

  await test.step('signing out asks first while a weight is not sent', async () => {
    await page.route('/api/save_weights', () => undefined);
    await tap(page, 'Enter the weights');
    await field(page, 'Weight: Bavette').fill('550');
    await page.goto('/account');
    await tap(page, 'Sign out');
    await expectText(sheet(page), /not been sent yet:\s• the latest weights$/);
    await page.unroute('/api/save_weights');
    await page.goto(`/counter/orders/${order.id}`);
  });

  await tap(page, 'Hand over the order');
  await expectText(sheet(page), 'TO PAY about €16.50');
  await loseReply(page, 'collect_order');
  await tap(sheet(page), 'Hand over the order');
  await expectText(page, 'AT THE TILL about €16.50');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await atCounter(shop, order)).toMatchObject({
    state: 'collected',
    receipts: [],
    payment: { tillCents: 1650 },
  });
});

test('order book: a missing cut is replaced once the customer has agreed', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await addProduct(world, shop.id, { name: 'Paupiette', unitPriceCents: 450, allergens: ['gluten'] });
  const order = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), pieces(shop.chicken, 3)] });
  const phone = await open(customer, `/orders/${order.id}`);
  const counter = await open(shop.owner, `/counter/orders/${order.id}`, TABLET);
  await counter.getByRole('checkbox', { name: 'Unavailable: Bavette' }).click();
  await expectText(counter, 'the customer wants to be asked');
  await inspect(counter, 'missing-cut');

  await test.step('the customer declines', async () => {
    await tap(counter, 'Replace: Bavette');
    await addLine(counter, 'paup', 'Number of pieces', '4');
    await expectText(counter, 'Replaces Bavette');
    await tap(counter, 'Ask for their consent');
    await expect(phone.getByRole('group', { name: 'The butcher proposes' })).toContainText(
      /Paupiette€18\.00.*Allergens: gluten.*In place ofBavette.*New estimate€54\.00/,
    );
    await inspect(phone, 'change-to-approve');
    await inspect(counter, 'awaiting-consent');
    await tapAndConfirm(phone, 'Decline the change');
    await expectText(counter, 'The customer declined the change');
  });

  await test.step('the customer accepts another', async () => {
    await tap(counter, 'Replace: Bavette');
    await addLine(counter, 'porc', 'Weight', '600');
    await tap(counter, 'Ask for their consent');
    await tap(phone, 'Accept the change');
    await expect(field(counter, 'Weight: Rôti de porc')).toBeVisible();
    await expectText(counter, 'Total so far');
    await expectText(phone, 'With your consent, given in the app.');
  });

  await test.step('staff hear the answer to an addition', async () => {
    await tap(counter, 'Replace, add or give fewer');
    await addLine(counter, 'paup', 'Number of pieces', '1');
    await tap(counter, 'Ask for their consent');
    await tapAndConfirm(counter, 'The customer agrees', 'Agreed by telephone');
    await expectText(counter, 'With the customer’s consent, given by telephone.');
    await expectText(counter, /^Recorded by \w/);
    await expectText(phone, /The butcher has changed your order\.\sPaupiette: 1\spiece added/);
  });
  expect((await atCounter(shop, order)).lines.map(({ label }) => label)).toEqual([
    'Poulet rôti',
    'Rôti de porc',
    'Paupiette',
  ]);
});

test('order book: changes that need no answer, past a colleague’s change and a lost reply', async ({
  open,
  world,
  shop,
  customer,
}) => {
  await addProduct(world, shop.id, { name: 'Onglet', pricePerKgCents: 3200, allergens: [] });
  const checkout = await prepareCheckout(customer, shop, {
    lines: [grams(shop.beef, 500), pieces(shop.chicken, 4)],
  });
  const order = orderOf(await customer.call('create_order', { ...checkout, ifMissing: 'similar' }));
  const page = await open(shop.owner, `/counter/orders/${order.id}/lines`);

  await tap(page, 'Remove Bavette');
  await expectText(page, 'Giving less needs no consent');
  await shop.owner.call('change_lines', {
    ...about(order),
    lines: [kept(order.lines[0]), kept(order.lines[1], 3)],
  });
  await expectText(page, 'Your change is not saved.');
  await tap(page, 'Start from the order as it is now');

  await tap(page, /^Poulet rôti/);
  await field(sheet(page), 'Number of pieces').fill('2');
  await tap(sheet(page), 'Save the line');
  await tap(page, 'Remove Bavette');
  await addLine(page, 'ongl', 'Weight', '600');
  await expectText(page, 'costs at most 15% more');
  await inspect(page, 'changing-lines');
  await tap(page, /^Onglet/);
  await field(sheet(page), 'Weight').fill('500');
  await tap(sheet(page), 'Save the line');
  await expectText(page, 'accepted beforehand');

  await loseReply(page, 'change_lines');
  await tap(page, 'Save the change');
  await expectText(page, 'given at checkout for a similar product');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await atCounter(shop, order)).lines).toMatchObject([{ qty: 2 }, { label: 'Onglet', grams: 500 }]);
});

test('order book: an excess is left due at the till, and the order leaves without its code', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  await finalize(shop, order, 700);
  const refused = await finalize(shop, await placeOrder(customer, shop), 700);
  await customer.call('refuse_supplement', about(refused));
  const phone = await open(customer, `/orders/${order.id}`);
  const counter = await open(await hireStaff(world, shop), `/counter/orders/${order.id}`);

  await tapAndConfirm(counter, 'Leave €3.75 due at the till', 'Charge €17.25, with €3.75 due at the till');
  await expectText(counter, 'TO PAY €3.75');
  await expectText(phone, '€3.75 to pay at the till when you collect. You can still refuse');
  await expect(heading(phone, 'Ready')).toBeVisible();
  await inspect(phone, 'ready-with-excess');
  await phone.context().setOffline(true);
  expect(await readQrCode(phone, 'QR code to show at the counter')).toBe(order.pickupCode);

  await test.step('only once the owner allows it', async () => {
    await expect(button(counter, 'Hand over without the code')).toHaveCount(0);
    const rule = (await open(shop.owner, '/counter/shop')).getByRole('switch', { name: /without the code/ });
    await rule.click();
    await expect(rule).toBeChecked();
    await counter.reload();
    await expect(button(counter, 'Hand over without the code')).toBeVisible();
    await inspect(counter, 'handover-with-excess');
    await tapAndConfirm(counter, 'Hand over without the code');
    await expectText(counter, 'Handed over by Karim Saïdi.');
  });

  await test.step('what a customer has refused is not left at the till, but less can be', async () => {
    await counter.goto(`/counter/orders/${refused.id}`);
    await field(counter, 'Weight: Bavette').fill('710');
    await tap(counter, 'Confirm the weights');
    await expect(button(sheet(counter), 'Ask for the supplement')).toBeEnabled();
    await expect(text(counter, /at the till/)).toHaveCount(0);
    await tap(counter, 'No, go back');
    await field(counter, 'Weight: Bavette').fill('650');
    await tap(counter, 'Confirm the weights');
    await expect(button(sheet(counter), 'Ask for the supplement')).toBeEnabled();
    await inspect(counter, 'over-the-hold');
    await counter.getByRole('switch', { name: 'Mark ready at the same time' }).click();
    await tap(sheet(counter), 'Charge €17.25, with €2.25 due at the till');
    await expectText(counter, 'TO PAY €2.25');
    await expect(button(counter, 'Mark ready')).toBeEnabled();
  });
  await expect.poll(() => world.paymentsAt(shop)).toMatchObject([{ captured: 1725 }, { captured: 1725 }]);
});

test('order book: a customer’s order that goes to the till keeps its code and the weight typed', async ({
  open,
  shop,
  customer,
}) => {
  await planFeast(shop);
  const order = await book(customer, shop, { card: 'later_decline' });
  const page = await open(shop.owner, `/counter/orders/${order.id}`, TABLET);
  await expectText(page, 'To be held: €17.25');
  await field(page, 'Weight: Bavette').fill('520');
  await tapAndConfirm(page, 'Confirm the weights', 'Charge €15.60');
  await expectText(page, 'Card hold failed');
  await expect(text(page, /The weighing was closed/)).toHaveCount(0);
  await tapAndConfirm(page, 'Leave due at the till');
  await expectText(page, 'TO PAY €15.60');
  await inspect(page, 'left-at-the-till');
  await tap(page, 'Mark ready');
  await field(page, 'Customer’s pickup code').fill(order.pickupCode);
  await tap(page, 'Hand over the order');
  await expectText(page, 'AT THE TILL €15.60');
});
