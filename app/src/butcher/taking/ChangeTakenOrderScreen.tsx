import type { Order } from '@butcher/core/contract/orders';
import { correctedContactText } from '@butcher/core/locales/butcher/corrected-contact';
import { describeLine, describePickup, takingText } from '@butcher/core/locales/butcher/taking';
import { capitalize } from '@butcher/core/locales/formats';
import type { Language } from '@butcher/core/locales/text';
import { isSameValue } from '@butcher/core/rules/edits';
import { combineChanges, isSameOrder, linesNewIn, type TypedOrder } from '@butcher/core/rules/typed-orders';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOrder } from '../../api/orders';
import { useLanguage, useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { PendingScreen, Screen } from '../../ui/Screen';
import { shownData } from '../../ui/states';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { CorrectedContact, describeContact } from './CorrectedContact';
import { draftOf, dropDraft, keepDraft, useDrafts } from './drafts';
import { OrderForm } from './OrderForm';
import { useOnDelivery, useSavedOrders } from './saved-orders';
import { TypedContent, UnsentOrders } from './UnsentOrders';

function describeChanges(before: TypedOrder, after: TypedOrder, language: Language): string[] {
  const say = takingText[language].colleague;
  const removed = before.lines.filter((line) => !after.lines.some(({ id }) => id === line.id));
  const pickup = describePickup(after, language);
  return [
    !isSameValue(before.contact, after.contact) && describeContact(after.contact),
    ...linesNewIn(after, before).map((line) => describeLine(line, language)),
    ...removed.map(({ offer }) => say.removed(offer.label)),
    pickup !== describePickup(before, language) && capitalize(pickup),
    after.teamNote !== before.teamNote && (after.teamNote || say.noNote),
  ].filter((change) => change !== false);
}

const differsOnlyInContactDetails = (one: TypedOrder, other: TypedOrder): boolean =>
  one.contact.id === other.contact.id && isSameOrder({ ...one, contact: other.contact }, other);

function Change({ order }: { order: Order }): ReactNode {
  const language = useLanguage();
  const say = takingText[language];
  const title = say.changeNumbered(order.number);
  const current = draftOf(order);
  const own = useDrafts(order.shop.id).find(({ id }) => id === order.id);
  const isSaved = useSavedOrders().some(({ draft }) => draft.id === order.id);

  if (isSaved) {
    return (
      <Screen title={title}>
        <UnsentOrders orderId={order.id} />
      </Screen>
    );
  }
  if (!order.actions.includes('change_taken_order')) {
    return (
      <Screen title={title}>
        <Notice tone="warn" text={say.colleague.closed} />
        {own && (
          <Card>
            <Text variant="detail">{say.colleague.typed}</Text>
            <TypedContent typed={own.typed} />
            <Button label={say.discard.confirm} look="outline" onPress={() => dropDraft(own.id)} />
          </Card>
        )}
      </Screen>
    );
  }

  const seen = own?.seen?.typed ?? current.typed;
  const isOvertaken = !isSameOrder(seen, current.typed);
  // Weighing moves the version on and leaves the terms alone, so it is no reason to stop anybody.
  const draft = own && isOvertaken ? own : { ...(own ?? current), seen: current.seen };
  const combined = combineChanges(seen, draft.typed, current.typed);
  const goOnWith = (typed: TypedOrder): void => keepDraft({ ...draft, typed, seen: current.seen });
  const isAboutContact = differsOnlyInContactDetails(seen, current.typed);
  const decideFirst = isAboutContact ? correctedContactText[language].chooseFirst : say.colleague.decideFirst;
  return (
    <OrderForm
      title={title}
      draft={draft}
      unavailable={order.lines.filter((line) => line.unavailable)}
      obstacle={isOvertaken ? decideFirst : undefined}
    >
      {isOvertaken && isAboutContact && (
        <CorrectedContact
          theirs={current.typed.contact}
          own={combined.contact}
          onChoose={(contact) => goOnWith({ ...combined, contact })}
        />
      )}
      {isOvertaken && !isAboutContact && (
        <Notice tone="warn" isResult text={say.colleague.changed}>
          <Stack gap="none">
            {describeChanges(seen, current.typed, language).map((change, index) => (
              <Text key={index} variant="strong">
                {change}
              </Text>
            ))}
          </Stack>
          <Row wrap gap="s">
            <Button label={say.colleague.combine} look="outline" onPress={() => goOnWith(combined)} />
            <Button label={say.colleague.takeTheirs} look="quiet" onPress={() => dropDraft(draft.id)} />
          </Row>
          <Text variant="detail">{say.colleague.ownStands}</Text>
        </Notice>
      )}
      {order.state === 'ready' && <Notice text={say.lines.packed} />}
    </OrderForm>
  );
}

export function ChangeTakenOrderScreen({ orderId }: ScreenProps<'ChangeTakenOrder'>): ReactNode {
  const say = useText(takingText);
  const navigation = useNavigation();
  const reading = useOrder(orderId, 'shop');
  const order = shownData(reading);
  useOnDelivery(({ id, number }) => {
    if (id !== orderId) return;
    showToast(say.changed(number));
    navigation.dispatch(StackActions.popTo('CounterOrder', { orderId }));
  });
  return order ? <Change order={order} /> : <PendingScreen title={say.changeTitle} reading={reading} />;
}
