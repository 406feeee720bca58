import { expect, jest, test } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import { showNewOrder } from '../../src/customer/checkout/show-new-order';
import { navigator } from '../../src/navigation/navigator';
import { Loading } from '../../src/ui/states';
import { stage, startApp } from '../start-app';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
// Only other modules get this one, so it counts the spinners that stand for a whole screen.
jest.mock('../../src/ui/states', () => ({
  ...jest.requireActual('../../src/ui/states'),
  Loading: jest.fn(),
}));

const { shop } = stage;
const poster = `${stage.url}/s/${shop.qrSlug}`;

const follow = (url) => act(() => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url }));
const stack = () => navigator.getRootState().routes;

test('the splash stays until a screen is there, and no screen opens on a bare spinner', async () => {
  SplashScreen.hide.mockImplementation(() => navigator.getCurrentRoute().name);
  await startApp(shop.owner, '/counter');
  await screen.findByRole('button', { name: 'Cutting list' });
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide.mock.results).toMatchObject([{ value: 'Board' }]);

  await act(() => navigator.navigate('Notifications'));
  await screen.findByRole('heading', { name: 'Notifications' });
  await act(() => navigator.navigate('TakeOrder'));
  await screen.findByText(/morning/i);
  expect(Loading).not.toHaveBeenCalled();
});

test('a link opens once, on top of a counter that outlasts an order too', async () => {
  await startApp(shop.owner, '/counter');
  await screen.findByRole('button', { name: 'Cutting list' });
  const counter = { key: stack()[0].key };

  for (const link of [poster, poster, 'monboucher://']) await follow(link);
  expect(stack()).toMatchObject([counter, { name: 'Shop', params: { qrSlug: shop.qrSlug } }]);

  await act(() => showNewOrder(stage.orders.paid.id));
  expect(stack()).toMatchObject([counter, { name: 'Order' }]);

  await follow(`${stage.url}/counter/shop`);
  expect(stack()).toMatchObject([counter]);
  expect(navigator.getCurrentRoute().name).toBe('ShopHome');
});

test('the link that started the app is waited for', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 400, poster)));
  await startApp(null, '/');
  expect(await screen.findByText('Bavette')).toBeOnTheScreen();
});

test('Back goes to the first tab, and not through every tab that was opened', async () => {
  await startApp(shop.owner, '/counter');
  for (const name of ['Catalog', 'Slots', 'Shop'])
    await userEvent.press(await screen.findByRole('tab', { name }));
  await act(() => navigator.goBack());
  expect(navigator.getCurrentRoute().name).toBe('Board');
  expect(navigator.canGoBack()).toBe(false);
});
