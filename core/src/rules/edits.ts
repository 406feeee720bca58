import { ApiError } from '../contract/errors.ts';

const inKeyOrder = (_: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1))
    : (value ?? '');

/** Compares by content. A blank field and a missing value are the same. */
export const isSameValue = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one, inKeyOrder) === JSON.stringify(other, inKeyOrder);

/**
 * Applies to what is `current` only the fields that were edited since they were `seen`. Refused if one
 * of those has been given another value meanwhile. Without `seen`, the edit replaces everything.
 */
export function mergeEdit<Fields extends object>(
  edited: NoInfer<Fields>,
  seen: Record<keyof Fields, unknown> | undefined,
  current: Fields,
): Fields {
  if (!seen) return edited;
  const merged = { ...edited };
  for (const field of Object.keys(edited) as (keyof Fields)[]) {
    if (isSameValue(current[field], seen[field]) || isSameValue(current[field], edited[field])) continue;
    if (!isSameValue(edited[field], seen[field])) throw new ApiError('changed_elsewhere');
    merged[field] = current[field];
  }
  return merged;
}
