import { useEffect, useEffectEvent } from 'react';

/** Leaves a screen whose work is done: after the render, by when its `UnsavedGuard` has let go. */
export function useLeaveWhen(isDone: boolean, leave: () => void): void {
  const onDone = useEffectEvent(leave);
  useEffect(() => {
    if (isDone) onDone();
  }, [isDone]);
}
