import { weighingText } from '@butcher/core/locales/butcher/weighing';
import { isSurprisingWeight } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Notice } from '../../ui/Notice';
import type { DraftLine } from './draft-weights';

export const isSurprising = ({ line: { grams }, weighing: { finalGrams } }: DraftLine): boolean =>
  grams !== null && finalGrams !== null && isSurprisingWeight(grams, finalGrams);

export function SurprisingWeights({ lines }: { lines: DraftLine[] }): ReactNode {
  const say = useText(weighingText);
  const { weight } = useFormats();
  return lines
    .filter(isSurprising)
    .map(({ line: { id, label, grams }, weighing: { finalGrams } }) => (
      <Notice key={id} tone="bad" text={say.surprising(label, weight(finalGrams ?? 0), weight(grams ?? 0))} />
    ));
}
