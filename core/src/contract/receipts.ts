import * as v from 'valibot';
import { Count, Id, Moment, VatRate } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { OrderLine } from './order-lines.ts';
import { Seller } from './shops.ts';

const Receipt = v.object({
  kind: v.picklist(['receipt', 'credit_note']),
  /** Counts from 1 in each shop, for each kind, without a gap. */
  number: Count,
  issuedAt: Moment,
  orderNumber: Count,
  /** For a credit note, the numbers of the receipts that it corrects. */
  corrects: v.array(Count),
  seller: Seller,
  lines: v.array(
    v.pick(OrderLine, ['label', 'pricingMode', 'priceCents', 'qty', 'finalGrams', 'finalCents', 'vatRate']),
  ),
  waivedCents: Count,
  totalCents: Count,
  /** The total by VAT rate, VAT included. */
  vat: v.array(v.object({ rate: VatRate, cents: Count })),
});
export type Receipt = v.InferOutput<typeof Receipt>;

export const receiptOperations = {
  get_receipt: {
    summary: 'A receipt or a credit note, for either side of its order.',
    access: 'account',
    input: v.object({ receiptId: Id }),
    output: Receipt,
  },
} satisfies OperationGroup;
