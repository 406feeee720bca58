import type { Offer } from '@butcher/core/contract/order-lines';
import { offerOfBox, offerOfProduct } from '@butcher/core/rules/offers';
import { addPhone } from '../../support/notifications.ts';
import { signUp, type Person } from '../../support/people.ts';
import { hireStaff, openShop } from '../../support/shops.ts';
import type { World } from '../../support/world.ts';
import type { Dice } from '../dice.ts';
import type { Journal } from '../journal.ts';
import type { Fleet } from '../servers/fleet.ts';
import { planFeasts } from './special-days.ts';

/** A shop has 14 slots a day, so its first free one is nearly always about to fill. */
const CAPACITY = 4;
const ORDERS_PER_SHOP = 50;
const CUSTOMERS_PER_SHOP = 12;

/** Whoever has no phone to push to is written to by mail. */
export type Resident = Person & { phone?: string };

export interface Shop {
  id: string;
  name: string;
  staff: Resident[];
  offers: Offer[];
  /** Its quantity is limited. */
  capon: Offer;
}

interface Grounds {
  world: World;
  fleet: Fleet;
  dice: Dice;
  journal: Journal;
}

export interface Town extends Grounds {
  shops: Shop[];
  customers: Resident[];
}

const withPhone = async (world: World, person: Person) => ({
  ...person,
  phone: (await addPhone(world, person)).token,
});

async function openStaffedShop(world: World, index: number): Promise<Shop> {
  const shop = await openShop(world, { capacity: CAPACITY, name: `Boucherie ${index + 1}` });
  const caponId = await planFeasts(world, shop, CAPACITY);
  const { products, boxes } = await shop.owner.call('get_shop', shop);
  return {
    id: shop.id,
    name: shop.name,
    staff: [await withPhone(world, shop.owner), await hireStaff(world, shop)],
    offers: [...products.filter(({ id }) => id !== caponId).map(offerOfProduct), ...boxes.map(offerOfBox)],
    capon: offerOfProduct(products.find(({ id }) => id === caponId)!),
  };
}

async function welcomeCustomer(world: World, index: number) {
  const customer = await signUp(world, { language: index % 3 === 0 ? 'en' : 'fr' });
  return index % 2 === 0 ? withPhone(world, customer) : customer;
}

export async function buildTown(grounds: Grounds, ordersPerDay: number): Promise<Town> {
  const { world } = grounds;
  const length = Math.ceil(ordersPerDay / ORDERS_PER_SHOP);
  return {
    ...grounds,
    shops: await Array.fromAsync({ length }, (_, index) => openStaffedShop(world, index)),
    customers: await Array.fromAsync({ length: length * CUSTOMERS_PER_SHOP }, (_, index) =>
      welcomeCustomer(world, index),
    ),
  };
}
