import { formats, type Formats } from '@butcher/core/locales/formats';
import { LANGUAGES, type Language, type Translated } from '@butcher/core/locales/text';
import { getLocales } from 'expo-localization';
import * as v from 'valibot';
import { create } from 'zustand';
import { createStoredState } from './stored-state';

const deviceLanguage: Language =
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ??
  'fr';

const useChoice = createStoredState('language', v.object({ chosen: v.nullable(v.picklist(LANGUAGES)) }), {
  chosen: null,
});

export const languageRestored = useChoice.restored;

export const chooseLanguage = (chosen: Language): void => useChoice.setState({ chosen });

export const useIsLanguageChosen = (): boolean => useChoice(({ chosen }) => chosen !== null);

const useAccountChoice = create<Language | null>(() => null);

export const followAccountLanguage = (chosen: Language | null): void =>
  useAccountChoice.setState(chosen, true);

/** The one chosen for the account, else the one chosen on this device, else the device's own. */
export function useLanguage(): Language {
  const onDevice = useChoice(({ chosen }) => chosen ?? deviceLanguage);
  return useAccountChoice() ?? onDevice;
}

export const useText = <Text>(text: Translated<Text>): Text => text[useLanguage()];

export const useFormats = (): Formats => useText(formats);
