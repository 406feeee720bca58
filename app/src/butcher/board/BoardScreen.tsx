import { boardText } from '@butcher/core/locales/board';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useNeedsTapForSound } from '../../device/chime';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { NotificationsButton } from '../../notifications/NotificationsButton';
import { Button, IconButton, type ButtonProps } from '../../ui/Button';
import { Row, Stack, useIsTablet } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { ShopStatusNotice } from '../shop/ShopStatusNotice';
import { Columns } from './Columns';
import { FoundOrders } from './FoundOrders';

export function BoardScreen(): ReactNode {
  const say = useText(boardText);
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { shopId } = useWorkplace();
  const reading = useRead('get_board', { shopId }, { live: true, kept: true });
  const [query, setQuery] = useState('');
  const unseen = reading.data?.orders.filter((order) => !order.seen) ?? [];
  const [firstUnseen] = unseen;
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
    <Screen title={say.title} actions={actions} wide scrolls={false}>
      <Stack fill style={{ paddingHorizontal: space.l }}>
        <ShopStatusNotice />
        <Row wrap gap="s">
          <Stack basis={300}>
            <SearchField label={say.search} value={query} onChangeText={setQuery} />
          </Stack>
          {/* A new order for next week is far down its column, and it rings until it is opened. */}
          {firstUnseen && (
            <Stack basis={300}>
              <Button
                label={say.seeNew(unseen.length)}
                glyph={BellRing}
                onPress={() => navigation.navigate('CounterOrder', { orderId: firstUnseen.id })}
              />
            </Stack>
          )}
        </Row>
        {query.trim() ? (
          <FoundOrders shopId={shopId} query={query} />
        ) : (
          <Loaded reading={reading}>{(board) => <Columns board={board} />}</Loaded>
        )}
        {useNeedsTapForSound() && <Notice tone="warn" glyph={BellRing} text={say.tapForSound} />}
      </Stack>
    </Screen>
  );
}
