import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { basicText } from '@butcher/core/locales/common/basics';
import { useState, type ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { TillRow } from '../../common/order/TillRow';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { ActionButton } from './ActionButton';
import { ChangeButton } from './ChangeButton';
import { useDraftLines } from './draft-weights';
import { HandOverWithoutCode } from './HandOverWithoutCode';
import { OrderFrame } from './OrderFrame';
import { OvertakenEntries } from './OvertakenEntries';
import { isSurprising, SurprisingWeights } from './SurprisingWeights';
import { LooseWeighing } from './WeighingLines';

/** Preparing an order that is paid at the till: no card is charged, so no weight is needed. */
export function TillPreparation({ order }: { order: Order }): ReactNode {
  const say = useText(counterText);
  const { goBack } = useText(basicText);
  const lines = useDraftLines(order);
  const finalize = useOrderWrite('finalize_order', 'shop');
  const [isQuerying, setQuerying] = useState(false);

  const isEmpty = lines.every(({ weighing }) => weighing.unavailable);
  const hasTypo = lines.some(({ problem, weighing }) => problem !== undefined && !weighing.unavailable);
  const isDoubtful = lines.some((entry) => isSurprising(entry) || entry.overtaken !== null);
  function markReady(): void {
    setQuerying(false);
    const { id: orderId, version } = order;
    finalize.mutate({ orderId, version, markReady: true, lines: lines.map(({ weighing }) => weighing) });
  }

  const footer = (
    <>
      {isEmpty ? <Notice tone="warn" text={say.nothingLeft} /> : <TillRow order={order} />}
      <Failure error={finalize.error} />
      <Button
        label={say.markReady}
        writes
        disabled={isEmpty || hasTypo}
        busy={finalize.isPending}
        onPress={isDoubtful ? () => setQuerying(true) : markReady}
      />
    </>
  );

  return (
    <OrderFrame order={order} footer={footer}>
      <LooseWeighing order={order} />
      {order.lines.some(({ grams }) => grams !== null) && (
        <Text variant="detail">{say.weighingIsOptional}</Text>
      )}
      <Stack gap="s">
        <ActionButton order={order} action="start_preparing" look="outline" label={say.startPreparing} />
        <HandOverWithoutCode order={order} look="outline" disabled={isEmpty || hasTypo} />
        <ChangeButton order={order} />
      </Stack>
      {isQuerying && (
        <Sheet title={say.checkWeights} onClose={() => setQuerying(false)}>
          <OvertakenEntries lines={lines} />
          <SurprisingWeights lines={lines} />
          <TillRow order={order} />
          <Stack gap="s">
            <Button label={say.markReady} writes onPress={markReady} />
            <Button label={goBack} look="quiet" onPress={() => setQuerying(false)} />
          </Stack>
        </Sheet>
      )}
    </OrderFrame>
  );
}
