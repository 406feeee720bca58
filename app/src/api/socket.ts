import type { OperationName } from '@butcher/core/contract/operations';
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
import { refresh, refreshLive, refreshReads } from './cache';
import { useIsOnline } from './connection';
import { checkDeployment } from './release';
import { loseSession } from './session';

const POLL_MS = 30_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

const CATALOG_READS: OperationName[] = [
  'get_catalog',
  'get_product',
  'get_box',
  'list_sold_out_lines',
  'get_shop_standing',
  'get_shop',
];

const SHOP_READS: OperationName[] = [
  'get_schedule',
  'get_shop_profile',
  'get_shop_standing',
  'get_shop',
  'list_slots',
];

function follow(event: RealtimeEvent): void {
  if ('orderId' in event) refreshLive(event.orderId);
  else if (event.type === 'catalog_changed') refreshReads(CATALOG_READS);
  else if (event.type === 'shop_changed') refreshReads(SHOP_READS);
  else if (event.type === 'notifications_read')
    refreshReads(['list_notifications', 'list_unread_notifications']);
  else if (event.type !== 'heartbeat') refresh();
}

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
    if (!isLive || day !== today) refresh();
    else follow(event);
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
    if (!isLive) refresh();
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
