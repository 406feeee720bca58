import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { probe } from '../api/call';
import { setOnline, useIsOnline } from '../api/connection';
import { followMidnight } from '../api/midnight';
import { owedSignOut } from '../api/session';
import { onNetworkChange } from '../device/network';

const PROBE_MS = 3000;

/** Notices going offline, coming back, returning from the background, and midnight. */
export function watchConnection(): () => void {
  const probeIfOffline = (): void => {
    if (!useIsOnline.getState() || owedSignOut.getState().isOwed) probe();
  };
  const probing = setInterval(() => {
    probeIfOffline();
    followMidnight();
  }, PROBE_MS);
  const stopWatchingNetwork = onNetworkChange((isCut) => {
    if (isCut) setOnline(false);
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
