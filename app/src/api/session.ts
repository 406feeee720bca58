import { Account, SESSION_LIFETIME_MS, type SignedIn } from '@butcher/core/contract/sign-in';
import { isSameValue } from '@butcher/core/rules/edits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import * as v from 'valibot';
import { followAccountLanguage } from '../device/language';
import { onStoredElsewhere } from '../device/other-tabs';
import { keepToken } from '../device/session-token';
import { createStoredState, personalKey, wipePersonalState } from '../device/stored-state';
import { copyAnswers, dropAnswers } from './cache-storage';
import { refresh } from './refresh';

const KEY = personalKey('session');

const Session = v.object({
  account: v.nullable(Account),
  expiresAt: v.number(),
  /** The account whose session ended by itself, and for which the personal state waits. */
  awaitedId: v.nullish(v.string(), null),
});
type Session = v.InferOutput<typeof Session>;

const NOBODY: Session = { account: null, expiresAt: 0, awaitedId: null };

const StoredSession = v.pipe(v.string(), v.parseJson(), v.object({ state: Session }));

/** Whose the personal state is. */
const ownerOf = ({ account, awaitedId }: Session): string | null => account?.id ?? awaitedId;

/** Another browser tab may have stored a session that this one knows nothing of. */
async function storedSession(): Promise<Session> {
  const stored = v.safeParse(StoredSession, await AsyncStorage.getItem(KEY).catch(() => null));
  return stored.success ? stored.output.state : NOBODY;
}

const useSession = createStoredState(
  KEY,
  Session,
  NOBODY,
  // A change of account must empty this tab's cache.
  { followsOtherTabs: false },
);

/** A sign-out that the server has not heard of yet. The token is kept for that alone. */
export const owedSignOut = createStoredState('sign-out', v.object({ isOwed: v.boolean() }), {
  isOwed: false,
});

let signInCount = 0;
/** For the screens that wait for the same account: their forms stand on those answers. */
let restoreAnswers: (() => void) | undefined;

useSession.subscribe(({ account }) =>
  followAccountLanguage(account?.languageChosen ? account.language : null),
);

/** This tab still holds in memory what the other has wiped. */
async function followWipe(): Promise<void> {
  // It may have stored its session again before it heard. Any other is that of a sign-in since.
  if (isSameValue(await storedSession(), useSession.getState())) await wipePersonalState();
  // Or it would store it once more while the page reloads.
  await useSession.reread();
  await dropAnswers();
  await reloadAppAsync();
}

onStoredElsewhere(KEY, (isRemoved) => {
  if (isRemoved && ownerOf(useSession.getState())) void followWipe();
});

/** Null for a visitor. It is known offline too, until the session expires. */
export const useAccount = (): Account | null => useSession(({ account }) => account);

export const useHasLostSession = (): boolean => useSession(({ awaitedId }) => awaitedId !== null);

/** Differs from one sign-in to the next, and is null for a visitor. */
export const currentSession = (): number | null => useSession.getState().account && signInCount;

export const currentAccountId = (): string | undefined => useSession.getState().account?.id;

/** What waited for another account is wiped, apart from the state under `sparedKey`. */
export async function beginSession(
  { account, token, lifetimeMs }: SignedIn,
  sparedKey?: string,
): Promise<void> {
  const owners = [useSession.getState(), await storedSession()].map(ownerOf);
  if (owners.some((id) => id !== null && id !== account.id)) await forgetSession(sparedKey);
  await keepToken(token);
  signInCount++;
  restoreAnswers?.();
  restoreAnswers = undefined;
  useSession.setState({ account, expiresAt: Date.now() + lifetimeMs, awaitedId: null });
  refresh();
}

/** For a session that ended by itself: what the server said goes, and what the person typed waits for them. */
export async function loseSession(): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  restoreAnswers = copyAnswers();
  useSession.setState({ account: null, expiresAt: 0, awaitedId: account.id });
  await keepToken(null);
  await dropAnswers();
}

/** Leaves nothing of this person on the device. */
export async function forgetSession(sparedKey?: string): Promise<void> {
  restoreAnswers = undefined;
  await Promise.all([
    wipePersonalState(sparedKey),
    owedSignOut.getState().isOwed ? Promise.resolve() : keepToken(null),
  ]);
  await dropAnswers();
}

/** For an account that the server has just sent, which shows that the session is in use. */
export function rememberAccount(account: Account): void {
  const known = useSession.getState().account;
  if (known?.id === account.id) useSession.setState({ account, expiresAt: Date.now() + SESSION_LIFETIME_MS });
  // Browser tabs share one cookie, so another tab may have signed somebody else in.
  else if (known) void forgetSession();
}

export async function restoreSession(): Promise<void> {
  await Promise.all([useSession.restored, owedSignOut.restored]);
  const { account, expiresAt } = useSession.getState();
  if (account && expiresAt <= Date.now()) await loseSession();
  // The iOS keychain outlives the app, so a fresh install may find the last person's token.
  if (!account && !owedSignOut.getState().isOwed) await keepToken(null);
}
