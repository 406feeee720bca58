import { addEventListener as onNetworkChange, configure } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { forgetPastDays } from '../api/cache';
import { call } from '../api/call';
import { setOnline, useIsOnline } from '../api/connection';

const PROBE_MS = 3000;

// Only our own server's answer counts. Left alone, the library would call Google from every iPhone.
configure({ reachabilityShouldRun: () => false });

/** The call itself records whether the server answered. */
const probe = (): void => void call('get_service_info', {}).catch(() => undefined);

/** Notices going offline, coming back, returning from the background, and midnight. */
export function watchConnection(): () => void {
  const probeIfOffline = (): void => {
    if (!useIsOnline.getState()) probe();
  };
  const probing = setInterval(() => {
    probeIfOffline();
    forgetPastDays();
  }, PROBE_MS);
  const stopWatchingNetwork = onNetworkChange(({ isConnected }) => {
    if (isConnected === false) setOnline(false);
    probeIfOffline();
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    clearInterval(probing);
    stopWatchingNetwork();
    appState.remove();
  };
}
