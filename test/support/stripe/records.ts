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

const STAGES = {
  new: [
    'restricted',
    'identity.business_details.registered_name',
    'representative.given_name',
    'external_account',
  ],
  no_bank: ['restricted', 'external_account'],
  in_review: ['pending'],
  active: ['active'],
};
const LATER_REFUSALS = {
  later_decline: NO_FUNDS,
  later_expire: { code: 'expired_card' },
  later_challenge: { code: 'authentication_required' },
};
const CARD = { brand: 'visa', display_brand: 'visa', last4: '4242', exp_month: 4, exp_year: 2029 };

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

  /** Makes the change, and the event that tells of it. */
  function change(object, type: string, fields: object = {}) {
    Object.assign(object, fields);
    make('evt', object.account, {
      type,
      paymentId: object.payment_intent ?? object.id,
      data: { object: { ...object } },
    });
    return object;
  }

  function approve(intent) {
    if (intent.usage) {
      Object.assign(objects.get(intent.payment_method), { customer: intent.customer, usage: intent.usage });
      intent.status = 'succeeded';
      return;
    }
    const isHold = intent.capture_method === 'manual';
    const card = { capture_before: seconds() + ((intent.isOffSession ? 4.75 : 7) * DAY) / SECOND };
    change(intent, `payment_intent.${isHold ? 'amount_capturable_updated' : 'succeeded'}`, {
      status: isHold ? 'requires_capture' : 'succeeded',
      amount_capturable: isHold ? intent.amount : 0,
      amount_received: isHold ? 0 : intent.amount,
      latest_charge: make('ch', intent.account, { payment_method_details: { card } }),
    });
    if (intent.setup_future_usage) objects.get(intent.payment_method).customer = intent.customer;
  }

  function decline(intent, error): never {
    Object.assign(intent, {
      status: 'requires_payment_method',
      [intent.usage ? 'last_setup_error' : 'last_payment_error']: error,
    });
    throw new Refusal(402, error.code, error);
  }

  /** Makes a PaymentIntent or a SetupIntent, and confirms it. */
  function confirmNew(prefix: string, account: string, form, fields: object) {
    const token = form.payment_method
      ? { payment_method: form.payment_method }
      : get('ctoken', account, form.confirmation_token);
    const card = get('pm', account, token.payment_method);
    if (token.isSpent || ((card.customer || form.payment_method) && card.customer !== form.customer))
      throw new Refusal(400, 'payment_method_unexpected_state');

    const intent = make(prefix, account, {
      ...fields,
      customer: get('cus', account, form.customer).id,
      metadata: form.metadata,
      payment_method: card.id,
      setup_future_usage: token.setup_future_usage,
      status: 'requires_action',
    });
    token.isSpent = true;
    if (card.behaviour === 'decline') decline(intent, NO_FUNDS);
    if (intent.isOffSession) {
      const refusal = LATER_REFUSALS[card.usage === 'off_session' ? card.behaviour : 'later_challenge'];
      if (refusal) decline(intent, refusal);
    }
    if (intent.isOffSession || card.behaviour !== 'challenge') approve(intent);
    return intent;
  }

  function createIntent(account: string, form) {
    const { amount, capture_method, description, off_session } = form;
    if (objects.get(account).cannotCharge) throw new Refusal(400, 'testmode_charges_only');
    if (Number(amount) < 50) throw new Refusal(400, 'amount_too_small');
    return confirmNew('pi', account, form, {
      amount: Number(amount),
      capture_method,
      description,
      isOffSession: off_session === 'true',
    });
  }

  const createSetup = (account: string, form) => confirmNew('seti', account, form, { usage: form.usage });

  function capture(intent, amount: number) {
    if (intent.status !== 'requires_capture') throw new Refusal(400, 'payment_intent_unexpected_state');
    if (intent.isReleasedByBank) throw new Refusal(400, 'charge_expired_for_capture');
    if (amount > intent.amount) throw new Refusal(400, 'amount_too_large');
    return change(intent, 'payment_intent.succeeded', {
      status: 'succeeded',
      amount_capturable: 0,
      amount_received: amount,
    });
  }

  function cancel(intent) {
    if (['succeeded', 'canceled'].includes(intent.status))
      throw new Refusal(400, 'payment_intent_unexpected_state');
    return change(intent, 'payment_intent.canceled', { status: 'canceled', amount_capturable: 0 });
  }

  function createRefund(account: string, { payment_intent, amount, metadata }) {
    const intent = get('pi', account, payment_intent);
    if (intent.isDisputed) throw new Refusal(400, 'charge_disputed');
    const earlier = list('re', account, { payment_intent }).filter(({ status }) => status !== 'failed');
    if (earlier.reduce((sum, each) => sum + each.amount, Number(amount)) > intent.amount_received)
      throw new Refusal(400, 'amount_too_large', { param: 'amount' });
    const refund = make('re', account, {
      payment_intent,
      amount: Number(amount),
      metadata,
      status: 'succeeded',
    });
    const wait = objects.get(account).lacksFunds && {
      status: 'pending',
      pending_reason: 'insufficient_funds',
    };
    return change(refund, 'refund.created', { ...wait });
  }

  const ofIntent = (prefix, { account, id }) => list(prefix, account, { payment_intent: id });

  function openDispute(intent, amount: number) {
    const { account, id } = Object.assign(intent, { isDisputed: true });
    const dispute = make('du', account, {
      payment_intent: id,
      amount,
      balance_transactions: [{ amount: -amount }],
    });
    change(dispute, 'charge.dispute.created', { status: 'needs_response' });
  }

  function winDispute(intent) {
    const [dispute] = ofIntent('du', Object.assign(intent, { isDisputed: false }));
    dispute.balance_transactions.push({ amount: dispute.amount });
    change(dispute, 'charge.dispute.closed', { status: 'won' });
  }

  /** What a shop does in its dashboard, and what banks do. */
  const dashboard = {
    capture: (intent) => capture(intent, intent.amount),
    cancel,
    refund: ({ account, id }, amount) => createRefund(account, { payment_intent: id, amount, metadata: {} }),
    pay_pending_refunds: (intent) =>
      ofIntent('re', intent).map((each) => change(each, 'refund.updated', { status: 'succeeded' })),
    bounce_refunds: (intent) =>
      ofIntent('re', intent).map((each) => change(each, 'refund.failed', { status: 'failed' })),
    dispute(intent) {
      const refunds = ofIntent('re', intent).filter(({ status }) => status !== 'failed');
      openDispute(
        intent,
        refunds.reduce((left, { amount }) => left - amount, intent.amount_received),
      );
    },
    dispute_despite_refunds: (intent) => openDispute(intent, intent.amount_received),
    win_dispute: winDispute,
    overturn_dispute: winDispute,
    lose_dispute: (intent) => change(ofIntent('du', intent)[0], 'charge.dispute.closed', { status: 'lost' }),
  };

  /** As the second version of the API shows it, which knows only the accounts that it made. */
  function readAccount(id: string) {
    if (!objects.has(id)) throw new Refusal(403, 'account_invalid');
    const [status, ...asked] = STAGES[objects.get(id).stage] ?? [];
    if (!status) throw new Refusal(400, 'v1_account_instead_of_v2_account');
    const entries = asked.map((description) => ({
      description,
      awaiting_action_from: 'user',
      minimum_deadline: { status: 'past_due' },
    }));
    return {
      id,
      configuration: { merchant: { capabilities: { card_payments: { status } } } },
      requirements: { entries },
    };
  }

  /** What Stripe.js does, given the secrets in a page's address. */
  const browser = {
    savedCards: (secrets) =>
      list('pm', secrets.stripeAccount, { customer: bySecret('cuss', secrets).customer }),

    createToken(secrets, { card = 'approve', save = false }) {
      const account = bySecret('cuss', secrets).account;
      const method =
        card === 'saved'
          ? browser.savedCards(secrets)[0]
          : make('pm', account, { behaviour: card, card: CARD });
      return make('ctoken', account, {
        payment_method: method.id,
        setup_future_usage: save ? 'on_session' : null,
      }).id;
    },

    onboard(url: string, stage: string) {
      const link = objects.get(url.split('/').at(-1));
      objects.get(link.forAccount).stage = stage;
      return link.return_url;
    },

    answerChallenge(secrets, isConfirmed: boolean) {
      const intent = bySecret(secrets.clientSecret.split('_')[0], secrets);
      if (intent.status !== 'requires_action') return;
      const last_payment_error = { code: 'payment_intent_authentication_failure' };
      if (isConfirmed) approve(intent);
      else Object.assign(intent, { status: 'requires_payment_method', last_payment_error });
    },
  };

  return {
    objects,
    make,
    get,
    list,
    createIntent,
    createSetup,
    capture,
    cancel,
    createRefund,
    readAccount,
    dashboard,
    browser,
  };
}
