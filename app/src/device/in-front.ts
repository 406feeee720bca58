import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const onFocusChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** False while the app, or its browser tab, is in the background. */
export const useIsInFront = (): boolean =>
  useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
