import { ApiError } from '@butcher/core/contract/errors';
import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { precompile, query } from '../platform/db/statements.ts';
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
