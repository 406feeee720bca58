import type { OrderStage, OrderSummary } from '@butcher/core/contract/orders';
import { boardText } from '@butcher/core/locales/butcher/board';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { capitalize } from '@butcher/core/locales/formats';
import { isToCollect, isUnpaid } from '@butcher/core/rules/order-states';
import { useNavigation } from '@react-navigation/native';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { memo, type ReactNode } from 'react';
import { contentsOf } from '../../common/order/contents';
import { useFormats, useText } from '../../device/language';
import { Card, Row } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { useHasUnsavedWeights } from '../order/draft-weights';
import { PaymentStamp } from '../order/PaymentStamp';
import { StatusBadges } from '../order/StatusBadges';
import { CardTitle } from './CardTitle';

const useStyles = themedStyles(({ colors }) => ({
  whole: { flexGrow: 1 },
  card: { flexGrow: 1, padding: space.m },
  compact: { gap: 2, paddingHorizontal: space.s, paddingVertical: 6, borderRadius: radius.control },
  unseen: { borderWidth: 2, borderColor: colors.accent },
  rest: { flex: 1 },
}));

const TOLD_BY_GROUP: OrderStage[] = ['booked', 'paid', 'ready'];

export interface CardContext {
  today: string;
  /** The day that the list is of, which its cards need not repeat. */
  date?: string;
  /** The list's name says whether its orders are ready. */
  isGrouped?: boolean;
  /** Three lines, so that a tablet shows a dozen. */
  isCompact?: boolean;
}

export const BoardCard = memo(function BoardCard({
  order,
  today,
  date: listDate = today,
  isGrouped = false,
  isCompact = false,
}: CardContext & { order: OrderSummary }): ReactNode {
  const styles = useStyles();
  const say = useText(boardText);
  const { weighBy, unsavedWeights } = useText(counterText);
  const hasUnsavedWeights = useHasUnsavedWeights(order.id);
  const format = useFormats();
  const navigation = useNavigation();
  const { slotStart, halfDay, bagPlace, payment } = order;
  const contents = contentsOf(order, format) || format.quantity('guests', order.guests ?? 0);
  return (
    <Tappable style={styles.whole} onPress={() => navigation.navigate('CounterOrder', { orderId: order.id })}>
      <Card gap="xs" style={[styles.card, isCompact && styles.compact, !order.seen && styles.unseen]}>
        <CardTitle order={order} numberOfLines={isCompact ? 1 : 2} />
        {(slotStart.date !== listDate || isUnpaid(order.state)) && (
          <Text variant="label">{capitalize(format.day(slotStart.date, today))}</Text>
        )}
        <Row gap="s" top>
          <Text variant="label">{halfDay ? say.halfDays[halfDay] : format.time(slotStart.time)}</Text>
          <Text variant="detail" numberOfLines={isCompact ? 1 : 2} style={styles.rest}>
            {contents}
          </Text>
        </Row>
        <StatusBadges order={order} hidesStage={isGrouped && TOLD_BY_GROUP.includes(order.stage)}>
          {!isUnpaid(order.state) && <PaymentStamp order={order} small brief={isCompact} />}
          {bagPlace !== null && isToCollect(order.state) && <Badge glyph={Refrigerator} text={bagPlace} />}
          {payment.weighBy && <Badge tone="warn" text={weighBy(format.moment(payment.weighBy, today))} />}
          {hasUnsavedWeights && <Badge tone="bad" text={unsavedWeights} />}
        </StatusBadges>
      </Card>
    </Tappable>
  );
});
