// Runs the whole product on this machine, with stand-ins for the card provider, push and mail.
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createServer } from '@butcher/server/create-server';
import { openDatabase } from '@butcher/server/platform/db/database';
import { parisDate } from '@butcher/server/platform/time/paris';
import { systemClock as clock } from '@butcher/server/ports/clock';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { createDatabaseIfMissing, DATABASE_URL } from './databases.ts';
import { runExpo } from './expo.ts';
import { addSampleOrders } from './samples/orders.ts';
import { signInAsOwner } from './samples/people.ts';
import { addSamplePhotos, selectShopsWithoutPhotos } from './samples/photos/upload.ts';
import { addSampleShops, ownerEmailOf, SAMPLE_SHOPS } from './samples/shops.ts';
import { addSampleSpecialDays } from './samples/special-days.ts';
import { localSettings, randomSecret } from './settings.ts';
import { serveCardPages } from './stand-ins/card-pages.ts';
import { serveDashboard } from './stand-ins/gateway-dashboard.ts';
import { createLocalGateway, openGatewayRecords } from './stand-ins/local-gateway.ts';
import { codeIn, createMailbox, serveMailbox } from './stand-ins/mailbox.ts';
import { createPushLog } from './stand-ins/push-log.ts';
import { TEST_CARDS } from './stand-ins/test-cards.ts';

const host = process.env.DEV_HOST ?? 'localhost';
const port = Number(process.env.PORT ?? 3000);
const appPort = Number(process.env.APP_PORT ?? 8081);
const standInPort = port + 1;
const urlOf = (onPort: number): string => `http://${host}:${onPort}`;

function stopWith(message: string): never {
  console.error(message);
  process.exit(1);
}

await createDatabaseIfMissing().catch((error: unknown) => {
  const address = Object.assign(new URL(DATABASE_URL), { password: '' }).href;
  const { message, code } = error as NodeJS.ErrnoException;
  stopWith(
    `Cannot reach PostgreSQL at ${address} (${message || String(code)}). Start it, or set DATABASE_URL.`,
  );
});

// Kept between runs, so that a restart signs nobody out.
const dataDir = join(import.meta.dirname, '../.data');
const secretFile = join(dataDir, 'secret');
mkdirSync(dataDir, { recursive: true });
if (!existsSync(secretFile)) writeFileSync(secretFile, randomSecret(), { mode: 0o600 });

const settings = localSettings({
  databaseUrl: DATABASE_URL,
  publicUrl: urlOf(appPort),
  photoDir: join(dataDir, 'photos'),
  secret: readFileSync(secretFile, 'utf8'),
});
const records = await openGatewayRecords(DATABASE_URL, settings.poolSize);
// As with a real provider, a new shop takes no order until it has set up payments.
const gateway = { ...createLocalGateway(records, clock, urlOf(standInPort)), needsPaymentAccount: true };
const mailer = createMailbox((mail) =>
  console.log(`Mail to ${mail.to}: ${mail.subject} ${codeIn(mail) ?? ''}`),
);
const push = createPushLog(({ title, body }) => console.log(`Push: ${title}: ${body}`));
const server = await createServer({ settings, gateway, push, mailer, clock });

const db = openDatabase(settings, clock);
const isFirstRun = await db.asDatabaseOwner().transaction(addSampleShops);
await db.asDatabaseOwner().transaction((tx) => addSampleSpecialDays(tx, parisDate(clock.now())));
await db.asDatabaseOwner().run(sql`
  update shops set payment_account = 'acct_' || id
  where payment_account is null and email = any (${SAMPLE_SHOPS.map(ownerEmailOf)})`);
const shopsWithoutPhotos = await db.asDatabaseOwner().run(selectShopsWithoutPhotos);
await db.close();

const standIns = Fastify({ forceCloseConnections: true });
serveCardPages(standIns, records, settings.webOrigins);
serveDashboard(standIns, { records, clock, sendWebhook: server.followPayment });
serveMailbox(standIns, mailer);
await Promise.all([server.http.listen({ host, port }), standIns.listen({ host, port: standInPort })]).catch(
  (error: unknown) => stopWith(`Cannot listen (${(error as Error).message}). Free the port, or set PORT.`),
);
const local = { server, mailer, url: urlOf(port) };
if (isFirstRun) await addSampleOrders(local);
server.startJobs();

// The photos take some seconds, so they arrive while Expo starts.
const owners = await Promise.all(shopsWithoutPhotos.map((shop) => signInAsOwner(local, shop)));
const stopping = new AbortController();
const photosEnded = addSamplePhotos(owners, stopping.signal).catch((error: unknown) => {
  if (!stopping.signal.aborted) console.error('Some sample photos could not be added.', error);
});

const expo = runExpo(['start', '--port', String(appPort), host === 'localhost' ? '--localhost' : '--lan'], {
  EXPO_PUBLIC_SERVER_URL: urlOf(port),
  EXPO_PUBLIC_SERVER_PORT: String(port),
});

console.log(`
  App        ${urlOf(appPort)}
  Mailbox    ${urlOf(standInPort)}/mailbox
  Server     ${urlOf(port)}/health

  Sign in with any e-mail address: its code shows here and in the mailbox.
  Pay with the test card ${TEST_CARDS.approve}.
  To stand behind a counter, sign in as its owner in a private window:
${SAMPLE_SHOPS.map((shop) => `    ${shop.name.padEnd(28)}${ownerEmailOf(shop)}`).join('\n')}
  Shop > Payments then opens the card provider's dashboard, to capture, refund or dispute there.
`);

const expoEnded = once(expo, 'exit');
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
await expoEnded;
stopping.abort();
await photosEnded;
await Promise.all([server.close(), standIns.close()]);
await records.close();
process.exitCode = expo.exitCode ?? 0;
