import type { PaymentCall, PaymentGateway, RefundStatus } from '@butcher/server/ports/payment-gateway';
import type Stripe from 'stripe';
import { asShop, findByKey, isFault, isRefusal, isReplay } from './requests.ts';

function statusOf({ status }: Stripe.Refund): RefundStatus {
  if (status === 'failed' || status === 'canceled') return 'failed';
  return status === 'succeeded' ? status : 'pending';
}

export function createRefunds(stripe: Stripe): Pick<PaymentGateway, 'refund' | 'lookupRefund'> {
  async function lookupRefund(call: PaymentCall): Promise<RefundStatus | null> {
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
        const found = (isRefusal(error) || isFault(error)) && (await lookupRefund(call));
        if (found) return found;
        if (isRefusal(error)) return 'failed';
        throw error;
      }
    },
  };
}
