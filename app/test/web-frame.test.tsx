import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ThemeContext, THEMES } from '../src/ui/theme';
import { WebFrame } from '../src/ui/WebFrame';

const url = 'https://pay.example/card';
const onMessage = jest.fn();
const FALLBACK = 'S.browser_fallback_url=https%3A%2F%2Fbank.example%2Fapp';
const webView = () => screen.getByLabelText('Card');
const expectTried = (addresses) =>
  waitFor(() => expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual(addresses));

beforeEach(async () => {
  jest
    .mocked(Linking.openURL)
    .mockReset()
    .mockImplementation(async (address) => {
      if (address.startsWith('missing:')) throw new Error('No such app');
    });
  await render(
    <ThemeContext value={THEMES.dark.customer}>
      <WebFrame url={url} title="Card" onMessage={onMessage} />
    </ThemeContext>,
  );
});

test('only the gateway’s page is heard, whichever way the phone names the sender', async () => {
  for (const sender of ['null', 'about:srcdoc', 'https://bank.example', 'https://pay.example', url])
    await fireEvent(webView(), 'message', { nativeEvent: { url: sender, data: sender } });
  expect(onMessage.mock.calls).toEqual([['https://pay.example'], [url]]);
});

test('a bank’s frames load in place, and the link to its app goes to the system', () => {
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

test.each([
  [`intent://3ds?id=1#Intent;scheme=mabanque;package=fr.banque;${FALLBACK};end`, ['mabanque://3ds?id=1']],
  [`intent://3ds#Intent;scheme=missing;${FALLBACK};end`, ['missing://3ds', 'https://bank.example/app']],
  [`intent:///notes#Intent;scheme=file;${FALLBACK};end`, ['https://bank.example/app']],
])('%s opens %j', async (link, addresses) => {
  expect(webView().props.onShouldStartLoadWithRequest({ url: link })).toBe(false);
  await expectTried(addresses);
});

test('a link to a new window goes to the system', async () => {
  await fireEvent(webView(), 'openWindow', { nativeEvent: { targetUrl: 'https://bank.example/app' } });
  await expectTried(['https://bank.example/app']);
});

test('the page’s ground is the sheet’s until it has drawn its own', () => {
  expect(webView()).toHaveStyle({ backgroundColor: THEMES.dark.customer.colors.card });
});
