import { signInText } from '@butcher/core/locales/common/sign-in';
import type { ReactNode } from 'react';
import { useServiceInfo } from '../../api/service-info';
import { useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { openLink } from '../../ui/other-apps';
import { Text } from '../../ui/Text';

/** What a new account agrees to. It stands under the button, which so stays put when this arrives. */
export function Terms(): ReactNode {
  const say = useText(signInText).terms;
  const language = useLanguage();
  const operator = useServiceInfo().data?.operator;
  if (!operator) return null;
  return (
    <Stack gap="none">
      <Text variant="detail">{say.agreement}</Text>
      {(['termsUrl', 'privacyUrl'] as const).map((page) => (
        <Button key={page} label={say[page]} look="link" onPress={() => openLink(operator[page], language)} />
      ))}
    </Stack>
  );
}
