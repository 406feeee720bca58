import type { Order } from '@butcher/core/contract/orders';
import { refundText } from '@butcher/core/locales/butcher/refunds';
import { useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { CancelSheet } from './CancelSheet';
import { RefundSheet } from './RefundSheet';

/** Refunding, cancelling and turning down: each asks for a reason first. */
export function GivingBack({ order }: { order: Order }): ReactNode {
  const say = useText(refundText);
  const [sheet, setSheet] = useState<'refund' | 'cancel' | null>(null);
  const onClose = (): void => setSheet(null);
  const cancelLabel = order.actions.includes('reject_request') ? say.reject : say.cancel;
  return (
    <>
      {order.actions.includes('refund_order') && (
        <Button label={say.refund} look="quiet" writes onPress={() => setSheet('refund')} />
      )}
      {order.actions.includes('cancel_order') && (
        <Button label={cancelLabel} look="danger" writes onPress={() => setSheet('cancel')} />
      )}
      {sheet === 'refund' && <RefundSheet order={order} onClose={onClose} />}
      {sheet === 'cancel' && <CancelSheet order={order} title={cancelLabel} onClose={onClose} />}
    </>
  );
}
