import type { Side } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { orderText } from '@butcher/core/locales/common/order';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Card, Ruled } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';
import { space } from '../../ui/theme';

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const say = useText(orderText);
  return count > 0 && <Badge tone="warn" glyph={MessageCircle} text={say.unread(count)} />;
}

/** The ways from an order to its chat and its receipts. A contact's has neither. */
export function OrderLinks({ order, side }: { order: Order; side: Side }): ReactNode {
  const say = useText(orderText);
  const format = useFormats();
  const navigation = useNavigation();
  if (order.customerKind === 'contact') return null;
  return (
    <Card gap="xs" style={{ paddingVertical: space.xs }}>
      <Ruled>
        <LinkRow
          glyph={MessageCircle}
          label={say.messages}
          onPress={() => navigation.navigate(side === 'shop' ? 'CounterChat' : 'Chat', { orderId: order.id })}
        >
          <UnreadBadge count={order.unreadMessages} />
        </LinkRow>
        {order.receipts.map(({ id, kind, number, totalCents }) => (
          <LinkRow
            key={id}
            glyph={ReceiptText}
            label={`${say.receipts[kind](number)} · ${format.euros(totalCents)}`}
            onPress={() => navigation.navigate('Receipt', { receiptId: id })}
          />
        ))}
      </Ruled>
    </Card>
  );
}
