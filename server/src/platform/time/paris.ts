import type { Moment } from '@butcher/core/contract/fields';
import { addDays } from '@butcher/core/rules/dates';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';
import { HOUR, MINUTE } from './durations.ts';

dayjs.extend(utc);
dayjs.extend(timezone);

// Asking dayjs is slow, and the offset only changes on the hour.
const offsets = new LRUCache<number, number>({
  max: 20_000,
  memoMethod: (hour) =>
    dayjs(hour * HOUR)
      .tz('Europe/Paris')
      .utcOffset() * MINUTE,
});
const offsetAt = (time: number): number => offsets.memo(Math.floor(time / HOUR));

const wallClockAt = (time: number): string => new Date(time + offsetAt(time)).toISOString();

// Orders and slots fall on the same few quarter hours over and over.
const moments = new LRUCache<number, Moment>({
  max: 5000,
  memoMethod(time) {
    const wallClock = wallClockAt(time);
    return Object.freeze({
      at: new Date(time).toISOString(),
      date: wallClock.slice(0, 10),
      time: wallClock.slice(11, 16),
    });
  },
});

/** Takes a string too, because that is what an instant becomes inside JSON that SQL built. */
export const parisMoment = (instant: Date | string): Moment => moments.memo(new Date(instant).getTime());

export const parisDate = (instant: Date): string =>
  moments.memo(instant.getTime() - (instant.getTime() % HOUR)).date;

/** The instant at which Paris clocks show `minutes` past midnight on `date`. */
export function parisInstant(date: string, minutes = 0): Date {
  const wallClock = Date.parse(date) + minutes * MINUTE;
  return new Date(wallClock - offsetAt(wallClock - offsetAt(wallClock)));
}

/** From the midnight that begins `first` to the one that ends `last`. */
export const parisDays = (first: string, last = first): { since: Date; until: Date } => ({
  since: parisInstant(first),
  until: parisInstant(addDays(last, 1)),
});

export type ShopDays = ReturnType<typeof parisDays> & { shopId: string };
