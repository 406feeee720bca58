import { ItemDetails, type CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { NoticeHours, Origin, Weekdays } from '@butcher/core/contract/catalog-fields';
import { orBlank, typedInteger } from '@butcher/core/contract/fields';
import { mergeStatements } from '@butcher/core/rules/allergens';
import { VAT_RATES } from '@butcher/core/rules/vat';
import * as v from 'valibot';

/** The fields that both editors have. */
export const TypedDetails = v.object({
  ...ItemDetails.entries,
  origin: Origin,
  alcohol: v.boolean(),
  noticeHours: orBlank(typedInteger(NoticeHours)),
  /** With no day ticked, it can be had on all. */
  weekdays: v.pipe(
    v.array(v.number()),
    v.transform((days) => (days.length > 0 ? days : null)),
    v.nullable(Weekdays),
  ),
});
export type TypedDetails = v.InferInput<typeof TypedDetails>;

export const typedDetailsOf = (entry: CatalogEntry | undefined): TypedDetails => ({
  name: entry?.name ?? '',
  description: entry?.description ?? '',
  photoUrl: entry?.photoUrl ?? null,
  vatRate: entry?.vatRate ?? VAT_RATES[0],
  allergens: entry?.allergens ?? null,
  visible: entry?.visible ?? true,
  origin: entry?.origin ?? '',
  alcohol: entry?.alcohol ?? false,
  noticeHours: String(entry?.noticeHours ?? ''),
  weekdays: entry?.weekdays ?? [],
});

/** An allergen that a colleague has just added is never dropped. */
export const reconcileDetails = (
  seen: TypedDetails,
  typed: TypedDetails,
  stored: TypedDetails,
): Partial<TypedDetails> => ({
  allergens: mergeStatements(seen.allergens, typed.allergens, stored.allergens),
});
