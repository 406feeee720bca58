import type { Call } from '@butcher/core/contract/client';
import { signUp, type Person } from '../support/people.ts';
import { hireStaff, openShop, type TestShop } from '../support/shops.ts';
import type { World } from '../support/world.ts';

export const TEAM = ['owner', 'staff'] as const;
export const PARTIES = ['customer', ...TEAM] as const;
export const STRANGERS = ['otherCustomer', 'removedStaff', 'otherButcher'] as const;
export const ACCOUNTS = [...PARTIES, ...STRANGERS] as const;
export const UNKNOWN = ['visitor', 'signedOut'] as const;
export const EVERYBODY = [...ACCOUNTS, ...UNKNOWN] as const;

export type Role = (typeof EVERYBODY)[number];

/** A shop and a customer of it. */
export interface Scene {
  world: World;
  shop: TestShop;
  customer: Person;
  owner: Person;
  staff: Person;
}

export type Cast = Record<Exclude<Role, 'visitor'>, Person> & { visitor: { call: Call } };

export async function setScene(world: World): Promise<Scene> {
  const [shop, customer] = await Promise.all([openShop(world), signUp(world)]);
  return { world, shop, customer, owner: shop.owner, staff: await hireStaff(world, shop) };
}

/** A second session of that person, already ended. */
async function signedOutAs(world: World, { email }: Person) {
  const person = await signUp(world, { email });
  await person.call('sign_out', {});
  return person;
}

/** They used the shop's board first, so that anything remembered of their rights would show. */
async function formerStaff({ world, shop, owner }: Scene) {
  const person = await hireStaff(world, shop);
  await person.call('get_board', { shopId: shop.id });
  await owner.call('remove_staff', { shopId: shop.id, email: person.email });
  return person;
}

/** The eight roles around a scene. The signed-out token is that of `insider`, who has the most to give away. */
export async function castOf(scene: Scene, insider: Person): Promise<Cast> {
  const { world, customer, owner, staff } = scene;
  const [otherCustomer, otherButcher, removedStaff, signedOut] = await Promise.all([
    signUp(world),
    signUp(world, { role: 'butcher' }),
    formerStaff(scene),
    signedOutAs(world, insider),
  ]);
  return {
    customer,
    owner,
    staff,
    otherCustomer,
    removedStaff,
    otherButcher,
    visitor: world.visitor,
    signedOut,
  };
}

/** What each role gets, asked one after the other. */
export async function byRole<Result>(roles: readonly Role[], ask: (role: Role) => Promise<Result> | Result) {
  return Object.fromEntries(await Array.fromAsync(roles, async (role) => [role, await ask(role)] as const));
}
