import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { capitalize, MONDAY_FIRST } from '@butcher/core/locales/formats';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, useState, type ReactNode } from 'react';
import { isOnlyReplyLost } from '../../api/lost-reply';
import { useText, useFormats } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { seenBefore } from '../../ui/followed-form';
import { Icon } from '../../ui/Icon';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { WeekdayChips } from '../../ui/WeekdayChips';
import { DaySheet, type DayEditing, type Saving } from './DaySheet';
import { isSameDay, periodsOn, replaceDays, type Period } from './periods';

interface WeekProps extends DayEditing {
  week: Period[];
  saving: Saving;
  describeDay: (weekday: number) => ReactNode;
  /** `seen` is the week that the edit started from. */
  onSave: (edit: { week: Period[]; seen: Period[] }, onSuccess: () => void) => void;
}

/** Seven days, each of which the owner opens to edit. */
export function Week({ week, describeDay, onSave, ...editing }: WeekProps): ReactNode {
  const format = useFormats();
  const isOwner = useWorkplace().role === 'owner';
  const say = useText(scheduleText);
  const [opened, setOpened] = useState<{ weekday: number; week: Period[] } | null>(null);
  const [otherDays, setOtherDays] = useState<number[]>([]);
  const [sent, setSent] = useState<{ weekdays: number[]; week: Period[] }>();
  const started = opened?.week ?? week;

  function close(): void {
    setOpened(null);
    setOtherDays([]);
    editing.saving.reset();
  }

  function save(weekdays: number[], periods: Period[]): void {
    const seen = seenBefore(editing.saving.error, started, week);
    const edited = replaceDays(seen, weekdays, periods);
    setSent({ weekdays, week: edited });
    onSave({ week: edited, seen }, close);
  }

  const wentThrough = isOnlyReplyLost({ error: editing.saving.error, variables: sent }, (edit) =>
    edit.weekdays.every((weekday) => isSameDay(weekday, week, edit.week)),
  );

  function newsOf(weekday: number): string[] {
    if (isSameDay(weekday, week, started)) return [];
    const now = periodsOn(weekday, week);
    const paces = now.flatMap(({ lengthMin, capacity }) =>
      lengthMin && capacity ? say.slots.pace(lengthMin, capacity) : [],
    );
    return [[capitalize(format.weekday(weekday)), format.hours(now), ...new Set(paces)].join(' · ')];
  }

  return (
    <Card gap="s">
      <Ruled>
        {MONDAY_FIRST.map((weekday) => {
          const day = (
            <Row>
              <Stack gap="none" fill>
                <Text variant="strong">{capitalize(format.weekday(weekday))}</Text>
                {describeDay(weekday)}
              </Stack>
              {isOwner && <Icon glyph={Pencil} />}
            </Row>
          );
          if (!isOwner) return <Fragment key={weekday}>{day}</Fragment>;
          return (
            <Tappable key={weekday} onPress={() => setOpened({ weekday, week })}>
              {day}
            </Tappable>
          );
        })}
      </Ruled>
      {opened && (
        <DaySheet
          {...editing}
          saving={{ ...editing.saving, wentThrough }}
          title={capitalize(format.weekday(opened.weekday))}
          weekday={opened.weekday}
          periods={periodsOn(opened.weekday, started)}
          news={[opened.weekday, ...otherDays].flatMap(newsOf)}
          onSave={(periods) => save([opened.weekday, ...otherDays], periods)}
          onClose={close}
        >
          <WeekdayChips
            label={say.day.copyTo}
            except={opened.weekday}
            chosen={otherDays}
            onChange={setOtherDays}
          />
        </DaySheet>
      )}
    </Card>
  );
}
