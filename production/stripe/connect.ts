import type { Server } from '@butcher/server/create-server';
import { openDatabase } from '@butcher/server/platform/db/database';
import { migrate } from '@butcher/server/platform/db/migrate';
import { SECOND } from '@butcher/server/platform/time/durations';
import { systemClock } from '@butcher/server/ports/clock';
import type { PaymentGateway } from '@butcher/server/ports/payment-gateway';
import Stripe from 'stripe';
import type { Environment } from '../environment.ts';
import { createCustomers } from './customers.ts';
import { createStripeGateway } from './gateway.ts';
import { serveStripePages } from './pages.ts';
import { serveWebhook } from './webhook.ts';

type StripeEnvironment = Pick<
  Environment,
  'DATABASE_URL' | 'PUBLIC_URL' | 'STRIPE_SECRET_KEY' | 'STRIPE_PUBLISHABLE_KEY' | 'STRIPE_WEBHOOK_SECRET'
>;

interface StripeConnection {
  gateway: PaymentGateway;
  /** Adds the card page, the challenge page and the webhook to the server that was given the gateway. */
  serve: (server: Server) => Promise<void>;
  close: () => Promise<void>;
}

export async function connectStripe(
  env: StripeEnvironment,
  clientConfig: Stripe.StripeConfig = {},
): Promise<StripeConnection> {
  await migrate(env.DATABASE_URL, { folder: new URL('migrations', import.meta.url), schema: 'stripe' });
  const db = openDatabase({ databaseUrl: env.DATABASE_URL, poolSize: 2 }, systemClock);
  const stripe = new Stripe(env.STRIPE_SECRET_KEY, {
    // The server waits six seconds for a call, and repeats it by itself.
    timeout: 6 * SECOND,
    maxNetworkRetries: 0,
    telemetry: false,
    ...clientConfig,
  });

  return {
    gateway: createStripeGateway(stripe, createCustomers(stripe, db), env.PUBLIC_URL),
    async serve(server) {
      serveStripePages(server.http, env.STRIPE_PUBLISHABLE_KEY);
      await serveWebhook(server, env.STRIPE_WEBHOOK_SECRET);
    },
    close: db.close,
  };
}
