import type { Order } from '@butcher/core/contract/orders';
import { orderText } from '@butcher/core/locales/common/order';
import { gettingThereText } from '@butcher/core/locales/customer/getting-there';
import { isOpen, isUnpaid } from '@butcher/core/rules/order-states';
import type { ReactNode } from 'react';
import { addToCalendar } from '../../device/calendar';
import { openDirections } from '../../device/directions';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toasts';

const VISIT_MS = 15 * 60_000;

/** The way to the shop and a note in the calendar, once the pickup is agreed. */
export function GettingThere({ order }: { order: Order }): ReactNode {
  const say = useText(gettingThereText);
  const { title } = useText(orderText);
  const { id, number, state, shop, slotStart } = order;
  if (!isOpen(state) || isUnpaid(state)) return null;

  const startDate = new Date(slotStart.at);
  // Calendars are often shared, so the code stays out.
  const appointment = {
    id,
    title: say.appointment(shop.name),
    location: shop.addressText,
    notes: title(number),
    startDate,
    endDate: new Date(startDate.getTime() + VISIT_MS),
  };
  return (
    <Row wrap gap="none" style={{ columnGap: space.xl, marginBottom: -space.s }}>
      <Button
        label={say.directions}
        look="link"
        onPress={() => void openDirections(shop.addressText).catch(() => showToast(say.noMaps))}
      />
      <Button
        label={say.addToCalendar}
        look="link"
        onPress={() => void addToCalendar(appointment).catch(() => showToast(say.noCalendar))}
      />
    </Row>
  );
}
