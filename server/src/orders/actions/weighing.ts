import type { Weighing } from '@butcher/core/contract/counter';
import { ApiError, invalidField } from '@butcher/core/contract/errors';
import type { ValidInputOf } from '@butcher/core/contract/operations';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { LIMITS } from '@butcher/core/rules/limits';
import { sum } from '@butcher/core/rules/money';
import { finalPriceOf } from '@butcher/core/rules/pricing';
import { ofKind } from '../../payments/ledger.ts';
import type { Context, Handler } from '../../platform/http/handlers.ts';
import { act, type ActionRequest } from '../act.ts';
import { askLateHold } from '../model/late-hold.ts';
import type { OrderChange } from '../model/order-change.ts';
import { awaitsLateHold, wasRefused, appliedCentsOf, hasOpenSupplement } from '../model/record.ts';
import { announceReady, leaveExcessAtTill, waiveExcess, cancel, settle } from '../model/settlement.ts';
import { requireNoChargeInFlight } from '../paying.ts';
import { requireSeenTotal, actOnAmountDue } from './supplements.ts';

function weighed(lines: readonly OrderLine[], weighings: readonly Weighing[]): OrderLine[] {
  if (weighings.some(({ lineId }) => !lines.some((line) => line.id === lineId)))
    throw new ApiError('order_changed');
  return lines.map((line) => {
    const weighing = weighings.find(({ lineId }) => lineId === line.id);
    if (!weighing) return line;
    const { unavailable } = weighing;
    const finalGrams = line.pricingMode === 'weight' && !unavailable ? weighing.finalGrams : null;
    if (finalGrams === line.finalGrams && unavailable === line.unavailable) return line;
    if (weighing.revision !== line.revision) throw new ApiError('order_changed');
    return { ...line, finalGrams, unavailable, finalCents: null, revision: line.revision + 1 };
  });
}

/** Not before a saved card is held. A draft never asks for that hold, which could lapse before the slot. */
function startIfNeeded(change: OrderChange): void {
  if (awaitsLateHold(change.order)) return;
  if (change.order.state === 'paid' || change.order.state === 'booked') change.moveTo('preparing');
}

/** Comes before any change to a weight or a line, after which the old supplement can no longer be paid. */
export function reopenWeighing(change: OrderChange): void {
  startIfNeeded(change);
  if (!hasOpenSupplement(change.order)) return;
  change.record('supplement_withdrawn');
  change.update({
    finalCents: null,
    supplementCents: null,
    supplementStatus: null,
    waivedCents: 0,
    tillCents: 0,
  });
}

/** A saved card is asked for its hold first. No weight is confirmed unless that is granted. */
async function weigh(
  context: Context,
  request: ActionRequest,
  apply: (change: OrderChange) => void,
): Promise<Order> {
  const first = { askedHold: false };
  const order = await actOnAmountDue(context, request, (change) => {
    if (change.order.paymentMethod !== 'hold_later') return apply(change);
    requireNoChargeInFlight(change.lock, 'hold');
    askLateHold(change);
    first.askedHold = true;
  });
  return first.askedHold ? weigh(context, request, apply) : order;
}

export const startPreparing: Handler<'start_preparing'> = ({ orderId }, context) =>
  act(context, { orderId, side: 'shop', action: 'start_preparing' }, startIfNeeded);

export const saveWeights: Handler<'save_weights'> = (input, context) =>
  actOnAmountDue(context, { ...input, side: 'shop', action: 'save_weights' }, (change) => {
    const lines = weighed(change.lines, input.lines);
    if (lines.some((line) => !change.lines.includes(line))) reopenWeighing(change);
    startIfNeeded(change);
    change.setLines(lines);
  });

function priced(line: OrderLine, index: number): OrderLine & { finalCents: number } {
  const finalCents = finalPriceOf(line);
  if (finalCents === null) {
    throw invalidField(`lines.${index}.finalGrams`, 'required');
  }
  return { ...line, finalCents };
}

function confirmWeights(
  change: OrderChange,
  drafts: OrderLine[],
  input: ValidInputOf<'finalize_order'>,
): void {
  const lines = drafts.map(priced);
  const finalCents = sum(lines.map((line) => line.finalCents));
  if (finalCents > 2 * LIMITS.orderCents) throw new ApiError('amount_too_large');

  startIfNeeded(change);
  change.setLines(lines);
  change.revise({ finalCents, waivedCents: 0, tillCents: 0, readyOncePaid: input.markReady });
  requireSeenTotal(change, input.finalCents);
  const newlyUnavailable = drafts.filter((line) => line.unavailable && line.finalCents === null);
  for (const { label } of newlyUnavailable) change.record('line_unavailable', { note: label });

  if (finalCents < LIMITS.minChargeCents) {
    cancel(change, { cause: 'nothing_to_charge' });
    return;
  }
  // What a shop captured ahead of the weighing is no price that anybody agreed: its surplus goes back.
  const amountCents = appliedCentsOf(change.order);
  if (finalCents < amountCents && ofKind(change.lock.payments.ledger, 'capture').length === 0) {
    throw new ApiError('below_amount_paid', { amountCents });
  }
  if (newlyUnavailable.length > 0) change.notify('line_unavailable');
  change.record('weighed', { amountCents: finalCents });
  if (input.excess === 'waive') waiveExcess(change);
  if (input.excess === 'till') leaveExcessAtTill(change);
  if (change.order.tillCents > 0 && wasRefused(change.order)) throw new ApiError('excess_was_refused');
  settle(change);
}

export const finalizeOrder: Handler<'finalize_order'> = (input, context) =>
  weigh(context, { ...input, side: 'shop', action: 'finalize_order' }, (change) => {
    const drafts = weighed(change.lines, input.lines);
    if (change.order.paymentMethod !== 'till') return confirmWeights(change, drafts, input);
    change.setLines(drafts);
    if (input.markReady) announceReady(change);
  });
