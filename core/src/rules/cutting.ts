import type { Amount, BoxedProduct, OrderToCut, ProductTotal, Tick } from '../contract/cutting.ts';
import type { OrderLine } from '../contract/order-lines.ts';
import { groupsOf } from './groups.ts';
import { nameKey, productKey } from './item-names.ts';
import { sum } from './money.ts';
import { measureOf, quantityOf } from './offers.ts';

export const isToWeigh = ({ stage }: Pick<OrderToCut, 'stage'>): boolean =>
  stage === 'booked' || stage === 'paid' || stage === 'weighing' || stage === 'change_proposed';

export const hasAlcohol = ({ lines }: Pick<OrderToCut, 'lines'>): boolean =>
  lines.some(({ alcohol, unavailable }) => alcohol && !unavailable);

/** One thing to cut for one order: a line, or something in its box. */
export interface Portion {
  order: OrderToCut;
  line: OrderLine;
  part: number;
  label: string;
  family: string | null;
  amount: Amount;
  status: 'to_cut' | 'cut' | 'to_cut_again';
}

/** All of one product. */
export interface Cut extends ProductTotal {
  portions: Portion[];
}

const grouped = <Item>(items: readonly Item[], keyOf: (item: Item) => string): [Item, ...Item[]][] => [
  ...groupsOf(items, keyOf).values(),
];

type Part = Pick<Portion, 'label' | 'family' | 'amount'>;

function partsOf(line: OrderLine, boxed: readonly BoxedProduct[]): Part[] {
  const contents = (line.contents ?? []).map(({ label, measure, perGuest }): Part => {
    const product = boxed.find((each) => nameKey(each.label) === nameKey(label));
    const quantity = perGuest * line.qty;
    const pieceGrams = product?.pieceGrams ?? null;
    const amount: Amount =
      measure === 'grams'
        ? { pricingMode: 'weight', pieceGrams: null, qty: 1, grams: quantity }
        : { pricingMode: 'unit', pieceGrams, qty: quantity, grams: pieceGrams && pieceGrams * quantity };
    return { label: product?.label ?? label, family: product?.family ?? null, amount };
  });
  return [{ label: line.label, family: line.family, amount: line }, ...contents];
}

/** What a portion is cut to, if the line has such a part. A tick holds while this stays the same. */
export function termsOf(line: OrderLine, part: number): string | undefined {
  const portion = partsOf(line, [])[part];
  return portion && JSON.stringify([portion.label, quantityOf(portion.amount), line.choices, line.note]);
}

/** What a tap on a portion's box says. */
export const tickOf = ({ order, line, part, status }: Portion): Tick => ({
  orderId: order.id,
  lineId: line.id,
  part,
  terms: termsOf(line, part) ?? '',
  isCut: status !== 'cut',
});

/** What a tick's portion asks for now, if the order still has it. */
export function currentTermsOf(
  lines: readonly OrderLine[],
  { lineId, part }: Pick<Tick, 'lineId' | 'part'>,
): string | undefined {
  const line = lines.find(({ id }) => id === lineId);
  return line && termsOf(line, part);
}

/** An order as it will be once the server has that tick. */
export function withTick(order: OrderToCut, tick: Tick): OrderToCut {
  const { orderId, lineId, part, terms, isCut } = tick;
  if (orderId !== order.id) return order;
  const others = order.ticks.filter((each) => each.lineId !== lineId || each.part !== part);
  const isOutdated = terms !== currentTermsOf(order.lines, tick);
  if (isOutdated && statusOf(order, lineId, part) === 'cut') return order;
  return { ...order, ticks: isCut ? [...others, { lineId, part, isOutdated }] : others };
}

function statusOf({ ticks }: OrderToCut, lineId: string, part: number): Portion['status'] {
  const tick = ticks.find((each) => each.lineId === lineId && each.part === part);
  if (!tick) return 'to_cut';
  return tick.isOutdated ? 'to_cut_again' : 'cut';
}

const portionsOf = (order: OrderToCut, boxed: readonly BoxedProduct[]): Portion[] =>
  order.lines
    .filter(({ unavailable }) => !unavailable)
    .flatMap((line) =>
      partsOf(line, boxed).map((each, part) => ({
        ...each,
        order,
        line,
        part,
        status: statusOf(order, line.id, part),
      })),
    );

/** Pieces are never added to grams, nor pieces of a known weight to others. */
const totalsOf = (amounts: readonly Amount[]): Amount[] =>
  grouped(amounts, (amount) => JSON.stringify([measureOf(amount), amount.grams === null])).map((alike) => {
    const [{ pricingMode, pieceGrams, grams }] = alike;
    return {
      pricingMode,
      pieceGrams,
      qty: sum(alike.map(({ qty }) => qty)),
      grams: grams && sum(alike.map((each) => each.grams ?? 0)),
    };
  });

/** What is still to be weighed, by product. A box is counted to be put together, and its contents to be cut. */
export function cutsOf(orders: readonly OrderToCut[], boxed: readonly BoxedProduct[] = []): Cut[] {
  const idOf = ({ label, family }: Portion): string => productKey({ name: label, family });
  const all = orders.filter(isToWeigh).flatMap((order) => portionsOf(order, boxed));
  return grouped(all, idOf)
    .map((portions) => ({
      id: idOf(portions[0]),
      label: portions[0].label,
      family: portions[0].family,
      totals: totalsOf(portions.map(({ amount }) => amount)),
      orderCount: new Set(portions.map(({ order }) => order)).size,
      portions,
    }))
    .sort((a, b) => a.label.localeCompare(b.label, 'fr'));
}

/** How many portions of each size are left to cut, the smallest first. */
export const sizesLeftOf = ({ portions }: Cut): { amount: Amount; count: number }[] =>
  grouped(
    portions.filter(({ status }) => status !== 'cut'),
    ({ amount }) => `${measureOf(amount)} ${quantityOf(amount)}`,
  )
    .map((alike) => ({ amount: alike[0].amount, count: alike.length }))
    .sort((a, b) => quantityOf(a.amount) - quantityOf(b.amount));

export interface Family<Item> {
  family: string | null;
  cuts: Item[];
}

/** What has no family comes last. */
export function byFamily<Item extends ProductTotal>(
  cuts: readonly Item[],
  families: readonly string[],
): Family<Item>[] {
  return [...families, null]
    .map((family) => ({ family, cuts: cuts.filter((cut) => cut.family === family) }))
    .filter((group) => group.cuts.length > 0);
}
