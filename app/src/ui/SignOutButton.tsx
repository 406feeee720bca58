import { accountText } from '@butcher/core/locales/common/account';
import { useState, type ReactNode } from 'react';
import { signOut } from '../api/call';
import { useIsOnline } from '../api/connection';
import { unsentKinds } from '../api/outbox';
import { useText } from '../device/language';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './confirm';

/** Asks first if something has not left the device, which it names, or if there is no network to sign in again. */
export function SignOutButton({
  onSignedOut,
  ...button
}: Omit<ButtonProps, 'onPress'> & { onSignedOut?: () => void }): ReactNode {
  const { signOut: confirm, signOutQuestion: say } = useText(accountText);
  const isOnline = useIsOnline();
  const [warning, setWarning] = useState<string | null>(null);
  const leave = (): void => void signOut().then(onSignedOut);

  async function leaveOrAsk(): Promise<void> {
    const unsent = (await unsentKinds()).map((kind) => `• ${say.unsent[kind]}`);
    if (unsent.length > 0) setWarning([say.willLose, ...unsent].join('\n'));
    else if (!isOnline) setWarning(say.offline);
    else leave();
  }

  return (
    <>
      <Button look="outline" {...button} onPress={() => void leaveOrAsk()} />
      {warning !== null && (
        <ConfirmSheet
          question={{ title: say.title, text: warning, confirm }}
          onConfirm={leave}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
