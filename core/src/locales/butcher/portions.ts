import type { OrderToCut, ProductTotal } from '../../contract/cutting.ts';
import { sizesLeftOf, type Cut, type Family, type Portion } from '../../rules/cutting.ts';
import { measureOf, quantityOf } from '../../rules/offers.ts';
import { instructionsOf } from '../common/order-line.ts';
import { orderText } from '../common/order.ts';
import { halfDayText } from '../common/pickup-time.ts';
import { formats } from '../formats.ts';
import type { Language } from '../text.ts';
import { cuttingText } from './cutting.ts';

// The cutting list's phrases, which are the same on the screen and on paper.

export interface Section<Item> {
  /** A shop that uses no family gets none. */
  heading: string | null;
  data: Item[];
}

export const sectionsOf = <Item>(families: readonly Family<Item>[], language: Language): Section<Item>[] =>
  families.map(({ family, cuts }) => ({
    heading: family ?? (families.length > 1 ? cuttingText[language].otherProducts : null),
    data: cuts,
  }));

export const describeTotal = ({ totals }: ProductTotal, language: Language): string =>
  totals.map(formats[language].ordered).join(' + ');

/** "Left: 4 × 800 g, 6 × 1 kg". One or two portions speak for themselves. */
export function describeSizesLeft(cut: Cut, language: Language): string | undefined {
  if (cut.portions.length <= 2) return undefined;
  const sizes = sizesLeftOf(cut).map(
    ({ amount, count }) =>
      `${count}\u00a0×\u00a0${formats[language].quantity(measureOf(amount), quantityOf(amount))}`,
  );
  const say = cuttingText[language];
  return sizes.length > 0 ? say.left(sizes.join(' · ')) : say.allCut;
}

export const describeTime = ({ slotStart, halfDay }: OrderToCut, language: Language): string =>
  halfDay ? halfDayText[language].names[halfDay] : formats[language].time(slotStart.time);

export function describePortion(
  { order, line, part, amount, status }: Portion,
  language: Language,
): { size: string; forWhom: string; instructions: string[]; remarks: string[]; warnings: string[] } {
  const say = cuttingText[language];
  return {
    size: formats[language].ordered(amount),
    forWhom: [
      orderText[language].number(order.number),
      order.customerName ?? [],
      describeTime(order, language),
    ]
      .flat()
      .join(' · '),
    instructions: instructionsOf(line, language),
    remarks: [
      part > 0 ? say.inBox(line.label) : formats[language].boxContents(line),
      order.teamNote ? say.teamNote(order.teamNote) : [],
    ].flat(),
    warnings: [
      status === 'to_cut_again' ? say.cutAgain : [],
      order.stage === 'change_proposed' ? say.changeProposed : [],
    ].flat(),
  };
}

export function describeProgress(cuts: readonly Cut[], weighedOrders: number, language: Language): string[] {
  const say = cuttingText[language];
  const portions = cuts.flatMap((cut) => cut.portions);
  const done = portions.filter(({ status }) => status === 'cut');
  return [
    portions.length > 0 ? `${say.progress(done.length, portions.length)}.` : [],
    weighedOrders > 0 ? say.alreadyWeighed(weighedOrders) : [],
  ].flat();
}
