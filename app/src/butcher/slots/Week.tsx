import { capitalize, MONDAY_FIRST } from '@butcher/core/locales/formats';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, useState, type ReactNode } from 'react';
import { useFormats } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Icon } from '../../ui/Icon';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { DaySheet, type DayEditing } from './DaySheet';
import { periodsOn, replaceDays, type Period } from './periods';

interface WeekProps extends DayEditing {
  week: Period[];
  describeDay: (weekday: number) => ReactNode;
  onSave: (week: Period[], onSuccess: () => void) => void;
}

/** Seven days, each of which the owner opens to edit. */
export function Week({ week, describeDay, onSave, ...editing }: WeekProps): ReactNode {
  const format = useFormats();
  const isOwner = useWorkplace().role === 'owner';
  const [openDay, setOpenDay] = useState<number | null>(null);
  function close(): void {
    setOpenDay(null);
    editing.saving.reset();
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
            <Tappable key={weekday} onPress={() => setOpenDay(weekday)}>
              {day}
            </Tappable>
          );
        })}
      </Ruled>
      {openDay !== null && (
        <DaySheet
          {...editing}
          weekday={openDay}
          periods={periodsOn(openDay, week)}
          onSave={(weekdays, periods) => onSave(replaceDays(week, weekdays, periods), close)}
          onClose={close}
        />
      )}
    </Card>
  );
}
