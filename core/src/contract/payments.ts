import * as v from 'valibot';
import { LIMITS } from '../rules/limits.ts';
import { cents, Id, line, Nothing, text } from './fields.ts';
import type { OperationGroup } from './operation.ts';

/** Twice the largest order leaves room for its hold and for its final weights. */
const Charge = cents(LIMITS.minChargeCents, 2 * LIMITS.orderCents);
const MethodToken = text(1, 500);

/** Sending the same payment again never charges twice: it gives that payment's outcome. */
export const CardPayment = v.object({
  sessionId: Id,
  methodToken: MethodToken,
  /** The hold or the supplement that the customer saw. */
  amountCents: Charge,
});
export type CardPayment = v.InferOutput<typeof CardPayment>;

/** What a gateway's page posts, as JSON text, to the WebView or the window that frames it, after a first `{"type":"ready"}`. */
export const CardPageMessage = v.variant('type', [
  v.object({ type: v.literal('payment_method'), sessionId: Id, methodToken: MethodToken }),
  v.object({ type: v.literal('challenge_ended'), sessionId: Id }),
]);
export type CardPageMessage = v.InferOutput<typeof CardPageMessage>;

const SavedCard = v.object({
  cardId: line(1, 255),
  /** As a person reads it: `Visa`. */
  brand: v.string(),
  lastFour: v.string(),
  /** As on the card: `04/29`. */
  expiry: v.string(),
});
export type SavedCard = v.InferOutput<typeof SavedCard>;

/** Where a shop's account with the provider stands. Only an `active` one takes cards. */
const PaymentAccount = v.object({
  status: v.picklist(['none', 'incomplete', 'in_review', 'active', 'closed']),
  /** What the provider waits for from the owner. An active account may be asked too. */
  missing: v.array(v.picklist(['business', 'people', 'documents', 'bank_account', 'terms', 'other'])),
  dashboardUrl: v.nullable(v.string()),
});
export type PaymentAccount = v.InferOutput<typeof PaymentAccount>;

export const paymentOperations = {
  list_saved_cards: {
    summary: 'The cards that the caller has saved, shop by shop.',
    access: 'account',
    input: Nothing,
    output: v.object({
      cards: v.array(v.object({ ...SavedCard.entries, shopId: Id, shopName: v.string() })),
    }),
  },
  remove_saved_card: {
    summary: 'Remove one of the caller’s saved cards, if it is still there.',
    access: 'account',
    input: v.object({ shopId: Id, cardId: SavedCard.entries.cardId }),
    output: Nothing,
  },
  get_payment_account: {
    summary: 'For a shop’s owner: where its account stands, as the provider says now.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: PaymentAccount,
  },
  set_up_payments: {
    summary: 'For a shop’s owner: get the address of the provider’s onboarding, which works once.',
    access: 'account',
    input: v.object({ shopId: Id, from: v.optional(v.picklist(['browser', 'phone']), 'browser') }),
    output: v.object({ url: v.string() }),
  },
} satisfies OperationGroup;
