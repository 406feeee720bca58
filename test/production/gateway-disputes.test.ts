import type { PaymentHistory } from '@butcher/server/ports/payment-gateway';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { around, beforeReply } from '../support/interference.ts';
import { operate } from '../support/operator.ts';
import { about, finalize, grams, pieces } from '../support/ordering.ts';
import { tradeOn } from '../support/provider-test.ts';
import { PROVIDERS } from '../support/providers.ts';
import { refund } from '../support/refunds.ts';

describe.each(PROVIDERS)('with %s', (_, start) => {
  let world, shop, customer;
  const trade = tradeOn(start, (made) => ({ world, shop, customer } = made));
  const { card, place, weighed, cancel, unheard, announced, WAYS } = trade;
  const { reread, ledger, firstPayment, vouchers, takings, stuck, told } = trade;

  /** The order's status, what it says is paid and refundable, and the shop's net takings. */
  async function books(order) {
    const { status, paidCents, refundableCents } = (await reread(order)).payment;
    return [status, paidCents, refundableCents, (await takings()).netCents];
  }
  const readAgain = async () => world.server.followPayment(await firstPayment());

  /** Neither provider's stand-in can split a verdict. */
  function loseAllBut(returnedCents: number) {
    onTestFinished(
      around(world.gateway, 'readHistory', async (proceed) => {
        const history = (await proceed()) as PaymentHistory;
        const disputes = history.disputes.map((each) => ({ ...each, status: 'lost', returnedCents }));
        return { ...history, disputes };
      }),
    );
    return readAgain();
  }

  describe.each(['a webhook, sent twice', 'the hourly reading'])('when the server learns by %s', (way) => {
    const there = (act, amountCents?) => unheard(act, amountCents).then(WAYS[way]);

    test('a dispute is told to the shop, leaves the takings, and comes back when it is won', async () => {
      const order = await weighed();
      await there('dispute');
      expect(await told('payment_disputed')).toEqual(['shop']);
      expect(await takings()).toMatchObject({
        takenCents: 1560,
        refundedCents: 0,
        disputedCents: 1560,
        netCents: 0,
      });
      expect((await reread(order)).payment).toMatchObject({ status: 'disputed', refundableCents: 0 });

      await there('win_dispute');
      expect(await told('dispute_won')).toEqual(['shop']);
      expect(await takings()).toMatchObject({ disputedCents: 0, netCents: 1560 });
      expect((await reread(order)).payment).toMatchObject({ status: 'paid', refundableCents: 1560 });
      const { csv } = await shop.owner.call('export_takings', {
        shopId: shop.id,
        period: 'month',
        language: 'en',
      });
      expect(csv).toMatch(
        /Withheld over a dispute;1;;Bavette;-15,60;[^]*Returned after a dispute;1;;Bavette;15,60;/,
      );
    });

    test.each([
      [0, 'dispute', 0],
      [500, 'dispute', 0],
      [500, 'dispute_despite_refunds', -500],
    ])(
      'with %i refunded, a %s that is lost, then overturned, leaves all as it was',
      async (cents, act, net) => {
        const order = await weighed();
        if (cents > 0) await refund(shop, order, cents);
        const kept = 1560 - cents;
        const [before, issued] = [await books(order), vouchers(await reread(order))];

        await there(act);
        expect(await books(order)).toEqual(['disputed', kept, 0, net]);
        await there('lose_dispute');
        expect(await books(order)).toEqual(['charged_back', 0, 0, net]);
        expect((await reread(order)).payment.chargedBackCents).toBe(kept);
        await there('overturn_dispute');
        expect([await books(order), vouchers(await reread(order))]).toEqual([before, issued]);
        expect((await ledger()).slice(-3)).toEqual([
          `dispute_lost ${kept}`,
          `dispute_return ${kept - net}`,
          `dispute_overturned ${kept}`,
        ]);
        expect([await told('dispute_lost'), await told('dispute_overturned')]).toEqual([['shop'], ['shop']]);

        expect(vouchers(await refund(shop, order, kept))).toEqual([...issued, `credit_note ${kept}`]);
        expect(await books(order)).toEqual(['refunded', 0, 0, 0]);
        expect((await takings()).rates).toMatchObject([{ vatCents: 0 }]);
      },
    );
  });

  test.each([
    [['lose_dispute'], 'dispute_lost 1560', 'charged_back'],
    [['win_dispute'], 'refund 1560', 'refunded'],
    [['lose_dispute', 'overturn_dispute'], 'refund 1560', 'refunded'],
  ])('an order cancelled during a dispute goes back to the customer once: %s', async (acts, last, status) => {
    const order = await weighed();
    await unheard('dispute');
    await cancel(order);
    for (const act of acts) await announced(act);
    expect((await ledger()).at(-1)).toBe(last);
    expect([await books(order), await stuck()]).toEqual([[status, 0, 0, 0], []]);
  });

  test('a refund that a lost dispute stood for is made once that is overturned', async () => {
    const order = await weighed();
    await unheard('dispute');
    await refund(shop, order, 500);
    await announced('lose_dispute');
    expect([await books(order), await stuck()]).toEqual([['charged_back', 0, 0, 0], []]);
    await announced('overturn_dispute');
    expect(await books(order)).toEqual(['partly_refunded', 1060, 1060, 1060]);
    expect(vouchers(await reread(order))).toEqual(['receipt 1560', 'credit_note 500']);
  });

  test('a refund made there after an overturn that nobody announced is the shop’s own', async () => {
    const order = await weighed();
    await unheard('dispute');
    await announced('lose_dispute');
    await unheard('overturn_dispute');
    await announced('refund', 500);
    expect(await books(order)).toEqual(['partly_refunded', 1060, 1060, 1060]);
    expect((await reread(order)).events.slice(-3)).toMatchObject([
      { type: 'dispute_overturned', amountCents: 1560 },
      { type: 'refund_granted', amountCents: 500 },
      { type: 'refunded', amountCents: 500 },
    ]);
  });

  test('a lost dispute of which the bank returns the refunded part stays lost for the rest', async () => {
    const order = await refund(shop, await weighed(), 500);
    await unheard('dispute_despite_refunds');
    await announced('lose_dispute');
    await loseAllBut(500);
    expect(await books(order)).toEqual(['charged_back', 0, 0, 0]);
    expect((await reread(order)).events.at(-1)).toMatchObject({
      type: 'dispute_overturned',
      amountCents: 500,
    });
  });

  describe('on an order of beef and wine', () => {
    const BEEF = { refunds: [{ reason: 'Too much fat', cents: 200 }], vat: [{ rate: 550, cents: 200 }] };
    const WINE = { refunds: [{ reason: 'Broken', cents: 500 }], vat: [{ rate: 2000, cents: 500 }] };
    let order;
    beforeEach(async () => {
      const lines = [grams(shop.beef, 500), pieces(shop.wine, 1)];
      order = await finalize(shop, await place({ lines, holdCents: 3048 }), 500);
    });

    const refundLine = async ({ id }, amountCents: number, reason: string) =>
      shop.owner.call('refund_order', { ...about(await reread(order)), lineIds: [id], amountCents, reason });
    const refundBeef = () => refundLine(order.lines[0], 200, 'Too much fat');
    const refundWine = () => refundLine(order.lines[1], 500, 'Broken');
    const creditNotes = async () =>
      Promise.all(
        (await reread(order)).receipts
          .slice(1)
          .map(({ id }) => shop.owner.call('get_receipt', { receiptId: id })),
      );
    const refundedByRate = async () => (await takings()).rates.map(({ refundedCents }) => refundedCents);

    /** The voucher and the amount of each row of the accountant's file that names a credit note. */
    async function creditedRows() {
      const { csv } = await shop.owner.call('export_takings', {
        shopId: shop.id,
        period: 'month',
        language: 'fr',
      });
      const rows = csv.split('\r\n').map((row) => row.replace(/\s/g, ' ').split(';'));
      return rows.filter((row) => row[4].startsWith('Avoir')).map((row) => `${row[4]}: ${row[6]}`);
    }

    /** The bank keeps that much of a dispute. The function returned overturns that. */
    async function loseOnly(lostCents: number) {
      await unheard('win_dispute');
      const restore = around(world.gateway, 'readHistory', async (proceed) => {
        const history = (await proceed()) as PaymentHistory;
        const disputes = history.disputes.map((each) => ({
          ...each,
          status: 'lost',
          returnedCents: each.amountCents - lostCents,
        }));
        return { ...history, disputes };
      });
      onTestFinished(restore);
      await readAgain();
      return () => {
        restore();
        return readAgain();
      };
    }

    test('a refund that a lost dispute stood for keeps its reason and its VAT to itself', async () => {
      await unheard('dispute');
      await refundWine();
      const overturn = await loseOnly(500);
      await refundBeef();
      expect(await books(order)).toEqual(['charged_back', 1950, 1950, 1950]);
      expect([await creditNotes(), await refundedByRate()]).toMatchObject([[BEEF], [200, 0]]);

      await overturn();
      expect(await books(order)).toEqual(['partly_refunded', 1950, 1950, 1950]);
      expect(await creditNotes()).toMatchObject([BEEF, WINE]);
      expect(await refundedByRate()).toEqual([200, 500]);
    });

    test('the credit note of a refund that bounced serves that refund alone, whatever a dispute does', async () => {
      await refundWine();
      await announced('bounce_refunds');
      await unheard('dispute');
      const overturn = await loseOnly(500);
      await refundBeef();
      expect(await creditNotes()).toMatchObject([WINE, BEEF]);

      await overturn();
      expect(await creditNotes()).toMatchObject([WINE, BEEF]);
      expect(await refundedByRate()).toEqual([200, 500]);
      expect(await creditedRows()).toEqual([
        'Avoir n° 1: -5,00',
        'Avoir n° 1: 5,00',
        'Avoir n° 2: -2,00',
        'Avoir n° 1: -5,00',
      ]);
    });

    test.each([
      ['refunding', () => refund(shop, order, 2150)],
      ['cancelling', () => cancel(order)],
    ])('%s the rest returns no VAT that a bounced refund’s credit note has', async (_, giveBack) => {
      await refundWine();
      await announced('bounce_refunds');
      await unheard('dispute');
      await loseOnly(500);
      await giveBack();
      expect(await creditNotes()).toMatchObject([WINE, { vat: [{ cents: 1500 }, { cents: 650 }] }]);
    });

    test('a refund that bounces after a dispute stood for a later one is made again as itself', async () => {
      await refundWine();
      await unheard('dispute');
      await refundBeef();
      await loseOnly(200);
      await announced('bounce_refunds');
      await operate(world, 'Retry a refused refund', { operation: (await stuck())[0].operation });
      await world.pass(0);
      expect([await creditNotes(), await refundedByRate()]).toMatchObject([[WINE], [0, 500]]);
    });
  });

  test('an answer that a later one has overtaken undoes nothing', async () => {
    const order = await weighed();
    await announced('dispute');
    beforeReply(world.gateway, 'readHistory', () => announced('lose_dispute'));
    await readAgain();
    expect(await books(order)).toEqual(['charged_back', 0, 0, 0]);
    beforeReply(world.gateway, 'readHistory', () => announced('overturn_dispute'));
    await readAgain();
    expect([await books(order), await told('dispute_lost')]).toEqual([['paid', 1560, 1560, 1560], ['shop']]);
  });

  test('a dispute lost before the weighing is paid again, and refunded if it is overturned', async () => {
    const order = await place();
    for (const act of ['capture', 'dispute', 'lose_dispute']) await announced(act);
    await finalize(shop, await reread(order), 520);
    await customer.call('approve_supplement', {
      orderId: order.id,
      payment: await card(1560, { kind: 'sale' }),
    });
    expect(await books(order)).toEqual(['partly_refunded', 1560, 1560, 1560]);
    await announced('overturn_dispute');
    expect((await ledger()).at(-1)).toBe('refund 1725');
    expect(await books(order)).toEqual(['partly_refunded', 1560, 1560, 1560]);
  });
});
