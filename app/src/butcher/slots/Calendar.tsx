import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { capitalize, MONDAY_FIRST } from '@butcher/core/locales/formats';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats, useLanguage, useText } from '../../device/language';
import { IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { covers, type DateRange } from './date-range';

/** Every month gets six weeks, so that the arrows stay under the finger. */
const CELLS = 42;

const useStyles = themedStyles(({ colors }) => ({
  calendar: { marginHorizontal: -space.s },
  column: { width: '14.28%', alignItems: 'center' },
  cell: {
    minWidth: 0,
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.control,
  },
  closed: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.accent },
}));

const dayOf = (month: Date, day: number, monthsLater = 0): Date =>
  new Date(Date.UTC(month.getUTCFullYear(), month.getUTCMonth() + monthsLater, day));

/** Null where a cell belongs to a neighbouring month. */
const cellsOf = (month: Date): (string | null)[] =>
  Array.from({ length: CELLS }, (_, index) => {
    const day = dayOf(month, index + 1 - MONDAY_FIRST.indexOf(month.getUTCDay()));
    return day.getUTCMonth() === month.getUTCMonth() ? day.toISOString().slice(0, 10) : null;
  });

interface CalendarProps {
  /** The dates that can be picked. */
  bounds: DateRange;
  /** A date of the month shown first, if that is not the earliest. */
  opensOn?: string;
  closed?: DateRange[];
  /** Dates within the bounds that cannot be picked. */
  taken?: string[];
  chosen: DateRange | DateRange[] | null;
  onPick: (date: string) => void;
}

export function Calendar({
  bounds,
  opensOn = bounds.from,
  closed = [],
  taken = [],
  chosen,
  onPick,
}: CalendarProps): ReactNode {
  const styles = useStyles();
  const say = useText(scheduleText).closures;
  const format = useFormats();
  const [month, setMonth] = useState(() => dayOf(new Date(opensOn), 1));
  const monthName = month.toLocaleDateString(useLanguage(), {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const cells = cellsOf(month);

  return (
    <Stack gap="xs" style={styles.calendar}>
      <Row spread>
        <IconButton
          label={say.previousMonth}
          glyph={ChevronLeft}
          repeats
          disabled={cells.includes(bounds.from)}
          onPress={() => setMonth(dayOf(month, 1, -1))}
        />
        <Text variant="strong" centered aria-live="polite">
          {capitalize(monthName)}
        </Text>
        <IconButton
          label={say.nextMonth}
          glyph={ChevronRight}
          repeats
          disabled={cells.includes(bounds.to)}
          onPress={() => setMonth(dayOf(month, 1, 1))}
        />
      </Row>
      <Row gap="none" wrap>
        {MONDAY_FIRST.map((weekday) => (
          <View key={weekday} aria-hidden style={styles.column}>
            <Text variant="detail">{capitalize(format.weekday(weekday)).charAt(0)}</Text>
          </View>
        ))}
        {cells.map((date, index) => {
          if (!date) return <View key={index} style={[styles.column, styles.cell]} />;
          const isChosen = [chosen ?? []].flat().some((range) => covers(range, date));
          const isClosed = closed.some((closure) => covers(closure, date));
          return (
            <Tappable
              key={date}
              role="checkbox"
              aria-label={format.day(date)}
              aria-checked={isChosen}
              disabled={!covers(bounds, date) || (taken.includes(date) && !isChosen)}
              style={[styles.column, styles.cell, isClosed && styles.closed, isChosen && styles.chosen]}
              onPress={() => onPick(date)}
            >
              <Text variant="label" color={isChosen ? 'onAccent' : 'ink'} struck={isClosed}>
                {format.dayTile(date).detail}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Stack>
  );
}
