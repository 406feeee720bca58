import type { Order } from '@butcher/core/contract/orders';
import { orderText } from '@butcher/core/locales/common/order';
import { myOrdersText } from '@butcher/core/locales/customer/my-orders';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Heading, Text } from '../../ui/Text';
import { Progress } from './Progress';

/** Where the order stands, and why. */
export function Standing({ order }: { order: Order }): ReactNode {
  const say = useText(myOrdersText);
  const { quoted, causes } = useText(orderText);
  const { euros } = useFormats();
  const { name, help } = say.stages[order.stage];
  const { note, cause } = order.events.find(({ type }) => type === 'cancelled' || type === 'declined') ?? {};
  const due = euros(order.supplementCents ?? 0);
  return (
    <Stack aria-live="polite">
      <Stack gap="xs">
        <Heading variant="title" color="accent" centered>
          {name}
        </Heading>
        <Text centered>{help}</Text>
      </Stack>
      <Progress state={order.state} />
      {cause && <Notice text={causes[cause]} />}
      {typeof note === 'string' && <Notice text={quoted(note)} />}
      {order.actions.includes('approve_supplement') && (
        <Notice
          tone="warn"
          text={
            order.payment.status === 'hold_lapsed' && order.payment.paidCents === 0
              ? say.holdLapsed(due)
              : say.supplement(euros(order.finalCents ?? 0), euros(order.coveredCents), due)
          }
        />
      )}
    </Stack>
  );
}
