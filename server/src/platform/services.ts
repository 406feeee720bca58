import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../ports/clock.ts';
import type { Mailer } from '../ports/mailer.ts';
import type { PaymentGateway } from '../ports/payment-gateway.ts';
import type { PushSender } from '../ports/push-sender.ts';
import type { Database } from './db/database.ts';
import type { Settings } from './settings.ts';

/** What an entry point hands in. */
export interface Dependencies {
  settings: Settings;
  gateway: PaymentGateway;
  push: PushSender;
  mailer: Mailer;
  clock: Clock;
}

/** What every handler and job works with. */
export interface Services extends Dependencies {
  db: Database;
  log: FastifyBaseLogger;
}
