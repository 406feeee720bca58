import { sql, type RawBuilder } from 'kysely';

/** Unlike `in`, it is the same statement for any number of ids, so it is planned once. */
export const idAmong = (ids: readonly (number | string)[], column = 'id'): RawBuilder<boolean> =>
  sql`${sql.ref(column)} = any (${ids})`;

/** Selected from `orders`. Empty once the account is deleted, or the contact erased. */
export const CUSTOMER_NAME = sql<string>`coalesce(
  (select display_name from profiles where id = orders.customer_id),
  (select name from contacts where shop_id = orders.shop_id and id = orders.contact_id),
  ''
)`.as('customerName');

/** Selected from `orders`. */
export const CUSTOMER_PHONE = sql<string | null>`coalesce(
  (select phone from profiles where id = orders.customer_id),
  (select phone from contacts where shop_id = orders.shop_id and id = orders.contact_id)
)`.as('customerPhone');

export const CALLER_NAME = sql<string>`(select display_name from profiles where id = app.user_id())`;

/** For `shops`, whose row rule shows an approved one to everybody. */
export const CALLER_WORKS_THERE = sql<boolean>`app.works_at(id)`;
export const CALLER_OWNS_IT = sql<boolean>`owner_id = app.user_id()`;
