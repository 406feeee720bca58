import type { Offer } from '@butcher/core/contract/order-lines';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { priceLine } from '@butcher/core/rules/pricing';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { BoxContents } from './OfferDetails';
import { Stepper } from './Stepper';

interface EditableLineProps {
  offer: Offer;
  quantity: number;
  /** The options that were chosen. To let them be changed, give `ChoiceChips` as a child instead. */
  choices?: readonly string[];
  onChange: (quantity: number) => void;
  children?: ReactNode;
}

/** A line of a basket, a proposal or an edit: what it is, what it comes to, and its stepper. */
export function EditableLine({
  offer,
  quantity,
  choices = [],
  onChange,
  children,
}: EditableLineProps): ReactNode {
  const say = useText(catalogText);
  const format = useFormats();
  return (
    <Stack gap="xs" role="group" aria-label={offer.label}>
      <Text variant="strong" struck={quantity === 0}>
        {offer.label}
      </Text>
      {choices.length > 0 && <Text variant="label">{choices.join(', ')}</Text>}
      <Text variant="detail">
        {format.unitPrice(offer)}
        {offer.pieceGrams !== null && ` · ${say.pieceOf(format.weight(offer.pieceGrams))}`}
      </Text>
      {quantity > 0 && <BoxContents contents={offer.contents} guests={quantity} />}
      <Row wrap>
        <Text variant="strong">{format.euros(priceLine(offer, quantity).estimateCents)}</Text>
        <Stepper offer={offer} quantity={quantity} onChange={onChange} />
      </Row>
      {children}
    </Stack>
  );
}
