import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { sharedNamesOf } from '@butcher/core/rules/items';
import { useNavigation } from '@react-navigation/native';
import Beef from 'lucide-react-native/icons/beef';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { useIsOnline } from '../../../api/connection';
import { useRead } from '../../../api/hooks';
import { useLanguage, useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { Row, Stack, useIsTablet } from '../../../ui/layout';
import { SCREEN_LIST } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Empty, Failure } from '../../../ui/states';
import { Heading } from '../../../ui/Text';
import { useTextWidth } from '../../../ui/text-width';
import { space, themedStyles } from '../../../ui/theme';
import { AllergensReminder } from '../allergens/AllergensReminder';
import { searchCatalog, showSection, useCatalogView } from '../catalog-view';
import { familyOf, groupsOf, offerOf, sectionOf, type Catalog } from '../entries';
import { useItemSearch } from '../use-item-search';
import { FamilyChips, SectionTabs } from './CatalogFilters';
import { CatalogRow } from './CatalogRow';

const useStyles = themedStyles(({ colors }) => ({
  panes: { alignItems: 'stretch' },
  aside: { flexGrow: 0, width: 260 },
  main: { flex: 1 },
  list: { maxWidth: '100%', paddingTop: 0 },
  besideFilters: { paddingLeft: 0 },
  opening: { marginTop: -1, borderTopWidth: 1, borderColor: colors.outline },
  margin: { paddingTop: space.xs },
  heading: { paddingTop: space.s, borderBottomWidth: 1, borderColor: colors.outline },
}));

export function NewBox(): ReactNode {
  const navigation = useNavigation();
  const { newBox } = useText(catalogListText);
  return (
    <Button label={newBox} look="outline" glyph={Plus} onPress={() => navigation.navigate('BoxEditor')} />
  );
}

/** A group's first row has its title: over it on a phone, and in the margin on a tablet, where it costs no height. */
function InGroup({ title, children }: { title: string | undefined; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const width = useTextWidth()(124);
  const isFirst = title !== undefined;
  return useIsTablet() ? (
    <Row top gap="xs" style={isFirst && styles.opening}>
      <Stack style={[styles.margin, { width }]}>
        {isFirst && (
          <Heading variant="label" color="accent">
            {title}
          </Heading>
        )}
      </Stack>
      <Stack fill>{children}</Stack>
    </Row>
  ) : (
    <>
      {isFirst && <Heading style={styles.heading}>{title}</Heading>}
      {children}
    </>
  );
}

/** A tablet has `aside`, the search and the filters at its side, which leaves its whole height to the rows. */
export function CatalogList({ catalog, aside }: { catalog: Catalog; aside: ReactNode }): ReactNode {
  const { today, families, products, boxes, occasions } = catalog;
  const say = useText(catalogListText);
  const language = useLanguage();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const isOnline = useIsOnline();
  const { shopId } = useWorkplace();
  const { section, query, ...view } = useCatalogView();
  const soldOut = useRead('list_sold_out_lines', { shopId }, { live: true });
  const sought = useDeferredValue(query.trim());
  const entries = useMemo(() => [...boxes, ...products], [boxes, products]);
  const listed = useMemo(
    () =>
      groupsOf(entries, families, language).flatMap(({ title, entries: members }) =>
        members.map((entry) => ({ ...entry, ...offerOf(entry), entry, title })),
      ),
    [entries, families, language],
  );
  const sharedNames = useMemo(() => sharedNamesOf(products), [products]);
  const found = useItemSearch(listed, sought);
  // The next person or shop starts from a clean view.
  useEffect(() => () => showSection('everyday'), []);

  const inSection = entries.filter((entry) => sectionOf(entry) === section);
  const familiesHere = families.filter((each) => inSection.some((entry) => familyOf(entry) === each));
  const family = familiesHere.find((each) => each === view.family) ?? null;
  const shown = sought
    ? found
    : listed.filter(({ entry }) => sectionOf(entry) === section && (!family || familyOf(entry) === family));
  const rows = shown.map(({ id, entry, title }, index) => ({
    id,
    entry,
    title: title === shown[index - 1]?.title ? undefined : title,
  }));

  const filters = (
    <Stack gap="s">
      {isOnline && entries.some(({ soldOutOn }) => soldOutOn === today) && <Failure error={soldOut.error} />}
      <SearchField label={say.search} value={query} onChangeText={searchCatalog} />
      {!sought && (
        <>
          <AllergensReminder entries={entries} />
          <SectionTabs entries={entries} />
          {familiesHere.length > 0 && <FamilyChips families={familiesHere} chosen={family} />}
          {section === 'gift' && <NewBox />}
        </>
      )}
    </Stack>
  );

  return (
    <Row fill gap="none" style={styles.panes}>
      {isTablet && (
        <ScrollView {...SCREEN_LIST} style={styles.aside}>
          <Stack gap="s">
            {aside}
            {filters}
          </Stack>
        </ScrollView>
      )}
      <FlatList
        // Another filter starts from the top.
        key={isTablet ? `${section} ${family ?? ''} ${sought}` : ''}
        {...SCREEN_LIST}
        contentContainerStyle={[
          SCREEN_LIST.contentContainerStyle,
          styles.list,
          isTablet && styles.besideFilters,
        ]}
        style={styles.main}
        initialNumToRender={14}
        windowSize={7}
        data={rows}
        renderItem={({ item: { entry, title } }) => {
          const lines = entry.soldOutOn === today ? soldOut.data?.lines : undefined;
          const row = (
            <CatalogRow
              entry={entry}
              hasNamesake={sharedNames.has(entry.name)}
              today={today}
              occasions={occasions}
              soldOutLines={lines}
            />
          );
          return families.length > 0 ? <InGroup title={title}>{row}</InGroup> : row;
        }}
        ListHeaderComponent={isTablet ? undefined : filters}
        ListEmptyComponent={
          sought ? (
            <Empty glyph={Search} {...say.nothingFound} />
          ) : (
            <Empty glyph={Beef} {...say.emptySection} />
          )
        }
      />
    </Row>
  );
}
