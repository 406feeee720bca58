import { openBrowserAsync } from 'expo-web-browser';

export const COMES_FROM: 'phone' | 'browser' = 'phone';

/** In the system's browser, since a provider's onboarding refuses to run in a WebView. */
export const openOnboarding = (url: string): Promise<unknown> => openBrowserAsync(url);
