// What a shop does in its provider's own pages, and what banks do, without the server having asked.
import { formats } from '@butcher/core/locales/formats';
import type { Clock } from '@butcher/server/ports/clock';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { makeRefund, type GatewayRecords } from './local-gateway.ts';
import { sendPage } from './page.ts';

/** Each takes the payment's id. One that does not apply to it does nothing. */
const ACTS = {
  capture: `update payments set status = 'submitted_for_settlement', captured_cents = amount_cents
    where id = $1 and status = 'authorized' and expires_at > changed_at`,
  cancel: `update payments set status = 'voided' where id = $1 and status = 'authorized'`,
  pay_pending_refunds: `update refunds set status = 'succeeded' where payment_id = $1 and status = 'awaiting_funds'`,
  bounce_refunds: `with bounced as (
      update refunds set status = 'failed' where payment_id = $1 and status <> 'failed' returning amount_cents
    )
    update payments set refunded_cents = refunded_cents - (select coalesce(sum(amount_cents), 0) from bounced)
    where id = $1`,
  dispute: `update payments set dispute = 'open', disputed_cents = captured_cents - refunded_cents
    where id = $1 and dispute is null and captured_cents > refunded_cents`,
  dispute_despite_refunds: `update payments set dispute = 'open', disputed_cents = captured_cents
    where id = $1 and dispute is null`,
  win_dispute: `update payments set dispute = 'won' where id = $1 and dispute = 'open'`,
  lose_dispute: `update payments set dispute = 'lost' where id = $1 and dispute = 'open'`,
  overturn_dispute: `update payments set dispute = 'won' where id = $1 and dispute = 'lost'`,
};

export type OutsideAct = keyof typeof ACTS | 'refund';

/** A refund without an amount is of all that is left. Nobody is told: a webhook is the caller's to send. */
export async function actOutside(
  records: GatewayRecords,
  clock: Clock,
  { paymentId, act, amountCents = null }: { paymentId: string; act: OutsideAct; amountCents?: number | null },
): Promise<void> {
  const stamp = (): Promise<unknown> =>
    records.one('update payments set changed_at = $2 where id = $1', [paymentId, clock.now()]);
  await stamp();
  await (act === 'refund'
    ? makeRefund(records, null, paymentId, amountCents)
    : records.one(ACTS[act], [paymentId]));
  await stamp();
}

interface ListedPayment {
  id: string;
  status: string;
  description: string | null;
  amount_cents: number;
  captured_cents: number;
  refunded_cents: number;
  dispute: string | null;
}

interface Dashboard {
  records: GatewayRecords;
  clock: Clock;
  sendWebhook: (paymentId: string) => Promise<void>;
}

interface ForAccount {
  Params: { id: string };
}

const ONBOARDING = {
  active: 'Give everything, and be accepted at once',
  in_review: 'Give everything, and be checked for a minute',
  no_bank: 'Stop before the bank account',
};

const Choice = v.object({ choice: v.string() });

const button = (choice: string, label: string): string =>
  `<button class="quiet" onclick="fetch(location.href, { method: 'POST', headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ choice: '${choice}' }) }).then((answer) => answer.text()).then((next) => location.assign(next))">${label}</button>`;

function actsOn({ status, captured_cents, refunded_cents, dispute }: ListedPayment): OutsideAct[] {
  if (status === 'authorized') return ['capture', 'cancel'];
  if (dispute === 'open') return ['win_dispute', 'lose_dispute'];
  if (dispute === 'lost') return ['overturn_dispute'];
  return [
    ...(captured_cents > refunded_cents ? (['refund'] as const) : []),
    ...(captured_cents > refunded_cents && !dispute ? (['dispute'] as const) : []),
    ...(refunded_cents > 0 ? (['pay_pending_refunds', 'bounce_refunds'] as const) : []),
  ];
}

function paymentRow(payment: ListedPayment): string {
  const { euros } = formats.en;
  const { id, description, status, amount_cents, captured_cents, refunded_cents, dispute } = payment;
  const acts = actsOn(payment).map((act) => button(`${act} ${id}`, act.replaceAll('_', ' ')));
  return `<article><p><b>${escapeHtml(description ?? id)}</b><br>${euros(amount_cents)}, ${status}:
    ${euros(captured_cents)} taken, ${euros(refunded_cents)} refunded${dispute ? `, dispute ${dispute}` : ''}</p>
    ${acts.join('')}</article>`;
}

export function serveDashboard(http: FastifyInstance, { records, clock, sendWebhook }: Dashboard): void {
  const { one, all } = records;

  http.get('/onboarding/:id', (_, reply) => {
    const choices = Object.entries(ONBOARDING).map(([choice, label]) => button(choice, label));
    return sendPage(
      reply,
      'en',
      'Test onboarding',
      `<p>A real provider asks for your papers here.</p>${choices.join('')}`,
    );
  });

  http.post<ForAccount>('/onboarding/:id', async ({ params, body }) => {
    const account = await one<{ return_url: string }>(
      'update accounts set stage = $2, stage_since = $3 where id = $1 returning return_url',
      [params.id, v.parse(Choice, body).choice, clock.now()],
    );
    return account?.return_url ?? '/';
  });

  http.get<ForAccount>('/dashboard/:id', async ({ params }, reply) => {
    const list = (): Promise<ListedPayment[]> =>
      all(
        `select * from payments where account = $1 and status <> 'declined' order by position desc limit 30`,
        [params.id],
      );
    // A real provider has announced each of these, and been given its description.
    for (const { id, description } of await list()) if (!description) await sendWebhook(id);
    const isDry = await one('select from accounts where id = $1 and lacks_funds', [params.id]);
    const balance = button('balance', isDry ? 'Add funds' : 'Empty the balance, so that refunds wait');
    return sendPage(reply, 'en', 'Test dashboard', balance + (await list()).map(paymentRow).join(''));
  });

  http.post<ForAccount>('/dashboard/:id', async ({ params, body, url }) => {
    const [act, paymentId] = v.parse(Choice, body).choice.split(' ');
    if (paymentId) {
      await actOutside(records, clock, { paymentId, act: act as OutsideAct });
      await sendWebhook(paymentId);
    } else {
      await one(
        `insert into accounts (id, lacks_funds) values ($1, true)
         on conflict (id) do update set lacks_funds = not accounts.lacks_funds`,
        [params.id],
      );
    }
    return url;
  });
}
