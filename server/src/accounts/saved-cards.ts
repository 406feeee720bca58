import { withDeadline } from '../payments/patience.ts';
import type { Transaction } from '../platform/db/database.ts';
import { query } from '../platform/db/statements.ts';
import { longestDue } from '../platform/jobs/claims.ts';
import type { Job } from '../platform/jobs/runner.ts';
import { after, MINUTE, SECOND } from '../platform/time/durations.ts';

const BATCH = 20;
const RETRY_AFTER = 10 * MINUTE;

/** Commits with the deletion. The job below then asks the gateway until it has answered. */
export function giveUpSavedCards(tx: Transaction, customerId: string, now: Date): void {
  void tx.run(
    query.updateTable('private.gatewayCustomers').set({ dueAt: now }).where('customerId', '=', customerId),
  );
}

export const forgetSavedCards: Job = {
  name: 'forget the saved cards of deleted accounts',
  everyMs: 5 * SECOND,
  async run({ db, clock, gateway, log }) {
    const now = clock.now();
    const claimed = await db.asDatabaseOwner().run(
      query
        .updateTable('private.gatewayCustomers')
        .set({ dueAt: after(now, RETRY_AFTER) })
        .where(longestDue('private.gatewayCustomers', now, BATCH))
        .returning(['id', 'customerId', 'shopId', 'paymentAccount']),
    );
    await Promise.all(
      claimed.map(async ({ id, ...parties }) => {
        try {
          await withDeadline(gateway.forgetCustomer(parties));
          await db.asDatabaseOwner().run(query.deleteFrom('private.gatewayCustomers').where('id', '=', id));
        } catch (err) {
          log.warn({ err, shopId: parties.shopId }, 'saved cards were not forgotten');
        }
      }),
    );
    return claimed.length === BATCH;
  },
};
