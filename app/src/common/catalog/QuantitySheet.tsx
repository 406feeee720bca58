import type { Offer } from '@butcher/core/contract/order-lines';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { allowsQuantity, measureOf } from '@butcher/core/rules/offers';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Sheet } from '../../ui/Sheet';

const USUAL_GRAMS = [100, 200, 250, 300, 400, 500, 600, 750, 1000, 1200, 1500, 2000, 3000, 5000, 10_000];
const USUAL_COUNTS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 24, 30, 40, 50];

interface QuantitySheetProps {
  offer: Offer;
  quantity: number;
  removable: boolean;
  onChange: (quantity: number) => void;
  onClose: () => void;
}

/** Two kilograms would be forty taps on the stepper. */
export function QuantitySheet({
  offer,
  quantity,
  removable,
  onChange,
  onClose,
}: QuantitySheetProps): ReactNode {
  const say = useText(catalogText);
  const format = useFormats();
  const measure = measureOf(offer);
  const options = (measure === 'grams' ? USUAL_GRAMS : USUAL_COUNTS)
    .filter((value) => allowsQuantity(offer, value))
    .map((value) => ({ value, label: measure === 'grams' ? format.weight(value) : String(value) }));

  function choose(chosen: number): void {
    onClose();
    onChange(chosen);
  }

  return (
    <Sheet title={offer.label} onClose={onClose}>
      <Choices
        label={say.measures[measure]}
        columns={3}
        options={options}
        value={quantity}
        onChange={choose}
      />
      {removable && <Button label={say.removeLine} look="danger" onPress={() => choose(0)} />}
    </Sheet>
  );
}
