import type { FieldProblems, Rule } from './problems.ts';

/** The closed list of failures, with their HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  signed_out: 401,
  not_allowed: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  limit_reached: 409,
  update_required: 426,
  /** What a client makes of a refusal that is newer than itself. */
  refused: 400,

  wrong_code: 400,
  code_expired: 400,
  passkey_refused: 400,
  account_has_open_orders: 409,
  account_has_open_refund: 409,

  shop_unavailable: 404,
  shop_paused: 409,
  item_unavailable: 409,
  sold_out: 409,
  price_changed: 409,
  amount_too_small: 400,
  amount_too_large: 400,
  slot_full: 409,
  slot_unavailable: 409,
  too_many_requests_open: 409,
  too_many_checkouts: 429,
  already_ordered: 409,

  payment_declined: 402,
  payment_needed: 402,
  payment_session_expired: 409,
  payment_in_progress: 409,

  item_not_that_day: 409,
  earlier_terms_stand: 409,
  busy: 503,
  too_many_declines: 429,
  too_many_orders_open: 409,
  customer_blocked: 403,
  changed_elsewhere: 409,
  excess_was_refused: 409,
  not_enough_left: 409,
  card_in_use: 409,
  order_changed: 409,
  line_is_the_butchers: 409,
  below_amount_paid: 409,
  wrong_pickup_code: 400,
  pickup_code_locked: 429,

  chat_closed: 409,
  unsupported_photo: 415,
  photo_too_large: 413,

  server_error: 500,
  unreachable: 503,
  gateway_unavailable: 503,
  payment_unconfirmed: 503,
  sign_in_unavailable: 503,
  timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorDetails {
  fields?: FieldProblems;
  /** The card provider's own words. */
  providerMessage?: string;
  /** The current figures, when those that the customer saw are stale. */
  estimateCents?: number;
  amountCents?: number;
  itemIds?: string[];
  orderId?: string;
  format?: string;
  limit?: number;
  retryAfterSeconds?: number;
  /** What `order_changed` was, where the caller could not guess. */
  cause?: 'preparation_started';
}

export interface ErrorBody {
  error: ErrorDetails & { code: ErrorCode };
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }

  /** Whether the very same call may succeed later. */
  get temporary(): boolean {
    return ERROR_STATUS[this.code] >= 500 || this.code === 'update_required';
  }
}

/** Refuses one field of the input, named by its dotted path. */
export const invalidField = (path: string, rule: Rule, limit?: number): ApiError =>
  new ApiError('invalid_input', { fields: { [path]: { rule, limit } } });
