import type { BasketLine } from '@butcher/core/contract/order-lines';
import { measureOf } from '@butcher/core/rules/offers';
import { priceLine } from '@butcher/core/rules/pricing';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import type { Item } from '../../common/catalog/items';
import { createStoredState, personalKey } from '../../device/stored-state';

const BasketShop = v.object({ id: v.string(), qrSlug: v.string(), name: v.string() });
export type BasketShop = v.InferOutput<typeof BasketShop>;

/** No price is kept: it is always today's. The label is, to name the line if its item is withdrawn. */
const ChosenLine = v.object({
  itemId: v.string(),
  label: v.string(),
  measure: v.picklist(['pieces', 'grams', 'guests']),
  quantity: v.number(),
  note: v.nullable(v.string()),
});
type ChosenLine = v.InferOutput<typeof ChosenLine>;

const Basket = v.object({
  /** Names this basket to the server, which makes one order of it at most. */
  draftId: v.string(),
  shop: v.nullable(BasketShop),
  lines: v.array(ChosenLine),
  slot: v.nullable(v.object({ at: v.string(), date: v.string(), time: v.string() })),
  /** What the customer has to be told: lines that were removed, and prices that differ from last time. */
  withdrawn: v.array(v.string()),
  repriced: v.array(v.object({ itemId: v.string(), formerCents: v.number() })),
});
export type Basket = v.InferOutput<typeof Basket>;

const EMPTY: Basket = { draftId: '', shop: null, lines: [], slot: null, withdrawn: [], repriced: [] };

export const useBasket = createStoredState(personalKey('basket'), Basket, EMPTY);

export const basketRestored = useBasket.restored;

export const emptyBasket = (): void => useBasket.setState(EMPTY);

export const renewDraft = (): void => useBasket.setState({ draftId: randomUUID() });

export function startBasket(
  { id, qrSlug, name }: BasketShop,
  contents?: Pick<Basket, 'lines' | 'repriced'>,
): void {
  useBasket.setState({ ...EMPTY, ...contents, draftId: randomUUID(), shop: { id, qrSlug, name } });
}

export function amendLine(itemId: string, changes: Partial<ChosenLine>): void {
  useBasket.setState(({ lines }) => ({
    lines: lines
      .map((line) => (line.itemId === itemId ? { ...line, ...changes } : line))
      .filter((line) => line.quantity > 0),
  }));
}

/** Replaces a basket from another shop, so ask first. */
export function setQuantity(shop: BasketShop, item: Item, quantity: number): void {
  if (useBasket.getState().shop?.id !== shop.id) startBasket(shop);
  const { lines } = useBasket.getState();
  if (lines.some((line) => line.itemId === item.id)) amendLine(item.id, { quantity });
  else
    useBasket.setState({
      lines: [
        ...lines,
        { itemId: item.id, label: item.label, measure: measureOf(item), quantity, note: null },
      ],
    });
}

export interface PricedLine extends BasketLine {
  item: Item;
  estimateCents: number;
}

/** The lines that are still on sale, at today's prices and within today's ranges. */
export function priceBasket(lines: readonly ChosenLine[], items: readonly Item[]): PricedLine[] {
  return lines.flatMap(({ itemId, measure, note, ...line }) => {
    const item = items.find((each) => each.id === itemId && measureOf(each) === measure);
    if (!item) return [];
    const quantity = Math.min(Math.max(line.quantity, item.minQuantity), item.maxQuantity);
    return [
      { itemId, measure, note, quantity, item, estimateCents: priceLine(item, quantity).estimateCents },
    ];
  });
}

export function removeWithdrawn(shopId: string, items: readonly Item[]): void {
  const { shop, lines, withdrawn } = useBasket.getState();
  const gone = shop?.id === shopId ? lines.filter((line) => priceBasket([line], items).length === 0) : [];
  if (gone.length === 0) return;
  useBasket.setState({
    lines: lines.filter((line) => !gone.includes(line)),
    withdrawn: [...withdrawn, ...gone.map((line) => line.label)],
  });
}
