import type { ShopListing } from '@butcher/core/contract/shops';
import { shopsText } from '@butcher/core/locales/shops';
import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../device/language';
import { TodayHours } from '../storefront/ShopHeader';
import { Card, Row, Stack } from '../ui/layout';
import { Badge } from '../ui/Notice';
import { Picture } from '../ui/Picture';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

export function ShopCard({ shop, today }: { shop: ShopListing; today: string }): ReactNode {
  const say = useText(shopsText);
  const format = useFormats();
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('Shop', { qrSlug: shop.qrSlug })}>
      <Card>
        <Row top>
          <Picture photoUrl={shop.photoUrl} drawing="meat-cleaver" size={76} />
          <Stack gap="none" fill>
            <Text variant="heading">{shop.name}</Text>
            <Text variant="detail">{shop.addressText}</Text>
            {shop.distanceMeters !== null && (
              <Text variant="label">{format.distance(shop.distanceMeters)}</Text>
            )}
          </Stack>
        </Row>
        <TodayHours todayHours={shop.todayHours} />
        {shop.nextSlot ? (
          <Badge tone="good" glyph={ShoppingBag} text={say.nextSlot(format.moment(shop.nextSlot, today))} />
        ) : (
          <Badge text={say.noSlot} />
        )}
      </Card>
    </Tappable>
  );
}
