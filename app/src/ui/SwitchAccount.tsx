import { basicText } from '@butcher/core/locales/common/basics';
import type { ReactNode } from 'react';
import { signOut } from '../api/call';
import { useAccount } from '../api/session';
import { useText } from '../device/language';
import { Button } from './Button';
import { Text } from './Text';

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
      <Button label={say.action} look="outline" writes onPress={() => void signOut()} />
    </>
  );
}
