import { boardText } from '@butcher/core/locales/butcher/board';
import { shareLanes, type Group } from '@butcher/core/rules/board';
import { sum } from '@butcher/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../device/language';
import { Row, Stack } from '../../ui/layout';
import { Heading } from '../../ui/Text';
import { Cards } from './Cards';
import type { BoardDay } from './days';
import { useCardRoom } from './use-card-room';

/** Up to this many orders, a column has room for full cards. */
const FEW = 3;

const styles = StyleSheet.create({
  columns: { alignItems: 'stretch' },
  group: { flexShrink: 1 },
});

/** A day's groups side by side, each as wide as its orders call for. */
export function Columns({ day, laneCount }: { day: BoardDay; laneCount: number }): ReactNode {
  const say = useText(boardText);
  const roomAmong = useCardRoom();
  const { groups, date, today } = day;
  const countOf = (column: Group[]): number => sum(column.map((group) => groups[group].length));
  const shorter = groups.toPrepare.length < groups.ready.length ? 'toPrepare' : 'ready';
  // A lone request would leave most of a column empty.
  const sharesColumn = groups.requests.length <= 1 || groups[shorter].length === 0;
  const shared: Group[] = groups.requests.length > 0 ? ['requests', shorter] : [shorter, 'requests'];
  const columns: Group[][] = sharesColumn
    ? (['toPrepare', 'ready'] as const).map((group) => (group === shorter ? shared : [group]))
    : [['requests'], ['toPrepare'], ['ready']];
  const isCompact = columns.some((column) => countOf(column) > FEW);
  const lanes = shareLanes(columns.map(countOf), isCompact ? laneCount : columns.length);
  const rowsOf = (column: Group[], across = 1): number =>
    sum(column.map((group) => Math.ceil(groups[group].length / across)));

  return (
    <Row fill gap="xl" style={styles.columns}>
      {columns.map((column, index) => (
        <Stack key={column.join()} gap="s" style={{ flex: lanes[index] }}>
          {column.map((group) => {
            const { name, empty } = say.groups[group];
            const orders = groups[group];
            return (
              <Stack
                key={group}
                gap="none"
                role="group"
                aria-label={name}
                style={(orders.length > 1 || countOf(column) === orders.length) && styles.group}
              >
                <Heading color={orders.length > 0 ? 'ink' : 'muted'}>
                  {name} · {orders.length}
                </Heading>
                {(orders.length > 0 || !isCompact) && (
                  <Cards
                    {...{ orders, empty, today, date, isCompact }}
                    isGrouped
                    across={lanes[index] ?? 1}
                    room={roomAmong(rowsOf(column, lanes[index]))}
                  />
                )}
              </Stack>
            );
          })}
        </Stack>
      ))}
    </Row>
  );
}
