import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '@butcher/core/contract/client';
import { createThrowawayDatabase, runOn } from '@butcher/dev/databases';
import { localSettings } from '@butcher/dev/settings';
import { serveCardPages } from '@butcher/dev/stand-ins/card-pages';
import { serveDashboard } from '@butcher/dev/stand-ins/gateway-dashboard';
import { createLocalGateway, openGatewayRecords } from '@butcher/dev/stand-ins/local-gateway';
import { createMailbox } from '@butcher/dev/stand-ins/mailbox';
import { createPushLog } from '@butcher/dev/stand-ins/push-log';
import { createServer } from '@butcher/server/create-server';
import type { Settings } from '@butcher/server/platform/settings';
import type { Push } from '@butcher/server/ports/push-sender';
import Fastify from 'fastify';
import pg from 'pg';
import { createTestClock } from './clock.ts';
import { reservePort } from './ports.ts';

const MAP_TILE = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#e8e6df" stroke="#fff" stroke-width="6"/></svg>`;

export type World = Awaited<ReturnType<typeof startWorld>>;

/** A real server on a database of its own, with the development stand-ins. Jobs run only when asked. */
export async function startWorld(overrides: Partial<Settings> = {}, dump?: string) {
  const database = await createThrowawayDatabase(dump ? undefined : process.env.MIGRATED_DATABASE);
  if (dump) await runOn(database.url, dump);
  const [port, standInPort] = [await reservePort(), await reservePort()];
  const [url, standInUrl] = [port.url, standInPort.url];
  const settings = localSettings({
    databaseUrl: database.url,
    publicUrl: url,
    photoDir: await mkdtemp(join(tmpdir(), 'butcher-photos-')),
    mapTiles: { url: `${standInUrl}/tiles/{z}/{x}/{y}`, attribution: 'Test tiles' },
    poolSize: 3,
    logLevel: 'error',
    ...overrides,
  });

  const clock = createTestClock();
  const records = await openGatewayRecords(database.url, 2);
  const gateway = createLocalGateway(records, clock, standInUrl);
  const mailer = createMailbox();
  const pushes: Push[] = [];
  const push = createPushLog((sent) => pushes.push(sent));
  const server = await createServer({ settings, gateway, push, mailer, clock });

  const standIns = Fastify({ forceCloseConnections: true });
  serveCardPages(standIns, records, settings.webOrigins);
  serveDashboard(standIns, { records, clock, sendWebhook: server.followPayment });
  standIns.get('/tiles/*', (_, reply) => reply.type('image/svg+xml').send(MAP_TILE));
  await Promise.all([port.giveTo(server.http), standInPort.giveTo(standIns)]);
  const operator = new pg.Pool({ connectionString: database.url, max: 1 }).on('error', () => undefined);

  /** Straight SQL as the database's owner, as the operator would run it. */
  const sql = async <Row extends pg.QueryResultRow>(text: string, values?: unknown[]) =>
    (await operator.query<Row>(text, values)).rows;

  return {
    url,
    settings,
    server,
    clock,
    gateway,
    mailer,
    push,
    pushes,
    sql,
    visitor: { call: createClient(url, () => null) },

    /** Moves the clock on and does the background work that is then due. */
    async pass(ms: number) {
      clock.advance(ms);
      await server.runDueJobs();
    },

    /** The gateway's own records of a shop's payments, oldest first. */
    paymentsAt: (shop: { id: string }) =>
      sql(
        `select kind, status, amount_cents as amount, captured_cents as captured, refunded_cents as refunded
         from local_gateway.payments where shop_id = $1 order by position`,
        [shop.id],
      ),

    async stop() {
      const closing = Promise.all([server.close(), standIns.close()]);
      server.http.server.closeAllConnections();
      await closing;
      await Promise.all([records.close(), operator.end(), rm(settings.photoDir, { recursive: true })]);
      await database.drop();
    },
  };
}
