import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { groupsOf } from '@butcher/core/rules/groups';
import { isAlcohol } from '@butcher/core/rules/price-lists/alcohol';
import type { PreviewRow } from '@butcher/core/rules/price-lists/preview';
import { fold, searchAmong } from '@butcher/core/rules/search';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Choices } from '../../../ui/Choices';
import { Fold } from '../../../ui/Fold';
import { Rule, Stack } from '../../../ui/layout';
import { SearchField } from '../../../ui/SearchField';
import { Sheet, SHEET_LIST } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { Toggle } from '../../../ui/Toggle';
import type { AlcoholCheck } from './alcohol-check';

/** Up to this many products are read sooner than searched. */
const SHORT_LIST = 20;

export function AlcoholChoices({ rows, isConfirmed, confirmNone, setPicking }: AlcoholCheck): ReactNode {
  const { alcohol: say } = useText(priceListText);
  const marked = rows.filter(isAlcohol);
  const answer = marked.length > 0 ? 'some' : 'none';
  return (
    <>
      <Text variant="detail" numberOfLines={4}>
        {marked.length > 0 ? say.marked(marked.map(({ name }) => name).join(', ')) : say.hint}
      </Text>
      <Choices
        label={say.title}
        hideLabel
        options={(['none', 'some'] as const).map((value) => ({ value, label: say[value] }))}
        value={isConfirmed ? answer : undefined}
        onChange={(value) => (value === 'some' ? setPicking(true) : confirmNone())}
      />
    </>
  );
}

/** A list cannot scroll inside another, so this stands outside the preview's. */
export function AlcoholSheet({ rows, mark, confirm, setPicking }: AlcoholCheck): ReactNode {
  const { alcohol: say, done, noFamily, products } = useText(priceListText);
  const families = [...groupsOf(rows, ({ family }) => family ?? noFamily)];
  const [unfolded, setUnfolded] = useState(families.length === 1 ? families[0]?.[0] : undefined);
  const [query, setQuery] = useState('');
  const search = useMemo(() => searchAmong(rows, ({ name, family }) => [name, family]), [rows]);
  const found = fold(query) === '' ? undefined : search(query);

  const finder = (
    <Stack gap="s">
      <SearchField label={say.search} value={query} onChangeText={setQuery} />
      {found && found.length > 1 && (
        <>
          <Toggle
            label={say.allFound(found.length)}
            value={found.every(isAlcohol)}
            onChange={(is) => mark(found, is)}
          />
          <Rule />
        </>
      )}
    </Stack>
  );
  const productLine = (row: PreviewRow): ReactElement => (
    <Toggle
      label={row.name}
      detail={found && (row.family ?? undefined)}
      value={isAlcohol(row)}
      onChange={(is) => mark([row], is)}
    />
  );
  const familyLine = ([family, all]: [string, PreviewRow[]]): ReactElement => (
    <Stack gap="xs">
      <Rule />
      <Fold
        summary={
          <>
            <Text variant="strong" color="accent">
              {family}
            </Text>
            <Text variant="detail" numberOfLines={1}>
              {all.some(isAlcohol)
                ? say.marked(products(all.filter(isAlcohol).length))
                : all.map(({ name }) => name).join(', ')}
            </Text>
          </>
        }
        isOpen={family === unfolded}
        onChange={(isOpen) => setUnfolded(isOpen ? family : undefined)}
      >
        <Toggle label={say.wholeFamily} value={all.every(isAlcohol)} onChange={(is) => mark(all, is)} />
      </Fold>
    </Stack>
  );
  return (
    <Sheet
      title={say.title}
      scrolls={false}
      onClose={() => setPicking(false)}
      footer={<Button label={done} onPress={confirm} />}
    >
      <FlatList
        {...SHEET_LIST}
        contentContainerStyle={[SHEET_LIST.contentContainerStyle, { gap: space.xs }]}
        initialNumToRender={30}
        data={found ?? families.flatMap((group) => [group, ...(group[0] === unfolded ? group[1] : [])])}
        keyExtractor={(item) => ('listed' in item ? item.listed.key : item[0])}
        renderItem={({ item }) => ('listed' in item ? productLine(item) : familyLine(item))}
        ListHeaderComponent={rows.length > SHORT_LIST ? finder : undefined}
        ListEmptyComponent={<Text color="muted">{say.nothingFound}</Text>}
      />
    </Sheet>
  );
}
