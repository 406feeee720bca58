import type { ShopSchedule } from '@butcher/core/contract/schedule';
import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Badge } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Empty, Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { periodsOn, TypedPace, usualPace, withPace, type Pace } from './periods';
import { SlotLength } from './SlotLength';
import { useScheduleWrite } from './use-schedule';
import { Week } from './Week';

interface Props {
  schedule: ShopSchedule;
}

function DaySlots({ schedule, weekday }: Props & { weekday: number }): ReactNode {
  const say = useText(scheduleText).slots;
  const format = useFormats();
  const templates = periodsOn(weekday, schedule.templates);
  if (templates.length === 0) return <Text variant="detail">{say.noPickups}</Text>;

  const hours = periodsOn(weekday, schedule.hours);
  const fitsHours = templates.every(({ start, end }) =>
    hours.some((open) => open.start <= start && end <= open.end),
  );
  const warning = schedule.slotCounts[weekday] === 0 ? say.unusable : !fitsHours && say.clipped;
  const paceOf = ({ lengthMin, capacity }: Pace): string => say.pace(lengthMin, capacity);
  return (
    <>
      {[...new Set(templates.map(paceOf))].map((pace) => (
        <Text key={pace} variant="detail">
          {`${format.hours(templates.filter((each) => paceOf(each) === pace))}\n${pace}`}
        </Text>
      ))}
      {warning && <Badge tone="warn" text={warning} />}
    </>
  );
}

function RefillSheet({ schedule, onClose }: Props & { onClose: () => void }): ReactNode {
  const say = useText(scheduleText);
  const { shopId } = useWorkplace();
  const { lengthMin, capacity } = usualPace(schedule.templates);
  const { control, submit } = useSchemaForm(TypedPace, { lengthMin, capacity: String(capacity) });
  const save = useScheduleWrite('save_slot_templates');
  const refill = submit((pace) =>
    save.mutate(
      { shopId, templates: withPace(schedule.hours, pace), seen: schedule.templates },
      { onSuccess: onClose },
    ),
  );
  return (
    <Sheet title={say.slots.fill} onClose={onClose}>
      <Text>{say.slots.fillReplaces}</Text>
      <SlotLength control={control} name="lengthMin" />
      <FormField
        control={control}
        name="capacity"
        label={say.day.capacity}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Failure error={save.error} />
      <Button label={say.slots.replace} writes busy={save.isPending} onPress={refill} />
    </Sheet>
  );
}

export function SlotWeek({ schedule }: Props): ReactNode {
  const say = useText(scheduleText).slots;
  const navigation = useNavigation();
  const { shopId, role } = useWorkplace();
  const [isRefilling, setRefilling] = useState(false);
  const save = useScheduleWrite('save_slot_templates');
  const { hours, templates } = schedule;
  const pace = usualPace(templates);
  const isOwner = role === 'owner';

  if (isOwner && hours.length === 0) {
    return (
      <Empty glyph={CalendarClock} title={say.none} text={say.hoursFirst}>
        <Button label={say.toHours} onPress={() => navigation.navigate('OpeningHours')} />
      </Empty>
    );
  }
  if (isOwner && templates.length === 0) {
    const fill = (): void => save.mutate({ shopId, templates: withPace(hours, pace), seen: [] });
    return (
      <Empty glyph={CalendarClock} title={say.none} text={say.fillGives(pace.lengthMin, pace.capacity)}>
        <Failure error={save.error} />
        <Button label={say.fill} writes busy={save.isPending} onPress={fill} />
      </Empty>
    );
  }
  return (
    <>
      <Week
        week={templates}
        describeDay={(weekday) => <DaySlots schedule={schedule} weekday={weekday} />}
        pace={pace}
        emptyDay={say.emptyDay}
        saving={save}
        onSave={({ week, seen }, onSuccess) =>
          save.mutate({ shopId, templates: withPace(week, pace), seen: withPace(seen, pace) }, { onSuccess })
        }
      />
      {isOwner && <Button label={say.fill} look="outline" writes onPress={() => setRefilling(true)} />}
      {isRefilling && <RefillSheet schedule={schedule} onClose={() => setRefilling(false)} />}
    </>
  );
}
