import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startWorld } from '../support/world.ts';
import { findViolations } from './checks/index.ts';
import { oversoldQuantities } from './checks/quantities.ts';
import { overbookedSlots } from './checks/slots.ts';
import { DEFECTS, type Defect } from './defects.ts';
import { createDice } from './dice.ts';
import { Journal } from './journal.ts';
import { Fleet } from './servers/fleet.ts';
import { readOutboxes } from './servers/outboxes.ts';
import { recover } from './servers/recovery.ts';
import { keepListening } from './town/listening.ts';
import { buildTown, type Town } from './town/town.ts';
import { trade } from './town/trade.ts';

const ORDERS_PER_DAY = 400;
/** Even a short run sees nights pass, and a long one ends before its sessions expire. */
const DAYS = { min: 3, max: 60 };

interface Plan {
  seed: number;
  orders: number;
  /** To spread them over, if not at the usual pace. */
  days?: number;
  defects?: Defect[];
  signal?: AbortSignal;
  onProgress?: (line: string) => void;
}

/** What goes wrong, and after how many orders. Counting orders keeps it the same on any machine. */
function scheduleOf({ world, fleet, journal }: Town, ordersPerDay: number, { onProgress }: Plan) {
  const kill = async () => {
    await fleet.killOne();
    // A later cancellation could hide an overbooking from the last check.
    journal.report([...(await overbookedSlots(world)), ...(await oversoldQuantities(world))]);
  };
  const night = async () => {
    onProgress?.(`Day ${fleet.day}: ${journal.orders} orders, ${journal.kills} kills`);
    await fleet.passNight();
  };
  return [
    { every: 47, strike: () => fleet.cutSockets() },
    { every: 71, strike: () => fleet.cutDatabase() },
    { every: Math.min(163, Math.ceil(ordersPerDay * 0.7)), strike: kill },
    { every: ordersPerDay, strike: night },
  ];
}

/** Trades through two failing servers, lets them recover, and checks what they left. */
export async function soak(plan: Plan) {
  const days = Math.min(Math.max(plan.days ?? plan.orders / ORDERS_PER_DAY, DAYS.min), DAYS.max);
  const ordersPerDay = Math.ceil(plan.orders / days);
  const dice = createDice(plan.seed);
  const journal = new Journal();

  // Its own server only signs people up. It runs no job, and takes no request once trade begins.
  const world = await startWorld({ poolSize: 2 });
  await using cleanUp = new AsyncDisposableStack();
  cleanUp.defer(world.stop);
  for (const defect of plan.defects ?? []) await world.sql(DEFECTS[defect]);
  const folder = cleanUp.use(await mkdtempDisposable(join(tmpdir(), 'butcher-soak-')));
  const fleet = new Fleet(world, dice, journal, join(folder.path, 'outboxes'));
  cleanUp.defer(() => fleet.stop());
  const town = await buildTown({ world, fleet, dice, journal }, ordersPerDay);
  await fleet.start();
  keepListening(town);

  await trade(town, { ...plan, schedule: scheduleOf(town, ordersPerDay, plan) });
  await recover(world, fleet, journal);
  const deliveries = readOutboxes(fleet.outboxFile);
  journal.report(await findViolations(town, deliveries));

  const outcomes = await world.sql<{ name: string; count: number }>(
    `select type as name, count(*)::integer from order_events group by type
     union all select event, count(*)::integer from notifications
       where event in ('hold_coming', 'card_needed') group by event
     union all select 'telephone_orders', count(*)::integer from orders where customer_id is null
     union all select 'messages', count(*)::integer from messages
     union all select 'receipts', count(*)::integer from receipts order by 2 desc`,
  );
  return {
    orders: journal.orders,
    kills: journal.kills,
    faults: journal.faults,
    outcomes: {
      ...Object.fromEntries(outcomes.map(({ name, count }) => [name, count])),
      mails: deliveries.filter(({ channel }) => channel === 'mail').length,
      pushes: deliveries.filter(({ channel }) => channel === 'push').length,
      notices_given_up: journal.givenUp.length,
    },
    violations: [...journal.violations],
  };
}
