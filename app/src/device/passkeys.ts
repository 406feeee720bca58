import { create, get, isSupported } from 'react-native-passkeys';

export const hasPasskeys = (): boolean => isSupported();

/** iOS tells by an error's code, Android by its message and a browser by its name. */
const SIGNS = [
  ['cancelled', /User_?Cancelled|NotAllowedError|AbortError/i],
  ['noBiometrics', /ERR_BIOMETRIC/],
  ['noneHere', /NoCredentials/],
  ['alreadyHere', /InvalidStateError/],
  ['unsupported', /Not_?Supported|Not_?Configured/i],
] as const;

/** Why the device gave no passkey. */
export type PasskeyObstacle = (typeof SIGNS)[number][0] | 'failed';

type Credential = { id: string } | null;

const orObstacle = (asking: Promise<Credential>): Promise<NonNullable<Credential> | PasskeyObstacle> =>
  asking.then(
    (credential) => credential ?? 'cancelled',
    (error: unknown) => {
      const { name, code, message } = error as Error & { code?: string };
      return SIGNS.find(([, sign]) => sign.test([name, code, message].join()))?.[0] ?? 'failed';
    },
  );

export const createPasskey = (options: unknown): ReturnType<typeof orObstacle> =>
  orObstacle(create(options as Parameters<typeof create>[0]));

export const signWithPasskey = (options: unknown): ReturnType<typeof orObstacle> =>
  orObstacle(get(options as Parameters<typeof get>[0]));
