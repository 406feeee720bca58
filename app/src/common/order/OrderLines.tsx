import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { orderText } from '@butcher/core/locales/common/order';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { isOpen } from '@butcher/core/rules/order-states';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { AmountRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { AllergenLine, BoxContents } from '../catalog/OfferDetails';

function Line({ line, showsAllergens }: { line: OrderLine; showsAllergens: boolean }): ReactNode {
  const say = useText(orderText);
  const format = useFormats();
  const textWidth = useTextWidth();
  // Until the weights are confirmed they are the butcher's drafts.
  const isFinal = line.finalCents !== null;
  return (
    <Stack gap="none">
      <Row top wrap gap="s">
        <Stack basis={textWidth(150)}>
          <Text variant="strong" struck={isFinal && line.unavailable}>
            {line.label}
          </Text>
        </Stack>
        {isFinal && line.unavailable ? (
          <Badge tone="warn" text={say.unavailable} />
        ) : (
          <Text variant="strong">{format.euros(line.finalCents ?? line.estimateCents)}</Text>
        )}
      </Row>
      <Text variant="detail">
        {format.ordered(line)} · {format.unitPrice(line)}
      </Text>
      {isFinal && line.finalGrams !== null && (
        <Text variant="detail">
          {say.weighedAt(format.weight(line.finalGrams), format.euros(line.estimateCents))}
        </Text>
      )}
      <BoxContents contents={line.contents} guests={line.qty} />
      {showsAllergens && <AllergenLine allergens={line.allergens} />}
      {line.note !== null && <Text>{say.quoted(line.note)}</Text>}
    </Stack>
  );
}

function Amounts({ order }: { order: Order }): ReactNode {
  const say = useText(orderText);
  const { estimate } = useText(checkoutText);
  const movements = [
    [say.waived, order.waivedCents],
    [say.taken, order.takenCents],
    [say.refunded, order.refundedCents],
    [say.refundUnderWay, order.refundDueCents - order.refundedCents],
  ] as const;
  return (
    <>
      <AmountRow label={estimate} cents={order.estimateCents} isTotal={order.finalCents === null} />
      {order.finalCents !== null && <AmountRow label={say.finalTotal} cents={order.finalCents} isTotal />}
      {movements.map(([label, cents]) => cents > 0 && <AmountRow key={label} label={label} cents={cents} />)}
      {!isOpen(order.state) && order.takenCents === 0 && <Text variant="detail">{say.nothingCharged}</Text>}
    </>
  );
}

/** The lines and what they come to. `totals` stands in for the usual amounts. */
export function OrderLines({
  order,
  totals = <Amounts order={order} />,
}: {
  order: Order;
  totals?: ReactNode;
}): ReactNode {
  const say = useText(orderText);
  if (order.lines.length === 0) return null;
  return (
    <Card>
      <Ruled>
        {order.proposalNote !== null && (
          <Stack gap="none">
            <Text variant="label">{say.proposalNote}</Text>
            <Text>{order.proposalNote}</Text>
          </Stack>
        )}
        {order.lines.map((line) => (
          <Line key={line.id} line={line} showsAllergens={order.kind === 'custom'} />
        ))}
        <Stack gap="s">{totals}</Stack>
      </Ruled>
    </Card>
  );
}
