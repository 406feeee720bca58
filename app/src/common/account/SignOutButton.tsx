import { accountText } from '@butcher/core/locales/common/account';
import type { ReactNode } from 'react';
import { signOut } from '../../api/call';
import { useIsOnline } from '../../api/connection';
import { useHasUnsent } from '../../api/outbox';
import { useText } from '../../device/language';
import { goHome } from '../../navigation/navigator';
import { Button, type ButtonProps } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';

/** Asks first where something typed may not have left the device. */
export function SignOutButton(): ReactNode {
  const say = useText(accountText);
  const isOnline = useIsOnline();
  const isAllSent = !useHasUnsent() && isOnline;
  const button: ButtonProps = {
    label: say.signOut,
    look: 'outline',
    writes: false,
    onPress: () => void signOut().then(() => goHome('Customer')),
  };
  return isAllSent ? <Button {...button} /> : <ConfirmButton {...button} question={say.signOutUnsent} />;
}
