import type { Order } from '@butcher/core/contract/orders';
import { scaleText } from '@butcher/core/locales/butcher/scale';
import { sum } from '@butcher/core/rules/money';
import { gramsOf } from '@butcher/core/rules/scale-labels';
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
  const notices = lines.flatMap((entry) => {
    const { line } = entry;
    const priced = labelsOn(entry).filter(({ cents }) => cents !== null);
    if (priced.length === 0) return [];
    const price = euros(sum(priced.map(({ cents }) => cents ?? 0)));
    return say.fromPrice(line.label, weight(gramsOf(priced)), price, unitPrice(line));
  });
  if (notices.length > 0) return <Notice tone="warn" text={[...notices, say.compare].join('\n')} />;
  return !isKnown && unit !== 'grams' && <Notice tone="warn" text={say.unchecked} />;
}
