import type { Order } from '@butcher/core/contract/orders';
import { myOrdersText } from '@butcher/core/locales/my-orders';
import { orderText } from '@butcher/core/locales/order';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../device/language';
import { shareText } from '../device/share-text';
import { Button } from '../ui/Button';
import { Card } from '../ui/layout';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toasts';

export function PickupCode({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const { title } = useText(orderText);
  const format = useFormats();
  const { pickupCode, state, shop } = order;
  if (!pickupCode || state === 'collected' || state === 'cancelled') return null;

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
    <Card gap="none" role="group" aria-label={say.pickupCode}>
      <Text variant="label" centered>
        {say.pickupCode}
      </Text>
      <Text variant={state === 'ready' ? 'code' : 'figure'} color="accent" centered selectable>
        {pickupCode}
      </Text>
      <Text variant="detail" centered>
        {say.pickupCodeHelp}
      </Text>
      <Button label={say.shareCode} look="quiet" glyph={Share} onPress={() => void share()} />
    </Card>
  );
}
