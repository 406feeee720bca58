import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { followDevice } from '../../src/customer/finding/origin';
import { locateDevice } from '../../src/device/location';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(() => Promise.reject(new Error('Location is switched off'))),
}));

const dialogs = () =>
  Location.getCurrentPositionAsync.mock.calls.map(([options]) => options.mayShowUserSettingsDialog);

test('only a tap may ask for Location to be switched on', async () => {
  const stop = followDevice();
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onChange('active');
  await waitFor(() => expect(dialogs()).toEqual([false, false]));
  stop();

  expect(await locateDevice()).toBeNull();
  expect(dialogs()).toEqual([false, false, true]);
});
