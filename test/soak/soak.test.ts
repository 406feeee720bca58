import { expect, test } from 'vitest';
import { soak } from './soak.ts';

test('a short soak loses no cent, order or message', { timeout: 240_000 }, async ({ signal }) => {
  const { orders, kills, outcomes, violations } = await soak({ seed: 1, orders: 200, signal });
  expect(violations).toEqual([]);
  expect(orders).toBeGreaterThanOrEqual(200);
  expect(kills).toBeGreaterThanOrEqual(6);
  expect(Object.keys(outcomes)).toEqual(
    expect.arrayContaining(['collected', 'cancelled', 'proposed', 'supplement_paid', 'refunded', 'messages']),
  );
});
