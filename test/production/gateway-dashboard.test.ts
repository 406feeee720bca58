import { DAY, HOUR } from '@butcher/server/platform/time/durations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { codeOf } from '../support/api-test.ts';
import { cutOff, loseReplies } from '../support/interference.ts';
import { about, finalize, grams, orderOf, pieces } from '../support/ordering.ts';
import { tradeOn } from '../support/provider-test.ts';
import { PROVIDERS } from '../support/providers.ts';
import { refund } from '../support/refunds.ts';
import { FEAST_HOLD, FEAST_SLOT, planFeast } from '../support/special-days.ts';

describe.each(PROVIDERS)('with %s', (_, start) => {
  let provider, world, shop, customer;
  const trade = tradeOn(start, (made) => ({ provider, world, shop, customer } = made));
  const { card, place, weighed, cancel, unheard, announced, WAYS } = trade;
  const { reread, ledger, firstPayment, vouchers, takings, stuck, told } = trade;

  describe.each(Object.entries(WAYS))('when the server learns by %s', (way, learn) => {
    const there = (act, amountCents?) => unheard(act, amountCents).then(learn);
    const whenTold = test.skipIf(way.startsWith('nothing'));

    test('a hold captured there, then weighed at less, has its surplus refunded', async () => {
      const placed = await place();
      await there('capture');
      const order = await finalize(shop, await reread(placed), 520);
      expect(await ledger()).toEqual(['hold 1725', 'capture 1725', 'refund 165']);
      expect(order.payment).toMatchObject({
        status: 'partly_refunded',
        paidCents: 1560,
        refundableCents: 1560,
      });
      expect(vouchers(order)).toEqual(['receipt 1725', 'credit_note 165']);
      expect(await takings()).toMatchObject({ netCents: 1560, rates: [{ vatCents: 81 }] });
      expect((await shop.owner.call('mark_ready', about(order))).state).toBe('ready');
    });

    test('a hold captured there, then cancelled here, is refunded', async () => {
      const { id } = await place();
      await there('capture');
      const order = await customer.call('cancel_order', { orderId: id });
      expect(await ledger()).toEqual(['hold 1725', 'capture 1725', 'refund 1725']);
      expect(order.payment).toMatchObject({ status: 'refunded', paidCents: 0 });
    });

    test('a hold captured there, then replaced by an edit, is refunded', async () => {
      const placed = await place();
      await there('capture');
      const edit = {
        ...about(await reread(placed)),
        lines: [{ lineId: placed.lines[0].id, quantity: 1000 }],
      };
      await customer.call('edit_order', { ...edit, payment: await card(3450) });
      const order = await finalize(shop, await reread(placed), 1000);
      expect((await ledger()).slice(-2)).toEqual(['refund 1725', 'capture 3000']);
      expect(order).toMatchObject({ stage: 'packing', payment: { paidCents: 3000 } });
    });

    test.each([
      [1560, ['refund 1560']],
      [500, ['refund 500', 'refund 1060']],
    ])('%i refunded there, then cancelled here, is not refunded again', async (cents, refunds) => {
      const paid = await weighed();
      await there('refund', cents);
      const order = await cancel(paid);
      expect(await ledger()).toEqual(['hold 1725', 'capture 1560', ...refunds]);
      expect(vouchers(order).slice(1)).toEqual(refunds.map((each) => each.replace('refund', 'credit_note')));
      expect(order.payment.status).toBe('refunded');
      expect([await told('refund_failed'), await stuck()]).toEqual([[], []]);
    });

    whenTold('a hold cancelled there has lapsed, and both sides are told', async () => {
      const order = await place();
      await there('cancel');
      expect(await ledger()).toEqual(['hold 1725', 'lapse 1725']);
      expect((await reread(order)).payment.status).toBe('hold_lapsed');
      expect(await told('hold_lapsed')).toEqual(['customer', 'shop']);
    });

    whenTold('a refund that bounces is owed again, until the shop makes it there', async () => {
      const order = await refund(shop, await weighed(), 500);
      await there('bounce_refunds');
      expect((await reread(order)).payment.status).toBe('refund_failed');
      await there('refund', 500);
      const after = await reread(order);
      expect(after.payment).toMatchObject({ status: 'partly_refunded', paidCents: 1060 });
      expect([vouchers(after), await stuck()]).toEqual([['receipt 1560', 'credit_note 500'], []]);
    });
  });

  test('a refund that waits for funds is explained to the shop once, and listed for the operator', async () => {
    const paid = await weighed();
    await provider.emptyBalance(shop.paymentAccount);
    const order = await refund(shop, paid, 500);
    expect(order).toMatchObject({ refundedCents: 0, payment: { status: 'refunding' } });
    await world.pass(DAY);
    expect(await told('refund_awaits_funds')).toEqual(['shop']);
    expect(await stuck()).toMatchObject([{ kind: 'refund', status: 'awaiting_funds', amount_cents: 500 }]);

    await announced('pay_pending_refunds');
    expect([(await ledger()).at(-1), await stuck()]).toEqual(['refund 500', []]);
  });

  test('a hold captured there needs only the rest as a supplement, and keeps each line’s VAT rate', async () => {
    const placed = await place({ lines: [grams(shop.beef, 500), pieces(shop.wine, 1)], holdCents: 3048 });
    await announced('capture');
    expect(await customer.call('get_order', about(placed))).toMatchObject({
      payment: { status: 'part_paid', paidCents: 3048 },
      actions: expect.not.arrayContaining(['renew_hold']),
    });
    expect(await finalize(shop, await reread(placed), 700, null)).toMatchObject({ supplementCents: 202 });
    await customer.call('approve_supplement', {
      orderId: placed.id,
      payment: await card(202, { kind: 'sale' }),
    });
    expect((await takings()).rates).toMatchObject([
      { rate: 550, netCents: 2100 },
      { rate: 2000, netCents: 1150 },
    ]);
  });

  test('an order whose hold was captured there counts as started, and no timer cancels it', async () => {
    const placed = await place();
    await announced('capture');
    world.clock.set(placed.slotStart.at);
    await world.pass(2 * DAY);
    expect(await reread(placed)).toMatchObject({ state: 'paid', late: true, refundDueCents: 0 });
  });

  test('a hold that ends near its slot is announced, and a card is asked for when it lapses', async () => {
    const order = await place({ slot: -1 });
    expect(Date.parse(order.payment.weighBy!.at) - world.clock.now().getTime()).toBeCloseTo(7 * DAY, -5);
    await world.pass(6 * DAY + HOUR);
    expect([await told('hold_lapsing'), await told('hold_lapsed')]).toEqual([['shop'], []]);
    await world.pass(DAY);
    expect(await told('hold_lapsed')).toEqual(['customer', 'shop']);
    expect((await customer.call('get_order', about(order))).actions).toContain('renew_hold');
  });

  test('a card saved weeks ahead is held three days before the slot, then charged the real weight', async () => {
    await planFeast(shop);
    const basket = { draftId: crypto.randomUUID(), shopId: shop.id, lines: [grams(shop.beef, 500)] };
    const payment = await card(1725, { kind: 'save' });
    const booked = orderOf(
      await customer.call('create_order', { ...basket, slotStart: FEAST_SLOT, payment }),
    );
    const [saved] = (await customer.call('list_saved_cards', {})).cards;
    expect(await codeOf(customer.call('remove_saved_card', saved))).toBe('card_in_use');
    world.clock.set(FEAST_HOLD);
    await world.pass(0);
    await world.pass(3 * DAY);
    await finalize(shop, booked, 520);
    expect(await ledger()).toEqual(['hold 1725', 'capture 1560']);
  });

  test('a hold captured and refunded there pays for nothing, and a card is asked for', async () => {
    const placed = await place();
    await unheard('capture');
    await announced('refund', 1725);
    expect(await ledger()).toEqual(['hold 1725', 'capture 1725', 'refund 1725']);
    expect(await told('hold_lapsed')).toEqual(['customer', 'shop']);
    expect(await finalize(shop, await reread(placed), 520)).toMatchObject({ supplementCents: 1560 });
  });

  test('a hold that got no order, and is captured there before it is released, is refunded', async () => {
    const mend = [loseReplies(world.gateway, 'authorize'), cutOff(world.gateway, 'void')];
    expect(await codeOf(place())).toBe('payment_unconfirmed');
    await world.pass(2 * DAY);
    await unheard('capture');
    mend.forEach((restore) => restore());
    await world.pass(HOUR);
    expect(await ledger()).toEqual(['hold 1725', 'capture 1725', 'refund 1725']);
    expect(await takings()).toMatchObject({ takenCents: 1725, netCents: 0 });
  });

  test('a payment is described by its order’s number and products', async () => {
    await place();
    await provider.sendWebhook(await firstPayment());
    expect(await provider.descriptionOf(await firstPayment())).toBe('Commande n°\u00a01 · Bavette');
  });

  test('a description that cannot be written fails no webhook, and holds back no reading', async () => {
    await place();
    onTestFinished(cutOff(world.gateway, 'describe'));
    await announced('cancel');
    await world.pass(HOUR);
    expect(await world.sql('select read_until from private.payment_accounts')).toEqual([
      { read_until: expect.any(Date) },
    ]);
  });
});
