import type { Announcement, Stock } from '../../contract/occasions.ts';
import type { Season } from '../../rules/special-days.ts';
import { formats } from '../formats.ts';
import { defineText, type Language } from '../text.ts';

// What customers read about special days and limited quantities.

const words = defineText({
  fr: {
    oneDate: (day: string) => `le ${day}`,
    twoDates: (first: string, last: string) => `le ${first} et le ${last}`,
    moreDates: (first: string, last: string) => `entre le ${first} et le ${last}`,
    pickup: (name: string, dates: string) => `${name} : retrait ${dates}`,
    orderUntil: (day: string) => `Commandez jusqu’au ${day}.`,
    closed: 'Les commandes en ligne sont closes pour cette occasion.',
    onlyFor: (names: string) => `Seulement pour « ${names} »`,
    closedFor: (names: string) => `Commandes en ligne closes pour « ${names} »`,
    notFor: (names: string) => `Non proposé pour « ${names} »`,
    named: (name: string) => `« ${name} »`,
    left: (quantity: string) => `Plus que ${quantity}`,
    noneLeft: 'Épuisé',
    leftFor: (left: string, when: string) => `${left} pour ${when}`,
  },
  en: {
    oneDate: (day) => `on ${day}`,
    twoDates: (first, last) => `on ${first} and ${last}`,
    moreDates: (first, last) => `between ${first} and ${last}`,
    pickup: (name, dates) => `${name}: pickup ${dates}`,
    orderUntil: (day) => `Order by ${day}.`,
    closed: 'Online orders for it are closed.',
    onlyFor: (names) => `Only for ${names}`,
    closedFor: (names) => `Online orders closed for ${names}`,
    notFor: (names) => `Not offered for ${names}`,
    named: (name) => name,
    left: (quantity) => `Only ${quantity} left`,
    noneLeft: 'None left',
    leftFor: (left, when) => `${left} for ${when}`,
  },
});

/** "on Thursday 23 and Friday 24 December". The dates come sorted. */
export function describeDates(dates: readonly string[], language: Language): string {
  const say = words[language];
  const { day } = formats[language];
  const [first = '', last = ''] = [dates[0], dates.at(-1)];
  if (dates.length === 1) return say.oneDate(day(first));
  const sharesMonth = first.slice(0, 7) === last.slice(0, 7);
  const start = sharesMonth ? day(first).replace(/\s\S+$/, '') : day(first);
  return say[dates.length === 2 ? 'twoDates' : 'moreDates'](start, day(last));
}

export const describeOccasion = (
  { name, dates }: Pick<Announcement, 'name' | 'dates'>,
  language: Language,
): string => words[language].pickup(name, describeDates(dates, language));

export function describeAnnouncement(announcement: Announcement, today: string, language: Language): string {
  const say = words[language];
  const { orderUntil } = announcement;
  const cutOff = orderUntil < today ? say.closed : say.orderUntil(formats[language].day(orderUntil));
  return `${describeOccasion(announcement, language)}. ${cutOff}`;
}

export function describeSeason(
  { onlyFor = [], notFor = [] }: Partial<Season>,
  language: Language,
): string | null {
  const say = words[language];
  const namesOf = (occasions: Season['onlyFor']): string => occasions.map(({ name }) => name).join(', ');
  const open = onlyFor.filter(({ isClosed }) => !isClosed);
  if (open.length > 0) return say.onlyFor(namesOf(open));
  if (onlyFor.length > 0) return say.closedFor(namesOf(onlyFor));
  return notFor.length > 0 ? say.notFor(namesOf(notFor)) : null;
}

/** Leaves the occasion out when it is all that the item is `onlyFor`, which `describeSeason` says. */
export function describeStock(
  { measure, left, occasion, dates }: Stock,
  language: Language,
  onlyFor: Season['onlyFor'] = [],
): string {
  const say = words[language];
  const format = formats[language];
  const remains = left > 0 ? say.left(format.quantity(measure, left)) : say.noneLeft;
  if (onlyFor.length === 1 && onlyFor[0]?.name === occasion) return remains;
  const when = occasion === null ? format.day(dates[0] ?? '') : say.named(occasion);
  return say.leftFor(remains, when);
}
