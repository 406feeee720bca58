import * as v from 'valibot';
import { LIMITS } from '../rules/limits.ts';
import {
  cents,
  Count,
  Guests,
  Id,
  Instant,
  Language,
  listOf,
  Note,
  orBlank,
  ParisDate,
  text,
} from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { BasketLine, linesOf, Quantity } from './order-lines.ts';
import { IfMissing, AboutOrder, AboutOrderAs, AboutOrderVersion, Order, OrderSummary } from './orders.ts';
import { CardPayment } from './payments.ts';

/** After the bank's challenge at `actionUrl`, the client sends the same request again. */
const PaymentOutcome = v.variant('status', [
  v.object({ status: v.literal('done'), order: Order }),
  v.object({ status: v.literal('action_required'), actionUrl: v.string() }),
]);
export type PaymentOutcome = v.InferOutput<typeof PaymentOutcome>;

export const Budget = cents(100, LIMITS.orderCents);
export const CustomRequest = v.object({
  requestText: text(LIMITS.requestMinLength, LIMITS.noteLength),
  guests: Guests,
  preferences: orBlank(Note),
  budgetCents: v.nullish(Budget, null),
});

/** The client names its basket or form with `draftId`: however often it is sent, it makes one order. */
const NewOrder = v.object({ draftId: Id, shopId: Id, slotStart: Instant });

/** The customer declares that they are 18 or over. It is kept with the terms, and the shop checks at the counter. */
const IsOfAge = v.optional(v.boolean());

export const orderingOperations = {
  open_payment_session: {
    summary:
      'Get the address of the card page for one payment, unless the caller would be refused whatever the card.',
    access: 'account',
    input: v.object({
      shopId: Id,
      amountCents: CardPayment.entries.amountCents,
      /** `save` keeps the card for a later hold of at most that amount. */
      kind: v.optional(v.picklist(['hold', 'sale', 'save']), 'hold'),
      /** The basket that it is to pay for. */
      draftId: v.optional(Id),
      /** It is to pay for what the shop has not yet taken on, such as an edit or a proposal. */
      isForNewTerms: v.optional(v.boolean(), false),
      /** Of the card page, the bank's challenge and a decline's reason. Left out, it is the account's. */
      language: v.optional(Language),
    }),
    output: v.object({ sessionId: Id, url: v.string() }),
  },
  create_order: {
    summary:
      'Price a basket, take a place in its slot, hold the amount on the card and create the order. More than 7 days ahead, the payment is a `save`.',
    access: 'account',
    input: v.object({
      ...NewOrder.entries,
      lines: linesOf(BasketLine),
      ifMissing: v.optional(IfMissing),
      isOfAge: IsOfAge,
      payment: CardPayment,
    }),
    output: PaymentOutcome,
  },
  get_checkout: {
    summary: 'What became of a basket or a request whose answer never came.',
    access: 'account',
    input: v.pick(NewOrder, ['draftId', 'shopId']),
    output: v.variant('status', [
      v.object({ status: v.picklist(['none', 'pending']) }),
      v.object({ status: v.literal('placed'), order: Order }),
    ]),
  },
  abandon_payment: {
    summary: 'Give up a payment that awaits 3-D Secure, and free its place.',
    access: 'account',
    input: v.object({ sessionId: Id }),
    output: v.object({}),
  },
  create_request: {
    summary: 'Ask a shop for a proposal.',
    access: 'account',
    input: v.object({ ...NewOrder.entries, ...CustomRequest.entries }),
    output: Order,
  },
  list_orders: {
    summary: 'The caller’s orders, newest first, 20 at a time.',
    access: 'account',
    input: v.object({ before: v.optional(Id) }),
    output: v.object({
      today: ParisDate,
      orders: v.array(OrderSummary),
      /** With the first page: the open or uncollected orders that only a later one holds. */
      olderOpenOrders: v.array(OrderSummary),
      nextBefore: v.nullable(Id),
    }),
  },
  get_order: {
    summary: 'One order, as its customer or its shop sees it.',
    access: 'account',
    input: AboutOrderAs,
    output: Order,
  },
  cancel_order: {
    summary: 'Cancel an order, release its hold and refund what was taken. A shop must give a reason.',
    access: 'account',
    input: v.object({ ...AboutOrderAs.entries, reason: orBlank(Note) }),
    output: Order,
  },
  edit_order: {
    summary:
      'Change the slot or the quantities, or add items at today’s prices; lines left out are removed. Fails with payment_needed if the card must be asked again.',
    access: 'account',
    input: v.object({
      ...AboutOrderVersion.entries,
      slotStart: v.optional(Instant),
      lines: v.optional(listOf(v.object({ lineId: Id, quantity: Quantity }), 0, LIMITS.basketLines)),
      added: v.optional(listOf(BasketLine, 0, LIMITS.basketLines), []),
      isOfAge: IsOfAge,
      payment: v.optional(CardPayment),
    }),
    output: PaymentOutcome,
  },
  accept_proposal: {
    summary: 'Accept the proposal at the estimate that the customer saw.',
    access: 'account',
    input: v.object({ ...AboutOrderVersion.entries, estimateCents: Count }),
    output: Order,
  },
  decline_proposal: { summary: 'Decline the proposal.', access: 'account', input: AboutOrder, output: Order },
  pay_order: {
    summary: 'Hold the amount of an accepted proposal, in a new slot if its own is too near.',
    access: 'account',
    input: v.object({
      orderId: Id,
      slotStart: v.optional(Instant),
      ifMissing: v.optional(IfMissing),
      isOfAge: IsOfAge,
      payment: CardPayment,
    }),
    output: PaymentOutcome,
  },
  renew_hold: {
    summary: 'Replace a hold that lapsed before the order was weighed, or that a saved card refused.',
    access: 'account',
    input: v.object({ orderId: Id, payment: CardPayment }),
    output: PaymentOutcome,
  },
  replace_card: {
    summary: 'Save another card for an order whose hold is still to come.',
    access: 'account',
    input: v.object({ orderId: Id, payment: CardPayment }),
    output: PaymentOutcome,
  },
  approve_supplement: {
    summary: 'Pay the supplement, after which the hold is captured.',
    access: 'account',
    input: v.object({ orderId: Id, payment: CardPayment }),
    output: PaymentOutcome,
  },
  refuse_supplement: {
    summary: 'Refuse the supplement, so that the shop cuts less or waives it.',
    access: 'account',
    input: AboutOrder,
    output: Order,
  },
} satisfies OperationGroup;
