import type { Order } from '@butcher/core/contract/orders';
import { counterText, customerNameOf } from '@butcher/core/locales/butcher/counter';
import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { basicText } from '@butcher/core/locales/common/basics';
import { handoverText } from '@butcher/core/locales/common/handover';
import { hasAlcohol } from '@butcher/core/rules/cutting';
import Wine from 'lucide-react-native/icons/wine';
import { useState, type ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { useLanguage, useText } from '../../device/language';
import { Button, type ButtonProps } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { WeightsFromPrices } from '../scale/WeightsFromPrices';
import { useDraftLines } from './draft-weights';
import { PaymentStamp } from './PaymentStamp';
import { SurprisingWeights } from './SurprisingWeights';
import { WhileUnchanged } from './WhileUnchanged';

export function AgeCheck({ order }: { order: Order }): ReactNode {
  const { checkAge } = useText(cuttingText);
  return hasAlcohol(order) && <Notice tone="warn" glyph={Wine} text={checkAge} />;
}

/** With no code to show that this is the right bag, it names the customer and the amount first. */
export function HandOverWithoutCode({
  order,
  ...looks
}: { order: Order } & Pick<ButtonProps, 'look' | 'disabled'>): ReactNode {
  const say = useText(handoverText);
  const language = useLanguage();
  const lines = useDraftLines(order);
  const collect = useOrderWrite('collect_order', 'shop');
  const [isAsking, setAsking] = useState(false);
  const { id: orderId, version, codeRule, payment } = order;
  if (codeRule === 'required' || !order.actions.includes('collect_order')) return null;

  const label = codeRule === 'none' ? counterText[language].handOver : say.withoutCode;
  const close = (): void => setAsking(false);
  function handOver(): void {
    close();
    collect.mutate({ orderId, tillCents: payment.tillCents });
  }

  return (
    <>
      <Failure error={collect.error} />
      <Button {...looks} label={label} writes busy={collect.isPending} onPress={() => setAsking(true)} />
      {isAsking && (
        <WhileUnchanged terms={[version, payment.tillCents]} otherwise={say.changedMeanwhile} onClose={close}>
          <Sheet title={say.toWhom(customerNameOf(order, language))} onClose={close}>
            <PaymentStamp order={order} />
            {payment.method === 'till' && (
              <>
                <SurprisingWeights lines={lines} />
                <WeightsFromPrices order={order} lines={lines} />
              </>
            )}
            <AgeCheck order={order} />
            {codeRule === 'optional' && <Text>{say.skippingCode}</Text>}
            <Stack gap="s">
              <Button
                label={label}
                writes
                busy={lines.some(({ isUnsaved }) => isUnsaved)}
                onPress={handOver}
              />
              <Button label={basicText[language].goBack} look="quiet" onPress={close} />
            </Stack>
          </Sheet>
        </WhileUnchanged>
      )}
    </>
  );
}
