import { cents, Note, typedEuros } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useOrderWrite } from '../../api/orders';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';

const ReasonForm = v.object({ reason: Note });

interface SheetProps {
  order: Order;
  onClose: () => void;
}

function RefundSheet({ order, onClose }: SheetProps): ReactNode {
  const say = useText(counterText);
  const { euros } = useFormats();
  const { refundableCents } = order.payment;
  // Fixed while the sheet is open: a second tap after a lost answer, or after a colleague's refund, is refused.
  const [version] = useState(order.version);
  const RefundForm = v.object({ amountCents: typedEuros(cents(1, refundableCents)), reason: Note });
  const { control, submit } = useSchemaForm(RefundForm, { amountCents: '', reason: '' });
  const refund = useOrderWrite('refund_order', 'shop', onClose);
  return (
    <Sheet title={say.refund} onClose={onClose}>
      <FormField
        control={control}
        name="amountCents"
        label={say.refundAmount}
        hint={say.refundUpTo(euros(refundableCents))}
        unit="€"
        inputMode="decimal"
      />
      <FormField control={control} name="reason" label={say.reason} />
      <Failure error={refund.error} />
      <Button
        label={say.confirmRefund}
        writes
        busy={refund.isPending}
        onPress={submit((typed) => refund.mutate({ ...typed, orderId: order.id, version }))}
      />
    </Sheet>
  );
}

function EndingSheet({ order, onClose, title }: SheetProps & { title: string }): ReactNode {
  const say = useText(counterText);
  const { euros } = useFormats();
  const { refundableCents } = order.payment;
  const isRequest = order.actions.includes('reject_request');
  const { control, submit } = useSchemaForm(ReasonForm, { reason: '' });
  const end = useOrderWrite(isRequest ? 'reject_request' : 'cancel_order', 'shop', onClose);
  const cancelHelp = refundableCents > 0 ? say.cancelRefunds(euros(refundableCents)) : say.cancelHelp;
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{isRequest ? say.rejectHelp : cancelHelp}</Text>
      <FormField control={control} name="reason" label={say.reason} />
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

/** Refunding, cancelling and turning down: each asks for a reason first. */
export function GivingBack({ order }: { order: Order }): ReactNode {
  const say = useText(counterText);
  const [sheet, setSheet] = useState<'refund' | 'ending' | null>(null);
  const onClose = (): void => setSheet(null);
  const ending = order.actions.includes('reject_request') ? say.reject : say.cancel;
  return (
    <>
      {order.actions.includes('refund_order') && (
        <Button label={say.refund} look="quiet" writes onPress={() => setSheet('refund')} />
      )}
      {order.actions.includes('cancel_order') && (
        <Button label={ending} look="danger" writes onPress={() => setSheet('ending')} />
      )}
      {sheet === 'refund' && <RefundSheet order={order} onClose={onClose} />}
      {sheet === 'ending' && <EndingSheet order={order} title={ending} onClose={onClose} />}
    </>
  );
}
