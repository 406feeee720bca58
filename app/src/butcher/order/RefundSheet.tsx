import { cents, Note, typedEuros } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { refundText } from '@butcher/core/locales/butcher/refunds';
import { mostRefundable } from '@butcher/core/rules/refunds';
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
  const lines = order.lines.filter(({ id }) => mostRefundable(order, [id]) > 0);
  return (
    <Stack gap="xs" role="group" aria-label={whichLines}>
      <Text variant="label">{whichLines}</Text>
      {lines.map(({ id, label }) => (
        <Toggle
          key={id}
          label={label}
          detail={euros(mostRefundable(order, [id]))}
          value={value.includes(id)}
          onChange={(isNamed) => onChange(isNamed ? [...value, id] : value.filter((each) => each !== id))}
        />
      ))}
    </Stack>
  );
}

export function RefundSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const say = useText(refundText);
  const format = useFormats();
  // Fixed while the sheet is open: it makes one refund however often it is sent, and none after a colleague's.
  const [{ refundId, opened }] = useState(() => ({ refundId: randomUUID(), opened: order }));
  const [lineIds, setLineIds] = useState<string[]>([]);
  const limit = mostRefundable(opened, lineIds);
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
    setValue('amountCents', named.length > 0 ? format.typedEuros(mostRefundable(opened, named)) : '');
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
