import { setTimeout as sleep } from 'node:timers/promises';
import type { RealtimeEvent } from '@butcher/core/contract/realtime';
import pg from 'pg';
import type { Services } from '../services.ts';
import { SECOND } from '../time/durations.ts';

/** What the database's triggers send. */
type Announcement = { audience: string[] } & ({ event: RealtimeEvent } | { endedSession: string });

interface Subscriber {
  onAnnouncement: (announcement: Announcement) => void;
  /** Announcements may have been missed. */
  onInterrupted: () => void;
}

export interface Listener {
  isListening: () => boolean;
  stop: () => Promise<void>;
}

const CHECK_EVERY = 10 * SECOND;

/** Listens to the database until stopped, connecting again whenever the connection is lost. */
export async function listenForAnnouncements(
  { settings, log }: Services,
  subscriber: Subscriber,
): Promise<Listener> {
  const stopping = new AbortController();
  const firstAttempt = Promise.withResolvers<undefined>();
  let isListening = false;

  async function listenUntilLost(): Promise<void> {
    const lost = new AbortController();
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: CHECK_EVERY,
      query_timeout: CHECK_EVERY,
    })
      .on('error', (error) => lost.abort(error))
      .on('notification', ({ payload = '' }) =>
        subscriber.onAnnouncement(JSON.parse(payload) as Announcement),
      );
    try {
      await client.connect();
      const signal = AbortSignal.any([lost.signal, stopping.signal]);
      // Saying it again changes nothing, and shows up a connection that died silently.
      for (;;) {
        await client.query('listen realtime');
        isListening = true;
        firstAttempt.resolve(undefined);
        await sleep(CHECK_EVERY, undefined, { signal });
      }
    } catch (err) {
      if (!stopping.signal.aborted) log.warn({ err }, 'not listening to the database');
    } finally {
      isListening = false;
      firstAttempt.resolve(undefined);
      subscriber.onInterrupted();
      await client.end();
    }
  }

  async function keepListening(): Promise<void> {
    while (!stopping.signal.aborted) {
      await listenUntilLost();
      await sleep(SECOND, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  }

  const running = keepListening();
  await firstAttempt.promise;
  return {
    isListening: () => isListening,
    stop: () => {
      stopping.abort();
      return running;
    },
  };
}
