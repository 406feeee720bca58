import { totalOf, netShares, splitOverRates, type VatShare } from '@butcher/core/rules/vat';
import type { PaymentStep } from '../payments/order-payments.ts';
import { OrderChange } from './model/order-change.ts';
import { dueCentsOf, hasOpenSupplement } from './model/record.ts';
import { grantForCancellation, paidShares, returnSurplus } from './model/refunds.ts';
import { settle } from './model/settlement.ts';
import type { Books } from './refund-answers.ts';

/** What is taken beyond the lines' prices was held for their weights, and so bears those lines' rates. */
function sharesOfTaking(change: OrderChange, cents: number): VatShare[] {
  const pricesOf = (lines: OrderChange['lines']): VatShare[] =>
    netShares(lines.map((line) => ({ rate: line.vatRate, cents: line.finalCents ?? line.estimateCents })));
  const unpaid = netShares(pricesOf(change.lines), paidShares(change));
  if (cents <= totalOf(unpaid)) return splitOverRates(cents, unpaid);
  const line = change.lines.find(({ pricingMode }) => pricingMode === 'weight') ?? change.lines[0];
  const owed = totalOf(unpaid) > 0 ? unpaid : [];
  return line ? netShares([...owed, { rate: line.vatRate, cents: cents - totalOf(owed) }]) : [];
}

export function recordTaking(
  { payments, change }: Books,
  step: PaymentStep,
  kind: 'capture' | 'sale',
  amountCents: number,
): void {
  const vat = change && sharesOfTaking(change, amountCents);
  payments.enter(step, kind, { amountCents, vat });
  if (!change) return;

  const { order } = change;
  const isOwnHold = step.paymentRef === order.paymentRef;
  const isAwaited = (kind === 'sale' || isOwnHold) && (order.finalCents === null || dueCentsOf(order) > 0);
  const takenCents = order.takenCents + amountCents;
  change.update({ takenCents, ...(isOwnHold && { holdExpiresAt: null }) });
  if (kind === 'sale') change.update({ supplementCents: amountCents, supplementStatus: 'paid' });
  change.record(kind === 'sale' ? 'supplement_paid' : 'captured', { amountCents });

  if (order.state === 'cancelled') return grantForCancellation(change);
  if (!isAwaited) return returnSurplus(change, amountCents, vat);
  if (kind === 'sale') change.notify('supplement_approved');
  const isAlreadyAsked =
    hasOpenSupplement(change.order) && order.supplementCents === dueCentsOf(change.order);
  if (!isAlreadyAsked) settle(change);
}
