import type { Clock } from '@butcher/server/ports/clock';

/** A Tuesday, 06:00 in Paris. */
const START = '2027-01-12T05:00:00Z';

export interface TestClock extends Clock {
  set: (instant: string) => void;
  advance: (ms: number) => void;
}

/** Runs at the usual speed from a known morning, and can be moved. */
export function createTestClock(): TestClock {
  let offset = Date.parse(START) - Date.now();
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant) => (offset = Date.parse(instant) - Date.now()),
    advance: (ms) => (offset += ms),
  };
}
