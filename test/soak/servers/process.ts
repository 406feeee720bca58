// One server process. It loads its code and then waits, so that it can replace a killed one at once.
import { once } from 'node:events';
import { flushCompileCache } from 'node:module';
import type { Socket } from 'node:net';
import { createLocalGateway, openGatewayRecords } from '@butcher/dev/stand-ins/local-gateway';
import { createServer } from '@butcher/server/create-server';
import type { Settings } from '@butcher/server/platform/settings';
import { createDice } from '../dice.ts';
import { timeBy, type ClockSetting } from './clock.ts';
import { addFunds, injectFaults } from './faulty-services.ts';
import { openOutboxes } from './outboxes.ts';

export interface StartMessage {
  settings: Settings;
  /** The gateway is an outside service: cutting a server's connections leaves its own alone. */
  gateway: { databaseUrl: string; pageOrigin: string };
  clock: ClockSetting;
  outboxFile: string;
  /** Null for a server whose services all work. */
  faultSeed: number | null;
}

export type Report = { url: string } | { fault: string };

const report = (message: Report) => process.send!(message);

// Node would write it on exit, which a killed server never reaches.
flushCompileCache();
process.on('disconnect', () => process.exit(1));
const [start] = (await once(process, 'message')) as [StartMessage];

const clock = { now: () => timeBy(start.clock) };
const records = await openGatewayRecords(start.gateway.databaseUrl, start.settings.poolSize);
const services = {
  clock,
  gateway: createLocalGateway(records, clock, start.gateway.pageOrigin),
  ...openOutboxes(start.outboxFile),
};
if (start.faultSeed !== null) {
  injectFaults(
    services,
    records,
    createDice(start.faultSeed),
    (fault) => report({ fault }),
    (paymentId) => server.followPayment(paymentId),
  );
} else {
  await addFunds(records, clock);
}
const server = await createServer({ settings: start.settings, ...services });

const sockets = new Set<Socket>();
server.http.server.on('connection', (socket) =>
  sockets.add(socket.on('close', () => sockets.delete(socket))),
);
process.on('message', function cutSockets() {
  for (const socket of sockets) socket.resetAndDestroy();
});

process.on('SIGTERM', () => server.close().then(() => process.exit()));

server.startJobs();
report({ url: await server.http.listen({ host: '127.0.0.1', port: 0 }) });
