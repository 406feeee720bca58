import { readFile } from 'node:fs/promises';
import { after, DAY } from '@butcher/server/platform/time/durations';
import type { Clock } from '@butcher/server/ports/clock';
import type { ChargeCall, Payment, PaymentGateway } from '@butcher/server/ports/payment-gateway';
import pg from 'pg';
import { cardPageText } from './card-page-text.ts';
import type { CardBehaviour } from './test-cards.ts';

const HOLD_LIFETIME = 7 * DAY;

interface PaymentRow {
  id: string;
  status: Payment['status'];
  amount_cents: number;
  captured_cents: number;
  expires_at: Date;
}

export interface GatewayRecords {
  /** Runs one statement, which commits by itself. */
  one: <Row extends pg.QueryResultRow>(text: string, values: unknown[]) => Promise<Row | undefined>;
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
  return {
    async one<Row extends pg.QueryResultRow>(text: string, values: unknown[]) {
      if (!names.has(text)) names.set(text, `g${names.size}`);
      return (await pool.query<Row>({ name: names.get(text), text, values })).rows[0];
    },
    close: () => pool.end(),
  };
}

export function createLocalGateway(
  { one }: GatewayRecords,
  clock: Clock,
  pageOrigin: string,
): PaymentGateway {
  function paymentOf(row: PaymentRow, language: ChargeCall['language'] | null = null): Payment {
    const { id, status } = row;
    switch (status) {
      case 'declined':
        return { status, message: cardPageText[language ?? 'en'].declined };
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

  async function asItStands(paymentId: string): Promise<Payment> {
    const row = await one<PaymentRow>('select * from payments where id = $1', [paymentId]);
    if (!row) throw new Error('The local gateway knows no such payment');
    return paymentOf(row);
  }

  async function charge(kind: 'hold' | 'sale', call: ChargeCall): Promise<Payment> {
    const { key, method, customerId, shopId, amountCents, language } = call;
    const made = await one<PaymentRow & { behaviour: CardBehaviour }>(
      `with card as (
         select *, behaviour in ('approve', 'lose_reply') as is_approved from sessions
         where method_token = $2 and customer_id = $3 and shop_id = $4
       )
       insert into payments (key, method_token, customer_id, shop_id, kind, amount_cents, expires_at, status, captured_cents)
       select $1, $2, $3, $4, $5, $6, $7,
         case when behaviour = 'decline' then 'declined' when not is_approved then 'action_required'
              when $5 = 'hold' then 'authorized' else 'submitted_for_settlement' end,
         case when is_approved and $5 = 'sale' then $6::integer else 0 end
       from card
       on conflict do nothing
       returning *, (select behaviour from card)`,
      [key, method, customerId, shopId, kind, amountCents, after(clock.now(), HOLD_LIFETIME)],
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
      await one(
        `with made as (
           insert into refunds (key, payment_id, amount_cents) values ($1, $2, $3) on conflict do nothing returning *
         )
         update payments set refunded_cents = refunded_cents + made.amount_cents from made where id = made.payment_id`,
        [key, paymentId, amountCents],
      );
      return 'succeeded';
    },

    async lookup({ key, paymentId, language }) {
      const row = await one<PaymentRow>('select * from payments where id = $1 or key = $2', [paymentId, key]);
      return row ? paymentOf(row, language) : null;
    },

    async lookupRefund({ key }) {
      return (
        (await one<{ status: 'succeeded' | 'failed' }>('select status from refunds where key = $1', [key]))
          ?.status ?? null
      );
    },

    async forgetCustomer({ customerId, shopId }) {
      await one('delete from saved_cards where customer_id = $1 and shop_id = $2', [customerId, shopId]);
    },
  };
}
