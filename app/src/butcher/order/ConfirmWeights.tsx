import type { Order } from '@butcher/core/contract/orders';
import { weighingText } from '@butcher/core/locales/butcher/weighing';
import { basicText } from '@butcher/core/locales/common/basics';
import { hasLostHold } from '@butcher/core/locales/common/payment';
import { LIMITS } from '@butcher/core/rules/limits';
import { shortfallOf } from '@butcher/core/rules/pricing';
import { mayLeaveAtTill } from '@butcher/core/rules/till';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Button, type ButtonProps } from '../../ui/Button';
import type { Question } from '../../ui/confirm';
import { Card, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { WeightsFromPrices } from '../scale/WeightsFromPrices';
import type { DraftLine } from './draft-weights';
import { OvertakenEntries } from './OvertakenEntries';
import { SurprisingWeights } from './SurprisingWeights';
import { WhileUnchanged } from './WhileUnchanged';

/** What becomes of the part that the card does not cover. */
export type Excess = 'ask' | 'waive' | 'till';

interface ConfirmWeightsProps {
  order: Order;
  lines: DraftLine[];
  /** Less what is already waived or left to the till. */
  totalCents: number;
  excess: Excess;
  onConfirm: (excess: Excess, markReady: boolean) => void;
  onClose: () => void;
  children: ReactNode;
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
  const say = useText(weighingText);
  const { goBack } = useText(basicText);
  const { euros } = useFormats();
  const { payment, coveredCents } = order;
  const [marksReady, setMarksReady] = useState(true);

  const { supplementCents, waivedCents } = shortfallOf(totalCents, coveredCents);
  const chargeCents = Math.max(0, totalCents - supplementCents - waivedCents - payment.paidCents);
  const [charge, over] = [euros(chargeCents), euros(supplementCents)];
  const due = euros(supplementCents + payment.tillCents);
  const atTill = chargeCents > 0 ? say.leaveAtTill(due, charge) : say.leaveAllAtTill(due);
  function question(): Question {
    if (totalCents < LIMITS.minChargeCents) return say.cancelEmpty;
    if (totalCents < payment.paidCents) return say.refundSurplus(euros(payment.paidCents - totalCents));
    if (supplementCents === 0) return chargeCents > 0 ? say.charge(charge) : say.alreadyPaid;
    if (excess === 'till') return atTill;
    if (excess === 'waive') return chargeCents > 0 ? say.waive(over, charge) : say.waiveAll(over);
    return hasLostHold(payment) ? say.askPayment(over) : say.ask(over);
  }
  const { title, text, confirm } = question();
  const answer = (chosen: Excess, markReady = false): Omit<ButtonProps, 'label'> => ({
    writes: true,
    busy: lines.some(({ isUnsaved }) => isUnsaved),
    onPress() {
      onClose();
      onConfirm(chosen, markReady);
    },
  });
  const isCovered = supplementCents === 0 && chargeCents > 0 && totalCents >= LIMITS.minChargeCents;
  const hasOtherWays = excess === 'ask' && supplementCents > 0;
  const mayGoToTill = hasOtherWays && mayLeaveAtTill(order, totalCents);
  const mayWaive = hasOtherWays && chargeCents > 0;
  const settlesExcess = excess !== 'ask' && supplementCents > 0;
  const readyToggle = <Toggle label={say.alsoMarkReady} value={marksReady} onChange={setMarksReady} />;
  const terms = [order.version, totalCents, coveredCents, lines.map(({ typed, cents }) => [typed, cents])];

  return (
    <WhileUnchanged terms={terms} otherwise={say.changedMeanwhile} onClose={onClose}>
      <Sheet title={title} onClose={onClose}>
        <OvertakenEntries lines={lines} />
        <SurprisingWeights lines={lines} />
        <WeightsFromPrices order={order} lines={lines} />
        <Text>{text}</Text>
        {waivedCents > 0 && <Text>{say.willWaive(euros(waivedCents))}</Text>}
        {children}
        {settlesExcess && readyToggle}
        <Stack gap="s">
          {isCovered && <Button label={say.chargeAndMarkReady(charge)} {...answer(excess, true)} />}
          <Button
            label={confirm}
            look={isCovered ? 'outline' : 'main'}
            {...answer(excess, settlesExcess && marksReady)}
          />
          {(mayGoToTill || mayWaive) && (
            <Card role="group" aria-label={say.withoutAsking}>
              <Text variant="label">{say.withoutAsking}</Text>
              {readyToggle}
              {mayGoToTill && (
                <Button label={atTill.confirm} look="outline" {...answer('till', marksReady)} />
              )}
              {mayWaive && (
                <Button
                  label={say.waiveAndCharge(over, charge)}
                  look="outline"
                  {...answer('waive', marksReady)}
                />
              )}
            </Card>
          )}
          <Button label={goBack} look="quiet" onPress={onClose} />
        </Stack>
      </Sheet>
    </WhileUnchanged>
  );
}
