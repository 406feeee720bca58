import type { RowAnswer } from '@butcher/core/contract/price-lists';
import { alcoholAnswer, isAlcohol, mayBeAlcohol } from '@butcher/core/rules/price-lists/alcohol';
import type { Preview, PreviewRow } from '@butcher/core/rules/price-lists/preview';
import { useState } from 'react';

export interface AlcoholCheck {
  /** Empty where there is nothing to ask. */
  rows: PreviewRow[];
  mark: (rows: PreviewRow[], alcohol: boolean) => void;
  isConfirmed: boolean;
  confirm: () => void;
  confirmNone: () => void;
  isPicking: boolean;
  setPicking: (isPicking: boolean) => void;
}

export function useAlcoholCheck(
  { rows, problems }: Preview,
  answerRows: (answers: RowAnswer[]) => void,
): AlcoholCheck {
  // A row that is added, or that loses its mark with its other answers, opens the question again.
  const [confirmed, setConfirmed] = useState<ReadonlyMap<string, boolean>>();
  const [isPicking, setPicking] = useState(false);
  const asked = rows.filter(mayBeAlcohol);
  // So that correcting a problem does not ask again.
  const shown = [...asked, ...problems.filter((row) => row.name && mayBeAlcohol(row))];
  const mark: AlcoholCheck['mark'] = (chosen, alcohol) =>
    answerRows(chosen.filter((row) => isAlcohol(row) !== alcohol).map((row) => alcoholAnswer(row, alcohol)));
  function confirmAs(isMarked: (row: PreviewRow) => boolean): void {
    setConfirmed(new Map(shown.map((row) => [row.listed.key, isMarked(row)])));
    setPicking(false);
  }
  return {
    rows: asked.length > 0 ? shown : [],
    mark,
    isConfirmed: asked.every((row) => confirmed?.get(row.listed.key) === isAlcohol(row)),
    confirm: () => confirmAs(isAlcohol),
    confirmNone() {
      mark(shown, false);
      confirmAs(() => false);
    },
    isPicking,
    setPicking,
  };
}
