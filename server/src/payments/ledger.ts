import { netShares, type VatShare } from '@butcher/core/rules/vat';
import type { Selectable } from 'kysely';
import type { Ledger } from '../platform/db/schema.generated.ts';

export const ENTRY_COLUMNS = [
  'kind',
  'amountCents',
  'vat',
  'paymentRef',
  'paymentAccount',
  'stepId',
] as const;

export type LedgerEntry = Pick<Selectable<Ledger>, (typeof ENTRY_COLUMNS)[number]>;
export type Entries = readonly LedgerEntry[];

export const ofKind = (entries: Entries, ...kinds: LedgerEntry['kind'][]): Entries =>
  entries.filter((entry) => kinds.includes(entry.kind));

const sharesOf = (entries: Entries, ...kinds: LedgerEntry['kind'][]): VatShare[] =>
  ofKind(entries, ...kinds).flatMap((entry) => entry.vat);

export const takenShares = (entries: Entries): VatShare[] => netShares(sharesOf(entries, 'capture', 'sale'));

export const refundedShares = (entries: Entries): VatShare[] =>
  netShares(sharesOf(entries, 'refund'), sharesOf(entries, 'refund_failed'));
