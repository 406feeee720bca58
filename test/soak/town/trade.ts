import { setTimeout as sleep } from 'node:timers/promises';
import type { Deal } from '../journal.ts';
import { carryOn } from './habits.ts';
import { openDeals } from './opening.ts';
import type { Town } from './town.ts';

const DEALS_AT_ONCE = 32;
/** Trade waits for the faults when it is this many orders ahead, so that a fast machine skips none. */
const MAX_LEAD = 40;
/** Long enough, now and then, for a proposal to expire and for a hold to lapse. */
const DAYS_WAITED = [1, 1, 1, 2, 3, 8];

interface Trade {
  orders: number;
  schedule: { every: number; strike: () => unknown }[];
  signal?: AbortSignal;
}

/** Keeps the town busy, and the faults coming, until enough orders are acknowledged. */
export async function trade(town: Town, { orders, schedule, signal }: Trade) {
  const { dice, fleet, journal } = town;
  const waiting = new Map<Deal, number>();
  let struckUpTo = 0;
  let hasFailed = false;
  const isOpen = () => journal.orders < orders && !signal?.aborted && !hasFailed;

  async function serve() {
    while (isOpen()) {
      while (journal.orders > struckUpTo + MAX_LEAD && isOpen()) await sleep(5);
      const due = waiting.entries().find(([, day]) => day <= fleet.day)?.[0];
      if (due) waiting.delete(due);
      for (const deal of due ? [due] : await openDeals(town)) {
        if ((await carryOn(town, deal)) === 'wait') waiting.set(deal, fleet.day + dice.pick(DAYS_WAITED));
      }
    }
  }

  async function sabotage() {
    while (isOpen()) {
      if (struckUpTo === journal.orders) {
        await sleep(5);
      } else {
        struckUpTo++;
        for (const { every, strike } of schedule) if (struckUpTo % every === 0) await strike();
      }
    }
  }

  await Promise.all([sabotage(), ...Array.from({ length: DEALS_AT_ONCE }, serve)]).catch((error: unknown) => {
    hasFailed = true;
    throw error;
  });
}
