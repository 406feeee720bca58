import { ApiError } from '@butcher/core/contract/errors';
import type { OpeningPeriod } from '@butcher/core/contract/shops';
import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { precompile, query } from '../platform/db/statements.ts';
import { weekdayOf } from '../platform/time/paris.ts';
import type { PaymentGateway } from '../ports/payment-gateway.ts';

/** A literal, because a parameter would keep a prepared statement off the partial indexes. */
export const IS_APPROVED = sql<boolean>`shops.status = 'approved'`;

export const STOREFRONT_COLUMNS = [
  'shops.id',
  'qrSlug',
  'name',
  'addressText',
  'lat',
  'lng',
  'photoUrl',
] as const;

export const SELLER_COLUMNS = [
  'shops.name',
  'shops.addressText',
  'shops.legalName',
  'shops.registrationNumber',
  'shops.phone',
  'shops.email',
] as const;

/** To its customers, a shop whose provider has stopped its cards is paused. */
export const OPENNESS_COLUMNS = [
  sql<boolean>`paused or cards_blocked`.as('paused'),
  'paymentAccount',
] as const;

interface Openness {
  paused: boolean;
  paymentAccount: string | null;
}

export const takesOrders = ({ paused, paymentAccount }: Openness, gateway: PaymentGateway): boolean =>
  !paused && (paymentAccount !== null || !gateway.needsPaymentAccount);

export const takesCards = (
  shop: { cardsBlocked: boolean; paymentAccount: string | null },
  gateway: PaymentGateway,
): boolean => takesOrders({ ...shop, paused: shop.cardsBlocked }, gateway);

export const hoursOn = (date: string, hours: OpeningPeriod[], isClosed: boolean): OpeningPeriod[] => {
  const weekday = weekdayOf(date);
  return isClosed ? [] : hours.filter((period) => period.weekday === weekday);
};

const selectOpenness = precompile(({ shopId }: { shopId: string }) =>
  query.selectFrom('shops').select(OPENNESS_COLUMNS).where('id', '=', shopId).where(IS_APPROVED),
);

export async function requireApprovedShop(tx: Transaction, shopId: string): Promise<Openness> {
  const [shop] = await tx.run(selectOpenness({ shopId }));
  if (!shop) throw new ApiError('shop_unavailable');
  return shop;
}

export async function requireShopTakingOrders(
  tx: Transaction,
  shopId: string,
  gateway: PaymentGateway,
): Promise<void> {
  if (!takesOrders(await requireApprovedShop(tx, shopId), gateway)) throw new ApiError('shop_paused');
}
