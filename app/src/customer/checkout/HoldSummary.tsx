import { lateHoldText } from '@butcher/core/locales/common/late-hold';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { holdFor } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { AmountRow } from '../../ui/rows';
import { Text } from '../../ui/Text';

interface HoldSummaryProps {
  estimateCents: number;
  holdLabel?: string;
  /** The day of the hold, if the card is only saved for now. */
  holdOn: string | null;
}

/** The estimate and its hold, with the one sentence that explains them. */
export function HoldSummary({ estimateCents, holdLabel, holdOn }: HoldSummaryProps): ReactNode {
  const say = useText(checkoutText);
  const { toBeHeld, margin } = useText(lateHoldText);
  const format = useFormats();
  const label = holdOn === null ? (holdLabel ?? say.hold) : toBeHeld(format.day(holdOn));
  return (
    <>
      <AmountRow label={say.estimate} cents={estimateCents} isTotal />
      <AmountRow label={label} cents={holdFor(estimateCents)} />
      <Text variant="detail">{holdOn === null ? say.holdExplained : margin}</Text>
    </>
  );
}

/** What the customer agrees to by saving a card. It stands by the button that does so. */
export function LateHoldAgreement({
  amountCents,
  holdOn,
}: {
  amountCents: number;
  holdOn: string;
}): ReactNode {
  const { agreement } = useText(lateHoldText);
  const format = useFormats();
  return (
    <Text variant="detail" color="ink">
      {agreement(format.euros(amountCents), format.day(holdOn))}
    </Text>
  );
}
