import type { Order } from '@butcher/core/contract/orders';
import { weighingText } from '@butcher/core/locales/butcher/weighing';
import { orderText } from '@butcher/core/locales/common/order';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { entryOn, forgetWeights, useDraftLines, type DraftLine, type Entry } from './draft-weights';

/** "Bavette: 480 g instead of 560 g." */
function useDifferences(lines: DraftLine[]): string[] {
  const say = useText(weighingText);
  const { lineChange } = useText(orderText);
  const { weight } = useFormats();
  const inWords = (entry: Entry): string =>
    typeof entry === 'number' ? weight(entry) : say.entries[entry ?? 'none'];
  return lines.flatMap(({ line, overtaken }) => {
    if (!overtaken) return [];
    const theirs = inWords(entryOn(line));
    const change = overtaken.entry === null ? theirs : say.insteadOf(theirs, inWords(overtaken.entry));
    return `${lineChange(line.label, change)}.`;
  });
}

export function OvertakenEntries({ lines }: { lines: DraftLine[] }): ReactNode {
  const say = useText(weighingText);
  const differences = useDifferences(lines);
  const count = differences.length;
  return count > 0 && <Notice tone="bad" text={[say.overtaken(count), ...differences].join('\n')} />;
}

/** What this person entered for an order that was then charged without it. */
export function UnusedEntries({ order }: { order: Order }): ReactNode {
  const say = useText(weighingText);
  const differences = useDifferences(useDraftLines(order).filter(({ overtaken }) => overtaken?.entry));
  // An order whose hold has failed only waits for its card, and so do its weights.
  const isStillToWeigh = order.actions.includes('save_weights') || order.state === 'booked';
  if (differences.length === 0 || isStillToWeigh) return null;
  return (
    <Notice tone="bad" isResult text={[say.tooLate, ...differences].join('\n')}>
      <Button label={say.understood} look="outline" onPress={() => forgetWeights(order.id)} />
    </Notice>
  );
}
