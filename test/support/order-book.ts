import { randomUUID } from 'node:crypto';
import type { BasketLine, OrderLine } from '@butcher/core/contract/order-lines';
import { quantityOf } from '@butcher/core/rules/offers';
import { grams } from './ordering.ts';
import type { TestShop } from './shops.ts';

export const fromCatalog = (line: BasketLine, replaces?: { id: string }) => ({
  source: 'catalog' as const,
  ...line,
  replaces: replaces?.id,
});

export const kept = (line: OrderLine, quantity = quantityOf(line)) => ({
  source: 'kept' as const,
  lineId: line.id,
  quantity,
  note: line.note,
});

/** The input of `take_order`: 500 g of beef for a new contact, on the morning of the tests' first Saturday. */
export const telephoneOrder = (shop: TestShop, fields = {}) => ({
  draftId: randomUUID(),
  shopId: shop.id,
  contact: { id: randomUUID(), name: 'Mme D’Arcy', phone: '06 39 98 12 34' },
  date: '2027-01-16',
  time: 'morning',
  lines: [{ source: 'catalog' as const, ...grams(shop.beef, 500) }],
  teamNote: 'Sonner à l’arrière',
  ...fields,
});

export const takeOrder = (shop: TestShop, fields = {}) =>
  shop.owner.call('take_order', telephoneOrder(shop, fields));
