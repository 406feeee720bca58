import { catalogText } from '@butcher/core/locales/common/catalog';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { SECTIONS, type Section } from '@butcher/core/rules/catalog';
import { matcherFor } from '@butcher/core/rules/search';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { Item } from '../../common/catalog/items';
import { useText } from '../../device/language';
import { Stack } from '../../ui/layout';
import { SCREEN_LIST } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Segments } from '../../ui/Segments';
import { Empty } from '../../ui/states';
import { space, useTheme } from '../../ui/theme';
import { ItemRow } from './ItemRow';

/** Large text wraps the tabs. Taller than this they scroll away, or they would hide the products. */
const TALLEST_PINNED_TABS = 72;

interface ShelvesProps {
  items: Item[];
  today: string;
  onChange: (item: Item, quantity: number) => void;
  /** Stands above the search field. */
  children: ReactNode;
}

/** A shop's products: one section under tabs that stay in sight, or whatever a search finds. */
export function Shelves({ items, today, onChange, children }: ShelvesProps): ReactNode {
  const say = useText(storefrontText);
  const { sections } = useText(catalogText);
  const { colors } = useTheme();
  const list = useRef<FlatList<ReactElement>>(null);
  const offsets = useRef({ tabs: 0, scrolled: 0 });
  const [pinsTabs, setPinsTabs] = useState(true);
  const [query, setQuery] = useState('');
  const [section, setSection] = useState<Section>(
    () => SECTIONS.find((each) => items.some((item) => item.section === each)) ?? 'everyday',
  );

  const isSearching = query.trim() !== '';
  const matches = matcherFor(query);
  const rows = items
    .filter((item) =>
      isSearching ? matches(`${item.label} ${item.description ?? ''}`) : item.section === section,
    )
    .map((item) => <ItemRow key={item.id} item={item} today={today} onChange={onChange} />);

  function showFromItsTop(next: Section): void {
    setSection(next);
    const { tabs, scrolled } = offsets.current;
    list.current?.scrollToOffset({ offset: Math.min(tabs, scrolled), animated: false });
  }

  const tabs = (
    <View
      key="tabs"
      style={{ backgroundColor: colors.paper }}
      onLayout={({ nativeEvent }) => setPinsTabs(nativeEvent.layout.height <= TALLEST_PINNED_TABS)}
    >
      {!isSearching && (
        <Segments
          label={say.sections}
          options={SECTIONS.map((value) => ({ value, label: sections[value] }))}
          value={section}
          onChange={showFromItsTop}
        />
      )}
    </View>
  );
  const nothing = (
    <Empty
      key="nothing"
      glyph={Search}
      title={isSearching ? say.nothingFound : say.emptySection}
      text={say.askInstead}
    />
  );

  return (
    <FlatList
      {...SCREEN_LIST}
      ref={list}
      contentContainerStyle={[SCREEN_LIST.contentContainerStyle, { paddingTop: 0 }]}
      data={[tabs, ...(rows.length > 0 ? rows : [nothing])]}
      keyExtractor={(row) => String(row.key)}
      renderItem={({ item }) => item}
      // The list's header counts as its first row.
      stickyHeaderIndices={pinsTabs ? [1] : []}
      onScroll={({ nativeEvent }) => void (offsets.current.scrolled = nativeEvent.contentOffset.y)}
      ListHeaderComponent={
        <Stack
          style={{ paddingTop: space.m }}
          onLayout={({ nativeEvent }) => void (offsets.current.tabs = nativeEvent.layout.height)}
        >
          {children}
          <SearchField label={say.search} value={query} onChangeText={setQuery} />
        </Stack>
      }
    />
  );
}
