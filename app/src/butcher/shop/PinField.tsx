import type { Position } from '@butcher/core/contract/shops';
import { shopProfileText } from '@butcher/core/locales/butcher/shop-profile';
import { isSameValue } from '@butcher/core/rules/edits';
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
  // The map follows the pin, which another device may move too, but stays still under a finger that places it.
  const [focus, setFocus] = useState(value);
  const [placed, setPlaced] = useState(value);
  if (![focus, placed].some((known) => isSameValue(known, value))) setFocus(value);
  function goTo({ lat, lng }: Position): void {
    setFocus({ lat, lng });
    onChange({ lat, lng });
  }
  function place(pin: Position): void {
    setPlaced(pin);
    onChange(pin);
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
        onPlace={place}
        height={260}
      />
      <Text variant="detail">{say.pinHint}</Text>
    </Stack>
  );
}
