import {
  CLOSED_SIGNED_OUT,
  HEARTBEAT_MS,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  type RealtimeEvent,
} from '@butcher/core/contract/realtime';
import { focusManager } from '@tanstack/react-query';
import { ReconnectingSocket } from '../device/reconnecting-socket';
import { SERVER_URL } from '../device/server-url';
import { getToken } from '../device/session-token';
import { touchedByEvent } from './changes';
import { useIsOnline } from './connection';
import { refreshInTurn, refresh } from './refresh';
import { checkDeployment } from './release';
import { loseSession } from './session';

const POLL_MS = 30_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** Keeps live queries fresh until the function returned is called. */
export function followChanges(): () => void {
  const token = getToken();
  const socket = new ReconnectingSocket(
    SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH,
    token ? [SOCKET_PROTOCOL, token] : [],
  );
  let isLive = false;
  let today: string | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function replaceDeadSocket(): void {
    isLive = false;
    refresh();
    socket.reconnect();
  }

  socket.onmessage = ({ data }: MessageEvent<string>) => {
    clearTimeout(silence);
    silence = setTimeout(replaceDeadSocket, SILENCE_MS);
    const event = JSON.parse(data) as RealtimeEvent;
    const day = event.type === 'heartbeat' ? event.today : today;
    // Anything may have changed at midnight, or while no event could arrive.
    if (!isLive || day !== today) refreshInTurn();
    else if (event.type !== 'heartbeat') refreshInTurn(touchedByEvent(event));
    isLive = true;
    today = day;
  };
  socket.onclose = ({ code }) => {
    isLive = false;
    // A deployment closes every socket.
    socket.onopen = () => void checkDeployment();
    if (code === CLOSED_SIGNED_OUT) void loseSession();
  };

  const polling = setInterval(() => {
    if (!isLive) refreshInTurn();
  }, POLL_MS);
  const skipBackoff = (isBack: boolean): void => {
    if (isBack && !isLive) socket.reconnect();
  };
  const stopWatchingNetwork = useIsOnline.subscribe(skipBackoff);
  const stopWatchingFocus = focusManager.subscribe(skipBackoff);

  return () => {
    clearTimeout(silence);
    clearInterval(polling);
    stopWatchingNetwork();
    stopWatchingFocus();
    socket.close();
  };
}
