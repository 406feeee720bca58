import type { ErrorCode } from '@butcher/core/contract/errors';
import type { Moment } from '@butcher/core/contract/fields';
import type { Stock } from '@butcher/core/contract/occasions';
import type { OutputOf } from '@butcher/core/contract/operations';
import type { Offer } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { canStillBeOrdered, isLongAway, whyUnavailable } from '@butcher/core/rules/availability';
import type { Item } from '@butcher/core/rules/items';
import { itemIdOf, itemIdsOf } from '@butcher/core/rules/offers';
import { refusalOfEstimate } from '@butcher/core/rules/pricing';
import { isRunningOut, shortagesOf, type CountedLine } from '@butcher/core/rules/stocks';
import type { ShopPage } from '../basket/use-shop';

type Week = OutputOf<'list_slots'>;

/** What a customer is about to ask of a shop: an order, a request, an edit or a proposal's payment. */
export interface Intent {
  /** The order that it changes or pays for, as it stands. */
  order?: Pick<Order, 'id' | 'slotStart' | 'lines'>;
  slot: Moment | null;
  /** What must meet the rules of a new order. Null for an edit that adds nothing. */
  wanted: readonly Offer[] | null;
  /** What the order already has and keeps, which matters only on another day. */
  kept?: readonly Offer[];
  /** All that the order would then have, for limited quantities. */
  lines?: readonly CountedLine[];
  /** Left out when nothing is priced anew. */
  estimateCents?: number;
}

export type Obstacle =
  | { kind: 'refusal'; code: ErrorCode }
  | ({ kind: 'away' } & Pick<ShopPage, 'shop' | 'today'>)
  | { kind: 'slot_closed' }
  | { kind: 'withdrawn' | 'cannot_grow' | 'too_late'; label: string }
  | Unavailability;

export type Unavailability =
  | { kind: NonNullable<ReturnType<typeof whyUnavailable>>; item: Item }
  | { kind: 'few_left'; item: Item; stock: Stock };

/** What is to be collected, whenever that is, and the catalog that it comes from. */
export interface Contents {
  intent: Omit<Intent, 'slot'>;
  items: readonly Item[];
}

/** The items that must be available for the pickup to be on that date. */
function itemsDueOn(date: string, { intent: { order, wanted, kept = [] }, items }: Contents): Item[] {
  const ids = itemIdsOf([...(wanted ?? []), ...(date === order?.slotStart.date ? [] : kept)]);
  return items.filter(({ id }) => ids.includes(id));
}

const fewLeftOf = (stocks: readonly Stock[], items: readonly Item[]): Unavailability[] =>
  stocks.flatMap((stock) =>
    items.filter(({ id }) => id === stock.itemId).map((item) => ({ kind: 'few_left' as const, item, stock })),
  );

export function unavailableAt(slot: Moment, contents: Contents, { now, stocks }: Week): Unavailability[] {
  const { order, lines = [] } = contents.intent;
  const due = itemsDueOn(slot.date, contents);
  const refused = due.flatMap((item) => {
    const kind = whyUnavailable(item, slot, new Date(now));
    return kind ? [{ kind, item }] : [];
  });
  const had = order && { date: order.slotStart.date, lines: order.lines };
  return refused.length > 0 ? refused : fewLeftOf(shortagesOf(stocks, { date: slot.date, lines }, had), due);
}

/** No obstacle yet, but worth knowing. */
export const runningOutOn = (date: string, contents: Contents, { stocks }: Week): Unavailability[] =>
  fewLeftOf(
    stocks.filter((stock) => stock.dates.includes(date) && isRunningOut(stock)),
    itemsDueOn(date, contents),
  );

function* obstaclesToSlot(intent: Intent, items: readonly Item[], week: Week): Generator<Obstacle> {
  const { slot, order, wanted } = intent;
  if (!slot) return;
  const offered = [week, ...week.specialDays]
    .flatMap(({ days }) => days.flatMap((day) => day.slots))
    .find(({ at }) => at === slot.at);
  if (slot.at === order?.slotStart.at) {
    if (wanted && !offered) yield { kind: 'slot_closed' };
  } else if (!offered) yield { kind: 'refusal', code: 'slot_unavailable' };
  else if (offered.full) yield { kind: 'refusal', code: 'slot_full' };
  yield* unavailableAt(slot, { intent, items }, week);
}

/** What the server would refuse it for, so that it is said before any card is asked. */
export function obstaclesTo(
  intent: Intent,
  { shop, items, today }: Omit<ShopPage, 'families'>,
  week?: Week,
): Obstacle[] {
  const { order, slot, wanted, kept = [], estimateCents } = intent;
  const isBroughtForward = order && slot && slot.at < order.slotStart.at;
  if (!shop.takesOrders && (wanted ?? isBroughtForward)) return [{ kind: 'refusal', code: 'shop_paused' }];
  // A full shop is left to the slots to say: its last place may be held by this customer's own challenge.
  if (!order && !slot && today !== '' && isLongAway(shop, today)) return [{ kind: 'away', shop, today }];

  const code = estimateCents === undefined ? undefined : refusalOfEstimate(estimateCents);
  const withdrawn = (wanted ?? []).filter(
    (offer) => itemIdOf(offer) && !items.some(({ id }) => id === itemIdOf(offer)),
  );
  // No slot would suit these, so a basket stops before one is asked for.
  const tooLate =
    order || slot ? [] : items.filter((item) => wanted?.includes(item) && !canStillBeOrdered(item));
  return [
    ...(code ? [{ kind: 'refusal', code } as const] : []),
    ...withdrawn.map((offer): Obstacle => ({
      kind: kept.includes(offer) ? 'cannot_grow' : 'withdrawn',
      label: offer.label,
    })),
    ...tooLate.map(({ label }): Obstacle => ({ kind: 'too_late', label })),
    ...(week ? obstaclesToSlot(intent, items, week) : []),
  ];
}

export const needsOtherSlot = (obstacle: Obstacle): boolean =>
  obstacle.kind === 'refusal'
    ? ['slot_full', 'slot_unavailable'].includes(obstacle.code)
    : !('label' in obstacle);
