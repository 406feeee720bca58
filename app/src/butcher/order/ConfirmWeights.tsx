import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { basicText } from '@butcher/core/locales/common/basics';
import { hasLostHold } from '@butcher/core/locales/common/payment';
import { LIMITS } from '@butcher/core/rules/limits';
import { isSurprisingWeight, shortfallOf } from '@butcher/core/rules/pricing';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Button, type ButtonProps } from '../../ui/Button';
import type { Question } from '../../ui/confirm';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import type { DraftLine } from './draft-weights';
import { OvertakenEntries } from './OvertakenEntries';

/** What becomes of the part that the card does not cover. */
export type Excess = 'ask' | 'waive';

interface ConfirmWeightsProps {
  order: Order;
  lines: DraftLine[];
  totalCents: number;
  excess: Excess;
  onConfirm: (excess: Excess) => void;
  onClose: () => void;
  children: ReactNode;
}

function SurprisingWeights({ lines }: { lines: DraftLine[] }): ReactNode {
  const say = useText(counterText);
  const { weight } = useFormats();
  return lines.map(
    ({ line: { id, label, grams }, weighing: { finalGrams } }) =>
      grams !== null &&
      finalGrams !== null &&
      isSurprisingWeight(grams, finalGrams) && (
        <Notice key={id} tone="bad" text={say.surprising(label, weight(finalGrams), weight(grams))} />
      ),
  );
}

/** Says what these weights will do to the customer's card, and queries any that look like a slip. */
export function ConfirmWeights({
  order,
  lines,
  totalCents,
  excess,
  onConfirm,
  onClose,
  children,
}: ConfirmWeightsProps): ReactNode {
  const say = useText(counterText);
  const { goBack } = useText(basicText);
  const { euros } = useFormats();
  const { payment, coveredCents } = order;

  // No button may change its meaning under a finger.
  const terms = JSON.stringify([
    order.version,
    coveredCents,
    lines.map(({ typed, cents }) => [typed, cents]),
  ]);
  const [termsWhenOpened] = useState(terms);
  if (terms !== termsWhenOpened) {
    return (
      <Sheet title={say.changedMeanwhile.title} onClose={onClose}>
        <Notice tone="bad" text={say.changedMeanwhile.text} />
        <Button label={say.changedMeanwhile.confirm} onPress={onClose} />
      </Sheet>
    );
  }

  const { supplementCents, waivedCents } = shortfallOf(totalCents, coveredCents);
  const chargeCents = Math.max(0, totalCents - supplementCents - waivedCents - payment.paidCents);
  const [charge, over] = [euros(chargeCents), euros(supplementCents)];
  function question(): Question {
    if (totalCents < LIMITS.minChargeCents) return say.cancelEmpty;
    if (totalCents < payment.paidCents) return say.refundSurplus(euros(payment.paidCents - totalCents));
    if (supplementCents === 0) return chargeCents > 0 ? say.charge(charge) : say.alreadyPaid;
    if (excess === 'waive') return chargeCents > 0 ? say.waive(over, charge) : say.waiveAll(over);
    return hasLostHold(payment) ? say.askPayment(over) : say.ask(over);
  }
  const { title, text, confirm } = question();
  const answer = (chosen: Excess): Omit<ButtonProps, 'label'> => ({
    writes: true,
    busy: lines.some(({ isUnsaved }) => isUnsaved),
    onPress() {
      onClose();
      onConfirm(chosen);
    },
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <OvertakenEntries lines={lines} />
      <SurprisingWeights lines={lines} />
      <Text>{text}</Text>
      {waivedCents > 0 && <Text>{say.willWaive(euros(waivedCents))}</Text>}
      {children}
      <Stack gap="s">
        <Button label={confirm} {...answer(excess)} />
        {excess === 'ask' && supplementCents > 0 && chargeCents > 0 && (
          <Button label={say.waiveAndCharge(over, charge)} look="outline" {...answer('waive')} />
        )}
        <Button label={goBack} look="quiet" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
