import type { Board } from '@butcher/core/contract/board';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { BoardCard } from './BoardCard';

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.xs },
  content: { paddingBottom: space.m },
  cell: { padding: space.xs },
});

interface CardsProps extends Board {
  empty: string;
  across?: number;
  /** Scrolls away with the cards. */
  header?: ReactElement;
}

export function Cards({ orders, today, empty, across = 1, header }: CardsProps): ReactNode {
  return (
    <FlatList
      key={across}
      data={orders}
      numColumns={across}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / across}%` }]}>
          <BoardCard order={item} today={today} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListEmptyComponent={
        <Text color="muted" style={styles.cell}>
          {empty}
        </Text>
      }
    />
  );
}
