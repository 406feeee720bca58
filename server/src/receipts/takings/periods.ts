import { ApiError, invalidField } from '@butcher/core/contract/errors';
import { daysIn, LONGEST_SPAN_DAYS, type Period, type Span } from '@butcher/core/contract/receipts';
import { addDays, weekdayOf } from '@butcher/core/rules/dates';

const monthOf = (date: string): string => date.slice(0, 7);
const dayBefore = (month: string): string => addDays(`${month}-01`, -1);

function checked(span: Span): Span {
  if (daysIn(span) < 1) throw invalidField('period.lastDate', 'date');
  if (daysIn(span) > LONGEST_SPAN_DAYS) throw new ApiError('limit_reached', { limit: LONGEST_SPAN_DAYS });
  return span;
}

export function spanOf(period: Period, today: string): Span {
  if (typeof period === 'object') return checked(period);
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
