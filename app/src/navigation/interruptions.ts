import { useEffect, useState } from 'react';

const keepers = new Set<() => void>();

/** For as long as it is mounted, no link or push opens another screen. True once one has been turned away. */
export function useKeptInFront(): boolean {
  const [wasInterrupted, setInterrupted] = useState(false);
  useEffect(() => {
    const tell = (): void => setInterrupted(true);
    keepers.add(tell);
    return () => void keepers.delete(tell);
  }, []);
  return wasInterrupted;
}

/** Whether a link or a push may open its screen now. Whatever stands in the way is told of it. */
export function askToInterrupt(): boolean {
  keepers.forEach((tell) => tell());
  return keepers.size === 0;
}
