import { createClient, type Call } from '@butcher/core/contract/client';
import { ApiError } from '@butcher/core/contract/errors';
import { SERVER_URL } from '../device/server-url';
import { getToken, keepToken } from '../device/session-token';
import { setOnline } from './connection';
import { demandUpdate } from './release';
import { currentAccountId, currentSession, forgetSession, loseSession, owedSignOut } from './session';

const send = createClient(SERVER_URL, getToken);

let signingOut: Promise<void> | undefined;

async function endOwedSession(): Promise<void> {
  try {
    await send('sign_out', {});
  } catch (error) {
    if ((error as ApiError).code !== 'signed_out') throw error;
  }
  await keepToken(null);
  owedSignOut.setState({ isOwed: false });
}

export const call: Call = async (name, input, options) => {
  const session = currentSession();
  const askerId = currentAccountId();
  try {
    // It goes first, so that nothing more is said in that person's name and no new session is ended in its place.
    if (owedSignOut.getState().isOwed)
      await (signingOut ??= endOwedSession().finally(() => (signingOut = undefined)));
    const output = await send(name, input, options);
    setOnline(true);
    // A slow answer is not for whoever has signed in since.
    if (askerId && askerId !== (currentAccountId() ?? askerId)) throw new ApiError('signed_out');
    return output;
  } catch (error) {
    const { code } = error as ApiError;
    if (code !== 'timeout') setOnline(code !== 'unreachable');
    // A slow refusal says nothing of a session that has begun since.
    if (code === 'signed_out' && session === currentSession()) void loseSession();
    if (code === 'update_required') void demandUpdate();
    throw error;
  }
};

/** The call itself records whether the server answered. */
export const probe = (): void => void call('get_service_info', {}).catch(() => undefined);

/** Takes effect on the device at once, and on the server with the first call that reaches it. */
export async function signOut(): Promise<void> {
  owedSignOut.setState({ isOwed: true });
  await forgetSession();
  probe();
}
