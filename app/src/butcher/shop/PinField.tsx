import type { Position } from '@butcher/core/contract/shops';
import { shopProfileText } from '@butcher/core/locales/butcher/shop-profile';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { Map } from '../../common/places/Map';
import { PlaceSearch } from '../../common/places/PlaceSearch';
import { useText } from '../../device/language';
import { locateDevice } from '../../device/location';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Heading, Text } from '../../ui/Text';

interface PinFieldProps {
  value: Position | null;
  onChange: (pin: Position) => void;
  error?: string;
}

export function PinField({ value, onChange, error }: PinFieldProps): ReactNode {
  const say = useText(shopProfileText);
  // Apart from the pin, so that the map stays still under a finger that moves the pin.
  const [focus, setFocus] = useState(value);
  function goTo({ lat, lng }: Position): void {
    setFocus({ lat, lng });
    onChange({ lat, lng });
  }
  const locate = useMutation({ mutationFn: locateDevice, onSuccess: (found) => found && goTo(found) });

  return (
    <Stack>
      <Heading>{say.pin}</Heading>
      {error !== undefined && <Notice tone="bad" text={error} />}
      <Button
        label={say.here}
        look="outline"
        glyph={LocateFixed}
        busy={locate.isPending}
        onPress={locate.mutate}
      />
      {locate.data === null && <Notice tone="warn" text={say.notLocated} />}
      <PlaceSearch label={say.town} onChoose={goTo} />
      <Map
        label={say.pin}
        pins={value ? [{ id: 'shop', label: say.pin, ...value }] : []}
        focus={focus ? [focus] : []}
        onPlace={onChange}
        height={260}
      />
      <Text variant="detail">{say.pinHint}</Text>
    </Stack>
  );
}
