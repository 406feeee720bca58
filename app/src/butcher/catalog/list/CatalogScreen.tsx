import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { SECTIONS } from '@butcher/core/rules/catalog';
import { matcherFor } from '@butcher/core/rules/search';
import { useNavigation } from '@react-navigation/native';
import Beef from 'lucide-react-native/icons/beef';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useRead } from '../../../api/hooks';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button, IconButton } from '../../../ui/Button';
import { Stack, useIsTablet } from '../../../ui/layout';
import { Screen, SCREEN_LIST } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Segments } from '../../../ui/Segments';
import { Empty, Failure, Loaded } from '../../../ui/states';
import { searchCatalog, showSection, useCatalogView } from '../catalog-view';
import { sectionOf, type Catalog } from '../entries';
import { CatalogRow } from './CatalogRow';

const styles = StyleSheet.create({ fullWidth: { maxWidth: '100%' } });

function NewBox(): ReactNode {
  const navigation = useNavigation();
  const { newBox } = useText(catalogListText);
  return (
    <Button label={newBox} look="outline" glyph={Plus} onPress={() => navigation.navigate('BoxEditor')} />
  );
}

function CatalogList({ today, products, boxes }: Catalog): ReactNode {
  const say = useText(catalogListText);
  const { sections } = useText(catalogText);
  const { shopId } = useWorkplace();
  const { section, query } = useCatalogView();
  const soldOut = useRead('list_sold_out_lines', { shopId }, { live: true });
  const sought = useDeferredValue(query.trim());
  const entries = useMemo(() => [...boxes, ...products], [boxes, products]);
  const shown = useMemo(() => {
    const matches = matcherFor(sought);
    return entries.filter((entry) => (sought ? matches(entry.name) : sectionOf(entry) === section));
  }, [entries, sought, section]);
  // The next person or shop starts from a clean view.
  useEffect(() => () => showSection('everyday'), []);

  return (
    <FlatList
      {...SCREEN_LIST}
      contentContainerStyle={[SCREEN_LIST.contentContainerStyle, styles.fullWidth]}
      windowSize={7}
      data={shown}
      renderItem={({ item }) => (
        <CatalogRow
          entry={item}
          today={today}
          soldOutLines={item.soldOutOn === today ? soldOut.data?.lines : undefined}
        />
      )}
      ListHeaderComponent={
        <Stack gap="s">
          {entries.some(({ soldOutOn }) => soldOutOn === today) && <Failure error={soldOut.error} />}
          <SearchField label={say.search} value={query} onChangeText={searchCatalog} />
          {!sought && (
            <Segments
              label={say.sections}
              options={SECTIONS.map((value) => ({
                value,
                label: sections[value],
                count: entries.filter((entry) => sectionOf(entry) === value).length,
              }))}
              value={section}
              onChange={showSection}
            />
          )}
          {!sought && section === 'gift' && <NewBox />}
        </Stack>
      }
      ListEmptyComponent={
        sought ? <Empty glyph={Search} {...say.nothingFound} /> : <Empty glyph={Beef} {...say.emptySection} />
      }
    />
  );
}

export function CatalogScreen(): ReactNode {
  const say = useText(catalogListText);
  const navigation = useNavigation();
  const reading = useRead('get_catalog', { shopId: useWorkplace().shopId });
  const isTablet = useIsTablet();
  const importing = {
    label: say.import,
    glyph: FileUp,
    onPress: () => navigation.navigate('PriceListImport'),
  };
  return (
    <Screen
      title={say.title}
      wide
      scrolls={false}
      actions={isTablet ? <Button {...importing} look="quiet" /> : <IconButton {...importing} />}
      footer={<Button label={say.newProduct} onPress={() => navigation.navigate('ProductEditor')} />}
    >
      <Loaded reading={reading}>
        {(catalog) =>
          catalog.products.length + catalog.boxes.length > 0 ? (
            <CatalogList {...catalog} />
          ) : (
            <ScrollView {...SCREEN_LIST}>
              <Empty glyph={Beef} {...say.empty}>
                <Button {...importing} look="outline" />
                <NewBox />
              </Empty>
            </ScrollView>
          )
        }
      </Loaded>
    </Screen>
  );
}
