import * as v from 'valibot';
import { LIMITS } from '../rules/limits.ts';
import { Allergens } from './catalog.ts';
import {
  cents,
  Count,
  Id,
  integer,
  listOf,
  Name,
  Note,
  orBlank,
  Price,
  SixDigits,
  VatRate,
} from './fields.ts';
import type { Operation, OperationGroup } from './operation.ts';
import { BasketLine, linesOf } from './order-lines.ts';
import { AboutOrder, AboutOrderVersion, Order } from './orders.ts';

export const FreeLine = v.object({ label: Name, priceCents: Price, vatRate: VatRate, allergens: Allergens });

const ProposalLine = v.variant('source', [
  v.object({ source: v.literal('catalog'), ...BasketLine.entries }),
  v.object({ source: v.literal('free'), ...FreeLine.entries }),
]);
export type ProposalLine = v.InferOutput<typeof ProposalLine>;

export const FinalGrams = integer(1, LIMITS.finalGrams);

/** `revision` is the one that the person saw: it is refused if a colleague has since entered something else. */
const Weighing = v.object({
  lineId: Id,
  revision: Count,
  finalGrams: v.nullish(FinalGrams, null),
  unavailable: v.optional(v.boolean(), false),
});
export type Weighing = v.InferOutput<typeof Weighing>;

const Weights = v.object({
  ...AboutOrderVersion.entries,
  lines: listOf(Weighing, 0, LIMITS.basketLines),
});

/** The total on the butcher's screen. No other is settled. */
const SeenTotal = v.optional(Count);

/** As soon as the card has paid its part. */
const MarkReady = v.optional(v.boolean(), false);

const onOrder = <Input extends Operation['input']>(
  summary: string,
  input: Input,
): { summary: string; access: 'account'; input: Input; output: typeof Order } => ({
  summary,
  access: 'account',
  input,
  output: Order,
});

/** What a shop does to one of its orders. */
export const counterOperations = {
  send_proposal: onOrder(
    'Answer a request with lines and a note, or revise the proposal until it is accepted.',
    v.object({ ...AboutOrderVersion.entries, lines: linesOf(ProposalLine), note: orBlank(Note) }),
  ),
  reject_request: onOrder('Turn a request down.', v.object({ orderId: Id, reason: Note })),
  mark_seen: onOrder('Record that somebody at the shop has looked at the order.', AboutOrder),
  start_preparing: onOrder('Start preparing: the customer can no longer edit or cancel.', AboutOrder),
  save_weights: onOrder(
    'Keep draft weights. The first one starts preparing, and any withdraws an open supplement.',
    Weights,
  ),
  finalize_order: onOrder(
    'Confirm the weights, then capture the final amount and settle any excess. An order that is paid at the till needs no weight.',
    v.object({
      ...Weights.entries,
      finalCents: SeenTotal,
      excess: v.optional(v.picklist(['ask', 'waive', 'till']), 'ask'),
      markReady: MarkReady,
    }),
  ),
  waive_supplement: onOrder(
    'Give up the supplement and capture the hold.',
    v.object({ ...AboutOrderVersion.entries, finalCents: SeenTotal, markReady: MarkReady }),
  ),
  leave_at_till: onOrder(
    'Capture the hold, and leave the supplement to be paid at the till. Where a saved card gave no hold, leave all of the order.',
    v.object({ ...AboutOrderVersion.entries, finalCents: SeenTotal, markReady: MarkReady }),
  ),
  mark_ready: onOrder('Tell the customer that the fully paid order is ready.', AboutOrder),
  collect_order: onOrder(
    'Hand the order over: against its pickup code, unless its `codeRule` says otherwise.',
    v.object({
      orderId: Id,
      pickupCode: v.optional(SixDigits),
      /** What the screen said to take at the till. Any other amount refuses the handover. */
      tillCents: v.optional(Count),
    }),
  ),
  mark_uncollected: onOrder(
    'Close a ready order from the day after its slot, keeping the money.',
    AboutOrder,
  ),
  refund_order: onOrder(
    'Refund part or all of what was taken.',
    v.object({
      ...AboutOrderVersion.entries,
      amountCents: cents(1, 2 * LIMITS.orderCents),
      reason: Note,
      /** What the amount is for. Without any, it is split over the VAT rates in proportion. */
      lineIds: v.optional(listOf(Id, 0, LIMITS.basketLines), []),
      /** Made by the client. A refund that is sent again with it is granted once. */
      refundId: v.optional(Id),
    }),
  ),
  notify: onOrder('Repeat the order’s current notice to its customer.', AboutOrder),
} satisfies OperationGroup;
