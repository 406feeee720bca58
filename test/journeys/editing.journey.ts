import { expect } from '@playwright/test';
import { choose, expectText, payWith, sheet, tap } from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { placeOrder } from '../support/ordering.ts';

test('a customer adds a product to an order, and the timeline says what changed', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/orders/${order.id}/edit`);
  await tap(page, /^Bavette, 500/);
  await choose(page, /^1\skg/);
  await tap(page, 'Add a product');
  await tap(sheet(page), 'Add Poulet rôti');
  await inspect(page, 'edit-adding');
  await tap(sheet(page), 'Done');
  await inspect(page, 'edit-added');
  await choose(page, '10:00');
  await tap(page, 'Change with obligation to pay');
  await payWith(page, 'approve');

  await expectText(page, 'Bavette: 500 g → 1 kg');
  await expectText(page, 'Poulet rôti: 1 piece added');
  await expectText(page, 'Tuesday 12 January at 09:00 → 10:00');
  await page.getByText('1 piece added').scrollIntoViewIfNeeded();
  await inspect(page, 'order-amended');
  expect(await world.paymentsAt(shop)).toMatchObject([
    { status: 'voided' },
    { status: 'authorized', amount: 4830 },
  ]);
});
