// The server sets an HttpOnly cookie, so the page never holds the token.
export const KEEP_SESSION_IN: 'token' | 'cookie' = 'cookie';

export const getToken = (): string | null => null;

export const keepToken = (): Promise<void> => Promise.resolve();
