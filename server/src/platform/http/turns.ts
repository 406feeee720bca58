import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@butcher/core/contract/errors';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { MINUTE, SECOND } from '../time/durations.ts';
import { networkOf } from './rate-limits.ts';

declare module 'fastify' {
  interface FastifyReply {
    /** Waits until the caller's earlier requests leave room for this one, or refuses it. */
    awaitTurn: (options?: { hasLargeBody: boolean }) => Promise<void>;
    endTurn: (() => void) | null;
  }
}

interface Room {
  atOnce: number;
  waiting: number;
  /** A request that takes longer goes on, but no longer holds back the next. */
  turnMs: number;
  refusal: 'rate_limited' | 'busy';
  retryAfterSeconds: number;
}

/** A share and not a count, since a carrier's address hides hundreds of people and a quick caller harms nobody. */
const CALLS_OF_CALLER: Room = {
  atOnce: 4,
  waiting: 128,
  turnMs: SECOND / 4,
  refusal: 'rate_limited',
  retryAfterSeconds: 1,
};
const LARGE_BODIES_OF_CALLER: Room = {
  atOnce: 1,
  waiting: 8,
  turnMs: MINUTE,
  refusal: 'rate_limited',
  retryAfterSeconds: 5,
};
const LARGE_BODIES_OF_ALL: Room = {
  atOnce: 6,
  waiting: 32,
  turnMs: MINUTE,
  refusal: 'busy',
  retryAfterSeconds: 10,
};

/** Refused at once, a program that ignores the answer would be back at once. */
const PAUSE_BEFORE_REFUSAL = SECOND / 4;

function openRoom(room: Room): (key: string, turn: () => Promise<void>) => Promise<void> {
  const lines = new LRUCache<string, PQueue>({
    max: 10_000,
    memoMethod: () => new PQueue({ concurrency: room.atOnce, timeout: room.turnMs }),
  });
  return async (key, turn) => {
    const line = lines.memo(key);
    if (line.size >= room.waiting) {
      await sleep(PAUSE_BEFORE_REFUSAL);
      throw new ApiError(room.refusal, { retryAfterSeconds: room.retryAfterSeconds });
    }
    await new Promise<void>((begin) => {
      line
        .add(() => {
          begin();
          return turn();
        })
        .catch(() => undefined);
    });
  };
}

/** Gives each caller, an account or else a network, a share of this server that no other can take. */
export function shareTurns(http: FastifyInstance): void {
  const calls = openRoom(CALLS_OF_CALLER);
  const ownLargeBodies = openRoom(LARGE_BODIES_OF_CALLER);
  const allLargeBodies = openRoom(LARGE_BODIES_OF_ALL);

  http.decorateReply('endTurn', null);
  http.decorateReply(
    'awaitTurn',
    async function awaitTurn(this: FastifyReply, options?: { hasLargeBody: boolean }) {
      const caller = (await this.request.identify())?.profileId ?? networkOf(this.request.ip);
      const answered = new Promise<void>((resolve) => (this.endTurn = resolve));
      // Hanging up gives a place in the line back, but not a turn: the work goes on.
      const turn = (): Promise<void> => (this.raw.destroyed ? Promise.resolve() : answered);
      if (!options?.hasLargeBody) return calls(caller, turn);
      await ownLargeBodies(caller, turn);
      await allLargeBodies('all', turn);
    },
  );
  http.addHook('onSend', (_, { endTurn }, payload, done) => {
    // Work that never waits would otherwise run a whole line before any other caller is read.
    if (endTurn) setImmediate(endTurn);
    done(null, payload);
  });
}
