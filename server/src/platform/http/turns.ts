import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, ERROR_STATUS } from '@butcher/core/contract/errors';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import { MINUTE, SECOND } from '../time/durations.ts';
import { networkOf } from './rate-limits.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Of what was read, whatever was announced. */
    bodyLength: number;
  }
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
  /** Whether a caller who asks for much rests after each turn. */
  isPaced: boolean;
  refusal: 'rate_limited' | 'busy';
  retryAfterSeconds: number;
}

/** A share and not a count, since a carrier's address hides hundreds of people and a quick caller harms nobody. */
const CALLS_OF_CALLER: Room = {
  atOnce: 4,
  waiting: 128,
  turnMs: SECOND / 4,
  isPaced: true,
  refusal: 'rate_limited',
  retryAfterSeconds: 1,
};
const LARGE_BODIES_OF_CALLER: Room = {
  atOnce: 1,
  waiting: 8,
  turnMs: MINUTE,
  isPaced: true,
  refusal: 'rate_limited',
  retryAfterSeconds: 5,
};
const LARGE_BODIES_OF_ALL: Room = {
  atOnce: 6,
  waiting: 32,
  turnMs: MINUTE,
  isPaced: false,
  refusal: 'busy',
  retryAfterSeconds: 5,
};

const REST_MS = { perMegabyte: 200, afterALimit: 200, perCallWaiting: 3, mostForALine: 50 };
/** A caller who has had the server alone for this long is in nobody's way. */
const ALONE_AFTER = 2 * SECOND;

const restAfter = ({ request, statusCode }: FastifyReply, waiting: number): number =>
  Math.floor((request.bodyLength / 1e6) * REST_MS.perMegabyte) +
  (statusCode === ERROR_STATUS.rate_limited ? REST_MS.afterALimit : 0) +
  Math.min(waiting * REST_MS.perCallWaiting, REST_MS.mostForALine);

function openRoom(room: Room): (key: string, reply: FastifyReply, answered: Promise<void>) => Promise<void> {
  const lines = new LRUCache<string, PQueue>({
    max: 1000,
    memoMethod: () => new PQueue({ concurrency: room.atOnce }),
  });
  let latest = { key: '', since: 0 };
  return async (key, reply, answered) => {
    if (key !== latest.key) latest = { key, since: performance.now() };
    const line = lines.memo(key);
    if (line.size >= room.waiting) {
      // Refused at once, a program that ignores the answer would be back at once.
      await sleep((room.retryAfterSeconds * SECOND) / 5);
      throw new ApiError(room.refusal, { retryAfterSeconds: room.retryAfterSeconds });
    }
    async function useTurn(): Promise<void> {
      // Hanging up in a line gives back the turn in every room. Once the work has begun, it goes on.
      if (reply.raw.destroyed) reply.endTurn?.();
      await answered;
      const isAlone = latest.key === key && performance.now() - latest.since > ALONE_AFTER;
      const rest = room.isPaced ? restAfter(reply, isAlone ? 0 : line.size) : 0;
      if (rest > 0) await sleep(rest);
    }
    await new Promise<void>((begin) => {
      void line.add(() => {
        begin();
        return pTimeout(useTurn(), { milliseconds: room.turnMs, message: false });
      });
    });
  };
}

/** Gives each caller, an account or else a network, a share of this server that no other can take. */
export function shareTurns(http: FastifyInstance): void {
  const calls = openRoom(CALLS_OF_CALLER);
  const ownLargeBodies = openRoom(LARGE_BODIES_OF_CALLER);
  const allLargeBodies = openRoom(LARGE_BODIES_OF_ALL);

  http.decorateRequest('bodyLength', 0);
  http.decorateReply('endTurn', null);
  http.decorateReply(
    'awaitTurn',
    async function awaitTurn(this: FastifyReply, options?: { hasLargeBody: boolean }) {
      const caller = (await this.request.identify())?.profileId ?? networkOf(this.request.ip);
      const answered = new Promise<void>((resolve) => (this.endTurn = resolve));
      if (!options?.hasLargeBody) return calls(caller, this, answered);
      await ownLargeBodies(caller, this, answered);
      await allLargeBodies('all', this, answered);
    },
  );
  http.addHook('onSend', (_, { endTurn }, payload, done) => {
    // Work that never waits would otherwise run a whole line before any other caller is read.
    if (endTurn) setImmediate(endTurn);
    done(null, payload);
  });
}
