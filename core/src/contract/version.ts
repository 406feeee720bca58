/** What the stores show. Every call names it, so that a server can turn away an app that is too old. */
export const APP_VERSION = '1.1.0';

export const VERSION_HEADER = 'app-version';
