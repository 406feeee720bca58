import type { OrderSummary } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { UnreadBadge } from '../../common/order/OrderLinks';
import { statusOf, type Status } from '../../common/order/status';
import { useText } from '../../device/language';
import { Row } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import type { Tone } from '../../ui/theme';

const TONES: Partial<Record<Status, Tone>> = {
  requested: 'warn',
  supplement_pending: 'warn',
  supplement_refused: 'bad',
  ready: 'good',
};

export function StatusBadges({ order }: { order: OrderSummary }): ReactNode {
  const say = useText(counterText);
  const status = statusOf(order);
  return (
    <Row wrap gap="xs" style={{ maxWidth: '100%' }}>
      {!order.seen && <Badge tone="bad" glyph={BellRing} text={say.isNew} />}
      <Badge tone={TONES[status]} text={say.statuses[status]} />
      {order.late && <Badge tone="bad" text={say.late} />}
      <UnreadBadge count={order.unreadMessages} />
    </Row>
  );
}
