import { SixDigits } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { counterText } from '@butcher/core/locales/butcher/counter';
import { cuttingText } from '@butcher/core/locales/butcher/cutting';
import { describeError } from '@butcher/core/locales/errors';
import { hasAlcohol } from '@butcher/core/rules/cutting';
import Wine from 'lucide-react-native/icons/wine';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useOrderWrite } from '../../api/orders';
import { OrderLines } from '../../common/order/OrderLines';
import { useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Notice } from '../../ui/Notice';
import { OrderFrame } from './OrderFrame';

const CodeForm = v.object({ pickupCode: SixDigits });

export function Handover({ order, startsFocused }: { order: Order; startsFocused: boolean }): ReactNode {
  const say = useText(counterText);
  const language = useLanguage();
  const form = useSchemaForm(CodeForm, { pickupCode: '' });
  const collect = useOrderWrite('collect_order', 'shop');
  const submit = form.submit((code) => collect.mutate({ orderId: order.id, ...code }));
  return (
    <OrderFrame
      order={order}
      footer={<Button label={say.handOver} writes busy={collect.isPending} onPress={submit} />}
    >
      {hasAlcohol(order) && <Notice tone="warn" glyph={Wine} text={cuttingText[language].checkAge} />}
      <FormField
        control={form.control}
        name="pickupCode"
        label={say.pickupCode}
        large
        autoFocus={startsFocused}
        inputMode="numeric"
        autoComplete="off"
        selectTextOnFocus={collect.isError}
        error={collect.error ? describeError(collect.error, language) : undefined}
        onSubmitEditing={submit}
      />
      <OrderLines order={order} side="shop" />
    </OrderFrame>
  );
}
