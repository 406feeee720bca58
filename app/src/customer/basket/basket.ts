import { IfMissing, type Order } from '@butcher/core/contract/orders';
import type { Item } from '@butcher/core/rules/items';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { createStoredState, personalKey, type Upgrade } from '../../device/stored-state';
import {
  chosenLineOf,
  isPartOf,
  NO_NEWS,
  Selection,
  withAmended,
  withLine,
  ChosenLine,
  type Wish,
} from './selection';

const BasketShop = v.object({ id: v.string(), qrSlug: v.string(), name: v.string() });
type BasketShop = v.InferOutput<typeof BasketShop>;

const Basket = v.object({
  ...Selection.entries,
  /** Names this basket to the server, which makes one order of it at most. */
  draftId: v.string(),
  shop: v.nullable(BasketShop),
  slot: v.nullable(v.object({ at: v.string(), date: v.string(), time: v.string() })),
  ifMissing: v.optional(IfMissing, 'ask'),
  /** The order that this basket became while the customer, who had no answer, went on changing it. */
  earlierOrder: v.nullable(v.object({ id: v.string(), lines: v.array(ChosenLine) })),
});

const EMPTY: v.InferOutput<typeof Basket> = {
  ...NO_NEWS,
  lines: [],
  draftId: '',
  shop: null,
  slot: null,
  ifMissing: 'ask',
  earlierOrder: null,
};

const UPGRADES: Upgrade[] = [
  (basket) => ({
    ...basket,
    lines: (basket.lines as ChosenLine[]).map((line) => ({
      ...line,
      id: line.itemId,
      choices: [],
      terms: null,
    })),
    changes: [],
    earlierOrder: null,
  }),
];

export const useBasket = createStoredState(personalKey('basket'), Basket, EMPTY, { upgrades: UPGRADES });

export const basketRestored = useBasket.restored;

export const emptyBasket = (): void => useBasket.setState(EMPTY);

export function startBasket({ id, qrSlug, name }: BasketShop, lines: ChosenLine[] = []): void {
  useBasket.setState({ ...EMPTY, lines, draftId: randomUUID(), shop: { id, qrSlug, name } });
}

export const amendLine = (id: string, wish: Partial<Wish>): void =>
  useBasket.setState(({ lines }) => ({ lines: withAmended(lines, id, wish) }));

/** Replaces a basket from another shop, so ask first. */
export function setLine(shop: BasketShop, item: Item, wish: Parameters<typeof withLine>[2]): void {
  if (useBasket.getState().shop?.id !== shop.id) startBasket(shop);
  useBasket.setState(({ lines }) => ({ lines: withLine(lines, item, wish) }));
}

/** Takes out the lines that the order has just as they are. Any others stay, as a new draft. */
export function removeOrdered(order: Order): void {
  const lines = useBasket.getState().lines.filter((line) => !isPartOf(order, line));
  const earlierOrder = { id: order.id, lines: order.lines.map(chosenLineOf) };
  useBasket.setState(lines.length > 0 ? { lines, draftId: randomUUID(), earlierOrder } : EMPTY);
}
