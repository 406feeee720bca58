import type { Order } from '@butcher/core/contract/orders';
import { scaleText } from '@butcher/core/locales/butcher/scale';
import { sum } from '@butcher/core/rules/money';
import { betraysOtherPrice, gramsOf } from '@butcher/core/rules/scale-labels';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Notice } from '../../ui/Notice';
import { useScale, useScannedWeights, type WeighedLine } from './scanned-weights';

/** Names each weight that no scale gave, but that was worked out from a label's price. */
export function WeightsFromPrices({
  order,
  lines,
}: {
  order: Order;
  lines: readonly WeighedLine[];
}): ReactNode {
  const say = useText(scaleText);
  const { weight, euros, unitPrice } = useFormats();
  const unit = useScale(order.shop.id).data?.layout?.unit ?? 'grams';
  const { labelsOn, isKnown } = useScannedWeights(order.id);
  const workedOut = lines.flatMap((entry) => {
    const { line } = entry;
    const priced = labelsOn(entry).filter(({ cents }) => cents !== null);
    if (priced.length === 0) return [];
    const price = euros(sum(priced.map(({ cents }) => cents ?? 0)));
    return {
      text: say.fromPrice(line.label, weight(gramsOf(priced)), price, unitPrice(line)),
      isWrong: priced.some((label) => betraysOtherPrice(label, line, unit)),
    };
  });
  const wrong = workedOut.filter(({ isWrong }) => isWrong).map(({ text }) => text);
  const likely = workedOut.filter(({ isWrong }) => !isWrong).map(({ text }) => text);
  const hasUnexplained = lines.some(
    (entry) => entry.line.finalGrams !== null && labelsOn(entry).length === 0,
  );
  return (
    <>
      {wrong.length > 0 && <Notice tone="bad" text={[say.otherPrice, ...wrong].join('\n')} />}
      {likely.length > 0 && <Notice tone="warn" text={[say.compare, ...likely].join('\n')} />}
      {hasUnexplained && !isKnown && unit !== 'grams' && <Notice tone="warn" text={say.unchecked} />}
    </>
  );
}
