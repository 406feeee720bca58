import { takingsText } from '@butcher/core/locales/butcher/takings';
import { capitalize } from '@butcher/core/locales/formats';
import { useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { Choices } from '../../ui/Choices';
import { useIsTablet } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';

const CURRENT_PERIODS = ['today', 'week', 'month'] as const;

interface PeriodChoiceProps {
  value: string;
  earlierMonths: string[];
  onChange: (period: string) => void;
}

export function PeriodChoice({ value, earlierMonths, onChange }: PeriodChoiceProps): ReactNode {
  const say = useText(takingsText);
  const isTablet = useIsTablet();
  const [isChoosingMonth, setChoosingMonth] = useState(false);
  const hasPast = earlierMonths.length > 0;
  const offered = hasPast ? ([...CURRENT_PERIODS, 'earlier'] as const) : CURRENT_PERIODS;
  return (
    <>
      <Choices
        label={say.period}
        hideLabel
        columns={hasPast && !isTablet ? 2 : undefined}
        options={offered.map((period) => ({ value: period, label: say.periods[period] }))}
        value={earlierMonths.includes(value) ? 'earlier' : value}
        onChange={(period) => (period === 'earlier' ? setChoosingMonth(true) : onChange(period))}
      />
      {isChoosingMonth && (
        <Sheet title={say.periods.earlier} onClose={() => setChoosingMonth(false)}>
          <Choices
            label={say.periods.earlier}
            hideLabel
            columns={1}
            options={earlierMonths.map((month) => ({ value: month, label: capitalize(say.month(month)) }))}
            value={value}
            onChange={(month) => {
              setChoosingMonth(false);
              onChange(month);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
