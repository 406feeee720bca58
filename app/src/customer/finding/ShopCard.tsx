import type { ShopListing } from '@butcher/core/contract/shops';
import { describeStanding } from '@butcher/core/locales/customer/shop-standing';
import { shopsText } from '@butcher/core/locales/customer/shops';
import { specialityOf } from '@butcher/core/look/shopfront';
import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useText, useLanguage } from '../../device/language';
import { Icon } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { Fact } from '../../ui/rows';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Shopfront } from '../storefront/Shopfront';

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  name: { paddingHorizontal: space.l, paddingVertical: space.m },
  facts: { padding: space.m },
});

/** As on an envelope: the street, then the postcode and town. */
const onTwoLines = (address: string): string => address.replace(/,?\s+(?=\d{5}\s)/, '\n');

function NextSlot({ shop: { nextSlot }, today }: { shop: ShopListing; today: string }): ReactNode {
  const say = useText(shopsText);
  const format = useFormats();
  if (!nextSlot) return <Badge text={say.noSlot} />;
  return <Badge tone="good" glyph={ShoppingBag} text={say.nextSlot(format.moment(nextSlot, today))} />;
}

interface ShopCardProps {
  shop: ShopListing;
  /** Without it, the hours and the next slot are left out. */
  today: string;
  /** Leaves room for the map. */
  isCompact?: boolean;
}

export const ShopCard = memo(function ShopCard({ shop, today, isCompact }: ShopCardProps): ReactNode {
  const format = useFormats();
  const navigation = useNavigation();
  const { hours, closure, announcements } = describeStanding(shop, today, useLanguage());
  return (
    <Tappable onPress={() => navigation.navigate('Shop', { qrSlug: shop.qrSlug })}>
      <Card gap="none" style={styles.card}>
        {!isCompact && (
          <Shopfront shop={shop}>
            <Text variant="heading" centered style={styles.name}>
              {shop.name}
            </Text>
          </Shopfront>
        )}
        <Stack gap="s" style={styles.facts}>
          <Row>
            <Picture photoUrl={shop.photoUrl} drawing={specialityOf(shop)} size={isCompact ? 56 : 76} />
            <Stack gap="none" fill>
              {isCompact && (
                <Text variant="heading" numberOfLines={2}>
                  {shop.name}
                </Text>
              )}
              {shop.distanceMeters !== null && (
                <Text variant="strong">{format.distance(shop.distanceMeters)}</Text>
              )}
              {(!isCompact || shop.distanceMeters === null) && (
                <Text variant="detail">{onTwoLines(shop.addressText)}</Text>
              )}
            </Stack>
            <Icon glyph={ChevronRight} color="muted" />
          </Row>
          {hours !== null && !isCompact && <Fact glyph={Clock} text={hours} />}
          {closure !== null && <Badge tone="warn" text={closure} />}
          {today !== '' && (closure === null || shop.nextSlot) && <NextSlot shop={shop} today={today} />}
          {announcements.map(
            ({ text, isOpen }) =>
              isOpen && !isCompact && <Fact key={text} glyph={CalendarHeart} text={text} />,
          )}
        </Stack>
      </Card>
    </Tappable>
  );
});
