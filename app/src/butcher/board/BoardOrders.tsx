import type { Board } from '@butcher/core/contract/board';
import { boardText } from '@butcher/core/locales/butcher/board';
import { GROUPS, ordersOfConcern, type Concern, type Group } from '@butcher/core/rules/board';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Choices';
import { Row, Stack, useIsTablet } from '../../ui/layout';
import { Segments } from '../../ui/Segments';
import { Heading } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ShopStatusNotice } from '../shop/ShopStatusNotice';
import { UnsentOrders } from '../taking/UnsentOrders';
import { Cards, type Listing } from './Cards';
import { Columns } from './Columns';
import { Concerns } from './Concerns';
import { DayChoice, useBoardDay } from './days';
import { useCardRoom } from './use-card-room';
import { useOrderSearch } from './use-order-search';

const NARROWEST_LANE = 250;
const MOST_LANES = 5;

const styles = StyleSheet.create({
  board: { paddingHorizontal: space.l },
  search: { width: '36%' },
});

export function BoardOrders({ board, besideSearch }: { board: Board; besideSearch: ReactNode }): ReactNode {
  const say = useText(boardText);
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const laneCount = Math.min(Math.floor(width / fontScale / NARROWEST_LANE), MOST_LANES) || 1;
  const roomAmong = useCardRoom();
  const search = useOrderSearch(board);
  const [chosenDate, setChosenDate] = useState<string>();
  const [group, setGroup] = useState<Group>('toPrepare');
  const [concern, setConcern] = useState<Concern>();
  const day = useBoardDay(board, chosenDate);
  const { today, date, groups, pending } = day;

  const concerned = concern ? ordersOfConcern(concern, board) : [];
  // Once the last is dealt with, the day comes back, and stays when another arises.
  if (concern && concerned.length === 0) setConcern(undefined);

  function show(next: Concern | undefined): void {
    search.clear();
    setConcern(next);
  }
  const titled = (title: string, listing: Listing, onClose: () => void): Listing => ({
    ...listing,
    header: (
      <Row spread wrap gap="none">
        <Heading>{title}</Heading>
        <Button label={say.backToDay} look="link" onPress={onClose} />
      </Row>
    ),
  });
  const insteadOfDay =
    search.found ??
    (concern && titled(say.concerns[concern], { orders: concerned, empty: '' }, () => show(undefined)));
  const ofGroup: Listing = {
    orders: groups[group],
    empty: pending ?? say.groups[group].empty,
    date,
    isGrouped: group !== 'pickups',
  };
  const cards = (listing: Listing): ReactNode => (
    <Cards
      {...listing}
      today={today}
      across={laneCount}
      isCompact={laneCount > 1 && listing.orders.length > laneCount}
      room={laneCount > 1 ? roomAmong(Math.ceil(listing.orders.length / laneCount)) : undefined}
    />
  );
  const dayChoice = (
    <DayChoice
      {...day}
      value={insteadOfDay ? undefined : date}
      onChange={(next) => {
        show(undefined);
        setChosenDate(next);
      }}
    />
  );
  const notices = (
    <>
      <ShopStatusNotice />
      <UnsentOrders />
    </>
  );

  function sideBySide(): ReactNode {
    const pickups = date === today ? say.groups.pickups.name : say.groups.pickups.short;
    const listing =
      insteadOfDay ?? (group === 'pickups' && titled(pickups, ofGroup, () => setGroup('toPrepare')));
    return (
      <>
        {notices}
        <Row gap="s">
          <Stack style={styles.search}>{search.bar}</Stack>
          <Stack fill>{dayChoice}</Stack>
          {!pending && (
            <Chip
              label={pickups}
              detail={say.handedOver(
                groups.pickups.filter(({ state }) => state === 'collected').length,
                groups.pickups.length,
              )}
              onPress={() => {
                show(undefined);
                setGroup(group === 'pickups' && !insteadOfDay ? 'toPrepare' : 'pickups');
              }}
            />
          )}
        </Row>
        {search.outcome}
        {listing ? cards(listing) : (pending ?? <Columns key={date} day={day} laneCount={laneCount} />)}
      </>
    );
  }

  /** Everything scrolls as one, so that large text never leaves the orders without room. */
  function oneAtATime(): ReactNode {
    const options = GROUPS.map((value) => ({
      value,
      label: say.groups[value].short,
      count: pending ? undefined : groups[value].length,
    }));
    const header = (
      <Stack gap="s">
        {notices}
        <Row gap="none">
          <Stack fill>{search.bar}</Stack>
          {!search.found && besideSearch}
        </Row>
        {search.outcome}
        {insteadOfDay?.header ?? (
          <>
            {day.days.some((each) => each.date !== today) && dayChoice}
            <Segments label={say.title} options={options} value={group} onChange={setGroup} />
          </>
        )}
      </Stack>
    );
    return cards({ ...(insteadOfDay ?? ofGroup), header });
  }

  return (
    <Stack fill gap="s" style={styles.board}>
      {isTablet ? sideBySide() : oneAtATime()}
      <Concerns board={board} shown={search.found ? undefined : concern} onShow={show} />
    </Stack>
  );
}
