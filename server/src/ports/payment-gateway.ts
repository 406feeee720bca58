import type { Language } from '@butcher/core/locales/text';

export interface PaymentParties {
  customerId: string;
  shopId: string;
  /** The shop's own account with the provider, which receives the money. */
  paymentAccount: string | null;
}

/** A call that is repeated with the same key and parameters has its effect once. */
export interface GatewayCall extends PaymentParties {
  key: string;
}

/** The session's key is also the key of the hold or sale that follows, and the `sessionId` of its pages. */
export interface SessionCall extends GatewayCall {
  kind: 'hold' | 'sale';
  amountCents: number;
  language: Language;
}

export interface ChargeCall extends GatewayCall {
  amountCents: number;
  /** The token from the card page. It works once. */
  method: string;
  language: Language;
}

export interface PaymentCall extends GatewayCall {
  paymentId: string;
}

/** A payment as it stands now. A hold that has lapsed is `voided`. */
export type Payment =
  | { status: 'action_required'; id: string; actionUrl: string }
  | { status: 'authorized'; id: string; amountCents: number; expiresAt: Date }
  | { status: 'submitted_for_settlement'; id: string; amountCents: number }
  | { status: 'voided'; id: string }
  | { status: 'declined'; message: string };

export type RefundStatus = 'succeeded' | 'pending' | 'failed';

/**
 * A method throws only when the outcome is unknown; the server then repeats it with the same key.
 * Capturing or voiding a payment that is past it is no error: the answer is the payment as it stands.
 */
export interface PaymentGateway {
  /** Where its card and challenge pages are served, so that the browser app may frame them. */
  readonly pageOrigin: string;
  /** If so, a shop without an account takes no orders. */
  readonly needsPaymentAccount: boolean;

  openSession: (call: SessionCall) => Promise<{ url: string }>;
  authorize: (call: ChargeCall) => Promise<Payment>;
  sale: (call: ChargeCall) => Promise<Payment>;
  /** Takes up to the held amount, once, and releases the rest. */
  capture: (call: PaymentCall & { amountCents: number }) => Promise<Payment>;
  void: (call: PaymentCall) => Promise<Payment>;
  refund: (call: PaymentCall & { amountCents: number }) => Promise<RefundStatus>;
  /** Finds a payment by its id or, without one, by the key that made it. Null if there is none. */
  lookup: (
    call: GatewayCall & { paymentId: string | null; language: Language | null },
  ) => Promise<Payment | null>;
  /** Finds the refund that this key made. Null if there is none. */
  lookupRefund: (call: PaymentCall) => Promise<RefundStatus | null>;
  /** Drops the cards that the customer saved at this shop. */
  forgetCustomer: (parties: PaymentParties) => Promise<void>;
}
