import { invitationText } from '@butcher/core/locales/common/invitations';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useAccount } from '../../api/session';
import { useText } from '../../device/language';
import { goHome, homeOf } from '../../navigation/navigator';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded } from '../../ui/states';
import { SwitchAccountButton } from '../../ui/SwitchAccount';
import { Invitations } from './Invitations';

/** Where an invitation's e-mail leads. */
export function InvitationScreen(): ReactNode {
  const say = useText(invitationText);
  const account = useAccount();
  return (
    <Screen title={say.title}>
      <Loaded reading={useRead('list_invitations', {})}>
        {({ invitations }) =>
          invitations.length > 0 ? (
            <Invitations />
          ) : (
            <Empty glyph={MailOpen} title={say.none} text={say.noneFor(account?.email ?? '')}>
              <SwitchAccountButton />
              <Button label={say.goOn} onPress={() => goHome(homeOf(account))} />
            </Empty>
          )
        }
      </Loaded>
    </Screen>
  );
}
