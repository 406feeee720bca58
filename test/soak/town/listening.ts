import { setTimeout as sleep } from 'node:timers/promises';
import { SOCKET_PATH, SOCKET_PROTOCOL, type RealtimeEvent } from '@butcher/core/contract/realtime';
import { WebSocket } from 'ws';
import type { Person } from '../../support/people.ts';
import type { Town } from './town.ts';

const LISTENING_CUSTOMERS = 8;

/** Keeps some people's sockets open while there are servers, and reports any event about another's order. */
export function keepListening({ fleet, journal, shops, customers }: Town) {
  function overhear(person: Person, event: RealtimeEvent) {
    if (!('orderId' in event)) return;
    const deal = journal.deals.get(event.orderId);
    if (deal?.customer !== person && !deal?.shop.staff.includes(person)) {
      journal.report([`a stranger's socket heard of order ${event.orderId}`]);
    }
  }

  async function listen(person: Person) {
    for (;;) {
      const [url] = await fleet.urls().catch(() => []);
      if (!url) return;
      await new Promise((resolve) =>
        new WebSocket(url + SOCKET_PATH, [SOCKET_PROTOCOL, person.token])
          .on('message', (data: Buffer) => overhear(person, JSON.parse(data.toString()) as RealtimeEvent))
          .on('error', resolve)
          .on('close', resolve),
      );
      await sleep(300);
    }
  }

  const owners = shops.map((shop) => shop.staff[0]!);
  for (const person of [...owners, ...customers.slice(0, LISTENING_CUSTOMERS)]) void listen(person);
}
