import { setTimeout as sleep } from 'node:timers/promises';
import { SOCKET_PATH, SOCKET_PROTOCOL, type RealtimeEvent } from '@butcher/core/contract/realtime';
import { WebSocket } from 'ws';
import { isParty } from '../journal.ts';
import type { Resident, Town } from './town.ts';

const LISTENING_CUSTOMERS = 8;

/** Keeps some people's sockets open while there are servers, and writes down what each hears. */
export function keepListening({ fleet, journal, shops, customers }: Town) {
  async function listenUntilCut(person: Resident, url: string) {
    const heard = new Map<string, number>();
    let from = Infinity;
    function overhear(event: RealtimeEvent) {
      // The first heartbeat is the server's word that nothing will be missed.
      from = Math.min(from, +fleet.now());
      if (!('orderId' in event)) return;
      heard.set(`${event.type} ${event.orderId}`, +fleet.now());
      if (!isParty(journal.deals.get(event.orderId), person))
        journal.report([`a stranger's socket heard of order ${event.orderId}`]);
    }
    await new Promise((resolve) =>
      new WebSocket(url + SOCKET_PATH, [SOCKET_PROTOCOL, person.token])
        .on('message', (data: Buffer) => overhear(JSON.parse(data.toString()) as RealtimeEvent))
        .on('error', resolve)
        .on('close', resolve),
    );
    journal.stints.push({ person, from, closedAt: Date.now(), heard });
  }

  async function listen(person: Resident) {
    for (;;) {
      const [url] = await fleet.urls().catch(() => []);
      if (!url) return;
      await listenUntilCut(person, url);
      await sleep(300);
    }
  }

  const owners = shops.map((shop) => shop.staff[0]!);
  for (const person of [...owners, ...customers.slice(0, LISTENING_CUSTOMERS)]) void listen(person);
}
