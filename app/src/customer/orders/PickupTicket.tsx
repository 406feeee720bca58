import type { Moment } from '@butcher/core/contract/fields';
import type { Order } from '@butcher/core/contract/orders';
import { orderText } from '@butcher/core/locales/common/order';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import { isCalledOff } from '@butcher/core/rules/order-states';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../api/connection';
import { useFormats, useText } from '../../device/language';
import { shareText } from '../../device/share-text';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { showToast } from '../../ui/toasts';
import { Pickup } from '../checkout/Pickup';
import { GettingThere } from './GettingThere';

const useStyles = themedStyles(({ colors }) => ({
  ticket: { padding: space.l, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.tint },
  qrCode: { marginBottom: space.s },
  tear: { marginHorizontal: -space.l - 10, marginBottom: space.s },
  notch: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.paper },
  fold: { flex: 1, height: 2, backgroundColor: colors.paper },
}));

function PickupCode({ order }: { order: Order }): ReactNode {
  const styles = useStyles();
  const say = useText(myOrdersText);
  const { title } = useText(orderText);
  const format = useFormats();
  const isOnline = useIsOnline();
  const { pickupCode, state, shop } = order;
  if (!pickupCode || state === 'collected' || state === 'cancelled') return null;

  // Offline, the order may have become ready since it was last read.
  const mayBeReady = state === 'ready' || state === 'uncollected' || !isOnline;
  const message = say.sharedCode(
    title(order.number),
    `${shop.name}, ${shop.addressText}`,
    format.moment(order.slotStart),
    pickupCode,
  );
  async function share(): Promise<void> {
    if ((await shareText(message)) === 'copied') showToast(say.copied);
  }

  return (
    <Stack gap="none" role="group" aria-label={say.pickupCode}>
      <Text variant="label" centered>
        {say.pickupCode}
      </Text>
      <Text variant={state === 'ready' ? 'code' : 'figure'} color="accent" centered selectable>
        {pickupCode}
      </Text>
      {mayBeReady && (
        <View style={styles.qrCode}>
          <QrCode text={pickupCode} label={say.pickupQrCode} maxWidth={145} />
        </View>
      )}
      <Text variant="detail" centered>
        {say.pickupCodeHelp}
      </Text>
      <Button label={say.shareCode} look="quiet" glyph={Share} onPress={() => void share()} />
      <Row gap="none" style={styles.tear}>
        <View style={styles.notch} />
        <View style={styles.fold} />
        <View style={styles.notch} />
      </Row>
    </Stack>
  );
}

/** All that a pickup takes, as on a counter's paper ticket: the code, when and where. */
export function PickupTicket({ order, slot }: { order: Order; slot: Moment }): ReactNode {
  return (
    <View style={useStyles().ticket}>
      <PickupCode order={order} />
      <Pickup slot={slot} shop={order.shop} today={order.today} isCalledOff={isCalledOff(order.state)} />
      <GettingThere order={order} />
    </View>
  );
}
