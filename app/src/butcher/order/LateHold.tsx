import type { Order } from '@butcher/core/contract/orders';
import { describeLateHold, lateHoldText } from '@butcher/core/locales/common/late-hold';
import type { ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { useLanguage, useText } from '../../device/language';
import { ConfirmButton } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { Failure } from '../../ui/states';

/** For an order whose card is saved: when it is held, and what the shop can do if it cannot be. */
export function LateHold({ order }: { order: Order }): ReactNode {
  const say = useText(lateHoldText).shop;
  const standing = describeLateHold(order.payment, useLanguage());
  const leave = useOrderWrite('leave_at_till', 'shop');
  if (standing === undefined) return null;
  return (
    <>
      {order.payment.status === 'hold_failed' ? (
        <Notice tone="bad" text={say.failed} />
      ) : (
        <Notice text={standing} />
      )}
      {order.lines.some(({ unavailable }) => unavailable) && <Notice tone="warn" text={say.missingUntold} />}
      <Failure error={leave.error} />
      {order.actions.includes('leave_at_till') && (
        <ConfirmButton
          label={say.leaveAtTill.confirm}
          look="outline"
          question={say.leaveAtTill}
          busy={leave.isPending}
          onPress={() => leave.mutate({ orderId: order.id, version: order.version })}
        />
      )}
    </>
  );
}
