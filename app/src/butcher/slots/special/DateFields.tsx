import type { ShopSchedule } from '@butcher/core/contract/schedule';
import type { SpecialDay } from '@butcher/core/contract/special-days';
import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { specialDaysText } from '@butcher/core/locales/butcher/special-days';
import { capitalize } from '@butcher/core/locales/formats';
import { weekdayOf } from '@butcher/core/rules/dates';
import { SPECIAL_LIMITS } from '@butcher/core/rules/special-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../../device/language';
import { Icon } from '../../../ui/Icon';
import { Card, Row, Ruled, Stack } from '../../../ui/layout';
import { Badge, Notice } from '../../../ui/Notice';
import { Tappable } from '../../../ui/Tappable';
import { Heading, Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import { Calendar } from '../Calendar';
import { covers } from '../date-range';
import { DaySheet } from '../DaySheet';
import { usualPace, withPace, type Pace, type Period } from '../periods';
import { periodsOfDay, withDate } from './draft';

interface Days {
  days: SpecialDay[];
  onChange: (days: SpecialDay[]) => void;
}

function HoursSheet({
  day,
  days,
  pace,
  onChange,
  onClose,
}: Days & { day: SpecialDay; pace: Pace; onClose: () => void }): ReactNode {
  const say = useText(specialDaysText).dates;
  const [isForAll, setForAll] = useState(false);

  function keep(typed: Period[]): void {
    const periods = withPace(typed, pace);
    const changed = days.map((each) => (isForAll || each.date === day.date ? { ...each, periods } : each));
    onChange(changed.filter((each) => each.periods.length > 0));
    onClose();
  }

  return (
    <DaySheet
      title={capitalize(useFormats().day(day.date))}
      weekday={weekdayOf(day.date)}
      periods={periodsOfDay(day)}
      pace={pace}
      emptyDay={say.emptyDay}
      onSave={keep}
      onClose={onClose}
    >
      {days.length > 1 && <Toggle label={say.sameForAll} value={isForAll} onChange={setForAll} />}
    </DaySheet>
  );
}

interface DateFieldsProps extends Days {
  schedule: ShopSchedule;
  /** The dates of the shop's other special days. */
  taken: string[];
  isMissing: boolean;
}

export function DateFields({ days, schedule, taken, isMissing, onChange }: DateFieldsProps): ReactNode {
  const say = useText(specialDaysText).dates;
  const { pace } = useText(scheduleText).slots;
  const format = useFormats();
  const [opened, setOpened] = useState<SpecialDay | null>(null);
  const { today, lastClosableDate, closures, templates } = schedule;

  function toggle(date: string): void {
    const others = days.filter((day) => day.date !== date);
    if (others.length < days.length) onChange(others);
    else if (days.length < SPECIAL_LIMITS.dates) onChange(withDate(days, date, schedule));
  }

  return (
    <Card gap="s">
      <Heading>{say.title}</Heading>
      <Text variant="detail">{say.lead}</Text>
      <Ruled>
        <Calendar
          bounds={{ from: today, to: lastClosableDate }}
          opensOn={days.find(({ date }) => date >= today)?.date}
          closed={closures}
          taken={taken}
          chosen={days.map(({ date }) => ({ from: date, to: date }))}
          onPick={toggle}
        />
        {days.map((day) => (
          <Tappable key={day.date} onPress={() => setOpened(day)}>
            <Row>
              <Stack gap="none" fill>
                <Text variant="strong">{capitalize(format.day(day.date))}</Text>
                <Text variant="detail">
                  {[
                    format.hours(periodsOfDay(day)),
                    ...new Set(day.periods.map((each) => pace(each.lengthMin, each.capacity))),
                  ].join('\n')}
                </Text>
                {closures.some((closure) => covers(closure, day.date)) && (
                  <Badge tone="warn" text={say.closed} />
                )}
              </Stack>
              <Icon glyph={Pencil} />
            </Row>
          </Tappable>
        ))}
      </Ruled>
      {isMissing && <Notice tone="bad" text={say.missing} />}
      {opened && (
        <HoursSheet
          day={opened}
          days={days}
          pace={usualPace(templates)}
          onChange={onChange}
          onClose={() => setOpened(null)}
        />
      )}
    </Card>
  );
}
