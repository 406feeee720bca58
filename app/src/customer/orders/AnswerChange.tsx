import type { Order } from '@butcher/core/contract/orders';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { differencesBetween } from '@butcher/core/rules/line-changes';
import type { ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Failure } from '../../ui/states';
import { useAgeQuestion } from '../checkout/use-age-question';

interface AnswerChangeProps {
  order: Order;
  change: NonNullable<Order['proposedChange']>;
}

export function AnswerChange({ order, change }: AnswerChangeProps): ReactNode {
  const say = useText(myOrdersText);
  const { mutate, error, isPending } = useOrderWrite('answer_change', 'customer');
  const { brought } = differencesBetween(order.lines, change.lines);
  const age = useAgeQuestion(brought.some(({ line }) => line.alcohol));
  const about = { orderId: order.id, amendmentId: change.id };
  return (
    <>
      <Failure error={error} />
      {age.question}
      <Button
        label={say.acceptChange}
        writes
        busy={isPending}
        onPress={() => {
          if (age.check()) mutate({ ...about, accepts: true, isOfAge: age.isOfAge });
        }}
      />
      <ConfirmButton
        label={say.declineChange.confirm}
        look="danger"
        question={say.declineChange}
        disabled={isPending}
        onPress={() => mutate({ ...about, accepts: false })}
      />
    </>
  );
}
