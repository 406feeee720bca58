import { basicText } from '@butcher/core/locales/common/basics';
import type { ReactNode } from 'react';
import { useAccount } from '../api/session';
import { useText } from '../device/language';
import { SignOutButton } from './SignOutButton';
import { Text } from './Text';

export function SwitchAccountButton(): ReactNode {
  return <SignOutButton label={useText(basicText).otherAccount.action} writes />;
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
