import { expect } from '@playwright/test';
import { button, expectText, field, main, sheet, tap, tapAndConfirm, text } from '../support/gestures.ts';
import { inspect, TABLET, test } from '../support/journey.ts';
import { loseReply } from '../support/network.ts';
import {
  about,
  atCounter,
  enterCard,
  finalize,
  grams,
  paySupplement,
  placeOrder,
  weightsOf,
} from '../support/ordering.ts';
import { dropHolds } from '../support/refunds.ts';
import { hireStaff } from '../support/shops.ts';

const beef = (page) => field(page, 'Weight: Bavette');
const pork = (page) => field(page, 'Weight: Rôti de porc');
const unavailable = (page, label) => page.getByRole('checkbox', { name: `Unavailable: ${label}` });
const COLLEAGUE = /A colleague has just changed/;

/** An estimate of €30.00 and a hold of €34.50. */
const orderBoth = (customer, shop) =>
  placeOrder(customer, shop, { lines: [grams(shop.beef, 500), grams(shop.pork, 750)] });
const saveAsColleague = async (shop, order, ...weights) =>
  shop.owner.call('save_weights', weightsOf(await atCounter(shop, order), ...weights));
const expectStored = (shop, order, weights) =>
  expect
    .poll(async () =>
      (await atCounter(shop, order)).lines.map((line) =>
        line.unavailable ? 'unavailable' : line.finalGrams,
      ),
    )
    .toEqual(weights);

async function enter(weight, typed) {
  await weight.fill(typed);
  await weight.blur();
}

test('bad day: two people weigh one order, and each is told of the other’s changes', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await orderBoth(customer, shop);
  const tablet = await open(shop.owner, `/counter/orders/${order.id}`, TABLET);
  const phone = await open(await hireStaff(world, shop), `/counter/orders/${order.id}`);

  await test.step('a line that is ticked and unticked', async () => {
    await unavailable(phone, 'Rôti de porc').click();
    await expect(unavailable(tablet, 'Rôti de porc')).toBeChecked();
    await unavailable(tablet, 'Rôti de porc').click();
    await expectText(phone, 'Rôti de porc: no weight instead of “unavailable”.');
    await expect(unavailable(phone, 'Rôti de porc')).not.toBeChecked();
    await inspect(phone, 'weighing-overtaken');
    await enter(pork(phone), '750');
    await expect(text(phone, COLLEAGUE)).toHaveCount(0);
  });

  await test.step('a weight that is put back', async () => {
    await enter(beef(phone), '480');
    await expect(beef(tablet)).toHaveValue('480');
    await enter(beef(tablet), '560');
    await expectText(phone, 'Bavette: 560 g instead of 480 g.');
    await enter(beef(phone), '480');
    await expect(beef(tablet)).toHaveValue('480');
  });

  await tap(tablet, 'Confirm the weights');
  await expect(sheet(tablet)).toContainText('Bavette: 480 g instead of 560 g.');
  await inspect(tablet, 'weighing-overtaken-tablet');
  await tap(sheet(tablet), 'Charge €29.40');
  await expect.poll(() => world.paymentsAt(shop)).toMatchObject([{ captured: 2940 }]);
});

test('bad day: nothing changes under a finger that is typing or about to charge', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await placeOrder(customer, shop);
  const page = await open(await hireStaff(world, shop), `/counter/orders/${order.id}`);

  await test.step('a colleague’s weight stops the typing', async () => {
    await beef(page).pressSequentially('52');
    await saveAsColleague(shop, order, 480);
    await expectText(page, COLLEAGUE);
    await page.keyboard.type('0');
    await expect(beef(page)).toHaveValue('480');
  });

  await test.step('a colleague’s change takes the question back', async () => {
    await tap(page, 'Confirm the weights');
    await expect(button(sheet(page), 'Charge €14.40')).toBeEnabled();
    await saveAsColleague(shop, order, 'unavailable');
    await expect(sheet(page)).toContainText('You have confirmed nothing');
    await expect(button(sheet(page), /Charge|Cancel/)).toHaveCount(0);
    await tap(sheet(page), 'Review the weights');
  });

  await test.step('a person’s own quick changes are nobody else’s', async () => {
    await unavailable(page, 'Bavette').click();
    await beef(page).fill('200');
    await unavailable(page, 'Bavette').click();
    await expect(text(page, 'Not saved')).toHaveCount(0);
    await expectStored(shop, order, ['unavailable']);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'authorized', captured: 0 }]);
});

test('bad day: a weight trimmed under an open supplement is kept, and is what gets charged', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await orderBoth(customer, shop), 800, 900);
  const buyer = await open(customer, `/orders/${order.id}`);
  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await expect(button(buyer, 'Approve and pay €7.50')).toBeVisible();
  await tap(page, 'Waive €7.50');
  await expect(sheet(page)).toContainText('You give up €7.50. The customer’s card will be charged €34.50.');
  await tap(sheet(page), 'No, go back');

  await test.step('the old supplement can be neither waived nor paid', async () => {
    await beef(page).fill('700');
    await expect(page.getByRole('button', { name: /^Waive/, disabled: false })).toHaveCount(0);
    await expectText(buyer, 'there is nothing to pay for now');
    await expect(button(buyer, /^Approve/)).toBeHidden();
  });

  await page.reload();
  await expect(beef(page)).toHaveValue('700');
  await saveAsColleague(shop, order, 700, 750);
  await expect(pork(page)).toHaveValue('750');
  await tap(page, 'Confirm the weights');
  await inspect(page, 'weighing-over-the-hold');
  await tap(sheet(page), 'Waive €1.50 and charge €34.50');
  await expect(main(buyer)).toContainText('Final total€36.00Waived by the shop€1.50Charged€34.50');
  expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 3450 }]);
});

test('bad day: weights typed offline, or left by Back or a reload, reach the server', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await orderBoth(customer, shop);
  const page = await open(shop.owner, '/counter');
  await tap(page, /Odette Martin/);

  await test.step('offline', async () => {
    await expect(beef(page)).toBeVisible();
    await page.context().setOffline(true);
    await enter(beef(page), '505');
    await expectText(page, 'Not saved');
    await inspect(page, 'weighing-offline');
    await tap(page, 'Back');
    await expectText(page, 'Weights not saved');
    await page.context().setOffline(false);
    await expectStored(shop, order, [505, null]);
    await expect(text(page, 'Weights not saved')).toHaveCount(0);
  });

  await test.step('the browser’s Back, then a reload', async () => {
    await tap(page, /Odette Martin/);
    await pork(page).fill('200');
    await page.goBack();
    await expectStored(shop, order, [505, 200]);
    await tap(page, /Odette Martin/);
    await pork(page).fill('300');
    await page.reload();
    await expectStored(shop, order, [505, 300]);
  });

  await test.step('a lost reply', async () => {
    await loseReply(page, 'save_weights');
    await enter(pork(page), '740');
    await expectStored(shop, order, [505, 740]);
    await enter(pork(page), '760');
    await expectStored(shop, order, [505, 760]);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  await test.step('an entry that never arrived, whose correction a colleague enters too', async () => {
    await page.route('/api/save_weights', (route) => route.fulfill({ status: 503 }));
    await enter(beef(page), '550');
    await expect(page.getByRole('alert')).toHaveCount(1);
    await enter(beef(page), '510');
    await saveAsColleague(shop, order, 510);
    await page.unroute('/api/save_weights');
    await expect(text(page, 'Not saved')).toHaveCount(0);
  });

  await tapAndConfirm(page, 'Confirm the weights', 'Charge €30.50');
  await expect.poll(() => world.paymentsAt(shop)).toMatchObject([{ captured: 3050 }]);
});

test('bad day: a trim that the customer’s payment outran is reported', async ({ open, shop, customer }) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await expect(beef(page)).toHaveValue('700');
  await page.context().setOffline(true);
  await enter(beef(page), '560');
  await paySupplement(customer, order);
  await page.context().setOffline(false);
  await expectText(page, /closed without your entry.\sBavette: 700\sg instead of 560\sg/);
  await tap(page, 'Understood');
  await tap(page, 'Back');
  await expect(button(page, /Odette Martin/)).not.toContainText('Weights not saved');
});

test('bad day: a hold lost after its excess went to the till waives only what is asked', async ({
  open,
  world,
  shop,
  customer,
}) => {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await dropHolds(world, shop);
  await shop.owner.call('leave_at_till', about(order));
  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await expectText(page, 'the customer has €17.25 to pay. Another €3.75 is due at the till.');
  await tap(page, /^Leave €21\.00/);
  await expect(sheet(page)).toContainText('€21.00');
  await tap(sheet(page), 'No, go back');
  await tapAndConfirm(page, 'Waive €17.25', 'Waive €17.25 and charge nothing');
  await expect
    .poll(() => atCounter(shop, order))
    .toMatchObject({ waivedCents: 1725, payment: { tillCents: 375 } });
});

test('bad day: a weight waits until the customer’s edit has been read', async ({ open, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const page = await open(shop.owner, `/counter/orders/${order.id}`);
  await expect.poll(async () => (await atCounter(shop, order)).seen).toBe(true);
  await beef(page).pressSequentially('5');
  const lines = [{ lineId: order.lines[0].id, quantity: 1000 }];
  await customer.call('edit_order', {
    ...about(order),
    lines,
    payment: await enterCard(customer, shop, 3450),
  });
  await expect(button(page, 'Seen')).toBeVisible();
  await page.keyboard.type('20', { delay: 100 });
  await beef(page).blur();
  await expect(button(page, 'Confirm the weights')).toBeDisabled();
  await expectStored(shop, order, [null]);
  await tap(page, 'Seen');
  await expectStored(shop, order, [520]);
});
