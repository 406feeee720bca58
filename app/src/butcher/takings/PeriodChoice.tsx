import {
  daysIn,
  LONGEST_SPAN_DAYS,
  type Period,
  type Span,
  type Takings,
} from '@butcher/core/contract/receipts';
import { takingsText } from '@butcher/core/locales/butcher/takings';
import { capitalize } from '@butcher/core/locales/formats';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { useIsTablet } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Calendar } from '../slots/Calendar';

type Past = Pick<Takings, 'today' | 'earlierMonths'>;

function DatesChoice({ past, onChoose }: { past: Past; onChoose: (span: Span) => void }): ReactNode {
  const say = useText(takingsText);
  const format = useFormats();
  const [picked, setPicked] = useState<string[]>([]);
  const [firstDate, lastDate = firstDate] = picked;
  const span = firstDate && lastDate ? { firstDate, lastDate } : null;
  const isTooLong = span !== null && daysIn(span) > LONGEST_SPAN_DAYS;
  const { today, earlierMonths } = past;
  return (
    <>
      <Text variant="detail">{say.pickDates}</Text>
      <Calendar
        bounds={{ from: `${earlierMonths.at(-1) ?? today.slice(0, 7)}-01`, to: today }}
        opensOn={today}

        chosen={span && { from: span.firstDate, to: span.lastDate }}
        onPick={(date) => setPicked(picked.length === 1 ? [...picked, date].sort() : [date])}
      />
      {isTooLong && <Notice tone="warn" text={say.tooLong} />}
      <Button
        label={span && daysIn(span) === 1 ? say.showDay(format.date(span.firstDate)) : say.showDates}
        disabled={!span || isTooLong}
        onPress={() => span && onChoose(span)}
      />
    </>
  );
}

interface PeriodChoiceProps {
  value: Period;
  past: Past | undefined;
  onChange: (period: Period) => void;
}

export function PeriodChoice({ value, past, onChange }: PeriodChoiceProps): ReactNode {
  const say = useText(takingsText);
  const isTablet = useIsTablet();
  const [sheet, setSheet] = useState<'earlier' | 'dates' | null>(null);
  const earlierMonths = past?.earlierMonths ?? [];
  const offered = (['today', 'week', 'month', 'earlier', 'dates'] as const).filter(
    (period) => period !== 'earlier' || earlierMonths.length > 0,
  );
  const name = typeof value === 'string' ? value : 'dates';
  function choose(period: Period): void {
    setSheet(null);
    onChange(period);
  }
  return (
    <>
      <Choices
        label={say.period}
        hideLabel
        columns={offered.length === 4 && !isTablet ? 2 : undefined}
        options={offered.map((period) => ({ value: period, label: say.periods[period] }))}
        value={earlierMonths.includes(name) ? 'earlier' : name}
        onChange={(period) =>
          period === 'earlier' || period === 'dates' ? setSheet(period) : onChange(period)
        }
      />
      {sheet && past && (
        <Sheet title={say.periods[sheet]} onClose={() => setSheet(null)}>
          {sheet === 'dates' ? (
            <DatesChoice past={past} onChoose={choose} />
          ) : (
            <Choices
              label={say.periods.earlier}
              hideLabel
              columns={1}
              options={earlierMonths.map((month) => ({ value: month, label: capitalize(say.month(month)) }))}
              value={name}
              onChange={choose}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
