import { create } from 'zustand';
import { refresh } from './cache';

/** "Online" means that our own server answered, whatever the device says of its network. */
export const useIsOnline = create<boolean>(() => true);

export function setOnline(isOnline: boolean): void {
  const isBack = isOnline && !useIsOnline.getState();
  useIsOnline.setState(isOnline, true);
  if (isBack) refresh();
}
