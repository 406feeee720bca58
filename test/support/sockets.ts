import { once } from 'node:events';
import { SOCKET_PATH, SOCKET_PROTOCOL, type RealtimeEvent } from '@butcher/core/contract/realtime';
import { WebSocket } from 'ws';

/** Opens a person's socket and waits until the server has admitted it or closed it. */
export async function listenAs(server: { url: string }, person: { token: string }) {
  const socket = new WebSocket(server.url + SOCKET_PATH, [SOCKET_PROTOCOL, person.token]);
  const events: RealtimeEvent[] = [];
  socket.on('message', (data: Buffer) => {
    const event = JSON.parse(data.toString()) as RealtimeEvent;
    if (event.type !== 'heartbeat') events.push(event);
  });
  const closeCode = once(socket, 'close').then(([code]) => code as number);
  await Promise.race([once(socket, 'message'), closeCode]);
  return { socket, events, closeCode };
}
