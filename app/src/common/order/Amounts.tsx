import type { Side } from '@butcher/core/contract/fields';
import type { Order, OrderEvent } from '@butcher/core/contract/orders';
import { orderText } from '@butcher/core/locales/common/order';
import { describePayment, paymentText, type ByStatus } from '@butcher/core/locales/common/payment';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { sum } from '@butcher/core/rules/money';
import { isOpen } from '@butcher/core/rules/order-states';
import { holdFor } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../device/language';
import { Stack } from '../../ui/layout';
import { AmountRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { TillRow } from './TillRow';

const totalOf = (events: OrderEvent[], type: OrderEvent['type']): number =>
  sum(events.map((event) => (event.type === type ? (event.amountCents ?? 0) : 0)));

/** What the order comes to, what money has moved, and where the rest stands. */
export function Amounts({ order, side }: { order: Order; side: Side }): ReactNode {
  const say = useText(orderText);
  const money = useText(paymentText);
  const checkout = useText(checkoutText);
  const language = useLanguage();
  const { payment, estimateCents, finalCents } = order;
  const awaitsWeighing = side === 'customer' && isOpen(order.state) && finalCents === null;
  const isAllAtTill = payment.method === 'till' && payment.status === 'due_at_till';

  const owedCents = order.refundDueCents - order.refundedCents;
  const pending: ByStatus<Record<string, number>> = {
    unpaid: awaitsWeighing ? { [money.toHold]: holdFor(estimateCents) } : {},
    held: { [side === 'customer' ? money.heldOnYourCard : money.heldOnCard]: payment.heldCents },
    refunding: { [money.refundUnderWay]: owedCents },
    refund_failed: { [money.refundOwed]: owedCents },
    disputed: { [money.refundOwed]: owedCents },
  };
  const movements = {
    [say.waived]: order.waivedCents,
    [say.taken]: order.takenCents,
    [say.refunded]: order.refundedCents - (payment.chargedBackCents ?? 0),
    // That is more than `chargedBackCents` if the bank overlooked a refund.
    [side === 'customer' ? money.returnedByBank : money.takenBackByBank]:
      totalOf(order.events, 'dispute_lost') - totalOf(order.events, 'dispute_overturned'),
    ...pending[payment.status],
  };
  const sentence =
    awaitsWeighing && ['unpaid', 'held'].includes(payment.status)
      ? checkout.holdExplained
      : describePayment(order, language);
  // A cancelled order's heading tells its customer where the money stands.
  const isSaidAbove = side === 'customer' && order.state === 'cancelled';
  return (
    <Stack gap="s">
      {!isAllAtTill && (
        <AmountRow label={checkout.estimate} cents={estimateCents} isTotal={finalCents === null} />
      )}
      {!isAllAtTill && finalCents !== null && <AmountRow label={say.finalTotal} cents={finalCents} isTotal />}
      {Object.entries(movements).map(
        ([label, cents]) => cents > 0 && <AmountRow key={label} label={label} cents={cents} />,
      )}
      <TillRow order={order} />
      {sentence !== undefined && !isSaidAbove && <Text variant="detail">{sentence}</Text>}
    </Stack>
  );
}
