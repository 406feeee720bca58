import * as v from 'valibot';
import { SHOP_LIMITS } from '../rules/shop-limits.ts';
import { parseTime } from '../rules/typed-times.ts';
import { Count, Id, listOf, Moment, ParisDate, ParisTime, text } from './fields.ts';
import { QuantityLimit } from './occasions.ts';
import type { OperationGroup } from './operation.ts';
import { rule } from './problems.ts';
import { OpeningPeriod } from './shops.ts';
import { SlotTemplate } from './slots.ts';
import { SpecialDays, SpecialDaysPlan } from './special-days.ts';

/** For forms: a time as a person types it. */
export const TypedTime = v.pipe(
  text(1, 20),
  v.transform((typed) => parseTime(typed) ?? ''),
  ParisTime,
);

const pathStep = (key: string | number): v.UnknownPathItem => ({
  type: 'unknown',
  origin: 'value',
  input: undefined,
  key,
  value: undefined,
});

/** Periods that run forwards and never overlap, sorted by day and time. */
export const periodsOf = <Typed, Period extends OpeningPeriod>(
  period: v.GenericSchema<Typed, Period>,
): v.GenericSchema<Typed[], Period[]> =>
  v.pipe(
    listOf(period, 0, 7 * SHOP_LIMITS.periodsPerDay),
    v.rawTransform(({ dataset: { value: periods }, addIssue }) => {
      for (const [index, { weekday, start, end }] of periods.entries()) {
        const holdsStart = (other: Period, otherIndex: number): boolean =>
          otherIndex !== index && other.weekday === weekday && other.start <= start && start < other.end;
        if (end <= start)
          addIssue({ message: rule('ends_before_start'), path: [pathStep(index), pathStep('end')] });
        else if (periods.some(holdsStart))
          addIssue({ message: rule('overlap'), path: [pathStep(index), pathStep('start')] });
      }
      return [...periods].sort((a, b) => a.weekday - b.weekday || a.start.localeCompare(b.start));
    }),
  );

/** Both ends included. */
const Closure = v.object({ from: ParisDate, to: ParisDate });
export type Closure = v.InferOutput<typeof Closure>;

const ShopClosure = v.pipe(
  v.object({ shopId: Id, ...Closure.entries }),
  v.forward(
    v.check(({ from, to }) => from <= to, rule('ends_before_start')),
    ['to'],
  ),
);

/** An open order that the schedule, as it now is, would not have taken. It stands all the same. */
const StrandedBooking = v.object({
  orderId: Id,
  number: Count,
  customerName: v.string(),
  slot: Moment,
  reason: v.picklist(['closed', 'no_slot', 'over_capacity']),
});
export type StrandedBooking = v.InferOutput<typeof StrandedBooking>;

const ShopSchedule = v.object({
  today: ParisDate,
  lastClosableDate: ParisDate,
  hours: v.array(OpeningPeriod),
  templates: v.array(SlotTemplate),
  /** By weekday: how many of the template's slots lie inside opening hours. */
  slotCounts: v.array(Count),
  closures: v.array(Closure),
  /** Soonest first, past ones included. */
  specialDays: v.array(SpecialDays),
  dailyLimits: v.array(QuantityLimit),
  stranded: v.array(StrandedBooking),
});
export type ShopSchedule = v.InferOutput<typeof ShopSchedule>;

export const scheduleOperations = {
  get_schedule: {
    summary:
      'The shop’s hours, weekly slots, closures, special days and daily limits, and the bookings that no longer fit them.',
    access: 'account',
    input: v.object({ shopId: Id }),
    output: ShopSchedule,
  },
  save_opening_hours: {
    summary:
      'For the owner: replace the week’s opening hours. Bookings stand. Given `seen`, the copy that the edit started from, changes made since are kept.',
    access: 'account',
    input: v.object({
      shopId: Id,
      hours: periodsOf(OpeningPeriod),
      seen: v.optional(periodsOf(OpeningPeriod)),
    }),
    output: ShopSchedule,
  },
  save_slot_templates: {
    summary:
      'For the owner: replace the weekly slot template. Bookings stand. Given `seen`, the copy that the edit started from, changes made since are kept.',
    access: 'account',
    input: v.object({
      shopId: Id,
      templates: periodsOf(SlotTemplate),
      seen: v.optional(periodsOf(SlotTemplate)),
    }),
    output: ShopSchedule,
  },
  close_dates: {
    summary: 'For the owner: close a range of dates, from today to a year ahead. Bookings stand.',
    access: 'account',
    input: ShopClosure,
    output: ShopSchedule,
  },
  reopen_dates: {
    summary: 'For the owner: open a range of dates again.',
    access: 'account',
    input: ShopClosure,
    output: ShopSchedule,
  },
  save_special_days: {
    summary:
      'For the owner: give up to 14 dates, within a year, their own hours, slots, products and quantities. Bookings stand. A stale `version` is refused.',
    access: 'account',
    input: v.object({ shopId: Id, specialDaysId: Id, version: v.optional(Count), plan: SpecialDaysPlan }),
    output: ShopSchedule,
  },
  delete_special_days: {
    summary:
      'For the owner: make those dates, and the products kept for them, ordinary again. Bookings stand.',
    access: 'account',
    input: v.object({ shopId: Id, specialDaysId: Id }),
    output: ShopSchedule,
  },
  set_daily_limit: {
    summary: 'For the owner: say how much of an item each day’s orders may take, or null for no limit.',
    access: 'account',
    input: v.object({
      shopId: Id,
      ...QuantityLimit.entries,
      quantity: v.nullable(QuantityLimit.entries.quantity),
    }),
    output: ShopSchedule,
  },
} satisfies OperationGroup;
