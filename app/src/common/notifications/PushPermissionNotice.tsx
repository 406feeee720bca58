import { pushSettingText } from '@butcher/core/locales/common/push-setting';
import type { ReactNode } from 'react';
import { useAccount } from '../../api/session';
import { useText } from '../../device/language';
import { push, useIsPushAllowed } from '../../device/push';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Shows when the account wants pushes and the phone refuses them. */
export function PushPermissionNotice(): ReactNode {
  const say = useText(pushSettingText);
  const isWanted = useAccount()?.pushEnabled;
  if (useIsPushAllowed() !== false || !isWanted) return null;
  return (
    <Notice text={say.denied}>
      <Button label={say.enable} look="outline" onPress={() => void push?.enable()} />
    </Notice>
  );
}
