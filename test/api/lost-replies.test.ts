import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { cutOff } from '../support/interference.ts';
import { about, enterCard, freeSlots, placeOrder, prepareCheckout } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { openShop } from '../support/shops.ts';

test('a checkout whose answer never came can be looked for, by its own customer', async ({
  world,
  shop,
  customer,
}) => {
  const checkout = await prepareCheckout(customer, shop, { card: 'lose_reply' });
  expect(await customer.call('get_checkout', checkout)).toEqual({ status: 'none' });
  await codeOf(customer.call('create_order', checkout));
  const restore = cutOff(world.gateway, 'authorize');
  expect(await customer.call('get_checkout', checkout)).toEqual({ status: 'pending' });
  restore();
  expect(await customer.call('get_checkout', checkout)).toMatchObject({
    order: { number: 1, state: 'paid' },
  });
  expect(await (await signUp(world)).call('get_checkout', checkout)).toEqual({ status: 'none' });
  expect(await world.paymentsAt(shop)).toHaveLength(1);
});

test('a request sent again with more guests says that the first went through', async ({ shop, customer }) => {
  const [slotStart] = await freeSlots(customer, shop);
  const request = {
    draftId: randomUUID(),
    shopId: shop.id,
    slotStart,
    requestText: 'A Sunday lunch',
    guests: 6,
  };
  const { id: orderId } = await customer.call('create_request', request);
  expect((await customer.call('create_request', request)).id).toBe(orderId);
  await expect(
    customer.call('create_request', { ...request, guests: 10, preferences: 'No nuts' }),
  ).rejects.toMatchObject({ code: 'already_ordered', details: { orderId } });
});

test('an edit sent again for 2 kg says that the first, for 1 kg, stands', async ({ shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const payment = await enterCard(customer, shop, 3450, { card: 'lose_reply' });
  const editTo = (quantity) =>
    codeOf(
      customer.call('edit_order', {
        ...about(order),
        lines: [{ lineId: order.lines[0].id, quantity }],
        payment,
      }),
    );
  expect(await editTo(1000)).toBe('payment_unconfirmed');
  expect((await customer.call('get_order', about(order))).pendingAmendment).toBe(true);
  expect(await editTo(2000)).toBe('earlier_terms_stand');
  expect(await editTo(1000)).toBe('ok');
  expect(await customer.call('get_order', about(order))).toMatchObject({
    pendingAmendment: false,
    lines: [{ grams: 1000 }],
  });
});

test('an unanswered challenge fills a slot for others, but not for its own customer', async ({
  world,
  customer,
}) => {
  const shop = await openShop(world, { capacity: 1 });
  const { slotStart, ...first } = await prepareCheckout(customer, shop, { card: 'challenge' });
  await customer.call('create_order', { ...first, slotStart });
  expect(await freeSlots(await signUp(world), shop)).not.toContain(slotStart);
  expect((await placeOrder(customer, shop)).slotStart.at).toBe(slotStart);
  expect(await world.paymentsAt(shop)).toMatchObject([{ status: 'voided' }, { status: 'authorized' }]);
});
