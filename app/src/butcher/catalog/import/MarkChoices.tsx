import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { groupsOf } from '@butcher/core/rules/groups';
import { withEntries } from '@butcher/core/rules/price-lists/answers';
import type { ListedRow } from '@butcher/core/rules/price-lists/listed-rows';
import { namesPrice } from '@butcher/core/rules/price-lists/titles';
import type { ReactNode } from 'react';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Choices';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { priceColumnAnswer, useColumnLabel, withColumn, type SheetProps } from './Columns';

const QUOTED_LENGTH = 40;

type NamedMark = ListedRow['marks'][number] & { name: string };

const shortened = (cell: string): string =>
  cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell;

function answerMarks({ draft, sheet }: SheetProps, marks: NamedMark[], isOffSale: boolean): void {
  const answers = marks.map(({ key }) => ({ key, isOffSale }));
  draft.answerLayout({ marks: withEntries(sheet.answer.marks ?? [], answers) }, sheet);
}

/** Numbers may be the price or what it is for. Words may take rows off sale, or be their families. */
function ColumnMeanings({ marks, ...props }: SheetProps & { marks: [NamedMark, ...NamedMark[]] }): ReactNode {
  const { draft, sheet } = props;
  const { marks: say, products } = useText(priceListText);
  const { column, cell, name, isNumber } = marks.find((mark) => mark.isNumber) ?? marks[0];
  const title = useColumnLabel()(sheet, column);
  const kinds = [...groupsOf(marks, ({ key }) => key).values()];
  const hasOneAnswer = kinds.length === 1;
  const question = hasOneAnswer ? say.example(title, shortened(cell), name) : say.words(title);
  if (!isNumber && hasOneAnswer && marks.length === sheet.rows.length)
    return <Text variant="detail">{question}</Text>;

  const mayBeFamilies =
    !hasOneAnswer &&
    marks.every((mark) => mark.cell.length > 3) &&
    !sheet.rows.some(({ details }) => details.family);
  const giveRole = (role: 'quantity' | 'family'): ReactNode => (
    <Chip
      label={say.holds[role]}
      onPress={() => draft.answerLayout({ columns: withColumn(sheet.columns, role, column) }, sheet)}
    />
  );
  return (
    <Stack gap="xs" role="group" aria-label={title}>
      <Text variant="label">{question}</Text>
      <Row wrap gap="s">
        {!isNumber &&
          kinds.map(([mark, ...alike]) => {
            const label = hasOneAnswer ? say.filled : shortened(mark.cell) || say.empty;
            return (
              <Chip
                key={mark.key}
                role="checkbox"
                label={hasOneAnswer || mark.isOffSale ? say.offSale(label) : label}
                detail={alike.length > 0 ? products(alike.length + 1) : mark.name}
                chosen={mark.isOffSale ?? false}
                onPress={() => answerMarks(props, [mark], !mark.isOffSale)}
              />
            );
          })}
        {isNumber && (
          <Chip
            label={say.holds.price}
            onPress={() => draft.answerLayout(priceColumnAnswer(sheet, column), sheet)}
          />
        )}
        {isNumber && !namesPrice(title) && giveRole('quantity')}
        {mayBeFamilies && giveRole('family')}
      </Row>
    </Stack>
  );
}

/** Each column that has no role, with what it might mean. */
export function MarkChoices(props: SheetProps): ReactNode {
  const say = useText(priceListText).marks;
  const marks = props.sheet.rows.flatMap((row) => row.marks.map((mark) => ({ ...mark, name: row.name })));
  const columns = [...groupsOf(marks, ({ column }) => String(column)).values()];
  const holdsNumbers = (ofColumn: NamedMark[]): number => Number(ofColumn.some(({ isNumber }) => isNumber));
  const open = marks.filter(({ isOffSale }) => isOffSale === undefined);
  return (
    <>
      {columns
        .sort((a, b) => holdsNumbers(b) - holdsNumbers(a))
        .map((ofColumn) => (
          <ColumnMeanings key={ofColumn[0].column} {...props} marks={ofColumn} />
        ))}
      {open.length > 0 && (
        <Button
          label={open.length < marks.length ? say.noOther : say.none}
          look="outline"
          onPress={() => answerMarks(props, open, false)}
        />
      )}
    </>
  );
}
