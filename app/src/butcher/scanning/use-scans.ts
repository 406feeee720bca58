import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export interface TypingScannerProps {
  /** Gets six digits or more, or a link. */
  onScan: (text: string) => void;
}

const listeners: TypingScannerProps['onScan'][] = [];

/** Only the latest listener hears it, so that a sheet comes before the screen under it. */
export const deliverScan = (text: string): void => listeners.at(-1)?.(text);

/** Listens while its screen is in front, and says whether it is. */
export function useScans(onScan: TypingScannerProps['onScan']): boolean {
  const isFocused = useIsFocused();
  const hear = useEffectEvent(onScan);
  useEffect(() => {
    if (!isFocused) return;
    const listener = (text: string): void => hear(text);
    listeners.push(listener);
    return () => void listeners.splice(listeners.indexOf(listener), 1);
  }, [isFocused]);
  return isFocused;
}
