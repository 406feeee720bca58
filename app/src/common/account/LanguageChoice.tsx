import { accountText, LANGUAGE_NAMES } from '@butcher/core/locales/common/account';
import { LANGUAGES, type Language } from '@butcher/core/locales/text';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { useAccount } from '../../api/session';
import { chooseLanguage, useLanguage, useText } from '../../device/language';
import { Choices } from '../../ui/Choices';
import { Card } from '../../ui/layout';
import { Failure } from '../../ui/states';
import { Heading } from '../../ui/Text';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice(): ReactNode {
  const say = useText(accountText);
  const account = useAccount();
  const save = useWrite('set_language', {
    scope: { id: 'language' },
    onSuccess: (_, { language }) => chooseLanguage(language),
  });
  const choose = (language: Language): void =>
    account ? save.mutate({ language }) : chooseLanguage(language);
  return (
    <Card>
      <Heading>{say.language}</Heading>
      <Choices label={say.language} hideLabel options={OPTIONS} value={useLanguage()} onChange={choose} />
      <Failure error={save.error} />
    </Card>
  );
}
