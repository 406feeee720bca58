import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { useState, type ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { AmountRow } from '../../ui/rows';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { ActionButton } from './ActionButton';
import { ConfirmWeights } from './ConfirmWeights';
import { OrderFrame } from './OrderFrame';
import { useDraftWeights } from './use-draft-weights';
import { useWeightFields } from './use-weight-fields';
import { WeighingLines } from './WeighingLines';

function OpenSupplement({ order }: { order: Order }): ReactNode {
  const say = useText(counterText);
  const amount = useFormats().euros(order.supplementCents ?? 0);
  return (
    <Notice
      tone="warn"
      text={
        order.stage === 'supplement_refused' ? say.supplementRefused(amount) : say.supplementPending(amount)
      }
    >
      <ActionButton
        order={order}
        action="waive_supplement"
        look="outline"
        label={say.waive(amount).confirm}
        question={say.waive(amount)}
      />
    </Notice>
  );
}

export function Weighing({ order }: { order: Order }): ReactNode {
  const say = useText(counterText);
  const { euros } = useFormats();
  const weights = useDraftWeights(order);
  // Only for work already begun: a keyboard would hide an order that somebody has come to read.
  const [isResumed] = useState(order.state === 'preparing' && order.unreadMessages === 0);
  const fields = useWeightFields(weights, isResumed);
  const finalize = useOrderWrite('finalize_order', 'shop');
  const [step, setStep] = useState<'weighing' | 'incomplete' | 'confirming'>('weighing');

  const hasSupplement = order.actions.includes('waive_supplement');
  const hasNothingNew = hasSupplement && !weights.lines.some((entry) => entry.isChanged);
  const overCents = weights.totalCents - order.coveredCents;
  function review(): void {
    if (hasNothingNew) return;
    setStep(weights.lines.every((entry) => entry.cents !== null) ? 'confirming' : 'incomplete');
    fields.focusMissing();
  }

  const footer = (
    <>
      <Stack gap="none">
        <AmountRow label={say.total} cents={weights.totalCents} isTotal />
        <Text variant="label" color={overCents > 0 ? 'bad' : 'good'}>
          {overCents > 0
            ? say.overBy(euros(order.coveredCents), euros(overCents))
            : say.covered(euros(order.coveredCents))}
        </Text>
      </Stack>
      <Failure error={finalize.error ?? weights.error} />
      <Button
        label={hasNothingNew ? say.markReady : say.confirmWeights}
        writes
        disabled={hasNothingNew}
        busy={finalize.isPending}
        onPress={review}
      />
    </>
  );

  return (
    <OrderFrame order={order} footer={footer}>
      {hasSupplement && <OpenSupplement order={order} />}
      <WeighingLines
        weights={weights}
        showsMissing={step === 'incomplete'}
        fieldOf={(entry) => fields.propsOf(entry, review)}
      />
      <ActionButton
        order={order}
        action="start_preparing"
        look="outline"
        label={say.startPreparing}
        onDone={fields.focusMissing}
      />
      {step === 'confirming' && (
        <ConfirmWeights
          order={order}
          weights={weights}
          onClose={() => setStep('weighing')}
          onConfirm={() =>
            finalize.mutate({
              orderId: order.id,
              version: order.version,
              lines: weights.lines.map((entry) => entry.weighing),
            })
          }
        />
      )}
    </OrderFrame>
  );
}
