/** A move of more than a third is more often a slip, such as 1490 or 1,49 for 14,90, than a new price. */
export const isSteepMove = (formerCents: number, cents: number): boolean =>
  3 * Math.abs(cents - formerCents) > formerCents;
