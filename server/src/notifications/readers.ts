import { sql, type RawBuilder } from 'kysely';
import type { Outgoing } from './outgoing.ts';

/** Whether the profile `reader` is, as things stand, one of those whom the notification is for. */
export const IS_ADDRESSEE = sql<boolean>`reader.deleted_at is null and reader.id = any (
  case side when 'customer' then array[orders.customer_id] else private.members_of(orders.shop_id) end
)`;

export const devicesOfReader = (now: Date): RawBuilder<unknown> => sql`
  private.device_tokens as device join private.sessions on sessions.id = device.session_id
  where device.profile_id = reader.id and reader.push_enabled and sessions.expires_at > ${now}`;

/** Keeps the first of each run of chat messages to one reader, which speaks for them all. */
export const withoutRepeats = <Each extends Outgoing>(
  batch: Each[],
  readerOf: (each: Each) => string,
): Each[] =>
  batch.filter(
    (each) =>
      each.event !== 'new_message' ||
      each ===
        batch.find(
          (other) =>
            other.event === each.event &&
            other.orderId === each.orderId &&
            readerOf(other) === readerOf(each),
        ),
  );
