import { signInText } from '@butcher/core/locales/common/sign-in';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import type { PasskeyObstacle } from '../../device/passkeys';
import { Notice } from '../../ui/Notice';

/** Somebody who backed out knows why nothing happened. */
export function PasskeyNotice({ obstacle }: { obstacle: PasskeyObstacle | null | undefined }): ReactNode {
  const say = useText(signInText).passkeyObstacles;
  return obstacle && obstacle !== 'cancelled' && <Notice tone="warn" isResult text={say[obstacle]} />;
}
