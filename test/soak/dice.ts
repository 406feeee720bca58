import { hash } from 'node:crypto';

export type Dice = ReturnType<typeof createDice>;

/** Seeded chance. The seed fixes the rolls; which request gets which roll still depends on timing. */
export function createDice(seed: number) {
  let rolls = 0;
  const roll = () => hash('sha256', `${seed} ${rolls++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (min: number, max: number) => min + Math.floor(roll() * (max - min + 1));
  return {
    between,
    chance: (probability: number) => roll() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)]!,

    /** One of the keys, each as likely as its weight. */
    weighted<Key extends string>(weights: Partial<Record<Key, number>>) {
      const entries = Object.entries(weights) as [Key, number][];
      let left = roll() * entries.reduce((total, [, weight]) => total + weight, 0);
      return entries.find(([, weight]) => (left -= weight) < 0)![0];
    },
  };
}
