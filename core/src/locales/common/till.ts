import type { OrderLine } from '../../contract/order-lines.ts';
import type { OrderSummary, OrderPayment } from '../../contract/orders.ts';
import { isUnpriced } from '../../rules/till.ts';
import { formats } from '../formats.ts';
import { defineText, type Language } from '../text.ts';

/** What both sides read about the shop's own till, whose payments the app never learns of. */
export const tillText = defineText({
  fr: {
    due: 'À régler en caisse',
    leftToTill: 'Montant en caisse',
    unpriced: 'Prix en caisse',
    about: (amount: string) => `env.\u00a0${amount}`,
    plusUnpriced: (amount: string, count: number) =>
      `${amount} +\u00a0${count}\u00a0prix\u00a0en\u00a0caisse`,
  },
  en: {
    due: 'Due at the till',
    leftToTill: 'Amount for the till',
    unpriced: 'Priced at the till',
    about: (amount) => `about\u00a0${amount}`,
    plusUnpriced: (amount, count) => `${amount} +\u00a0${count}\u00a0priced\u00a0at\u00a0the\u00a0till`,
  },
});

export interface TillOrder {
  payment: Pick<OrderPayment, 'tillCents' | 'tillIsEstimate'>;
  lines: readonly Pick<OrderLine, 'estimateCents' | 'unavailable'>[];
}

/** "€4.44", "about €31.00" or "about €31.00 + 1 priced at the till". Nothing while no line has a price. */
export function describeTillAmount({ payment, lines }: TillOrder, language: Language): string | undefined {
  if (payment.tillCents === 0) return undefined;
  const say = tillText[language];
  const euros = formats[language].euros(payment.tillCents);
  const amount = payment.tillIsEstimate ? say.about(euros) : euros;
  const unpriced = lines.filter((line) => isUnpriced(line) && !line.unavailable).length;
  return unpriced > 0 ? say.plusUnpriced(amount, unpriced) : amount;
}

/** Once the order has left, nothing is called due: whether it was paid is for the till to say. */
export const tillLabelOf = ({ state }: Pick<OrderSummary, 'state'>, language: Language): string =>
  tillText[language][state === 'collected' ? 'leftToTill' : 'due'];
