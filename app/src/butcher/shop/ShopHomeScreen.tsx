import { shopHomeText } from '@butcher/core/locales/butcher/shop-home';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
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
import { useRead, useWrite } from '../../api/hooks';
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
import { HandoverSwitch } from './HandoverSwitch';
import { PauseSwitch } from './PauseSwitch';
import { RingTest } from './RingTest';
import { SetUpList } from './SetUpList';
import { ShopStatusNotice } from './ShopStatusNotice';
import { useStanding } from './use-standing';

const GLYPHS = {
  Takings: ChartColumn,
  Payments: Landmark,
  ShopProfile: Store,
  OpeningHours: Clock,
  Staff: UsersRound,
  Poster: QrCode,
  Scale: ScanBarcode,
  BlockedCustomers: Ban,
  Guide: BookOpen,
  CounterAccount: UserRound,
};

function Link({ to }: { to: keyof typeof GLYPHS }): ReactNode {
  const { links } = useText(shopHomeText);
  const navigation = useNavigation();
  return <LinkRow glyph={GLYPHS[to]} label={links[to]} onPress={() => navigation.navigate(to)} />;
}

function Links({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap="xs">
      <Ruled>{children}</Ruled>
    </Card>
  );
}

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
  const { shopId, name, role } = useWorkplace();
  const memberships = useAccount()?.memberships ?? [];
  const reading = useStanding();
  const blocks = useRead('list_blocked_customers', { shopId }, { live: true }).data?.blocks ?? [];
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
      {isOwner && (
        <Links>
          <Link to="Takings" />
          <Link to="Payments" />
          <Link to="ShopProfile" />
          <Link to="OpeningHours" />
          <Link to="Staff" />
        </Links>
      )}
      <Links>
        <Link to="Poster" />
        <Link to="Scale" />
        <RingTest />
        {blocks.length > 0 && <Link to="BlockedCustomers" />}
      </Links>
      {isOwner && <HandoverSwitch />}
      <Links>
        <Link to="Guide" />
        <Link to="CounterAccount" />
      </Links>
      {!isOwner && <LeaveTeam />}
    </Screen>
  );
}
