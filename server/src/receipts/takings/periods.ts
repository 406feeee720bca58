import { addDays, weekdayOf } from '../../platform/time/paris.ts';

/** Paris dates, both included. */
export interface Span {
  firstDate: string;
  lastDate: string;
}

const monthOf = (date: string): string => date.slice(0, 7);
const dayBefore = (month: string): string => addDays(`${month}-01`, -1);

export function spanOf(period: string, today: string): Span {
  if (period === 'today') return { firstDate: today, lastDate: today };
  if (period === 'week') {
    const monday = addDays(today, -((weekdayOf(today) + 6) % 7));
    return { firstDate: monday, lastDate: addDays(monday, 6) };
  }
  const firstDate = `${period === 'month' ? monthOf(today) : period}-01`;
  return { firstDate, lastDate: dayBefore(monthOf(addDays(firstDate, 31))) };
}

/** The months before that of `date`, latest first, back to that of `since`. */
export function monthsBefore(date: string, since: string): string[] {
  const previous = dayBefore(monthOf(date));
  return previous < since ? [] : [monthOf(previous), ...monthsBefore(previous, since)];
}
