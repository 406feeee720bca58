import type { Moment } from '@butcher/core/contract/fields';
import type { Seller } from '@butcher/core/contract/shops';
import { capitalize } from '@butcher/core/locales/formats';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useFormats } from '../../device/language';
import { Stack } from '../../ui/layout';
import { Fact } from '../../ui/rows';

interface PickupProps {
  slot: Moment;
  shop: Seller;
  today: string;
  isCalledOff?: boolean;
}

/** When and where. */
export function Pickup({ slot, shop, today, isCalledOff }: PickupProps): ReactNode {
  return (
    <Stack gap="xs">
      <Fact glyph={Clock} strong struck={isCalledOff} text={capitalize(useFormats().moment(slot, today))} />
      <Fact glyph={Store} text={shop.name} />
      <Fact glyph={MapPin} text={shop.addressText} />
    </Stack>
  );
}
