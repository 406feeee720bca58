import type { Offer } from '@butcher/core/contract/order-lines';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { formats } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { isSteepMove } from '@butcher/core/rules/price-moves';
import type { Question } from '../../ui/confirm';

export type UnitPrice = Pick<Offer, 'pricingMode' | 'priceCents'>;

/** What to ask before a price goes on sale that is far from the last one, or for another unit. */
export function questionOnPrice(former: Offer, typed: UnitPrice, language: Language): Question | undefined {
  if (former.pricingMode === typed.pricingMode && !isSteepMove(former.priceCents, typed.priceCents))
    return undefined;
  const { unitPrice } = formats[language];
  return catalogListText[language].priceQuestion(former.label, unitPrice(former), unitPrice(typed));
}
