import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

/** For code that loads on demand beside the screens: if it cannot be fetched, the screens still work. */
export const Background = ({ children }: { children: ReactNode }): ReactNode => (
  <ErrorBoundary fallback={null}>
    <Suspense>{children}</Suspense>
  </ErrorBoundary>
);
