import type { Order } from '@butcher/core/contract/orders';
import type { ReactNode } from 'react';
import { useOrderWrite } from '../../api/orders';
import { Button, type ButtonProps } from '../../ui/Button';
import { ConfirmButton, type Question } from '../../ui/confirm';
import { Failure } from '../../ui/states';

interface ActionButtonProps extends Pick<ButtonProps, 'label' | 'look' | 'glyph'> {
  order: Order;
  action: 'start_preparing' | 'mark_ready' | 'mark_uncollected' | 'notify';
  question?: Question;
  onDone?: () => void;
}

/** The button of an action that needs nothing typed, shown only while the order allows it. */
export function ActionButton({ order, action, question, onDone, ...looks }: ActionButtonProps): ReactNode {
  const write = useOrderWrite(action, 'shop', onDone);
  if (!order.actions.includes(action)) return null;
  const button: ButtonProps = {
    ...looks,
    writes: true,
    busy: write.isPending,
    onPress: () => write.mutate({ orderId: order.id }),
  };
  return (
    <>
      <Failure error={write.error} />
      {question ? <ConfirmButton {...button} question={question} /> : <Button {...button} />}
    </>
  );
}
