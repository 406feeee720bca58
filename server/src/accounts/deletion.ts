import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { firstOrRefuse } from '../platform/db/rows.ts';
import { takeLock, query } from '../platform/db/statements.ts';
import { clearSessionCookie } from '../platform/http/credentials.ts';
import type { Handler } from '../platform/http/handlers.ts';
import { requireNoOpenBusiness } from './open-business.ts';
import { giveUpSavedCards } from './saved-cards.ts';

interface Person {
  id: string;
  email: string;
  phone: string | null;
}

/** Orders stay, as billing records, without a word that the person wrote on them. */
function eraseFromOrders(tx: Transaction, { id }: Person): void {
  const ownOrders = query.selectFrom('orders').select('id').where('customerId', '=', id);
  void tx.run(
    query
      .updateTable('orders')
      .set({ requestText: null, preferences: null })
      .where('customerId', '=', id)
      .where('kind', '=', 'custom'),
  );
  void tx.run(
    query
      .updateTable('orderLines')
      .set({ note: null })
      .where('orderId', 'in', ownOrders)
      .where('note', 'is not', null),
  );
  void tx.run(
    query
      .updateTable('orderEvents')
      .set({ note: null })
      .where('actorId', '=', id)
      .where('note', 'is not', null)
      // That note is the product's name.
      .where('type', '<>', 'line_unavailable'),
  );
}

/** The shop keeps its own details for its customers' orders, but none that were also its owner's. */
function suspendOwnedShop(tx: Transaction, { id, email, phone }: Person): void {
  void tx.run(
    query
      .updateTable('shops')
      .set({ status: 'suspended', email: sql`nullif(email, ${email})`, phone: sql`nullif(phone, ${phone})` })
      .where('ownerId', '=', id),
  );
}

/** Sessions, passkeys, memberships, messages, chat photos and device tokens go with the identity. */
function eraseIdentity(tx: Transaction, { id, email }: Person, now: Date): void {
  void tx.run(
    query
      .updateTable('profiles')
      .set({ displayName: '', phone: null, pushEnabled: false, deletedAt: now })
      .where('id', '=', id),
  );
  void tx.run(query.deleteFrom('private.signInCodes').where('email', '=', email));
  void tx.run(query.deleteFrom('identities').where('profileId', '=', id));
}

export const deleteAccount: Handler<'delete_account'> = async (_, { db, caller, clock, reply }) => {
  await db.asDatabaseOwner(caller).transaction(async (tx) => {
    // Checkouts and requests take these two locks, so none can begin between the check and the commit.
    void tx.run(takeLock(`customer ${caller.profileId}`));
    const person = await tx
      .run(
        query
          .selectFrom('profiles')
          .innerJoin('identities', 'identities.profileId', 'profiles.id')
          .leftJoin('shops', 'shops.ownerId', 'profiles.id')
          .select(['profiles.id', 'identities.email', 'profiles.phone', 'shops.id as shopId'])
          .where('profiles.id', '=', caller.profileId),
      )
      .then(firstOrRefuse);
    if (person.shopId) void tx.run(takeLock(`bookings ${person.shopId}`));
    await requireNoOpenBusiness(tx, person.id, person.shopId);

    const now = clock.now();
    eraseFromOrders(tx, person);
    suspendOwnedShop(tx, person);
    giveUpSavedCards(tx, person.id, now);
    eraseIdentity(tx, person, now);
  });
  clearSessionCookie(reply);
  return {};
};
