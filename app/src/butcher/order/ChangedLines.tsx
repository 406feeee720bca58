import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { changingLinesText } from '@butcher/core/locales/butcher/changing-lines';
import { lineChangeText } from '@butcher/core/locales/common/line-changes';
import { withReplacement } from '@butcher/core/rules/drafted-change';
import { enteredLinesOf, type EnteredLine } from '@butcher/core/rules/entered-lines';
import { quantityOf } from '@butcher/core/rules/offers';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { LinesEditor } from '../taking/LinesEditor';

function GoneLine({ line, onPutBack }: { line: OrderLine; onPutBack: () => void }): ReactNode {
  const say = useText(changingLinesText);
  const format = useFormats();
  return (
    <Row gap="s" wrap spread>
      <Stack gap="none">
        <Text variant="strong" struck>
          {line.label}
        </Text>
        <Text variant="detail">
          {format.ordered(line)} · {format.euros(line.estimateCents)}
        </Text>
        <Badge tone="warn" text={line.unavailable ? say.missing : say.removed} />
      </Stack>
      {!line.unavailable && (
        <Button
          label={say.putBack}
          aria-label={say.putBackNamed(line.label)}
          look="quiet"
          onPress={onPutBack}
        />
      )}
    </Row>
  );
}

interface ChangedLinesProps {
  order: Order;
  gone: OrderLine[];
  entered: EnteredLine[];
  onChange: (entered: EnteredLine[]) => void;
}

/** A customer's lines while staff change them, each marked with how it differs from the order. */
export function ChangedLines({ order, gone, entered, onChange }: ChangedLinesProps): ReactNode {
  const say = useText(changingLinesText);
  const { formerly } = useText(lineChangeText);
  const format = useFormats();
  const ordered = (id: string | undefined): OrderLine | undefined =>
    order.lines.find((line) => line.id === id);

  function differenceOf({ id, isKept, quantity, replaces }: EnteredLine): string | undefined {
    const former = ordered(isKept ? id : replaces);
    if (!former) return say.added;
    if (!isKept) return say.replaces(former.label);
    return quantity === quantityOf(former) ? undefined : formerly(format.ordered(former));
  }

  /** A line is replaced by one other at most. */
  const unreplacing = (goneId: string): EnteredLine[] =>
    entered.map((line) => (line.replaces === goneId ? { ...line, replaces: undefined } : line));

  return (
    <>
      <Card>
        <Ruled>
          {gone.map((line) => (
            <GoneLine
              key={line.id}
              line={line}
              onPutBack={() => onChange([...enteredLinesOf([line]), ...unreplacing(line.id)])}
            />
          ))}
          <LinesEditor
            lines={entered}
            needsPrice
            warningOf={differenceOf}
            onChange={(edited) => onChange(withReplacement(order.lines, entered, edited))}
          />
        </Ruled>
      </Card>
      {gone.length > 0 &&
        entered
          .filter(({ id }) => !ordered(id))
          .map(({ id, offer, replaces = '' }) => (
            <Choices
              key={id}
              label={say.standsInFor(offer.label)}
              options={[
                ...gone.map((line) => ({ value: line.id, label: line.label })),
                { value: '', label: say.isAnAddition },
              ]}
              value={replaces}
              onChange={(goneId) =>
                onChange(
                  unreplacing(goneId).map((line) =>
                    line.id === id ? { ...line, replaces: goneId || undefined } : line,
                  ),
                )
              }
            />
          ))}
    </>
  );
}
