import { netShares, splitOverRates, totalOf, type VatShare } from '@butcher/core/rules/vat';
import type { GrantPart } from '../platform/db/columns.ts';

export const sharesIn = (parts: readonly Pick<GrantPart, 'vat'>[]): VatShare[] =>
  netShares(parts.flatMap(({ vat }) => vat));

/** One part for each grant of which `added` holds more than `removed`. */
export function netParts(added: readonly GrantPart[], removed: readonly GrantPart[]): GrantPart[] {
  return [...Map.groupBy(added, ({ grantId }) => grantId)]
    .map(([grantId, parts]) => ({
      grantId,
      vat: netShares(sharesIn(parts), sharesIn(removed.filter((part) => part.grantId === grantId))),
    }))
    .filter(({ vat }) => totalOf(vat) > 0);
}

/** That many cents from the start of `parts`, or all of them if they hold fewer. */
export function firstCents(cents: number, [part, ...others]: readonly GrantPart[]): GrantPart[] {
  if (!part || cents <= 0) return [];
  const own = Math.min(cents, totalOf(part.vat));
  return [{ ...part, vat: splitOverRates(own, part.vat) }, ...firstCents(cents - own, others)];
}

export const lastCents = (cents: number, parts: readonly GrantPart[]): GrantPart[] =>
  firstCents(cents, parts.toReversed()).reverse();
