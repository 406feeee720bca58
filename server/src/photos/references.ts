import { invalidField } from '@butcher/core/contract/errors';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { takeLock, query } from '../platform/db/statements.ts';

/** Keeps the sweep and whoever is about to show this photo from crossing. */
export const lockPhoto = (tx: Transaction, url: string): void => void tx.run(takeLock(`photo ${url}`));

async function requirePhoto(
  tx: Transaction,
  field: string,
  url: string | null,
  belongs: RawBuilder<boolean>,
): Promise<void> {
  if (url === null) return;
  lockPhoto(tx, url);
  const [photo] = await tx.run(query.selectFrom('photos').select('id').where('url', '=', url).where(belongs));
  if (!photo) throw invalidField(field, 'invalid');
}

/** Refuses all but that shop's own public photos. Call it in the transaction that stores the address. */
export const requireShopPhoto = (tx: Transaction, shopId: string, photoUrl: string | null): Promise<void> =>
  requirePhoto(tx, 'photoUrl', photoUrl, sql`shop_id = ${shopId} and order_id is null`);

/** Refuses all but a photo that the message's sender uploaded for that order. */
export const requireChatPhoto = (
  tx: Transaction,
  { orderId, senderId, imageUrl }: { orderId: string; senderId: string; imageUrl: string | null },
): Promise<void> =>
  requirePhoto(tx, 'imageUrl', imageUrl, sql`order_id = ${orderId} and sender_id = ${senderId}`);
