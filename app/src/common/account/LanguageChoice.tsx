import { accountText, LANGUAGE_NAMES } from '@butcher/core/locales/common/account';
import { LANGUAGES } from '@butcher/core/locales/text';
import type { ReactNode } from 'react';
import { chooseLanguage, useLanguage, useText } from '../../device/language';
import { Choices } from '../../ui/Choices';
import { Card } from '../../ui/layout';
import { Heading } from '../../ui/Text';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice(): ReactNode {
  const say = useText(accountText);
  return (
    <Card>
      <Heading>{say.language}</Heading>
      <Choices
        label={say.language}
        hideLabel
        options={OPTIONS}
        value={useLanguage()}
        onChange={chooseLanguage}
      />
    </Card>
  );
}
