import { expect } from '@playwright/test';
import { button, expectText, field, main, payWith, sheet, tap, tapAndConfirm } from '../support/gestures.ts';
import { TABLET, test } from '../support/journey.ts';
import { about, finalize, grams, makeReady, placeOrder } from '../support/ordering.ts';

const orderPork = (customer, shop) => placeOrder(customer, shop, { lines: [grams(shop.pork, 750)] });

test('check 6: a weight giving €16.10 is captured and the order can be marked ready', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await orderPork(customer, shop);
  const page = await open(shop.owner, `/counter/orders/${order.id}`, TABLET);
  await field(page, 'Weight: Rôti de porc').fill('805');
  await tapAndConfirm(page, 'Confirm the weights', 'Charge €16.10');
  await tap(page, 'Mark ready');
  await expect(field(page, 'Customer’s pickup code')).toBeVisible();
  expect(await world.paymentsAt(shop)).toMatchObject([
    { status: 'submitted_for_settlement', amount: 1725, captured: 1610 },
  ]);
});

test('check 7: a weight giving €19.00 asks for €1.75 and blocks ready', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await orderPork(customer, shop);
  const phone = await open(customer, `/orders/${order.id}`);
  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await field(page, 'Weight: Rôti de porc').fill('0,950');
  await tapAndConfirm(page, 'Confirm the weights', 'Ask for the supplement');
  await expectText(page, 'A supplement of €1.75 awaits the customer’s approval');
  await expect(button(page, 'Mark ready')).toBeDisabled();
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized', captured: 0 }]);

  await tap(phone, 'Approve and pay €1.75');
  await payWith(phone, 'approve');
  await expect(button(page, 'Mark ready')).toBeEnabled();
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1725 }, { kind: 'sale', captured: 175 }]);
});

test('check 9: a wrong pickup code is rejected and the right one sets collected', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  await makeReady(shop, order);
  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await field(page, 'Customer’s pickup code').fill(order.pickupCode === '111111' ? '222222' : '111111');
  await tap(page, 'Hand over the order');
  await expectText(page, 'That is not the right pickup code.');
  expect((await customer.call('get_order', about(order))).state).toBe('ready');

  await field(page, 'Customer’s pickup code').fill(order.pickupCode);
  await tap(page, 'Hand over the order');
  await expectText(page, /^Collected$/);
  expect((await customer.call('get_order', about(order))).state).toBe('collected');
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1500, refunded: 0 }]);
});

test('a refused supplement is cut down, after a query about an odd weight', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await tapAndConfirm(await open(customer, `/orders/${order.id}`), 'Refuse the supplement');
  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await expectText(page, 'The customer refused the supplement of €3.75');
  await field(page, 'Weight: Bavette').fill('56');
  await tap(page, 'Confirm the weights');
  await expect(sheet(page)).toContainText('Are you sure?');
  await tap(page, 'No, go back');
  await field(page, 'Weight: Bavette').fill('560');
  await tapAndConfirm(page, 'Confirm the weights', 'Charge €16.80');
  await expect.poll(() => world.paymentsAt(shop)).toMatchObject([{ captured: 1680 }]);
});

test('the butcher refunds a part, then cancels with a reason', async ({ open, world, shop, customer }) => {
  const order = await makeReady(shop, await placeOrder(customer, shop));
  const phone = await open(customer, `/orders/${order.id}`);
  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await tap(page, 'Make a refund');
  await field(page, 'Amount to refund').fill('2,555');
  await field(page, /^Reason/).fill('Weighed with the paper');
  await tap(sheet(page), 'Close');
  await tap(sheet(page), 'No, go back');
  await tap(page, 'Refund');
  await expectText(page, 'Too many digits after the decimal point.');
  await field(page, 'Amount to refund').fill('2,5');
  await tap(page, 'Refund');
  await expect(main(phone)).toContainText('Refunded€2.50');

  await tap(page, 'Cancel the order');
  await field(page, /^Reason/).fill('The cold room failed');
  await tap(sheet(page), 'Cancel the order');
  await expect(main(phone)).toContainText(/Cancelled.*The cold room failed.*Refunded€15\.00/);
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1500, refunded: 1500 }]);
});
