import { pushSettingText } from '@butcher/core/locales/common/push-setting';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { push } from '../../device/push';
import { Fact } from '../../ui/rows';
import { PushPermissionNotice } from './PushPermissionNotice';

/** On an open order: how its news will come, where no push can bring it. */
export function NotificationTip(): ReactNode {
  const say = useText(pushSettingText);
  return push ? <PushPermissionNotice /> : <Fact glyph={Mail} text={say.inBrowser} />;
}
