import { pushSettingText } from '@butcher/core/locales/common/push-setting';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connection';
import { useWrite } from '../../api/hooks';
import { rememberAccount, useAccount } from '../../api/session';
import { useText } from '../../device/language';
import { push } from '../../device/push';
import { Stack } from '../../ui/layout';
import { Failure } from '../../ui/states';
import { Toggle } from '../../ui/Toggle';
import { PushPermissionNotice } from './PushPermissionNotice';

export function NotificationSetting(): ReactNode {
  const say = useText(pushSettingText);
  const isEnabled = useAccount()?.pushEnabled ?? false;
  const isOnline = useIsOnline();
  const saving = useWrite('set_push_enabled', { scope: { id: 'push' }, onSuccess: rememberAccount });
  return (
    <Stack gap="s">
      <Toggle
        label={say.label}
        detail={push ? say.detail : say.inBrowser}
        value={saving.isPending ? saving.variables.pushEnabled : isEnabled}
        disabled={!isOnline}
        onChange={(pushEnabled) => saving.mutate({ pushEnabled })}
      />
      <Failure error={saving.error} />
      <PushPermissionNotice />
    </Stack>
  );
}
