import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@butcher/server/platform/time/durations';
import { describe, expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { callFrom, refusalOf, tally } from '../support/callers.ts';
import { chatOf } from '../support/chat.ts';
import {
  about,
  collect,
  enterCard,
  finalize,
  freeSlots,
  paySupplement,
  placeOrder,
  prepareCheckout,
  propose,
  sendRequest,
} from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { uploadPhoto } from '../support/photos.ts';
import { hireStaff, openShop } from '../support/shops.ts';

const aliasOf = (world, { email }) =>
  signUp(world, { email: email.replace('@', `+${randomUUID().slice(0, 8)}@`) });
const repeat = (length: number, make) => Array.fromAsync({ length }, make);
const decline = (person, shop) => placeOrder(person, shop, { card: 'decline' });

describe('declined cards', () => {
  test('ten a day reach the gateway, over all aliases and however many come at once', async ({
    world,
    shop,
    customer,
  }) => {
    for (let tries = 0; tries < 7; tries++)
      expect(await codeOf(decline(customer, shop))).toBe('payment_declined');
    world.clock.advance(HOUR);
    const aliases = await repeat(6, () => aliasOf(world, customer));
    expect(await tally(6, (index) => decline(aliases[index], shop))).toEqual({
      payment_declined: 3,
      too_many_declines: 3,
    });
    expect(await refusalOf(placeOrder(customer, await openShop(world)))).toEqual([
      'too_many_declines',
      23 * 60,
    ]);
    expect(await world.paymentsAt(shop)).toHaveLength(10);
    expect(await codeOf(enterCard(customer, shop, 1725))).toBe('too_many_declines');

    world.clock.advance(23 * HOUR);
    expect(await codeOf(placeOrder(customer, shop))).toBe('ok');
  });

  test.for([
    ['a card that was to be saved counts', `kind = 'save'`, 'too_many_declines'],
    ['a hold asked for in the customer’s absence does not', `card_ref = 'saved'`, 'ok'],
  ])('%s', async ([, madeSo, outcome], { world, shop, customer }) => {
    await repeat(10, () => codeOf(decline(customer, shop)));
    await world.sql(`update payment_steps set ${madeSo} where shop_id = $1`, [shop.id]);
    expect(await codeOf(placeOrder(customer, shop))).toBe(outcome);
  });

  test('a network has a hundred a day, which spares those who have collected an order', async ({
    world,
    shop,
    customer,
  }) => {
    const behindIt = ({ token }) => ({ call: callFrom(world, '127.2.0.1', token) });
    await collect(shop, await placeOrder(customer, shop));

    const testers = await repeat(10, async () => behindIt(await signUp(world)));
    await Promise.all(testers.map((tester) => repeat(10, () => codeOf(decline(tester, shop)))));
    expect(await world.paymentsAt(shop)).toHaveLength(101);
    const newcomer = await signUp(world);
    expect(await codeOf(placeOrder(behindIt(newcomer), shop))).toBe('too_many_declines');
    expect(await codeOf(placeOrder(newcomer, shop))).toBe('ok');
    expect(await codeOf(placeOrder(behindIt(customer), shop))).toBe('ok');
  });
});

describe('open orders', () => {
  test('a person has ten in a shop, over all aliases and however many come at once', async ({
    world,
    shop,
    customer,
  }) => {
    const [first] = await repeat(6, () => placeOrder(customer, shop));
    await customer.call('create_order', await prepareCheckout(customer, shop, { card: 'challenge' }));
    const aliases = await repeat(8, () => aliasOf(world, customer));
    expect(await tally(8, (index) => (index % 2 ? placeOrder : sendRequest)(aliases[index], shop))).toEqual({
      ok: 3,
      too_many_orders_open: 5,
    });
    expect(await codeOf(placeOrder(customer, await openShop(world)))).toBe('ok');

    await customer.call('cancel_order', about(first));
    expect(await codeOf(placeOrder(customer, shop))).toBe('ok');
    await expect(placeOrder(customer, shop)).rejects.toMatchObject({ details: { limit: 10 } });
  });

  test('ten may be cancelled in a day', async ({ world, shop, customer }) => {
    await repeat(10, async () => customer.call('cancel_order', about(await sendRequest(customer, shop))));
    expect(await refusalOf(sendRequest(await aliasOf(world, customer), shop))).toEqual([
      'rate_limited',
      24 * 60,
    ]);
    expect(await codeOf(placeOrder(customer, shop))).toBe('rate_limited');
    world.clock.advance(DAY);
    expect(await codeOf(sendRequest(customer, shop))).toBe('ok');
  });
});

test('whoever would be refused is told before the card page opens', async ({ shop, customer }) => {
  const opening = (purpose) =>
    codeOf(customer.call('open_payment_session', { shopId: shop.id, amountCents: 1725, ...purpose }));
  const openings = () => Promise.all([{ draftId: randomUUID() }, { isForNewTerms: true }, {}].map(opening));
  const [{ id: orderId }] = await repeat(9, () => placeOrder(customer, shop));
  const tenth = await prepareCheckout(customer, shop, { card: 'challenge' });
  await customer.call('create_order', tenth);
  expect(await opening({ draftId: tenth.draftId })).toBe('ok');
  expect(await openings()).toEqual(['too_many_orders_open', 'ok', 'ok']);

  await shop.owner.call('block_customer', { orderId });
  expect(await openings()).toEqual(['customer_blocked', 'customer_blocked', 'ok']);
});

describe('a blocked customer', () => {
  test('can neither order nor write at that shop, under any alias, until it is undone', async ({
    world,
    shop,
  }) => {
    const customer = await signUp(world, { email: 'jean.dupont@gmail.com', displayName: 'Jean Dupont' });
    const alias = await signUp(world, { email: 'jeandupont+viande@googlemail.com' });
    const [order, aliasOrder] = [await placeOrder(customer, shop), await placeOrder(alias, shop)];
    const slotStart = (await freeSlots(customer, shop))[1];
    const attempts = () =>
      Promise.all(
        [
          placeOrder(customer, shop),
          sendRequest(alias, shop),
          customer.call('edit_order', { ...about(order), slotStart }),
          chatOf(alias, aliasOrder).send('Bonjour'),
          uploadPhoto(customer, { orderId: order.id }),
        ].map(codeOf),
      );
    const blocks = async () => (await shop.owner.call('list_blocked_customers', { shopId: shop.id })).blocks;

    const { blockId } = await (await hireStaff(world, shop)).call('block_customer', { orderId: order.id });
    expect(await shop.owner.call('block_customer', { orderId: aliasOrder.id })).toEqual({ blockId });
    expect(await blocks()).toEqual([
      { id: blockId, customerName: 'Jean Dupont', orderNumber: 1, since: '2027-01-12' },
    ]);
    expect(await attempts()).toEqual([...Array(3).fill('customer_blocked'), 'chat_closed', 'chat_closed']);
    expect(await codeOf(placeOrder(customer, await openShop(world)))).toBe('ok');
    expect(await codeOf(placeOrder(await signUp(world, { email: 'jeandupont@example.com' }), shop))).toBe(
      'ok',
    );

    await repeat(2, () => shop.owner.call('unblock_customer', { shopId: shop.id, blockId }));
    expect(await blocks()).toEqual([]);
    expect(await attempts()).toEqual(Array(5).fill('ok'));
  });

  test('can pay for what was ordered, or cancel it, but cannot pay a proposal', async ({
    shop,
    customer,
  }) => {
    const weighed = await finalize(shop, await placeOrder(customer, shop), 700);
    const proposal = await propose(shop, await sendRequest(customer, shop));
    await customer.call('accept_proposal', { ...about(proposal), estimateCents: 4200 });
    await shop.owner.call('block_customer', { orderId: weighed.id });

    expect(await codeOf(paySupplement(customer, weighed))).toBe('ok');
    const payment = await enterCard(customer, shop, 4830);
    expect(await codeOf(customer.call('pay_order', { orderId: proposal.id, payment }))).toBe(
      'customer_blocked',
    );
    expect(await codeOf(customer.call('cancel_order', { orderId: proposal.id }))).toBe('ok');
  });

  test('stays blocked for a year after deleting the account', async ({ world, shop, customer }) => {
    const { id: orderId } = await sendRequest(customer, shop);
    await shop.owner.call('block_customer', { orderId });
    await customer.call('cancel_order', { orderId });
    await customer.call('delete_account', {});
    expect(await shop.owner.call('get_customer_block', { orderId })).toEqual({
      blockId: null,
      hasAccount: false,
    });
    expect(await codeOf(sendRequest(await signUp(world, customer), shop))).toBe('customer_blocked');
    await world.pass(365 * DAY);
    expect(await codeOf(sendRequest(await signUp(world, customer), shop))).toBe('ok');
  });
});
