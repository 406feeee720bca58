import type { Account } from '@butcher/core/contract/sign-in';
import { accountText } from '@butcher/core/locales/common/account';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { forgetSession, useAccount } from '../../api/session';
import { useText } from '../../device/language';
import { goHome } from '../../navigation/navigator';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Failure } from '../../ui/states';
import { NotificationSetting } from '../notifications/NotificationSetting';
import { SignIn } from '../sign-in/SignIn';
import { AboutService } from './AboutService';
import { Details } from './Details';
import { Invitations } from './Invitations';
import { LanguageChoice } from './LanguageChoice';
import { OtherSides } from './OtherSides';
import { Passkeys } from './Passkeys';

function OwnAccount({ account }: { account: Account }): ReactNode {
  const say = useText(accountText);
  const navigation = useNavigation();
  const signOut = useWrite('sign_out', { onSuccess: () => forgetSession().then(() => goHome('Customer')) });
  return (
    <Screen title={say.title}>
      <Invitations />
      <Details account={account} />
      <OtherSides memberships={account.memberships} />
      <Card>
        <NotificationSetting />
      </Card>
      <LanguageChoice />
      <Passkeys />
      <AboutService />
      <Failure error={signOut.error} />
      <Button
        label={say.signOut}
        look="outline"
        writes
        busy={signOut.isPending}
        onPress={() => signOut.mutate({})}
      />
      <Button label={say.deleteAccount} look="danger" onPress={() => navigation.navigate('DeleteAccount')} />
    </Screen>
  );
}

export function AccountScreen(): ReactNode {
  const account = useAccount();
  if (account) return <OwnAccount account={account} />;
  return (
    <SignIn leadsHome>
      <LanguageChoice />
      <AboutService />
    </SignIn>
  );
}
