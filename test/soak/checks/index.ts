import type { Delivery } from '../servers/outboxes.ts';
import type { Town } from '../town/town.ts';
import { readCases, type Case } from './cases.ts';
import { checkDeliveries } from './deliveries.ts';
import { checkHistory } from './history.ts';
import { checkHolds, checkMoney, checkApprovals } from './money.ts';
import { checkNotifications } from './notifications.ts';
import { gapsInNumbers } from './numbers.ts';
import { oversoldQuantities, strandedAmendments } from './quantities.ts';
import { misplacedBookings, overbookedSlots } from './slots.ts';
import { checkSockets } from './sockets.ts';
import { checkTimers } from './timers.ts';

export async function findViolations({ world, journal, fleet }: Town, deliveries: Delivery[]) {
  const now = fleet.now();
  const { cases, unclaimed } = await readCases(world, journal, now);
  const amendments = Map.groupBy(
    await world.sql(`select * from order_amendments where decision = 'accepted'`),
    (row) => row.order_id,
  );
  const calendar = { outages: journal.outages, now: +now };
  const checks = [
    checkMoney,
    checkHolds,
    checkApprovals,
    checkHistory,
    checkNotifications,
    (each: Case) => checkTimers(each, amendments.get(each.deal.orderId) ?? [], calendar),
  ];
  return [
    ...unclaimed.map((what) => `nobody asked for ${what}`),
    ...cases.flatMap((each) =>
      checks.flatMap((check) => [...check(each)]).map((finding) => `order ${each.deal.orderId}: ${finding}`),
    ),
    ...checkDeliveries(cases, deliveries, journal),
    ...checkSockets(journal),
    ...(await overbookedSlots(world)),
    ...(await misplacedBookings(world)),
    ...(await oversoldQuantities(world)),
    ...(await strandedAmendments(world)),
    ...(await gapsInNumbers(world)),
  ];
}
