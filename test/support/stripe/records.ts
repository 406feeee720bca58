// What Stripe keeps and the rules that it applies, as its SDK's types and its documentation describe them.
import { randomUUID } from 'node:crypto';
import { DAY, SECOND } from '@butcher/server/platform/time/durations';
import type { Clock } from '@butcher/server/ports/clock';

export class Refusal extends Error {
  status: number;
  error: object;

  constructor(status: number, code: string, details: object = {}) {
    super(code);
    this.status = status;
    const type = status === 402 ? 'card_error' : 'invalid_request_error';
    this.error = { type, code, message: `Refused: ${code}`, ...details };
  }
}

const NO_FUNDS = { type: 'card_error', code: 'card_declined', decline_code: 'insufficient_funds' };

export type StripeRecords = ReturnType<typeof createStripeRecords>;

export function createStripeRecords(clock: Clock) {
  const objects = new Map();
  const seconds = () => Math.floor(clock.now().getTime() / SECOND);

  function make(prefix: string, account: string | null, fields: object = {}) {
    const id = `${prefix}_${randomUUID().replaceAll('-', '')}`;
    objects.set(id, { id, account, created: seconds(), client_secret: `${id}_secret_x`, ...fields });
    return objects.get(id);
  }

  /** One account never sees another's objects. */
  function get(prefix: string, account: string, id: string) {
    const found = objects.get(id);
    if (found?.account !== account || !id.startsWith(`${prefix}_`))
      throw new Refusal(404, 'resource_missing');
    const lapsesAt = found.latest_charge?.payment_method_details.card.capture_before;
    if (found.status === 'requires_capture' && lapsesAt <= seconds()) found.status = 'canceled';
    return found;
  }

  const bySecret = (prefix: string, { stripeAccount, clientSecret }: Record<string, string>) =>
    get(prefix, stripeAccount, clientSecret.split('_secret_')[0]);

  /** Newest first. */
  const list = (prefix: string, account: string, wanted: object = {}) =>
    [...objects.values()]
      .filter((each) => each.id.startsWith(`${prefix}_`) && each.account === account)
      .filter((each) => Object.entries(wanted).every(([name, value]) => each[name] === value))
      .reverse();

  function approve(intent) {
    const isHold = intent.capture_method === 'manual';
    const card = { capture_before: seconds() + (7 * DAY) / SECOND };
    Object.assign(intent, {
      status: isHold ? 'requires_capture' : 'succeeded',
      amount_capturable: isHold ? intent.amount : 0,
      amount_received: isHold ? 0 : intent.amount,
      latest_charge: make('ch', intent.account, { payment_method_details: { card } }),
    });
    if (intent.setup_future_usage) objects.get(intent.payment_method).customer = intent.customer;
  }

  function createIntent(account: string, form) {
    if (objects.get(account).cannotCharge) throw new Refusal(400, 'testmode_charges_only');
    if (Number(form.amount) < 50) throw new Refusal(400, 'amount_too_small');
    const token = get('ctoken', account, form.confirmation_token);
    const card = objects.get(token.payment_method);
    if (token.payment_intent || (card.customer && card.customer !== form.customer))
      throw new Refusal(400, 'payment_method_unexpected_state');

    const intent = make('pi', account, {
      amount: Number(form.amount),
      capture_method: form.capture_method,
      customer: get('cus', account, form.customer).id,
      metadata: form.metadata,
      payment_method: card.id,
      setup_future_usage: token.setup_future_usage,
      status: 'requires_action',
    });
    token.payment_intent = intent.id;
    if (card.behaviour === 'approve') approve(intent);
    if (card.behaviour !== 'decline') return intent;
    Object.assign(intent, { status: 'requires_payment_method', last_payment_error: NO_FUNDS });
    throw new Refusal(402, 'card_declined', { ...NO_FUNDS, payment_intent: intent });
  }

  function capture(intent, amount: number) {
    if (intent.status !== 'requires_capture') throw new Refusal(400, 'payment_intent_unexpected_state');
    if (intent.isReleasedByBank) throw new Refusal(400, 'charge_expired_for_capture');
    if (amount > intent.amount) throw new Refusal(400, 'amount_too_large');
    return Object.assign(intent, { status: 'succeeded', amount_capturable: 0, amount_received: amount });
  }

  function cancel(intent) {
    if (['succeeded', 'canceled'].includes(intent.status))
      throw new Refusal(400, 'payment_intent_unexpected_state');
    return Object.assign(intent, { status: 'canceled', amount_capturable: 0 });
  }

  function createRefund(account: string, { payment_intent, amount, metadata }) {
    const intent = get('pi', account, payment_intent);
    if (intent.isDisputed) throw new Refusal(400, 'charge_disputed');
    const earlier = list('re', account, { payment_intent }).filter(({ status }) => status !== 'failed');
    if (earlier.reduce((sum, each) => sum + each.amount, Number(amount)) > intent.amount_received)
      throw new Refusal(400, 'amount_too_large');
    const status = objects.get(account).lacksFunds ? 'pending' : 'succeeded';
    return make('re', account, { payment_intent, amount: Number(amount), metadata, status });
  }

  /** What Stripe.js does, given the secrets in a page's address. */
  const browser = {
    savedCards: (secrets) =>
      list('pm', secrets.stripeAccount, { customer: bySecret('cuss', secrets).customer }),

    createToken(secrets, { card = 'approve', save = false }) {
      const account = bySecret('cuss', secrets).account;
      const method =
        card === 'saved' ? browser.savedCards(secrets)[0] : make('pm', account, { behaviour: card });
      return make('ctoken', account, {
        payment_method: method.id,
        setup_future_usage: save ? 'on_session' : null,
      }).id;
    },

    answerChallenge(secrets, isConfirmed: boolean) {
      const intent = bySecret('pi', secrets);
      if (intent.status !== 'requires_action') return;
      const last_payment_error = { code: 'payment_intent_authentication_failure' };
      if (isConfirmed) approve(intent);
      else Object.assign(intent, { status: 'requires_payment_method', last_payment_error });
    },
  };

  return { objects, make, get, list, createIntent, capture, cancel, createRefund, browser };
}
