import type { FileLine } from '@butcher/core/contract/price-lists';
import { describeRowProblem } from '@butcher/core/locales/butcher/price-list-problems';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { offerOfProduct } from '@butcher/core/rules/offers';
import type { PreviewRow, RowProblem } from '@butcher/core/rules/price-lists/preview';
import { MODES, type Mode } from '@butcher/core/rules/price-lists/words';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useFormats, useLanguage, useText } from '../../../device/language';
import { Choices } from '../../../ui/Choices';
import { Row, Stack } from '../../../ui/layout';
import { SCREEN_LIST } from '../../../ui/Screen';
import { Heading, Text } from '../../../ui/Text';
import { space, themedStyles } from '../../../ui/theme';
import type { Draft } from './draft';

const useStyles = themedStyles(({ colors }) => ({
  heading: { marginTop: space.xl },
  entry: { paddingVertical: space.m, borderBottomWidth: 1, borderColor: colors.line },
}));

function ProductEntry({ row, onMode }: { row: PreviewRow; onMode: (mode: Mode) => void }): ReactNode {
  const say = useText(priceListText);
  const { sections } = useText(catalogText);
  const format = useFormats();
  const { pricingMode, priceCents, centsByMode, existing } = row;
  const price = pricingMode && priceCents ? format.unitPrice({ pricingMode, priceCents }) : undefined;
  const former = existing && format.unitPrice(offerOfProduct(existing));
  const change = former && (former === price ? say.samePrice : say.was(former));
  const vat = row.vatRate && `${say.roles.vatRate} ${format.vatRate(row.vatRate)}`;
  const details = [
    say.row(row.row),
    change ?? say.isNew,
    row.section && sections[row.section],
    vat,
    row.origin,
    row.description,
  ];
  return (
    <Stack gap="xs" role="group" aria-label={row.name}>
      <Row wrap spread gap="xs">
        <Text variant="strong">{row.name}</Text>
        <Text variant="strong" color={former && former !== price ? 'accent' : 'ink'}>
          {price}
        </Text>
      </Row>
      <Text variant="detail">{details.filter(Boolean).join(' · ')}</Text>
      {centsByMode && (
        <Choices
          label={say.questions.pricing_mode}
          hideLabel
          options={MODES.map((value) => ({
            value,
            label: say.modes[value],
            detail: format.euros(centsByMode[value]),
          }))}
          value={pricingMode ?? undefined}
          onChange={onMode}
        />
      )}
    </Stack>
  );
}

function ProblemEntry({ problem }: { problem: RowProblem }): ReactNode {
  const say = useText(priceListText);
  return (
    <>
      <Text variant="strong" numberOfLines={3}>
        {[say.row(problem.row), problem.name].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="detail" color="bad">
        {describeRowProblem(problem, useLanguage())}
      </Text>
    </>
  );
}

type Entry = PreviewRow | RowProblem | FileLine;

const headed = (heading: (count: number) => string, entries: Entry[]): (string | Entry)[] =>
  entries.length > 0 ? [heading(entries.length), ...entries] : [];

/** Every line of the file: the problems, then the products, then what was skipped. */
export function PreviewList({
  draft: { preview, answers, answer },
  header,
}: {
  draft: Draft;
  header: ReactElement;
}): ReactNode {
  const say = useText(priceListText);
  const styles = useStyles();

  function show(entry: Entry): ReactNode {
    if ('problem' in entry) return <ProblemEntry problem={entry} />;
    if ('cells' in entry) {
      return (
        <Text variant="detail" numberOfLines={3}>
          {[say.row(entry.row), ...entry.cells].filter(Boolean).join(' · ')}
        </Text>
      );
    }
    return (
      <ProductEntry
        row={entry}
        onMode={(mode) => answer({ modes: { ...answers.modes, [entry.index]: mode } })}
      />
    );
  }

  return (
    <FlatList
      {...SCREEN_LIST}
      windowSize={7}
      ListHeaderComponent={header}
      data={[
        ...headed(say.problems, preview.problems),
        ...headed(say.products, preview.rows),
        ...headed(say.skipped, preview.skipped),
      ]}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Heading style={styles.heading}>{item}</Heading>
        ) : (
          <Stack gap="xs" style={styles.entry}>
            {show(item)}
          </Stack>
        )
      }
    />
  );
}
