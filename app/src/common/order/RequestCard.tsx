import type { Order } from '@butcher/core/contract/orders';
import { orderText } from '@butcher/core/locales/common/order';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Card, Row, Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';

export function RequestCard({ order }: { order: Order }): ReactNode {
  const say = useText(orderText);
  const format = useFormats();
  const textWidth = useTextWidth();
  if (order.kind !== 'custom') return null;
  const facts = [
    [say.guests, order.guests && format.quantity('guests', order.guests)],
    [say.budget, order.budgetCents && format.euros(order.budgetCents)],
    [say.preferences, order.preferences],
  ] as const;
  return (
    <Card>
      <Heading>{say.customRequest}</Heading>
      {order.requestText !== null && <Text>{order.requestText}</Text>}
      <Row wrap top>
        {facts
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <Stack key={label} gap="none" basis={textWidth(130)}>
              <Text variant="detail">{label}</Text>
              <Text variant="strong">{value}</Text>
            </Stack>
          ))}
      </Row>
    </Card>
  );
}
