import type { OrderLine } from '../../contract/order-lines.ts';
import { isUnpriced } from '../../rules/till.ts';
import { formats } from '../formats.ts';
import type { Language } from '../text.ts';
import { orderText } from './order.ts';
import { tillText } from './till.ts';

/** How the customer wants a line prepared: their choices, then their own words. */
export const instructionsOf = (
  { choices, note }: Pick<OrderLine, 'choices' | 'note'>,
  language: Language,
): string[] => [
  ...(choices.length > 0 ? [choices.join(', ')] : []),
  ...(note === null ? [] : [orderText[language].quoted(note)]),
];

/** "500 g · €30.00/kg". A line without a price has only its label. */
export const describeTerms = (line: OrderLine, language: Language): string[] =>
  isUnpriced(line) ? [] : [`${formats[language].ordered(line)} · ${formats[language].unitPrice(line)}`];

export const describeLinePrice = (line: OrderLine, cents: number, language: Language): string =>
  isUnpriced(line) ? tillText[language].unpriced : formats[language].euros(cents);
