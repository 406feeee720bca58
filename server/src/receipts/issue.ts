import { randomUUID } from 'node:crypto';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import { netShares, totalOf, type VatShare } from '@butcher/core/rules/vat';
import type { Selectable } from 'kysely';
import { takenShares, type LedgerEntry } from '../payments/ledger.ts';
import type { Parties } from '../platform/db/access.ts';
import type { ReceiptLine } from '../platform/db/columns.ts';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import type { Receipts } from '../platform/db/schema.generated.ts';
import { query } from '../platform/db/statements.ts';
import { SELLER_COLUMNS } from '../shops/storefront.ts';
import { nextCreditNote } from './credit-notes.ts';

/** What the money paid for. An order that was cancelled part-paid has nothing to list. */
interface Goods {
  lines: readonly OrderLine[];
  waivedCents: number;
  tillCents?: number;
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
  const [issued, { state, refundGrants: grants, ...seller }] = await Promise.all([
    tx.run(
      query.selectFrom('receipts').select(['kind', 'vat', 'refunds']).where('orderId', '=', parties.orderId),
    ),
    tx
      .run(
        query
          .selectFrom('orders')
          .innerJoin('shops', 'shops.id', 'shopId')
          .select(['state', 'refundGrants', ...SELLER_COLUMNS])
          .where('orders.id', '=', parties.orderId),
      )
      .then(firstOrRefuse),
  ]);
  const billed = (kind: Receipts['kind']): VatShare[] =>
    issued.flatMap((each) => (each.kind === kind ? each.vat : []));

  const ids: string[] = [];
  function issue(
    voucher: Pick<Selectable<Receipts>, 'kind' | 'vat' | 'refunds'>,
    { lines, ...amounts }: Goods,
  ): void {
    const id = randomUUID();
    void tx.run(
      query.insertInto('receipts').values({
        ...parties,
        ...voucher,
        ...amounts,
        id,
        totalCents: totalOf(voucher.vat),
        seller,
        lines: lines.filter((line) => !line.unavailable).map(receiptLineOf),
        issuedAt: now,
      }),
    );
    issued.push(voucher);
    ids.push(id);
  }

  const vat = netShares(takenShares(entries), billed('receipt'));
  // Whatever is taken after the first receipt pays for nothing.
  if (totalOf(vat) > 0) issue({ kind: 'receipt', vat, refunds: [] }, issued.length === 0 ? goods : NO_GOODS);

  const contents = nextCreditNote(
    {
      entries,
      grants,
      credited: issued.flatMap(({ refunds }) => refunds),
      isCancelled: state === 'cancelled',
    },
    { taken: billed('receipt'), returned: billed('credit_note') },
  );
  if (totalOf(contents.vat) > 0) issue({ kind: 'credit_note', ...contents }, NO_GOODS);
  return ids;
}
