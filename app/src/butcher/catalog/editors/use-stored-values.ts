import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

export const differingFields = <Typed extends FieldValues>(
  one: Typed,
  other: Typed,
): (keyof Typed & string)[] =>
  Object.keys(one).filter((name) => JSON.stringify(one[name]) !== JSON.stringify(other[name]));

/** Overrules the field-by-field merge, where that would be wrong. */
export type Reconcile<Typed> = (seen: Typed, typed: Typed, stored: Typed) => Partial<Typed>;

/**
 * Keeps a form abreast of what is stored: a field that was typed in stays, and the others follow.
 * Gives the fields whose stored value has changed since the form opened.
 */
export function useStoredValues<Typed extends FieldValues>(
  { getValues, reset }: Pick<UseFormReturn<Typed>, 'getValues' | 'reset'>,
  stored: Typed,
  reconcile: Reconcile<Typed>,
): string[] {
  const [opened] = useState(stored);
  const lastSeen = useRef(stored);
  // `keepDirtyValues` would merge lists index by index, into one that nobody wrote.
  const follow = useEffectEvent(() => {
    const [seen, typed] = [lastSeen.current, getValues()];
    if (differingFields(seen, stored).length === 0) return;
    lastSeen.current = stored;
    const kept = Object.fromEntries(differingFields(seen, typed).map((name) => [name, typed[name]]));
    const staying = { keepErrors: true, keepIsSubmitted: true };
    reset(stored, staying);
    reset({ ...stored, ...kept, ...reconcile(seen, typed, stored) }, { ...staying, keepDefaultValues: true });
  });
  useLayoutEffect(() => follow(), [stored]);
  return differingFields(opened, stored);
}
