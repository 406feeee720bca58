import { boardText } from '@butcher/core/locales/butcher/board';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { boardQuery } from '../../api/board';
import { NotificationsButton } from '../../common/notifications/NotificationsButton';
import { useNeedsTapForSound } from '../../device/chime';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button, IconButton, type ButtonProps } from '../../ui/Button';
import { useIsTablet } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { NextSetUpStep, SetUpList } from '../shop/SetUpList';
import { ShopStatusNotice } from '../shop/ShopStatusNotice';
import { useStanding } from '../shop/use-standing';
import { BoardOrders } from './BoardOrders';

export function BoardScreen(): ReactNode {
  const say = useText(boardText);
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const needsTapForSound = useNeedsTapForSound();
  const { shopId, role } = useWorkplace();
  const reading = useQuery(boardQuery(shopId));
  const standing = useStanding().data;

  // A shop that has yet to open gets what is left to do, not four empty columns.
  if (role === 'owner' && standing?.status === 'pending' && !reading.data?.orders.length) {
    const [step] = standing.stepsLeft;
    return (
      <Screen title={say.welcome} footer={step && <NextSetUpStep step={step} />}>
        <ShopStatusNotice besideRemedies />
        <SetUpList standing={standing} />
      </Screen>
    );
  }

  // A new order for next week is far down its column, and it rings until it is opened.
  const unseen = reading.data?.orders.filter((order) => !order.seen) ?? [];
  const [firstUnseen] = unseen;
  const seeNew = firstUnseen && (
    <Button
      label={say.seeNew(unseen.length)}
      glyph={BellRing}
      onPress={() => navigation.navigate('CounterOrder', { orderId: firstUnseen.id })}
    />
  );
  const cuttingList = {
    label: say.cuttingList,
    glyph: Scissors,
    onPress: () => navigation.navigate('CuttingList'),
  } satisfies ButtonProps;
  const actions = (
    <>
      {isTablet ? <Button {...cuttingList} look="quiet" /> : <IconButton {...cuttingList} />}
      <NotificationsButton />
    </>
  );
  return (
    <Screen title={say.title} actions={actions} footer={!isTablet && seeNew} wide scrolls={false}>
      <Loaded reading={reading}>{(board) => <BoardOrders board={board} besideSearch={seeNew} />}</Loaded>
      {/* Last, so that nothing moves under the finger that makes it go. */}
      {needsTapForSound && <Notice tone="warn" glyph={BellRing} text={say.tapForSound} />}
    </Screen>
  );
}
