import { beforeEach, expect, jest, test } from '@jest/globals';
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { navigator } from '../src/navigation/navigator';
import { stage, startApp } from './start-app';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: async () => ({ type: 'expo', data: 'ExponentPushToken[phone]' }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const requests = jest.spyOn(globalThis, 'fetch');
const orderId = stage.orders.proposed.id;

const sentTo = (operation) =>
  requests.mock.calls
    .filter(([url]) => String(url).endsWith(`/api/${operation}`))
    .map(([, { body }]) => JSON.parse(body));
const tapOn = (event, side) => ({
  notification: { request: { content: { data: { event, side, orderId } } } },
});
const expectScreen = (name) =>
  waitFor(() => expect(navigator.getCurrentRoute()).toMatchObject({ name, params: { orderId } }));

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
});

test('permission is asked for on an order, and after a refusal a tip offers it again', async () => {
  await startApp(stage.customer, '/orders');
  await waitFor(() => expect(sentTo('unregister_device')).toHaveLength(1));
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['orders', { name: 'Order updates', importance: 6 }]] : [],
  );

  await act(() => navigator.navigate('Order', { orderId }));
  const enable = await screen.findByRole('button', { name: 'Enable notifications' });
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  await userEvent.press(enable);
  await waitFor(() =>
    expect(sentTo('register_device')).toEqual([{ token: 'ExponentPushToken[phone]', platform: Platform.OS }]),
  );
  expect(enable).not.toBeOnTheScreen();
});

test('once the system will not ask, the tip opens its settings, and the answer is read on returning', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await startApp(stage.customer, `/orders/${orderId}`);
  await userEvent.press(await screen.findByRole('button', { name: 'Enable notifications' }));
  expect(Linking.openSettings).toHaveBeenCalled();

  await act(() => focusManager.setFocused(false));
  requests.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await act(() => focusManager.setFocused(true));
  await waitFor(() => expect(sentTo('register_device')).toHaveLength(1));
});

test('a tapped push opens its order from a cold start, and a message its side’s chat', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('proposal_sent', 'customer'));
  await startApp(stage.customer, '/');
  await screen.findByRole('heading', { name: /^Order no/ });
  await expectScreen('Order');

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(() => onTap(tapOn('new_message', 'customer')));
  await expectScreen('Chat');
  await act(() => onTap(tapOn('new_message', 'shop')));
  await expectScreen('CounterChat');
});

test('a counter has a channel for new orders, which sound in the open app and can be tested', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await startApp(stage.shop.owner, '/counter/shop');
  await userEvent.press(await screen.findByRole('button', { name: 'Test the ring' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Test with the screen locked' }));
  await screen.findByText(/^Lock the screen/);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { sound: 'new_order.wav' }, trigger: { channelId: 'new-orders' } },
  ]);
  const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  expect(channels['new-orders']?.sound).toBe(Platform.OS === 'android' ? 'new_order.wav' : undefined);

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const sounds = async (event) =>
    (await handleNotification(tapOn(event, 'shop').notification)).shouldPlaySound;
  expect([await sounds('new_order'), await sounds('new_message')]).toEqual([true, false]);
});
