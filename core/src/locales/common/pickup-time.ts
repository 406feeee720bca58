import type { OrderSummary } from '../../contract/orders.ts';
import { formats } from '../formats.ts';
import { defineText, type Language } from '../text.ts';

const halfDays = defineText({
  fr: { morning: 'le matin', afternoon: 'l’après-midi' },
  en: { morning: 'in the morning', afternoon: 'in the afternoon' },
});

/** "tomorrow at 10:00", or "tomorrow, in the morning" where no time was agreed. */
export function describePickup(
  { slotStart, halfDay }: Pick<OrderSummary, 'slotStart' | 'halfDay'>,
  language: Language,
  today?: string,
): string {
  const format = formats[language];
  return halfDay
    ? `${format.day(slotStart.date, today)}, ${halfDays[language][halfDay]}`
    : format.moment(slotStart, today);
}
