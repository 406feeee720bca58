import { counterText } from '@butcher/core/locales/butcher/counter';
import { orderText } from '@butcher/core/locales/common/order';
import { describeProblem } from '@butcher/core/locales/problems';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { BoxContents } from '../../common/catalog/OfferDetails';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Chip } from '../../ui/Choices';
import { Field, type FieldProps } from '../../ui/Field';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import type { DraftWeights, DraftLine } from './use-draft-weights';

interface WeighingProps {
  weights: DraftWeights;
  /** Set once somebody has tried to confirm: an empty field is then a problem too. */
  showsMissing: boolean;
}

function Line({
  entry,
  weights,
  showsMissing,
  field,
}: WeighingProps & { entry: DraftLine; field: Partial<FieldProps> }): ReactNode {
  const say = useText(counterText);
  const { quoted } = useText(orderText);
  const format = useFormats();
  const language = useLanguage();
  const textWidth = useTextWidth();
  const [isTyping, setTyping] = useState(false);
  const {
    line,
    cents,
    weighing: { unavailable },
  } = entry;
  // "0," is no weight, but it is on its way to being one.
  const problem =
    isTyping && !showsMissing
      ? undefined
      : (entry.problem ?? (showsMissing && cents === null ? { rule: 'required' as const } : undefined));
  const isWeighed = line.pricingMode === 'weight';
  const ordered = (
    <Text>
      <Text variant="strong">{format.ordered(line)}</Text> · {format.unitPrice(line)}
    </Text>
  );

  return (
    <Stack gap="s">
      <Row spread wrap gap="s">
        <Text variant="figure" struck={unavailable}>
          {line.label}
        </Text>
        {cents !== null && <Text variant="figure">{format.euros(cents)}</Text>}
      </Row>
      {isWeighed && ordered}
      <BoxContents contents={line.contents} guests={line.qty} />
      {line.note !== null && <Notice tone="warn" glyph={Scissors} text={quoted(line.note)} />}
      {entry.isOvertaken && <Notice tone="bad" text={say.overtaken} />}
      <Row wrap top={isWeighed}>
        <Stack basis={textWidth(140)}>
          {!isWeighed && ordered}
          {isWeighed && !unavailable && (
            <Field
              {...field}
              label={say.weightOf(line.label)}
              hideLabel
              placeholder={say.weight}
              unit={/^\d{0,2}[.,]/.test(entry.typed) ? 'kg' : 'g'}
              large
              inputMode="decimal"
              // A browser selects a moment late, which in an empty field would swallow the first digit.
              selectTextOnFocus={entry.typed !== '' && !isTyping}
              value={entry.typed}
              error={problem && describeProblem(problem, language)}
              onChangeText={(typed) => weights.type(entry, typed)}
              onFocus={() => setTyping(true)}
              onBlur={() => {
                setTyping(false);
                weights.save(entry);
              }}
            />
          )}
        </Stack>
        <Chip
          role="checkbox"
          label={say.markUnavailable}
          aria-label={say.markUnavailableNamed(line.label)}
          chosen={unavailable}
          onPress={() => weights.save(entry, !unavailable)}
        />
      </Row>
    </Stack>
  );
}

export function WeighingLines({
  fieldOf,
  ...weighing
}: WeighingProps & { fieldOf: (entry: DraftLine) => Partial<FieldProps> }): ReactNode {
  return (
    <Card>
      <Ruled>
        {weighing.weights.lines.map((entry) => (
          <Line key={entry.line.id} {...weighing} entry={entry} field={fieldOf(entry)} />
        ))}
      </Ruled>
    </Card>
  );
}
