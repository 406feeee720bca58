import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { allergenGridText } from '@butcher/core/locales/butcher/catalog-allergens';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import Beef from 'lucide-react-native/icons/beef';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useWrite } from '../../../api/hooks';
import { useLanguage, useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { UnsavedGuard } from '../../../ui/confirm';
import { Row, Stack, useIsTablet } from '../../../ui/layout';
import { PendingScreen, Screen, SCREEN_LIST } from '../../../ui/Screen';
import { Empty, Failure, shownData } from '../../../ui/states';
import { Heading, Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { showToast } from '../../../ui/toasts';
import { Toggle } from '../../../ui/Toggle';
import { groupsOf, showChanged, type Catalog, type Group } from '../entries';
import { useCatalog } from '../use-catalog';
import { FoldedRow, GridRow, GridTitles } from './AllergenRows';
import { useStatements, type Statements } from './use-statements';

const styles = StyleSheet.create({
  list: { maxWidth: '100%', paddingTop: 0 },
  heading: { minHeight: 56 + space.s, paddingTop: space.s },
});

/** Its button touches only what states nothing, so it never wipes a tick. */
function GroupHeading({ group, statements }: { group: Group; statements: Statements }): ReactNode {
  const say = useText(allergenGridText);
  const left = group.entries.filter((entry) => !statements.shownFor(entry));
  const newlyNone = group.entries.filter(
    (entry) => !entry.allergens && statements.shownFor(entry)?.length === 0,
  );
  return (
    <Row wrap spread gap="xs" role="group" aria-label={group.title} style={styles.heading}>
      <Heading>{group.title}</Heading>
      {left.length > 0 && (
        <Button
          label={left.length === group.entries.length ? say.noneForAll : say.noneForRest(left.length)}
          look="quiet"
          glyph={CheckCheck}
          onPress={() => statements.state(left, [])}
        />
      )}
      {left.length === 0 && newlyNone.length > 0 && (
        <Button
          label={say.undoNone}
          look="quiet"
          glyph={Undo}
          onPress={() => statements.state(newlyNone, null)}
        />
      )}
    </Row>
  );
}

function AllergenGrid({ families, products, boxes }: Catalog): ReactNode {
  const say = useText(allergenGridText);
  const { empty } = useText(catalogListText);
  const language = useLanguage();
  const isTablet = useIsTablet();
  const { shopId } = useWorkplace();
  const entries = useMemo(() => [...boxes, ...products], [boxes, products]);
  const statements = useStatements(entries);
  const { shownFor, unsaved } = statements;
  const [hidesStated, setHidesStated] = useState(false);
  // By what is stored, so that a row does not vanish at its first tick.
  const rows = useMemo(
    () =>
      groupsOf(entries, families, language).flatMap((group): (Group | CatalogEntry)[] => {
        const shown = group.entries.filter(({ allergens }) => !hidesStated || !allergens);
        return shown.length > 0 ? [group, ...shown] : [];
      }),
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
  const left = entries.filter((entry) => !shownFor(entry)).length;
  const EntryRow = isTablet ? GridRow : FoldedRow;
  const filter = <Toggle label={say.hideStated} value={hidesStated} onChange={setHidesStated} />;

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
        windowSize={5}
        data={rows}
        stickyHeaderIndices={isTablet ? [0] : undefined}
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
        renderItem={({ item }) =>
          'entries' in item ? (
            <GroupHeading group={item} statements={statements} />
          ) : (
            <EntryRow entry={item} statement={shownFor(item)} onState={statements.state} />
          )
        }
        ListEmptyComponent={
          entries.length > 0 ? (
            <Empty glyph={CheckCheck} title={say.left(0)} />
          ) : (
            <Empty glyph={Beef} {...empty} />
          )
        }
      />
      <UnsavedGuard when={unsaved.length > 0} />
    </Screen>
  );
}

export function AllergensScreen(): ReactNode {
  const { title } = useText(allergenGridText);
  const reading = useCatalog(useWorkplace().shopId);
  const catalog = shownData(reading);
  return catalog ? <AllergenGrid {...catalog} /> : <PendingScreen title={title} reading={reading} />;
}
