import { shopsText } from '@butcher/core/locales/customer/shops';
import { useMutation } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PlaceSearch } from '../../common/places/PlaceSearch';
import { useText } from '../../device/language';
import { locateDevice } from '../../device/location';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { startFromDevice, startFromTown, startFromUnknownPlace, useOrigin } from './origin';

const useStyles = themedStyles(({ colors }) => ({
  picker: {
    flexGrow: 100,
    flexBasis: 190,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  sheet: { gap: space.m, paddingHorizontal: 20, paddingBottom: 20 },
}));

function OriginSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const say = useText(shopsText);
  const locating = useMutation({ mutationFn: () => locateDevice() });
  const thenClose =
    <Choice,>(start: (choice: Choice) => void) =>
    (choice: Choice | null): void => {
      if (choice === null) return;
      start(choice);
      onClose();
    };

  return (
    // It keeps one height, so that the field stays put as suggestions come and go.
    <Sheet title={say.where} scrolls={false} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sheet}>
        <Button
          label={say.useMyLocation}
          look="link"
          glyph={LocateFixed}
          writes
          busy={locating.isPending}
          onPress={() => locating.mutate(undefined, { onSuccess: thenClose(startFromDevice) })}
        />
        {locating.data === null && <Notice tone="bad" text={say.noLocation} />}
        <PlaceSearch
          label={say.townOrPostcode}
          autoFocus
          onChoose={thenClose(startFromTown)}
          onUnknown={thenClose(startFromUnknownPlace)}
        />
      </ScrollView>
    </Sheet>
  );
}

/** Says where distances are counted from, and changes it. */
export function OriginPicker(): ReactNode {
  const styles = useStyles();
  const say = useText(shopsText);
  const { position, town } = useOrigin();
  const [isOpen, setOpen] = useState(false);
  const name = position && (town ?? say.aroundMe);
  return (
    <>
      <Tappable
        aria-label={name ? say.change(name) : undefined}
        style={styles.picker}
        onPress={() => setOpen(true)}
      >
        <Row gap="s">
          <Icon glyph={name ? MapPin : Search} />
          <Text variant={name ? 'strong' : 'body'} numberOfLines={2}>
            {name ?? say.townOrPostcode}
          </Text>
          {name !== null && <Icon glyph={ChevronDown} color="muted" />}
        </Row>
      </Tappable>
      {isOpen && <OriginSheet onClose={() => setOpen(false)} />}
    </>
  );
}
