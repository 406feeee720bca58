import type { PaymentAccount, SavedCard } from '@butcher/core/contract/payments';
import type { Language } from '@butcher/core/locales/text';

/** In milliseconds. The server waits no longer for any answer, and an adapter must not give up sooner. */
export const LONGEST_CALL = 30_000;

export interface Payee {
  shopId: string;
  /** The shop's own account with the provider, which receives the money. */
  paymentAccount: string | null;
}

export interface PaymentParties extends Payee {
  customerId: string;
}

/** A call that is repeated with the same key and parameters has its effect once. */
export interface GatewayCall extends PaymentParties {
  key: string;
}

/** The session's key is also the key of the hold, sale or saving that follows, and the `sessionId` of its pages. */
export interface SessionCall extends GatewayCall {
  /** The page of a `save` shows no amount: there is nothing to pay today. */
  kind: 'hold' | 'sale' | 'save';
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

export interface SavedCardCall extends Omit<ChargeCall, 'method'> {
  cardId: string;
}

interface Challenged {
  status: 'action_required';
  id: string;
  actionUrl: string;
}

export interface Declined {
  status: 'declined';
  message: string;
}

/** `cardId` works until the card is removed, for that customer on that account. */
export type CardSaving = { status: 'saved'; cardId: string } | Challenged | Declined;

/** A payment as it stands now. A hold that has lapsed is `voided`. */
export type Payment =
  | Challenged
  | { status: 'authorized'; id: string; amountCents: number; expiresAt: Date }
  | { status: 'submitted_for_settlement'; id: string; amountCents: number }
  | { status: 'voided'; id: string }
  | Declined;

/** `awaiting_funds` is pending because the shop's balance does not cover it. */
export type RefundStatus = 'succeeded' | 'pending' | 'awaiting_funds' | 'failed';

export interface Refund {
  id: string;
  /** The key that made it. Null if the shop did, in the provider's dashboard. */
  key: string | null;
  amountCents: number;
  status: RefundStatus;
}

export interface Dispute {
  id: string;
  status: 'open' | 'won' | 'lost';
  amountCents: number;
  /** All that has left the shop's balance for it, and all that has come back. Fees are in neither. */
  withdrawnCents: number;
  returnedCents: number;
}

/** All that has happened to a payment, whoever caused it. */
export interface PaymentHistory {
  isHeld: boolean;
  isDescribed: boolean;
  refunds: Refund[];
  disputes: Dispute[];
}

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
  /** Finds a refund by its id or, without one, by the key that made it. Null if there is none. */
  lookupRefund: (call: PaymentCall & { refundId: string | null }) => Promise<RefundStatus | null>;

  readHistory: (call: Payee & { paymentId: string }) => Promise<PaymentHistory>;
  /** The ids of the payments that may have changed since then, or as far back as the provider remembers. */
  listChanged: (call: Payee & { since: Date | null }) => Promise<string[]>;
  /** Sets what the shop reads beside the payment in its dashboard. */
  describe: (call: Payee & { paymentId: string; description: string }) => Promise<void>;

  /** Keeps a card for holds in its owner's absence. No money is held or moved. */
  saveCard: (call: Omit<ChargeCall, 'amountCents'>) => Promise<CardSaving>;
  /** Finds the saving that this key made. Null if there is none. */
  lookupSaving: (call: GatewayCall & { language: Language }) => Promise<CardSaving | null>;
  /** Nobody is there to answer a challenge, so a bank that wants one has declined. The hold may last under five days. */
  authorizeSavedCard: (call: SavedCardCall) => Promise<Payment>;
  listCards: (parties: PaymentParties) => Promise<SavedCard[]>;
  /** Does nothing unless it is one of this customer's at this shop. */
  removeCard: (call: PaymentParties & { cardId: string }) => Promise<void>;
  /** Drops the cards that the customer saved at this shop. */
  forgetCustomer: (parties: PaymentParties) => Promise<void>;

  /** Gives the id of a new, empty account. Asked again for the same shop, it gives the same. */
  openAccount: (shopId: string, ownerEmail: string) => Promise<string>;
  /** The provider's own pages, for a real browser. Coming back from them proves nothing. */
  openOnboarding: (call: { paymentAccount: string; returnUrl: string }) => Promise<{ url: string }>;
  checkAccount: (paymentAccount: string) => Promise<PaymentAccount>;
}
