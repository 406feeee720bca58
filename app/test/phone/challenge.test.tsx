import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { stage, startApp, tap } from '../start-app';

const requests = jest.spyOn(globalThis, 'fetch');
const abandons = () => requests.mock.calls.filter(([url]) => String(url).endsWith('/abandon_payment'));
const partOfSheet = (type) => screen.queryAllByLabelText('Secure payment').find((each) => each.type === type);

test('a bank’s challenge outlasts a link, and Back asks before it abandons it', async () => {
  await startApp(stage.customer, `/s/${stage.shop.qrSlug}`);
  await tap('Add Bavette');
  await tap(/^Basket/);
  await tap('Choose a pickup time');
  await tap('11:30', 'radio');
  await tap('Order with obligation to pay');
  const url = await waitFor(() => partOfSheet('WebView').props.source.uri);
  const card = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"number":"4000000000003220"}',
  };
  const data = await (await fetch(url, card)).text();
  await fireEvent(partOfSheet('WebView'), 'message', { nativeEvent: { url, data } });
  await waitFor(() => expect(partOfSheet('WebView').props.source.uri).not.toBe(url));

  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(() => onLink({ url: `${stage.url}/notifications` }));
  expect(partOfSheet('WebView')).toBeUndefined();
  await tap('Back');
  const challenge = partOfSheet('WebView');

  await fireEvent(partOfSheet('Modal'), 'requestClose');
  await tap('Go on with the payment');
  expect(challenge).toBeOnTheScreen();
  expect(abandons()).toEqual([]);

  await fireEvent(partOfSheet('Modal'), 'requestClose');
  await tap('Abandon the payment');
  await waitFor(() => expect(abandons()).toHaveLength(1));
  expect(challenge).not.toBeOnTheScreen();
});
