import type { Order } from '@butcher/core/contract/orders';
import { describeAmountAsked } from '@butcher/core/locales/butcher/amount-asked';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { weighingText } from '@butcher/core/locales/butcher/weighing';
import { describePayment } from '@butcher/core/locales/common/payment';
import { sum } from '@butcher/core/rules/money';
import { useState, type ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { AmountRow } from '../../ui/rows';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { ActionButton } from './ActionButton';
import { ChangeButton } from './ChangeButton';
import { ConfirmWeights, type Excess } from './ConfirmWeights';
import { useDraftLines } from './draft-weights';
import { OrderFrame } from './OrderFrame';
import { useWeightFields } from './use-weight-fields';
import { WeighingLines } from './WeighingLines';
import { useSendingFailure } from './WeightSender';

function Cover({ order, totalCents }: { order: Order; totalCents: number }): ReactNode {
  const say = useText(weighingText);
  const { euros } = useFormats();
  const standing = describePayment(order, useLanguage());
  const { coveredCents, payment } = order;
  const overCents = totalCents - coveredCents;
  const hasCover = ['held', 'hold_planned', 'hold_asked'].includes(payment.status);
  const { covered, overBy } = payment.lateHold ? say.holdToCome : say;
  const cover = overCents > 0 ? overBy(euros(coveredCents), euros(overCents)) : covered(euros(coveredCents));
  return (
    <Text variant="label" color={hasCover && overCents <= 0 ? 'good' : 'bad'}>
      {hasCover ? cover : standing}
    </Text>
  );
}

export function Weighing({ order }: { order: Order }): ReactNode {
  const say = useText(weighingText);
  const { markReady, startPreparing, waitingForBank } = useText(counterText);
  const { euros } = useFormats();
  const language = useLanguage();
  const lines = useDraftLines(order);
  // The keyboard would hide a later day's order, which somebody has only come to read.
  const isDue = order.slotStart.date <= order.today;
  const [startsFocused] = useState((isDue || order.state === 'preparing') && order.unreadMessages === 0);
  const fields = useWeightFields(lines, startsFocused);
  const finalize = useOrderWrite('finalize_order', 'shop');
  const waive = useOrderWrite('waive_supplement', 'shop');
  const leaveAtTill = useOrderWrite('leave_at_till', 'shop');
  const savingError = useSendingFailure(order.id);
  const [showsMissing, setShowsMissing] = useState(false);
  const [confirming, setConfirming] = useState<Excess | null>(null);

  const totalCents = sum(lines.map(({ cents }) => cents ?? 0));
  const isComplete = lines.every(({ cents }) => cents !== null);
  const isSaved = !lines.some(({ isUnsaved }) => isUnsaved);
  const awaitsCustomer = isSaved && order.actions.includes('waive_supplement');
  const isBlocked = awaitsCustomer || (!order.seen && !isSaved);
  const isBusy = finalize.isPending || waive.isPending || leaveAtTill.isPending;
  const askedCents = order.supplementCents ?? 0;
  // A hold may be lost after its excess was waived or left to the till, which stands until the next weighing.
  const settledCents = awaitsCustomer ? order.waivedCents + order.payment.tillCents : 0;

  function review(): void {
    if (isBlocked) return;
    setShowsMissing(!isComplete);
    if (isComplete) setConfirming('ask');
    else fields.focusMissing();
  }

  function confirm(excess: Excess, markReady: boolean): void {
    const confirmed = { orderId: order.id, version: order.version, finalCents: totalCents, markReady };
    if (awaitsCustomer && excess === 'waive') waive.mutate(confirmed);
    else if (awaitsCustomer && excess === 'till') leaveAtTill.mutate(confirmed);
    else finalize.mutate({ ...confirmed, excess, lines: lines.map(({ weighing }) => weighing) });
  }

  const footer = (
    <>
      <Stack gap="none">
        <AmountRow label={isComplete ? say.total : say.totalSoFar} cents={totalCents} isTotal />
        <Cover order={order} totalCents={totalCents} />
      </Stack>
      <Failure error={finalize.error ?? waive.error ?? leaveAtTill.error} />
      <Failure lasting error={savingError} />
      <Button
        label={awaitsCustomer ? markReady : say.confirmWeights}
        writes
        disabled={isBlocked}
        busy={isBusy}
        onPress={review}
      />
    </>
  );

  return (
    <OrderFrame order={order} footer={footer}>
      {order.actions.includes('waive_supplement') && (
        <Notice tone="warn" text={describeAmountAsked(order, language) ?? waitingForBank}>
          {order.actions.includes('leave_at_till') && (
            <Button
              label={say.atTill(euros(askedCents + order.payment.tillCents))}
              look="outline"
              writes
              disabled={!isSaved || isBusy}
              onPress={() => setConfirming('till')}
            />
          )}
          <Button
            label={say.waiveAmount(euros(askedCents))}
            look="outline"
            writes
            disabled={!isSaved || isBusy}
            onPress={() => setConfirming('waive')}
          />
        </Notice>
      )}
      <WeighingLines
        order={order}
        lines={lines}
        showsMissing={showsMissing}
        fieldOf={(entry) => fields.propsOf(entry, review)}
      />
      <ActionButton
        order={order}
        action="start_preparing"
        look="outline"
        label={startPreparing}
        onDone={fields.focusMissing}
      />
      <ChangeButton order={order} />
      {confirming && (
        <ConfirmWeights
          order={order}
          lines={lines}
          totalCents={totalCents - settledCents}
          excess={confirming}
          onClose={() => setConfirming(null)}
          onConfirm={confirm}
        >
          <Failure lasting error={savingError} />
        </ConfirmWeights>
      )}
    </OrderFrame>
  );
}
