import type { OrderStage, OrderSummary } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { UnreadBadge } from '../../common/order/OrderLinks';
import { useText } from '../../device/language';
import { Row } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import type { Tone } from '../../ui/theme';

const TONES: Partial<Record<OrderStage, Tone>> = {
  requested: 'warn',
  supplement_pending: 'warn',
  supplement_refused: 'bad',
  ready: 'good',
};

export function StatusBadges({ order }: { order: OrderSummary }): ReactNode {
  const say = useText(counterText);
  return (
    <Row wrap gap="xs" style={{ maxWidth: '100%' }}>
      {!order.seen && <Badge tone="bad" glyph={BellRing} text={say.isNew} />}
      <Badge tone={TONES[order.stage]} text={say.stages[order.stage]} />
      {order.late && <Badge tone="bad" text={say.late} />}
      <UnreadBadge count={order.unreadMessages} />
    </Row>
  );
}
