import { Guests, orBlank, typedEuros, typedInteger, type Moment } from '@butcher/core/contract/fields';
import { Budget, CustomRequest } from '@butcher/core/contract/ordering';
import type { Order } from '@butcher/core/contract/orders';
import type { Shop } from '@butcher/core/contract/shops';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { requestText } from '@butcher/core/locales/customer/request';
import { isUnpaid } from '@butcher/core/rules/order-states';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { call } from '../../api/call';
import { useWrite } from '../../api/hooks';
import { rememberOrder, useOrder } from '../../api/orders';
import { RequestCard } from '../../common/order/RequestCard';
import { useText, useFormats } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveWhen } from '../../navigation/use-leave-when';
import { Button } from '../../ui/Button';
import { UnsavedGuard, ConfirmSheet } from '../../ui/confirm';
import { FormField, useSchemaForm } from '../../ui/form';
import { useKeptThroughSignIn } from '../../ui/interrupted-forms';
import { Notice } from '../../ui/Notice';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Failure } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { useShop } from '../basket/use-shop';
import { Obstacles, useReview } from './review';
import { sendDraft, useSentDraft } from './sent-drafts';
import { showNewOrder } from './show-new-order';
import { SlotPicker } from './SlotPicker';

const TypedRequest = v.object({
  ...CustomRequest.entries,
  guests: typedInteger(Guests),
  budgetCents: orBlank(typedEuros(Budget)),
});

/** A request that reached the shop although its answer was lost, and that is not what the form now says. */
function EarlierRequest({ sent, onKeep }: { sent: Order; onKeep: () => void }): ReactNode {
  const say = useText(requestText);
  const navigation = useNavigation();
  const order = useOrder(sent.id, 'customer').data ?? sent;
  // Once it is paid or closed, there is nothing to replace.
  useEffect(() => {
    if (!isUnpaid(order.state)) onKeep();
  }, [order.state, onKeep]);
  return (
    <Notice tone="warn" text={say.wentThrough(useFormats().moment(order.slotStart, order.today))}>
      <RequestCard order={order} />
      <Button
        label={say.seeEarlier}
        look="quiet"
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
      />
      <Button label={say.keepEarlier} look="quiet" onPress={onKeep} />
    </Notice>
  );
}

function RequestForm({ shop }: { shop: Shop }): ReactNode {
  const say = useText(requestText);
  const { slotMissing } = useText(checkoutText);
  const [slot, setSlot] = useState<Moment | null>(null);
  const [placed, setPlaced] = useState<Order>();
  const [earlier, setEarlier] = useState<Order>();
  const [isReplacing, setReplacing] = useState(false);
  const form = useSchemaForm(TypedRequest, {
    requestText: '',
    guests: '',
    preferences: '',
    budgetCents: '',
  });
  useKeptThroughSignIn(`request ${shop.id}`, form);
  const { control, submit, formState, getValues } = form;
  const review = useReview(shop, { order: earlier, slot, wanted: [] });

  const request = useWrite('create_request', {
    async mutationFn(input) {
      if (earlier) await call('cancel_order', { orderId: earlier.id });
      setEarlier(undefined);
      return sendDraft('create_request', input);
    },
    onSuccess(order) {
      rememberOrder(order, 'customer');
      setPlaced(order);
    },
  });
  const sent = useSentDraft('create_request', (order) => {
    const typed = v.safeParse(TypedRequest, getValues());
    const isOnScreen =
      typed.success &&
      order.slotStart.at === slot?.at &&
      Object.entries(typed.output).every(([name, value]) => order[name as keyof Order] === value);
    request.reset();
    if (isOnScreen) setPlaced(order);
    else if (order.shop.id === shop.id && isUnpaid(order.state)) setEarlier(order);
  });

  // The request that got no answer may be what fills the slot.
  const obstacles = sent?.status === 'unknown' ? [] : review.obstacles;
  const isOvertaken =
    request.error?.code === 'already_ordered' || (earlier !== undefined && formState.isDirty);
  const send = submit((fields) => {
    const draftId = sent?.shopId === shop.id ? sent.draftId : randomUUID();
    if (slot) request.mutate({ ...fields, draftId, shopId: shop.id, slotStart: slot.at });
  });
  useLeaveWhen(placed !== undefined, () => placed && showNewOrder(placed.id));

  return (
    <Screen
      title={say.title}
      footer={
        <>
          {formState.isSubmitted && !slot && <Notice tone="bad" text={slotMissing} />}
          <Obstacles obstacles={obstacles} />
          {obstacles.length === 0 && request.error?.code !== 'already_ordered' && (
            <Failure error={request.error} />
          )}
          {isOvertaken && <Notice tone="warn" text={say.notSent} />}
          <Button
            label={earlier ? say.replace.confirm : say.send}
            writes
            disabled={obstacles.length > 0}
            busy={request.isPending}
            onPress={earlier ? submit(() => setReplacing(slot !== null)) : send}
          />
        </>
      }
    >
      {earlier && <EarlierRequest sent={earlier} onKeep={() => setEarlier(undefined)} />}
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
      <SlotPicker shopId={shop.id} order={earlier} value={slot} onChange={setSlot} />
      {isReplacing && (
        <ConfirmSheet question={say.replace} onConfirm={send} onClose={() => setReplacing(false)} />
      )}
      <UnsavedGuard when={formState.isDirty && !placed} />
    </Screen>
  );
}

export function RequestScreen({ qrSlug }: ScreenProps<'Request'>): ReactNode {
  const say = useText(requestText);
  const { page, reading } = useShop(qrSlug);
  return page ? <RequestForm shop={page.shop} /> : <PendingScreen title={say.title} reading={reading} />;
}
