import type { Order } from '@butcher/core/contract/orders';
import { lateHoldText } from '@butcher/core/locales/common/late-hold';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { holdFor } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { call } from '../../api/call';
import { useFormats, useText } from '../../device/language';
import { Stack } from '../../ui/layout';
import { showToast } from '../../ui/toasts';
import { PayButton } from '../checkout/PayButton';
import { RefuseButton } from './RefuseButton';

export function RenewHold({ order }: { order: Order }): ReactNode {
  return (
    <PayButton
      label={useText(myOrdersText).renewHold}
      shopId={order.shop.id}
      kind="hold"
      amountCents={holdFor(order.estimateCents)}
      awaitsBank={order.pendingAmendment}
      pay={(payment) => call('renew_hold', { orderId: order.id, payment })}
    />
  );
}

/** For an order whose hold is still to come, if it allows it. */
export function ChangeCard({ order }: { order: Order }): ReactNode {
  const say = useText(lateHoldText);
  const { lateHold, status } = order.payment;
  if (!lateHold || status === 'hold_asked' || !order.actions.includes('replace_card')) return null;
  return (
    <Stack gap="s">
      <PayButton
        label={say.changeCard}
        isSecondary
        shopId={order.shop.id}
        kind="hold"
        holdOn={lateHold.on}
        amountCents={holdFor(order.estimateCents)}
        awaitsBank={order.pendingAmendment}
        pay={(payment) => call('replace_card', { orderId: order.id, payment })}
        onPaid={() => showToast(say.cardChanged)}
      />
    </Stack>
  );
}

export function AnswerSupplement({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const amountCents = order.supplementCents ?? 0;
  const awaitsBank = order.payment.status === 'charging';
  return (
    <>
      <PayButton
        label={say.approveSupplement(useFormats().euros(amountCents))}
        shopId={order.shop.id}
        kind="sale"
        amountCents={amountCents}
        awaitsBank={awaitsBank}
        pay={(payment) => call('approve_supplement', { orderId: order.id, payment })}
      />
      {!awaitsBank && <RefuseButton order={order} action="refuse_supplement" />}
    </>
  );
}
