import { expect, test } from 'vitest';
import type { OrderPayment } from '../../contract/orders.ts';
import { describeUncovered, paymentStampOf, type StampedOrder } from './payment-stamp.ts';

const estimated = { status: 'due_at_till', tillIsEstimate: true } as const;

test.for<[string, StampedOrder['state'], Partial<OrderPayment>, number[]]>([
  ['PAYÉ', 'ready', { status: 'paid' }, [1500]],
  ['CARTE À DÉBITER', 'paid', { status: 'held' }, [1500]],
  ['NON PAYÉ', 'preparing', { status: 'hold_lapsed', tillCents: 444 }, [1500]],
  ['À RÉGLER 4,44 €', 'ready', { status: 'due_at_till', tillCents: 444 }, [1500]],
  ['À RÉGLER 4,44 €', 'ready', { status: 'partly_refunded', tillCents: 444 }, [1500]],
  ['À RÉGLER env. 15,00 € + 1 prix en caisse', 'booked', { ...estimated, tillCents: 1500 }, [1500, 0]],
  ['À RÉGLER', 'booked', estimated, [0]],
  ['EN CAISSE 4,44 €', 'collected', { status: 'due_at_till', tillCents: 444 }, [1500]],
  ['DÉBITÉ, À PESER', 'paid', { status: 'part_paid' }, [1500]],
  ['SOLDE NON PAYÉ', 'preparing', { status: 'part_paid' }, [1500]],
  ['LITIGE PERDU', 'ready', { status: 'charged_back' }, [1500]],
  ['AUCUN DÉBIT', 'cancelled', { status: 'unpaid' }, [1500]],
])('%s is the stamp of a %s order with %j', ([expected, state, payment, prices]) => {
  const lines = prices.map((estimateCents) => ({ estimateCents, unavailable: false }));
  const finalCents = state === 'paid' || state === 'booked' ? null : 2000;
  const stamp = paymentStampOf(
    { state, lines, finalCents, payment: { tillCents: 0, ...payment } as OrderPayment },
    'fr',
  );
  expect([stamp?.word, stamp?.amount].join(' ').replace(/\s/g, ' ').trim()).toBe(expected);
});

test.for([
  ['env. 15,00 €', 'booked', 'hold_failed', null, 0],
  ['20,00 €', 'supplement_pending', 'hold_lapsed', 2000, 0],
  ['5,00 €', 'supplement_pending', 'part_paid', 2000, 1500],
  ['Complément de 2,75 € non payé', 'supplement_refused', 'held', 2000, 0],
  [undefined, 'paid', 'held', null, 0],
  [undefined, 'paid', 'part_paid', null, 1725],
  [undefined, 'ready', 'paid', 2000, 2000],
] as const)('%s is uncovered at the stage %s with %s', ([expected, stage, status, finalCents, paidCents]) => {
  const payment = { status, paidCents } as OrderPayment;
  const order = { stage, payment, finalCents, estimateCents: 1500, supplementCents: 275 };
  expect(describeUncovered(order, 'fr')?.replace(/\s/g, ' ')).toBe(expected);
});
