import { reportCrash } from '../api/crashes';

export function reportUncaughtErrors(): void {
  addEventListener('error', (event) => void reportCrash('uncaught', event.error));
  addEventListener('unhandledrejection', (event) => void reportCrash('promise', event.reason));
}
