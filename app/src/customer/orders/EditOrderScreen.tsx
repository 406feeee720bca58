import { ApiError } from '@butcher/core/contract/errors';
import type { Moment } from '@butcher/core/contract/fields';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { basicText } from '@butcher/core/locales/common/basics';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { itemIdOf, measureOf, quantityOf } from '@butcher/core/rules/offers';
import { estimateOf, holdFor, priceLine, refusalOfEstimate } from '@butcher/core/rules/pricing';
import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { call } from '../../api/call';
import { useWrite } from '../../api/hooks';
import { useOrder } from '../../api/orders';
import { CatalogSheet } from '../../common/catalog/CatalogSheet';
import { EditableLine } from '../../common/catalog/EditableLine';
import type { Item } from '../../common/catalog/items';
import { AllergenLine } from '../../common/catalog/OfferDetails';
import { useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Ruled, Stack } from '../../ui/layout';
import { AmountRow } from '../../ui/rows';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Empty, Failure, shownData } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { HoldSummary } from '../checkout/HoldSummary';
import { PayButton } from '../checkout/PayButton';
import { SlotPicker } from '../checkout/SlotPicker';

function Editor({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const { save: saveLabel } = useText(basicText);
  const { slotTitle } = useText(checkoutText);
  const navigation = useNavigation();
  const [slot, setSlot] = useState<Moment>();
  const [quantities, setQuantities] = useState<Record<string, number>>({});
  const [addedItems, setAddedItems] = useState<Item[]>([]);
  const [isAdding, setAdding] = useState(false);
  const showOrder = (): void => navigation.dispatch(StackActions.popTo('Order', { orderId: order.id }));
  const save = useWrite('edit_order', { onSuccess: showOrder });

  const wanted = (line: OrderLine): number => quantities[line.id] ?? quantityOf(line);
  const setQuantity = (id: string, quantity: number): void =>
    setQuantities({ ...quantities, [id]: quantity });
  const added = addedItems
    .map((item) => ({ item, quantity: quantities[item.id] ?? 0 }))
    .filter(({ quantity }) => quantity > 0);
  const rows = [
    ...order.lines.map((line) => ({ offer: line, quantity: wanted(line) })),
    ...added.map(({ item, quantity }) => ({ offer: item, quantity })),
  ];
  const rowOf = (item: Item): (typeof rows)[number] | undefined =>
    rows.find(({ offer }) => itemIdOf(offer) === item.id && measureOf(offer) === measureOf(item));
  function choose(item: Item, quantity: number): void {
    const { id } = rowOf(item)?.offer ?? item;
    if (id === item.id && !(id in quantities)) setAddedItems([...addedItems, item]);
    setQuantity(id, quantity);
  }

  const estimateCents = estimateOf(rows.map(({ offer, quantity }) => priceLine(offer, quantity)));
  const isRequantified = added.length > 0 || order.lines.some((line) => wanted(line) !== quantityOf(line));
  const isMoved = slot !== undefined && slot.at !== order.slotStart.at;
  const refusal = isRequantified && refusalOfEstimate(estimateCents);
  // Only the server knows whether the hold would lapse before a new slot.
  const needsCard = (isRequantified && order.stage === 'paid') || save.error?.code === 'payment_needed';
  const edit = {
    orderId: order.id,
    version: order.version,
    slotStart: isMoved ? slot.at : undefined,
    lines: isRequantified
      ? order.lines.filter(wanted).map((line) => ({ lineId: line.id, quantity: wanted(line) }))
      : undefined,
    added: added.map(({ item, quantity }) => ({ itemId: item.id, measure: measureOf(item), quantity })),
  };

  const footer = needsCard ? (
    <>
      <Text variant="detail">{say.newHold}</Text>
      <PayButton
        label={say.payEdit}
        shopId={order.shop.id}
        kind="hold"
        amountCents={holdFor(estimateCents)}
        pay={(payment) => call('edit_order', { ...edit, payment })}
        onPaid={showOrder}
      />
    </>
  ) : (
    <>
      <Failure error={save.error} />
      <Button
        label={saveLabel}
        writes
        disabled={!isRequantified && !isMoved}
        busy={save.isPending}
        onPress={() => save.mutate(edit)}
      />
    </>
  );

  return (
    <Screen title={say.edit} footer={refusal ? <Failure error={new ApiError(refusal)} /> : footer}>
      {order.lines.length > 0 && (
        <Card>
          <Ruled>
            <Heading>{say.quantities}</Heading>
            {rows.map(({ offer, quantity }) =>
              itemIdOf(offer) ? (
                <EditableLine
                  key={offer.id}
                  offer={offer}
                  quantity={quantity}
                  onChange={(next) => setQuantity(offer.id, next)}
                >
                  <AllergenLine allergens={offer.allergens} />
                </EditableLine>
              ) : (
                <AmountRow key={offer.id} label={offer.label} cents={offer.priceCents} />
              ),
            )}
            <Button label={say.addProduct} look="link" glyph={Plus} onPress={() => setAdding(true)} />
            <Stack gap="s">
              <HoldSummary estimateCents={estimateCents} />
            </Stack>
          </Ruled>
        </Card>
      )}
      <Heading>{slotTitle}</Heading>
      <SlotPicker
        shopId={order.shop.id}
        orderId={order.id}
        value={slot ?? order.slotStart}
        onChange={setSlot}
      />
      {isAdding && (
        <CatalogSheet
          title={say.addProduct}
          qrSlug={order.shop.qrSlug}
          quantityOf={(item) => rowOf(item)?.quantity ?? 0}
          onChange={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

export function EditOrderScreen({ orderId }: ScreenProps<'EditOrder'>): ReactNode {
  const say = useText(myOrdersText);
  const reading = useOrder(orderId, 'customer');
  const order = shownData(reading);
  if (!order) return <PendingScreen title={say.edit} reading={reading} />;
  if (order.actions.includes('edit_order')) return <Editor order={order} />;
  return (
    <Screen title={say.edit}>
      <Empty glyph={Lock} title={say.tooLateToEdit} text={say.tooLateToEditHelp} />
    </Screen>
  );
}
