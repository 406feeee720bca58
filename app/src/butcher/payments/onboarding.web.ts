export const COMES_FROM: 'phone' | 'browser' = 'browser';

/** In this tab, to which the provider comes back: a new one, opened after a wait, would be blocked. */
export const openOnboarding = (url: string): Promise<unknown> => Promise.resolve(location.assign(url));
