import type { OrderStage, OrderSummary } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { halfDayText } from '@butcher/core/locales/common/pickup-time';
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

/** A card's usual height with the fewest lines of products, in points. */
const LEAST = { compact: { lines: 1, height: 96 }, full: { lines: 2, height: 144 } };
const LINE_HEIGHT = 22;

function productLinesIn(room: number, isCompact: boolean): number {
  const { lines, height } = isCompact ? LEAST.compact : LEAST.full;
  return lines + Math.max(0, Math.floor((room - height) / LINE_HEIGHT));
}

export interface CardContext {
  today: string;
  /** The day that the list is of, which its cards need not repeat. */
  date?: string;
  /** The list's name says whether its orders are ready. */
  isGrouped?: boolean;
  /** As few as three lines, so that a tablet shows a dozen. */
  isCompact?: boolean;
  /** The height that the card may take without pushing another out of sight. */
  room?: number;
}

export const BoardCard = memo(function BoardCard({
  order,
  today,
  date: listDate = today,
  isGrouped = false,
  isCompact = false,
  room = 0,
}: CardContext & { order: OrderSummary }): ReactNode {
  const styles = useStyles();
  const halfDays = useText(halfDayText).names;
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
          <Text variant="label">{halfDay ? capitalize(halfDays[halfDay]) : format.time(slotStart.time)}</Text>
          <Text variant="detail" numberOfLines={productLinesIn(room, isCompact)} style={styles.rest}>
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
