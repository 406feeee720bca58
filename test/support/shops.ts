import { randomUUID } from 'node:crypto';
import type { OpeningPeriod } from '@butcher/core/contract/shops';
import type { SampleBox, SampleProduct } from '@butcher/dev/samples/products';
import { addSampleShops } from '@butcher/dev/samples/shops';
import { openDatabase } from '@butcher/server/platform/db/database';
import type { Shops } from '@butcher/server/platform/db/schema.generated';
import { query } from '@butcher/server/platform/db/statements';
import type { Compilable, Updateable } from 'kysely';
import { signUp } from './people.ts';
import type { World } from './world.ts';

export const LYON = { lat: 45.764, lng: 4.8357 };

const HOURS = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
  { weekday, start: '09:00', end: '12:30' },
  { weekday, start: '15:30', end: '19:00' },
]);

export type TestShop = Awaited<ReturnType<typeof openShop>>;

/** pg would send a list of objects as an SQL array. */
const forPg = (value: unknown) =>
  Array.isArray(value) && typeof value[0] === 'object' ? JSON.stringify(value) : value;

function run(world: World, statement: Compilable) {
  const { sql, parameters } = statement.compile();
  return world.sql(sql, parameters.map(forPg));
}

export async function addProduct(
  world: World,
  shopId: string,
  product: Partial<SampleProduct> & { name: string },
) {
  const id = randomUUID();
  const pricingMode = product.pricePerKgCents ? 'weight' : 'unit';
  await run(
    world,
    query.insertInto('products').values({ id, shopId, section: 'everyday', pricingMode, ...product }),
  );
  return id;
}

async function addBox(world: World, shopId: string, box: SampleBox) {
  const id = randomUUID();
  await run(world, query.insertInto('boxes').values({ id, shopId, ...box }));
  return id;
}

/** An approved shop, open every day from 09:00 to 12:30 and from 15:30 to 19:00, with a small catalog. */
export async function openShop(
  world: World,
  { capacity = 50, ...fields }: Updateable<Shops> & { capacity?: number } = {},
) {
  const owner = await signUp(world, { role: 'butcher', displayName: 'Hélène Vernay' });
  const { shopId: id, qrSlug } = owner.memberships[0]!;
  const profile = {
    name: 'Maison Vernay',
    addressText: '14 rue d’Austerlitz, 69004 Lyon',
    qrSlug,
    ...LYON,
    ...fields,
  };
  const legal = {
    legalName: 'Vernay SARL',
    registrationNumber: '00000000000000',
    phone: '04 65 71 20 10',
    email: 'shop@example.com',
  };
  await run(
    world,
    query
      .updateTable('shops')
      .set({ status: 'approved', hours: HOURS, ...legal, ...profile })
      .where('id', '=', id),
  );
  await world.sql('delete from private.approval_mails where shop_id = $1', [id]);
  await run(
    world,
    query
      .insertInto('slotTemplates')
      .values(HOURS.map((open) => ({ ...open, shopId: id, lengthMin: 30, capacity }))),
  );
  return {
    ...profile,
    id,
    owner,
    beef: await addProduct(world, id, { name: 'Bavette', pricePerKgCents: 3000, usualQuantity: 50 }),
    pork: await addProduct(world, id, {
      name: 'Rôti de porc',
      pricePerKgCents: 2000,
      usualQuantity: 50,
      section: 'family',
    }),
    chops: await addProduct(world, id, {
      name: 'Côtelette d’agneau',
      pricePerKgCents: 2990,
      pieceGrams: 90,
      section: 'grill',
    }),
    chicken: await addProduct(world, id, {
      name: 'Poulet rôti',
      unitPriceCents: 1200,
      vatRate: 1000,
      section: 'family',
    }),
    wine: await addProduct(world, id, {
      name: 'Côtes-du-rhône',
      unitPriceCents: 1150,
      vatRate: 2000,
      section: 'gift',
    }),
    box: await addBox(world, id, {
      name: 'Colis barbecue',
      pricePerGuestCents: 950,
      minGuests: 2,
      maxGuests: 12,
      contents: [
        { label: 'Merguez', measure: 'pieces', perGuest: 2 },
        { label: 'Travers de porc', measure: 'grams', perGuest: 200 },
      ],
    }),
  };
}

/** Replaces the shop's slots by those of one period a week, each of half an hour and for one order. */
export const offerOnly = (shop: TestShop, period: OpeningPeriod) =>
  shop.owner.call('save_slot_templates', {
    shopId: shop.id,
    templates: [{ ...period, lengthMin: 30, capacity: 1 }],
  });

/** The shops that `npm run dev` opens with. */
export async function openSampleShops(world: World): Promise<void> {
  const db = openDatabase(world.settings, world.clock);
  await db.asDatabaseOwner().transaction(addSampleShops).finally(db.close);
}

export async function hireStaff(world: World, shop: { id: string }) {
  const person = await signUp(world, { displayName: 'Karim Saïdi' });
  await world.sql('insert into shop_members (shop_id, profile_id) values ($1, $2)', [shop.id, person.id]);
  return person;
}
