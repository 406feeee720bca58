import type { Position } from '@butcher/core/contract/shops';
import * as Location from 'expo-location';

const RECENT_MS = 5 * 60_000;

/** Asks for permission if it has not been given. Null when it is denied or no position can be had. */
export async function locateDevice(): Promise<Position | null> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await Location.getCurrentPositionAsync());
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
