import type { Receipt } from '@butcher/core/contract/receipts';
import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import { parisMoment } from '../platform/time/paris.ts';

const CORRECTED_RECEIPTS = sql<number[]>`array(
  select earlier.number from receipts earlier
  where receipts.kind = 'credit_note' and earlier.kind = 'receipt'
    and earlier.order_id = receipts.order_id and earlier.issued_at <= receipts.issued_at
  order by earlier.number
)`;

const REFUND_REASONS = sql<{ id: string; note: string | null }[]>`to_json(array(
  select json_build_object('id', refund_id, 'note', note) from order_events
  where order_id = receipts.order_id and refund_id is not null
))`;

export async function readReceipt(tx: Transaction, receiptId: string): Promise<Receipt> {
  const { reasons, ...receipt } = await tx
    .run(
      query
        .selectFrom('receipts')
        .innerJoin('orders', 'orders.id', 'receipts.orderId')
        .select(['receipts.kind', 'receipts.number', 'issuedAt', 'orders.number as orderNumber'])
        .select([
          'seller',
          'lines',
          'receipts.waivedCents',
          'receipts.tillCents',
          'refunds',
          'totalCents',
          'vat',
        ])
        .select([CORRECTED_RECEIPTS.as('corrects'), REFUND_REASONS.as('reasons')])
        .where('receipts.id', '=', receiptId),
    )
    .then(firstOrRefuse);
  const refunds = receipt.refunds.map(({ grantId, cause, cents, lines }) => ({
    cause,
    cents,
    lines,
    reason: reasons.find(({ id }) => id === grantId)?.note ?? null,
  }));
  return { ...receipt, refunds, issuedAt: parisMoment(receipt.issuedAt) };
}
