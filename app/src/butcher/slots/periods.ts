import { typedInteger } from '@butcher/core/contract/fields';
import type { OpeningPeriod } from '@butcher/core/contract/shops';
import { SlotTemplate } from '@butcher/core/contract/slots';
import * as v from 'valibot';

/** How long slots are, and how many orders each takes. */
export type Pace = Pick<SlotTemplate, 'lengthMin' | 'capacity'>;

/** A period of the opening hours or, with a pace, of the slot template. */
export type Period = OpeningPeriod & Partial<Pace>;

export const TypedPace = v.object({
  lengthMin: SlotTemplate.entries.lengthMin,
  capacity: typedInteger(SlotTemplate.entries.capacity),
});

/** The pace that the shop already uses, or one that a small shop can keep. */
export function usualPace([first]: SlotTemplate[]): Pace {
  return { lengthMin: first?.lengthMin ?? 30, capacity: first?.capacity ?? 4 };
}

export const withPace = (periods: Period[], pace: Pace): SlotTemplate[] =>
  periods.map((period) => ({ ...pace, ...period }));

export const periodsOn = <Each extends Period>(weekday: number, week: Each[]): Each[] =>
  week.filter((period) => period.weekday === weekday);

export function isSameDay(weekday: number, week: Period[], otherWeek: Period[]): boolean {
  const [one, other] = [week, otherWeek].map((periods) =>
    periodsOn(weekday, periods)
      .map(({ start, end, lengthMin, capacity }) => [start, end, lengthMin, capacity].join())
      .sort()
      .join(),
  );
  return one === other;
}

/** The week with each of `weekdays` made like `day`. */
export const replaceDays = (week: Period[], weekdays: number[], day: Period[]): Period[] => [
  ...week.filter(({ weekday }) => !weekdays.includes(weekday)),
  ...weekdays.flatMap((weekday) => day.map((period) => ({ ...period, weekday }))),
];
