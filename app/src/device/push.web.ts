import type { Push } from './push';

/** Expo gives a browser no token. The server then has no device to push to, and writes an e-mail. */
export const push: Push | null = null;

export const useIsPushAllowed = (): boolean | null => null;
