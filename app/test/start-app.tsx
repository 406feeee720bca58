import { afterEach, jest } from '@jest/globals';
import { act, cleanup, configure, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '../src/api/cache';
import { beginSession, forgetSession } from '../src/api/session';
import { App } from '../src/shell/App';

export const stage = JSON.parse(process.env.STAGE);

configure({ asyncUtilTimeout: 30_000 });

/** A cold start from a link, as that person or as a visitor. */
export async function startApp(person, path) {
  if (person) await beginSession({ account: person, token: person.token, lifetimeMs: 3_600_000 });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(stage.url + path);
  await render(<App />);
  // A real server answers in its own time, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** A link that is opened while the app runs. */
export const follow = (url) => act(() => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url }));

export const tap = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

afterEach(async () => {
  await cleanup();
  await forgetSession();
  queryClient.clear();
});
