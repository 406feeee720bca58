import type { Order } from '@butcher/core/contract/orders';
import { changingLinesText } from '@butcher/core/locales/butcher/changing-lines';
import { useState, type ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { ProposedChange } from '../../common/order/ProposedChange';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { MovingOn } from './MovingOn';
import { OrderFrame } from './OrderFrame';
import { LooseWeighing } from './WeighingLines';

interface AwaitedConsentProps {
  order: Order;
  change: NonNullable<Order['proposedChange']>;
}

/** While the customer has not answered a change, staff may hear their answer, or take it back. */
export function AwaitedConsent({ order, change }: AwaitedConsentProps): ReactNode {
  const say = useText(changingLinesText);
  const { mutate, error, isPending } = useOrderWrite('answer_change', 'shop');
  const [isRecording, setRecording] = useState(false);
  function answer(consent?: 'telephone' | 'counter'): void {
    setRecording(false);
    mutate({
      orderId: order.id,
      side: 'shop',
      amendmentId: change.id,
      accepts: consent !== undefined,
      consent,
    });
  }

  return (
    <OrderFrame order={order} footer={<MovingOn order={order} />}>
      <Notice tone="warn" text={say.awaited} />
      <ProposedChange order={order} lines={change.lines} side="shop" />
      <Stack gap="s">
        <Failure error={error} />
        <Button label={say.heard} look="outline" writes busy={isPending} onPress={() => setRecording(true)} />
        <Button label={say.takeBack} look="quiet" writes disabled={isPending} onPress={() => answer()} />
      </Stack>
      <LooseWeighing order={order} />
      {isRecording && (
        <Sheet title={say.heardHow} onClose={() => setRecording(false)}>
          <Text>{say.heardHelp}</Text>
          <Stack gap="s">
            <Button label={say.heardBy.telephone} look="outline" writes onPress={() => answer('telephone')} />
            <Button label={say.heardBy.counter} look="outline" writes onPress={() => answer('counter')} />
          </Stack>
        </Sheet>
      )}
    </OrderFrame>
  );
}
