import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';

/** Few enough that one slow query holds up only a few others. */
const SEATS = 4;

interface Ride {
  client: Promise<PoolClient>;
  riders: number;
}

/** `send` must send a whole transaction before it first waits, or another's statements would fall inside it. */
export type Share = <Result>(send: (client: PoolClient) => Promise<Result>) => Promise<Result>;

/** Lets transactions that begin in one turn of the event loop leave on one connection, in one packet. */
export function sharing(pool: Pool): Share {
  let boarding: Ride | undefined;

  async function depart(): Promise<PoolClient> {
    await endOfTurn();
    boarding = undefined;
    return pool.connect();
  }

  return async (send) => {
    if (!boarding || boarding.riders === SEATS) boarding = { client: depart(), riders: 0 };
    const ride = boarding;
    ride.riders++;
    const client = await ride.client;
    try {
      return await send(client);
    } finally {
      if (--ride.riders === 0) client.release();
    }
  };
}
