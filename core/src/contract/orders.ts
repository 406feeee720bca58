import * as v from 'valibot';
import { CLOSED_STATES, OPEN_STATES } from '../rules/order-states.ts';
import { VatRate, Count, Id, Moment, ParisDate, Side } from './fields.ts';
import { Measure, OrderLine } from './order-lines.ts';
import { Seller } from './shops.ts';

const OrderState = v.picklist([...OPEN_STATES, ...CLOSED_STATES]);

/** Where an order stands: its state, except that `preparing` is told apart into the stages within it. */
const OrderStage = v.picklist([
  ...OrderState.options.filter((state) => state !== 'preparing'),
  'weighing',
  'change_proposed',
  'supplement_pending',
  'supplement_refused',
  'charging',
  'packing',
]);
export type OrderStage = v.InferOutput<typeof OrderStage>;

/** How an order is paid, and where its money stands. */
const OrderPayment = v.object({
  /** `hold_later` is a saved card. It becomes `hold` once that is held, or `till` if the shop gives up on it. */
  method: v.picklist(['hold', 'hold_later', 'till']),
  /** `charging`, `releasing` and `refunding` last until the bank has answered. `part_paid` is money taken before the total is settled. */
  status: v.picklist([
    'unpaid',
    'due_at_till',
    'hold_planned',
    'hold_asked',
    'hold_failed',
    'held',
    'hold_lapsed',
    'charging',
    'part_paid',
    'paid',
    'waived',
    'releasing',
    'released',
    'refunding',
    'refund_failed',
    'partly_refunded',
    'refunded',
    'disputed',
    'charged_back',
  ]),
  heldCents: Count,
  /** For an open order with a saved card: the hold to come, the largest that was agreed, and its day. */
  lateHold: v.optional(v.object({ amountCents: Count, agreedCents: Count, on: ParisDate })),
  /** When the hold ends, if that is less than a day after the slot. */
  weighBy: v.nullable(Moment),
  /** Taken from the card, less what the bank has given back. */
  paidCents: Count,
  /** The part of the order's `refundedCents` that went back through a lost dispute, if any did. */
  chargedBackCents: v.optional(Count),
  refundableCents: Count,
  /** What the till is to take: all of an order, or the part that its card did not pay. */
  tillCents: Count,
  /** That amount lacks a weight or a price. */
  tillIsEstimate: v.boolean(),
});
export type OrderPayment = v.InferOutput<typeof OrderPayment>;

export const HalfDay = v.picklist(['morning', 'afternoon']);

/** What the customer wants done about something that is missing. */
export const IfMissing = v.picklist(['ask', 'similar', 'leave_out']);
export type IfMissing = v.InferOutput<typeof IfMissing>;

/** How a customer agreed to the shop's change. */
const Consent = v.picklist(['app', 'telephone', 'counter', 'beforehand']);
export type Consent = v.InferOutput<typeof Consent>;

/** A quantity of zero is a line that was not there, or is no more. */
const LineChange = v.object({ label: v.string(), measure: Measure, before: Count, after: Count });
export type LineChange = v.InferOutput<typeof LineChange>;

export const RefundedLine = v.object({ lineId: Id, label: v.string(), vatRate: VatRate, cents: Count });
export type RefundedLine = v.InferOutput<typeof RefundedLine>;

/** Each is the name of the operation that does it. */
const OrderAction = v.picklist([
  'cancel_order',
  'edit_order',
  'accept_proposal',
  'decline_proposal',
  'pay_order',
  'renew_hold',
  'replace_card',
  'approve_supplement',
  'refuse_supplement',
  'send_proposal',
  'reject_request',
  'start_preparing',
  'save_weights',
  'finalize_order',
  'waive_supplement',
  'leave_at_till',
  'change_taken_order',
  'change_lines',
  'answer_change',
  'mark_ready',
  'collect_order',
  'mark_uncollected',
  'refund_order',
  'notify',
]);
export type OrderAction = v.InferOutput<typeof OrderAction>;

const OrderEvent = v.object({
  /** A state that was entered, or something that happened within one. */
  type: v.picklist([
    ...OrderState.options,
    'edited',
    'slot_changed',
    'weighed',
    'line_unavailable',
    'supplement_needed',
    'supplement_refused',
    'supplement_paid',
    'supplement_waived',
    'captured',
    'hold_lapsed',
    'hold_renewed',
    'card_saved',
    'hold_failed',
    'supplement_withdrawn',
    'surplus_found',
    'change_proposed',
    'change_declined',
    'change_withdrawn',
    'left_at_till',
    'code_skipped',
    'refund_granted',
    'refund_delayed',
    'refunded',
    'refund_failed',
    'disputed',
    'dispute_won',
    'dispute_lost',
    'dispute_overturned',
  ]),
  /** Null when nobody acted: a timer, or the bank. */
  side: v.nullable(Side),
  at: Moment,
  note: v.nullable(v.string()),
  /** Why an order was cancelled without anybody asking for it. */
  cause: v.nullable(
    v.picklist([
      // Only in timelines that release 1.0.0 stored.
      'unanswered',
      'request_unanswered',
      'proposal_unanswered',
      'unpaid',
      'not_prepared',
      'hold_failed',
      'shop_suspended',
      'nothing_to_charge',
    ]),
  ),
  amountCents: v.nullable(Count),
  /** What an amendment changed. */
  lineChanges: v.optional(v.array(LineChange)),
  slotChange: v.optional(v.object({ before: Moment, after: Moment })),
  consent: v.optional(Consent),
});
export type OrderEvent = v.InferOutput<typeof OrderEvent>;

export const OrderSummary = v.object({
  id: Id,
  /** Counts from 1 in each shop. */
  number: Count,
  kind: v.picklist(['catalog', 'box', 'custom']),
  state: OrderState,
  stage: OrderStage,
  payment: OrderPayment,
  shop: v.object({ id: Id, qrSlug: v.string(), name: v.string() }),
  /** Counts the changes to its lines and amounts. A change made from an older version is refused. */
  version: Count,
  /** Whom it is for. A contact has no code, chat or notification. */
  customerKind: v.picklist(['account', 'contact']),
  /** Null once the account is deleted, or the contact erased. */
  customerName: v.nullable(v.string()),
  slotStart: Moment,
  /** Set where no time was agreed. `slotStart` is then when that half of the day begins. */
  halfDay: v.nullable(HalfDay),
  bagPlace: v.nullable(v.string()),
  guests: v.nullable(Count),
  estimateCents: Count,
  finalCents: v.nullable(Count),
  supplementCents: v.nullable(Count),
  supplementStatus: v.nullable(v.picklist(['pending', 'refused', 'paid', 'waived', 'at_till'])),
  lines: v.array(
    v.pick(OrderLine, [
      'label',
      'pricingMode',
      'pieceGrams',
      'qty',
      'grams',
      'choices',
      'estimateCents',
      'unavailable',
    ]),
  ),
  /** When it is cancelled unless its request or proposal is answered, or its payment made. */
  answerBy: v.nullable(Moment),
  unreadMessages: Count,
  /** Whether anybody at the shop has looked since the customer last needed it to. */
  seen: v.boolean(),
  /** Its slot has begun and it is not ready. */
  late: v.boolean(),
  /** What the side that asked may do now. */
  actions: v.array(OrderAction),
});
export type OrderSummary = v.InferOutput<typeof OrderSummary>;

/** What the customer last agreed to in place of a line. It lapses when they agree to another quantity. */
const AgreedLine = v.object({
  lineId: Id,
  quantity: Count,
  ...v.pick(OrderLine, ['estimateCents', 'allergens', 'alcohol']).entries,
});
export type AgreedLine = v.InferOutput<typeof AgreedLine>;

export const Order = v.object({
  ...OrderSummary.entries,
  today: ParisDate,
  shop: v.object({ ...OrderSummary.entries.shop.entries, ...Seller.entries }),
  customerPhone: v.nullable(v.string()),
  contactId: v.nullable(Id),
  teamNote: v.nullable(v.string()),
  ifMissing: IfMissing,
  /** What “similar” is measured against, once the shop has changed the lines without asking. */
  agreedLines: v.array(AgreedLine),
  /** The shop's change that waits for an answer, with the lines that the order would then have. */
  proposedChange: v.nullable(
    v.object({ id: Id, lineChanges: v.array(LineChange), lines: v.array(OrderLine) }),
  ),
  /** Whether handing it over takes the pickup code. */
  codeRule: v.picklist(['required', 'optional', 'none']),
  requestText: v.nullable(v.string()),
  preferences: v.nullable(v.string()),
  budgetCents: v.nullable(Count),
  proposalNote: v.nullable(v.string()),
  authorizedCents: Count,
  /** What the live hold and the money already taken cover together, or else the hold to come. */
  coveredCents: Count,
  takenCents: Count,
  waivedCents: Count,
  /** Refunds granted, and how much of them the bank has confirmed. */
  refundDueCents: Count,
  refundedCents: Count,
  /** Each refund granted, with the lines that it named. */
  refunds: v.array(v.object({ id: Id, lines: v.array(RefundedLine) })),
  /** The gateway has not answered every payment step yet. */
  paymentInProgress: v.boolean(),
  /** An edit or a proposal's payment was sent, and the bank has not answered. */
  pendingAmendment: v.boolean(),
  /** Paying now needs another slot first. */
  needsNewSlot: v.boolean(),
  lines: v.array(OrderLine),
  events: v.array(OrderEvent),
  receipts: v.array(
    v.object({ id: Id, kind: v.picklist(['receipt', 'credit_note']), number: Count, totalCents: Count }),
  ),
  /** For the customer only. */
  pickupCode: v.nullable(v.string()),
});
export type Order = v.InferOutput<typeof Order>;

export const AboutOrder = v.object({ orderId: Id });
export const AboutOrderAs = v.object({ orderId: Id, side: v.optional(Side, 'customer') });
export const AboutOrderVersion = v.object({ orderId: Id, version: Count });
