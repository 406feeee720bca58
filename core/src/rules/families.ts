import type { Product } from '../contract/catalog.ts';
import { nameKey } from './item-names.ts';

type InFamily = Pick<Product, 'family'>;

/** The families that these products name, in the shop's order. Any that it has not placed come last. */
export function familiesOf(products: readonly InFamily[], order: readonly string[]): string[] {
  const named = new Set(products.flatMap(({ family }) => family ?? []));
  const byName = [...named].sort((one, other) => one.localeCompare(other, 'fr'));
  return [...new Set([...order.filter((family) => named.has(family)), ...byName])];
}

/** "BOEUF" joins the family that the shop spells "Bœuf". */
export function spellingOf(typed: string, families: readonly string[]): string {
  const key = nameKey(typed);
  return families.find((family) => nameKey(family) === key) ?? typed;
}

/** The order with `family` just before `before`, or last if that is not in it. */
export function moveBefore(order: readonly string[], family: string, before: string | null): string[] {
  const others = order.filter((each) => each !== family);
  const moved = others.flatMap((each) => (each === before ? [family, each] : each));
  return moved.length > others.length ? moved : [...others, family];
}
