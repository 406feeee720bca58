import { HOUR } from '@butcher/server/platform/time/durations';
import { expect } from '@playwright/test';
import {
  addBeef,
  choose,
  expectText,
  field,
  goToCheckout,
  heading,
  main,
  openTab,
  PAY,
  payWith,
  sheet,
  row,
  tap,
  tapAndConfirm,
} from '../support/gestures.ts';
import { inspect, test } from '../support/journey.ts';
import { freeSlots, placeOrder, propose, sendRequest } from '../support/ordering.ts';

test('shop day: ordering again says what changed, and takes five taps with a saved card', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const page = await open(customer, `/s/${shop.qrSlug}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await addBeef(page);
  await openTab(page, 'Family meals');
  await tap(page, 'Add Poulet rôti');
  await goToCheckout(page);
  await tap(page, PAY);
  await payWith(page, 'approve', { save: true });
  await tap(page, 'Send the code to someone');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Maison Vernay.*Pickup code: \d{6}/);
  await tapAndConfirm(page, 'Cancel the order');
  await expect(heading(page, 'Cancelled')).toBeVisible();
  await world.sql('update products set price_per_kg_cents = 3200 where id = $1', [shop.beef]);
  await world.sql('delete from products where id = $1', [shop.chicken]);

  await page.goto('/orders');
  await tap(page, 'Order again');
  await expectText(page, 'removed from the basket: Poulet rôti');
  await expectText(page, 'Last time: €30.00/kg');
  await tap(page, 'Choose a pickup time');
  await choose(page, '10:00');
  await tap(page, PAY);
  await page.frameLocator('iframe').getByRole('button', { name: 'Use my card' }).click();
  await expect(heading(page, 'Confirmed')).toBeVisible();
  expect(await world.paymentsAt(shop)).toMatchObject([
    { status: 'voided' },
    { status: 'authorized', amount: 1840 },
  ]);
});

test('a new slot keeps the hold, and new quantities take another', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(customer, `/orders/${order.id}`);
  await tap(page, 'Change the order');
  await choose(page, '11:00');
  await tap(page, 'Save');
  await expectText(page, 'Today at 11:00');
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized' }]);

  await tap(page, 'Change the order');
  await tap(page, 'More: Bavette');
  await inspect(page, 'edit-order');
  await tap(page, 'Change with obligation to pay');
  await payWith(page, 'approve');
  await expectText(page, 'Quantities changed · €16.50');
  expect(await world.paymentsAt(shop)).toMatchObject([
    { status: 'voided' },
    { status: 'authorized', amount: 1898 },
  ]);
});

test('a request is answered from the catalog and a free line, accepted late and paid', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const page = await open(customer, `/s/${shop.qrSlug}`);
  await tap(page, 'Request a proposal');
  await field(page, 'Your meal').fill('A roast');
  await field(page, 'Number of guests').fill('51');
  await field(page, /^Budget/).fill('40,00 €');
  await tap(page, 'Send the request');
  await expect(page.getByRole('alert')).toContainText([
    'Write at least 10 characters.',
    'At most 50.',
    'Choose a pickup time.',
  ]);
  await inspect(page, 'request');
  await field(page, 'Your meal').fill('A roast for Sunday');
  await field(page, 'Number of guests').fill('6');
  await choose(page, '09:00');
  await tap(page, 'Send the request');
  await expect(heading(page, 'Requested')).toBeVisible();

  const counter = await open(shop.owner, '/counter');
  await tap(counter, /^See 1\snew order/);
  await tap(counter, 'Make a proposal');
  await tap(counter, 'Add from the catalog');
  await tap(counter, 'Add Poulet rôti');
  await inspect(counter, 'proposal-catalog');
  await tap(counter, 'Done');
  await tap(counter, 'Add a free line');
  await field(counter, 'Description').fill('Veau Orloff');
  await field(counter, /^Fixed price/).fill('30');
  await counter.getByRole('checkbox', { name: 'Milk' }).click();
  await inspect(counter, 'proposal-free-line');
  await tap(counter, 'Add the line');
  await expectText(counter, '€2.00 over the budget of €40.00');
  await expect(row(counter, 'Veau Orloff').getByRole('button')).toHaveText(['Edit the line', 'Remove']);
  await inspect(counter, 'proposal');
  await tap(counter, 'Send the proposal');
  await expectText(counter, 'Proposal pending');

  await expectText(page, 'Allergens: milk');
  await inspect(page, 'order-proposed');
  world.clock.advance(2 * HOUR);
  await tap(page, 'Accept · €42.00');
  await choose(page, '16:00');
  await tap(page, PAY);
  await payWith(page, 'approve');
  await expect(main(page)).toContainText(/Confirmed.*Today at 16:00/);
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized', amount: 4830 }]);
});

test('a proposal can be declined, and a request moved, then rejected with a reason', async ({
  open,
  shop,
  customer,
}) => {
  const proposal = await propose(shop, await sendRequest(customer, shop));
  const page = await open(customer, `/orders/${proposal.id}`);
  await tapAndConfirm(page, 'Decline the proposal');
  await expect(heading(page, 'Declined')).toBeVisible();

  const request = await sendRequest(customer, shop, (await freeSlots(customer, shop))[3]);
  await page.goto(`/orders/${request.id}/edit`);
  await choose(page, '16:00');
  await tap(page, 'Save');
  await expectText(page, 'Today at 16:00');

  const counter = await open(shop.owner, `/counter/orders/${request.id}`);
  await tap(counter, 'Reject the request');
  await field(counter, /^Reason/).fill('No game this week');
  await tap(sheet(counter), 'Reject the request');
  await page.goto(`/orders/${request.id}`);
  await expect(main(page)).toContainText(/Declined.*No game this week/);
  await tap(page, 'Make another request');
  await expect(field(page, 'Your meal')).toBeVisible();
});
