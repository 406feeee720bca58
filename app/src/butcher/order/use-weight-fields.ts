import { useLayoutEffect, useRef } from 'react';
import type { FieldHandle, FieldProps } from '../../ui/Field';
import type { DraftLine } from './draft-weights';

interface WeightFields {
  /** The return key moves to the next weight, and after the last one calls `onDone`. */
  propsOf: (entry: DraftLine, onDone?: () => void) => Partial<FieldProps>;
  focusMissing: () => void;
}

/** Moves the cursor among an order's weights. With `startsFocused`, it is already in the first missing one. */
export function useWeightFields(lines: DraftLine[], startsFocused: boolean): WeightFields {
  const fields = useRef(new Map<string, FieldHandle | null>());
  const toWeigh = lines.filter(
    ({ line, weighing }) => line.pricingMode === 'weight' && !weighing.unavailable,
  );
  const missing = toWeigh.find(({ cents }) => cents === null);
  function focus(entry: DraftLine | undefined): void {
    if (entry) fields.current.get(entry.line.id)?.focus();
  }

  // The next digit would otherwise be added to the colleague's weight.
  const stoppedAt = useRef(new Map<string, number>());
  useLayoutEffect(() => {
    for (const { line, overtaken } of lines) {
      if (!overtaken || stoppedAt.current.get(line.id) === line.revision) continue;
      stoppedAt.current.set(line.id, line.revision);
      fields.current.get(line.id)?.blur();
    }
  }, [lines]);

  return {
    focusMissing: () => focus(missing),
    propsOf(entry, onDone) {
      const next = toWeigh[toWeigh.indexOf(entry) + 1];
      return {
        ref: (handle) => void fields.current.set(entry.line.id, handle),
        autoFocus: startsFocused && entry === missing,
        enterKeyHint: next ? 'next' : 'done',
        submitBehavior: next ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: next ? () => focus(next) : onDone,
      };
    },
  };
}
