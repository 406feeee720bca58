import type { Moment } from '@butcher/core/contract/fields';
import type { Span } from '@butcher/core/contract/receipts';
import { netShares } from '@butcher/core/rules/vat';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/db/database.ts';
import { query } from '../../platform/db/statements.ts';
import { parisDate, parisDays, parisMoment } from '../../platform/time/paris.ts';
import { matchVouchers, type Matched } from './match-vouchers.ts';

/** A ledger entry that moved money. Its amounts are negative where the money left the shop. */
export interface Movement extends Matched {
  kind: 'capture' | 'sale' | 'refund' | 'refund_failed' | 'dispute_withdrawal' | 'dispute_return';
  /** A dispute has this and no shares: it corrects no receipt. */
  cents: number;
  orderId: string;
  at: Moment;
}

/** Literals, because parameters would keep a prepared statement off the partial index. */
const MOVES_MONEY = sql<boolean>`kind in ('capture', 'sale', 'refund', 'refund_failed', 'dispute_withdrawal', 'dispute_return')`;

export const isTaking = ({ kind }: Pick<Movement, 'kind'>): boolean => kind === 'capture' || kind === 'sale';

export const isDispute = ({ kind }: Pick<Movement, 'kind'>): boolean => kind.startsWith('dispute');

function voucherKindOf(entry: Pick<Movement, 'kind'>): string {
  if (isDispute(entry)) return 'none';
  return isTaking(entry) ? 'receipt' : 'credit_note';
}

export async function readFirstTakingDate(tx: Transaction, shopId: string): Promise<string | undefined> {
  const [first] = await tx.run(
    query
      .selectFrom('ledger')
      .select('createdAt')
      .where('shopId', '=', shopId)
      .where(MOVES_MONEY)
      .orderBy('createdAt')
      .limit(1),
  );
  return first && parisDate(first.createdAt);
}

/** Oldest first. Each order's whole history is read, since a voucher's entries can straddle a month end. */
export async function readMovements(tx: Transaction, shopId: string, span: Span): Promise<Movement[]> {
  const { since, until } = parisDays(span.firstDate, span.lastDate);
  const isOfSpan = sql<boolean>`order_id = any (array(
    select order_id from ledger
    where shop_id = ${shopId} and ${MOVES_MONEY} and created_at >= ${since} and created_at < ${until}
  ))`;
  const [entries, vouchers] = await Promise.all([
    tx.run(
      query
        .selectFrom('ledger')
        .select(['id', 'orderId', 'kind', 'amountCents', 'vat', 'standsFor', 'stepId', 'createdAt'])
        .where(isOfSpan)
        .where(MOVES_MONEY)
        .$narrowType<Pick<Movement, 'kind'>>()
        .orderBy('id'),
    ),
    tx.run(
      query
        .selectFrom('receipts')
        .select(['orderId', 'kind', 'number', 'vat', 'refunds'])
        .where(isOfSpan)
        .orderBy('number'),
    ),
  ]);

  const vouchersOf = Map.groupBy(vouchers, ({ kind, orderId }) => `${kind} ${orderId}`);
  const series = Map.groupBy(entries, (each) => `${voucherKindOf(each)} ${each.orderId}`);
  return [...series]
    .flatMap(([key, ofSeries]) => matchVouchers(ofSeries, vouchersOf.get(key) ?? []))
    .filter(({ createdAt }) => createdAt >= since && createdAt < until)
    .sort((a, b) => a.id - b.id)
    .map((entry) => ({
      ...entry,
      cents:
        entry.kind === 'refund' || entry.kind === 'dispute_withdrawal'
          ? -entry.amountCents
          : entry.amountCents,
      at: parisMoment(entry.createdAt),
      ...(!isTaking(entry) && { shares: netShares([], entry.shares), tax: netShares([], entry.tax) }),
    }));
}
