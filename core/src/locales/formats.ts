import type { Moment } from '../contract/fields.ts';
import type { Measure, Offer, OrderLine } from '../contract/order-lines.ts';
import type { OpeningPeriod } from '../contract/shops.ts';
import { DAY_MS, daysBetween } from '../rules/dates.ts';
import { measureOf, quantityOf } from '../rules/offers.ts';
import { countEn, countFr, defineText, type Language, type Translated } from './text.ts';

const A_SUNDAY = Date.UTC(2023, 0, 1);

const words = defineText({
  fr: {
    locale: 'fr-FR',
    nearDays: ['hier', 'aujourd’hui', 'demain'],
    at: 'à',
    about: 'env.',
    closed: 'Fermé',
    per: { unit: ' la pièce', weight: '/kg', guest: ' par personne' },
    pieces: (count: number) => countFr(count, 'pièce'),
    guests: (count: number) => countFr(count, 'personne'),
    time: (time: string) => time.replace(/^0/, '').replace(':00', '\u00a0h').replace(':', '\u00a0h\u00a0'),
    ordinalDay: (date: string) => date.replace(/(^|\s)1(?=\s)/, '$11er'),
  },
  en: {
    locale: 'en-GB',
    nearDays: ['yesterday', 'today', 'tomorrow'],
    at: 'at',
    about: 'about',
    closed: 'Closed',
    per: { unit: ' each', weight: '/kg', guest: ' per guest' },
    pieces: (count) => countEn(count, 'piece'),
    guests: (count) => countEn(count, 'guest'),
    time: (time) => time,
    ordinalDay: (date) => date,
  },
});

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Dates are Paris dates (YYYY-MM-DD) and times Paris times (HH:MM), as the server sends them. */
export interface Formats {
  euros: (cents: number) => string;
  /** An amount as it is typed into a field: "19,90". */
  typedEuros: (cents: number) => string;
  weight: (grams: number) => string;
  distance: (meters: number) => string;
  vatRate: (rate: number) => string;
  unitPrice: (offer: Pick<Offer, 'pricingMode' | 'priceCents'>) => string;
  quantity: (measure: Measure, quantity: number) => string;
  /** "500 g", "6 guests" or "4 pieces (about 360 g)". */
  ordered: (line: Pick<OrderLine, 'pricingMode' | 'pieceGrams' | 'qty' | 'grams'>) => string;
  /** One phrase for each thing in a box, scaled to its guests. */
  boxContents: (line: Pick<OrderLine, 'contents' | 'qty'>) => string[];
  time: (time: string) => string;
  hours: (periods: readonly OpeningPeriod[]) => string;
  weekday: (weekday: number) => string;
  /** "9 January 2027" */
  date: (date: string) => string;
  /** "Saturday 9 January", or "tomorrow" when `today` is given. */
  day: (date: string, today?: string) => string;
  /** "Sat" over "9", for a row of days. */
  dayTile: (date: string) => { label: string; detail: string };
  moment: (moment: Pick<Moment, 'date' | 'time'>, today?: string) => string;
}

function createFormats(language: Language): Formats {
  const say = words[language];
  // Building an Intl formatter is slow, so each waits for its first use.
  const numbers = (options: Intl.NumberFormatOptions): ((value: number) => string) => {
    let formatter: Intl.NumberFormat | undefined;
    return (value) => (formatter ??= new Intl.NumberFormat(say.locale, options)).format(value);
  };
  const dates = (options: Intl.DateTimeFormatOptions): ((date: string | number) => string) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (date) =>
      (formatter ??= new Intl.DateTimeFormat(say.locale, { ...options, timeZone: 'UTC' })).format(
        new Date(date),
      );
  };
  const currency = numbers({ style: 'currency', currency: 'EUR' });
  const twoDecimals = numbers({ minimumFractionDigits: 2, useGrouping: false });
  const oneDecimal = numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const plain = numbers({ maximumFractionDigits: 3 });
  const percent = numbers({ style: 'percent', maximumFractionDigits: 1 });
  const weekday = dates({ weekday: 'long' });
  const shortWeekday = dates({ weekday: 'short' });
  const fullDate = dates({ day: 'numeric', month: 'long', year: 'numeric' });
  const dayAndMonth = dates({ weekday: 'long', day: 'numeric', month: 'long' });

  const format: Formats = {
    euros: (cents) => currency(cents / 100),
    typedEuros: (cents) => twoDecimals(cents / 100),
    weight: (grams) => (grams < 1000 ? `${grams}\u00a0g` : `${plain(grams / 1000)}\u00a0kg`),
    distance: (meters) => `${oneDecimal(meters / 1000)}\u00a0km`,
    vatRate: (rate) => percent(rate / 10_000),
    unitPrice: (offer) => format.euros(offer.priceCents) + say.per[offer.pricingMode],
    quantity: (measure, quantity) => (measure === 'grams' ? format.weight(quantity) : say[measure](quantity)),
    ordered: (line) => {
      const quantity = format.quantity(measureOf(line), quantityOf(line));
      return line.pieceGrams && line.grams
        ? `${quantity} (${say.about} ${format.weight(line.grams)})`
        : quantity;
    },
    boxContents: ({ contents, qty }) =>
      (contents ?? []).map(
        ({ label, measure, perGuest }) => `${label}, ${format.quantity(measure, perGuest * qty)}`,
      ),
    time: say.time,
    hours: (periods) =>
      periods.map(({ start, end }) => `${say.time(start)}\u00a0–\u2060\u00a0${say.time(end)}`).join(', ') ||
      say.closed,
    weekday: (index) => weekday(A_SUNDAY + index * DAY_MS),
    date: (date) => say.ordinalDay(fullDate(date)),
    day: (date, today = '') =>
      say.nearDays[daysBetween(today, date) + 1] ?? say.ordinalDay(dayAndMonth(date)),
    dayTile: (date) => ({ label: capitalize(shortWeekday(date)), detail: String(Number(date.slice(8))) }),
    moment: ({ date, time }, today) => `${format.day(date, today)} ${say.at} ${say.time(time)}`,
  };
  return format;
}

export const formats: Translated<Formats> = { fr: createFormats('fr'), en: createFormats('en') };
