import type { Order } from '@butcher/core/contract/orders';
import {
  LABELS_PER_LINE,
  type CountedLabel,
  type ScaleCode,
  type ScaleLayout,
} from '@butcher/core/contract/scale';
import { LIMITS } from '@butcher/core/rules/limits';
import {
  barcodeIn,
  countLabel,
  gramsOf,
  matchCode,
  readLabel,
  type BarcodeProblem,
  type ScaleLabel,
} from '@butcher/core/rules/scale-labels';
import { useState } from 'react';
import { useWrite } from '../../api/hooks';
import { isOnlyReplyLost } from '../../api/lost-reply';
import { keepScannedWeight, useScale, useScannedWeights, type WeighedLine } from './scanned-weights';

export interface LabelScansProps<Line extends WeighedLine> {
  order: Order;
  lines: readonly Line[];
  onWeight: (entry: Line, input: { typed: string; unavailable: boolean }) => void;
}

/** A label on its way to a line. */
interface Placing {
  label: ScaleLabel;
  lineId: string;
}

type Question =
  | { about: 'layout'; barcode: string }
  | { about: 'line'; label: ScaleLabel }
  | ({ about: 'same_label' | 'typed_weight' } & Placing);

type Problem = BarcodeProblem | 'no_weight' | 'no_settings' | 'unanswered' | 'not_remembered';

interface Counted extends Placing {
  labels: CountedLabel[];
  before: WeighedLine['weighing'];
  /** The product that this scan gave its code to. */
  taughtProductId: string | null;
}

export interface LabelScans {
  codes: ScaleCode[];
  question: Question | undefined;
  problem: Problem | undefined;
  /** The last scan, for as long as its line has the weight that it gave. */
  counted: Counted | undefined;
  scan: (scanned: string) => void;
  readWith: (barcode: string, layout: ScaleLayout) => void;
  place: (placing: Placing) => void;
  count: (placing: Placing, how: 'add' | 'replace') => void;
  dismiss: () => void;
  undo: () => void;
}

/** Takes a scan to its line's weight, stopping at each thing that only a person can settle. */
export function useLabelScans<Line extends WeighedLine>({
  order,
  lines,
  onWeight,
}: LabelScansProps<Line>): LabelScans {
  const shopId = order.shop.id;
  const scale = useScale(shopId);
  const keptCodes = scale.data?.codes ?? [];
  // The next label may come before the server has the code that the last one taught.
  const [taughtCodes, setTaughtCodes] = useState<ScaleCode[]>([]);
  const codes = [...taughtCodes, ...keptCodes];
  const { labelsOn } = useScannedWeights(order.id);
  const [{ question, problem, counted }, show] = useState<{
    question?: Question;
    problem?: Problem;
    counted?: Counted;
  }>({});
  const setCode = useWrite('set_scale_code', {
    scope: { id: 'scale codes' },
    onError() {
      setTaughtCodes([]);
      show((shown) => ({ ...shown, problem: 'not_remembered' }));
    },
  });
  const entryOf = (lineId: string): Line | undefined => lines.find(({ line }) => line.id === lineId);

  function scan(scanned: string): void {
    const read = barcodeIn(scanned);
    if (question) show({ question, problem: 'unanswered' });
    else if ('problem' in read) show(read);
    else if (scale.data?.layout) readWith(read.barcode, scale.data.layout);
    else if (scale.data) show({ question: { about: 'layout', ...read } });
    else {
      show({ problem: 'no_settings' });
      void scale.refetch();
    }
  }

  function readWith(barcode: string, layout: ScaleLayout): void {
    const label = readLabel(barcode, layout);
    const { certain } = matchCode(label.code, lines, codes);
    if (certain && !certain.weighing.unavailable) place({ label, lineId: certain.line.id });
    else show({ question: { about: 'line', label } });
  }

  function place(placing: Placing): void {
    const entry = entryOf(placing.lineId);
    if (lines.flatMap(labelsOn).some(({ barcode }) => barcode === placing.label.barcode))
      show({ question: { about: 'same_label', ...placing } });
    else if (entry?.weighing.finalGrams && labelsOn(entry).length === 0)
      show({ question: { about: 'typed_weight', ...placing } });
    else count(placing, 'add');
  }

  function weightSoFar(entry: Line): CountedLabel[] {
    const labels = labelsOn(entry);
    const grams = entry.weighing.finalGrams;
    return grams === null || labels.length > 0 ? labels : [{ barcode: null, grams, cents: null }];
  }

  function count({ label, lineId }: Placing, how: 'add' | 'replace'): void {
    const entry = entryOf(lineId);
    if (!entry) return;
    const added = countLabel(label, entry.line);
    const labels = how === 'add' ? [...weightSoFar(entry), added] : [added];
    if (added.grams === 0 || gramsOf(labels) > LIMITS.finalGrams || labels.length > LABELS_PER_LINE) {
      show({ problem: 'no_weight' });
      return;
    }
    keepScannedWeight(order.id, { lineId, labels });
    onWeight(entry, { typed: String(gramsOf(labels)), unavailable: false });

    const isKnown = matchCode(label.code, [entry], codes).matching.length > 0;
    const taughtProductId = isKnown ? null : entry.line.productId;
    if (taughtProductId) {
      const taught = { code: label.code, productId: taughtProductId, isRemembered: true };
      setTaughtCodes([...taughtCodes, { ...taught, name: entry.line.label }]);
      setCode.mutate({ shopId, ...taught });
    }
    show({ counted: { label, lineId, labels, before: entry.weighing, taughtProductId } });
  }

  const countedEntry = counted && entryOf(counted.lineId);

  function undo(): void {
    if (!countedEntry) return;
    const { label, before, taughtProductId } = counted;
    onWeight(countedEntry, { typed: String(before.finalGrams ?? ''), unavailable: before.unavailable });
    if (taughtProductId) {
      setTaughtCodes(taughtCodes.slice(0, -1));
      setCode.mutate({ shopId, code: label.code, productId: taughtProductId, isRemembered: false });
    }
    show({});
  }

  // A colleague may replace the line that a question is about.
  if (question && 'lineId' in question && !entryOf(question.lineId))
    show({ question: { about: 'line', label: question.label } });

  const isCodeKept = isOnlyReplyLost(
    setCode,
    (sent) =>
      sent.isRemembered ===
      keptCodes.some(({ code, productId }) => code === sent.code && productId === sent.productId),
  );

  return {
    codes,
    question,
    problem: problem === 'not_remembered' && isCodeKept ? undefined : problem,
    counted: counted && countedEntry?.weighing.finalGrams === gramsOf(counted.labels) ? counted : undefined,
    scan,
    readWith,
    place,
    count,
    dismiss: () => show({}),
    undo,
  };
}
