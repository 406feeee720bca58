import { expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { about, finalize, paySupplement, placeOrder, weightsOf } from '../support/ordering.ts';

test('a weight that is changed withdraws the supplement, which can no longer be paid or waived', async ({
  shop,
  customer,
}) => {
  const asked = await finalize(shop, await placeOrder(customer, shop), 800);
  expect((await shop.owner.call('save_weights', weightsOf(asked, 800))).stage).toBe('supplement_pending');
  const trimmed = await shop.owner.call('save_weights', weightsOf(asked, 500));
  expect(trimmed).toMatchObject({ stage: 'weighing', lines: [{ finalGrams: 500 }] });
  expect(await codeOf(paySupplement(customer, asked))).toBe('order_changed');
  expect(await codeOf(shop.owner.call('waive_supplement', about(asked)))).toBe('order_changed');
  expect((await finalize(shop, trimmed)).payment.paidCents).toBe(1500);
});

test('only the total on the butcher’s screen is settled, and its excess can be waived at once', async ({
  shop,
  customer,
}) => {
  const order = await shop.owner.call('save_weights', weightsOf(await placeOrder(customer, shop), 800));
  const settle = (finalCents) =>
    shop.owner.call('finalize_order', { ...weightsOf(order), finalCents, excess: 'waive' });
  expect(await codeOf(settle(1500))).toBe('order_changed');
  expect(await settle(2400)).toMatchObject({ stage: 'packing', takenCents: 1725, waivedCents: 675 });
});
