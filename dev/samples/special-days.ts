import { randomUUID } from 'node:crypto';
import { addDays } from '@butcher/core/rules/dates';
import type { Transaction } from '@butcher/server/platform/db/database';
import { insertRow, query, takeLock } from '@butcher/server/platform/db/statements';
import { sql } from 'kysely';
import type { SampleProduct } from './products.ts';
import { ownerEmailOf } from './shops.ts';

const SHOP = { qrSlug: 'maison-vernay' };
const NAME = 'Fête du quartier';

const CAPON: SampleProduct = {
  name: 'Chapon fermier',
  section: 'everyday',
  family: 'Volaille',
  pricingMode: 'weight',
  pricePerKgCents: 2490,
  pieceGrams: 3200,
  origin: 'Volaille de Bresse',
  allergens: [],
  description: 'Pour 8 personnes, préparé et bridé.',
};

/** Gives one sample shop special days a month from `today`, unless it still has some ahead. */
export async function addSampleSpecialDays(tx: Transaction, today: string): Promise<void> {
  void tx.run(takeLock('sample shops'));
  const [shop] = await tx.run(
    query
      .selectFrom('shops')
      .select([
        'id',
        sql<
          string | null
        >`(select id from products where shop_id = shops.id and name = ${CAPON.name} limit 1)`.as('caponId'),
      ])
      .where((eb) => eb.and({ ...SHOP, email: ownerEmailOf(SHOP) }))
      .where(
        sql<boolean>`not exists (select from special_days where shop_id = shops.id and days -> -1 ->> 'date' >= ${today})`,
      ),
  );
  if (!shop) return;

  const shopId = shop.id;
  const itemId = shop.caponId ?? randomUUID();
  if (!shop.caponId) void tx.run(insertRow('products', { ...CAPON, id: itemId, shopId }));
  void tx.run(query.deleteFrom('specialDays').where((eb) => eb.and({ shopId, name: NAME })));
  void tx.run(
    insertRow('specialDays', {
      id: randomUUID(),
      shopId,
      version: 1,
      name: NAME,
      days: [30, 31].map((days) => ({
        date: addDays(today, days),
        periods: [{ start: '08:00', end: '14:00', lengthMin: 30, capacity: 12 }],
      })),
      ordering: { from: today, until: addDays(today, 27) },
      onlyItemIds: [itemId],
      leftOutItemIds: [],
      limits: [{ itemId, measure: 'pieces', quantity: 8 }],
    }),
  );
}
