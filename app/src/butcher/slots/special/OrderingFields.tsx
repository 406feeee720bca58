import { specialDaysText } from '@butcher/core/locales/butcher/special-days';
import { capitalize } from '@butcher/core/locales/formats';
import { addDays } from '@butcher/core/rules/dates';
import { SPECIAL_LIMITS } from '@butcher/core/rules/special-days';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../../device/language';
import { Card, Ruled } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { LinkRow } from '../../../ui/rows';
import { Sheet } from '../../../ui/Sheet';
import { Toggle } from '../../../ui/Toggle';
import { Calendar } from '../Calendar';
import { orderingOf, type Draft } from './draft';

const ENDS = ['from', 'until'] as const;

interface OrderingFieldsProps {
  draft: Draft;
  today: string;
  isWrong: boolean;
  onChange: (ordering: Draft['ordering']) => void;
}

export function OrderingFields({ draft, today, isWrong, onChange }: OrderingFieldsProps): ReactNode {
  const { orders: say, usualOrdering } = useText(specialDaysText);
  const format = useFormats();
  const [picking, setPicking] = useState<(typeof ENDS)[number] | null>(null);
  const ordering = orderingOf(draft, today);
  const lastDate = draft.days.at(-1)?.date ?? today;
  return (
    <Card gap="s">
      <Ruled>
        <Toggle
          label={say.ahead}
          detail={draft.ordering ? say.announced : usualOrdering}
          value={draft.ordering !== null}
          onChange={(isAhead) => onChange(isAhead ? {} : null)}
        />
        {ordering &&
          ENDS.map((end) => (
            <LinkRow
              key={end}
              glyph={CalendarDays}
              label={say[end]}
              detail={capitalize(format.day(ordering[end]))}
              onPress={() => setPicking(end)}
            />
          ))}
      </Ruled>
      {isWrong && <Notice tone="bad" text={say.wrong} />}
      {picking && ordering && (
        <Sheet title={say[picking]} onClose={() => setPicking(null)}>
          <Calendar
            bounds={{ from: addDays(lastDate, -SPECIAL_LIMITS.daysAhead), to: lastDate }}
            opensOn={isWrong ? lastDate : ordering[picking]}

            chosen={{ from: ordering[picking], to: ordering[picking] }}
            onPick={(date) => {
              onChange({ ...draft.ordering, [picking]: date });
              setPicking(null);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
