import { DAY, MINUTE } from '@butcher/server/platform/time/durations';
import { describe, expect } from 'vitest';
import { codeOf, test } from '../support/api-test.ts';
import { beforeReply, loseReplies } from '../support/interference.ts';
import {
  about,
  finalize,
  grams,
  orderOf,
  paySupplement,
  pieces,
  placeOrder,
  weightsOf,
} from '../support/ordering.ts';
import { hireStaff } from '../support/shops.ts';

const ledgerOf = (world, order) =>
  world.sql('select kind, amount_cents as cents, vat from ledger where order_id = $1 order by id', [
    order.id,
  ]);

describe('within the hold', () => {
  test('a deleted product keeps its label and price', async ({ world, shop, customer }) => {
    const order = await placeOrder(customer, shop);
    await world.sql('delete from products where id = $1', [shop.beef]);
    const weighed = await finalize(shop, order, 520);
    expect(weighed).toMatchObject({ finalCents: 1560, takenCents: 1560, lines: [{ label: 'Bavette' }] });
    expect(weighed.actions).toContain('mark_ready');
    expect(await world.paymentsAt(shop)).toMatchObject([
      { status: 'submitted_for_settlement', captured: 1560 },
    ]);
  });

  test('weights are drafts until confirmed, and the first starts preparing', async ({
    world,
    shop,
    customer,
  }) => {
    const order = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), grams(shop.pork, 750)] });
    const draft = await shop.owner.call('save_weights', weightsOf(order, 510));
    expect(draft).toMatchObject({ state: 'preparing', finalCents: null });
    expect(await codeOf(finalize(shop, draft))).toBe('invalid_input');
    expect(await codeOf(shop.owner.call('mark_ready', about(order)))).toBe('order_changed');
    expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 0 }]);
  });

  test('two colleagues can weigh different lines, but not overwrite each other', async ({
    world,
    shop,
    customer,
  }) => {
    const colleague = await hireStaff(world, shop);
    const order = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), grams(shop.pork, 750)] });
    const both = weightsOf(order, 480, 760);
    await colleague.call('save_weights', weightsOf(order, 510));
    expect(await codeOf(shop.owner.call('finalize_order', both))).toBe('order_changed');
    const weighed = await shop.owner.call('finalize_order', { ...both, lines: both.lines.slice(1) });
    expect(weighed.lines.map((line) => line.finalGrams)).toEqual([510, 760]);
  });

  test('an unavailable line costs nothing, and nothing left cancels the order', async ({
    world,
    shop,
    customer,
  }) => {
    const order = await placeOrder(customer, shop, {
      lines: [grams(shop.beef, 500), pieces(shop.chicken, 1)],
    });
    expect(await finalize(shop, order, 'unavailable')).toMatchObject({ finalCents: 1200, takenCents: 1200 });
    expect(await finalize(shop, await placeOrder(customer, shop), 'unavailable')).toMatchObject({
      state: 'cancelled',
    });
    expect(await world.paymentsAt(shop)).toMatchObject([{ captured: 1200 }, { status: 'voided' }]);
  });

  test('a capture whose reply is lost is taken once', async ({ world, shop, customer }) => {
    const order = await placeOrder(customer, shop);
    const restore = loseReplies(world.gateway, 'capture');
    expect(await finalize(shop, order, 520)).toMatchObject({ takenCents: 0, paymentInProgress: true });
    restore();
    await world.pass(MINUTE);
    expect((await shop.owner.call('mark_ready', about(order))).takenCents).toBe(1560);
    expect(await ledgerOf(world, order)).toMatchObject([{ kind: 'hold' }, { kind: 'capture', cents: 1560 }]);
  });
});

describe('beyond the hold', () => {
  test('591 g captures 1725 and waives 48', async ({ world, shop, customer }) => {
    const order = await finalize(shop, await placeOrder(customer, shop), 591);
    expect(order).toMatchObject({
      finalCents: 1773,
      takenCents: 1725,
      waivedCents: 48,
      supplementCents: null,
    });
    expect(await ledgerOf(world, order)).toMatchObject([
      { kind: 'hold' },
      { cents: 1725 },
      { kind: 'waiver', cents: 48 },
    ]);
  });

  test('592 g asks for 51, and captures nothing until it is paid', async ({ world, shop, customer }) => {
    const order = await finalize(shop, await placeOrder(customer, shop), 592);
    expect(order).toMatchObject({ supplementCents: 51, supplementStatus: 'pending', takenCents: 0 });
    expect(await codeOf(shop.owner.call('mark_ready', about(order)))).toBe('order_changed');
    expect(await codeOf(paySupplement(customer, order, 'decline'))).toBe('payment_declined');

    expect(orderOf(await paySupplement(customer, order))).toMatchObject({
      takenCents: 1776,
      receipts: [{ kind: 'receipt', number: 1, totalCents: 1776 }],
    });
    expect((await ledgerOf(world, order)).map((entry) => entry.kind)).toEqual(['hold', 'sale', 'capture']);
  });

  test('after a refusal the butcher cuts less', async ({ shop, customer }) => {
    const order = await finalize(shop, await placeOrder(customer, shop), 700);
    await customer.call('refuse_supplement', about(order));
    expect(await finalize(shop, order, 560)).toMatchObject({ takenCents: 1680, supplementStatus: null });
  });

  test('a supplement that has changed is not charged', async ({ world, shop, customer }) => {
    const seen = await finalize(shop, await placeOrder(customer, shop), 700);
    await finalize(shop, seen, 720);
    await expect(paySupplement(customer, seen)).rejects.toMatchObject({
      code: 'price_changed',
      details: { amountCents: 435 },
    });
    expect(await world.paymentsAt(shop)).toHaveLength(1);
  });

  test('a waiver is split over the VAT rates to the cent', async ({ world, shop, customer }) => {
    const placed = await placeOrder(customer, shop, { lines: [grams(shop.beef, 500), pieces(shop.wine, 1)] });
    const order = await shop.owner.call('waive_supplement', about(await finalize(shop, placed, 700)));
    expect(order).toMatchObject({ finalCents: 3250, takenCents: 3048, waivedCents: 202 });
    expect((await ledgerOf(world, order)).at(-1).vat).toEqual([
      { rate: 550, cents: 131 },
      { rate: 2000, cents: 71 },
    ]);
  });

  test('a supplement cannot be waived while it is being paid', async ({ world, shop, customer }) => {
    const order = await finalize(shop, await placeOrder(customer, shop), 700);
    let waiving;
    beforeReply(
      world.gateway,
      'sale',
      async () => (waiving = await codeOf(shop.owner.call('waive_supplement', about(order)))),
    );
    expect(orderOf(await paySupplement(customer, order))).toMatchObject({ takenCents: 2100, waivedCents: 0 });
    expect(waiving).toBe('payment_in_progress');
  });

  test('a challenge left open does not stop the butcher from waiving', async ({ world, shop, customer }) => {
    const order = await finalize(shop, await placeOrder(customer, shop), 700);
    await paySupplement(customer, order, 'challenge');
    await shop.owner.call('waive_supplement', about(order));
    expect(await world.paymentsAt(shop)).toMatchObject([
      { captured: 1725 },
      { kind: 'sale', status: 'voided' },
    ]);
  });
});

describe('a lapsed hold', () => {
  test('covers nothing: ready waits for the whole 1560', async ({ world, shop, customer }) => {
    const placed = await placeOrder(customer, shop);
    await shop.owner.call('start_preparing', about(placed));
    await world.pass(8 * DAY);
    const order = await finalize(shop, placed, 520);
    expect(order).toMatchObject({ state: 'preparing', late: true, supplementCents: 1560 });
    expect(order.actions).not.toContain('mark_ready');
    await paySupplement(customer, order);
    expect((await shop.owner.call('mark_ready', about(order))).takenCents).toBe(1560);
  });

  test('is found out at capture when the bank dropped it early', async ({ world, shop, customer }) => {
    const order = await finalize(shop, await placeOrder(customer, shop), 700);
    await world.sql(`update local_gateway.payments set status = 'voided' where shop_id = $1`, [shop.id]);
    const partPaid = orderOf(await paySupplement(customer, order));
    expect(partPaid).toMatchObject({ takenCents: 375, supplementCents: 1725, supplementStatus: 'pending' });
    expect(orderOf(await paySupplement(customer, partPaid)).receipts).toMatchObject([{ totalCents: 2100 }]);
  });
});
