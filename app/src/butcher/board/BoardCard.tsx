import type { OrderSummary } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { orderText } from '@butcher/core/locales/common/order';
import { capitalize } from '@butcher/core/locales/formats';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { contentsOf } from '../../common/order/contents';
import { useFormats, useText } from '../../device/language';
import { Card, Row } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { useHasUnsavedWeights } from '../order/draft-weights';
import { StatusBadges } from '../order/StatusBadges';

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: space.m },
  unseen: { borderWidth: 2, borderColor: colors.accent },
}));

export const BoardCard = memo(function BoardCard({
  order,
  today,
}: {
  order: OrderSummary;
  today: string;
}): ReactNode {
  const styles = useStyles();
  const say = useText(orderText);
  const { deletedCustomer, weighBy, unsavedWeights } = useText(counterText);
  const hasUnsavedWeights = useHasUnsavedWeights(order.id);
  const format = useFormats();
  const navigation = useNavigation();
  const { date, time } = order.slotStart;
  return (
    <Tappable onPress={() => navigation.navigate('CounterOrder', { orderId: order.id })}>
      <Card gap="xs" style={[styles.card, !order.seen && styles.unseen]}>
        <Row spread wrap gap="xs">
          <Text variant="figure">{format.time(time)}</Text>
          <Text variant="figure" color="accent">
            {say.number(order.number)}
          </Text>
        </Row>
        {date !== today && (
          <Text variant="label" color="muted">
            {capitalize(format.day(date, today))}
          </Text>
        )}
        <Text variant="strong" numberOfLines={2}>
          {order.customerName ?? deletedCustomer}
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {contentsOf(order, format) || format.quantity('guests', order.guests ?? 0)}
        </Text>
        <StatusBadges order={order}>
          {order.payment.weighBy && (
            <Badge tone="warn" text={weighBy(format.moment(order.payment.weighBy, today))} />
          )}
          {hasUnsavedWeights && <Badge tone="bad" text={unsavedWeights} />}
        </StatusBadges>
      </Card>
    </Tappable>
  );
});
