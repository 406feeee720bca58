import type { ChoiceGroup } from '../contract/catalog.ts';

/** Those of the wanted options that are on offer: one of each group at most. */
export const offeredAmong = (groups: readonly ChoiceGroup[], wanted: readonly string[]): string[] =>
  groups.flatMap(({ options }) => options.find((option) => wanted.includes(option)) ?? []);

/**
 * The wanted options in the product's own order, so that equal lines have equal lists.
 * Null if one is not offered, or if two are from the same group.
 */
export function chosenAmong(groups: readonly ChoiceGroup[], wanted: readonly string[]): string[] | null {
  const chosen = offeredAmong(groups, wanted);
  return chosen.length === new Set(wanted).size ? chosen : null;
}
