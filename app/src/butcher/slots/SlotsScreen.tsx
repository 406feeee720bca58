import type { ShopSchedule } from '@butcher/core/contract/schedule';
import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { specialDaysText } from '@butcher/core/locales/butcher/special-days';
import { useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { TwoPanes, useIsTablet } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { Loaded } from '../../ui/states';
import { Heading } from '../../ui/Text';
import { NextSetUpStep, useStepAfter } from '../shop/SetUpList';
import { Closures } from './Closures';
import { SlotWeek } from './SlotWeek';
import { DailyLimits } from './special/DailyLimits';
import { SpecialDaysList } from './special/SpecialDaysList';
import { StrandedBookings } from './StrandedBookings';
import { useSchedule } from './use-schedule';

/** One tree for both widths, so that turning a tablet keeps an open sheet and what is typed in it. */
function Parts({ schedule }: { schedule: ShopSchedule }): ReactNode {
  const say = useText(scheduleText);
  const specialDays = useText(specialDaysText).title;
  const isTablet = useIsTablet();
  const [part, setPart] = useState<'week' | 'closures' | 'special'>('week');
  const options = [
    { value: 'week', label: say.slots.week },
    { value: 'closures', label: say.closures.title },
    { value: 'special', label: specialDays },
  ] as const;
  const aside = (
    <>
      {isTablet && <Heading>{say.closures.title}</Heading>}
      {(isTablet || part === 'closures') && <Closures schedule={schedule} />}
      {isTablet && <Heading>{specialDays}</Heading>}
      {(isTablet || part === 'special') && <SpecialDaysList schedule={schedule} />}
    </>
  );
  return (
    <TwoPanes aside={aside}>
      {isTablet ? (
        <Heading>{say.slots.week}</Heading>
      ) : (
        <Segments label={say.slots.title} options={options} value={part} onChange={setPart} />
      )}
      {(isTablet || part === 'week') && <SlotWeek schedule={schedule} />}
      {(isTablet || part === 'week') && schedule.templates.length > 0 && <DailyLimits schedule={schedule} />}
    </TwoPanes>
  );
}

export function SlotsScreen(): ReactNode {
  const say = useText(scheduleText).slots;
  const { role } = useWorkplace();
  const nextStep = useStepAfter('slots');
  return (
    <Screen title={say.title} wide={useIsTablet()} footer={nextStep && <NextSetUpStep step={nextStep} />}>
      <Loaded reading={useSchedule()}>
        {(schedule) => (
          <>
            {role !== 'owner' && <Notice text={say.ownerOnly} />}
            <StrandedBookings schedule={schedule} />
            <Parts schedule={schedule} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
