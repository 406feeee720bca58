import { expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { KeptRunning } from '../../src/shell/KeptRunning';
import { showToast } from '../../src/ui/toasts';

jest.mock('../../src/ui/toasts', () => ({ showToast: jest.fn() }));
const requests = jest.spyOn(globalThis, 'fetch');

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

  expect(requests.mock.calls.map(([, { body }]) => JSON.parse(body))).toEqual([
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
