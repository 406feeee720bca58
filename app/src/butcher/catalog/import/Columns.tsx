import {
  COLUMN_ROLES,
  PRICE_ROLES,
  type ColumnRole,
  type PriceTable,
} from '@butcher/core/contract/price-lists';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Choices } from '../../../ui/Choices';
import { Ruled, Stack } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import type { Draft } from './draft';

const NONE = -1;
const EXAMPLE_LENGTH = 30;

/** As a spreadsheet names its columns: A to Z, then AA. */
const letterOf = (index: number): string =>
  index < 0 ? '' : letterOf(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));

function useColumnLabel({ titles }: PriceTable): (column: number | undefined) => string {
  const say = useText(priceListText);
  return (column) => {
    if (column === undefined) return say.noColumn;
    const title = titles[column] ?? '';
    return title || say.column(letterOf(column));
  };
}

interface ColumnChoiceProps {
  draft: Draft;
  role: ColumnRole;
  onChosen?: () => void;
}

/** The file's columns, each with its first value, for the butcher to say which one plays `role`. */
export function ColumnChoice({
  draft: { table, preview, answer },
  role,
  onChosen,
}: ColumnChoiceProps): ReactNode {
  const say = useText(priceListText);
  const labelOf = useColumnLabel(table);
  const width = Math.max(...table.lines.map(({ cells }) => cells.length));
  const options = Array.from({ length: width }, (_, value) => ({
    value,
    label: labelOf(value),
    detail: table.lines.find(({ cells }) => cells[value])?.cells[value]?.slice(0, EXAMPLE_LENGTH),
  })).filter(({ detail }) => detail);

  function choose(column: number): void {
    const others = Object.entries(preview.columns).filter(([, taken]) => taken !== column);
    answer({ columns: { ...Object.fromEntries(others), [role]: column === NONE ? undefined : column } });
    onChosen?.();
  }

  const chosen = preview.columns[role];
  return (
    <Choices
      label={say.roles[role]}
      hideLabel
      options={
        chosen === undefined && !onChosen ? options : [...options, { value: NONE, label: say.noColumn }]
      }
      value={chosen ?? NONE}
      onChange={choose}
    />
  );
}

export function PriceSource({ table, preview }: Draft): ReactNode {
  const say = useText(priceListText);
  const labels = PRICE_ROLES.flatMap((role) => preview.columns[role] ?? []).map(useColumnLabel(table));
  return labels.length > 0 && <Text variant="detail">{say.pricesFrom(labels.join(', '))}</Text>;
}

export function CorrectColumns(draft: Draft): ReactNode {
  const say = useText(priceListText);
  const labelOf = useColumnLabel(draft.table);
  const [shown, setShown] = useState<ColumnRole | 'all'>();
  return (
    <>
      <Button label={say.correctColumns} look="link" onPress={() => setShown('all')} />
      {shown && (
        <Sheet title={shown === 'all' ? say.columns : say.roles[shown]} onClose={() => setShown(undefined)}>
          {shown === 'all' ? (
            <Stack gap="xs">
              <Ruled>
                {COLUMN_ROLES.map((role) => (
                  <LinkRow
                    key={role}
                    glyph={Table}
                    label={say.roles[role]}
                    detail={labelOf(draft.preview.columns[role])}
                    onPress={() => setShown(role)}
                  />
                ))}
              </Ruled>
            </Stack>
          ) : (
            <ColumnChoice draft={draft} role={shown} onChosen={() => setShown('all')} />
          )}
        </Sheet>
      )}
    </>
  );
}
