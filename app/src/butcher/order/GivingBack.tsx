import { cents, Note, typedEuros } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { refundText } from '@butcher/core/locales/butcher/refunds';
import { sum } from '@butcher/core/rules/money';
import { refundableOnLine } from '@butcher/core/rules/refunds';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useOrderWrite } from '../../api/orders';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { Toggle } from '../../ui/Toggle';

const ReasonForm = v.object({ reason: Note });

interface SheetProps {
  order: Order;
  onClose: () => void;
}

/** The most that can be refunded on those lines or, given none, on the order. */
function limitOf({ lines, refunds, payment }: Order, lineIds: string[]): number {
  const named = lines.filter(({ id }) => lineIds.includes(id));
  const onLines = named.length > 0 ? sum(named.map((line) => refundableOnLine(line, refunds))) : Infinity;
  return Math.min(payment.refundableCents, onLines);
}

function LineChoice({
  order,
  value,
  onChange,
}: {
  order: Order;
  value: string[];
  onChange: (lineIds: string[]) => void;
}): ReactNode {
  const { whichLines } = useText(refundText);
  const { euros } = useFormats();
  const lines = order.lines.filter(({ id }) => limitOf(order, [id]) > 0);
  return (
    <Stack gap="xs" role="group" aria-label={whichLines}>
      <Text variant="label">{whichLines}</Text>
      {lines.map(({ id, label }) => (
        <Toggle
          key={id}
          label={label}
          detail={euros(limitOf(order, [id]))}
          value={value.includes(id)}
          onChange={(isNamed) => onChange(isNamed ? [...value, id] : value.filter((each) => each !== id))}
        />
      ))}
    </Stack>
  );
}

function RefundSheet({ order, onClose }: SheetProps): ReactNode {
  const say = { ...useText(counterText), ...useText(refundText) };
  const format = useFormats();
  // Fixed while the sheet is open: it makes one refund however often it is sent, and none after a colleague's.
  const [{ refundId, opened }] = useState(() => ({ refundId: randomUUID(), opened: order }));
  const [lineIds, setLineIds] = useState<string[]>([]);
  const limit = limitOf(opened, lineIds);
  const RefundForm = v.object({ amountCents: typedEuros(cents(1, limit)), reason: Note });
  const { control, submit, setValue } = useSchemaForm(RefundForm, { amountCents: '', reason: '' });
  const refund = useOrderWrite('refund_order', 'shop');

  // Read from the order, which says what went through even if its reply was lost.
  const granted = order.refunds.some(({ id }) => id === refundId)
    ? order.events.slice(opened.events.length).find(({ type }) => type === 'refund_granted')
    : undefined;
  const outcome = granted && say.granted(format.euros(granted.amountCents ?? 0));
  useEffect(() => {
    if (!outcome) return;
    showToast(outcome);
    onClose();
  }, [outcome, onClose]);

  function nameLines(named: string[]): void {
    setLineIds(named);
    setValue('amountCents', named.length > 0 ? format.typedEuros(limitOf(opened, named)) : '');
  }
  return (
    <Sheet title={say.refund} onClose={onClose}>
      <LineChoice order={opened} value={lineIds} onChange={nameLines} />
      <FormField
        control={control}
        name="amountCents"
        label={say.refundAmount}
        hint={say.refundUpTo(format.euros(limit))}
        unit="€"
        inputMode="decimal"
      />
      <FormField control={control} name="reason" label={say.reason} hint={say.onCreditNote} />
      <Failure error={refund.error} />
      <Button
        label={say.confirmRefund}
        writes
        busy={refund.isPending}
        onPress={submit((typed) =>
          refund.mutate({ ...typed, orderId: order.id, version: opened.version, refundId, lineIds }),
        )}
      />
    </Sheet>
  );
}

function useCancelHelp({ customerKind, takenCents, payment: { status, refundableCents } }: Order): string {
  const say = { ...useText(counterText), ...useText(refundText) };
  const { euros } = useFormats();
  if (customerKind === 'contact') return say.cancelForContact;
  if (status === 'charging') return say.cancelWhileCharging;
  if (status === 'disputed') return say.cancelWhileDisputed;
  if (refundableCents > 0) return say.cancelRefunds(euros(refundableCents));
  return takenCents > 0 ? say.cancelOnceGivenBack : say.cancelHelp;
}

function EndingSheet({ order, onClose, title }: SheetProps & { title: string }): ReactNode {
  const say = useText(counterText);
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
