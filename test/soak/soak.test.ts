import { expect, test } from 'vitest';
import { DEFECTS } from './defects.ts';
import { soak } from './soak.ts';

test('a short soak loses no cent, order or message', { timeout: 240_000 }, async ({ signal }) => {
  const { orders, kills, outcomes, violations } = await soak({ seed: 1, orders: 200, signal });
  expect(violations).toEqual([]);
  expect(orders).toBeGreaterThanOrEqual(200);
  expect(kills).toBeGreaterThanOrEqual(6);
  expect(Object.keys(outcomes)).toEqual(
    expect.arrayContaining([
      'collected',
      'cancelled',
      'proposed',
      'supplement_paid',
      'refunded',
      'messages',
      'card_saved',
      'left_at_till',
      'change_proposed',
    ]),
  );
});

test(
  'it notices lost mails, lost pushes, dead timers and silent sockets',
  { timeout: 240_000 },
  async ({ signal }) => {
    const { violations } = await soak({ seed: 1, orders: 100, defects: Object.keys(DEFECTS), signal });
    for (const sign of [
      /no mail carried/,
      /no push carried/,
      /timer \w+ never fired/,
      /socket never heard order_changed/,
    ])
      expect.soft(violations).toContainEqual(expect.stringMatching(sign));
  },
);
