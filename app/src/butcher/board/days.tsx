import type { Board } from '@butcher/core/contract/board';
import type { OrderSummary } from '@butcher/core/contract/orders';
import { boardText } from '@butcher/core/locales/butcher/board';
import { capitalize } from '@butcher/core/locales/formats';
import { daysOf, groupsOfDay, type Group } from '@butcher/core/rules/board';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { operationQuery } from '../../api/hooks';
import { useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Chip } from '../../ui/Choices';
import { Row } from '../../ui/layout';
import { Pending } from '../../ui/states';

export interface BoardDay {
  today: string;
  date: string;
  /** Those that can be chosen. */
  days: { date: string; orderCount: number; unseenCount: number }[];
  groups: Record<Group, OrderSummary[]>;
  /** Stands for a later day's orders until they are read. */
  pending?: ReactElement;
}

/** The chosen day, or else the first that has orders. */
export function useBoardDay({ today, orders, laterDays = [] }: Board, chosen?: string): BoardDay {
  const { shopId } = useWorkplace();
  const given = daysOf(orders, today);
  const later = new Map(laterDays.map((day) => [day.date, day]));
  const withOrders = [...given.keys(), ...later.keys()].sort();
  const date = chosen !== undefined && chosen >= today ? chosen : (withOrders[0] ?? today);
  const isLater = later.has(date);
  const reading = useQuery({
    ...operationQuery('get_board', { shopId, day: date }, { live: true, kept: true }),
    enabled: isLater,
  });
  const groups = groupsOfDay(orders, date, today);
  return {
    today,
    date,
    days: [...new Set([today, date, ...withOrders])]
      .filter(Boolean)
      .sort()
      .map((each) => ({ date: each, orderCount: 0, unseenCount: 0, ...given.get(each), ...later.get(each) })),
    groups: isLater
      ? { ...groupsOfDay(reading.data?.orders ?? [], date, today), requests: groups.requests }
      : groups,
    pending: isLater && !reading.data ? <Pending reading={reading} /> : undefined,
  };
}

interface DayChoiceProps extends Pick<BoardDay, 'today' | 'days'> {
  /** None while the board shows something else than a day. */
  value: string | undefined;
  onChange: (date: string) => void;
}

export function DayChoice({ today, days, value, onChange }: DayChoiceProps): ReactNode {
  const say = useText(boardText);
  const format = useFormats();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <Row role="radiogroup" aria-label={say.day} gap="s">
        {days.map(({ date, orderCount, unseenCount }) => (
          <Chip
            key={date}
            label={capitalize(format.day(date, today))}
            detail={unseenCount > 0 ? say.withUnseen(orderCount, unseenCount) : say.toHandOver(orderCount)}
            chosen={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
