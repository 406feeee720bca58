import type { Server } from '@butcher/server/create-server';
import { openDatabase } from '@butcher/server/platform/db/database';
import { migrate } from '@butcher/server/platform/db/migrate';
import { systemClock } from '@butcher/server/ports/clock';
import { LONGEST_CALL, type PaymentGateway } from '@butcher/server/ports/payment-gateway';
import type { FastifyBaseLogger } from 'fastify';
import Stripe from 'stripe';
import type { Environment } from '../environment.ts';
import { createCustomers } from './customers.ts';
import { createStripeGateway } from './gateway.ts';
import { serveStripePages } from './pages.ts';
import { detailsOf } from './requests.ts';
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
    timeout: LONGEST_CALL,
    // The server repeats a call by itself.
    maxNetworkRetries: 0,
    telemetry: false,
    ...clientConfig,
  });

  let log: FastifyBaseLogger | undefined;
  const noteRefusal = (error: unknown): void => log?.warn(detailsOf(error), 'Stripe refused a request');

  return {
    gateway: createStripeGateway(stripe, createCustomers(stripe, db), env.PUBLIC_URL, noteRefusal),
    async serve(server) {
      log = server.http.log;
      serveStripePages(server.http, env.STRIPE_PUBLISHABLE_KEY);
      await serveWebhook(server, env.STRIPE_WEBHOOK_SECRET);
    },
    close: db.close,
  };
}
