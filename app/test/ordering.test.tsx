import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import { navigator } from '../src/navigation/navigator';
import { stage, startApp, tap } from './start-app';

jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn(async () => undefined) }));
// Each row of a shop asks for its drawing once whenever it is drawn.
jest.mock('@butcher/core/look/drawings', () => {
  const drawings = jest.requireActual('@butcher/core/look/drawings');
  return { ...drawings, drawingOf: jest.fn(drawings.drawingOf) };
});
const { drawingOf } = jest.requireMock('@butcher/core/look/drawings');

test('check 11: the counter’s link starts the app on that shop', async () => {
  await startApp(null, `/s/${stage.shop.qrSlug}`);
  expect(await screen.findByRole('heading', { name: 'Maison Vernay' })).toBeOnTheScreen();
  await tap('Back');
  expect(await screen.findByRole('heading', { name: 'Shops' })).toBeOnTheScreen();
});

test('a link opens its shop in an app that is already running', async () => {
  await startApp(null, '/shops');
  await screen.findByRole('heading', { name: 'Shops' });
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(() => onLink({ url: `monboucher://s/${stage.shop.qrSlug}` }));
  expect(await screen.findByRole('heading', { name: 'Maison Vernay' })).toBeOnTheScreen();
});

test('an unknown shop’s link says so', async () => {
  await startApp(null, '/s/nobody');
  expect(await screen.findByText('This shop is not available')).toBeOnTheScreen();
});

test('an order is paid through the WebView, which is believed only from the gateway’s origin', async () => {
  await startApp(stage.customer, `/s/${stage.shop.qrSlug}`);
  await tap('Add Bavette');
  await tap(/^Basket/);
  await tap('Choose a pickup time');
  await tap('11:00', 'radio');
  await tap('Order with obligation to pay');

  await screen.findByRole('heading', { name: 'Secure payment' });
  const webView = screen.getAllByLabelText('Secure payment').find(({ type }) => type === 'WebView');
  const url = webView.props.source.uri;
  const card = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"number":"4242424242424242"}',
  };
  const data = await (await fetch(url, card)).text();

  await fireEvent(webView, 'message', { nativeEvent: { url: 'https://elsewhere.example/', data } });
  expect(webView).toBeOnTheScreen();
  await fireEvent(webView, 'message', { nativeEvent: { url, data } });
  expect(await screen.findByRole('heading', { name: 'Confirmed' })).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await tap('Back');
  expect(navigator.getRootState().routes).toHaveLength(1);
  expect(navigator.getCurrentRoute().name).toBe('Orders');
});

test('a tap on a stepper redraws its own row and no other', async () => {
  await startApp(null, `/s/${stage.shop.qrSlug}`);
  await tap('Family meals', 'tab');
  await screen.findByText('Rôti de porc');
  drawingOf.mockClear();
  await tap('Add Poulet rôti');
  await tap('More: Poulet rôti');
  expect(drawingOf.mock.calls.map(([item]) => item.label)).toEqual(['Poulet rôti', 'Poulet rôti']);
});
