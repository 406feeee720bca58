import * as v from 'valibot';
import { daysBetween } from '../rules/dates.ts';
import { Count, Id, Language, Moment, ParisDate, VatRate } from './fields.ts';
import type { OperationGroup } from './operation.ts';
import { OrderLine } from './order-lines.ts';
import { RefundedLine } from './orders.ts';
import { rule } from './problems.ts';
import { Seller } from './shops.ts';

/** One reason why a credit note gives money back. `dashboard` is a refund that the shop made at its provider. */
const CreditedRefund = v.object({
  cause: v.picklist(['shop', 'surplus', 'dashboard', 'cancellation']),
  reason: v.nullable(v.string()),
  cents: Count,
  lines: v.array(RefundedLine),
});
export type CreditedRefund = v.InferOutput<typeof CreditedRefund>;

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
  /** The part of the price that was left due at the till. */
  tillCents: Count,
  /** For a credit note. */
  refunds: v.array(CreditedRefund),
  totalCents: Count,
  /** The total by VAT rate, VAT included. A credit note gives `vatCents` where rounding alone would drift from the receipt. */
  vat: v.array(v.object({ rate: VatRate, cents: Count, vatCents: v.optional(Count) })),
});
export type Receipt = v.InferOutput<typeof Receipt>;

const Month = v.pipe(v.string(), v.regex(/^2\d{3}-(0[1-9]|1[0-2])$/, rule('date')));

export const LONGEST_SPAN_DAYS = 366;

/** Both dates are included. */
const Span = v.object({ firstDate: ParisDate, lastDate: ParisDate });
export type Span = v.InferOutput<typeof Span>;

export const daysIn = ({ firstDate, lastDate }: Span): number => 1 + daysBetween(firstDate, lastDate);

/** In Paris: today, this week from Monday, this month, a month such as `2027-01`, or any dates up to a year apart. */
export const Period = v.union([v.picklist(['today', 'week', 'month']), Month, Span]);
export type Period = v.InferOutput<typeof Period>;
const AboutPeriod = v.object({ shopId: Id, period: Period });

const Flow = v.object({ takenCents: Count, refundedCents: Count, netCents: Count });
export type Flow = v.InferOutput<typeof Flow>;

const Takings = v.object({
  ...Flow.entries,
  /** Withdrawn by banks over disputes, less what they returned. It is off the net, and in no rate. */
  disputedCents: Count,
  ...Span.entries,
  today: ParisDate,
  /** `vatCents` is the VAT within the net amount. */
  rates: v.array(v.object({ ...Flow.entries, rate: VatRate, vatCents: Count })),
  days: v.array(v.object({ date: ParisDate, netCents: Count })),
  /** Back from last month to the one in which the shop first took money. */
  earlierMonths: v.array(Month),
});
export type Takings = v.InferOutput<typeof Takings>;

export const receiptOperations = {
  get_receipt: {
    summary: 'A receipt or a credit note, for either side of its order.',
    access: 'account',
    input: v.object({ receiptId: Id }),
    output: Receipt,
  },
  get_takings: {
    summary: 'For a shop’s owner: the money taken and refunded in a period, by VAT rate and by day.',
    access: 'account',
    input: AboutPeriod,
    output: Takings,
  },
  export_takings: {
    summary: 'For a shop’s owner: each movement of a period, as a CSV file for French spreadsheets.',
    access: 'account',
    input: v.object({ ...AboutPeriod.entries, language: Language }),
    output: v.object({ fileName: v.string(), csv: v.string() }),
  },
} satisfies OperationGroup;
