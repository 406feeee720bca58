import type { World } from '../../support/world.ts';
import type { Journal } from '../journal.ts';
import { readCases } from './cases.ts';
import { checkHistory } from './history.ts';
import { checkHolds, checkMoney, checkApprovals } from './money.ts';
import { checkNotifications } from './notifications.ts';
import { gapsInNumbers } from './numbers.ts';
import { misplacedBookings, overbookedSlots } from './slots.ts';

const CHECKS = [checkMoney, checkHolds, checkApprovals, checkHistory, checkNotifications];

export async function findViolations({ world, journal, now }: { world: World; journal: Journal; now: Date }) {
  const { cases, unclaimed } = await readCases(world, journal, now);
  return [
    ...unclaimed.map((what) => `nobody asked for ${what}`),
    ...cases.flatMap((each) =>
      CHECKS.flatMap((check) => [...check(each)]).map((finding) => `order ${each.deal.orderId}: ${finding}`),
    ),
    ...(await overbookedSlots(world)),
    ...(await misplacedBookings(world)),
    ...(await gapsInNumbers(world)),
  ];
}
