import type { Board } from '@butcher/core/contract/board';
import type { OrderSummary } from '@butcher/core/contract/orders';
import { boardText } from '@butcher/core/locales/board';
import { isUnpaid } from '@butcher/core/rules/order-states';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useText } from '../../device/language';
import { Row, Stack, useIsTablet } from '../../ui/layout';
import { Segments } from '../../ui/Segments';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { BoardCard } from './BoardCard';

const COLUMNS = {
  requests: ({ state }) => isUnpaid(state),
  toPrepare: ({ state }) => state === 'paid' || state === 'preparing',
  ready: ({ state }) => state === 'ready',
  today: ({ state, slotStart }, today) => slotStart.date === today && !isUnpaid(state),
} satisfies Record<string, (order: OrderSummary, today: string) => boolean>;

type Column = keyof typeof COLUMNS;
const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];

/** By pickup time, as the server sends them, with what has been handed over last. */
const ordersIn = (column: Column, { orders, today }: Board): OrderSummary[] =>
  orders
    .filter((order) => COLUMNS[column](order, today))
    .sort((a, b) => Number(a.state === 'collected') - Number(b.state === 'collected'));

const styles = StyleSheet.create({
  cards: { gap: space.s, paddingBottom: space.l },
  columns: { alignItems: 'stretch' },
});

export function Cards({ orders, today, empty }: Board & { empty: string }): ReactNode {
  return (
    <FlatList
      data={orders}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.cards}
      renderItem={({ item }) => <BoardCard order={item} today={today} />}
      ListEmptyComponent={<Text color="muted">{empty}</Text>}
    />
  );
}

/** Side by side on a tablet, and one at a time on a phone. */
export function Columns({ board }: { board: Board }): ReactNode {
  const say = useText(boardText);
  const [shown, show] = useState<Column>('toPrepare');
  const cardsOf = (column: Column): ReactNode => (
    <Cards
      key={column}
      orders={ordersIn(column, board)}
      today={board.today}
      empty={say.columns[column].empty}
    />
  );

  if (useIsTablet()) {
    return (
      <Row fill gap="l" style={styles.columns}>
        {COLUMN_NAMES.map((column) => (
          <Stack key={column} fill gap="s" role="group" aria-label={say.columns[column].name}>
            <Heading>
              {say.columns[column].name} · {ordersIn(column, board).length}
            </Heading>
            {cardsOf(column)}
          </Stack>
        ))}
      </Row>
    );
  }
  const options = COLUMN_NAMES.map((value) => ({
    value,
    label: say.columns[value].short,
    count: ordersIn(value, board).length,
  }));
  return (
    <Stack fill>
      <Segments label={say.title} options={options} value={shown} onChange={show} />
      {cardsOf(shown)}
    </Stack>
  );
}
