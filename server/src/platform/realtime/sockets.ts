import { ApiError } from '@butcher/core/contract/errors';
import {
  CLOSED_SIGNED_OUT,
  HEARTBEAT_MS,
  SOCKET_PATH,
  type RealtimeEvent,
} from '@butcher/core/contract/realtime';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { Caller } from '../db/database.ts';
import type { Services } from '../services.ts';
import { parisDate } from '../time/paris.ts';
import { listenForAnnouncements } from './listener.ts';

/** Clients only listen, so any frame of theirs is already more than is needed. */
const MAX_FRAME_BYTES = 1024;
const MAX_SOCKETS_PER_PERSON = 20;
const CLOSED_TRY_AGAIN = 1013;

const heartbeatAt = (now: Date): string =>
  JSON.stringify({ type: 'heartbeat', today: parisDate(now) } satisfies RealtimeEvent);

interface Connection {
  socket: WebSocket;
  caller: Caller;
  isAdmitted: boolean;
  answeredPing: boolean;
}

/** The first heartbeat tells a client that it will miss nothing from then on, so it refetches once. */
export async function serveSockets(http: FastifyInstance, services: Services): Promise<void> {
  const byPerson = new Map<string, Set<Connection>>();
  const connectionsOf = (people: Iterable<string>): Connection[] =>
    [...new Set(people)].flatMap((profileId) => [...(byPerson.get(profileId) ?? [])]);

  const listener = await listenForAnnouncements(services, {
    onAnnouncement(announcement) {
      for (const { socket, caller, isAdmitted } of connectionsOf(announcement.audience)) {
        if ('event' in announcement) {
          if (isAdmitted) socket.send(JSON.stringify(announcement.event));
        } else if (announcement.endedSession === caller.sessionId) socket.close(CLOSED_SIGNED_OUT);
      }
    },
    onInterrupted() {
      for (const { socket } of connectionsOf(byPerson.keys())) socket.close(CLOSED_TRY_AGAIN);
    },
  });

  const heartbeat = setInterval(() => {
    const beat = heartbeatAt(services.clock.now());
    for (const connection of connectionsOf(byPerson.keys())) {
      const { socket } = connection;
      if (!connection.answeredPing) socket.terminate();
      else if (connection.isAdmitted) {
        connection.answeredPing = false;
        socket.ping();
        socket.send(beat);
      }
    }
  }, HEARTBEAT_MS);

  async function admit(socket: WebSocket, caller: Caller | null): Promise<void> {
    if (!caller) throw new ApiError('signed_out');
    const own = byPerson.get(caller.profileId) ?? new Set();
    const isOpen = socket.readyState === socket.OPEN;
    if (!isOpen || !listener.isListening() || own.size >= MAX_SOCKETS_PER_PERSON)
      throw new ApiError('unreachable');

    // Registered before the session is checked, so that a sign-out in between cannot be missed.
    const connection = { socket, caller, isAdmitted: false, answeredPing: true };
    byPerson.set(caller.profileId, own.add(connection));
    socket.on('pong', () => (connection.answeredPing = true));
    socket.on('close', () => {
      own.delete(connection);
      if (own.size === 0) byPerson.delete(caller.profileId);
    });
    await services.db.asUser(caller).transaction(() => undefined);
    connection.isAdmitted = true;
    socket.send(heartbeatAt(services.clock.now()));
  }

  await http.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler(err, socket, request) {
      request.log.info({ err }, 'a socket failed');
      socket.terminate();
    },
  });
  http.get(SOCKET_PATH, { websocket: true }, async (socket, request) => {
    try {
      await admit(socket, await request.identify());
    } catch (error) {
      socket.close(
        error instanceof ApiError && error.code === 'signed_out' ? CLOSED_SIGNED_OUT : CLOSED_TRY_AGAIN,
      );
    }
  });
  http.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await listener.stop();
  });
}
