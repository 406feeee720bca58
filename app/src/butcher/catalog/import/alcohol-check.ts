import type { RowAnswer } from '@butcher/core/contract/price-lists';
import { mayBeAlcohol, type Preview, type PreviewRow } from '@butcher/core/rules/price-lists/preview';
import { useState } from 'react';

export interface AlcoholCheck {
  /** Empty where there is nothing to ask. */
  rows: PreviewRow[];
  mark: (rows: PreviewRow[], alcohol: boolean) => void;
  isConfirmed: boolean;
  confirm: () => void;
  isPicking: boolean;
  setPicking: (isPicking: boolean) => void;
}

export const isAlcohol = ({ details }: PreviewRow): boolean => details.alcohol === true;

export function useAlcoholCheck(
  { rows, problems }: Preview,
  answerRows: (answers: RowAnswer[]) => void,
): AlcoholCheck {
  const [seen, setSeen] = useState<ReadonlySet<string>>();
  const [isPicking, setPicking] = useState(false);
  const asked = rows.filter(mayBeAlcohol);
  // So that correcting a problem does not ask again.
  const shown = [...asked, ...problems.filter((row) => row.name && mayBeAlcohol(row))];
  return {
    rows: asked.length > 0 ? shown : [],
    mark: (chosen, alcohol) =>
      answerRows(
        chosen.map(({ listed, answer }) => ({
          key: listed.key,
          details: { ...answer.details, alcohol, vatRate: undefined },
        })),
      ),
    isConfirmed: asked.every(({ listed }) => seen?.has(listed.name)),
    confirm() {
      setSeen(new Set(shown.map(({ listed }) => listed.name)));
      setPicking(false);
    },
    isPicking,
    setPicking,
  };
}
