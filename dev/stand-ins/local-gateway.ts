import { readFile } from 'node:fs/promises';
import { HOUR, after, DAY, MINUTE } from '@butcher/server/platform/time/durations';
import type { Clock } from '@butcher/server/ports/clock';
import type {
  ChargeCall,
  Dispute,
  Payment,
  PaymentGateway,
  Refund,
  RefundStatus,
} from '@butcher/server/ports/payment-gateway';
import pg from 'pg';
import { cardPageText } from './card-page-text.ts';
import { createLocalCards } from './gateway-cards.ts';
import type { CardBehaviour } from './test-cards.ts';

const HOLD_LIFETIME = 7 * DAY;
/** Visa's, for a hold made in the cardholder's absence. */
const LATE_HOLD_LIFETIME = 4 * DAY + 18 * HOUR;

interface PaymentRow {
  id: string;
  status: Payment['status'];
  amount_cents: number;
  captured_cents: number;
  expires_at: Date;
  reason: 'declined' | 'expired' | 'wantsOwner' | 'removed';
  description: string | null;
  dispute: Dispute['status'] | null;
  disputed_cents: number;
}

export interface GatewayRecords {
  /** Runs one statement, which commits by itself. */
  one: <Row extends pg.QueryResultRow>(text: string, values: unknown[]) => Promise<Row | undefined>;
  all: <Row extends pg.QueryResultRow>(text: string, values: unknown[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** The gateway keeps its own connections and schema, as an outside service would. */
export async function openGatewayRecords(databaseUrl: string, poolSize: number): Promise<GatewayRecords> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    options: '-c search_path=local_gateway',
  });
  // The pool drops a lost connection and opens another.
  pool.on('error', () => undefined);
  await pool.query(await readFile(new URL('gateway-schema.sql', import.meta.url), 'utf8'));
  const names = new Map<string, string>();
  async function all<Row extends pg.QueryResultRow>(text: string, values: unknown[]): Promise<Row[]> {
    if (!names.has(text)) names.set(text, `g${names.size}`);
    return (await pool.query<Row>({ name: names.get(text), text, values })).rows;
  }
  return {
    all,
    one: async <Row extends pg.QueryResultRow>(text: string, values: unknown[]) =>
      (await all<Row>(text, values))[0],
    close: () => pool.end(),
  };
}

/** Without a key it is the shop's own. It fails if the money is disputed, or has gone back already. */
export const makeRefund = (
  { one }: GatewayRecords,
  key: string | null,
  paymentId: string,
  amountCents: number | null,
): Promise<unknown> =>
  one(
    `with payment as (
       select *, coalesce($3, captured_cents - refunded_cents) as cents from payments where id = $2 for update
     ), made as (
       insert into refunds (key, payment_id, amount_cents, status)
       select coalesce($1, 're_' || gen_random_uuid()), id, cents, case
         when cents > captured_cents - refunded_cents or dispute <> 'won' then 'failed'
         when account in (select id from accounts where lacks_funds) then 'awaiting_funds' else 'succeeded' end
       from payment where cents > 0 on conflict do nothing returning *
     )
     update payments set refunded_cents = refunded_cents + made.amount_cents
     from made where id = made.payment_id and made.status <> 'failed'`,
    [key, paymentId, amountCents],
  );

export function createLocalGateway(
  records: GatewayRecords,
  clock: Clock,
  pageOrigin: string,
): PaymentGateway {
  const { one, all } = records;

  function paymentOf(row: PaymentRow, language: ChargeCall['language'] | null = null): Payment {
    const { id, status } = row;
    switch (status) {
      case 'declined':
        return { status, message: cardPageText[language ?? 'en'][row.reason] };
      case 'action_required':
        return { status, id, actionUrl: `${pageOrigin}/challenge/${id}` };
      case 'submitted_for_settlement':
        return { status, id, amountCents: row.captured_cents };
      case 'authorized':
        return row.expires_at > clock.now()
          ? { status, id, amountCents: row.amount_cents, expiresAt: row.expires_at }
          : { status: 'voided', id };
      case 'voided':
        return { status, id };
    }
  }

  async function read(paymentId: string): Promise<PaymentRow> {
    const row = await one<PaymentRow>('select * from payments where id = $1', [paymentId]);
    if (!row) throw new Error('The local gateway knows no such payment');
    return row;
  }

  const asItStands = async (paymentId: string): Promise<Payment> => paymentOf(await read(paymentId));

  const refundStatus = async (key: string): Promise<RefundStatus | null> =>
    (await one<{ status: RefundStatus }>('select status from refunds where key = $1', [key]))?.status ?? null;

  async function charge(kind: 'hold' | 'sale', call: ChargeCall): Promise<Payment> {
    const { key, method, customerId, shopId, amountCents, language } = call;
    const made = await one<PaymentRow & { behaviour: CardBehaviour }>(
      `with card as (
         select *, behaviour not in ('decline', 'challenge') as is_approved from sessions
         where method_token = $2 and customer_id = $3 and shop_id = $4 and kind <> 'save'
       )
       insert into payments (key, method_token, customer_id, shop_id, kind, amount_cents, expires_at, account, status, captured_cents)
       select $1, $2, $3, $4, $5, $6, $7, $8,
         case when behaviour = 'decline' then 'declined' when not is_approved then 'action_required'
              when $5 = 'hold' then 'authorized' else 'submitted_for_settlement' end,
         case when is_approved and $5 = 'sale' then $6::integer else 0 end
       from card
       on conflict do nothing
       returning *, (select behaviour from card)`,
      [
        key,
        method,
        customerId,
        shopId,
        kind,
        amountCents,
        after(clock.now(), HOLD_LIFETIME),
        call.paymentAccount,
      ],
    );
    if (made?.behaviour === 'lose_reply') throw new Error('The test card lost the reply');
    const row = made ?? (await one<PaymentRow>('select * from payments where key = $1', [key]));
    if (!row) return { status: 'declined', message: cardPageText[language].spentToken };
    if (row.amount_cents !== amountCents) throw new Error('This key was first used with another amount');
    return paymentOf(row, language);
  }

  return {
    pageOrigin,
    needsPaymentAccount: false,

    async openSession({ key, customerId, shopId, kind, amountCents, language }) {
      await one(
        `insert into sessions (id, customer_id, shop_id, kind, amount_cents, language)
         values ($1, $2, $3, $4, $5, $6) on conflict do nothing`,
        [key, customerId, shopId, kind, amountCents, language],
      );
      return { url: `${pageOrigin}/card/${key}` };
    },

    authorize: (call) => charge('hold', call),
    sale: (call) => charge('sale', call),

    async authorizeSavedCard({ key, cardId, customerId, shopId, paymentAccount, amountCents, language }) {
      const made = await one<PaymentRow & { behaviour: CardBehaviour | null }>(
        `with card as (
           select max(behaviour) as behaviour from lasting_cards
           where id = $2 and customer_id = $3 and shop_id = $4 and status = 'saved'
         ), verdict as (
           select case coalesce(behaviour, 'removed') when 'removed' then 'removed' when 'later_decline' then 'declined'
             when 'later_expire' then 'expired' when 'later_challenge' then 'wantsOwner' end as reason from card
         )
         insert into payments (key, method_token, card_id, customer_id, shop_id, account, kind, amount_cents, expires_at, status, reason)
         select $1, $1, $2, $3, $4, $5, 'hold', $6, $7,
           case when reason is null then 'authorized' else 'declined' end, coalesce(reason, 'declined')
         from verdict on conflict do nothing returning *, (select behaviour from card)`,
        [
          key,
          cardId,
          customerId,
          shopId,
          paymentAccount,
          amountCents,
          after(clock.now(), LATE_HOLD_LIFETIME),
        ],
      );
      if (made?.behaviour === 'later_lose_reply') throw new Error('The test card lost the reply');
      const row = made ?? (await one<PaymentRow>('select * from payments where key = $1', [key]));
      if (row?.amount_cents !== amountCents) throw new Error('This key was first used with another amount');
      return paymentOf(row, language);
    },

    async capture({ paymentId, amountCents }) {
      await one(
        `update payments set status = 'submitted_for_settlement', captured_cents = $2
         where id = $1 and status = 'authorized' and expires_at > $3`,
        [paymentId, amountCents, clock.now()],
      );
      return asItStands(paymentId);
    },

    async void({ paymentId }) {
      await one(
        `update payments set status = 'voided' where id = $1 and status in ('authorized', 'action_required')`,
        [paymentId],
      );
      return asItStands(paymentId);
    },

    async refund({ key, paymentId, amountCents }) {
      await makeRefund(records, key, paymentId, amountCents);
      return (await refundStatus(key)) ?? 'failed';
    },

    async lookup({ key, paymentId, language }) {
      const row = await one<PaymentRow>('select * from payments where id = $1 or key = $2', [paymentId, key]);
      return row ? paymentOf(row, language) : null;
    },

    lookupRefund: ({ key, refundId }) => refundStatus(refundId ?? key),

    async readHistory({ paymentId }) {
      const row = await read(paymentId);
      const { dispute: status, disputed_cents: amountCents } = row;
      const returnedCents = status === 'won' ? amountCents : 0;
      return {
        isHeld: paymentOf(row).status === 'authorized',
        isDescribed: row.description !== null,
        refunds: await all<Refund>(
          `select key as id, case when key !~ '^re_' then key end as key, amount_cents as "amountCents", status
           from refunds where payment_id = $1`,
          [paymentId],
        ),
        disputes: status
          ? [{ id: `dispute_${paymentId}`, status, amountCents, withdrawnCents: amountCents, returnedCents }]
          : [],
      };
    },

    async listChanged({ shopId, since }) {
      const changed = await all<{ id: string }>(
        'select id from payments where shop_id = $1 and changed_at >= $2',
        [shopId, since ?? new Date(0)],
      );
      return changed.map(({ id }) => id);
    },

    async describe({ paymentId, description }) {
      await one('update payments set description = $2 where id = $1', [paymentId, description]);
    },

    ...createLocalCards(records, pageOrigin),

    async openAccount(shopId) {
      const id = `acct_${shopId}`;
      await one(`insert into accounts (id, stage) values ($1, 'new') on conflict do nothing`, [id]);
      return id;
    },

    async openOnboarding({ paymentAccount, returnUrl }) {
      await one(
        'insert into accounts (id, return_url) values ($1, $2) on conflict (id) do update set return_url = $2',
        [paymentAccount, returnUrl],
      );
      return { url: `${pageOrigin}/onboarding/${paymentAccount}` };
    },

    async checkAccount(id) {
      const account = await one<{ stage: string; stage_since: Date }>(
        'select * from accounts where id = $1',
        [id],
      );
      const dashboardUrl = `${pageOrigin}/dashboard/${id}`;
      if (account?.stage === 'new')
        return { status: 'incomplete', missing: ['business', 'people', 'bank_account'], dashboardUrl };
      if (account?.stage === 'no_bank')
        return { status: 'incomplete', missing: ['bank_account'], dashboardUrl };
      const isInReview = account?.stage === 'in_review' && clock.now() < after(account.stage_since, MINUTE);
      return { status: isInReview ? 'in_review' : 'active', missing: [], dashboardUrl };
    },
  };
}
