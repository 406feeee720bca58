import type { OrderLine } from '../../contract/order-lines.ts';
import type { Language } from '../text.ts';
import { orderText } from './order.ts';

/** How the customer wants a line prepared: their choices, then their own words. */
export const instructionsOf = (
  { choices, note }: Pick<OrderLine, 'choices' | 'note'>,
  language: Language,
): string[] => [
  ...(choices.length > 0 ? [choices.join(', ')] : []),
  ...(note === null ? [] : [orderText[language].quoted(note)]),
];
