import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { paymentText } from '@butcher/core/locales/common/payment';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { canStillBeOrdered } from '@butcher/core/rules/availability';
import type { Item } from '@butcher/core/rules/items';
import { itemIdOf, measureOf, quantityOf } from '@butcher/core/rules/offers';
import { StackActions, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useOrder } from '../../api/orders';
import { CatalogSheet } from '../../common/catalog/CatalogSheet';
import { EditableLine } from '../../common/catalog/EditableLine';
import { AllergenLine } from '../../common/catalog/OfferDetails';
import { useText, useFormats } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveWhen } from '../../navigation/use-leave-when';
import { Button } from '../../ui/Button';
import { UnsavedGuard } from '../../ui/confirm';
import { Card, Ruled, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { AmountRow, Fact } from '../../ui/rows';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Empty, shownData } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { CatalogNews } from '../basket/BasketNews';
import {
  findLine,
  followCatalog,
  isOutdated,
  NO_NEWS,
  withAmended,
  withLine,
  type Selection,
} from '../basket/selection';
import { useShop } from '../basket/use-shop';
import { ChosenLineEditor, LineWishes } from '../checkout/ChosenLineEditor';
import { HoldSummary } from '../checkout/HoldSummary';
import {
  coverAfter,
  blankEdit,
  carryOver,
  isFulfilledBy,
  outcomeOf,
  type EditOutcome,
} from '../checkout/order-edit';
import { useReview } from '../checkout/review';
import { SlotPicker } from '../checkout/SlotPicker';
import { SaveEdit } from './SaveEdit';

interface OrderedLineProps {
  line: OrderLine;
  quantity: number;
  items: readonly Item[];
  onChange: (quantity: number) => void;
}

/** It keeps its price, but what will be cut has today's allergens. */
function OrderedLine({ line, quantity, items, onChange }: OrderedLineProps): ReactNode {
  const say = useText(checkoutText);
  const format = useFormats();
  // A proposal's free line is the butcher's to change.
  if (!itemIdOf(line)) return <AmountRow label={line.label} cents={line.priceCents} />;
  return (
    <EditableLine offer={line} quantity={quantity} onChange={onChange}>
      {quantity !== quantityOf(line) && <Text variant="detail">{say.ordered(format.ordered(line))}</Text>}
      <LineWishes {...line} />
      <AllergenLine allergens={items.find(({ id }) => id === itemIdOf(line))?.allergens ?? line.allergens} />
    </EditableLine>
  );
}

function Editor({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const { slotTitle, slotMissing, ordered, earlierEditStands, changedByShop } = useText(checkoutText);
  const format = useFormats();
  const navigation = useNavigation();
  const { heldOnYourCard, toHold } = useText(paymentText);
  const { page } = useShop(order.shop.qrSlug);
  const items = page?.items ?? [];
  const [edit, setEdit] = useState(() => blankEdit(order));
  const [firstVersion] = useState(order.version);
  const [isSaved, setSaved] = useState(false);

  if (edit.basis.version !== order.version) {
    if (isFulfilledBy(order, edit, items)) setSaved(true);
    setEdit(carryOver(edit, order));
  } else if (page && isOutdated(edit.added.lines, items)) {
    setEdit({ ...edit, added: followCatalog(edit.added, items) });
  }
  useLeaveWhen(isSaved, () => navigation.dispatch(StackActions.popTo('Order', { orderId: order.id })));

  const outcome = outcomeOf(edit, items);
  const { rows, added, intent } = outcome;
  const review = useReview(order.shop, intent, edit.added);
  const cover = coverAfter(order, outcome, review);
  const [isAdding, setAdding] = useState(false);

  const setQuantity = ({ id }: OrderLine, quantity: number): void =>
    setEdit({ ...edit, quantities: { ...edit.quantities, [id]: quantity } });
  const setAdded = (changes: Partial<Selection>): void =>
    setEdit({ ...edit, added: { ...edit.added, ...changes } });
  /** More of a product goes on the line that it has, unless the two could differ by a choice. */
  const rowOf = (item: Item): EditOutcome['rows'][number] | undefined =>
    rows.find(
      ({ line }) =>
        item.choices.length === 0 && itemIdOf(line) === item.id && measureOf(line) === measureOf(item),
    );
  function choose(item: Item, quantity: number): void {
    const row = rowOf(item);
    if (row) setQuantity(row.line, quantity);
    else setAdded({ lines: withLine(edit.added.lines, item, { quantity }) });
  }

  return (
    <Screen
      title={say.edit}
      footer={
        <>
          {order.version !== firstVersion && !isSaved && (
            <Notice
              tone="warn"
              text={
                order.events.at(-1)?.side === 'shop'
                  ? changedByShop
                  : earlierEditStands(outcome.changesAnything)
              }
            />
          )}
          {!intent.slot && <Notice tone="warn" text={slotMissing} />}
          <SaveEdit
            key={order.version}
            order={order}
            outcome={outcome}
            review={review}
            cover={cover}
            onSaved={() => setSaved(true)}
          />
        </>
      }
    >
      <CatalogNews shopName={order.shop.name} selection={edit.added} onUnderstood={() => setAdded(NO_NEWS)} />
      {rows.length > 0 && (
        <Card>
          <Ruled>
            <Heading>{say.quantities}</Heading>
            {rows.map((row) => (
              <OrderedLine
                key={row.line.id}
                {...row}
                items={items}
                onChange={(next) => setQuantity(row.line, next)}
              />
            ))}
            {added.map((line) => (
              <ChosenLineEditor
                key={line.id}
                line={line}
                changes={edit.added.changes}
                today={order.today}
                onChange={(wish) => setAdded({ lines: withAmended(edit.added.lines, line.id, wish) })}
              />
            ))}
            {page?.shop.takesOrders !== false && (
              <Button label={say.addProduct} look="link" glyph={Plus} onPress={() => setAdding(true)} />
            )}
            <Stack gap="s">
              <HoldSummary
                estimateCents={outcome.estimateCents}
                holdOn={cover.holdOn}
                holdLabel={order.payment.status === 'held' && !outcome.changesLines ? heldOnYourCard : toHold}
              />
            </Stack>
          </Ruled>
        </Card>
      )}
      <Heading>{slotTitle}</Heading>
      <Fact glyph={Clock} text={ordered(format.moment(order.slotStart, order.today))} />
      <SlotPicker
        shopId={order.shop.id}
        order={order}
        contents={review.contents}
        value={intent.slot}
        onChange={(slot) => setEdit({ ...edit, slot })}
      />
      {isAdding && (
        <CatalogSheet
          title={say.addProduct}
          qrSlug={order.shop.qrSlug}
          canAdd={canStillBeOrdered}
          quantityOf={(item) => (rowOf(item) ?? findLine(added, item.id))?.quantity ?? 0}
          onChange={choose}
          onClose={() => setAdding(false)}
        />
      )}
      <UnsavedGuard when={outcome.changesAnything && !isSaved && !order.pendingAmendment} />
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
      <Empty
        glyph={Lock}
        title={['preparing', 'ready'].includes(order.state) ? say.preparationStarted : say.tooLateToEdit}
        text={say.tooLateToEditHelp}
      />
    </Screen>
  );
}
