import type { Closure, ShopSchedule, StrandedBooking } from '@butcher/core/contract/schedule';
import { SpecialDays } from '@butcher/core/contract/special-days';
import { addDays } from '@butcher/core/rules/dates';
import { SHOP_LIMITS } from '@butcher/core/rules/shop-limits';
import { sql } from 'kysely';
import { keyof } from 'valibot';
import type { Transaction } from '../platform/db/database.ts';
import { CALLER_WORKS_THERE, CUSTOMER_NAME } from '../platform/db/fragments.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { query } from '../platform/db/statements.ts';
import { parisDate, parisInstant, parisMoment } from '../platform/time/paris.ts';
import { slotCountsOf, slotsOn, type Schedule } from '../slots/calendar.ts';
import { specialDaysWith, WEEK_COLUMNS } from '../slots/schedule.ts';

type Booking = Omit<StrandedBooking, 'reason'>;

export type WholeSchedule = Omit<Schedule, 'specialDays'> &
  Pick<ShopSchedule, 'today' | 'specialDays' | 'dailyLimits'>;

export const lastClosableDate = (today: string): string => addDays(today, SHOP_LIMITS.closureDaysAhead);

/** Joins consecutive dates, which come sorted. */
function closuresOf(dates: string[]): Closure[] {
  const closures: Closure[] = [];
  for (const date of dates) {
    const latest = closures.at(-1);
    if (latest?.to === addDays(date, -1)) latest.to = date;
    else closures.push({ from: date, to: date });
  }
  return closures;
}

function strandedOn(date: string, bookings: Booking[], schedule: Schedule): StrandedBooking[] {
  const slots = [...slotsOn(date, schedule)];
  const bySlot = Map.groupBy(bookings, ({ slot }) => {
    const at = new Date(slot.at);
    return slots.find(({ start, end }) => start <= at && at < end);
  });
  const withoutSlot = schedule.closedDates.includes(date) ? 'closed' : 'no_slot';
  return [...bySlot]
    .filter(([slot, inside]) => inside.length > (slot?.capacity ?? 0))
    .flatMap(([slot, inside]) =>
      inside.map((booking): StrandedBooking => ({
        ...booking,
        reason: slot ? 'over_capacity' : withoutSlot,
      })),
    )
    .sort((a, b) => a.slot.at.localeCompare(b.slot.at));
}

export async function readWholeSchedule(tx: Transaction, shopId: string, now: Date): Promise<WholeSchedule> {
  const rows = await tx.run(
    query
      .selectFrom('shops')
      .select([...WEEK_COLUMNS, specialDaysWith(...keyof(SpecialDays).options), 'dailyLimits'])
      .where('id', '=', shopId)
      .where(CALLER_WORKS_THERE),
  );
  return { ...firstOrRefuse(rows), today: parisDate(now) };
}

export async function readSchedule(tx: Transaction, shopId: string, now: Date): Promise<ShopSchedule> {
  const today = parisDate(now);
  const [schedule, orders] = await Promise.all([
    readWholeSchedule(tx, shopId, now),
    tx.run(
      query
        .selectFrom('orders')
        .select(['orders.id as orderId', 'number', 'slotStart'])
        .select(CUSTOMER_NAME)
        .where('shopId', '=', shopId)
        .where('slotStart', '>=', parisInstant(today))
        .where('closedAt', 'is', null)
        // Slots never bound an order that staff took, so only a closure strands one.
        .where(
          sql<boolean>`(customer_id is not null or exists (
          select from slot_closures
          where shop_id = orders.shop_id and date = (slot_start at time zone 'Europe/Paris')::date
        ))`,
        )
        .orderBy('slotStart')
        .orderBy('number'),
    ),
  ]);
  const bookings = orders.map(({ slotStart, ...order }) => ({ ...order, slot: parisMoment(slotStart) }));
  return {
    today,
    lastClosableDate: lastClosableDate(today),
    hours: schedule.hours,
    templates: schedule.templates,
    slotCounts: slotCountsOf(schedule),
    closures: closuresOf(schedule.closedDates.filter((date) => date >= today)),
    specialDays: schedule.specialDays,
    dailyLimits: schedule.dailyLimits,
    stranded: [...Map.groupBy(bookings, ({ slot }) => slot.date)].flatMap(([date, ofDay]) =>
      strandedOn(date, ofDay, schedule),
    ),
  };
}
