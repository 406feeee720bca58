import type { Account } from '@butcher/core/contract/sign-in';
import { accountText } from '@butcher/core/locales/common/account';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { goHome } from '../../navigation/navigator';
import { Button } from '../../ui/Button';
import { ForAccount } from '../../ui/ForAccount';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SignOutButton } from '../../ui/SignOutButton';
import { SavedCards } from '../cards/SavedCards';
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
      <SavedCards />
      <AboutService />
      <SignOutButton label={say.signOut} onSignedOut={() => goHome('Customer')} />
      <Button label={say.deleteAccount} look="danger" onPress={() => navigation.navigate('DeleteAccount')} />
    </Screen>
  );
}

export function AccountScreen(): ReactNode {
  return (
    <ForAccount
      otherwise={(isInterrupting) => (
        <SignIn leadsHome={!isInterrupting}>
          <LanguageChoice />
          <AboutService />
        </SignIn>
      )}
    >
      {(account) => <OwnAccount account={account} />}
    </ForAccount>
  );
}
