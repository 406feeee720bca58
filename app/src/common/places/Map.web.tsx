import { Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServiceInfo } from '../../api/service-info';
import { onDemand } from '../../navigation/screens';
import { Loaded, Loading } from '../../ui/states';
import { radius } from '../../ui/theme';
import type { MapProps } from './map-model';

const LeafletMap = onDemand(async () => (await import('./leaflet/LeafletMap')).LeafletMap);

export function Map({ height, ...props }: MapProps): ReactNode {
  const reading = useServiceInfo();
  return (
    <View style={height ? { minHeight: height, overflow: 'hidden', borderRadius: radius.card } : { flex: 1 }}>
      <Suspense fallback={<Loading />}>
        <Loaded reading={reading}>{({ mapTiles }) => <LeafletMap tiles={mapTiles} {...props} />}</Loaded>
      </Suspense>
    </View>
  );
}
