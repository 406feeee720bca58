import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';
import { Refusal, type StripeRecords } from './records.ts';

type Mishap = 'slow' | 'rate_limit' | 'fault_before' | 'fault_after' | 'lose_reply';

const FAULT = { status: 500, body: JSON.stringify({ error: { type: 'api_error', message: 'Our fault' } }) };
const PAGE_SIZE = 2;

function pageOf(all: { id: string }[], { starting_after }) {
  const rest = all.slice(all.findIndex(({ id }) => id === starting_after) + 1);
  return { object: 'list', data: rest.slice(0, PAGE_SIZE), has_more: rest.length > PAGE_SIZE };
}

const routesOver = ({
  make,
  get,
  list,
  createIntent,
  createSetup,
  capture,
  cancel,
  createRefund,
  readAccount,
}: StripeRecords) => ({
  'POST /v2/core/accounts': (_, { contact_email, dashboard, defaults }) =>
    make('acct', null, { stage: 'new', contact_email, dashboard, defaults }),
  'GET /v2/core/accounts/:id': (_, { id }) => readAccount(id),
  'GET /v1/accounts/:id': (_, { id }) => ({ id, charges_enabled: !get('acct', null, id).cannotCharge }),
  'POST /v2/core/account_links': (_, { account, use_case }) => ({
    url: `https://connect.example/${make('link', null, { forAccount: account, ...use_case.account_onboarding }).id}`,
  }),
  'GET /v1/payment_method_domains': (account, form) =>
    pageOf(list('pmd', account, { domain_name: form.domain_name }), form),
  'POST /v1/payment_method_domains': (account, { domain_name }) => make('pmd', account, { domain_name }),
  'GET /v1/events': (account, form) =>
    pageOf(
      list('evt', account).filter(
        ({ type, created }) => Object.values(form).includes(type) && created >= Number(form['created[gte]']),
      ),
      form,
    ),
  'GET /v1/disputes': (account, form) =>
    pageOf(list('du', account, { payment_intent: form.payment_intent }), form),
  'POST /v1/customers': (account) => make('cus', account),
  'POST /v1/customer_sessions': (account, { customer }) =>
    make('cuss', account, { customer: get('cus', account, customer).id }),
  'GET /v1/customers/:id/payment_methods': (account, form) =>
    pageOf(list('pm', account, { customer: get('cus', account, form.id).id }), form),
  'POST /v1/payment_methods/:id/detach': (account, { id }) =>
    Object.assign(get('pm', account, id), { customer: null }),
  'POST /v1/setup_intents': createSetup,
  'GET /v1/setup_intents': (account, form) =>
    pageOf(list('seti', account, { customer: form.customer }), form),
  'GET /v1/setup_intents/:id': (account, { id }) => get('seti', account, id),
  'POST /v1/payment_intents': createIntent,
  'GET /v1/payment_intents': (account, form) =>
    pageOf(list('pi', account, { customer: form.customer }), form),
  'GET /v1/payment_intents/:id': (account, { id }) => get('pi', account, id),
  'POST /v1/payment_intents/:id': (account, { id, description }) =>
    Object.assign(get('pi', account, id), { description }),
  'POST /v1/payment_intents/:id/capture': (account, { id, amount_to_capture }) =>
    capture(get('pi', account, id), Number(amount_to_capture)),
  'POST /v1/payment_intents/:id/cancel': (account, { id }) => cancel(get('pi', account, id)),
  'POST /v1/refunds': createRefund,
  'GET /v1/refunds': (account, form) =>
    pageOf(list('re', account, { payment_intent: form.payment_intent }), form),
  'GET /v1/refunds/:id': (account, { id }) => get('re', account, id),
});

const answerTo = ({ status, error }: Refusal) => ({ status, body: JSON.stringify({ error }) });

function attempt(work: () => object, expanded?: string) {
  const idUnlessExpanded = (name, value) =>
    name === 'latest_charge' && name !== expanded ? value.id : value;
  try {
    return { status: 200, body: JSON.stringify(work(), idUnlessExpanded) };
  } catch (error) {
    if (error instanceof Refusal) return answerTo(error);
    throw error;
  }
}

/** Stripe's HTTP API on loopback, with its accounts, pages, expansion and idempotency keys. */
export async function startStripeApi(records: StripeRecords, secretKey: string) {
  const firstAnswers = new Map();
  const mishaps: Mishap[] = [];
  const http = Fastify({ forceCloseConnections: true });
  http.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );

  function answer({ headers, params, query, body }, route, mishap?: Mishap) {
    const account = headers['stripe-account'];
    // These three come before the key is looked at, and are not remembered under it.
    if (headers.authorization !== `Bearer ${secretKey}`) return answerTo(new Refusal(401, 'api_key_expired'));
    if (account && !records.objects.has(account)) return answerTo(new Refusal(403, 'account_invalid'));
    if (mishap === 'rate_limit') return answerTo(new Refusal(429, 'rate_limit'));

    const form = {
      ...params,
      ...query,
      ...body,
      metadata: { operation_key: body?.['metadata[operation_key]'] },
    };
    const key = headers['idempotency-key'] && `${account} ${headers['idempotency-key']}`;
    const first = firstAnswers.get(key);
    if (first?.asked === JSON.stringify(form)) return { ...first, isReplay: true };
    if (first) return answerTo(new Refusal(400, 'other_parameters', { type: 'idempotency_error' }));

    const done = mishap === 'fault_before' ? FAULT : attempt(() => route(account, form), form['expand[0]']);
    const given = mishap === 'fault_after' ? FAULT : done;
    if (key) firstAnswers.set(key, { ...given, asked: JSON.stringify(form) });
    return given;
  }

  for (const [name, route] of Object.entries(routesOver(records))) {
    const [method, url] = name.split(' ');
    http.route({
      method,
      url,
      async handler(request, reply) {
        const mishap = method === 'POST' ? mishaps.shift() : undefined;
        if (mishap === 'slow') await sleep(6500);
        const { status, body, isReplay } = answer(request, route, mishap);
        if (mishap === 'lose_reply') request.socket.destroy();
        if (isReplay) reply.header('Idempotent-Replayed', 'true');
        return reply.header('Request-Id', request.id).status(status).type('application/json').send(body);
      },
    });
  }
  await http.listen({ host: '127.0.0.1', port: 0 });

  return {
    clientConfig: { protocol: 'http', host: '127.0.0.1', port: http.addresses()[0].port } as const,
    /** Spoils the next write. The SDK sends it once more if the connection drops, so that is lost twice. */
    spoilNext: (mishap: Mishap) => mishaps.push(...Array(mishap === 'lose_reply' ? 2 : 1).fill(mishap)),
    stop: () => http.close(),
  };
}
