import { addSampleOrders } from '@butcher/dev/samples/orders';
import { expect, onTestFinished, test } from 'vitest';
import { openSampleShops } from '../support/shops.ts';
import { startWorld } from '../support/world.ts';

test.each(['2027-01-16T06:50:00Z', '2027-01-17T22:55:00Z'])(
  'the first sample shop has orders in several states, when started at %s',
  async (now) => {
    const world = await startWorld();
    onTestFinished(world.stop);
    world.clock.set(now);
    await openSampleShops(world);

    await addSampleOrders(world);

    expect(await world.sql('select state, count(*)::int from orders group by 1 order by 1')).toEqual([
      { state: 'booked', count: 2 },
      { state: 'paid', count: 2 },
      { state: 'preparing', count: 2 },
      { state: 'ready', count: 4 },
      { state: 'requested', count: 2 },
    ]);
  },
);
