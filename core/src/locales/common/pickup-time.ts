import type { OrderSummary } from '../../contract/orders.ts';
import { formats } from '../formats.ts';
import { defineText, type Language } from '../text.ts';

export const halfDayText = defineText({
  fr: {
    names: { morning: 'matin', afternoon: 'après-midi' },
    during: { morning: 'le matin', afternoon: 'l’après-midi' },
  },
  en: {
    names: { morning: 'morning', afternoon: 'afternoon' },
    during: { morning: 'in the morning', afternoon: 'in the afternoon' },
  },
});

/** "tomorrow at 10:00", or "tomorrow, in the morning" where no time was agreed. */
export function describePickup(
  { slotStart, halfDay }: Pick<OrderSummary, 'slotStart' | 'halfDay'>,
  language: Language,
  today?: string,
): string {
  const format = formats[language];
  return halfDay
    ? `${format.day(slotStart.date, today)}, ${halfDayText[language].during[halfDay]}`
    : format.moment(slotStart, today);
}
