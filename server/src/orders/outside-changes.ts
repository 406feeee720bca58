// A shop can capture, cancel and refund in its provider's dashboard, and a bank can dispute. What is found
// here becomes a step that is only looked up, and is then recorded as any other step is.
import { providerText } from '@butcher/core/locales/butcher/payments';
import { sql } from 'kysely';
import { isOpenHold, ofKind, ofPayment } from '../payments/ledger.ts';
import { withDeadline } from '../payments/patience.ts';
import { checkAccount } from '../payments/shop-accounts.ts';
import { precompile, query, updateRow } from '../platform/db/statements.ts';
import { longestDue, nextTry } from '../platform/jobs/claims.ts';
import type { Job } from '../platform/jobs/runner.ts';
import type { Services } from '../platform/services.ts';
import { before, MINUTE, SECOND } from '../platform/time/durations.ts';
import type { Payee } from '../ports/payment-gateway.ts';
import { withOrder } from './act.ts';
import { catchUpOnDisputes } from './disputes.ts';
import { keepBooks } from './gateway-answers.ts';
import { catchUpOnRefunds } from './refund-answers.ts';

const BATCH = 5;
/** The provider's clock is not ours, and its lists lag a little. */
const REREAD = 5 * MINUTE;
/** A first reading goes back a month, over many pages. Cut short, it would begin again for ever. */
const LONGEST_LISTING = 5 * MINUTE;

const selectPayment = precompile(({ paymentId }: { paymentId: string }) =>
  query
    .selectFrom('ledger')
    .leftJoin('orders', 'orders.id', 'orderId')
    .select(['orderId', 'ledger.customerId', 'ledger.shopId', 'ledger.paymentRef', 'paymentAccount'])
    .select(['amountCents', 'number'])
    .select(
      sql<string[]>`array(select label from order_lines where order_id = orders.id order by position)`.as(
        'labels',
      ),
    )
    .where('ledger.paymentRef', '=', paymentId)
    .where(sql<boolean>`ledger.kind in ('hold', 'sale')`),
);

/** Brings the ledger up to what the provider says of one payment. Throws if it could not. */
export async function followPayment(services: Services, paymentId: string): Promise<void> {
  const { db, gateway, log } = services;
  const [payment] = await db.asDatabaseOwner().run(selectPayment({ paymentId }));
  if (!payment) return;
  const { orderId, amountCents, number, labels } = payment;
  const history = await withDeadline(gateway.readHistory({ ...payment, paymentId }));

  if (!history.isHeld) {
    await withOrder(services, orderId, null, ({ payments }) => {
      if (!isOpenHold(payments.ledger, payment)) return;
      const closing = payments.inFlight.find(({ paymentRef }) => paymentRef === paymentId);
      if (closing) payments.toSend.push(closing);
      else payments.watch(payment, { kind: 'capture', amountCents });
    });
  }
  if (history.refunds.length + history.disputes.length > 0) {
    await withOrder(services, orderId, null, (lock) =>
      keepBooks(lock, payment, async (books) => {
        if (ofKind(ofPayment(lock.payments.ledger, payment), 'capture', 'sale').length === 0)
          throw new Error('The capture of a refunded payment is not recorded yet');
        if (history.disputes.length > 0) await catchUpOnDisputes(books, payment, history);
        else catchUpOnRefunds(books, payment, history.refunds);
      }),
    );
  }
  // An order has no number until its hold has been granted.
  if (!history.isDescribed && number !== null) {
    const description = providerText.payment(number, labels);
    await withDeadline(gateway.describe({ ...payment, paymentId, description })).catch((err: unknown) =>
      log.warn({ err, paymentId }, 'a payment was not described'),
    );
  }
}

/** Whatever happens to a payment whose own reply is still missing can only be followed once that has come. */
async function settledUntil({ db, clock }: Services, shopId: string): Promise<Date> {
  const now = clock.now();
  const [oldest] = await db.asDatabaseOwner().run(
    query
      .selectFrom('paymentSteps')
      .select(({ fn }) => fn.min<Date | null>('createdAt').as('createdAt'))
      .where('shopId', '=', shopId)
      .where(sql<boolean>`ended_at is null and kind in ('hold', 'sale')`),
  );
  return oldest?.createdAt ?? now;
}

async function followAccount(
  services: Services,
  { id, readUntil, ...payee }: Payee & { id: number; readUntil: Date | null },
): Promise<void> {
  const { db, gateway, log } = services;
  const warn = (err: unknown): void => log.warn({ err, ...payee }, 'a shop’s payments were not all read');
  await withDeadline(checkAccount(services, payee)).catch(warn);
  try {
    const until = await settledUntil(services, payee.shopId);
    const since = readUntil && before(readUntil, REREAD);
    const failures: unknown[] = [];
    for (const paymentId of await withDeadline(gateway.listChanged({ ...payee, since }), LONGEST_LISTING))
      await followPayment(services, paymentId).catch((err: unknown) => failures.push(err));
    if (failures.length > 0) throw failures[0];
    await db.asDatabaseOwner().run(updateRow('private.paymentAccounts', { id }, { readUntil: until }));
  } catch (err) {
    warn(err);
  }
}

/** Reads each shop's account about once an hour, so that a lost webhook only delays things. */
export const readPaymentAccounts: Job = {
  name: 'read the shops’ payment accounts',
  everyMs: 5 * SECOND,
  overlap: 3,
  async run(services) {
    const now = services.clock.now();
    const claimed = await services.db.asDatabaseOwner().run(
      query
        .updateTable('private.paymentAccounts')
        .set({ dueAt: nextTry(now) })
        .where(longestDue('private.paymentAccounts', now, BATCH))
        .returning(['id', 'shopId', 'paymentAccount', 'readUntil']),
    );
    await Promise.all(claimed.map((account) => followAccount(services, account)));
    return claimed.length === BATCH;
  },
};
