import type { Moment } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { holdFor } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { call } from '../../api/call';
import { useOrderWrite } from '../../api/orders';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Failure } from '../../ui/states';
import { PayButton } from '../checkout/PayButton';

const QUESTIONS = {
  cancel_order: 'cancel',
  decline_proposal: 'decline',
  refuse_supplement: 'refuseSupplement',
} as const;

/** One of the customer's ways of saying no, if the order allows it. */
export function Refusal({ order, action }: { order: Order; action: keyof typeof QUESTIONS }): ReactNode {
  const question = useText(myOrdersText)[QUESTIONS[action]];
  const write = useOrderWrite(action, 'customer');
  return (
    <>
      <Failure error={write.error} />
      {order.actions.includes(action) && (
        <ConfirmButton
          label={question.confirm}
          look="danger"
          question={question}
          busy={write.isPending}
          onPress={() => write.mutate({ orderId: order.id })}
        />
      )}
    </>
  );
}

export function AnswerProposal({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const format = useFormats();
  const accept = useOrderWrite('accept_proposal', 'customer');
  const { id: orderId, version, estimateCents } = order;
  return (
    <>
      <Failure error={accept.error} />
      <Button
        label={say.accept(format.euros(estimateCents))}
        writes
        busy={accept.isPending}
        onPress={() => accept.mutate({ orderId, version, estimateCents })}
      />
    </>
  );
}

export function PayProposal({ order, newSlot }: { order: Order; newSlot: Moment | null }): ReactNode {
  return (
    <PayButton
      label={useText(checkoutText).placeOrder}
      shopId={order.shop.id}
      kind="hold"
      amountCents={holdFor(order.estimateCents)}
      disabled={order.needsNewSlot && !newSlot}
      pay={(payment) => call('pay_order', { orderId: order.id, slotStart: newSlot?.at, payment })}
    />
  );
}

export function AnswerSupplement({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const amountCents = order.supplementCents ?? 0;
  return (
    <PayButton
      label={say.approveSupplement(useFormats().euros(amountCents))}
      shopId={order.shop.id}
      kind="sale"
      amountCents={amountCents}
      pay={(payment) => call('approve_supplement', { orderId: order.id, payment })}
    />
  );
}
