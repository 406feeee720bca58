import { BasketLine } from '@butcher/core/contract/order-lines';
import { enteredLinesText } from '@butcher/core/locales/butcher/entered-lines';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { isSameValue } from '@butcher/core/rules/edits';
import { itemFor, onOtherTerms, type EnteredLine } from '@butcher/core/rules/entered-lines';
import { LIMITS } from '@butcher/core/rules/limits';
import { itemIdOf, measureOf, offerOfFreeLine } from '@butcher/core/rules/offers';
import { priceLine } from '@butcher/core/rules/pricing';
import { parseQuantity } from '@butcher/core/rules/typed-quantities';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { ChoiceChips } from '../../common/catalog/ChoiceChips';
import { useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/Sheet';
import { FreeLineSheet } from '../proposal/FreeLineSheet';
import { useItems } from './use-items';

interface LineSheetProps {
  line: EnteredLine;
  /** It is not in the list yet. */
  isNew?: boolean;
  /** For a customer's own order: a free line has a price and states its allergens, and their notes stay theirs. */
  needsPrice?: boolean;
  onDone: (line: EnteredLine) => void;
  /** Also called after `onDone`. */
  onClose: () => void;
}

const TypedItemLine = v.object({ quantity: v.string(), note: BasketLine.entries.note });

function ItemLineSheet({ line, isNew, needsPrice, onDone, onClose }: LineSheetProps): ReactNode {
  const say = useText(enteredLinesText);
  const { measures } = useText(catalogText);
  const format = useFormats();
  const item = itemFor(line.offer, useItems(useWorkplace().shopId).items ?? []);
  const measure = measureOf(line.offer);
  const isWeight = measure === 'grams';
  const [choices, setChoices] = useState(line.choices);
  const { control, submit, setError } = useSchemaForm(TypedItemLine, {
    quantity: isWeight ? format.weight(line.quantity) : String(line.quantity),
    note: line.note ?? '',
  });

  const parsed = parseQuantity(useWatch({ control, name: 'quantity' }), measure);
  const quantity = 'value' in parsed ? parsed.value : 0;
  const chosen =
    item && !isSameValue(choices, line.choices) ? { ...onOtherTerms(line, item), choices } : line;
  const priced = { ...chosen.offer, ...priceLine(chosen.offer, quantity) };
  const reading = quantity > 0 ? [format.ordered(priced), format.euros(priced.estimateCents)] : [];

  const refuse = (message: string): void => setError('quantity', { message }, { shouldFocus: true });

  const finish = submit(({ note }) => {
    const most = isWeight ? LIMITS.grams : LIMITS.piecesByStaff;
    if (quantity === 0) return refuse(isWeight ? say.notAWeight : say.notACount);
    if (quantity > most) return refuse(say.atMost(format.quantity(measure, most)));
    onDone({ ...chosen, quantity, note });
    onClose();
  });

  return (
    <Sheet
      title={line.offer.label}
      onClose={onClose}
      footer={<Button label={isNew ? say.add : say.save} onPress={finish} />}
    >
      <FormField
        control={control}
        name="quantity"
        label={measures[measure]}
        hint={[format.unitPrice(priced), ...reading].join(' · ')}
        inputMode={isWeight ? 'decimal' : 'numeric'}
        autoComplete="off"
        large
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onSubmitEditing={finish}
      />
      {item && <ChoiceChips choices={item.choices} value={choices} onChange={setChoices} />}
      {!(needsPrice && chosen.isKept) && (
        <FormField control={control} name="note" label={say.note} onSubmitEditing={finish} />
      )}
    </Sheet>
  );
}

/** Edits one line: the quantity, choices and note of an item, or the words and price of a free line. */
export function LineSheet(props: LineSheetProps): ReactNode {
  const say = useText(enteredLinesText);
  const { line, isNew, needsPrice, onDone, onClose } = props;
  if (itemIdOf(line.offer)) return <ItemLineSheet {...props} />;
  return (
    <FreeLineSheet
      offer={line.offer}
      needsPrice={needsPrice}
      // A new one's words were typed in the search, which is empty again.
      unsaved={isNew}
      words={{
        title: say.freeLine,
        label: say.label,
        price: needsPrice ? say.price : say.optionalPrice,
        done: isNew ? say.add : say.save,
      }}
      onDone={(offer) =>
        onDone(isSameValue(offer, offerOfFreeLine(line.offer)) ? line : onOtherTerms(line, offer))
      }
      onClose={onClose}
    />
  );
}
