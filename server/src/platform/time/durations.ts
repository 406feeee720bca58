export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant: Date, duration: number): Date => new Date(instant.getTime() + duration);
export const before = (instant: Date, duration: number): Date => after(instant, -duration);
