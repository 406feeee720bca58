import { create, get, isSupported } from 'react-native-passkeys';

export const hasPasskeys = (): boolean => isSupported();

/** Both give null when the person backs out or the device has no passkey to offer. */
export const createPasskey = (options: unknown): Promise<{ id: string } | null> =>
  create(options as Parameters<typeof create>[0]).catch(() => null);

export const signWithPasskey = (options: unknown): Promise<{ id: string } | null> =>
  get(options as Parameters<typeof get>[0]).catch(() => null);
