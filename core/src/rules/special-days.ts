import type { Occasion } from '../contract/occasions.ts';
import { SHOP_LIMITS } from './shop-limits.ts';

export const SPECIAL_LIMITS = {
  /** Past ones included, which are kept to be copied. */
  perShop: 40,
  dates: 14,
  periodsPerDay: SHOP_LIMITS.periodsPerDay,
  /** From the first day of ordering to the last date. */
  daysAhead: 120,
  items: 1000,
  limitedItems: 50,
} as const;

/** The special days that an item is kept for, and those that it is left out of. */
export interface Season {
  onlyFor: Occasion[];
  notFor: Occasion[];
}

export const seasonOf = (itemId: string, occasions: readonly Occasion[]): Season => ({
  onlyFor: occasions.filter(({ onlyItemIds }) => onlyItemIds.includes(itemId)),
  notFor: occasions.filter(({ leftOutItemIds }) => leftOutItemIds.includes(itemId)),
});
