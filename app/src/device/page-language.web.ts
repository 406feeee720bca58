import type { Language } from '@butcher/core/locales/text';

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
