import { Linking, Platform } from 'react-native';

const ROUTE_TO =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

/** In the phone's own map app, or on its web site. */
export const openDirections = (address: string): Promise<unknown> =>
  Linking.openURL(ROUTE_TO + encodeURIComponent(address));
