import type { Side } from '@butcher/core/contract/fields';
import type { OrderLine } from '@butcher/core/contract/order-lines';
import type { Order } from '@butcher/core/contract/orders';
import { orderText } from '@butcher/core/locales/common/order';
import { describeLinePrice, describeTerms, instructionsOf } from '@butcher/core/locales/common/order-line';
import { shopChangesOf } from '@butcher/core/rules/line-changes';
import { finalPriceOf } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { useFormats, useText, useLanguage } from '../../device/language';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { AllergenLine, BoxContents } from '../catalog/OfferDetails';
import { Amounts } from './Amounts';

function Line({ line, order }: { line: OrderLine; order: Order }): ReactNode {
  const say = useText(orderText);
  const format = useFormats();
  const language = useLanguage();
  const textWidth = useTextWidth();
  // Until the weights are confirmed they are the butcher's drafts. The till's are never confirmed.
  const isFinal = order.finalCents !== null || order.payment.method === 'till';
  // The customer did not pick these lines from the catalog, where allergens are shown.
  const isShopsChoice =
    order.kind === 'custom' || (order.customerKind === 'account' && shopChangesOf(order).length > 0);
  return (
    <Stack gap="none">
      <Row top wrap gap="s">
        <Stack basis={textWidth(150)}>
          <Text variant="strong" struck={isFinal && line.unavailable}>
            {line.label}
          </Text>
        </Stack>
        {isFinal && line.unavailable ? (
          <Badge tone="warn" text={say.unavailable} />
        ) : (
          <Text variant="strong">
            {describeLinePrice(line, (isFinal ? finalPriceOf(line) : null) ?? line.estimateCents, language)}
          </Text>
        )}
      </Row>
      {describeTerms(line, language).map((terms) => (
        <Text key={terms} variant="detail">
          {terms}
        </Text>
      ))}
      {isFinal && line.finalGrams !== null && (
        <Text variant="detail">
          {say.weighedAt(format.weight(line.finalGrams), format.euros(line.estimateCents))}
        </Text>
      )}
      <BoxContents contents={line.contents} guests={line.qty} />
      {isShopsChoice && <AllergenLine allergens={line.allergens} />}
      {instructionsOf(line, language).map((words) => (
        <Text key={words}>{words}</Text>
      ))}
    </Stack>
  );
}

/** The lines and what they come to. */
export function OrderLines({ order, side }: { order: Order; side: Side }): ReactNode {
  const say = useText(orderText);
  if (order.lines.length === 0) return null;
  return (
    <Card>
      <Ruled>
        {order.proposalNote !== null && (
          <Stack gap="none">
            <Text variant="label">{say.proposalNote}</Text>
            <Text>{order.proposalNote}</Text>
          </Stack>
        )}
        {order.lines.map((line) => (
          <Line key={line.id} line={line} order={order} />
        ))}
        <Amounts order={order} side={side} />
      </Ruled>
    </Card>
  );
}
