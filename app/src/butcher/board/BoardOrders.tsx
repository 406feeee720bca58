import type { Board } from '@butcher/core/contract/board';
import { boardText } from '@butcher/core/locales/butcher/board';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useText } from '../../device/language';
import { Row, Stack, useIsTablet } from '../../ui/layout';
import { SearchField } from '../../ui/SearchField';
import { Segments } from '../../ui/Segments';
import { Heading } from '../../ui/Text';
import { space, width } from '../../ui/theme';
import { ShopStatusNotice } from '../shop/ShopStatusNotice';
import { Cards } from './Cards';
import { COLUMN_NAMES, ordersIn, type Column } from './columns';
import { useOrderSearch, type OrderSearch } from './use-order-search';

const styles = StyleSheet.create({
  board: { paddingHorizontal: space.l },
  columns: { alignItems: 'stretch' },
});

interface BoardOrdersProps {
  board: Board;
  /** Shown where there is room for it: on a tablet. */
  besideSearch: ReactNode;
}

interface LayoutProps extends BoardOrdersProps {
  search: OrderSearch;
}

function SideBySide({ board, besideSearch, search: { field, found } }: LayoutProps): ReactNode {
  const { columns } = useText(boardText);
  return (
    <>
      <ShopStatusNotice />
      <Row gap="l">
        <Stack fill>
          <SearchField {...field} />
        </Stack>
        {besideSearch}
      </Row>
      {found ? (
        <Cards {...found} today={board.today} across={COLUMN_NAMES.length} />
      ) : (
        <Row fill gap="l" style={styles.columns}>
          {COLUMN_NAMES.map((column) => {
            const { name, empty } = columns[column];
            const orders = ordersIn(column, board);
            return (
              <Stack key={column} fill gap="xs" role="group" aria-label={name}>
                <Heading>
                  {name} · {orders.length}
                </Heading>
                <Cards orders={orders} today={board.today} empty={empty} />
              </Stack>
            );
          })}
        </Row>
      )}
    </>
  );
}

/** Everything scrolls as one, so that large text never leaves the orders without room. */
function OneAtATime({ board, search: { field, found } }: LayoutProps): ReactNode {
  const say = useText(boardText);
  const [shown, show] = useState<Column>('toPrepare');
  const across = useWindowDimensions().width > width.column ? 2 : 1;
  const options = COLUMN_NAMES.map((value) => ({
    value,
    label: say.columns[value].short,
    count: ordersIn(value, board).length,
  }));
  const header = (
    <Stack gap="s">
      <ShopStatusNotice />
      <SearchField {...field} />
      {!found && <Segments label={say.title} options={options} value={shown} onChange={show} />}
    </Stack>
  );
  const list = found ?? { orders: ordersIn(shown, board), empty: say.columns[shown].empty };
  return <Cards {...list} today={board.today} across={across} header={header} />;
}

export function BoardOrders(props: BoardOrdersProps): ReactNode {
  const search = useOrderSearch(props.board);
  const Layout = useIsTablet() ? SideBySide : OneAtATime;
  return (
    <Stack fill style={styles.board}>
      <Layout {...props} search={search} />
    </Stack>
  );
}
