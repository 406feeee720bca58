import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { LIMITS } from '@butcher/core/rules/limits';
import { isSurprisingWeight, shortfallOf } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { ConfirmSheet } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import type { DraftWeights } from './use-draft-weights';

interface ConfirmWeightsProps {
  order: Order;
  weights: DraftWeights;
  onConfirm: () => void;
  onClose: () => void;
}

/** Says what these weights will do to the customer's card, and queries any that look like a slip. */
export function ConfirmWeights({
  order,
  weights: { lines, totalCents },
  ...sheet
}: ConfirmWeightsProps): ReactNode {
  const say = useText(counterText);
  const { euros, weight } = useFormats();

  function consequence(): { text: string; confirm: string } {
    const { supplementCents, waivedCents } = shortfallOf(totalCents, order.coveredCents);
    if (totalCents < LIMITS.minChargeCents) return { text: say.willCancel, confirm: say.cancel };
    if (supplementCents > 0) return { text: say.willAsk(euros(supplementCents)), confirm: say.ask };
    const charge = euros(Math.max(0, totalCents - waivedCents - order.takenCents));
    const waiver = waivedCents > 0 ? ` ${say.willWaive(euros(waivedCents))}` : '';
    return { text: say.willCharge(charge) + waiver, confirm: say.charge(charge) };
  }

  return (
    <ConfirmSheet {...sheet} question={{ title: say.confirmTitle, ...consequence() }}>
      {lines.map(
        ({ line: { id, label, grams }, weighing: { finalGrams } }) =>
          grams !== null &&
          finalGrams !== null &&
          isSurprisingWeight(grams, finalGrams) && (
            <Notice key={id} tone="bad" text={say.surprising(label, weight(finalGrams), weight(grams))} />
          ),
      )}
    </ConfirmSheet>
  );
}
