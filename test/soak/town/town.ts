import { randomUUID } from 'node:crypto';
import type { Offer } from '@butcher/core/contract/order-lines';
import { offerOfBox, offerOfProduct } from '@butcher/core/rules/offers';
import { signUp, type Person } from '../../support/people.ts';
import { hireStaff, openShop } from '../../support/shops.ts';
import type { World } from '../../support/world.ts';
import type { Dice } from '../dice.ts';
import type { Journal } from '../journal.ts';
import type { Fleet } from '../servers/fleet.ts';

/** A shop has 14 slots a day, so its first free one is nearly always about to fill. */
const CAPACITY = 4;
const ORDERS_PER_SHOP = 50;
const CUSTOMERS_PER_SHOP = 12;

export type Customer = Person;

export interface Shop {
  id: string;
  staff: Person[];
  offers: Offer[];
}

interface Grounds {
  world: World;
  fleet: Fleet;
  dice: Dice;
  journal: Journal;
}

export interface Town extends Grounds {
  shops: Shop[];
  customers: Customer[];
}

async function openStaffedShop(world: World): Promise<Shop> {
  const shop = await openShop(world, { capacity: CAPACITY });
  const { products, boxes } = await shop.owner.call('get_shop', shop);
  return {
    id: shop.id,
    staff: [shop.owner, await hireStaff(world, shop)],
    offers: [...products.map(offerOfProduct), ...boxes.map(offerOfBox)],
  };
}

/** Every other customer has a phone to push to. The rest are written to by mail. */
async function welcomeCustomer(world: World, index: number) {
  const customer = await signUp(world, { language: index % 3 === 0 ? 'en' : 'fr' });
  if (index % 2 === 0) {
    await customer.call('register_device', { token: `ExponentPushToken[${randomUUID()}]`, platform: 'ios' });
  }
  return customer;
}

export async function buildTown(grounds: Grounds, ordersPerDay: number): Promise<Town> {
  const { world } = grounds;
  const length = Math.ceil(ordersPerDay / ORDERS_PER_SHOP);
  return {
    ...grounds,
    shops: await Array.fromAsync({ length }, () => openStaffedShop(world)),
    customers: await Array.fromAsync({ length: length * CUSTOMERS_PER_SHOP }, (_, index) =>
      welcomeCustomer(world, index),
    ),
  };
}
