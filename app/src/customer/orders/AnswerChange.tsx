import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import type { ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Failure } from '../../ui/states';

export function AnswerChange({ orderId, amendmentId }: { orderId: string; amendmentId: string }): ReactNode {
  const say = useText(myOrdersText);
  const { mutate, error, isPending } = useOrderWrite('answer_change', 'customer');
  return (
    <>
      <Failure error={error} />
      <Button
        label={say.acceptChange}
        writes
        busy={isPending}
        onPress={() => mutate({ orderId, amendmentId, accepts: true })}
      />
      <ConfirmButton
        label={say.declineChange.confirm}
        look="danger"
        question={say.declineChange}
        disabled={isPending}
        onPress={() => mutate({ orderId, amendmentId, accepts: false })}
      />
    </>
  );
}
