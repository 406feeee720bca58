import type { Position } from '@butcher/core/contract/shops';

const RECENT_MS = 5 * 60_000;

/** Null when permission is denied or no position can be had. It stays pending while a prompt is unanswered. */
export async function locateDevice({ mayAsk = true } = {}): Promise<Position | null> {
  try {
    // Several screens locate the device, so a plain import would put this in every visitor's first script.
    const Location = await import('expo-location');
    const { granted } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await Location.getCurrentPositionAsync());
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
