import type { OrderSummary } from '@butcher/core/contract/orders';
import { customerNameOf } from '@butcher/core/locales/butcher/counter';
import { orderText } from '@butcher/core/locales/common/order';
import type { ReactNode } from 'react';
import { useLanguage } from '../../device/language';
import { Text } from '../../ui/Text';

interface CardTitleProps {
  order: Pick<OrderSummary, 'number' | 'customerKind' | 'customerName'>;
  numberOfLines?: number;
}

export function CardTitle({ order, numberOfLines }: CardTitleProps): ReactNode {
  const language = useLanguage();
  return (
    <Text variant="strong" numberOfLines={numberOfLines}>
      <Text variant="strong" color="accent">
        {orderText[language].number(order.number)}
      </Text>{' '}
      {customerNameOf(order, language)}
    </Text>
  );
}
