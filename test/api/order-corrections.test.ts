import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { fromCatalog, kept, takeOrder, telephoneOrder } from '../support/order-book.ts';
import { about, finalize, pieces, placeOrder, weightsOf } from '../support/ordering.ts';
import { hireStaff } from '../support/shops.ts';

test('a draft that is sent again on other terms undoes nothing', async ({ shop }) => {
  const draft = telephoneOrder(shop);
  const order = await shop.owner.call('take_order', draft);
  const weighed = await shop.owner.call('save_weights', weightsOf(order, 520));
  expect(await shop.owner.call('take_order', { ...draft, time: 'afternoon' })).toEqual(weighed);
});

test('a draft that has waited leaves what colleagues have corrected of its contact', async ({ shop }) => {
  const { contact } = telephoneOrder(shop);
  async function takeFor(typed, seen = contact) {
    const { customerName, customerPhone } = await takeOrder(shop, {
      contact: { ...contact, ...typed, seen },
    });
    return `${customerName}, ${customerPhone}`;
  }
  const asNew = { name: '', phone: '' };

  expect(await takeFor({}, asNew)).toBe('Mme D’Arcy, 06 39 98 12 34');
  expect(await takeFor({ name: 'Mme Darcy' })).toBe('Mme Darcy, 06 39 98 12 34');
  expect(await takeFor({ phone: '06 39 98 00 07' })).toBe('Mme Darcy, 06 39 98 00 07');
  expect(await takeFor({ name: 'Mme Darcie' })).toBe('Mme Darcy, 06 39 98 00 07');
  expect(await takeFor({}, asNew)).toBe('Mme Darcy, 06 39 98 00 07');
});

test('a taken order can be changed back to what it was', async ({ shop }) => {
  const draft = telephoneOrder(shop);
  let order = await shop.owner.call('take_order', draft);
  for (const time of ['afternoon', 'morning', 'afternoon']) {
    order = await shop.owner.call('change_taken_order', { ...draft, ...about(order), time });
    expect(order.halfDay).toBe(time);
  }
});

test('a ready order whose line is to be cut otherwise is to be prepared again', async ({ shop }) => {
  const draft = telephoneOrder(shop);
  const order = await shop.owner.call('mark_ready', about(await shop.owner.call('take_order', draft)));
  const lines = [{ ...kept(order.lines[0]), note: 'En quatre tranches' }];
  const changed = await shop.owner.call('change_taken_order', { ...draft, ...about(order), lines });
  expect(changed.state).toBe('preparing');
});

test('the timeline names whoever heard a spoken consent, and nobody for the customer’s own tap', async ({
  world,
  shop,
  customer,
}) => {
  const staff = await hireStaff(world, shop);
  const addWine = (person, order, consent?) =>
    person.call('change_lines', {
      ...about(order),
      lines: [...order.lines.map((line) => kept(line)), fromCatalog(pieces(shop.wine, 1))],
      consent,
    });
  const accept = (person, { id, proposedChange }, how) =>
    person.call('answer_change', { orderId: id, amendmentId: proposedChange.id, accepts: true, ...how });

  let order = await addWine(staff, await placeOrder(customer, shop), 'counter');
  order = await accept(staff, await addWine(shop.owner, order), { side: 'shop', consent: 'telephone' });
  order = await accept(customer, await addWine(staff, order), { side: 'customer' });
  expect(order.events.filter(({ type }) => type === 'edited')).toMatchObject([
    { consent: 'counter', note: 'Karim Saïdi' },
    { consent: 'telephone', note: 'Karim Saïdi' },
    { consent: 'app', note: null },
  ]);
});

test('a supplement is waived or left at the till, and the order marked ready, in one step', async ({
  shop,
  customer,
}) => {
  for (const action of ['waive_supplement', 'leave_at_till'] as const) {
    const order = await finalize(shop, await placeOrder(customer, shop), 700);
    expect(await shop.owner.call(action, { ...about(order), markReady: true })).toMatchObject({
      state: 'ready',
      payment: { paidCents: 1725 },
    });
  }
});
