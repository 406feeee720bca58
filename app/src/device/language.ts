import { formats, type Formats } from '@butcher/core/locales/formats';
import { LANGUAGES, type Language, type Translated } from '@butcher/core/locales/text';
import { getLocales } from 'expo-localization';
import * as v from 'valibot';
import { createStoredState } from './stored-state';

const deviceLanguage: Language =
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ??
  'fr';

const useChoice = createStoredState('language', v.object({ chosen: v.nullable(v.picklist(LANGUAGES)) }), {
  chosen: null,
});

export const languageRestored = useChoice.restored;

export const chooseLanguage = (chosen: Language): void => useChoice.setState({ chosen });

export const useLanguage = (): Language => useChoice(({ chosen }) => chosen ?? deviceLanguage);

export const useText = <Text>(text: Translated<Text>): Text => text[useLanguage()];

export const useFormats = (): Formats => useText(formats);
