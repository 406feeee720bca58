import { randomUUID } from 'node:crypto';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { netShares, totalOf } from '@butcher/core/rules/vat';
import { refundedShares, takenShares, type LedgerEntry } from '../payments/ledger.ts';
import type { Parties } from '../platform/db/access.ts';
import type { ReceiptLine } from '../platform/db/columns.ts';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import { SELLER_COLUMNS } from '../shops/storefront.ts';

/** What the money paid for. An order that was cancelled part-paid has nothing to list. */
interface Goods {
  lines: readonly OrderLine[];
  waivedCents: number;
}

export const NO_GOODS: Goods = { lines: [], waivedCents: 0 };

function receiptLineOf(line: OrderLine): ReceiptLine {
  const { label, pricingMode, priceCents, qty, finalGrams, finalCents, vatRate } = line;
  return { label, pricingMode, priceCents, qty, finalGrams, finalCents, vatRate };
}

/** Issues a receipt for the money taken, and a credit note for the money refunded, that none covers yet. */
export async function issueReceipts(
  tx: Transaction,
  parties: Parties,
  { entries, goods, now }: { entries: readonly LedgerEntry[]; goods: Goods; now: Date },
): Promise<string[]> {
  const [issued, seller] = await Promise.all([
    tx.run(query.selectFrom('receipts').select(['kind', 'vat']).where('orderId', '=', parties.orderId)),
    tx
      .run(query.selectFrom('shops').select(SELLER_COLUMNS).where('id', '=', parties.shopId))
      .then(firstOrRefuse),
  ]);
  const documents = [
    { kind: 'receipt', moved: takenShares(entries), ...goods },
    { kind: 'credit_note', moved: refundedShares(entries), ...NO_GOODS },
  ] as const;

  const ids: string[] = [];
  for (const { kind, moved, lines, waivedCents } of documents) {
    const covered = issued.filter((each) => each.kind === kind).flatMap((each) => each.vat);
    const vat = netShares(moved, covered);
    if (totalOf(vat) <= 0) continue;
    const id = randomUUID();
    void tx.run(
      query.insertInto('receipts').values({
        ...parties,
        id,
        kind,
        totalCents: totalOf(vat),
        vat,
        seller,
        lines: lines.filter((line) => !line.unavailable).map(receiptLineOf),
        waivedCents,
        issuedAt: now,
      }),
    );
    ids.push(id);
  }
  return ids;
}
