import { Note } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { refundText } from '@butcher/core/locales/butcher/refunds';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useOrderWrite } from '../../api/orders';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';

const ReasonForm = v.object({ reason: Note });

function useCancelHelp({ customerKind, takenCents, payment: { status, refundableCents } }: Order): string {
  const say = useText(refundText);
  const { euros } = useFormats();
  if (customerKind === 'contact') return say.cancelForContact;
  if (status === 'charging') return say.cancelWhileCharging;
  if (status === 'disputed') return say.cancelWhileDisputed;
  if (refundableCents > 0) return say.cancelRefunds(euros(refundableCents));
  return takenCents > 0 ? say.cancelOnceGivenBack : say.cancelHelp;
}

interface CancelSheetProps {
  order: Order;
  title: string;
  onClose: () => void;
}

/** Cancels an order, or turns a request down. */
export function CancelSheet({ order, title, onClose }: CancelSheetProps): ReactNode {
  const say = useText(refundText);
  const isRequest = order.actions.includes('reject_request');
  const { control, submit } = useSchemaForm(ReasonForm, { reason: '' });
  const end = useOrderWrite(isRequest ? 'reject_request' : 'cancel_order', 'shop', onClose);
  const cancelHelp = useCancelHelp(order);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{isRequest ? say.rejectHelp : cancelHelp}</Text>
      <FormField
        control={control}
        name="reason"
        label={order.customerKind === 'contact' ? say.reasonForTeam : say.reason}
      />
      <Failure error={end.error} />
      <Button
        label={title}
        writes
        busy={end.isPending}
        onPress={submit(({ reason }) => end.mutate({ orderId: order.id, side: 'shop', reason }))}
      />
    </Sheet>
  );
}
