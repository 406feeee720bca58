import type { Language } from '@butcher/core/locales/text';

/** A phone has no page to label: its screen reader takes the language from the system. */
export const declareLanguage: (language: Language) => void = () => undefined;
