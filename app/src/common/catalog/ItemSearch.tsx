import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { searchAmongItems, type Item } from '@butcher/core/rules/items';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useText } from '../../device/language';
import { SearchField } from '../../ui/SearchField';
import { SHEET_LIST } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface ItemSearchProps {
  items: readonly Item[];
  rowOf: (item: Item) => ReactElement;
}

/** Fills a sheet that does not scroll by itself. */
export function ItemSearch({ items, rowOf }: ItemSearchProps): ReactNode {
  const { search, nothingFound } = useText(storefrontText);
  const [query, setQuery] = useState('');
  const find = useMemo(() => searchAmongItems(items), [items]);
  return (
    <FlatList
      {...SHEET_LIST}
      data={find(query)}
      extraData={rowOf}
      ListHeaderComponent={<SearchField label={search} value={query} onChangeText={setQuery} />}
      ListEmptyComponent={<Text color="muted">{nothingFound}</Text>}
      renderItem={({ item }) => rowOf(item)}
    />
  );
}
