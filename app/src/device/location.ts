import type { Position } from '@butcher/core/contract/shops';

const RECENT_MS = 5 * 60_000;

/** What the person may be asked: nothing, for the permission, or (after a tap only) to switch Location on too. */
export type Asking = 'nothing' | 'permission' | 'anything';

/** Null when permission is denied or no position can be had. It stays pending while a prompt is unanswered. */
export async function locateDevice(asking: Asking = 'anything'): Promise<Position | null> {
  try {
    // Several screens locate the device, so a plain import would put this in every visitor's first script.
    const Location = await import('expo-location');
    const { granted } = await (asking === 'nothing'
      ? Location.getForegroundPermissionsAsync()
      : Location.requestForegroundPermissionsAsync());
    if (!granted) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      // Android's dialog sends the app to the background, so a refusal is itself a return to the app.
      (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: asking === 'anything' }));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
