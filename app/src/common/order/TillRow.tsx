import type { Order } from '@butcher/core/contract/orders';
import { describeTillAmount, tillLabelOf } from '@butcher/core/locales/common/till';
import { goesThroughTill } from '@butcher/core/rules/till';
import type { ReactNode } from 'react';
import { useLanguage } from '../../device/language';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function TillRow({ order }: { order: Order }): ReactNode {
  const language = useLanguage();
  if (!goesThroughTill(order.payment)) return null;
  return (
    <Row spread wrap gap="xs">
      <Text variant="strong">{tillLabelOf(order, language)}</Text>
      <Text variant="figure">{describeTillAmount(order, language)}</Text>
    </Row>
  );
}
