import { sql } from 'kysely';
import type { Transaction } from '../platform/db/database.ts';
import { idAmong } from '../platform/db/fragments.ts';
import { query } from '../platform/db/statements.ts';
import { after, MINUTE } from '../platform/time/durations.ts';
import type { Outgoing } from './outgoing.ts';

const DELIVERY_DELAY = 15 * MINUTE;
/** Somebody who has the app open reads a message within this time, and then needs no mail. */
const MESSAGE_MAIL_DELAY = 5 * MINUTE;

interface Pending {
  notification_id: number;
  profile_id: string;
  created_at: Date;
  due_at: Date;
}

/** Collects what a batch of pushes or deliveries leads to, so that each kind takes one statement. */
export class FollowUp {
  readonly #now: Date;
  readonly #mails: Pending[] = [];
  readonly #pushes: (Pending & { device_ids: string[]; delivery_ids: string[] })[] = [];
  readonly #deadDeviceIds: string[] = [];

  constructor(now: Date) {
    this.#now = now;
  }

  #pending(outgoing: Outgoing, profileId: string, delay: number): Pending {
    return {
      notification_id: outgoing.id,
      profile_id: profileId,
      created_at: this.#now,
      due_at: after(this.#now, delay),
    };
  }

  mail(outgoing: Outgoing, profileId: string): void {
    this.#mails.push(
      this.#pending(outgoing, profileId, outgoing.event === 'new_message' ? MESSAGE_MAIL_DELAY : 0),
    );
  }

  awaitDeliveries(
    outgoing: Outgoing,
    profileId: string,
    tickets: { deviceId: string; deliveryId: string }[],
  ): void {
    if (tickets.length === 0) return;
    this.#pushes.push({
      ...this.#pending(outgoing, profileId, DELIVERY_DELAY),
      device_ids: tickets.map(({ deviceId }) => deviceId),
      delivery_ids: tickets.map(({ deliveryId }) => deliveryId),
    });
  }

  dropDevices(ids: string[]): void {
    this.#deadDeviceIds.push(...ids);
  }

  save(tx: Transaction): void {
    for (const [name, rows] of Object.entries({ pendingMails: this.#mails, pendingPushes: this.#pushes })) {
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
