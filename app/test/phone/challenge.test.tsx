import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openTopic } from '../../src/common/notifications/topics';
import { navigator } from '../../src/navigation/navigator';
import { follow, stage, startApp, tap } from '../start-app';

const requests = jest.spyOn(globalThis, 'fetch');
const abandons = () => requests.mock.calls.filter(([url]) => String(url).endsWith('/abandon_payment'));
const partOfSheet = (type) => screen.queryAllByLabelText('Secure payment').find((each) => each.type === type);

test('no link or push covers a card or its challenge, and Back asks before it abandons that', async () => {
  await startApp(stage.customer, `/s/${stage.shop.qrSlug}`);
  await tap('Add Bavette');
  await tap(/^Basket/);
  await tap('Choose a pickup time');
  await tap('11:30', 'radio');
  await tap('Order with obligation to pay');
  const url = await waitFor(() => partOfSheet('WebView').props.source.uri);
  await follow('monboucher://');
  expect(screen.queryByText(/^Finish or close this payment/)).toBeNull();
  await follow(`${stage.url}/notifications`);
  expect(screen.getByText(/^Finish or close this payment/)).toBeOnTheScreen();
  expect(navigator.getCurrentRoute().name).toBe('Checkout');

  const card = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"number":"4000000000003220"}',
  };
  const data = await (await fetch(url, card)).text();
  await fireEvent(partOfSheet('WebView'), 'message', { nativeEvent: { url, data } });
  await waitFor(() => expect(partOfSheet('WebView').props.source.uri).not.toBe(url));

  const challenge = partOfSheet('WebView');
  await act(() => openTopic({ event: 'new_message', side: 'customer', orderId: stage.orders.paid.id }));

  await fireEvent(partOfSheet('Modal'), 'requestClose');
  await tap('Go on with the payment');
  expect(challenge).toBeOnTheScreen();
  expect(abandons()).toEqual([]);

  await fireEvent(partOfSheet('Modal'), 'requestClose');
  await tap('Abandon the payment');
  await waitFor(() => expect(abandons()).toHaveLength(1));
  expect(challenge).not.toBeOnTheScreen();

  await follow(`${stage.url}/notifications`);
  expect(navigator.getCurrentRoute().name).toBe('Notifications');
});
