import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

export const KEEP_SESSION_IN: 'token' | 'cookie' = 'token';

let token: string | null | undefined;

export function getToken(): string | null {
  if (token === undefined) token = SecureStore.getItem(KEY);
  return token;
}

export async function keepToken(fresh: string | null): Promise<void> {
  token = fresh;
  await (fresh ? SecureStore.setItemAsync(KEY, fresh) : SecureStore.deleteItemAsync(KEY));
}
