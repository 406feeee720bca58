import { ApiError } from '@butcher/core/contract/errors';
import type { Shop } from '@butcher/core/contract/shops';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { describeError } from '@butcher/core/locales/errors';
import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { Fact } from '../../ui/rows';
import { Welcome } from '../../ui/Welcome';
import { specialityOf } from './Shopfront';

export function TodayHours({ todayHours }: Pick<Shop, 'todayHours'>): ReactNode {
  const say = useText(storefrontText);
  const format = useFormats();
  return (
    <Fact
      glyph={Clock}
      text={todayHours.length > 0 ? say.today(format.hours(todayHours)) : say.closedToday}
    />
  );
}

export function ShopHeader({ shop, today }: { shop: Shop; today: string }): ReactNode {
  const say = useText(storefrontText);
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <>
      {shop.photoUrl !== null && (
        <Picture banner photoUrl={shop.photoUrl} drawing={specialityOf(shop)} size={140} />
      )}
      {shop.takesOrders && (
        <Welcome drawing={shop.photoUrl === null ? specialityOf(shop) : undefined} {...say.welcome} />
      )}
      <Stack gap="xs">
        <Fact glyph={MapPin} text={shop.addressText} />
        {today !== '' && <TodayHours todayHours={shop.todayHours} />}
      </Stack>
      {shop.takesOrders ? (
        <Button
          label={say.requestProposal}
          look="outline"
          glyph={ChefHat}
          onPress={() => navigation.navigate('Request', { qrSlug: shop.qrSlug })}
        />
      ) : (
        <Notice tone="warn" text={describeError(new ApiError('shop_paused'), language)} />
      )}
    </>
  );
}
