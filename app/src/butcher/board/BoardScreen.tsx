import { boardText } from '@butcher/core/locales/butcher/board';
import { ordersOfConcern } from '@butcher/core/rules/board';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { boardQuery } from '../../api/board';
import { NotificationsButton } from '../../common/notifications/NotificationsButton';
import { useNeedsTapForSound } from '../../device/chime';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button, IconButton, type ButtonProps } from '../../ui/Button';
import { HeaderButton } from '../../ui/HeaderButton';
import { useIsNarrow, useIsTablet } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { useTheme } from '../../ui/theme';
import { NextSetUpStep, SetUpList } from '../shop/SetUpList';
import { ShopStatusNotice } from '../shop/ShopStatusNotice';
import { useStanding } from '../shop/use-standing';
import { BoardOrders } from './BoardOrders';

export function BoardScreen(): ReactNode {
  const say = useText(boardText);
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const isNarrow = useIsNarrow();
  const { colors } = useTheme();
  const needsTapForSound = useNeedsTapForSound();
  const { shopId, role } = useWorkplace();
  const reading = useQuery(boardQuery(shopId));
  const standing = useStanding().data;

  // A shop that has yet to open gets what is left to do, not an empty board.
  if (role === 'owner' && standing?.status === 'pending' && !reading.data?.orders.length) {
    const [step] = standing.stepsLeft;
    return (
      <Screen title={say.welcome} footer={step && <NextSetUpStep step={step} />}>
        <ShopStatusNotice besideRemedies />
        <SetUpList standing={standing} />
      </Screen>
    );
  }

  const newOrder = {
    label: say.newOrder,
    glyph: Plus,
    onPress: () => navigation.navigate('TakeOrder'),
  } satisfies ButtonProps;
  const actions = (
    <>
      {isTablet && <Button {...newOrder} look="quiet" />}
      <HeaderButton
        label={say.cuttingList}
        glyph={Scissors}
        onPress={() => navigation.navigate('CuttingList')}
      />
      <NotificationsButton />
    </>
  );
  const isRinging = reading.data !== undefined && ordersOfConcern('unseen', reading.data).length > 0;
  // On the smallest phones, a footer would leave a ringing board no room for one order.
  const besideSearch = isNarrow && (
    <IconButton {...newOrder} color="onAccent" style={{ backgroundColor: colors.accent }} />
  );
  const footer = !isTablet && !isNarrow && <Button {...newOrder} look={isRinging ? 'outline' : 'main'} />;
  return (
    <Screen title={say.title} actions={actions} footer={footer} wide scrolls={false}>
      <Loaded reading={reading}>
        {(board) => <BoardOrders board={board} besideSearch={besideSearch} />}
      </Loaded>
      {/* Last, so that nothing moves under the finger that makes it go. */}
      {needsTapForSound && <Notice tone="warn" glyph={BellRing} text={say.tapForSound} />}
    </Screen>
  );
}
