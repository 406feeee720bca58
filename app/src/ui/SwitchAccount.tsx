import { accountText } from '@butcher/core/locales/common/account';
import { basicText } from '@butcher/core/locales/common/basics';
import type { ReactNode } from 'react';
import { signOut } from '../api/call';
import { useHasUnsent } from '../api/outbox';
import { useAccount } from '../api/session';
import { useText } from '../device/language';
import { Button, type ButtonProps } from './Button';
import { ConfirmButton } from './confirm';
import { Text } from './Text';

/** Asks first where something typed has not left the device. */
export function SwitchAccountButton(): ReactNode {
  const { signOutUnsent } = useText(accountText);
  const button: ButtonProps = {
    label: useText(basicText).otherAccount.action,
    look: 'outline',
    writes: true,
    onPress: () => void signOut(),
  };
  return useHasUnsent() ? <ConfirmButton {...button} question={signOutUnsent} /> : <Button {...button} />;
}

/** For a link that may be meant for another account. Sign-in then stands at the same address. */
export function SwitchAccount(): ReactNode {
  const say = useText(basicText).otherAccount;
  const account = useAccount();
  if (!account) return null;
  return (
    <>
      <Text color="muted" centered>
        {say.text(account.email)}
      </Text>
      <SwitchAccountButton />
    </>
  );
}
