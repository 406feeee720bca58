import type { OrderWithProduct } from '@butcher/core/contract/board';
import type { OrderSummary } from '@butcher/core/contract/orders';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SCREEN_SCROLLING } from '../../ui/scroll-views';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { BoardCard, type CardContext } from './BoardCard';
import { BuyerCard } from './BuyerCard';

const styles = StyleSheet.create({
  // Wider than its cards, since it clips a header that reaches into the margins.
  list: { marginHorizontal: -space.m },
  content: { paddingHorizontal: space.s },
  cell: { padding: space.xs },
});

export interface Listing extends Pick<CardContext, 'date' | 'isGrouped'> {
  orders: (OrderSummary | OrderWithProduct)[];
  empty: string | ReactElement;
  /** Scrolls away with the cards. */
  header?: ReactElement;
}

export function Cards({
  orders,
  empty,
  header,
  across,
  ...context
}: Listing & CardContext & { across: number }): ReactNode {
  return (
    <FlatList
      key={across}
      {...SCREEN_SCROLLING}
      data={orders}
      numColumns={across}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / across}%` }]}>
          {'handedOver' in item ? <BuyerCard order={item} /> : <BoardCard order={item} {...context} />}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListEmptyComponent={
        typeof empty === 'string' ? (
          <Text color="muted" style={styles.cell}>
            {empty}
          </Text>
        ) : (
          empty
        )
      }
    />
  );
}
