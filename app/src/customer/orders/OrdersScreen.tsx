import type { OutputOf } from '@butcher/core/contract/operations';
import type { OrderStage, OrderSummary } from '@butcher/core/contract/orders';
import { basicText } from '@butcher/core/locales/common/basics';
import { orderText } from '@butcher/core/locales/common/order';
import { describeCost } from '@butcher/core/locales/common/payment';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { describeStage } from '@butcher/core/locales/customer/standing';
import { capitalize } from '@butcher/core/locales/formats';
import { isOpen } from '@butcher/core/rules/order-states';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';
import { useOrderList } from '../../api/own-orders';
import { NotificationsButton } from '../../common/notifications/NotificationsButton';
import { contentsOf } from '../../common/order/contents';
import { UnreadBadge } from '../../common/order/OrderLinks';
import { useLanguage, useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { Tappable } from '../../ui/Tappable';
import { Heading, Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { canOrderAgain, OrderAgain } from './OrderAgain';

/** What waits for the customer stands out. */
const TONES: Partial<Record<OrderStage, Tone>> = {
  proposed: 'warn',
  awaiting_payment: 'warn',
  change_proposed: 'warn',
  supplement_pending: 'warn',
  uncollected: 'warn',
  ready: 'good',
};

function OrderCard({ order, today }: { order: OrderSummary; today: string }): ReactNode {
  const language = useLanguage();
  const say = useText(orderText);
  const format = useFormats();
  const navigation = useNavigation();
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('Order', { orderId: order.id })}>
        <Stack gap="s">
          <Row wrap spread gap="s">
            <Badge
              tone={order.actions.includes('renew_hold') ? 'warn' : TONES[order.stage]}
              text={describeStage(order, language).name}
            />
            <Text variant="detail">{say.number(order.number)}</Text>
          </Row>
          <Row spread>
            <Text variant="heading" numberOfLines={3}>
              {order.shop.name}
            </Text>
            <Icon glyph={ChevronRight} color="muted" />
          </Row>
          <Text variant="detail" numberOfLines={2}>
            {contentsOf(order, format) || say.customRequest}
          </Text>
          <Row wrap spread gap="s">
            <Text variant="strong">{capitalize(format.moment(order.slotStart, today))}</Text>
            {order.lines.length > 0 && <Text variant="strong">{describeCost(order, language)}</Text>}
          </Row>
          <UnreadBadge count={order.unreadMessages} />
        </Stack>
      </Tappable>
      {canOrderAgain(order) && <OrderAgain orderId={order.id} look="outline" />}
    </Card>
  );
}

export function OrdersScreen(): ReactNode {
  const say = useText(myOrdersText);
  const { seeShops } = useText(basicText);
  const navigation = useNavigation();
  const reading = useOrderList();

  function rowsOf(pages: OutputOf<'list_orders'>[]): ReactElement[] {
    // An old open order comes with the first page, and again with its own.
    const byId = new Map(
      (['orders', 'olderOpenOrders'] as const).flatMap((list) =>
        pages.flatMap((page) => page[list].map((order) => [order.id, { order, today: page.today }] as const)),
      ),
    );
    return [say.current, say.past].flatMap((title) => {
      const cards = [...byId.values()]
        .filter(({ order }) => isOpen(order.state) === (title === say.current))
        .map((card) => <OrderCard key={card.order.id} {...card} />);
      return cards.length > 0 ? [<Heading key={title}>{title}</Heading>, ...cards] : [];
    });
  }

  return (
    <Screen title={say.title} actions={<NotificationsButton />} scrolls={false}>
      <PagedList
        reading={reading}
        rowsOf={rowsOf}
        empty={
          <Empty glyph={ClipboardList} title={say.empty} text={say.emptyHelp}>
            <Button label={seeShops} onPress={() => navigation.navigate('Customer', { screen: 'Shops' })} />
          </Empty>
        }
      />
    </Screen>
  );
}
