import type { RowAnswer } from '@butcher/core/contract/price-lists';
import { mayBeAlcohol, type Preview, type PreviewRow } from '@butcher/core/rules/price-lists/preview';
import { ALCOHOL_VAT } from '@butcher/core/rules/vat';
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

export const isAlcohol = ({ details }: PreviewRow): boolean => details.alcohol === true;

/** A kilo that was answered for many rows at once is asked again of a bottle. */
const marking = ({ listed, answer }: PreviewRow, alcohol: boolean): RowAnswer => ({
  key: listed.key,
  details: { ...answer.details, alcohol, vatRate: alcohol ? ALCOHOL_VAT : undefined },
  ...(alcohol && answer.pricingMode === 'weight' && { pricingMode: undefined }),
});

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
    answerRows(chosen.filter((row) => isAlcohol(row) !== alcohol).map((row) => marking(row, alcohol)));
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
