import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { create } from 'zustand';

export interface TypingScannerProps {
  /** Gets six digits or more, or a link. */
  onScan: (text: string) => void;
}

const useListeners = create<TypingScannerProps['onScan'][]>(() => []);

export const useIsScanAwaited = (): boolean => useListeners(({ length }) => length > 0);

/** Only the latest listener hears it, so that a sheet comes before the screen under it. */
export const deliverScan = (text: string): void => useListeners.getState().at(-1)?.(text);

/** Listens while its screen is in front, and says whether it is. */
export function useScans(onScan: TypingScannerProps['onScan']): boolean {
  const isFocused = useIsFocused();
  const hear = useEffectEvent(onScan);
  useLayoutEffect(() => {
    if (!isFocused) return;
    const listener = (text: string): void => hear(text);
    useListeners.setState((others) => [...others, listener], true);
    return () => useListeners.setState((all) => all.filter((each) => each !== listener), true);
  }, [isFocused]);
  return isFocused;
}
