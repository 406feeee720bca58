import * as v from 'valibot';
import { daysBetween } from '../rules/dates.ts';
import { SPECIAL_LIMITS } from '../rules/special-days.ts';
import { Count, Id, listOf, Name, ParisDate } from './fields.ts';
import { QuantityLimit } from './occasions.ts';
import { rule } from './problems.ts';
import { SlotTemplate } from './slots.ts';

const areDistinct = (values: string[]): boolean => new Set(values).size === values.length;

/** The shop is open, and has slots, from its start to its end. */
const Period = v.pipe(
  v.omit(SlotTemplate, ['weekday']),
  v.forward(
    v.check(({ start, end }) => start < end, rule('ends_before_start')),
    ['end'],
  ),
);

const SpecialDay = v.object({
  date: ParisDate,
  periods: v.pipe(
    listOf(Period, 1, SPECIAL_LIMITS.periodsPerDay),
    v.sortItems((a, b) => a.start.localeCompare(b.start)),
    v.everyItem(({ start }, index, all) => (all[index - 1]?.end ?? '') <= start, rule('overlap')),
  ),
});
export type SpecialDay = v.InferOutput<typeof SpecialDay>;

/** The first and the last day on which customers can order. */
const Ordering = v.pipe(
  v.object({ from: ParisDate, until: ParisDate }),
  v.forward(
    v.check(({ from, until }) => from <= until, rule('ends_before_start')),
    ['until'],
  ),
);
export type Ordering = v.InferOutput<typeof Ordering>;

const ItemIds = listOf(Id, 0, SPECIAL_LIMITS.items);

const Plan = v.object({
  name: Name,
  days: v.pipe(
    listOf(SpecialDay, 1, SPECIAL_LIMITS.dates),
    v.sortItems((a, b) => a.date.localeCompare(b.date)),
    v.check((days) => areDistinct(days.map(({ date }) => date)), rule('duplicate')),
  ),
  /** Null for ordinary dates with other hours: they are booked a week ahead, and not announced. */
  ordering: v.nullable(Ordering),
  onlyItemIds: v.optional(ItemIds, []),
  leftOutItemIds: v.optional(ItemIds, []),
  /** For all the dates together. On them, each replaces its item's daily limit. */
  limits: v.optional(
    v.pipe(
      listOf(QuantityLimit, 0, SPECIAL_LIMITS.limitedItems),
      v.check((limits) => areDistinct(limits.map(({ itemId }) => itemId)), rule('duplicate')),
    ),
    [],
  ),
});

export const SpecialDaysPlan = v.pipe(
  Plan,
  v.forward(
    v.check(({ days, ordering }) => {
      const last = days.at(-1)?.date ?? '';
      return (
        !ordering || (ordering.until <= last && daysBetween(ordering.from, last) <= SPECIAL_LIMITS.daysAhead)
      );
    }, rule('invalid')),
    ['ordering'],
  ),
  v.forward(
    v.check((plan) => areDistinct([...plan.onlyItemIds, ...plan.leftOutItemIds]), rule('duplicate')),
    ['leftOutItemIds'],
  ),
);
export type SpecialDaysPlan = v.InferOutput<typeof SpecialDaysPlan>;

export const SpecialDays = v.object({ ...Plan.entries, id: Id, version: Count });
export type SpecialDays = v.InferOutput<typeof SpecialDays>;
