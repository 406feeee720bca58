import { shopHomeText } from '@butcher/core/locales/butcher/shop-home';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { rememberAccount, useAccount } from '../../api/session';
import { useText } from '../../device/language';
import { goHome, homeOf } from '../../navigation/navigator';
import { chooseWorkplace, useWorkplace } from '../../navigation/workplace';
import { Choices } from '../../ui/Choices';
import { ConfirmButton } from '../../ui/confirm';
import { Card, Ruled } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Failure, Loaded } from '../../ui/states';
import { BlockedCustomersLink } from '../blocking/BlockedCustomersLink';
import { HandoverSwitch } from './HandoverSwitch';
import { PauseSwitch } from './PauseSwitch';
import { RingTest } from './RingTest';
import { SetUpList } from './SetUpList';
import { ShopStatusNotice } from './ShopStatusNotice';
import { useStanding } from './use-standing';

const LINKS = [
  { screen: 'Takings', glyph: ChartColumn, forStaff: false },
  { screen: 'Payments', glyph: Landmark, forStaff: false },
  { screen: 'ShopProfile', glyph: Store, forStaff: false },
  { screen: 'OpeningHours', glyph: Clock, forStaff: false },
  { screen: 'Poster', glyph: QrCode, forStaff: true },
  { screen: 'Scale', glyph: ScanBarcode, forStaff: true },
  { screen: 'Staff', glyph: UsersRound, forStaff: false },
  { screen: 'Guide', glyph: BookOpen, forStaff: true },
  { screen: 'CounterAccount', glyph: UserRound, forStaff: true },
] as const;

function LeaveTeam(): ReactNode {
  const question = useText(shopHomeText).leave;
  const { shopId } = useWorkplace();
  const leave = useWrite('leave_shop', {
    onSuccess(account) {
      rememberAccount(account);
      goHome(homeOf(account));
    },
  });
  return (
    <>
      <Failure error={leave.error} />
      <ConfirmButton
        label={question.confirm}
        look="danger"
        question={question}
        busy={leave.isPending}
        onPress={() => leave.mutate({ shopId })}
      />
    </>
  );
}

export function ShopHomeScreen(): ReactNode {
  const say = useText(shopHomeText);
  const navigation = useNavigation();
  const { shopId, name, role } = useWorkplace();
  const memberships = useAccount()?.memberships ?? [];
  const reading = useStanding();
  const isOwner = role === 'owner';
  return (
    <Screen title={name || say.unnamed}>
      {memberships.length > 1 && (
        <Choices
          label={say.myShops}
          options={memberships.map((each) => ({ value: each.shopId, label: each.name || say.unnamed }))}
          value={shopId}
          onChange={chooseWorkplace}
        />
      )}
      <ShopStatusNotice besideRemedies />
      <Loaded reading={reading}>
        {(standing) => (
          <>
            {isOwner && <SetUpList standing={standing} />}
            {standing.status === 'approved' && <PauseSwitch paused={standing.paused} />}
          </>
        )}
      </Loaded>
      <Card gap="xs">
        <Ruled>
          {LINKS.filter(({ forStaff }) => isOwner || forStaff).map(({ screen, glyph }) => (
            <LinkRow
              key={screen}
              glyph={glyph}
              label={say.links[screen]}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
          <RingTest />
        </Ruled>
      </Card>
      {isOwner && <HandoverSwitch />}
      <BlockedCustomersLink />
      {!isOwner && <LeaveTeam />}
    </Screen>
  );
}
