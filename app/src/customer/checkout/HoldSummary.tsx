import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { holdFor } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { AmountRow } from '../../ui/rows';
import { Text } from '../../ui/Text';

/** The estimate and its hold, with the one sentence that explains them. */
export function HoldSummary({
  estimateCents,
  holdLabel,
}: {
  estimateCents: number;
  holdLabel?: string;
}): ReactNode {
  const say = useText(checkoutText);
  return (
    <>
      <AmountRow label={say.estimate} cents={estimateCents} isTotal />
      <AmountRow label={holdLabel ?? say.hold} cents={holdFor(estimateCents)} />
      <Text variant="detail">{say.holdExplained}</Text>
    </>
  );
}
