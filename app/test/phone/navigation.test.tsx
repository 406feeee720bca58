import { expect, jest, test } from '@jest/globals';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler, Linking } from 'react-native';
import { call } from '../../src/api/call';
import { showNewOrder } from '../../src/customer/checkout/show-new-order';
import { navigator } from '../../src/navigation/navigator';
import { Loading } from '../../src/ui/states';
import { follow, stage, startApp, tap } from '../start-app';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
// Only other modules get this one, so it counts the spinners that stand for a whole screen.
jest.mock('../../src/ui/states', () => ({
  ...jest.requireActual('../../src/ui/states'),
  Loading: jest.fn(),
}));

const { shop } = stage;
const poster = `${stage.url}/s/${shop.qrSlug}`;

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

test('a butcher who starts the app from the poster has the counter underneath', async () => {
  await startApp(shop.owner, `/s/${shop.qrSlug}`);
  await screen.findByRole('button', { name: 'Add Bavette' });
  expect(stack()).toMatchObject([{ name: 'Counter' }, { name: 'Shop' }]);
  await tap('Back');
  expect(navigator.getCurrentRoute().name).toBe('Board');
});

test('Android’s Back ends a shop’s search before it leaves the shop', async () => {
  const handlers = new Set<() => unknown>();
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const pressBack = () => act(() => [...handlers].reverse().some((handle) => handle()));
  await startApp(null, `/s/${shop.qrSlug}`);
  await userEvent.paste(await screen.findByLabelText(/^Search/), 'kangaroo');
  await act(() => navigator.navigate('Basket'));
  await pressBack();
  expect(navigator.getCurrentRoute().name).toBe('Shop');
  expect(screen.getByDisplayValue('kangaroo')).toBeOnTheScreen();
  await pressBack();
  expect(await screen.findByRole('button', { name: 'Add Bavette' })).toBeOnTheScreen();
  await pressBack();
  expect(stack()).toMatchObject([{ name: 'Customer' }]);
  listening.mockRestore();
});

test('a change is sent from a shop’s order that was opened on the customer’s side', async () => {
  await startApp(shop.owner, '/shops');
  await screen.findByRole('tab', { name: 'Shops' });
  const { id } = await call('take_order', {
    draftId: crypto.randomUUID(),
    shopId: shop.id,
    contact: { id: crypto.randomUUID(), name: 'M. Noir', phone: null },
    date: '2027-01-16',
    time: 'morning',
    lines: [{ source: 'catalog', itemId: shop.beef, measure: 'grams', quantity: 500, note: null }],
    teamNote: null,
  });
  await follow(`${stage.url}/counter/orders/${id}/change`);
  await tap('Afternoon', 'radio');
  await tap('Save the change');
  await waitFor(() => expect(navigator.getCurrentRoute().name).toBe('CounterOrder'));
  expect(await call('get_order', { orderId: id, side: 'shop' })).toMatchObject({ halfDay: 'afternoon' });
});

test('Back goes to the first tab, and not through every tab that was opened', async () => {
  await startApp(shop.owner, '/counter');
  for (const name of ['Catalog', 'Slots', 'Shop'])
    await userEvent.press(await screen.findByRole('tab', { name }));
  await act(() => navigator.goBack());
  expect(navigator.getCurrentRoute().name).toBe('Board');
  expect(navigator.canGoBack()).toBe(false);
});
