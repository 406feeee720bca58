import * as v from 'valibot';
import { Id, Instant, integer, Moment, ParisDate } from './fields.ts';
import { Announcement, Stock } from './occasions.ts';
import type { OperationGroup } from './operation.ts';
import { OpeningPeriod } from './shops.ts';

export const SlotTemplate = v.object({
  ...OpeningPeriod.entries,
  lengthMin: v.picklist([15, 30]),
  capacity: integer(1, 999),
});
export type SlotTemplate = v.InferOutput<typeof SlotTemplate>;

const Slot = v.object({ ...Moment.entries, full: v.boolean() });
const Days = v.array(v.object({ date: ParisDate, slots: v.array(Slot) }));

export const slotOperations = {
  list_slots: {
    summary:
      'The slots of the next 7 days and of the special days that can be booked, with what is left of limited items. The order named, if any, does not count against them.',
    access: 'public',
    input: v.object({ shopId: Id, orderId: v.optional(Id) }),
    output: v.object({
      today: ParisDate,
      now: Instant,
      /** The first day after a closure that has begun, or begins tomorrow. */
      reopensOn: v.nullable(ParisDate),
      days: Days,
      specialDays: v.array(v.object({ name: v.string(), days: Days })),
      /** Special days ahead whose last day to order is past. */
      closedSpecialDays: v.array(Announcement),
      stocks: v.array(Stock),
    }),
  },
} satisfies OperationGroup;
