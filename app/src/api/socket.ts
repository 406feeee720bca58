import {
  CLOSED_SIGNED_OUT,
  HEARTBEAT_MS,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  type RealtimeEvent,
} from '@butcher/core/contract/realtime';
import ReconnectingWebSocket from 'partysocket/ws';
import { SERVER_URL } from '../device/server-url';
import { getToken } from '../device/session-token';
import { refresh, refreshLive } from './cache';
import { useIsOnline } from './connection';
import { forgetSession } from './session';

const POLL_MS = 30_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** Keeps live queries fresh until the function returned is called. */
export function followChanges(): () => void {
  const token = getToken();
  const socket = new ReconnectingWebSocket(
    SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH,
    token ? [SOCKET_PROTOCOL, token] : [],
  );
  let isLive = false;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function replaceDeadSocket(): void {
    isLive = false;
    refreshLive();
    socket.reconnect();
  }

  socket.onmessage = ({ data }: MessageEvent<string>) => {
    clearTimeout(silence);
    silence = setTimeout(replaceDeadSocket, SILENCE_MS);
    const event = JSON.parse(data) as RealtimeEvent;
    if (event.type === 'account_changed') refresh();
    else if (!isLive) refreshLive();
    else if (event.type !== 'heartbeat') refreshLive(event.orderId);
    isLive = true;
  };
  socket.onclose = ({ code }) => {
    isLive = false;
    if (code === CLOSED_SIGNED_OUT) void forgetSession();
  };

  const polling = setInterval(() => {
    if (!isLive) refreshLive();
  }, POLL_MS);
  const stopWatchingNetwork = useIsOnline.subscribe((isOnline) => {
    if (isOnline && !isLive) socket.reconnect();
  });

  return () => {
    clearTimeout(silence);
    clearInterval(polling);
    stopWatchingNetwork();
    socket.close();
  };
}
