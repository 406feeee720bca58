import { catalogText } from '@butcher/core/locales/common/catalog';
import { storefrontText } from '@butcher/core/locales/customer/storefront';
import { SECTIONS } from '@butcher/core/rules/catalog';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { SCREEN_LIST } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Segments } from '../../ui/Segments';
import { Empty } from '../../ui/states';
import { Heading } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { ItemRow, type ItemActions } from './ItemRow';
import type { Browsing, ShelvesRow } from './use-browsing';

const useStyles = themedStyles(({ colors }) => ({
  list: { paddingTop: 0 },
  grid: { maxWidth: '100%' },
  header: { paddingTop: space.m, paddingBottom: space.xs },
  bar: { paddingTop: space.s, backgroundColor: colors.paper },
  browse: { alignSelf: 'stretch', paddingHorizontal: space.m },
  heading: { paddingTop: space.l },
  cards: { alignItems: 'stretch', paddingTop: space.m },
}));

function Tabs({ browsing }: Pick<ShelvesProps, 'browsing'>): ReactNode {
  const say = useText(storefrontText);
  const { sections } = useText(catalogText);
  return (
    <View onLayout={({ nativeEvent }) => browsing.onTabsHeight(nativeEvent.layout.height)}>
      <Segments
        label={say.sections}
        options={SECTIONS.map((value) => ({ value, label: sections[value] }))}
        // A search goes through every section.
        value={browsing.isSearching ? undefined : browsing.section}
        onChange={browsing.showSection}
      />
    </View>
  );
}

function Bar({ browsing, onBrowse }: Pick<ShelvesProps, 'browsing' | 'onBrowse'>): ReactNode {
  const styles = useStyles();
  const say = useText(storefrontText);
  // Where large text has wrapped the tabs, the words need the icons' room to stay on one line.
  const bare = !browsing.pinsTabs && { glyph: undefined };
  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => browsing.onBarHeight(nativeEvent.layout.height)}>
      <Row gap="s" wrap>
        <Stack basis={140}>
          <SearchField
            label={say.search}
            placeholder={
              browsing.shelves.some(({ family }) => family !== null) ? say.searchInShort : say.search
            }
            value={browsing.query}
            onChangeText={browsing.search}
            {...bare}
          />
        </Stack>
        {onBrowse && (
          <Button
            label={say.browse}
            look="outline"
            glyph={List}
            style={styles.browse}
            onPress={onBrowse}
            {...bare}
          />
        )}
      </Row>
      {browsing.pinsTabs && <Tabs browsing={browsing} />}
    </View>
  );
}

/** After a jump it takes the focus, so that a keyboard or a screen reader goes on from here. */
function FamilyHeading({ text, jump }: { text: string; jump: Browsing['lastJump'] }): ReactNode {
  const ref = useRef<ComponentRef<typeof View> & Pick<HTMLElement, 'focus'>>(null);
  useEffect(() => {
    if (jump) ref.current?.focus({ preventScroll: true });
  }, [jump]);
  return (
    <View ref={ref} tabIndex={-1} style={useStyles().heading}>
      <Heading color="accent">{text}</Heading>
    </View>
  );
}

interface ShelvesProps extends ItemActions {
  browsing: Browsing;
  today: string;
  /** Opens the list of families, where it is not in sight already. */
  onBrowse?: () => void;
  /** Asks for a proposal, if the shop takes any. */
  onRequest?: () => void;
  /** Stands above the search field. */
  children: ReactNode;
}

/** A shop's products, under a search and tabs that stay in sight: one section by family, or whatever is found. */
export function Shelves({
  browsing,
  today,
  onBrowse,
  onRequest,
  children,
  ...actions
}: ShelvesProps): ReactNode {
  const styles = useStyles();
  const say = useText(storefrontText);
  const { height } = useWindowDimensions();
  const { rows, columns, list, isSearching, lastJump } = browsing;
  const isGrid = columns > 1;

  function contentOf(row: ShelvesRow): ReactNode {
    switch (row.kind) {
      case 'header':
        return <Stack style={styles.header}>{children}</Stack>;
      case 'bar':
        return <Bar browsing={browsing} onBrowse={onBrowse} />;
      case 'tabs':
        return <Tabs browsing={browsing} />;
      case 'nothing':
        return (
          <Empty
            glyph={Search}
            title={isSearching ? say.nothingFound : say.emptySection}
            text={onRequest && say.askInstead}
          >
            {/* A search has scrolled the header's own button away. */}
            {onRequest && isSearching && (
              <Button label={say.requestProposal} look="outline" onPress={onRequest} />
            )}
          </Empty>
        );
      case 'heading':
        return <FamilyHeading text={row.heading} jump={row.key === lastJump?.to ? lastJump : undefined} />;
      case 'items': {
        const cells = row.items.map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            today={today}
            isCard={isGrid}
            namesFamily={isSearching}
            {...actions}
          />
        ));
        if (!isGrid) return cells;
        return (
          <Row style={styles.cards}>
            {Array.from({ length: columns }, (_, index) => (
              <Stack key={index} fill>
                {cells[index]}
              </Stack>
            ))}
          </Row>
        );
      }
    }
  }

  return (
    <FlatList
      {...SCREEN_LIST}
      {...list.props}
      contentContainerStyle={[
        SCREEN_LIST.contentContainerStyle,
        styles.list,
        isGrid && styles.grid,
        // However little is found, the field stays at the top while it is typed in.
        browsing.query !== '' && { minHeight: 1.5 * height },
      ]}
      data={rows}
      renderItem={({ item: row }) => (
        <View onLayout={({ nativeEvent }) => list.measure(row.key, nativeEvent.layout.height)}>
          {contentOf(row)}
        </View>
      )}
      stickyHeaderIndices={browsing.pinsBar ? [1] : []}
      windowSize={9}
      onScroll={({ nativeEvent }) => browsing.onScroll(nativeEvent.contentOffset.y)}
    />
  );
}
