// A row's rate of VAT comes from its own cell, its heading or its two prices, and never from a passing remark.
import { VAT_RATES, type VatRate } from '../vat.ts';
import { centsOf, microsIn, vatRateIn } from './amounts.ts';
import { keyOf } from './answers.ts';
import type { Mark } from './marks.ts';
import { netPriceOf, type ListedPrice } from './row-prices.ts';
import type { RowText } from './row-text.ts';
import { withoutUnits } from './units.ts';
import { isPassingRemark } from './words.ts';

/** "Cave (TVA 20 %)" */
function rateInHeading(heading: string): VatRate | undefined {
  const [, rate] = /\b(?:tva|vat) ?([\d.,]+ ?%)\W*$/i.exec(withoutUnits(heading)) ?? [];
  return rate && !isPassingRemark(heading) ? vatRateIn(rate) : undefined;
}

function statedRate({ at, headings: [heading = ''], sheet }: RowText): VatRate | undefined {
  const cell = at('vatRate');
  if (!cell) return rateInHeading(heading);
  return vatRateIn(cell) ?? sheet.answer.vatCodes?.find(({ key }) => key === keyOf(cell))?.rate;
}

/** The row's rate, and the marks that are not one of its prices again, with or without VAT. */
export function vatOf(
  row: RowText,
  prices: ListedPrice[],
): { vatRate: VatRate | undefined; unexplained: Mark[] } {
  // Adding a rate may lose a cent.
  const leadsToPrice = ({ cell }: Mark, rate: number): boolean =>
    prices.some(({ micros }) => Math.abs(centsOf(microsIn(cell), rate) - centsOf(micros)) <= Math.sign(rate));
  const [stated, net] = [statedRate(row), netPriceOf(row)];
  const implied = net && (stated ? [stated] : VAT_RATES).find((rate) => leadsToPrice(net, rate));
  const unexplained = row.marks.filter((mark) => !leadsToPrice(mark, mark === net ? (implied ?? 0) : 0));
  return { vatRate: stated ?? implied, unexplained };
}
