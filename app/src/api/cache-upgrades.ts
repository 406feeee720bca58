import type { Upgrade } from '../device/stored-state';

type Stored = Record<string, unknown>;

/** Applies `amend` to every object, however deep, that has this field. */
const wherever =
  (field: string, amend: (found: Stored) => Stored): Upgrade =>
  (stored) =>
    JSON.parse(JSON.stringify(stored), (_, value: unknown) =>
      value && typeof value === 'object' && field in value ? amend(value as Stored) : value,
    ) as Stored;

const STAGES: Partial<Record<string, string>> = {
  pending: 'supplement_pending',
  refused: 'supplement_refused',
};

/** Each gives the answers kept by one release the fields that the next one's screens read. */
export const CACHE_UPGRADES: Upgrade[] = [
  wherever('supplementStatus', (order) => ({
    stage: order.state === 'preparing' ? (STAGES[String(order.supplementStatus)] ?? 'weighing') : order.state,
    // Only the server can tell, and screens say nothing of a status that they do not know.
    payment: { method: 'hold', status: 'unknown', heldCents: 0, paidCents: 0, refundableCents: 0 },
    ...order,
  })),
];
