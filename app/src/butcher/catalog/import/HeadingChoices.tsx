import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { groupsOf } from '@butcher/core/rules/groups';
import type { ListedRow, ListedSheet } from '@butcher/core/rules/price-lists/listed-rows';
import { headingKey, textOf } from '@butcher/core/rules/price-lists/product-lines';
import type { ReactNode } from 'react';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Choices';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { Draft } from './draft';

interface UnpricedLine {
  key: string;
  text: string;
  isProduct: boolean;
}

const lacksPrice = ({ terms }: ListedRow): boolean => 'problem' in terms || terms.prices.unit.micros === 0;

/** The lines that may be headings or products, and those that the butcher has said are products. */
export function unpricedLines(sheets: readonly ListedSheet[]): UnpricedLine[] {
  const lines = sheets.flatMap(({ answer: { notHeadings = [] }, rows, skipped }) => {
    const products = rows.filter((row) => lacksPrice(row) && notHeadings.includes(headingKey(row)));
    return [...products, ...skipped.filter(({ mayBeProduct }) => mayBeProduct)]
      .sort((a, b) => a.row - b.row)
      .map((line) => ({ key: headingKey(line), text: textOf(line), isProduct: 'terms' in line }));
  });
  return [...groupsOf(lines, ({ key }) => key).values()].map(([first]) => first);
}

export function HeadingChoices({ draft, lines }: { draft: Draft; lines: UnpricedLine[] }): ReactNode {
  const say = useText(priceListText).unpriced;
  const open = lines.filter(({ isProduct }) => !isProduct).map(({ key }) => key);
  const answered = (as: 'headings' | 'notHeadings'): string[] => [
    ...new Set(draft.sheets.flatMap(({ answer }) => answer[as] ?? [])),
  ];
  function toggle({ key, isProduct }: UnpricedLine): void {
    const others = answered('notHeadings').filter((other) => other !== key);
    draft.answerLayout({ notHeadings: isProduct ? others : [...others, key] });
  }
  return (
    <>
      <Text variant="detail">{say.hint}</Text>
      <Row wrap gap="s">
        {lines.map((line) => (
          <Chip
            key={line.key}
            role="checkbox"
            label={line.text}
            chosen={line.isProduct}
            style={{ flexShrink: 1 }}
            onPress={() => toggle(line)}
          />
        ))}
      </Row>
      {open.length > 0 && (
        <Button
          label={open.length < lines.length ? say.noOther : say.none}
          look="outline"
          onPress={() => draft.answerLayout({ headings: [...answered('headings'), ...open] })}
        />
      )}
    </>
  );
}
