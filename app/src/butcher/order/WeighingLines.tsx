import type { Order } from '@butcher/core/contract/orders';
import { changingLinesText } from '@butcher/core/locales/butcher/changing-lines';
import { weighingText } from '@butcher/core/locales/butcher/weighing';
import { describeLinePrice, instructionsOf } from '@butcher/core/locales/common/order-line';
import { describeProblem } from '@butcher/core/locales/problems';
import { isSurprisingWeight } from '@butcher/core/rules/pricing';
import { isUnpriced } from '@butcher/core/rules/till';
import { unitOfTypedWeight } from '@butcher/core/rules/typed-quantities';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, useEffect, type ReactNode } from 'react';
import { BoxContents } from '../../common/catalog/OfferDetails';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Chip } from '../../ui/Choices';
import type { FieldProps } from '../../ui/Field';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { ScaleLabels } from '../scale/ScaleLabels';
import { ScannableField } from '../scanning/TypingScanner';
import { ChangeButton } from './ChangeButton';
import { useDraftLines, enterWeight, type DraftLine } from './draft-weights';
import { OvertakenEntries } from './OvertakenEntries';
import { useWeightFields } from './use-weight-fields';
import { useSendingFailure, holdBack, release } from './WeightSender';

const TYPING_PAUSE_MS = 1500;

interface WeighingProps {
  order: Order;
  /** Set once somebody has tried to confirm: an empty field is then a problem too. */
  showsMissing: boolean;
}

/** What the customer asked for at checkout, and the way to do it. */
function IfMissing({ order, label }: { order: Order; label: string }): ReactNode {
  const say = useText(changingLinesText);
  if (!order.actions.includes('change_lines')) return null;
  return (
    <Notice text={say.wishes[order.ifMissing]}>
      <ChangeButton order={order} look="outline" label={say.replace} aria-label={say.replaceNamed(label)} />
    </Notice>
  );
}

function Line({
  entry,
  order,
  showsMissing,
  field,
}: WeighingProps & { entry: DraftLine; field: Partial<FieldProps> }): ReactNode {
  const say = useText(weighingText);
  const format = useFormats();
  const language = useLanguage();
  const textWidth = useTextWidth();
  const [isTyping, setTyping] = useState(false);
  // A field that is taken away reports no blur.
  if (isTyping && entry.weighing.unavailable) setTyping(false);
  const {
    line,
    typed,
    cents,
    weighing: { finalGrams, unavailable },
  } = entry;

  // A weight goes out when its field is left, or after a pause if it looks whole.
  const looksWhole = finalGrams !== null && !isSurprisingWeight(line.grams ?? 0, finalGrams);
  useEffect(() => (isTyping ? () => release(line.id) : undefined), [isTyping, line.id]);
  useEffect(() => {
    const pause = looksWhole ? setTimeout(() => release(line.id), TYPING_PAUSE_MS) : undefined;
    return () => clearTimeout(pause);
  }, [line.id, typed, looksWhole]);

  // "0," is no weight, but it is on its way to being one.
  const problem =
    isTyping && !showsMissing
      ? undefined
      : (entry.problem ?? (showsMissing && cents === null ? { rule: 'required' as const } : undefined));
  const isWeighed = line.pricingMode === 'weight';
  const instructions = instructionsOf(line, language);
  const ordered = (
    <Text>
      <Text variant="strong">{format.ordered(line)}</Text>
      {(entry.isUnsaved || !isUnpriced(line)) && ' · '}
      {/* In the price's place, so that nothing moves under a finger when it comes and goes. */}
      {entry.isUnsaved ? (
        <Text variant="strong" color="warn">
          {say.unsaved}
        </Text>
      ) : (
        !isUnpriced(line) && format.unitPrice(line)
      )}
    </Text>
  );
  const remarks = (
    <>
      {instructions.length > 0 && <Notice tone="warn" glyph={Scissors} text={instructions.join('\n')} />}
      <OvertakenEntries lines={[entry]} />
    </>
  );
  const weightField = (
    <ScannableField
      {...field}
      label={say.weightOf(line.label)}
      hideLabel
      placeholder={say.weight}
      unit={unitOfTypedWeight(typed)}
      large
      inputMode="decimal"
      // A browser selects a moment late, which in an empty field would swallow the first digit.
      selectTextOnFocus={typed !== '' && !isTyping}
      value={typed}
      error={problem && describeProblem(problem, language)}
      onChangeText={(text) => {
        holdBack(line.id);
        enterWeight(order.id, entry, { typed: text });
      }}
      onFocus={() => {
        setTyping(true);
        // From here on the line is this person's, and a colleague's change to it is news.
        if (!entry.overtaken) enterWeight(order.id, entry, {});
      }}
      onBlur={() => setTyping(false)}
    />
  );
  const unavailableChip = (
    <Chip
      role="checkbox"
      label={say.markUnavailable}
      aria-label={say.markUnavailableNamed(line.label)}
      chosen={unavailable}
      onPress={() => enterWeight(order.id, entry, { unavailable: !unavailable })}
    />
  );

  return (
    <Stack gap="s">
      <Row spread wrap gap="s">
        <Text variant="figure" struck={unavailable}>
          {line.label}
        </Text>
        {cents !== null && (
          <Text variant={isUnpriced(line) ? 'detail' : 'figure'}>
            {describeLinePrice(line, cents, language)}
          </Text>
        )}
      </Row>
      {isWeighed ? (
        <Row wrap top gap="s">
          <Stack gap="s" basis={textWidth(230)}>
            {ordered}
            {remarks}
          </Stack>
          <Row wrap top basis={textWidth(280)}>
            <Stack basis={textWidth(140)}>{!unavailable && weightField}</Stack>
            {unavailableChip}
          </Row>
        </Row>
      ) : (
        <>
          <BoxContents contents={line.contents} guests={line.qty} />
          {remarks}
          <Row wrap>
            <Stack basis={textWidth(140)}>{ordered}</Stack>
            {unavailableChip}
          </Row>
        </>
      )}
      {unavailable && <IfMissing order={order} label={line.label} />}
    </Stack>
  );
}

export function WeighingLines({
  lines,
  fieldOf,
  ...weighing
}: WeighingProps & { lines: DraftLine[]; fieldOf: (entry: DraftLine) => Partial<FieldProps> }): ReactNode {
  return (
    <>
      <ScaleLabels
        order={weighing.order}
        lines={lines}
        onWeight={(entry, input) => {
          release(entry.line.id);
          enterWeight(weighing.order.id, entry, input);
        }}
      />
      <Card>
        <Ruled>
          {lines.map((entry) => (
            <Line key={entry.line.id} {...weighing} entry={entry} field={fieldOf(entry)} />
          ))}
        </Ruled>
      </Card>
    </>
  );
}

/** For an order whose weights are only kept: nothing confirms them here. */
export function LooseWeighing({ order }: { order: Order }): ReactNode {
  const lines = useDraftLines(order);
  const fields = useWeightFields(lines, false);
  return (
    <>
      <WeighingLines order={order} lines={lines} showsMissing={false} fieldOf={fields.propsOf} />
      <Failure lasting error={useSendingFailure(order.id)} />
    </>
  );
}
