import { useSyncExternalStore } from 'react';
import bell from './chime.wav';

/** Silent until the page has been touched, which `useNeedsTapForSound` lets a screen say. */
export const chime = (): Promise<void> => new Audio(bell).play().catch(() => undefined);

function onTouch(listener: () => void): () => void {
  addEventListener('pointerup', listener, true);
  return () => removeEventListener('pointerup', listener, true);
}

export const useNeedsTapForSound = (): boolean =>
  useSyncExternalStore(
    onTouch,
    () => 'userActivation' in navigator && !navigator.userActivation.hasBeenActive,
  );
