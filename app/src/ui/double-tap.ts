import type { GestureResponderEvent } from 'react-native';

/** From one lifted finger to the next. */
const GAP_MS = 500;
const REACH = 32;

let first = { pageX: 0, pageY: 0, timestamp: -Infinity };

/** From here on, the second half of a double tap does nothing, whatever has come under the finger. */
export function guardSpot({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
  // A screen reader's press has no place.
  if (pageX) first = { pageX, pageY, timestamp };
}

/** By the touches' own times, since the first tap may keep the app busy for longer than the gap. */
export function isSecondTap({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): boolean {
  return timestamp - first.timestamp < GAP_MS && Math.hypot(pageX - first.pageX, pageY - first.pageY) < REACH;
}
