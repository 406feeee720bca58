import { createContext, use, useLayoutEffect } from 'react';

/** Given by a sheet, to count its fields that hold something unsaved. */
export const UnsavedFields = createContext<((change: 1 | -1) => void) | null>(null);

/** While `isUnsaved`, the sheet around this field asks before it is dismissed. */
export function useUnsavedField(isUnsaved: boolean): void {
  const count = use(UnsavedFields);
  // A plain effect would tell the sheet too late for the next tap, on a busy device.
  useLayoutEffect(() => {
    if (!isUnsaved) return;
    count?.(1);
    return () => count?.(-1);
  }, [count, isUnsaved]);
}
