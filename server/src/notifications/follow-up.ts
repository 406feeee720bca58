import type { Transaction } from '../platform/db/database.ts';
import { idAmong } from '../platform/db/fragments.ts';
import { insertRows, query } from '../platform/db/statements.ts';
import { after, MINUTE } from '../platform/time/durations.ts';
import type { Outgoing } from './outgoing.ts';
import { isUrgent } from './routes.ts';

const DELIVERY_DELAY = 15 * MINUTE;
/** Somebody who has the app open reads a message within this time, and then needs no mail. */
const MESSAGE_MAIL_DELAY = 5 * MINUTE;

interface Pending {
  notificationId: number;
  profileId: string;
  createdAt: Date;
  dueAt: Date;
}

type Queued = Pending & { isUrgent: boolean };

/** Collects what a batch leads to, so that each kind takes one statement. */
export class FollowUp {
  readonly #now: Date;
  readonly #rows = {
    unsentPushes: [] as Queued[],
    pendingMails: [] as Queued[],
    pendingPushes: [] as (Pending & { deviceIds: string[]; deliveryIds: string[] })[],
  };
  readonly #deadDeviceIds: string[] = [];

  constructor(now: Date) {
    this.#now = now;
  }

  #pending(outgoing: Outgoing, profileId: string, dueAt: Date): Pending {
    return { notificationId: outgoing.id, profileId, createdAt: this.#now, dueAt };
  }

  #queued(outgoing: Outgoing, profileId: string, delay: number): Queued {
    const dueAt = after(outgoing.createdAt, delay);
    return { ...this.#pending(outgoing, profileId, dueAt), isUrgent: isUrgent(outgoing) };
  }

  push(outgoing: Outgoing, profileId: string): void {
    this.#rows.unsentPushes.push(this.#queued(outgoing, profileId, 0));
  }

  mail(outgoing: Outgoing, profileId: string): void {
    const delay = outgoing.event === 'new_message' ? MESSAGE_MAIL_DELAY : 0;
    this.#rows.pendingMails.push(this.#queued(outgoing, profileId, delay));
  }

  awaitDeliveries(
    outgoing: Outgoing,
    profileId: string,
    tickets: { deviceId: string; deliveryId: string }[],
  ): void {
    if (tickets.length === 0) return;
    this.#rows.pendingPushes.push({
      ...this.#pending(outgoing, profileId, after(this.#now, DELIVERY_DELAY)),
      deviceIds: tickets.map(({ deviceId }) => deviceId),
      deliveryIds: tickets.map(({ deliveryId }) => deliveryId),
    });
  }

  dropDevices(ids: string[]): void {
    this.#deadDeviceIds.push(...ids);
  }

  save(tx: Transaction): void {
    for (const table of ['unsentPushes', 'pendingMails', 'pendingPushes'] as const) {
      const rows = this.#rows[table];
      if (rows.length > 0) void tx.run(insertRows(`private.${table}`, rows, { skipsExisting: true }));
    }
    if (this.#deadDeviceIds.length > 0) {
      void tx.run(query.deleteFrom('private.deviceTokens').where(idAmong(this.#deadDeviceIds)));
    }
  }
}
