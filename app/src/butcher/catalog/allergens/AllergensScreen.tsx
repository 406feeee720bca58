import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { allergenGridText } from '@butcher/core/locales/butcher/catalog-allergens';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import type { Statement } from '@butcher/core/rules/allergens';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import Beef from 'lucide-react-native/icons/beef';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useWrite } from '../../../api/hooks';
import { useLanguage, useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { UnsavedGuard } from '../../../ui/confirm';
import { Row, Stack, useIsTablet } from '../../../ui/layout';
import { PendingScreen, Screen, SCREEN_LIST } from '../../../ui/Screen';
import { Empty, Failure, shownData } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toasts';
import { Toggle } from '../../../ui/Toggle';
import { groupsOf, showChanged, type Catalog, type Group } from '../entries';
import { useCatalog } from '../use-catalog';
import { AllergenRow, GridTitles } from './AllergenRows';
import { FamilyTicks, FamilyTitle, NoneForTheRest } from './FamilyRows';
import { useStatements, type StateAllergens } from './use-statements';

const styles = StyleSheet.create({ list: { maxWidth: '100%', paddingTop: 0 } });

const ProductRow = memo(function ProductRow({
  entry,
  statement,
  isPartial,
  onState,
}: {
  entry: CatalogEntry;
  statement: Statement;
  isPartial: boolean;
  onState: StateAllergens;
}): ReactNode {
  return (
    <AllergenRow
      name={entry.name}
      statement={statement}
      isPartial={isPartial}
      onState={(next) => onState([entry], next)}
    />
  );
});

const FAMILY_PARTS = { title: FamilyTitle, ticks: FamilyTicks, rest: NoneForTheRest };

type Line = CatalogEntry | { id: string; part: keyof typeof FAMILY_PARTS; family: Group };

function linesOf(family: Group, shown: CatalogEntry[]): Line[] {
  const line = (part: keyof typeof FAMILY_PARTS): Line => ({ id: `${part} ${family.id}`, part, family });
  // No tick is given to a product that is out of the list.
  const ticks = shown.length > 1 && shown.length === family.entries.length ? [line('ticks')] : [];
  return shown.length > 0 ? [line('title'), ...ticks, ...shown, line('rest')] : [];
}

function AllergenGrid({ families, products, boxes }: Catalog): ReactNode {
  const say = useText(allergenGridText);
  const { empty } = useText(catalogListText);
  const language = useLanguage();
  const isTablet = useIsTablet();
  const { shopId } = useWorkplace();
  const entries = useMemo(() => [...boxes, ...products], [boxes, products]);
  const statements = useStatements(entries);
  const { shownFor, isPartial, isLeft, unsaved } = statements;
  const [hidesStated, setHidesStated] = useState(false);
  // By what is stored, so that a row does not vanish at its first tick.
  const rows = useMemo(
    () =>
      groupsOf(entries, families, language).flatMap((family) =>
        linesOf(
          family,
          family.entries.filter(({ allergens }) => !hidesStated || !allergens),
        ),
      ),
    [entries, families, language, hidesStated],
  );
  const saving = useWrite('set_allergens', {
    onSuccess(_, { items }) {
      showChanged(
        shopId,
        items.map(({ id, allergens }) => ({ id, allergens })),
      );
      showToast(say.saved);
    },
  });
  const left = entries.filter(isLeft).length;
  const filter = <Toggle label={say.hideStated} value={hidesStated} onChange={setHidesStated} />;
  // The list's header is the first of its children.
  const titles = rows.flatMap((line, index) => ('part' in line && line.part === 'title' ? index + 1 : []));

  return (
    <Screen
      title={say.title}
      wide
      scrolls={false}
      footer={
        entries.length > 0 && (
          <>
            {unsaved.length > 0 && <Failure error={saving.error} />}
            <Row wrap spread>
              <Text role="status" variant="label" color={left > 0 ? 'warn' : 'good'}>
                {say.left(left)}
              </Text>
              <Button
                label={say.save(unsaved.length)}
                writes
                disabled={unsaved.length === 0}
                busy={saving.isPending}
                onPress={() => saving.mutate({ shopId, items: unsaved }, { onSuccess: statements.forget })}
              />
            </Row>
          </>
        )
      }
    >
      <FlatList
        {...SCREEN_LIST}
        contentContainerStyle={[SCREEN_LIST.contentContainerStyle, styles.list]}
        // Browsers mismeasure a row that sticks, so only a list that drops no row may have any.
        windowSize={isTablet ? 5 : CATALOG_LIMITS.products}
        data={rows}
        stickyHeaderIndices={isTablet ? [0] : titles}
        ListHeaderComponent={
          isTablet ? (
            <GridTitles>{filter}</GridTitles>
          ) : (
            <Stack gap="none">
              <Text variant="detail">{say.howTo}</Text>
              {filter}
            </Stack>
          )
        }
        renderItem={({ item }) => {
          if (!('part' in item))
            return (
              <ProductRow
                entry={item}
                statement={shownFor(item)}
                isPartial={isPartial(item)}
                onState={statements.state}
              />
            );
          const Part = FAMILY_PARTS[item.part];
          return <Part family={item.family} statements={statements} />;
        }}
        ListEmptyComponent={
          entries.length > 0 ? (
            <Empty glyph={CheckCheck} title={say.left(0)} />
          ) : (
            <Empty glyph={Beef} {...empty} />
          )
        }
      />
      <UnsavedGuard when={unsaved.length > 0 || entries.some(isPartial)} />
    </Screen>
  );
}

export function AllergensScreen(): ReactNode {
  const { title } = useText(allergenGridText);
  const reading = useCatalog(useWorkplace().shopId);
  const catalog = shownData(reading);
  return catalog ? <AllergenGrid {...catalog} /> : <PendingScreen title={title} reading={reading} />;
}
