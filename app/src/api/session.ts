import { Account, type SignedIn } from '@butcher/core/contract/sign-in';
import * as v from 'valibot';
import { keepToken } from '../device/session-token';
import { createStoredState, personalKey, wipePersonalState } from '../device/stored-state';
import { queryClient, refresh } from './cache';

const useSession = createStoredState(
  personalKey('session'),
  v.object({ account: v.nullable(Account), expiresAt: v.number() }),
  { account: null, expiresAt: 0 },
  // A change of account must go through `forgetSession`, which empties this tab's cache.
  { followsOtherTabs: false },
);

/** Null for a visitor. It is known offline too, until the session expires. */
export const useAccount = (): Account | null => useSession(({ account }) => account);

/** Differs from one sign-in to the next, and is null for a visitor. */
export function currentSession(): number | null {
  const { account, expiresAt } = useSession.getState();
  return account && expiresAt;
}

export async function beginSession({ account, token, lifetimeMs }: SignedIn): Promise<void> {
  await keepToken(token);
  useSession.setState({ account, expiresAt: Date.now() + lifetimeMs });
  refresh();
}

/** Leaves nothing of this person on the device. */
export async function forgetSession(): Promise<void> {
  if (!useSession.getState().account) return;
  await Promise.all([wipePersonalState(), keepToken(null)]);
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.resetQueries();
}

export function rememberAccount(account: Account): void {
  // Browser tabs share one cookie, so another tab may have signed somebody else in.
  if (useSession.getState().account?.id === account.id) useSession.setState({ account });
  else void forgetSession();
}

export async function restoreSession(): Promise<void> {
  await useSession.restored;
  const { account, expiresAt } = useSession.getState();
  // The iOS keychain outlives the app, so a fresh install may find the last person's token.
  if (!account) await keepToken(null);
  else if (expiresAt <= Date.now()) await forgetSession();
}
