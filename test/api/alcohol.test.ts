import { expect } from 'vitest';
import { test } from '../support/api-test.ts';
import { fromCatalog, kept } from '../support/order-book.ts';
import {
  about,
  enterCard,
  orderOf,
  pieces,
  placeOrder,
  prepareCheckout,
  sendRequest,
} from '../support/ordering.ts';
import { book, planFeast } from '../support/special-days.ts';

test.beforeEach(async ({ world, shop }) => {
  await world.sql('update products set alcohol = true, unit_price_cents = 1000 where id = $1', [shop.wine]);
});

async function declarationsOf(world, order) {
  const amendments = await world.sql(
    `select is_of_age as declared from order_amendments
     where order_id = $1 and decision = 'accepted' order by order_version nulls first`,
    [order.id],
  );
  return amendments.map(({ declared }) => declared);
}

test('a checkout keeps its customer’s word that they are 18', async ({ world, shop, customer }) => {
  const checkout = await prepareCheckout(customer, shop, { lines: [pieces(shop.wine, 1)] });
  const order = orderOf(await customer.call('create_order', { ...checkout, isOfAge: true }));
  expect(await declarationsOf(world, order)).toEqual([true]);
});

test('so does an edit that asks for no card', async ({ world, shop, customer }) => {
  await planFeast(shop);
  const order = await book(customer, shop);
  await customer.call('edit_order', {
    ...about(order),
    lines: [],
    added: [pieces(shop.wine, 1)],
    isOfAge: true,
  });
  expect(await declarationsOf(world, order)).toEqual([false, true]);
});

test('so does the payment of a proposal', async ({ world, shop, customer }) => {
  const request = await sendRequest(customer, shop);
  const lines = [fromCatalog(pieces(shop.wine, 1))];
  const proposal = await shop.owner.call('send_proposal', { ...about(request), lines });
  await customer.call('accept_proposal', { ...about(proposal), estimateCents: 1000 });
  const payment = await enterCard(customer, shop, 1150);
  await customer.call('pay_order', { orderId: proposal.id, payment, isOfAge: true });
  expect(await declarationsOf(world, proposal)).toEqual([true]);
});

test('so does the answer to a change that the shop proposes', async ({ world, shop, customer }) => {
  const order = await placeOrder(customer, shop);
  const lines = [kept(order.lines[0]), fromCatalog(pieces(shop.wine, 1))];
  const { proposedChange } = await shop.owner.call('change_lines', { ...about(order), lines });
  const answer = { orderId: order.id, amendmentId: proposedChange.id, accepts: true, isOfAge: true };
  await customer.call('answer_change', answer);
  expect(await declarationsOf(world, order)).toEqual([false, true]);
});
