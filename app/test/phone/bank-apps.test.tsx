import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ThemeContext, THEMES } from '../../src/ui/theme';
import { WebFrame } from '../../src/ui/WebFrame';

const FALLBACK = 'S.browser_fallback_url=https%3A%2F%2Fbank.example%2Fapp';
const webView = () => screen.getByLabelText('Card');
const expectTried = (addresses) =>
  waitFor(() => expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual(addresses));

beforeEach(async () => {
  jest
    .mocked(Linking.openURL)
    .mockReset()
    .mockImplementation(async (url) => {
      if (url.startsWith('missing:')) throw new Error('No such app');
    });
  await render(
    <ThemeContext value={THEMES.dark.customer}>
      <WebFrame url="https://pay.example/challenge" title="Card" onMessage={jest.fn()} />
    </ThemeContext>,
  );
});

test.each([
  [`intent://3ds?id=1#Intent;scheme=mabanque;package=fr.banque;${FALLBACK};end`, ['mabanque://3ds?id=1']],
  [`intent://3ds#Intent;scheme=missing;${FALLBACK};end`, ['missing://3ds', 'https://bank.example/app']],
  [`intent:///notes#Intent;scheme=file;${FALLBACK};end`, ['https://bank.example/app']],
])('%s opens %j', async (url, addresses) => {
  expect(webView().props.onShouldStartLoadWithRequest({ url })).toBe(false);
  await expectTried(addresses);
});

test('a link to a new window goes to the system', async () => {
  await fireEvent(webView(), 'openWindow', { nativeEvent: { targetUrl: 'https://bank.example/app' } });
  await expectTried(['https://bank.example/app']);
});

test('the page’s ground is the sheet’s until it has drawn its own', () => {
  expect(webView()).toHaveStyle({ backgroundColor: THEMES.dark.customer.colors.card });
});
