import { Note, orBlank } from '@butcher/core/contract/fields';
import { Contact } from '@butcher/core/contract/order-book';
import { problemsOf } from '@butcher/core/contract/problems';
import { takingText } from '@butcher/core/locales/butcher/taking';
import { describeConditions } from '@butcher/core/locales/common/catalog';
import { formats } from '@butcher/core/locales/formats';
import { describeProblem } from '@butcher/core/locales/problems';
import type { Language } from '@butcher/core/locales/text';
import { whyUnavailable } from '@butcher/core/rules/availability';
import { chosenAmong } from '@butcher/core/rules/choices';
import { hasLetters } from '@butcher/core/rules/contacts';
import { itemFor, type EnteredLine } from '@butcher/core/rules/entered-lines';
import type { Item } from '@butcher/core/rules/items';
import { itemIdOf } from '@butcher/core/rules/offers';
import { HALF_DAYS, isHalfDay, pickupTimeIn } from '@butcher/core/rules/pickup-warnings';
import { priceLine } from '@butcher/core/rules/pricing';
import { shortagesOf, type Demand } from '@butcher/core/rules/stocks';
import type { TypedOrder } from '@butcher/core/rules/typed-orders';
import * as v from 'valibot';
import type { Draft } from './drafts';
import type { Day } from './use-day';

export type Problems = Partial<Record<keyof typeof takingText.fr.parts, string>>;

/** What stops a draft from being saved, in words, so that nothing is queued only to be refused. */
export function problemsIn(
  { typed, soughtProduct, seen }: Draft,
  today: string,
  language: Language,
): Problems {
  const say = takingText[language];
  const { contact, lines, date, time, teamNote } = typed;

  function against(schema: v.GenericSchema, value: string): string | undefined {
    const problem = problemsOf(v.safeParse(schema, value).issues ?? [])[''];
    return problem && describeProblem(problem, language);
  }

  const problems: Problems = {
    name: hasLetters(contact.name) ? against(Contact.entries.name, contact.name) : say.contact.needsName,
    phone: against(Contact.entries.phone, contact.phone),
    teamNote: against(orBlank(Note), teamNote),
  };
  if (soughtProduct.trim() !== '') problems.lines = say.lines.notAdded;
  else if (lines.length === 0) problems.lines = say.lines.none;
  if (date === '') problems.date = say.pickup.needsDay;
  else if (date < today && date !== seen?.typed.date) problems.date = say.pickup.dayIsPast;
  if (time === '') problems.time = say.pickup.needsTime;
  else if (pickupTimeIn(time) === '') problems.time = describeProblem({ rule: 'time' }, language);
  return problems;
}

const demandOf = ({ date, lines }: TypedOrder): Demand => ({
  date,
  lines: lines.map(({ offer, quantity }) => ({ ...offer, ...priceLine(offer, quantity) })),
});

/** What staff should know before they promise this line. It never stops them. */
export function warningOfLine(
  line: EnteredLine,
  { typed, seen }: Draft,
  items: readonly Item[],
  { now, load }: Day,
  language: Language,
): string | undefined {
  const say = takingText[language].lines;
  const item = itemFor(line.offer, items);
  const isOffered = item && chosenAmong(item.choices, line.choices);
  if (itemIdOf(line.offer) && !line.isKept && !isOffered) return say.gone;
  const { date } = typed;
  if (!item || date === '') return undefined;

  const shortages = shortagesOf(load?.limits ?? [], demandOf(typed), seen ? demandOf(seen.typed) : undefined);
  const shortage = shortages.find(({ itemId }) => itemId === item.id);
  if (shortage) {
    const { left, measure } = shortage;
    return left > 0 ? say.onlyLeft(formats[language].quantity(measure, left)) : say.noneLeft;
  }

  // What was promised for that day was promised in time.
  if (line.isKept && date === seen?.typed.date) return undefined;
  const time = pickupTimeIn(typed.time) || 'afternoon';
  const at = `${date}T${isHalfDay(time) ? HALF_DAYS[time].whenClosed : time}Z`;
  const reason = whyUnavailable(item, { at, date }, new Date(`${now.date}T${now.time}Z`));
  if (reason === null) return undefined;
  return reason === 'sold_out'
    ? say.soldOut
    : describeConditions({ ...item, alcohol: false }, language).join(' · ');
}
