import { FinalGrams, type Weighing } from '@butcher/core/contract/counter';
import { orBlank, typedGrams } from '@butcher/core/contract/fields';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { problemsOf, type FieldProblem } from '@butcher/core/contract/problems';
import { finalPriceOf } from '@butcher/core/rules/pricing';
import * as v from 'valibot';
import { countAsUnsent } from '../../api/outbox';
import { createStoredState, personalKey } from '../../device/stored-state';

const TypedWeight = orBlank(typedGrams(FinalGrams));

/** What is entered for a line: its grams, that it is missing, or nothing yet. */
const Entry = v.nullable(v.union([v.number(), v.literal('unavailable')]));
export type Entry = v.InferOutput<typeof Entry>;

const Draft = v.object({
  orderId: v.string(),
  typed: v.string(),
  unavailable: v.boolean(),
  /** The line's last revision that this person saw or made. */
  revision: v.number(),
  /** It went out and was not answered, so the next revision may be this. */
  sent: v.optional(Entry),
  isStored: v.boolean(),
});
type Draft = v.InferOutput<typeof Draft>;
type Input = Pick<Draft, 'typed' | 'unavailable'>;

/** By line. A stored draft stays while its order is the one in hand, so that a colleague's change shows. */
const useDrafts = createStoredState(
  personalKey('weights'),
  v.object({ drafts: v.record(v.string(), Draft) }),
  { drafts: {} },
  // Another tab is a colleague like any other.
  { followsOtherTabs: false },
);

countAsUnsent('outbox-weights', useDrafts, ({ drafts }) =>
  Object.values(drafts).some(({ isStored }) => !isStored),
);

export const entryOn = (line: Pick<Weighing, 'finalGrams' | 'unavailable'>): Entry =>
  line.unavailable ? 'unavailable' : line.finalGrams;

const entryIn = ({ typed, unavailable }: Input): Entry =>
  unavailable ? 'unavailable' : v.parse(v.fallback(TypedWeight, null), typed);

const weighingOf = (lineId: string, revision: number, entry: Entry): Weighing => ({
  lineId,
  revision,
  finalGrams: entry === 'unavailable' ? null : entry,
  unavailable: entry === 'unavailable',
});

function isOvertaken(draft: Draft, line: OrderLine): boolean {
  const isOwn = line.revision === draft.revision + 1 && entryOn(line) === draft.sent;
  return line.revision > draft.revision && !isOwn && entryOn(line) !== entryIn(draft);
}

export interface DraftLine {
  line: OrderLine;
  typed: string;
  weighing: Weighing;
  /** Null while the line has no weight. */
  cents: number | null;
  problem: FieldProblem | undefined;
  isUnsaved: boolean;
  /** Set when the line holds somebody else's entry instead of this person's. */
  overtaken: { entry: Entry } | null;
}

function draftLineOf(order: Order, line: OrderLine, draft: Draft | undefined): DraftLine {
  const stands = order.actions.includes('save_weights')
    ? draft && !isOvertaken(draft, line)
    : draft && entryIn(draft) === entryOn(line);
  const own = stands ? draft : undefined;
  const input = own ?? { typed: String(line.finalGrams ?? ''), unavailable: line.unavailable };
  const weighing = weighingOf(line.id, line.revision, entryIn(input));
  const { issues } = v.safeParse(TypedWeight, input.typed);
  return {
    line,
    typed: input.typed,
    weighing,
    cents: finalPriceOf({ ...line, ...weighing }),
    problem: issues && problemsOf(issues)[''],
    isUnsaved: own?.isStored === false,
    overtaken: draft && !stands ? { entry: entryIn(draft) } : null,
  };
}

/** What this person has entered for each line, over what the server holds. */
export function useDraftLines(order: Order): DraftLine[] {
  const { drafts } = useDrafts();
  return order.lines.map((line) => draftLineOf(order, line, drafts[line.id]));
}

export function useOrdersWithUnsavedWeights(): string[] {
  const unsaved = Object.values(useDrafts().drafts).filter(({ isStored }) => !isStored);
  return [...new Set(unsaved.map(({ orderId }) => orderId))];
}

export const useHasUnsavedWeights = (orderId: string): boolean =>
  useDrafts(({ drafts }) => Object.values(drafts).some((each) => each.orderId === orderId && !each.isStored));

const draftOf = (lineId: string): Draft | undefined => useDrafts.getState().drafts[lineId];

function keep(lineId: string, draft: Draft): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [lineId]: draft } }));
}

function drop(isDropped: (draft: Draft, lineId: string) => boolean): void {
  useDrafts.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([lineId, draft]) => !isDropped(draft, lineId))),
  }));
}

/** Keeps an entry on the device, over the line as it is shown. `WeightSender` takes it from there. */
export function enterWeight(orderId: string, shown: DraftLine, change: Partial<Input>): void {
  const { line } = shown;
  const input = { typed: shown.typed, unavailable: shown.weighing.unavailable, ...change };
  const earlier = draftOf(line.id);
  const { revision, sent }: Pick<Draft, 'revision' | 'sent'> =
    earlier && earlier.revision >= line.revision ? earlier : line;
  const isStored = sent === undefined && revision === line.revision && entryIn(input) === entryOn(line);
  drop((draft) => draft.isStored && draft.orderId !== orderId);
  keep(line.id, { orderId, ...input, revision, sent, isStored });
}

/** Forgets what was entered for an order, apart from these lines. */
export function forgetWeights(orderId: string, kept: readonly OrderLine[] = []): void {
  drop((draft, lineId) => draft.orderId === orderId && !kept.some(({ id }) => id === lineId));
}

/** What to send for a line. An unanswered entry goes again before a newer one, since it may have arrived. */
export function markSent(line: OrderLine): Weighing[] {
  const draft = draftOf(line.id);
  if (!draft) return [];
  const { sent: unanswered = entryIn(draft) } = draft;
  // Once a colleague has entered the newer one, the older would be refused for ever.
  const isEnteredSince = line.revision > draft.revision && entryOn(line) === entryIn(draft);
  const sent = isEnteredSince ? entryIn(draft) : unanswered;
  keep(line.id, { ...draft, sent });
  return [weighingOf(line.id, draft.revision, sent)];
}

/** Takes note that the line holds what this person sent or entered, if it does. */
export function markStored(line: OrderLine): void {
  const draft = draftOf(line.id);
  if (!draft || line.revision < draft.revision) return;
  const { sent = entryIn(draft), ...answered } = draft;
  if (entryOn(line) === sent)
    keep(line.id, { ...answered, revision: line.revision, isStored: entryIn(draft) === sent });
}
