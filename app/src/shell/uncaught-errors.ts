import { reportCrash } from '../api/crashes';

declare const ErrorUtils: {
  getGlobalHandler: () => (error: unknown, isFatal: boolean) => void;
  setGlobalHandler: (handler: (error: unknown, isFatal: boolean) => void) => void;
};
declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }) => void;
};

const LAST_WORDS_MS = 2000;

/** Reports what no error boundary sees: a failure in a tap's handler, a timer or a promise. */
export function reportUncaughtErrors(): void {
  // React Native shows these to a developer itself.
  if (__DEV__) return;
  const endApp = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const patience = new Promise<void>((resolve) => setTimeout(resolve, LAST_WORDS_MS));
    void Promise.race([reportCrash('uncaught', error), patience]).finally(() => endApp(error, isFatal));
  });
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => void reportCrash('promise', error),
  });
}
