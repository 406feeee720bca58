import type { Item } from '@butcher/core/rules/items';
import type { ReactNode } from 'react';
import { QuantitySheet } from '../../common/catalog/QuantitySheet';
import { amendLine, useBasket } from '../basket/basket';

interface LineQuantitySheetProps {
  lineId: string;
  items: Item[];
  onClose: () => void;
}

export function LineQuantitySheet({ lineId, items, onClose }: LineQuantitySheetProps): ReactNode {
  const line = useBasket(({ lines }) => lines.find(({ id }) => id === lineId));
  const item = items.find(({ id }) => id === line?.itemId);
  if (!line || !item) return null;
  return (
    <QuantitySheet
      offer={item}
      quantity={line.quantity}
      removable
      onChange={(quantity) => amendLine(lineId, { quantity })}
      onClose={onClose}
    />
  );
}
