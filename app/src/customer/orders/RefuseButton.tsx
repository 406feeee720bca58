import type { Order } from '@butcher/core/contract/orders';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import type { ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { useText } from '../../device/language';
import { ConfirmButton } from '../../ui/confirm';
import { Failure } from '../../ui/states';

const QUESTIONS = {
  cancel_order: 'cancel',
  decline_proposal: 'decline',
  refuse_supplement: 'refuseSupplement',
} as const;

/** One of the customer's ways of saying no, if the order allows it. */
export function RefuseButton({ order, action }: { order: Order; action: keyof typeof QUESTIONS }): ReactNode {
  const say = useText(myOrdersText);
  // What a lapsed hold leaves to pay is no supplement.
  const isWholePrice = action === 'refuse_supplement' && order.payment.status === 'hold_lapsed';
  const question = isWholePrice ? say.refusePayment : say[QUESTIONS[action]];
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
