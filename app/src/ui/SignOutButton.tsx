import { accountText } from '@butcher/core/locales/common/account';
import { useState, type ReactNode } from 'react';
import { signOut } from '../api/call';
import { useIsOnline } from '../api/connection';
import { hasUnsent } from '../api/outbox';
import { useText } from '../device/language';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './confirm';

/** Asks first where something typed may not have left the device. */
export function SignOutButton({
  onSignedOut,
  ...button
}: Omit<ButtonProps, 'onPress'> & { onSignedOut?: () => void }): ReactNode {
  const { signOutUnsent } = useText(accountText);
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);
  const leave = (): void => void signOut().then(onSignedOut);

  async function leaveOrAsk(): Promise<void> {
    if (isOnline && !(await hasUnsent())) leave();
    else setAsking(true);
  }

  return (
    <>
      <Button look="outline" {...button} onPress={() => void leaveOrAsk()} />
      {isAsking && (
        <ConfirmSheet question={signOutUnsent} onConfirm={leave} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
