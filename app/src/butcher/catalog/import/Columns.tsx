import {
  CHOSEN_ROLES,
  PRICE_ROLES,
  type ColumnRole,
  type Columns,
  type LayoutAnswer,
} from '@butcher/core/contract/price-lists';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { amountIn } from '@butcher/core/rules/price-lists/amounts';
import { cellAt } from '@butcher/core/rules/price-lists/cells';
import type { ListedSheet } from '@butcher/core/rules/price-lists/listed-rows';
import { unusedColumns } from '@butcher/core/rules/price-lists/marks';
import { priceRoleOf } from '@butcher/core/rules/price-lists/titles';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Choices } from '../../../ui/Choices';
import { Ruled, Stack } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import type { Draft } from './draft';

const NONE = -1;
const EXAMPLE_LENGTH = 30;

/** As a spreadsheet names its columns: A to Z, then AA. */
const letterOf = (index: number): string =>
  index < 0 ? '' : letterOf(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));

export function useColumnLabel(): (sheet: ListedSheet, column: number | undefined) => string {
  const say = useText(priceListText);
  return ({ table }, column) =>
    column === undefined ? say.noColumn : cellAt(table.titles, column) || say.column(letterOf(column));
}

/** The sheet's columns that have a cell that fits, each with the first such cell. */
function useColumnOptions(
  sheet: ListedSheet,
  fits: (cell: string) => unknown,
): { value: number; label: string; detail: string }[] {
  const labelOf = useColumnLabel();
  const lines = [...sheet.rows, ...sheet.table.lines];
  return unusedColumns(sheet.table, {}).flatMap((value) => {
    const example = lines.find(({ cells }) => fits(cellAt(cells, value)))?.cells[value];
    return example ? { value, label: labelOf(sheet, value), detail: example.slice(0, EXAMPLE_LENGTH) } : [];
  });
}

/** A column has one role at most. */
export const withColumn = (
  columns: Columns,
  role: ColumnRole,
  column: number,
  dropped: readonly string[] = [],
): Columns => ({
  ...Object.fromEntries(
    Object.entries(columns).filter(
      ([other, taken]) => taken !== column && ![role, ...dropped].includes(other),
    ),
  ),
  ...(column !== NONE && { [role]: column }),
});

export interface SheetProps {
  draft: Draft;
  sheet: ListedSheet;
}

export function ColumnChoice({
  draft,
  sheet,
  role,
  onChosen,
}: SheetProps & { role: ColumnRole; onChosen?: () => void }): ReactNode {
  const say = useText(priceListText);
  const options = useColumnOptions(sheet, Boolean);
  const isPrice = PRICE_ROLES.some((each) => each === role);
  return (
    <Choices
      label={say.roles[role]}
      hideLabel
      options={onChosen ? [...options, { value: NONE, label: say.noColumn }] : options}
      value={sheet.columns[role] ?? NONE}
      onChange={(column) => {
        draft.answerLayout(
          { columns: withColumn(sheet.columns, role, column), ...(isPrice && { isPriceChosen: true }) },
          sheet,
        );
        onChosen?.();
      }}
    />
  );
}

/** A column for kilos and one for pieces go together. Any other is the only price. */
export function priceColumnAnswer(
  { table, columns }: ListedSheet,
  column: number,
): Omit<LayoutAnswer, 'key'> {
  const role = priceRoleOf(cellAt(table.titles, column));
  return {
    columns: withColumn(columns, role, column, role === 'price' ? PRICE_ROLES : ['price']),
    isPriceChosen: true,
  };
}

export function PriceColumnChoice({ draft, sheet }: SheetProps): ReactNode {
  return (
    <Choices
      label={useText(priceListText).roles.price}
      hideLabel
      options={useColumnOptions(sheet, amountIn)}
      value={undefined}
      onChange={(column) => draft.answerLayout(priceColumnAnswer(sheet, column), sheet)}
    />
  );
}

/** A column of prices before VAT has no role, yet stands in wherever the price with VAT is empty. */
const standsIn = ({ rows }: ListedSheet, column: number): boolean =>
  rows.some(({ terms }) => terms?.prices.unit.column === column);

export function ColumnSummary({ sheets }: Draft): ReactNode {
  const say = useText(priceListText);
  const labelOf = useColumnLabel();
  const labels = (columnsOf: (sheet: ListedSheet) => number[]): string =>
    [
      ...new Set(
        sheets.flatMap((sheet) =>
          sheet.rows.length > 0 ? columnsOf(sheet).map((column) => labelOf(sheet, column)) : [],
        ),
      ),
    ].join(', ');
  const withoutRole = ({ table, columns }: ListedSheet): number[] => unusedColumns(table, columns);
  const prices = labels((sheet) => [
    ...PRICE_ROLES.flatMap((role) => sheet.columns[role] ?? []),
    ...withoutRole(sheet).filter((column) => standsIn(sheet, column)),
  ]);
  const unused = labels((sheet) => withoutRole(sheet).filter((column) => !standsIn(sheet, column)));
  return (
    <>
      {prices !== '' && <Text variant="detail">{say.pricesFrom(prices)}</Text>}
      {unused !== '' && (
        <Text variant="detail" numberOfLines={3}>
          {say.unusedColumns(unused)}
        </Text>
      )}
    </>
  );
}

function SheetColumns({ draft, sheet, onClose }: SheetProps & { onClose: () => void }): ReactNode {
  const say = useText(priceListText);
  const labelOf = useColumnLabel();
  const [role, setRole] = useState<ColumnRole>();
  return (
    <Sheet title={role ? say.roles[role] : say.columns} onClose={onClose}>
      {role ? (
        <ColumnChoice draft={draft} sheet={sheet} role={role} onChosen={() => setRole(undefined)} />
      ) : (
        <Stack gap="xs">
          <Ruled>
            {CHOSEN_ROLES.map((each) => (
              <LinkRow
                key={each}
                glyph={Table}
                label={say.roles[each]}
                detail={labelOf(sheet, sheet.columns[each])}
                onPress={() => setRole(each)}
              />
            ))}
          </Ruled>
        </Stack>
      )}
    </Sheet>
  );
}

/** For a workbook, it leads first to its sheets. */
export function CorrectColumns(draft: Draft): ReactNode {
  const say = useText(priceListText);
  const { sheets } = draft;
  const [shown, setShown] = useState<number | 'sheets'>();
  const close = (): void => setShown(undefined);
  const opened = typeof shown === 'number' && sheets[shown];
  return (
    <>
      {sheets.length > 1 ? (
        <Button
          label={say.sheets(sheets.filter((sheet) => !sheet.isLeftOut).length, sheets.length)}
          look="link"
          onPress={() => setShown('sheets')}
        />
      ) : (
        <Button label={say.correctColumns} look="link" onPress={() => setShown(0)} />
      )}
      {shown === 'sheets' && (
        <Sheet title={say.sheetsTitle} onClose={close}>
          {sheets.map((sheet, index) => (
            <Stack key={index} gap="none" role="group" aria-label={sheet.table.sheet}>
              <Toggle
                label={sheet.table.sheet}
                detail={sheet.isLeftOut ? undefined : say.products(sheet.rows.length)}
                value={!sheet.isLeftOut}
                onChange={(isTaken) => draft.setLeftOut(sheet, !isTaken)}
              />
              {!sheet.isLeftOut && (
                <Button label={say.correctColumns} look="link" onPress={() => setShown(index)} />
              )}
            </Stack>
          ))}
        </Sheet>
      )}
      {opened && <SheetColumns draft={draft} sheet={opened} onClose={close} />}
    </>
  );
}
