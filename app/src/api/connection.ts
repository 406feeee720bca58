import { create } from 'zustand';
import { refresh } from './refresh';

const CATCH_UP_GAP_MS = 2000;

/** "Online" means that our own server answered, whatever the device says of its network. */
export const useIsOnline = create<boolean>(() => true);

let caughtUpAt = -Infinity;
let nextCatchUp: ReturnType<typeof setTimeout> | undefined;

/** Spaced out, or a read that keeps failing beside one that succeeds would have both asked without end. */
function catchUp(): void {
  clearTimeout(nextCatchUp);
  const waitMs = caughtUpAt + CATCH_UP_GAP_MS - performance.now();
  if (waitMs > 0) {
    nextCatchUp = setTimeout(catchUp, waitMs);
    return;
  }
  caughtUpAt = performance.now();
  refresh();
}

export function setOnline(isOnline: boolean): void {
  const isBack = isOnline && !useIsOnline.getState();
  useIsOnline.setState(isOnline, true);
  if (isBack) catchUp();
}
