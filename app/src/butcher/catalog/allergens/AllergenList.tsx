import type { CatalogEntry } from '@butcher/core/contract/catalog-editing';
import { allergenGridText } from '@butcher/core/locales/butcher/catalog-allergens';
import { catalogListText } from '@butcher/core/locales/butcher/catalog-list';
import Beef from 'lucide-react-native/icons/beef';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useText } from '../../../device/language';
import { Stack } from '../../../ui/layout';
import { useMeasuredRows } from '../../../ui/measured-rows';
import { SCREEN_LIST } from '../../../ui/Screen';
import { Empty } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import type { Group } from '../entries';
import { AllergenRow, GridTitles, type RowProps } from './AllergenRows';
import { FamilyTicks, FamilyTitle, NoneForTheRest } from './FamilyRows';
import { useAllergenLayout } from './use-allergen-layout';
import type { StateAllergens, Statements } from './use-statements';

const LIKELY_HEIGHT = 57;

const styles = StyleSheet.create({ list: { maxWidth: '100%', paddingTop: 0 } });

interface ProductRowProps extends Pick<RowProps, 'statement' | 'caveat' | 'isOpen'> {
  entry: CatalogEntry;
  onState: StateAllergens;
  onFold: (key: string, isOpen: boolean) => void;
}

const ProductRow = memo(function ProductRow({ entry, onState, onFold, ...row }: ProductRowProps): ReactNode {
  return (
    <AllergenRow
      {...row}
      name={entry.name}
      onState={(next) => onState([entry], next)}
      onFold={(isOpen) => onFold(entry.id, isOpen)}
    />
  );
});

type Line = { key: string } & (
  | { kind: 'header' | 'nothing' }
  | { kind: 'title' | 'ticks' | 'rest'; family: Group }
  | { kind: 'product'; entry: CatalogEntry }
);

function linesOf(family: Group, hidesStated: boolean): Line[] {
  const line = (kind: 'title' | 'ticks' | 'rest'): Line => ({ key: `${kind} ${family.id}`, kind, family });
  // By what is stored, so that a row does not vanish at its first tick.
  const products = family.entries
    .filter(({ allergens }) => !hidesStated || !allergens)
    .map((entry): Line => ({ key: entry.id, kind: 'product', entry }));
  // No tick is given to a product that is out of the list.
  const ticks = products.length > 1 && products.length === family.entries.length ? [line('ticks')] : [];
  return products.length > 0 ? [line('title'), ...ticks, ...products, line('rest')] : [];
}

/** The family stays in sight: a phone pins its title, and a tablet names it beside the columns' own. */
export function AllergenList({
  families,
  statements,
}: {
  families: Group[];
  statements: Statements;
}): ReactNode {
  const say = useText(allergenGridText);
  const { empty } = useText(catalogListText);
  const isGrid = useAllergenLayout() !== 'folded';
  const [hidesStated, setHidesStated] = useState(false);
  const scrolled = useRef(0);
  const [familyPassed, setFamilyPassed] = useState('');
  // Kept here, since the list drops the rows that are far out of sight.
  const [unfolded, setUnfolded] = useState<Partial<Record<string, boolean>>>({});
  const fold = useCallback(
    (key: string, isOpen: boolean) => setUnfolded((all) => ({ ...all, [key]: isOpen })),
    [],
  );
  const lines = useMemo((): Line[] => {
    const listed = families.flatMap((family) => linesOf(family, hidesStated));
    const frame = listed.length > 0 ? (['header'] as const) : (['header', 'nothing'] as const);
    return [...frame.map((kind) => ({ key: kind, kind })), ...listed];
  }, [families, hidesStated]);
  const titles = lines.flatMap((line, index) =>
    line.kind === 'title' ? { index, text: line.family.title } : [],
  );
  const { getItemLayout, measure, offsetsOf } = useMeasuredRows<Line>(LIKELY_HEIGHT);

  function followFamily(): void {
    const offsets = offsetsOf(lines);
    const covered = scrolled.current + (offsets[1] ?? 0);
    setFamilyPassed(titles.filter(({ index }) => (offsets[index] ?? 0) < covered).at(-1)?.text ?? '');
  }

  function caveatFor(entry: CatalogEntry): string | undefined {
    if (statements.isPartial(entry)) return say.toConfirm;
    return statements.isUnsaved(entry) ? say.unsaved : undefined;
  }

  function contentOf(line: Line): ReactNode {
    const isOpen = unfolded[line.key] ?? false;
    switch (line.kind) {
      case 'header': {
        const filter = <Toggle label={say.hideStated} value={hidesStated} onChange={setHidesStated} />;
        if (isGrid) return <GridTitles family={familyPassed}>{filter}</GridTitles>;
        return (
          <Stack gap="none">
            <Text variant="detail">{say.howTo}</Text>
            {filter}
          </Stack>
        );
      }
      case 'nothing':
        return families.length > 0 ? (
          <Empty glyph={CheckCheck} title={say.left(0)} />
        ) : (
          <Empty glyph={Beef} {...empty} />
        );
      case 'title':
        return <FamilyTitle family={line.family} />;
      case 'ticks':
        return (
          <FamilyTicks
            family={line.family}
            statements={statements}
            isOpen={isOpen}
            onFold={(next) => fold(line.key, next)}
          />
        );
      case 'rest':
        return <NoneForTheRest family={line.family} statements={statements} />;
      case 'product':
        return (
          <ProductRow
            entry={line.entry}
            statement={statements.shownFor(line.entry)}
            caveat={caveatFor(line.entry)}
            isOpen={isOpen}
            onState={statements.state}
            onFold={fold}
          />
        );
    }
  }

  return (
    <FlatList
      {...SCREEN_LIST}
      contentContainerStyle={[SCREEN_LIST.contentContainerStyle, styles.list]}
      windowSize={5}
      initialNumToRender={14}
      data={lines}
      getItemLayout={getItemLayout}
      stickyHeaderIndices={isGrid ? [0] : titles.map(({ index }) => index)}
      renderItem={({ item: line }) => (
        <View onLayout={({ nativeEvent }) => measure(line.key, nativeEvent.layout.height)}>
          {contentOf(line)}
        </View>
      )}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y;
        followFamily();
      }}
      onContentSizeChange={followFamily}
    />
  );
}
