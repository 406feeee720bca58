// Alcohol is at 20% VAT, and is not sold by the kilo without a question.
import type { RowAnswer } from '../../contract/price-lists.ts';
import { ALCOHOL_VAT, type VatRate } from '../vat.ts';
import type { AnsweredRow } from './answered-rows.ts';
import type { ListedItem } from './box-rows.ts';
import type { ListedRow } from './listed-rows.ts';
import type { PreviewRow } from './preview.ts';
import type { Terms } from './row-terms.ts';

export const isAlcohol = ({ details }: AnsweredRow): boolean => details.alcohol === true;

/** No name tells a wine from a sausage, so the butcher is shown every new product of which the file does not say. */
export const mayBeAlcohol = ({ existing, listed }: PreviewRow): boolean =>
  !existing && listed.details.alcohol === undefined;

/** A kilo that was answered for many rows at once is asked again of a bottle. */
export const alcoholAnswer = ({ listed, answer }: AnsweredRow, alcohol: boolean): RowAnswer => ({
  key: listed.key,
  details: { ...answer.details, alcohol, vatRate: alcohol ? ALCOHOL_VAT : undefined },
  ...(alcohol && answer.pricingMode === 'weight' && { pricingMode: undefined }),
});

export const termsOfBottle = ({ id, terms }: ListedRow): Terms | undefined =>
  terms && !id && terms.mode !== 'unit' ? { ...terms, mode: undefined, leaning: 'unit' } : terms;

/** No list lowers the rate of alcohol. Only the butcher does, in the preview or in the export. */
export function rateOf({ listed, answer, details }: AnsweredRow, existing?: ListedItem): VatRate | undefined {
  const isTaxed = existing ? existing.alcohol && existing.vatRate === ALCOHOL_VAT : details.alcohol;
  const typed = listed.id ? details.vatRate : answer.details?.vatRate;
  return typed ?? (isTaxed ? ALCOHOL_VAT : details.vatRate);
}
