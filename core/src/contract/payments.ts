import * as v from 'valibot';
import { LIMITS } from '../rules/limits.ts';
import { cents, Id, text } from './fields.ts';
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

/** What a gateway's page posts, as JSON text, to the WebView or the window that frames it. */
export const CardPageMessage = v.variant('type', [
  v.object({ type: v.literal('payment_method'), sessionId: Id, methodToken: MethodToken }),
  v.object({ type: v.literal('challenge_ended'), sessionId: Id }),
]);
export type CardPageMessage = v.InferOutput<typeof CardPageMessage>;

export const paymentOperations = {
  open_payment_session: {
    summary: 'Get the address of the card page for one payment.',
    access: 'account',
    input: v.object({
      shopId: Id,
      amountCents: Charge,
      kind: v.optional(v.picklist(['hold', 'sale']), 'hold'),
    }),
    output: v.object({ sessionId: Id, url: v.string() }),
  },
} satisfies OperationGroup;
