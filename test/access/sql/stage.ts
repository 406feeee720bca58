import { createAuthenticator } from '../../support/authenticator.ts';
import { chatOf } from '../../support/chat.ts';
import { takeOrder } from '../../support/order-book.ts';
import { about, enterCard, finalize, placeOrder } from '../../support/ordering.ts';
import { uploadPhoto } from '../../support/photos.ts';
import type { World } from '../../support/world.ts';
import type { Scene } from '../cast.ts';

/** Puts a row in every table that a request can reach, and returns the one order. */
export async function fillTables({ world, shop, customer, owner }: Scene) {
  const order = await finalize(shop, await placeOrder(customer, shop), 700);
  await owner.call('waive_supplement', about(order));
  await enterCard(customer, shop, 1000);
  await takeOrder(shop);

  await chatOf(customer, order).send('Bonjour', {
    imageUrl: await uploadPhoto(customer, { orderId: order.id }),
  });
  await chatOf(owner, order, 'shop').send('Bonjour');
  await chatOf(customer, order).report('Insultes');
  await uploadPhoto(owner, { shopId: shop.id });

  const challenge = await customer.call('start_passkey_registration', {});
  await customer.call('finish_passkey_registration', createAuthenticator(world.url).register(challenge));
  await owner.call('invite_staff', { shopId: shop.id, email: 'colleague@example.com' });
  await world.sql(
    `with hidden as (update products set visible = false where id = $2),
     answered as (insert into price_list_answers values ($1, '{"sheets":[],"layouts":[],"rows":[]}')),
     special as (insert into special_days values
       (gen_random_uuid(), $1, 1, 'Noël', '[{"date":"2027-12-24","periods":[]}]', null, '{}', '{}', '[]')),
     closed as (insert into slot_closures values ($1, '2027-02-01'))
     insert into boxes (shop_id, name, price_per_guest_cents, min_guests, max_guests, visible)
     values ($1, 'Colis de Noël', 2500, 4, 10, false)`,
    [shop.id, shop.wine],
  );
  await world.sql(
    `with cut as (insert into cut_portions values ($2, $3, 0, $1, '')),
     scanned as (insert into scanned_weights values ($2, $3, 700, $1, '[]')),
     taught as (insert into scale_layouts values ($1, 5, false, 'grams'))
     insert into scale_codes values ($1, 145, $4)`,
    [shop.id, order.id, order.lines[0]!.id, shop.beef],
  );
  await owner.call('block_customer', { orderId: order.id });
  return order;
}

/** Takes away the keys, checks and triggers, any of which could refuse a statement that the row rules let through. */
export async function leaveOnlyRowRules(world: World) {
  const run = async (query: string) => {
    const statements = (await world.sql(query)).flatMap(Object.values);
    await world.sql(statements.join(';'));
  };
  await run(
    `select format('alter table %s drop constraint if exists %I cascade', conrelid::regclass, conname)
     from pg_constraint where connamespace = 'public'::regnamespace and contype in ('c', 'f', 'p', 'u', 'x')`,
  );
  await run(`select format('drop index %I', indexname) from pg_indexes where schemaname = 'public'`);
  await run(
    `select format('alter table %I disable trigger user', tablename) from pg_tables where schemaname = 'public'`,
  );
}
