import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { countItems } from '@butcher/core/rules/price-lists/box-rows';
import { byEffect } from '@butcher/core/rules/price-lists/outcomes';
import type { PreviewRow, SkippedLine } from '@butcher/core/rules/price-lists/preview';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useText } from '../../../device/language';
import { Stack } from '../../../ui/layout';
import { SCREEN_LIST } from '../../../ui/Screen';
import { Heading, Text } from '../../../ui/Text';
import { space, themedStyles } from '../../../ui/theme';
import type { Draft } from './draft';
import { RowEditor } from './RowEditor';
import { RowEntry } from './RowEntry';

const useStyles = themedStyles(({ colors }) => ({
  heading: { marginTop: space.xl },
  entry: { paddingVertical: space.m, borderBottomWidth: 1, borderColor: colors.line },
}));

function SkippedEntry({ line, draft }: { line: SkippedLine; draft: Draft }): ReactNode {
  const say = useText(priceListText);
  return (
    <Text variant="detail" numberOfLines={3}>
      {[draft.spansSheets && say.sheet(line.sheet), say.row(line.row), ...line.cells]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
}

type Entry = PreviewRow | SkippedLine;

/** Every line of the file, those that need the butcher first. */
export function PreviewList({ draft, header }: { draft: Draft; header: ReactElement }): ReactNode {
  const { groups } = useText(priceListText);
  const styles = useStyles();
  const [corrected, setCorrected] = useState<PreviewRow>();
  const { questions, rows, problems, leftOut, skipped } = draft.preview;
  const isDoubtful = ({ questions, listed }: PreviewRow): boolean =>
    draft.pinned.includes(listed.key) || questions.length > 0;
  const { changed, created, unchanged } = byEffect(rows.filter((row) => !isDoubtful(row)));
  const doubtful = rows.filter(isDoubtful);
  const headed = (title: string, entries: Entry[]): (string | Entry)[] =>
    entries.length > 0 ? [title, ...entries] : [];

  return (
    <>
      <FlatList
        {...SCREEN_LIST}
        windowSize={7}
        ListHeaderComponent={header}
        data={[
          ...headed(groups[questions.length > 0 ? 'doubtful' : 'settled'](countItems(doubtful)), doubtful),
          ...headed(groups.problems(problems.length), problems),
          ...headed(groups.changed(countItems(changed)), changed),
          ...headed(groups.leftOut(leftOut.length), leftOut),
          ...headed(groups.created(countItems(created)), created),
          ...headed(groups.unchanged(countItems(unchanged)), unchanged),
          ...headed(groups.skipped(skipped.length), skipped),
        ]}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Heading style={styles.heading}>{item}</Heading>
          ) : (
            <Stack gap="none" style={styles.entry}>
              {'listed' in item ? (
                <RowEntry row={item} draft={draft} onCorrect={() => setCorrected(item)} />
              ) : (
                <SkippedEntry line={item} draft={draft} />
              )}
            </Stack>
          )
        }
      />
      {corrected && <RowEditor row={corrected} draft={draft} onClose={() => setCorrected(undefined)} />}
    </>
  );
}
