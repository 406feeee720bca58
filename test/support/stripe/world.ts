import { randomBytes } from 'node:crypto';
import { connectStripe } from '@butcher/production/stripe/connect';
import { createServer } from '@butcher/server/create-server';
import Stripe from 'stripe';
import { reservePort } from '../ports.ts';
import { startWorld } from '../world.ts';
import { startStripeApi } from './api.ts';
import { createStripeRecords } from './records.ts';

export type StripeWorld = Awaited<ReturnType<typeof startStripeWorld>>;

const random = () => randomBytes(16).toString('hex');

export const inventStripeKeys = () => ({
  STRIPE_SECRET_KEY: `sk_test_${random()}`,
  STRIPE_PUBLISHABLE_KEY: `pk_test_${random()}`,
  STRIPE_WEBHOOK_SECRET: `whsec_${random()}`,
});

export const secretsIn = (pageUrl: string) =>
  Object.fromEntries(new URLSearchParams(new URL(pageUrl).hash.slice(1)));

/** Gives the status of the answer. `timestamp` is in seconds. */
export async function deliverWebhook(
  { url }: { url: string },
  object: object,
  signing: { secret: string; timestamp?: number },
) {
  const payload = JSON.stringify({ object: 'event', data: { object } }, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, ...signing });
  const response = await fetch(`${url}/api/stripe/webhook`, {
    method: 'POST',
    headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
    body: payload,
  });
  return response.status;
}

/** The usual world, but its server pays through Stripe's real SDK and a stand-in for Stripe. */
export async function startStripeWorld(...overrides: Parameters<typeof startWorld>) {
  const world = await startWorld(...overrides);
  const { clock, mailer, push } = world;
  const keys = inventStripeKeys();
  const records = createStripeRecords(clock);
  const api = await startStripeApi(records, keys.STRIPE_SECRET_KEY);

  const port = await reservePort();
  const { url } = port;
  const settings = { ...world.settings, publicUrl: url, webOrigins: [url] };
  const env = { ...keys, DATABASE_URL: settings.databaseUrl, PUBLIC_URL: url };
  const { gateway, serve, close } = await connectStripe(env, api.clientConfig);
  const server = await createServer({ settings, gateway, clock, mailer, push });
  await serve(server);
  await port.giveTo(server.http);

  return {
    ...world,
    url,
    settings,
    server,
    gateway,
    stripe: {
      ...records,
      keys,
      spoilNext: api.spoilNext,
      clientConfig: api.clientConfig,
      openAccount: () => records.make('acct', null).id,
    },
    async pass(ms: number) {
      clock.advance(ms);
      await server.runDueJobs();
    },
    async stop() {
      const closing = server.close();
      server.http.server.closeAllConnections();
      await closing;
      await Promise.all([close(), api.stop()]);
      await world.stop();
    },
  };
}
