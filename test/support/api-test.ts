import { test as base } from 'vitest';
import { signUp, type Person } from './people.ts';
import { openShop, type TestShop } from './shops.ts';
import { startWorld, type World } from './world.ts';

/** A file's tests share one server. Each gets its own shop and customer, and the clock set back. */
export const test = base.extend<{ fileWorld: World; world: World; shop: TestShop; customer: Person }>({
  fileWorld: [
    async ({}, provide) => {
      const world = await startWorld();
      await provide(world);
      await world.stop();
    },
    { scope: 'file' },
  ],
  world: async ({ fileWorld: world }, provide) => {
    const start = world.clock.now().toISOString();
    const standIns = [world.gateway, world.mailer, world.push].map(
      (standIn) => [standIn, { ...standIn }] as const,
    );
    await provide(world);
    world.clock.set(start);
    for (const [standIn, untouched] of standIns) Object.assign(standIn, untouched);
  },
  shop: async ({ world }, provide) => provide(await openShop(world)),
  customer: async ({ world }, provide) => provide(await signUp(world)),
});

/** The code that a call fails with, or "ok". */
export const codeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error: { code: string }) => error.code,
  );
