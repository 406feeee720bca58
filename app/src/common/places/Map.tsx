import type { Position } from '@butcher/core/contract/shops';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import { radius, THEMES } from '../../ui/theme';
import { boundsAround, type MapProps } from './map-model';

const { colors } = THEMES.light.customer;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inset: { overflow: 'hidden', borderRadius: radius.card },
  origin: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.good,
  },
});

const coordinateOf = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

export function Map({
  label,
  pins,
  focus,
  origin,
  chosenId,
  onChoose,
  onPlace,
  height,
}: MapProps): ReactNode {
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const { south, north, west, east } = boundsAround(focus);
  const region = useMemo(
    () => ({
      latitude: (south + north) / 2,
      longitude: (west + east) / 2,
      latitudeDelta: north - south,
      longitudeDelta: east - west,
    }),
    [south, north, west, east],
  );
  useEffect(() => {
    if (isReady) map.current?.animateToRegion(region);
  }, [isReady, region]);

  const place = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View aria-label={label} style={height ? [styles.inset, { height }] : styles.fill}>
      <MapView
        ref={map}
        style={styles.fill}
        initialRegion={region}
        userInterfaceStyle="light"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onPress={place}
        // Google's map reports a tap on a named place, such as the shop itself, apart from other taps.
        onPoiClick={place}
      >
        {origin && (
          <Marker coordinate={coordinateOf(origin)} anchor={{ x: 0.5, y: 0.5 }}>
            <View style={styles.origin} />
          </Marker>
        )}
        {pins.map((pin) => (
          <Marker
            key={pin.id}
            coordinate={coordinateOf(pin)}
            title={pin.label}
            pinColor={colors.accent}
            opacity={chosenId === undefined || pin.id === chosenId ? 1 : 0.65}
            draggable={onPlace !== undefined}
            onDragEnd={place}
            onPress={() => onChoose?.(pin.id)}
          />
        ))}
      </MapView>
    </View>
  );
}
