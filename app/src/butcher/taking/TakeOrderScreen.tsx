import type { Order } from '@butcher/core/contract/orders';
import { describePickup, takingText } from '@butcher/core/locales/butcher/taking';
import { typedOrderOf } from '@butcher/core/rules/typed-orders';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useState, use, type ReactNode } from 'react';
import { useAnnouncement } from '../../device/announce';
import { useLanguage, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { blankDraft, isUntouched, useDrafts, draftsRestored, type Draft } from './drafts';
import { OrderForm } from './OrderForm';
import { useOnDelivery } from './saved-orders';
import { UnsentOrders } from './UnsentOrders';

const useStyles = themedStyles(({ colors }) => ({
  booked: { padding: space.m, borderRadius: radius.control, backgroundColor: colors.goodTint },
}));

function Booked({ order }: { order: Order }): ReactNode {
  const language = useLanguage();
  const say = takingText[language];
  const navigation = useNavigation();
  const typed = typedOrderOf(order);
  useAnnouncement(say.booked(order.number));
  return (
    <Row style={useStyles().booked}>
      <Icon glyph={CircleCheck} color="good" size={28} />
      <Stack gap="none" fill role="status">
        <Text variant="figure" color="good">
          {say.booked(order.number)}
        </Text>
        <Text>{`${typed.contact.name} · ${describePickup(typed, language)}`}</Text>
      </Stack>
      <Button
        label={say.open}
        look="quiet"
        onPress={() => navigation.navigate('CounterOrder', { orderId: order.id })}
      />
    </Row>
  );
}

/** Opens on what was last left unfinished. After each order it is blank again, for the next call. */
export function TakeOrderScreen(): ReactNode {
  const say = useText(takingText);
  const { shopId } = useWorkplace();
  use(draftsRestored);
  const drafts = useDrafts(shopId).filter(({ seen }) => !seen);
  const [blank, setBlank] = useState(() => blankDraft(shopId, drafts.at(-1)?.id));
  const draft = drafts.find(({ id }) => id === blank.id) ?? blank;
  const [booked, setBooked] = useState<Order>();
  function takeUp(next?: Draft): void {
    setBooked(undefined);
    setBlank(blankDraft(shopId, next?.id));
  }

  useOnDelivery((order, { seen, firstSaved }) => {
    if (!seen || firstSaved) setBooked(order);
  });
  // The order may be changed or cancelled while this screen is out of sight.
  useFocusEffect(useCallback(() => () => setBooked(undefined), []));

  return (
    <OrderForm
      key={draft.id}
      title={say.title}
      actions={
        !isUntouched(draft) && <Button label={say.anotherCall} look="quiet" onPress={() => takeUp()} />
      }
      draft={draft}
      onDone={() => takeUp()}
    >
      {/* Above the next caller's order, it would say that this one is saved. */}
      {booked && isUntouched(draft) && <Booked order={booked} />}
      <UnsentOrders inHand={{ draftId: draft.id, takeUp }} />
    </OrderForm>
  );
}
