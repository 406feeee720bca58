import { SixDigits } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { describeError } from '@butcher/core/locales/errors';
import Scale from 'lucide-react-native/icons/scale';
import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { useOrderWrite } from '../../api/orders';
import { OrderLines } from '../../common/order/OrderLines';
import { TillRow } from '../../common/order/TillRow';
import { useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { useSchemaForm } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { WeightsFromPrices } from '../scale/WeightsFromPrices';
import { ScannableField } from '../scanning/TypingScanner';
import { ChangeButton } from './ChangeButton';
import { useHasUnsavedWeights, useDraftLines } from './draft-weights';
import { AgeCheck, HandOverWithoutCode } from './HandOverWithoutCode';
import { MovingOn } from './MovingOn';
import { OrderFrame } from './OrderFrame';
import { forgetPresentedCode, usePresentedCode } from './presented-code';
import { LooseWeighing } from './WeighingLines';

const CodeForm = v.object({ pickupCode: SixDigits });

/** An order that is paid at the till can be weighed until it leaves. */
function Contents({ order }: { order: Order }): ReactNode {
  const say = useText(counterText);
  const lines = useDraftLines(order);
  const [isWeighing, setWeighing] = useState(lines.some(({ isUnsaved }) => isUnsaved));
  const takesWeights = order.actions.includes('save_weights');
  if (takesWeights && isWeighing) return <LooseWeighing order={order} />;
  return (
    <>
      {takesWeights && <WeightsFromPrices order={order} lines={lines} />}
      <OrderLines order={order} side="shop" />
      {takesWeights && order.lines.some(({ grams }) => grams !== null) && (
        <Button label={say.enterWeights} look="quiet" glyph={Scale} onPress={() => setWeighing(true)} />
      )}
    </>
  );
}

/** Whoever opens a ready order has its customer in front of them. Whoever has just prepared it has not. */
export function Handover({ order, isJustPrepared }: { order: Order; isJustPrepared: boolean }): ReactNode {
  const say = useText(counterText);
  const language = useLanguage();
  const [presented] = useState(usePresentedCode(order.id));
  useEffect(forgetPresentedCode, []);
  const form = useSchemaForm(CodeForm, { pickupCode: presented ?? '' });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'pickupCode' });
  const collect = useOrderWrite('collect_order', 'shop');
  const isSaving = useHasUnsavedWeights(order.id) && order.actions.includes('save_weights');
  const { id: orderId, codeRule, payment, slotStart, today, unreadMessages } = order;
  const submit = form.submit((code) => collect.mutate({ orderId, tillCents: payment.tillCents, ...code }));
  function tryCode(scanned: string): void {
    onChange(scanned);
    submit();
  }

  const look = isJustPrepared ? 'outline' : 'main';
  const handOver =
    codeRule === 'none' ? (
      <HandOverWithoutCode order={order} look={look} />
    ) : (
      <Button label={say.handOver} look={look} writes busy={collect.isPending || isSaving} onPress={submit} />
    );
  const footer = isJustPrepared ? (
    <MovingOn order={order} />
  ) : (
    <>
      {codeRule !== 'none' && <TillRow order={order} />}
      {handOver}
    </>
  );

  return (
    <OrderFrame order={order} footer={footer} onPickupCode={codeRule === 'none' ? undefined : tryCode}>
      <AgeCheck order={order} />
      {codeRule !== 'none' && (
        <ScannableField
          ref={ref}
          value={value}
          onChangeText={onChange}
          label={say.pickupCode}
          large
          autoFocus={!isJustPrepared && !presented && slotStart.date === today && unreadMessages === 0}
          inputMode="numeric"
          autoComplete="off"
          selectTextOnFocus={collect.isError}
          error={
            fieldState.error?.message ?? (collect.error ? describeError(collect.error, language) : undefined)
          }
          onSubmitEditing={submit}
        />
      )}
      {isJustPrepared && handOver}
      {codeRule === 'optional' && !presented && <HandOverWithoutCode order={order} look="quiet" />}
      <Stack gap="s">
        <Contents order={order} />
        <ChangeButton order={order} />
      </Stack>
    </OrderFrame>
  );
}
