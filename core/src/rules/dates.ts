// Arithmetic on dates written YYYY-MM-DD, which need no time zone.

export const DAY_MS = 86_400_000;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Both ends included. */
export const datesBetween = (first: string, last: string): string[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));

/** 0 is Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay();
