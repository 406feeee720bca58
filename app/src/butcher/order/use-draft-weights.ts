import { FinalGrams, type Weighing } from '@butcher/core/contract/counter';
import type { ApiError } from '@butcher/core/contract/errors';
import { orBlank, typedGrams } from '@butcher/core/contract/fields';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { problemsOf, type FieldProblem } from '@butcher/core/contract/problems';
import { sum } from '@butcher/core/rules/money';
import { finalPriceOf } from '@butcher/core/rules/pricing';
import { useState } from 'react';
import * as v from 'valibot';
import { useOrderWrite } from '../../api/orders';

const TypedWeight = orBlank(typedGrams(FinalGrams));

interface Draft {
  typed: string;
  unavailable: boolean;
  /** What the line held when typing began, and all that was sent for it since. Anything else is a colleague's. */
  known: string[];
}

export interface DraftLine {
  line: OrderLine;
  typed: string;
  weighing: Weighing;
  /** Null while the line has no weight. */
  cents: number | null;
  problem: FieldProblem | undefined;
  isChanged: boolean;
  /** A colleague's entry has replaced this person's. */
  isOvertaken: boolean;
}

export interface DraftWeights {
  lines: DraftLine[];
  totalCents: number;
  error: ApiError | null;
  type: (entry: DraftLine, typed: string) => void;
  /** Keeps the line on the server as a draft, where colleagues see it. */
  save: (entry: DraftLine, unavailable?: boolean) => void;
}

const valueOf = ({ finalGrams, unavailable }: Pick<OrderLine, 'finalGrams' | 'unavailable'>): string =>
  unavailable ? 'unavailable' : String(finalGrams);

function read(line: OrderLine, draft: Draft | undefined): DraftLine {
  const isOvertaken = draft !== undefined && !draft.known.includes(valueOf(line));
  const { typed, unavailable } =
    draft && !isOvertaken ? draft : { typed: String(line.finalGrams ?? ''), unavailable: line.unavailable };
  const { success, output, issues } = v.safeParse(TypedWeight, unavailable ? '' : typed);
  const weighing = {
    lineId: line.id,
    revision: line.revision,
    finalGrams: success ? output : null,
    unavailable,
  };
  const problem = issues && problemsOf(issues)[''];
  return {
    line,
    typed,
    weighing,
    cents: finalPriceOf({ ...line, ...weighing }),
    problem,
    isChanged: valueOf(weighing) !== valueOf(line),
    isOvertaken,
  };
}

/** What this person has typed for each line, over what the server holds. */
export function useDraftWeights(order: Order): DraftWeights {
  const [drafts, setDrafts] = useState<Record<string, Draft>>({});
  const saving = useOrderWrite('save_weights', 'shop');
  const lines = order.lines.map((line) => read(line, drafts[line.id]));

  function draft({ line }: DraftLine, entered: Omit<Draft, 'known'>, ...sent: string[]): void {
    setDrafts((all) => ({
      ...all,
      [line.id]: {
        ...entered,
        known: [...new Set([...(all[line.id]?.known ?? []), valueOf(line), ...sent])],
      },
    }));
  }

  return {
    lines,
    totalCents: sum(lines.map(({ cents }) => cents ?? 0)),
    error: saving.error,
    type: (entry, typed) => draft(entry, { typed, unavailable: false }),
    save(entry, unavailable = entry.weighing.unavailable) {
      const weighing = { ...entry.weighing, unavailable };
      if (valueOf(weighing) === valueOf(entry.line) && unavailable === entry.weighing.unavailable) return;
      draft(entry, { typed: entry.typed, unavailable }, valueOf(weighing));
      if (order.actions.includes('save_weights') && (unavailable || !entry.problem)) {
        saving.mutate({ orderId: order.id, version: order.version, lines: [weighing] });
      }
    },
  };
}
