import { shopsText } from '@butcher/core/locales/customer/shops';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Map } from '../../common/places/Map';
import { useText } from '../../device/language';
import { Chip } from '../../ui/Choices';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/states';
import { space, width } from '../../ui/theme';
import { useOrigin } from './origin';
import { ShopCard } from './ShopCard';
import { shopsIn, type ShopListReading, type ShopPages } from './use-shop-list';

/** The map opens on the nearest shop and on those that are not much further. */
const DETOUR_METERS = 5000;

const styles = StyleSheet.create({
  more: { position: 'absolute', top: space.m, left: space.m, maxWidth: '70%' },
  chosen: { flexGrow: 0, width: '100%', maxWidth: width.column, maxHeight: '45%', alignSelf: 'center' },
  padded: { padding: space.m },
});

function PinnedShops({ reading, pages }: { reading: ShopListReading; pages: ShopPages }): ReactNode {
  const say = useText(shopsText);
  const { position } = useOrigin();
  const [chosenId, setChosenId] = useState<string>();
  const { usual, others } = shopsIn(pages);
  const shops = [...usual, ...others];
  const nearest = pages[0]?.shops[0];
  const chosen = shops.find(({ id }) => id === chosenId) ?? nearest;

  const pins = shops.flatMap(({ id, name, lat, lng, distanceMeters }) =>
    lat === null || lng === null ? [] : [{ id, label: name, lat, lng, meters: distanceMeters ?? 0 }],
  );
  const furthestMeters = pages.at(-1)?.shops.at(-1)?.distanceMeters ?? 0;
  const reachMeters = pages.length > 1 ? furthestMeters : (nearest?.distanceMeters ?? 0) + DETOUR_METERS;
  const inReach = pins.filter(({ meters }) => meters <= reachMeters);

  return (
    <>
      <Stack fill>
        <Map
          label={say.mapOfShops}
          pins={pins}
          focus={position ? [position, ...inReach] : inReach}
          origin={position ?? undefined}
          chosenId={chosen?.id}
          onChoose={setChosenId}
        />
        {reading.hasNextPage && (
          <Chip
            label={say.moreShops}
            disabled={reading.isFetching}
            style={styles.more}
            onPress={() => void reading.fetchNextPage()}
          />
        )}
      </Stack>
      {chosen && (
        <ScrollView style={styles.chosen} contentContainerStyle={styles.padded}>
          <ShopCard isCompact shop={chosen} today={reading.data?.pages[0]?.today ?? ''} />
        </ScrollView>
      )}
    </>
  );
}

export function ShopMap({ reading }: { reading: ShopListReading }): ReactNode {
  return <Loaded reading={reading}>{({ pages }) => <PinnedShops reading={reading} pages={pages} />}</Loaded>;
}
