import type {
  PaymentCall,
  PaymentGateway,
  Refund,
  RefundStatus,
} from '@butcher/server/ports/payment-gateway';
import type Stripe from 'stripe';
import { asShop, findByKey, isFault, isRefusal, isReplay, type NoteRefusal } from './requests.ts';

function statusOf({ status, pending_reason: reason }: Stripe.Refund): RefundStatus {
  if (status === 'failed' || status === 'canceled') return 'failed';
  if (status === 'succeeded') return status;
  return reason === 'insufficient_funds' ? 'awaiting_funds' : 'pending';
}

export const refundOf = (refund: Stripe.Refund): Refund => ({
  id: refund.id,
  key: refund.metadata?.operation_key ?? null,
  amountCents: refund.amount,
  status: statusOf(refund),
});

export function createRefunds(
  stripe: Stripe,
  noteRefusal: NoteRefusal,
): Pick<PaymentGateway, 'refund' | 'lookupRefund'> {
  async function lookupRefund(
    call: PaymentCall & { refundId?: string | null },
  ): Promise<RefundStatus | null> {
    if (call.refundId) return statusOf(await stripe.refunds.retrieve(call.refundId, {}, asShop(call)));
    const refunds = stripe.refunds.list({ payment_intent: call.paymentId, limit: 100 }, asShop(call));
    const refund = await findByKey(refunds, call.key);
    return refund ? statusOf(refund) : null;
  }

  return {
    lookupRefund,
    async refund(call) {
      const { key, paymentId, amountCents } = call;
      try {
        const made = await stripe.refunds.create(
          { payment_intent: paymentId, amount: amountCents, metadata: { operation_key: key } },
          { ...asShop(call), idempotencyKey: key },
        );
        return statusOf(isReplay(made) ? await stripe.refunds.retrieve(made.id, {}, asShop(call)) : made);
      } catch (error) {
        if (isRefusal(error)) noteRefusal(error);
        const found = (isRefusal(error) || isFault(error)) && (await lookupRefund(call));
        if (found) return found;
        if (isRefusal(error)) return 'failed';
        throw error;
      }
    },
  };
}
