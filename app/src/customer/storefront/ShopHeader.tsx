import type { Shop } from '@butcher/core/contract/shops';
import { describeStanding } from '@butcher/core/locales/customer/shop-standing';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { specialityOf } from '@butcher/core/look/shopfront';
import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { Fact } from '../../ui/rows';
import { Welcome } from '../../ui/Welcome';

export function ShopHeader({ shop, today }: { shop: Shop; today: string }): ReactNode {
  const say = useText(storefrontText);
  const { hours, warning, canOrder, announcements } = describeStanding(shop, today, useLanguage());
  const navigation = useNavigation();
  return (
    <>
      {shop.photoUrl !== null && (
        <Picture banner photoUrl={shop.photoUrl} drawing={specialityOf(shop)} size={140} />
      )}
      {warning !== null && <Notice tone="warn" text={warning} />}
      {announcements.map(({ text }) => (
        <Notice key={text} text={text} />
      ))}
      {canOrder && (
        <Welcome drawing={shop.photoUrl === null ? specialityOf(shop) : undefined} {...say.welcome} />
      )}
      <Stack gap="xs">
        <Fact glyph={MapPin} text={shop.addressText} />
        {hours !== null && <Fact glyph={Clock} text={hours} />}
      </Stack>
      {canOrder && (
        <Button
          label={say.requestProposal}
          look="outline"
          glyph={ChefHat}
          onPress={() => navigation.navigate('Request', { qrSlug: shop.qrSlug })}
        />
      )}
    </>
  );
}
