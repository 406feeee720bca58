import type { Board } from '@butcher/core/contract/board';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { orderText } from '@butcher/core/locales/common/order';
import { capitalize } from '@butcher/core/locales/formats';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { queryClient } from '../../api/cache';
import { useIsOnline } from '../../api/connection';
import { operationQuery } from '../../api/hooks';
import { useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Card, Row, Ruled } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Fact } from '../../ui/rows';
import { PendingScreen, Screen } from '../../ui/Screen';
import type { Reading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { StatusBadges } from './StatusBadges';

/** An order that this device has never read. Offline, the board still knows what goes in the bag. */
export function UnreadOrder({ orderId, reading }: { orderId: string; reading: Reading<unknown> }): ReactNode {
  const say = useText(counterText);
  const { untitled, number } = useText(orderText);
  const format = useFormats();
  const isOnline = useIsOnline();
  const { shopId } = useWorkplace();
  const board = queryClient.getQueryData<Board>(operationQuery('get_board', { shopId }).queryKey);
  const order = board?.orders.find(({ id }) => id === orderId);
  if (isOnline || !order) return <PendingScreen title={untitled} reading={reading} />;
  return (
    <Screen title={`${number(order.number)} · ${order.customerName ?? say.deletedCustomer}`}>
      <Fact glyph={Clock} strong text={capitalize(format.moment(order.slotStart))} />
      <StatusBadges order={order} />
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
