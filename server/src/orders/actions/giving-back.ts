import { randomUUID } from 'node:crypto';
import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { RefundedLine } from '@butcher/core/contract/orders';
import { allocate, sum } from '@butcher/core/rules/money';
import { refundableOnLine } from '@butcher/core/rules/refunds';
import { netShares, topUp, centsAt, type VatShare } from '@butcher/core/rules/vat';
import type { Handler } from '../../platform/http/handlers.ts';
import { beginChange, act } from '../act.ts';
import type { OrderChange } from '../model/order-change.ts';
import { grantRefund, refundableShares } from '../model/refunds.ts';
import { cancel } from '../model/settlement.ts';
import { refundableCentsOf } from '../model/standing.ts';

export const cancelOrder: Handler<'cancel_order'> = ({ orderId, side, reason }, context) =>
  act(context, { orderId, side, action: 'cancel_order' }, (change) => {
    if (side === 'shop' && !reason) throw invalidField('reason', 'required');
    cancel(change, { note: reason });
  });

function requireWithin(limit: number, amountCents: number): void {
  if (amountCents > limit) throw invalidField('amountCents', 'max_cents', limit);
}

/** Spreads the amount over the lines named, in proportion to what is left to refund on each. */
function refundedLines(
  { order, lines }: OrderChange,
  lineIds: string[],
  amountCents: number,
): RefundedLine[] {
  if (lineIds.length === 0) return [];
  const named = lines.filter(({ id }) => lineIds.includes(id));
  if (named.length < new Set(lineIds).size) throw new ApiError('order_changed');
  const left = named.map((line) => refundableOnLine(line, order.refundGrants));
  requireWithin(sum(left), amountCents);
  const parts = allocate(amountCents, left);
  return named
    .map(({ id, label, vatRate }, index) => ({ lineId: id, label, vatRate, cents: parts[index] ?? 0 }))
    .filter(({ cents }) => cents > 0);
}

/** A line bears its own rate, as far as a waiver or an earlier refund has left money at that rate. */
function sharesOf(change: OrderChange, lines: RefundedLine[], amountCents: number): VatShare[] {
  const left = refundableShares(change);
  const named = netShares(lines.map(({ vatRate, cents }) => ({ rate: vatRate, cents }))).map(
    ({ rate, cents }) => ({
      rate,
      cents: Math.max(0, Math.min(cents, centsAt(rate, left))),
    }),
  );
  return topUp(named, amountCents, netShares(left, named));
}

export const refundOrder: Handler<'refund_order'> = (input, context) =>
  act(context, { orderId: input.orderId, side: 'shop', action: null }, (change) => {
    const { refundId: id = randomUUID(), version, amountCents, reason, lineIds } = input;
    if (change.order.refundGrants.some((grant) => grant.id === id)) return;
    // Only now, since the first sending of a repeated refund has itself changed the order.
    beginChange(change.lock, { action: 'refund_order', version });
    requireWithin(refundableCentsOf(change.order), amountCents);
    const lines = refundedLines(change, lineIds, amountCents);
    grantRefund(change, {
      id,
      cause: 'shop',
      lines,
      vat: sharesOf(change, lines, amountCents),
    });
    change.record('refund_granted', { amountCents, note: reason, refundId: id });
  });
