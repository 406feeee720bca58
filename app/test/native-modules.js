// What only a phone can provide. Everything else, the server included, is real.
import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

// Node has it, and phones do not.
delete globalThis.MessageEvent;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn() }),
}));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItem: (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => kept.set(key, value),
    deleteItemAsync: async (key) => kept.delete(key),
  };
});

jest.mock('expo-notifications', () => {
  const denied = async () => ({ granted: false, status: 'denied', canAskAgain: false });
  const listen = () => ({ remove: jest.fn() });
  return new Proxy(
    { getPermissionsAsync: denied, requestPermissionsAsync: denied, __esModule: true },
    { get: (known, name) => known[name] ?? (String(name).startsWith('add') ? listen : jest.fn()) },
  );
});
