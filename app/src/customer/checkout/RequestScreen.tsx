import { Guests, orBlank, typedEuros, typedInteger, type Moment } from '@butcher/core/contract/fields';
import { Budget, CustomRequest } from '@butcher/core/contract/ordering';
import type { Shop } from '@butcher/core/contract/shops';
import { requestText } from '@butcher/core/locales/customer/request';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useOrderWrite } from '../../api/orders';
import { useText } from '../../device/language';
import { showNewOrder } from '../../navigation/navigator';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { UnsavedGuard } from '../../ui/confirm';
import { FormField, useSchemaForm } from '../../ui/form';
import { Notice } from '../../ui/Notice';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Failure } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { useShop } from '../basket/use-shop';
import { SlotPicker } from './SlotPicker';

const TypedRequest = v.object({
  ...CustomRequest.entries,
  guests: typedInteger(Guests),
  budgetCents: orBlank(typedEuros(Budget)),
});

function RequestForm({ shop }: { shop: Shop }): ReactNode {
  const say = useText(requestText);
  const [draftId] = useState(randomUUID);
  const [slot, setSlot] = useState<Moment | null>(null);
  const { control, submit, formState } = useSchemaForm(TypedRequest, {
    requestText: '',
    guests: '',
    preferences: '',
    budgetCents: '',
  });
  const request = useOrderWrite('create_request', 'customer');
  const send = submit(
    (fields) => slot && request.mutate({ ...fields, draftId, shopId: shop.id, slotStart: slot.at }),
  );
  // In an effect, so that the guard below has already let go.
  useEffect(() => request.data && showNewOrder(request.data.id), [request.data]);

  return (
    <Screen
      title={say.title}
      footer={
        <>
          {formState.isSubmitted && !slot && <Notice tone="bad" text={say.slotMissing} />}
          <Failure error={request.error} />
          <Button label={say.send} writes busy={request.isPending} onPress={send} />
        </>
      }
    >
      <Text>{say.lead(shop.name)}</Text>
      <FormField
        control={control}
        name="requestText"
        label={say.meal}
        placeholder={say.mealExample}
        multiline
      />
      <FormField control={control} name="guests" label={say.guests} inputMode="numeric" />
      <FormField
        control={control}
        name="preferences"
        label={say.preferences}
        placeholder={say.preferencesExample}
      />
      <FormField control={control} name="budgetCents" label={say.budget} unit="€" inputMode="decimal" />
      <Heading>{say.slot}</Heading>
      <SlotPicker shopId={shop.id} value={slot} onChange={setSlot} />
      <UnsavedGuard when={formState.isDirty && !request.isSuccess} />
    </Screen>
  );
}

export function RequestScreen({ qrSlug }: ScreenProps<'Request'>): ReactNode {
  const say = useText(requestText);
  const { page, reading } = useShop(qrSlug);
  return page ? <RequestForm shop={page.shop} /> : <PendingScreen title={say.title} reading={reading} />;
}
