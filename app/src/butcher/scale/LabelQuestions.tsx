import type { ScaleCode } from '@butcher/core/contract/scale';
import { scaleText } from '@butcher/core/locales/butcher/scale';
import { orderText } from '@butcher/core/locales/common/order';
import { instructionsOf } from '@butcher/core/locales/common/order-line';
import { countLabel, matchCode, type ScaleLabel } from '@butcher/core/rules/scale-labels';
import type { ReactNode } from 'react';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Choices';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import type { WeighedLine } from './scanned-weights';

interface QuestionProps {
  label: ScaleLabel;
  /** Shown first. */
  warning: ReactNode;
  onClose: () => void;
}

function QuestionSheet({
  title,
  label,
  warning,
  onClose,
  children,
}: QuestionProps & { title: string; children: ReactNode }): ReactNode {
  const say = useText(scaleText);
  const { euros, weight } = useFormats();
  return (
    <Sheet title={title} onClose={onClose}>
      {warning}
      <Text variant="figure">
        {say.whichLine.label(label.code, (label.isPrice ? euros : weight)(label.value))}
      </Text>
      <Stack>
        {children}
        <Button label={say.ignore} look="quiet" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}

export function WhichLine({
  lines,
  codes,
  onChoose,
  ...question
}: QuestionProps & {
  lines: readonly WeighedLine[];
  codes: ScaleCode[];
  onChoose: (lineId: string) => void;
}): ReactNode {
  const say = useText(scaleText).whichLine;
  const { unavailable } = useText(orderText);
  const format = useFormats();
  const language = useLanguage();
  const { matching, names } = matchCode(question.label.code, lines, codes);
  const products = names.join(', ');
  const detailOf = ({ line, weighing }: WeighedLine): string =>
    [
      format.ordered(line),
      instructionsOf(line, language),
      weighing.finalGrams === null ? [] : say.weighed(format.weight(weighing.finalGrams)),
      weighing.unavailable ? unavailable : [],
    ]
      .flat()
      .join(' · ');
  return (
    <QuestionSheet title={say.title} {...question}>
      {names.length === 0 && <Text>{say.unknown}</Text>}
      {names.length > 0 && matching.length === 0 && <Notice tone="warn" text={say.elsewhere(products)} />}
      {matching.length > 1 && names.length === 1 && <Text>{say.repeated(products)}</Text>}
      {matching.length > 0 && names.length > 1 && <Text>{say.shared(products)}</Text>}
      {[...new Set([...matching, ...lines])].map((entry) => (
        <Chip
          key={entry.line.id}
          label={entry.line.label}
          detail={detailOf(entry)}
          onPress={() => onChoose(entry.line.id)}
        />
      ))}
    </QuestionSheet>
  );
}

type CountProps = QuestionProps & { entry: WeighedLine; onCount: (how: 'add' | 'replace') => void };

export function SameLabel({ entry: { line }, onCount, ...question }: CountProps): ReactNode {
  const say = useText(scaleText).twice;
  const weight = useFormats().weight(countLabel(question.label, line).grams);
  return (
    <QuestionSheet title={say.title} {...question}>
      <Text>{say.text(line.label, weight)}</Text>
      <Button label={say.add} look="outline" onPress={() => onCount('add')} />
    </QuestionSheet>
  );
}

export function TypedWeight({ entry: { line, weighing }, onCount, ...question }: CountProps): ReactNode {
  const say = useText(scaleText).typed;
  const { weight } = useFormats();
  const typed = weighing.finalGrams ?? 0;
  const scanned = countLabel(question.label, line).grams;
  return (
    <QuestionSheet title={say.title} {...question}>
      <Text>{say.text(line.label, weight(typed))}</Text>
      <Button label={say.replace(weight(scanned))} onPress={() => onCount('replace')} />
      <Button
        label={say.add(weight(scanned), weight(typed + scanned))}
        look="outline"
        onPress={() => onCount('add')}
      />
    </QuestionSheet>
  );
}
