import { sum } from '@butcher/core/rules/money';
import { netShares, type VatShare } from '@butcher/core/rules/vat';
import type { Selectable } from 'kysely';
import type { GrantPart } from '../platform/db/columns.ts';
import type { Ledger } from '../platform/db/schema.generated.ts';
import { netParts } from './grant-parts.ts';

export const ENTRY_COLUMNS = [
  'kind',
  'amountCents',
  'vat',
  'standsFor',
  'paymentRef',
  'paymentAccount',
  'stepId',
] as const;

export type LedgerEntry = Pick<Selectable<Ledger>, (typeof ENTRY_COLUMNS)[number]>;
export type Entries = readonly LedgerEntry[];
type AboutPayment = Pick<LedgerEntry, 'paymentRef'>;

export const ofKind = (entries: Entries, ...kinds: LedgerEntry['kind'][]): Entries =>
  entries.filter((entry) => kinds.includes(entry.kind));

export const ofPayment = (entries: Entries, { paymentRef }: AboutPayment): Entries =>
  entries.filter((entry) => entry.paymentRef === paymentRef);

export const centsOf = (entries: Entries, ...kinds: LedgerEntry['kind'][]): number =>
  sum(ofKind(entries, ...kinds).map((entry) => entry.amountCents));

export const isOpenHold = (entries: Entries, payment: AboutPayment): boolean =>
  ofPayment(entries, payment).every((entry) => entry.kind === 'hold');

/** What lost disputes gave the customer, and no bank has since overturned. */
export const chargedBackCents = (entries: Entries): number =>
  centsOf(entries, 'dispute_lost') - centsOf(entries, 'dispute_overturned');

/** What the customer has back, through a refund or through their bank. */
export const givenBackCents = (entries: Entries): number =>
  centsOf(entries, 'refund') - centsOf(entries, 'refund_failed') + chargedBackCents(entries);

/** What one payment took, less what has gone back and what a bank withholds while it decides. */
export function refundableCents(entries: Entries, payment: AboutPayment): number {
  const own = ofPayment(entries, payment);
  const withheldCents =
    centsOf(own, 'dispute_withdrawal') - centsOf(own, 'dispute_return') - chargedBackCents(own);
  return centsOf(own, 'capture', 'sale') - givenBackCents(own) - Math.max(0, withheldCents);
}

const sharesOf = (entries: Entries, ...kinds: LedgerEntry['kind'][]): VatShare[] =>
  ofKind(entries, ...kinds).flatMap((entry) => entry.vat);

export const takenShares = (entries: Entries): VatShare[] => netShares(sharesOf(entries, 'capture', 'sale'));

export const refundedShares = (entries: Entries): VatShare[] =>
  netShares(sharesOf(entries, 'refund'), sharesOf(entries, 'refund_failed'));

const partsOf = (entries: Entries, kind: LedgerEntry['kind']): GrantPart[] =>
  ofKind(entries, kind).flatMap((entry) => entry.standsFor);

export const refundedParts = (entries: Entries): GrantPart[] =>
  netParts(partsOf(entries, 'refund'), partsOf(entries, 'refund_failed'));

export const chargedBackParts = (entries: Entries): GrantPart[] =>
  netParts(partsOf(entries, 'dispute_lost'), partsOf(entries, 'dispute_overturned'));
