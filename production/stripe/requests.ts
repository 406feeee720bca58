import type { Payee } from '@butcher/server/ports/payment-gateway';
import Stripe from 'stripe';

/** Charges are direct: every request is made as the shop's own account. */
export function asShop({ paymentAccount }: Payee): { stripeAccount: string } {
  if (!paymentAccount) throw new Error('The shop has no Stripe account');
  return { stripeAccount: paymentAccount };
}

/** Stripe understood the request and said no. A bad API key, a rate limit or a key in use says nothing. */
export const isRefusal = (error: unknown): error is Stripe.errors.StripeError =>
  error instanceof Stripe.errors.StripeCardError || error instanceof Stripe.errors.StripeInvalidRequestError;

export const hasShopLeft = (error: unknown): boolean =>
  error instanceof Stripe.errors.StripePermissionError && error.code === 'account_invalid';

/** For an error that becomes an answer, and that the server would otherwise never see. */
export type NoteRefusal = (error: unknown) => void;

/** What Stripe's support asks for. The error itself can carry a payment's secret. */
export function detailsOf(error: unknown): object {
  if (!(error instanceof Stripe.errors.StripeError)) return { err: error };
  const { type, code, decline_code: declineCode, param, requestId, message } = error;
  return { stripe: { type, code, declineCode, param, requestId, message } };
}

/** The request may have had its effect, and its key will only ever give this same error. */
export const isFault = (error: unknown): boolean =>
  error instanceof Stripe.errors.StripeAPIError && Number(error.statusCode) >= 500;

/** A repeated key gives the first answer, however old. */
export const isReplay = ({ lastResponse }: Stripe.Response<unknown>): boolean =>
  lastResponse.headers['idempotent-replayed'] === 'true';

/** Unlike Stripe's search, its lists show an object as soon as it is made. */
export async function findByKey<Made extends { metadata: Stripe.Metadata | null }>(
  list: AsyncIterable<Made>,
  key: string,
): Promise<Made | undefined> {
  for await (const made of list) if (made.metadata?.operation_key === key) return made;
  return undefined;
}
