import { MOST_DAYS_SEARCHED } from '@butcher/core/contract/board';
import { boardText } from '@butcher/core/locales/butcher/board';
import { addDays } from '@butcher/core/rules/dates';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { operationQuery } from '../../api/hooks';
import { useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Chip } from '../../ui/Choices';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { Calendar } from '../slots/Calendar';
import type { DateRange } from '../slots/date-range';
import type { Listing } from './Cards';

const YEAR = 366;

/** The other end follows if it must, so that the period is always one that can be searched. */
function withEnd({ from, to }: DateRange, end: keyof DateRange, date: string): DateRange {
  const middleOf = (...dates: string[]): string => dates.sort()[1] ?? date;
  return end === 'from'
    ? { from: date, to: middleOf(date, to, addDays(date, MOST_DAYS_SEARCHED - 1)) }
    : { from: middleOf(addDays(date, 1 - MOST_DAYS_SEARCHED), from, date), to: date };
}

interface PeriodChoiceProps {
  today: string;
  period: DateRange;
  onChange: (period: DateRange) => void;
}

function PeriodChoice({ today, period, onChange }: PeriodChoiceProps): ReactNode {
  const say = useText(boardText).byProduct;
  const format = useFormats();
  const [edited, edit] = useState<keyof DateRange>();
  return (
    <>
      {(['from', 'to'] as const).map((end) => (
        <Chip key={end} label={say[end]} detail={format.date(period[end])} onPress={() => edit(end)} />
      ))}
      {edited && (
        <Sheet title={say[edited]} onClose={() => edit(undefined)}>
          <Calendar
            bounds={{ from: addDays(today, -10 * YEAR), to: addDays(today, YEAR) }}
            opensOn={period[edited]}

            chosen={period}
            onPick={(date) => {
              onChange(withEnd(period, edited, date));
              edit(undefined);
            }}
          />
          <Text variant="detail">{say.longest(MOST_DAYS_SEARCHED)}</Text>
        </Sheet>
      )}
    </>
  );
}

/** Everybody who ordered a product over a period, which is what a recall needs. An empty query asks nothing. */
export function useProductSearch(query: string, knownToday: string): Listing {
  const say = useText(boardText).byProduct;
  const { shopId } = useWorkplace();
  const [deviceDate] = useState(() => new Date().toISOString().slice(0, 10));
  const today = knownToday || deviceDate;
  const [chosen, choose] = useState<DateRange>();
  const period = chosen ?? { from: addDays(today, -30), to: addDays(today, 7) };
  const reading = useQuery({
    ...operationQuery('find_orders_by_product', { shopId, query, ...period }, { live: true }),
    enabled: query !== '',
    gcTime: 0,
  });
  const orders = reading.data?.orders;
  return {
    orders: orders ?? [],
    empty: orders ? say.nothingFound : <Pending reading={reading} />,
    header: (
      <Row wrap gap="s">
        <PeriodChoice today={today} period={period} onChange={choose} />
        {orders && <Text variant="strong">{say.count(orders.length)}</Text>}
      </Row>
    ),
  };
}
