import { sql } from 'kysely';

/** The transaction that last wrote the row. */
export const VERSION = sql<string>`xmin::text`.as('version');

const ITEM_COLUMNS = [
  'id',
  'name',
  'description',
  'photoUrl',
  'vatRate',
  'allergens',
  'soldOutOn',
  'noticeHours',
  'weekdays',
  'origin',
  'alcohol',
  'visible',
] as const;

export const PRODUCT_COLUMNS = [
  ...ITEM_COLUMNS,
  'section',
  'pricingMode',
  'unitPriceCents',
  'pricePerKgCents',
  'minGrams',
  'pieceGrams',
  'usualQuantity',
  'family',
  'choices',
  'code',
] as const;

export const BOX_COLUMNS = [
  ...ITEM_COLUMNS,
  'pricePerGuestCents',
  'minGuests',
  'maxGuests',
  'contents',
] as const;
