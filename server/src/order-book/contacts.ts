import { ApiError } from '@butcher/core/contract/errors';
import type { Contact } from '@butcher/core/contract/order-book';
import { MOST_CONTACTS_FOUND, searchKeyOf, soughtWordsOf } from '@butcher/core/rules/contacts';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { WHOLE_LINES } from '../orders/model/store.ts';
import { requireRole } from '../platform/db/access.ts';
import type { Transaction } from '../platform/db/database.ts';
import { precompile, query } from '../platform/db/statements.ts';
import type { Handler } from '../platform/http/handlers.ts';
import type { Job } from '../platform/jobs/runner.ts';
import { HOUR } from '../platform/time/durations.ts';
import { parisMoment } from '../platform/time/paris.ts';
import { asStaff } from '../shops/as-staff.ts';

/** A draft may have waited for days, and an order is never refused over a name: a colleague's correction stands. */
export async function saveContact(
  tx: Transaction,
  shopId: string,
  { id, seen, ...sent }: Contact,
  now: Date,
): Promise<void> {
  const [stored] = await tx.run(
    query
      .selectFrom('contacts')
      .select(['name', 'phone'])
      .where((eb) => eb.and({ shopId, id }))
      .forNoKeyUpdate(),
  );
  const latest = (field: keyof typeof sent): typeof sent =>
    stored && seen && stored[field] !== seen[field] ? stored : sent;
  const contact = { name: latest('name').name, phone: latest('phone').phone };
  const details = { ...contact, searchKey: searchKeyOf(contact), lastOrderAt: now };
  void tx.run(
    query
      .insertInto('contacts')
      .values({ id, shopId, ...details })
      .onConflict((conflict) => conflict.columns(['shopId', 'id']).doUpdateSet(details)),
  );
}

/** For `contacts.search_key like all (…)`. A search of punctuation alone matches nobody. */
export const contactPatternsOf = (typed: string): string[] =>
  soughtWordsOf(typed).map((word) => word && `%${word}%`);

const selectContacts = precompile(({ shopId, patterns }: { shopId: string; patterns: string[] }) =>
  query
    .selectFrom('contacts')
    .select((eb) => [
      'id',
      'name',
      'phone',
      jsonObjectFrom(
        eb
          .selectFrom('orders')
          .select(['orders.id', 'slotStart', WHOLE_LINES])
          .whereRef('contactId', '=', 'contacts.id')
          .where(sql<boolean>`(orders.shop_id = contacts.shop_id and state <> 'cancelled') is true`)
          .orderBy('createdAt', 'desc')
          .limit(sql.lit(1)),
      ).as('lastOrder'),
    ])
    .where('shopId', '=', shopId)
    .where(sql<boolean>`search_key like all (${patterns})`)
    // As an expression, so that the planner reads this shop's contacts and not every shop's latest.
    .orderBy(sql`last_order_at + interval '0'`, 'desc')
    .limit(sql.lit(MOST_CONTACTS_FOUND)),
);

export const findContacts: Handler<'find_contacts'> = async ({ shopId, query: typed }, context) => {
  const rows = await asStaff(context, shopId, (tx) =>
    tx.run(selectContacts({ shopId, patterns: contactPatternsOf(typed) })),
  );
  return {
    contacts: rows.map(({ lastOrder, ...contact }) => ({
      ...contact,
      lastOrder: lastOrder && { ...lastOrder, slotStart: parisMoment(lastOrder.slotStart) },
    })),
  };
};

const HAS_OPEN_ORDER = sql<boolean>`exists (
  select from orders where contact_id = contacts.id and (shop_id = contacts.shop_id and closed_at is null) is true
)`;

export const eraseContact: Handler<'erase_contact'> = ({ shopId, contactId: id }, { db, caller }) =>
  db.asClerk(caller).transaction(async (tx) => {
    await requireRole(tx, shopId, 'staff');
    const contact = query
      .selectFrom('contacts')
      .select('id')
      .where((eb) => eb.and({ shopId, id }));
    // This waits for an order that is being taken, so that the next statement sees it.
    void tx.run(contact.forUpdate());
    if ((await tx.run(contact.where(HAS_OPEN_ORDER))).length > 0)
      throw new ApiError('account_has_open_orders');
    void tx.run(query.deleteFrom('contacts').where((eb) => eb.and({ shopId, id })));
    return {};
  });

export const eraseFormerContacts: Job = {
  name: 'erase contacts three years after their last order',
  everyMs: HOUR,
  async run({ db, clock }) {
    await db.asDatabaseOwner().run(
      query
        .deleteFrom('contacts')
        .where('lastOrderAt', '<', sql<Date>`${clock.now()}::timestamptz - interval '3 years'`)
        .where((eb) => eb.not(HAS_OPEN_ORDER)),
    );
    return false;
  },
};
