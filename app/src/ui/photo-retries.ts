import { useEffect, useState } from 'react';
import { useIsOnline } from '../api/connection';

const FIRST_WAIT_MS = 2000;

/** For a photo that only decorates: it gives way to its drawing, and is tried again after ever longer waits. */
export function usePhotoRetries(): { isShown: boolean; onError: () => void } {
  const isOnline = useIsOnline();
  const [failures, setFailures] = useState(0);
  const [retries, setRetries] = useState(0);
  useEffect(() => {
    if (failures === retries || !isOnline) return;
    const waiting = setTimeout(() => setRetries(failures), FIRST_WAIT_MS * failures ** 3);
    return () => clearTimeout(waiting);
  }, [failures, retries, isOnline]);
  return { isShown: failures === retries, onError: () => setFailures(retries + 1) };
}
