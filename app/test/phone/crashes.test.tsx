import { expect, jest, test } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform, Text } from 'react-native';
import { Delivery } from '../../src/api/outbox';
import { KeptRunning } from '../../src/shell/KeptRunning';
import { reportUncaughtErrors } from '../../src/shell/uncaught-errors';
import { dial, printPage } from '../../src/ui/other-apps';
import { showToast } from '../../src/ui/toasts';

jest.mock('../../src/ui/toasts', () => ({ showToast: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: () => Promise.reject(new Error('No print service')) }));
const requests = jest.spyOn(globalThis, 'fetch');
const reports = () => requests.mock.calls.map(([, { body }]) => JSON.parse(body));

const MESSAGE = 'odette@example.com sent odette.js:1:2';
const STACK = `TypeError: ${MESSAGE}
    at Ringer (address at /private/var/containers/Bundle/Application/5F2A/MonBoucher.app/main.jsbundle:1:42)
    at anonymous (address at index.android.bundle:1:7)`;

test('a crashed ringer is reported once without its message, started again, and told of if it goes on', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function Ringer() {
    if (isBroken) throw Object.assign(new TypeError(MESSAGE), { stack: STACK });
    return <Text>Ringing</Text>;
  }
  const restart = () => act(() => jest.advanceTimersByTime(5000));

  await render(
    <KeptRunning name="Ringer">
      <Ringer />
    </KeptRunning>,
  );
  expect((await requests.mock.results[0].value).status).toBe(200);
  await restart();
  expect(showToast).not.toHaveBeenCalled();
  await restart();
  expect(showToast).toHaveBeenCalledWith(expect.stringMatching(/^Alerts and sending have stopped/));
  isBroken = false;
  await restart();
  expect(screen.getByText('Ringing')).toBeOnTheScreen();

  expect(reports()).toEqual([
    {
      part: 'Ringer',
      kind: 'TypeError',
      frames: ['main.jsbundle:1:42', 'index.android.bundle:1:7'],
      platform: Platform.OS,
      version: expect.any(String),
    },
  ]);
  jest.useRealTimers();
});

test('a crash in an outbox is reported', async () => {
  const deliver = () => Promise.reject(new RangeError(MESSAGE));
  await render(<Delivery entry="entry" deliver={deliver} />);
  await waitFor(() => expect(reports().at(-1)).toMatchObject({ part: 'outbox', kind: 'RangeError' }));
});

test('in a release, an uncaught error is reported before it ends the app', async () => {
  const endApp = jest.fn(() => reports().at(-1).part);
  ErrorUtils.setGlobalHandler(endApp);
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker: jest.fn() } });
  reportUncaughtErrors();
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
  ErrorUtils.getGlobalHandler()(new TypeError(MESSAGE), true);
  await waitFor(() => expect(endApp).toHaveReturnedWith('uncaught'), { timeout: 30_000 });
});

test('a page that cannot be printed, and a number that cannot be dialled, are told of', async () => {
  await printPage({ markup: '' }, 'en');
  expect(showToast).toHaveBeenLastCalledWith('Printing could not start. Try again.');
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No such app'));
  dial('04 78 00 00 00', 'en');
  await waitFor(() => expect(showToast).toHaveBeenLastCalledWith('No app on this device opens 0478000000'));
});
