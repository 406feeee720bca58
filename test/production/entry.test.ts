import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createClient } from '@butcher/core/contract/client';
import { CLOSED_SIGNED_OUT } from '@butcher/core/contract/realtime';
import { codeIn } from '@butcher/dev/stand-ins/mailbox';
import { test as base, expect } from 'vitest';
import { copyRelease, deploy, type Deployment } from '../support/deployment.ts';
import { placeOrder } from '../support/ordering.ts';
import { signUp } from '../support/people.ts';
import { openShop } from '../support/shops.ts';
import { listenAs } from '../support/sockets.ts';
import { deliverWebhook } from '../support/stripe/world.ts';
import { startWorld } from '../support/world.ts';

const ODETTE = { email: 'odette@example.com', language: 'fr' } as const;

const test = base.extend<{ folder: string; unbuilt: Deployment; deployment: Deployment }>({
  // One copy for all, which Node then compiles only once.
  folder: [
    async ({}, provide) => {
      const { folder, remove } = await copyRelease();
      await provide(folder);
      await remove();
    },
    { scope: 'file' },
  ],
  unbuilt: async ({ folder }, provide) => {
    const deployment = await deploy(folder);
    await provide(deployment);
    await deployment.remove();
  },
  // The real build is the journey's business.
  deployment: async ({ unbuilt }, provide) => {
    for (const built of ['app/dist/index.html', 'production/stripe/browser/dist/page.js']) {
      await mkdir(dirname(join(unbuilt.folder, built)), { recursive: true });
      await writeFile(join(unbuilt.folder, built), built);
    }
    await provide(unbuilt);
    await rm(join(unbuilt.folder, 'app'), { recursive: true });
  },
});

test('it does not start with bad settings, which it names all at once, nor without a build', async ({
  unbuilt,
}) => {
  const server = await unbuilt.start({ SECRET: 'hunter2', SMTP_URL: undefined, STRIPE_WEBHOOK_SECRET: '' });
  expect(await server.exitCode).toBe(1);
  expect(server.complaints.join('\n')).toMatch(
    /SECRET must be at least 32.*\n +SMTP_URL is missing\n +STRIPE_WEBHOOK_SECRET is missing/,
  );
  expect((await unbuilt.start()).complaints.join()).toContain('npm run build');
});

test('it names the setting whose database, folder or port it cannot use', async ({ deployment }) => {
  const unusable = {
    DATABASE_URL: `${deployment.database.url}_x`,
    PHOTO_DIR: join(deployment.folder, 'app/dist/index.html/photos'),
    PORT: new URL(deployment.smtp.url).port,
  };
  for (const [name, value] of Object.entries(unusable)) {
    const server = await deployment.start({ [name]: value });
    expect(await server.exitCode).toBe(1);
    expect(server.complaints).toEqual([
      'The server cannot start:',
      expect.stringContaining(`${name} cannot be used`),
    ]);
  }
});

test('two servers migrate one empty database together, then act as one', async ({ deployment }) => {
  const [first, second] = await Promise.all([deployment.start(), deployment.start()]);
  expect([...first.complaints, ...second.complaints]).toEqual([]);

  await first.call('request_code', ODETTE);
  const code = codeIn(deployment.smtp.mails[0]);
  const profile = { role: 'butcher', displayName: 'Odette', language: 'fr' };
  const { token } = await second.call('verify_code', { ...ODETTE, code, profile });
  const socket = await listenAs(first, { token });
  const call = createClient(second.url, () => token);
  expect(await call('get_account', {})).toMatchObject({ displayName: 'Odette' });
  expect(await call('list_shops', { near: { lat: 45.76, lng: 4.83 } })).toMatchObject({ shops: [] });
  await call('sign_out', {});
  expect(await socket.closeCode).toBe(CLOSED_SIGNED_OUT);

  expect(await Promise.all([first.stop(), second.stop()])).toEqual([0, 0]);
  const lines = [...first.logs, ...second.logs];
  const entries = lines.map((line) => JSON.parse(line));
  const { reqId } = entries.find(({ req }) => req?.url === '/api/verify_code');
  expect(entries.filter((entry) => entry.reqId === reqId)).toMatchObject([
    { req: {} },
    { res: { statusCode: 200 } },
  ]);
  expect(entries.filter(({ level }) => level > 30)).toEqual([]);
  for (const secret of [token, `"${code}"`, ODETTE.email]) expect(lines.join()).not.toContain(secret);
});

/** Lets the held mail go on only once the server has closed its door. */
async function terminateWhile(release: () => void, server) {
  const exitCode = server.stop();
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => 'closed')).toBe('closed');
  release();
  expect(await exitCode).toBe(0);
}

test('on SIGTERM it takes nothing new, finishes the request in hand and ends', async ({ deployment }) => {
  const server = await deployment.start();
  const held = deployment.smtp.holdNext();
  const inHand = server.call('request_code', ODETTE);
  await terminateWhile(await held, server);
  expect(await inHand).toEqual({});
});

test('a job sends a deferred mail again, and SIGTERM lets it finish', async ({
  deployment,
  onTestFinished,
}) => {
  const world = await startWorld();
  onTestFinished(world.stop);
  world.clock.set(new Date().toISOString());
  const customer = await signUp(world, { language: 'fr' });
  await placeOrder(customer, await openShop(world));
  deployment.smtp.refuseNext(451, '4.7.1 Try again later');
  const server = await deployment.start({ DATABASE_URL: world.settings.databaseUrl });
  const unsent = () => world.sql('select from private.pending_mails');
  await expect.poll(() => server.logs.join()).toContain('Try again later');
  await expect.poll(unsent).toHaveLength(1);

  const held = deployment.smtp.holdNext();
  await world.sql('update private.pending_mails set due_at = created_at');
  await terminateWhile(await held, server);
  expect(await unsent()).toEqual([]);
  expect(deployment.smtp.mails.filter(({ recipients }) => recipients.includes(customer.email))).toMatchObject(
    [{ text: expect.stringContaining('Bavette'), html: expect.stringContaining('<html lang="fr">') }],
  );
});

test('/health follows the database down and up again', async ({ deployment }) => {
  const { url } = await deployment.start();
  const health = async () => (await fetch(`${url}/health`)).status;
  expect(await health()).toBe(200);
  await deployment.database.setReachable(false);
  expect(await health()).toBe(503);
  await deployment.database.setReachable(true);
  await expect.poll(health).toBe(200);
});

test('the limit on codes counts the real caller, whatever X-Forwarded-For claims', async ({ deployment }) => {
  const [behindProxy, reachedDirectly] = await Promise.all([
    deployment.start({ TRUSTED_PROXIES: '127.0.0.1' }),
    deployment.start({ TRUSTED_PROXIES: '10.0.0.0/8' }),
  ]);
  const askForCode = async ({ url }, forwardedFor: string) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
    const body = JSON.stringify({ email: 'odette@example.com', language: 'fr' });
    return (await fetch(`${url}/api/request_code`, { method: 'POST', headers, body })).status;
  };
  const refusalsAmongSix = async (ask) =>
    (await Promise.all(Array.from({ length: 6 }, (_, n) => ask(`198.51.100.${n}`)))).filter(
      (status) => status !== 200,
    );

  // A proxy adds the address that it saw after whatever the caller wrote.
  expect(await refusalsAmongSix((forged) => askForCode(behindProxy, `${forged}, 203.0.113.7`))).toEqual([
    429,
  ]);
  expect(await askForCode(behindProxy, '203.0.113.8')).toBe(200);
  expect(await refusalsAmongSix((forged) => askForCode(reachedDirectly, forged))).toEqual([429]);
});

test('one origin serves the app, the operator’s links, Stripe’s routes and the phones’ files', async ({
  deployment,
}) => {
  const fingerprint = Array(32).fill('FA').join(':');
  const server = await deployment.start({
    APP_ID: 'fr.example.boucher',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: fingerprint.toLowerCase(),
  });
  const wellKnown = async (name: string) => {
    const response = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });
    expect(response.headers.get('content-type')).toContain('application/json');
    return response.json();
  };

  expect(await (await fetch(`${server.url}/s/maison-vernay`)).text()).toBe('app/dist/index.html');
  expect((await server.call('get_service_info', {})).operator).toEqual({
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    contactEmail: 'contact@example.com',
  });
  expect(await deliverWebhook(server, {}, { secret: deployment.settings.STRIPE_WEBHOOK_SECRET })).toBe(200);

  const apps = ['ABCDE12345.fr.example.boucher'];
  expect(await wellKnown('apple-app-site-association')).toEqual({
    applinks: {
      details: [
        {
          appIDs: apps,
          components: [{ '/': '/s/*' }, { '/': '/orders/*' }, { '/': '/counter/*' }, { '/': '/invitation' }],
        },
      ],
    },
    webcredentials: { apps },
  });
  expect(await wellKnown('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: 'fr.example.boucher',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});
