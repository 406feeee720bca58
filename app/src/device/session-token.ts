import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

// iOS may start the app while the phone is locked, and a backup must not carry a session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const KEEP_SESSION_IN: 'token' | 'cookie' = 'token';

let token: string | null | undefined;

export function getToken(): string | null {
  try {
    if (token === undefined) token = SecureStore.getItem(KEY, OPTIONS);
    return token;
  } catch {
    // Android's keystore can lose its key. Signing in again must still be possible.
    return null;
  }
}

export async function keepToken(fresh: string | null): Promise<void> {
  token = fresh;
  await (fresh ? SecureStore.setItemAsync(KEY, fresh, OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS));
}
