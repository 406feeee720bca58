import type { ShopSchedule } from '@butcher/core/contract/schedule';
import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { basicText } from '@butcher/core/locales/common/basics';
import { orderText } from '@butcher/core/locales/common/order';
import { capitalize } from '@butcher/core/locales/formats';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Card, Ruled } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';

const FIRST_FEW = 3;

/** The bookings that still stand although the schedule has changed under them. */
export function StrandedBookings({ schedule: { stranded, today } }: { schedule: ShopSchedule }): ReactNode {
  const say = useText(scheduleText).stranded;
  const { showMore } = useText(basicText);
  const order = useText(orderText);
  const format = useFormats();
  const navigation = useNavigation();
  const [shown, setShown] = useState(FIRST_FEW);
  if (stranded.length === 0) return null;
  return (
    <Notice tone="warn" text={say.lead(stranded.length)}>
      <Card gap="s">
        <Ruled>
          {stranded.slice(0, shown).map(({ orderId, number, customerName, slot, reason }) => (
            <LinkRow
              key={orderId}
              glyph={CalendarX}
              label={`${order.number(number)} · ${customerName}`}
              detail={`${capitalize(format.moment(slot, today))}\n${say.reasons[reason]}`}
              onPress={() => navigation.navigate('CounterOrder', { orderId })}
            />
          ))}
        </Ruled>
      </Card>
      {stranded.length > shown && <Button label={showMore} look="quiet" onPress={() => setShown(Infinity)} />}
    </Notice>
  );
}
