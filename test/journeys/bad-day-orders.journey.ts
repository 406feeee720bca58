import { DAY, HOUR, MINUTE } from '@butcher/server/platform/time/durations';
import { expect } from '@playwright/test';
import {
  button,
  expectText,
  field,
  heading,
  main,
  payWith,
  sheet,
  tap,
  tapAndConfirm,
  text,
} from '../support/gestures.ts';
import { cutOff } from '../support/interference.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { loseEveryReply } from '../support/network.ts';
import {
  about,
  finalize,
  freeSlots,
  guests,
  makeReady,
  pieces,
  placeOrder,
  propose,
  sendRequest,
} from '../support/ordering.ts';
import { tapToPrint } from '../support/printing.ts';
import { bounceRefund, refund } from '../support/refunds.ts';
import { addProduct } from '../support/shops.ts';

test('bad day: what is said of the money follows the payment', async ({ open, world, shop, customer }) => {
  const waived = await shop.owner.call(
    'waive_supplement',
    about(await finalize(shop, await placeOrder(customer, shop), 900)),
  );
  const page = await open(customer, '/orders');

  await test.step('the list gives what was paid, less refunds', async () => {
    await expect(button(page, /No\. 1 /)).toContainText('Paid: €17.25');
    await refund(shop, waived, 225);
    await expect(button(page, /No\. 1 /)).toContainText('Paid: €15.00 after a refund');
    await refund(shop, waived, 100);
    await bounceRefund(world, waived, 100);
    await expect(button(page, /No\. 1 /)).toContainText('Refund rejected');
  });

  await test.step('a rejected refund is not under way', async () => {
    await page.goto(`/orders/${waived.id}`);
    await expect(main(page)).toContainText(
      'Refunded€2.25Still to be refunded€1.00The bank rejected the refund.',
    );
    await expect(main(page)).not.toContainText('under way');
  });

  await test.step('an unpaid proposal holds nothing, and has a real deadline', async () => {
    const proposal = await propose(shop, await sendRequest(customer, shop));
    await world.pass(47 * HOUR);
    await page.goto(`/orders/${proposal.id}`);
    await expectText(page, /If you do not answer by today at 06:0\d/);
    await expect(main(page)).toContainText('To be held on your card€48.30');
    await inspect(page, 'proposal-deadline');
  });

  const order = await placeOrder(customer, shop, { slotStart: (await freeSlots(customer, shop))[4] });
  await test.step('a declined edit holds nothing more', async () => {
    await page.goto(`/orders/${order.id}/edit`);
    await tap(page, 'More: Bavette');
    await tap(page, 'Change with obligation to pay');
    await payWith(page, 'decline');
    await expectText(page, /declined/);
    await expectText(page, 'To be held on your card');
    await expect(text(page, 'Authorization on your card')).toHaveCount(0);
    page.once('dialog', (leaving) => leaving.accept());
  });

  await test.step('a charge that the bank has not answered may yet go through', async () => {
    cutOff(world.gateway, 'capture');
    cutOff(world.gateway, 'lookup');
    await finalize(shop, order, 500);
    await shop.owner.call('cancel_order', { orderId: order.id, side: 'shop', reason: 'No more beef' });
    await page.goto(`/orders/${order.id}`);
    await expectText(page, 'If it goes through, it will be refunded.');
    await expect(main(page)).not.toContainText('Nothing was charged');
  });
  await tap(page, 'Back');
  await expect(button(page, /No\. 3 /)).toContainText('Waiting for the bank');
  await inspect(page, 'orders-money');
});

test('bad day: a hold that ends too soon is flagged, and its price is never a supplement', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop, { slotStart: (await freeSlots(customer, shop)).at(-1) });
  const counter = await open(shop.owner, '/counter', TABLET);
  await tap(counter, /Weigh by Tuesday 19 January at 06:0/);
  await expectText(counter, /Weigh and charge by Tuesday 19 January/);
  await expectText(await tapToPrint(counter, 'Print the bag ticket'), 'Held on the card, not charged yet.');

  await tap(counter, 'Start preparing');
  await expectText(counter, /^Preparing$/);
  await world.pass(7 * DAY + MINUTE);
  const phone = await open(customer, `/orders/${order.id}`);
  await expectText(phone, 'Enter your card again: €17.25 will be held');
  await expectText(counter, 'the customer is asked to enter it again');
  await expectText(await tapToPrint(counter, 'Print the bag ticket'), /^Not paid/);

  await field(counter, 'Weight: Bavette').fill('520');
  await tapAndConfirm(counter, 'Confirm the weights', 'Ask for payment');
  await expectText(phone, 'which leaves €15.60 to pay');
  await expectText(counter, 'the customer has €15.60 to pay');
  for (const page of [phone, counter]) await expect(main(page)).not.toContainText(/supplement/i);
  await inspect(phone, 'hold-lapsed');
  await tap(counter, 'Waive €15.60');
  await expect(button(sheet(counter), 'Waive €15.60 and charge nothing')).toBeVisible();
  await inspect(counter, 'hold-lapsed-tablet');
});

test('bad day: a half-written proposal outlasts a new time, a colleague and a lost reply', async ({
  open,
  shop,
  customer,
}) => {
  const request = await sendRequest(customer, shop);
  const page = await open(shop.owner, `/counter/orders/${request.id}`);
  await tap(page, 'Make a proposal');
  await expect(main(page)).toContainText(/Odette MartinMonday 18 January/);
  await tap(page, 'Add a free line');
  await field(page, 'Description').fill('Gigot');
  await field(page, /^Fixed price/).fill('4');
  await tap(page, 'Add the line');
  await tap(page, 'Edit the line');
  await expect(field(page, /^Fixed price/)).toHaveValue('4.00');
  await field(page, /^Fixed price/).fill('45');
  await tap(page, 'Save the line');
  await field(page, /^A note/).fill('An hour in the oven');

  const slotStart = (await freeSlots(customer, shop))[2];
  const { order: moved } = await customer.call('edit_order', { ...about(request), slotStart });
  await expectText(page, 'The customer has moved the pickup to today at 10:00.');
  await inspect(page, 'proposal-moved');
  await propose(shop, moved);
  await expectText(page, /has just changed the proposal: Rôti de veau Orloff/);
  await tap(page, 'Keep mine');

  await loseEveryReply(page, 'send_proposal');
  await tap(page, 'Send the proposal');
  await expect(button(page, 'Revise the proposal')).toBeVisible();
  expect(await customer.call('get_order', about(request))).toMatchObject({
    lines: [{ label: 'Gigot', estimateCents: 4500 }],
    proposalNote: 'An hour in the oven',
  });
});

test('bad day: an old open order stays in sight, and so does what became of it', async ({
  open,
  shop,
  customer,
}) => {
  const [cancelled, started] = [await placeOrder(customer, shop), await placeOrder(customer, shop)];
  for (let count = 0; count < 20; count++) {
    await shop.owner.call('reject_request', {
      ...about(await sendRequest(customer, shop)),
      reason: 'No game',
    });
  }
  const page = await open(customer, '/orders');
  await expect(main(page)).toContainText(/Current.*No\. 2.*No\. 1.*Past/);

  await tap(page, new RegExp(`No\\. ${cancelled.number} `));
  await tapAndConfirm(page, 'Cancel the order');
  await expect(heading(page, 'Cancelled')).toBeInViewport();

  await page.goto(`/orders/${started.id}`);
  await tap(page, 'Cancel the order');
  await shop.owner.call('start_preparing', about(started));
  await expect(page.getByText(/^The butcher has started/)).toBeInViewport();

  const counter = await open(shop.owner, `/counter/orders/${started.id}`, {
    viewport: { width: 390, height: 600 },
  });
  await tap(counter, 'Cancel the order');
  await field(counter, /^Reason/).fill('No more beef');
  await tap(sheet(counter), 'Cancel the order');
  await expect(text(counter, /^Cancelled$/)).toBeInViewport();
});

test('choices follow a line from the proposal to the ticket, and alcohol asks for an age', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const choices = [{ options: ['Fines', 'Épaisses'] }, { options: ['Sous vide'] }];
  const ham = await addProduct(world, shop.id, {
    name: 'Jambon',
    unitPriceCents: 300,
    family: 'Porc',
    choices,
  });
  const wine = await addProduct(world, shop.id, {
    name: 'Morgon',
    unitPriceCents: 1150,
    family: 'Cave',
    alcohol: true,
  });
  const lines = [{ ...pieces(ham, 4), choices: ['Fines'] }, pieces(wine, 1), guests(shop.box, 3)];
  const request = await sendRequest(customer, shop);
  await shop.owner.call('send_proposal', {
    ...about(request),
    lines: lines.map((line) => ({ source: 'catalog', ...line })),
  });

  const page = await open(shop.owner, `/counter/orders/${request.id}`);
  await tap(page, 'Revise the proposal');
  await page.getByRole('checkbox', { name: 'Sous vide' }).click();
  await tap(page, 'Send the proposal');
  await expect(button(page, 'Revise the proposal')).toBeVisible();
  await expectText(page, 'Fines, Sous vide');

  const order = await placeOrder(customer, shop, { lines });
  await tap(page, 'Back');
  await expectText(page, /Jambon \(4\spieces, Fines\)/);
  await tap(page, 'Cutting list');
  await expect(main(page)).toContainText(/CaveMorgon.*PorcJambon.*4\spieces.*Fines.*Other productsColis/);
  await inspect(page, 'cutting-list-families');
  const list = await tapToPrint(page, 'Print the list');
  await expect(list.getByRole('heading', { level: 2 })).toHaveText(['Cave', 'Porc', 'Other products']);

  await makeReady(shop, order);
  await page.goto(`/counter/orders/${order.id}`);
  await expectText(page, 'Alcohol: check that the customer is 18 or over.');
  await inspect(page, 'handover-alcohol');
  const ticket = await tapToPrint(page, 'Print the bag ticket');
  await expect(ticket.getByRole('article')).toContainText(/JambonFines.*18 or over.*Paid online/s);
});
