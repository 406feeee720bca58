import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { WebFrame } from '../src/ui/WebFrame';

const url = 'https://pay.example/card';
const onMessage = jest.fn();
const webView = () => screen.getByLabelText('Card');

beforeEach(async () => {
  await render(<WebFrame url={url} title="Card" onMessage={onMessage} />);
});

test('only the gateway’s page is heard, whichever way the phone names the sender', async () => {
  for (const sender of ['null', 'about:srcdoc', 'https://bank.example', 'https://pay.example', url])
    await fireEvent(webView(), 'message', { nativeEvent: { url: sender, data: sender } });
  expect(onMessage.mock.calls).toEqual([['https://pay.example'], [url]]);
});

test('a bank’s frames load in place, and the link to its app goes to the system', () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No such app'));
  const loads = (address) => webView().props.onShouldStartLoadWithRequest({ url: address });
  expect(['https://bank.example/', 'about:srcdoc', 'mabanque://3ds'].map(loads)).toEqual([true, true, false]);
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['mabanque://3ds']]);
});

test('a page that fails to load can be tried again', async () => {
  await fireEvent(webView(), 'error');
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button'));
  expect(webView().props.source).toEqual({ uri: url });
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'the page comes back after %s',
  async (end) => {
    const ended = webView();
    await fireEvent(ended, end);
    expect(ended).not.toBeOnTheScreen();
    expect(webView()).toBeOnTheScreen();
  },
);
