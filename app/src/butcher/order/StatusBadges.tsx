import type { OrderStage, OrderSummary } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { hasLostHold, paymentText, type ByStatus } from '@butcher/core/locales/common/payment';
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
  cancelled: 'bad',
};

interface StatusBadgesProps {
  order: OrderSummary;
  /** The list's name already tells it. */
  hidesStage?: boolean;
  children?: ReactNode;
}

/** Its children are further badges. */
export function StatusBadges({ order, hidesStage, children }: StatusBadgesProps): ReactNode {
  const say = useText(counterText);
  const { paymentRefused, takenBackByBank, brief } = useText(paymentText);
  const { stage, payment } = order;
  const troubles: ByStatus<string> = {
    hold_failed: say.holdFailed,
    hold_lapsed: say.holdLapsed,
    refund_failed: brief.refundFailed,
    disputed: brief.disputed,
    charged_back: takenBackByBank,
  };
  const trouble = troubles[payment.status];
  const withoutHold: Partial<Record<OrderStage, string>> = hasLostHold(payment)
    ? { supplement_pending: say.stages.awaiting_payment, supplement_refused: paymentRefused }
    : {};
  return (
    <Row wrap gap="xs" style={{ maxWidth: '100%' }}>
      {!order.seen && <Badge tone="bad" glyph={BellRing} text={say.isNew} />}
      {!hidesStage && <Badge tone={TONES[stage]} text={withoutHold[stage] ?? say.stages[stage]} />}
      {trouble !== undefined && <Badge tone="bad" text={trouble} />}
      {order.late && <Badge tone="bad" text={say.late} />}
      <UnreadBadge count={order.unreadMessages} />
      {children}
    </Row>
  );
}
