import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { idAmong } from '../platform/db/fragments.ts';
import { query } from '../platform/db/statements.ts';
import { after, MINUTE } from '../platform/time/durations.ts';
import type { Outgoing } from './outgoing.ts';
import { isUrgent } from './routes.ts';

const DELIVERY_DELAY = 15 * MINUTE;
/** Somebody who has the app open reads a message within this time, and then needs no mail. */
const MESSAGE_MAIL_DELAY = 5 * MINUTE;

interface Pending {
  notification_id: number;
  profile_id: string;
  created_at: Date;
  due_at: Date;
}

type Queued = Pending & { is_urgent: boolean };

/** Collects what a batch leads to, so that each kind takes one statement. */
export class FollowUp {
  readonly #now: Date;
  readonly #rows = {
    unsentPushes: [] as Queued[],
    pendingMails: [] as Queued[],
    pendingPushes: [] as (Pending & { device_ids: string[]; delivery_ids: string[] })[],
  };
  readonly #deadDeviceIds: string[] = [];

  constructor(now: Date) {
    this.#now = now;
  }

  #pending(outgoing: Outgoing, profileId: string, dueAt: Date): Pending {
    return { notification_id: outgoing.id, profile_id: profileId, created_at: this.#now, due_at: dueAt };
  }

  #queued(outgoing: Outgoing, profileId: string, delay: number): Queued {
    const dueAt = after(outgoing.createdAt, delay);
    return { ...this.#pending(outgoing, profileId, dueAt), is_urgent: isUrgent(outgoing) };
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
      device_ids: tickets.map(({ deviceId }) => deviceId),
      delivery_ids: tickets.map(({ deliveryId }) => deliveryId),
    });
  }

  dropDevices(ids: string[]): void {
    this.#deadDeviceIds.push(...ids);
  }

  save(tx: Transaction): void {
    for (const [name, rows] of Object.entries(this.#rows)) {
      if (!rows[0]) continue;
      const table = sql.table(`private.${name}`);
      const columns = sql.join(Object.keys(rows[0]).map((column) => sql.ref(column)));
      void tx.run(sql`
        insert into ${table} (${columns})
        select ${columns} from json_populate_recordset(null::${table}, ${rows})
        on conflict do nothing`);
    }
    if (this.#deadDeviceIds.length > 0) {
      void tx.run(query.deleteFrom('private.deviceTokens').where(idAmong(this.#deadDeviceIds)));
    }
  }
}
