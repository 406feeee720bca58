import type { OpeningPeriod } from '@butcher/core/contract/shops';
import { SECTIONS } from '@butcher/core/rules/catalog';
import type { Transaction } from '@butcher/server/platform/db/database';
import { firstOrRefuse } from '@butcher/server/platform/db/rows';
import { takeLock, query } from '@butcher/server/platform/db/statements';
import { DESCRIPTIONS } from './descriptions.ts';
import { SAMPLE_BOXES, SAMPLE_FAMILIES, SAMPLE_PRODUCTS, type SampleProduct } from './products.ts';

const on = (weekdays: number[], start: string, end: string): OpeningPeriod[] =>
  weekdays.map((weekday) => ({ weekday, start, end }));

const WITH_LUNCH_BREAK = [
  ...on([0, 2, 3, 4, 5, 6], '08:00', '12:30'),
  ...on([2, 3, 4, 5, 6], '15:30', '19:30'),
];
const MARKET_HOURS = [...on([1, 2, 3, 4, 5, 6], '07:30', '19:00'), ...on([0], '08:00', '13:00')];

/** Invented, like their owners. The phone numbers are in the ranges that France keeps for fiction. */
export const SAMPLE_SHOPS = [
  {
    qrSlug: 'maison-vernay',
    name: 'Maison Vernay',
    owner: 'Hélène Vernay',
    addressText: '14 rue d’Austerlitz, 69004 Lyon',
    lat: 45.7755,
    lng: 4.8339,
    hours: WITH_LUNCH_BREAK,
    range: 1,
  },
  {
    qrSlug: 'billot-des-halles',
    name: 'Le Billot des Halles',
    owner: 'Marc Tissandier',
    addressText: '96 cours Lafayette, 69003 Lyon',
    lat: 45.7634,
    lng: 4.8504,
    hours: MARKET_HOURS,
    range: 0.8,
  },
  {
    qrSlug: 'boucherie-d-ainay',
    name: 'Boucherie d’Ainay',
    owner: 'Samir Belkadi',
    addressText: '21 rue Vaubecour, 69002 Lyon',
    lat: 45.7532,
    lng: 4.8259,
    hours: WITH_LUNCH_BREAK,
    range: 0.5,
  },
  {
    qrSlug: 'chez-augustin',
    name: 'Chez Augustin',
    owner: 'Augustin Morlet',
    addressText: '58 rue Oberkampf, 75011 Paris',
    lat: 48.8645,
    lng: 2.3735,
    hours: WITH_LUNCH_BREAK,
    range: 0.9,
  },
  {
    qrSlug: 'etal-des-batignolles',
    name: 'L’Étal des Batignolles',
    owner: 'Claire Daubrac',
    addressText: '33 rue des Moines, 75017 Paris',
    lat: 48.8896,
    lng: 2.3192,
    hours: MARKET_HOURS,
    range: 0.7,
  },
  {
    qrSlug: 'lestrade-et-fils',
    name: 'Boucherie Lestrade & Fils',
    owner: 'Paul Lestrade',
    addressText: '40 rue Daguerre, 75014 Paris',
    lat: 48.8346,
    lng: 2.3279,
    hours: WITH_LUNCH_BREAK,
    range: 0.6,
  },
];

export const ownerEmailOf = ({ qrSlug }: { qrSlug: string }): string => `${qrSlug}@example.com`;

/** The first part of each section, at prices that differ a little from shop to shop. */
function catalogOf(range: number, extraCents: number): SampleProduct[] {
  return SECTIONS.flatMap((section) => {
    const products = SAMPLE_PRODUCTS.filter((product) => product.section === section);
    return products.slice(0, Math.ceil(products.length * range));
  }).map((product) => ({
    ...product,
    description: DESCRIPTIONS[product.name],
    code: String(101 + SAMPLE_PRODUCTS.indexOf(product)),
    pricePerKgCents: product.pricePerKgCents && product.pricePerKgCents + extraCents,
  }));
}

/** Does nothing in a database that already has a shop. Says whether it added them. */
export async function addSampleShops(tx: Transaction): Promise<boolean> {
  void tx.run(takeLock('sample shops'));
  const [anyShop] = await tx.run(query.selectFrom('shops').select('id').limit(1));
  if (anyShop) return false;

  for (const [index, { owner, range, hours, ...shop }] of SAMPLE_SHOPS.entries()) {
    const email = ownerEmailOf(shop);
    const { id: profileId } = await tx
      .run(
        query
          .insertInto('profiles')
          .values({ role: 'butcher', displayName: owner, language: 'fr' })
          .returning('id'),
      )
      .then(firstOrRefuse);
    const { id: shopId } = await tx
      .run(
        query
          .insertInto('shops')
          .values({
            ...shop,
            ownerId: profileId,
            status: 'approved',
            hours,
            familyOrder: SAMPLE_FAMILIES,
            email,
            phone: `${shop.addressText.endsWith('Lyon') ? '04 65 71' : '01 99 00'} 20 1${index}`,
            legalName: `${shop.name} SARL`,
            registrationNumber: '00000000000000',
          })
          .returning('id'),
      )
      .then(firstOrRefuse);
    void tx.run(query.insertInto('identities').values({ profileId, email }));
    void tx.run(query.insertInto('shopMembers').values({ profileId, shopId }));
    void tx.run(
      query
        .insertInto('slotTemplates')
        .values(hours.map((open) => ({ ...open, shopId, lengthMin: 30, capacity: 4 }))),
    );
    void tx.run(
      query
        .insertInto('products')
        .values(catalogOf(range, 50 * index).map((product) => ({ ...product, shopId }))),
    );
    void tx.run(query.insertInto('boxes').values(SAMPLE_BOXES.map((box) => ({ ...box, shopId }))));
  }
  return true;
}
