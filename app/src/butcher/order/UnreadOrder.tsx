import type { Board } from '@butcher/core/contract/board';
import { headlineOf, counterText } from '@butcher/core/locales/butcher/counter';
import { handoverText } from '@butcher/core/locales/common/handover';
import { orderText } from '@butcher/core/locales/common/order';
import { describePickup } from '@butcher/core/locales/common/pickup-time';
import { capitalize } from '@butcher/core/locales/formats';
import Clock from 'lucide-react-native/icons/clock';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactNode } from 'react';
import { boardQuery } from '../../api/board';
import { queryClient } from '../../api/cache';
import { useIsOnline } from '../../api/connection';
import { useLanguage, useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Card, Row, Ruled } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Fact } from '../../ui/rows';
import { PendingScreen, Screen } from '../../ui/Screen';
import type { Reading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PaymentStamp } from './PaymentStamp';
import { StatusBadges } from './StatusBadges';

/** An order that this device has never read. Offline, the board still knows what goes in the bag. */
export function UnreadOrder({ orderId, reading }: { orderId: string; reading: Reading<unknown> }): ReactNode {
  const say = useText(counterText);
  const { untitled } = useText(orderText);
  const language = useLanguage();
  const format = useFormats();
  const isOnline = useIsOnline();
  const { shopId } = useWorkplace();
  const board = queryClient.getQueryData<Board>(boardQuery(shopId).queryKey);
  const order = board?.orders.find(({ id }) => id === orderId);
  if (isOnline || !order) return <PendingScreen title={untitled} reading={reading} />;
  return (
    <Screen title={headlineOf(order, language)}>
      <Fact glyph={Clock} strong text={capitalize(describePickup(order, language))} />
      <StatusBadges order={order} />
      <PaymentStamp order={order} />
      {order.bagPlace !== null && (
        <Fact glyph={Refrigerator} strong text={handoverText[language].bagIsAt(order.bagPlace)} />
      )}
      {order.lines.length > 0 && (
        <Card>
          <Ruled>
            {order.lines.map((line, index) => (
              <Row key={index} spread wrap gap="s">
                <Text struck={line.unavailable}>{[line.label, ...line.choices].join(', ')}</Text>
                <Text variant="strong">{format.ordered(line)}</Text>
              </Row>
            ))}
          </Ruled>
        </Card>
      )}
      <Notice tone="warn" text={say.partOffline} />
    </Screen>
  );
}
