import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { PendingScreen, Screen } from '../../ui/Screen';
import { shownData } from '../../ui/states';
import { Text } from '../../ui/Text';
import { periodsOn } from './periods';
import { StrandedBookings } from './StrandedBookings';
import { useSchedule, useScheduleWrite } from './use-schedule';
import { Week } from './Week';

export function OpeningHoursScreen(): ReactNode {
  const say = useText(scheduleText).hours;
  const format = useFormats();
  const navigation = useNavigation();
  const { shopId, role } = useWorkplace();
  const reading = useSchedule();
  const save = useScheduleWrite('save_opening_hours');
  const schedule = shownData(reading);
  if (!schedule) return <PendingScreen title={say.title} reading={reading} />;

  const showSlots = (): void => navigation.navigate('Counter', { screen: 'Slots' }, { pop: true });
  return (
    <Screen
      title={say.title}
      footer={schedule.hours.length > 0 && <Button label={say.toSlots} look="outline" onPress={showSlots} />}
    >
      <StrandedBookings schedule={schedule} />
      {role === 'owner' && <Text color="muted">{say.lead}</Text>}
      <Week
        week={schedule.hours}
        describeDay={(weekday) => (
          <Text variant="detail">{format.hours(periodsOn(weekday, schedule.hours))}</Text>
        )}
        emptyDay={say.emptyDay}
        saving={save}
        onSave={({ week, seen }, onSuccess) => save.mutate({ shopId, hours: week, seen }, { onSuccess })}
      />
    </Screen>
  );
}
