import type { Side } from '@butcher/core/contract/fields';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { describeCover, lineChangeText } from '@butcher/core/locales/common/line-changes';
import { describeLinePrice, describeTerms, instructionsOf } from '@butcher/core/locales/common/order-line';
import { differencesBetween } from '@butcher/core/rules/line-changes';
import type { ReactNode } from 'react';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Card, Row, Rule, Stack } from '../../ui/layout';
import { AmountRow } from '../../ui/rows';
import { Heading, Text } from '../../ui/Text';
import { AllergenLine, BoxContents } from '../catalog/OfferDetails';

function BroughtLine({ line, former }: { line: OrderLine; former: OrderLine | undefined }): ReactNode {
  const say = useText(lineChangeText);
  const format = useFormats();
  const language = useLanguage();
  return (
    <Stack gap="none">
      <Row spread wrap gap="s">
        <Text variant="strong">{line.label}</Text>
        <Text variant="strong">{describeLinePrice(line, line.estimateCents, language)}</Text>
      </Row>
      {[...describeTerms(line, language), ...instructionsOf(line, language)].map((words) => (
        <Text key={words}>{words}</Text>
      ))}
      {former && <Text>{say.formerly(format.ordered(former))}</Text>}
      <BoxContents contents={line.contents} guests={line.qty} />
      <AllergenLine allergens={line.allergens} />
      {line.alcohol && <Text variant="detail">{say.alcohol}</Text>}
    </Stack>
  );
}

/** How the lines that the shop proposes differ from the order's, and what they come to. */
export function ProposedChange({
  order,
  lines,
  side,
}: {
  order: Order;
  lines: OrderLine[];
  side: Side;
}): ReactNode {
  const say = useText(lineChangeText);
  const format = useFormats();
  const { brought, leftOut, estimateCents } = differencesBetween(order.lines, lines);
  const cover = describeCover(order, estimateCents, useLanguage());
  return (
    <Card role="group" aria-label={say.proposed[side]}>
      <Heading>{say.proposed[side]}</Heading>
      {brought.map((each) => (
        <BroughtLine key={each.line.id} {...each} />
      ))}
      {leftOut.length > 0 && (
        <Stack gap="none">
          <Text variant="label">{say.insteadOf}</Text>
          {leftOut.map((line) => (
            <Row key={line.id} spread wrap gap="s">
              <Text variant="detail">
                {line.label}, {format.ordered(line)}
              </Text>
              <Text variant="detail" struck>
                {format.euros(line.estimateCents)}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
      <Rule />
      <Stack gap="s">
        <AmountRow label={say.formerEstimate} cents={order.estimateCents} />
        <AmountRow label={say.newEstimate} cents={estimateCents} isTotal />
        {side === 'customer' && cover !== undefined && <Text variant="detail">{cover}</Text>}
      </Stack>
    </Card>
  );
}
