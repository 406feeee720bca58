import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { searchAmong } from '@butcher/core/rules/search';
import { useNavigation } from '@react-navigation/native';
import Beef from 'lucide-react-native/icons/beef';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Wheat from 'lucide-react-native/icons/wheat';
import { useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { useRead } from '../../../api/hooks';
import { useLanguage, useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { Row, Stack, useIsTablet } from '../../../ui/layout';
import { SCREEN_LIST } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Empty, Failure } from '../../../ui/states';
import { Heading } from '../../../ui/Text';
import { space, themedStyles } from '../../../ui/theme';
import { searchCatalog, showSection, useCatalogView } from '../catalog-view';
import { countUnstated, familyOf, groupsOf, offerOf, sectionOf, type Catalog, type Group } from '../entries';
import { FamilyChips, SectionTabs } from './CatalogFilters';
import { CatalogRow } from './CatalogRow';

const useStyles = themedStyles(({ colors }) => ({
  panes: { alignItems: 'stretch' },
  aside: { flexGrow: 0, width: 340 },
  main: { flex: 1 },
  list: { maxWidth: '100%', paddingTop: 0 },
  heading: { paddingTop: space.s, borderBottomWidth: 1, borderColor: colors.outline },
}));

export function NewBox(): ReactNode {
  const navigation = useNavigation();
  const { newBox } = useText(catalogListText);
  return (
    <Button label={newBox} look="outline" glyph={Plus} onPress={() => navigation.navigate('BoxEditor')} />
  );
}

/** A tablet has the search and the filters at its side, which leaves its whole height to the rows. */
export function CatalogList({ catalog }: { catalog: Catalog }): ReactNode {
  const { today, families, products, boxes } = catalog;
  const say = useText(catalogListText);
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { shopId } = useWorkplace();
  const { section, query, ...view } = useCatalogView();
  const soldOut = useRead('list_sold_out_lines', { shopId }, { live: true });
  const sought = useDeferredValue(query.trim());
  const entries = useMemo(() => [...boxes, ...products], [boxes, products]);
  const search = useMemo(
    () => searchAmong(entries, (entry) => [entry.name, offerOf(entry).code, familyOf(entry)]),
    [entries],
  );
  // The next person or shop starts from a clean view.
  useEffect(() => () => showSection('everyday'), []);

  const inSection = entries.filter((entry) => sectionOf(entry) === section);
  const familiesHere = families.filter((each) => inSection.some((entry) => familyOf(entry) === each));
  const family = familiesHere.find((each) => each === view.family) ?? null;
  const shown = sought ? search(sought) : inSection.filter((entry) => !family || familyOf(entry) === family);
  const rows: (Group | CatalogEntry)[] =
    families.length > 0
      ? groupsOf(shown, families, language).flatMap((group) => [group, ...group.entries])
      : shown;
  const unstated = countUnstated(catalog);

  const filters = (
    <Stack gap="s">
      {entries.some(({ soldOutOn }) => soldOutOn === today) && <Failure error={soldOut.error} />}
      <SearchField label={say.search} value={query} onChangeText={searchCatalog} />
      {!sought && (
        <>
          <SectionTabs entries={entries} />
          {familiesHere.length > 0 && <FamilyChips families={familiesHere} chosen={family} />}
          {section === 'gift' && <NewBox />}
          {unstated > 0 && (
            <Button
              label={say.unstated(unstated)}
              look="link"
              glyph={Wheat}
              onPress={() => navigation.navigate('Allergens')}
            />
          )}
        </>
      )}
    </Stack>
  );

  return (
    <Row fill gap="none" style={styles.panes}>
      {isTablet && (
        <ScrollView {...SCREEN_LIST} style={styles.aside}>
          {filters}
        </ScrollView>
      )}
      <FlatList
        // Another filter starts from the top.
        key={isTablet ? `${section} ${family ?? ''} ${sought}` : ''}
        {...SCREEN_LIST}
        contentContainerStyle={[SCREEN_LIST.contentContainerStyle, styles.list]}
        style={styles.main}
        initialNumToRender={14}
        windowSize={7}
        data={rows}
        renderItem={({ item }) =>
          'entries' in item ? (
            <Heading style={styles.heading}>{item.title}</Heading>
          ) : (
            <CatalogRow
              entry={item}
              today={today}
              soldOutLines={item.soldOutOn === today ? soldOut.data?.lines : undefined}
            />
          )
        }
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
