import type { ChoiceGroup } from '../contract/catalog.ts';

/**
 * The wanted options in the product's own order, so that equal lines have equal lists.
 * Null if one is not offered, or if two are from the same group.
 */
export function chosenAmong(groups: readonly ChoiceGroup[], wanted: readonly string[]): string[] | null {
  const chosen = groups.flatMap(({ options }) => options.find((option) => wanted.includes(option)) ?? []);
  return chosen.length === new Set(wanted).size ? chosen : null;
}
