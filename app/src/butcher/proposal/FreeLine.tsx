import type { Offer } from '@butcher/core/contract/order-lines';
import { proposalText } from '@butcher/core/locales/butcher/proposal';
import { catalogText } from '@butcher/core/locales/common/catalog';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AllergenLine } from '../../common/catalog/OfferDetails';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface FreeLineProps {
  offer: Offer;
  onEdit: () => void;
  onRemove: () => void;
}

/** A line that is not from the catalog has one price for the whole of it, and so no quantity. */
export function FreeLine({ offer, onEdit, onRemove }: FreeLineProps): ReactNode {
  const { editLine } = useText(proposalText);
  const { removeLine, remove } = useText(catalogText);
  const format = useFormats();
  return (
    <Stack gap="xs" role="group" aria-label={offer.label}>
      <Text variant="strong">{offer.label}</Text>
      <AllergenLine allergens={offer.allergens} />
      <Text variant="strong">{format.euros(offer.priceCents)}</Text>
      <Row wrap>
        <Button label={editLine} look="link" glyph={Pencil} onPress={onEdit} />
        <Button
          label={removeLine}
          aria-label={remove(offer.label)}
          look="link"
          glyph={Trash}
          style={{ marginLeft: 'auto' }}
          onPress={onRemove}
        />
      </Row>
    </Stack>
  );
}
