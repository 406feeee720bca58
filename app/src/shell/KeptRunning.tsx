import { basicText } from '@butcher/core/locales/common/basics';
import { Suspense, useEffect, useRef, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { reportCrash } from '../api/crashes';
import { useText } from '../device/language';
import { showToast } from '../ui/toasts';

const RESTART_AFTER_MS = 5000;
const CRASHES_BEFORE_TELLING = 3;

function Restart({ resetErrorBoundary }: FallbackProps): ReactNode {
  useEffect(() => {
    const waiting = setTimeout(resetErrorBoundary, RESTART_AFTER_MS);
    return () => clearTimeout(waiting);
  }, [resetErrorBoundary]);
  return null;
}

/** For code that runs beside the screens, which work on if it crashes or cannot be fetched. It is then started again. */
export function KeptRunning({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { partStopped } = useText(basicText);
  const crashes = useRef(0);

  function onError(error: unknown): void {
    void reportCrash(name, error);
    crashes.current += 1;
    if (crashes.current === CRASHES_BEFORE_TELLING) showToast(partStopped);
  }

  return (
    <ErrorBoundary FallbackComponent={Restart} onError={onError}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}
