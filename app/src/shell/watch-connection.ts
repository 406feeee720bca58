import { addEventListener as onNetworkChange, configure } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { followMidnight } from '../api/cache';
import { probe } from '../api/call';
import { setOnline, useIsOnline } from '../api/connection';
import { owedSignOut } from '../api/session';

const PROBE_MS = 3000;

// Only our own server's answer counts. Left alone, the library would call Google from every iPhone.
configure({ reachabilityShouldRun: () => false });

/** Notices going offline, coming back, returning from the background, and midnight. */
export function watchConnection(): () => void {
  const probeIfOffline = (): void => {
    if (!useIsOnline.getState() || owedSignOut.getState().isOwed) probe();
  };
  const probing = setInterval(() => {
    probeIfOffline();
    followMidnight();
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
