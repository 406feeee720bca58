import { queryClient } from '../api/cache';
import { useIsOnline } from '../api/connection';

const PAUSE_MS = 3000;

const isNetworkFree = (): boolean =>
  document.readyState === 'complete' && queryClient.isFetching() === 0 && useIsOnline.getState();

/** Installs the service worker that the build names in the page. It downloads every screen, so it goes last. */
export function prepareOfflineStart(): void {
  const worker = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]');
  if (!worker || !('serviceWorker' in navigator)) return;
  const waiting = setInterval(() => {
    if (!isNetworkFree()) return;
    clearInterval(waiting);
    // Private browsing may refuse it. The app then works as before, online.
    navigator.serviceWorker.register(worker.content).catch(() => undefined);
  }, PAUSE_MS);
}
