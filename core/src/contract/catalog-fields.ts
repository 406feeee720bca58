import * as v from 'valibot';
import { CATALOG_LIMITS } from '../rules/catalog-limits.ts';
import { nameKey } from '../rules/item-names.ts';
import { LIMITS } from '../rules/limits.ts';
import { integer, line, listOf, orBlank, text, Weekday } from './fields.ts';
import { rule } from './problems.ts';

export const Description = orBlank(text(1, CATALOG_LIMITS.descriptionLength));
export const Origin = orBlank(line(1, CATALOG_LIMITS.originLength));
export const MinGrams = integer(LIMITS.gramStep, LIMITS.grams);
export const PieceGrams = integer(CATALOG_LIMITS.minPieceGrams, LIMITS.grams);
export const FamilyName = line(1, CATALOG_LIMITS.familyLength);
export const Family = orBlank(FamilyName);
export const ProductCode = orBlank(line(1, CATALOG_LIMITS.codeLength));
export const UsualQuantity = integer(1, LIMITS.grams);
export const NoticeHours = integer(1, CATALOG_LIMITS.noticeHours);

/** In order and without repeats. All seven read as null, which is every day. */
export const Weekdays = v.pipe(
  listOf(Weekday, 1, 7),
  v.transform((days) => (new Set(days).size === 7 ? null : [...new Set(days)].sort())),
);

export const ChoiceOption = line(1, CATALOG_LIMITS.choiceLength);

/** A line names its options by their words, so no two of a product's may be alike. */
export const Choices = v.pipe(
  listOf(
    v.object({ options: listOf(ChoiceOption, 1, CATALOG_LIMITS.choiceOptions) }),
    0,
    CATALOG_LIMITS.choiceGroups,
  ),
  v.check((groups) => {
    const keys = groups.flatMap(({ options }) => options.map(nameKey));
    return new Set(keys).size === keys.length;
  }, rule('duplicate')),
);
