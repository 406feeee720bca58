import { catalogText } from '@butcher/core/locales/common/catalog';
import { checkoutText } from '@butcher/core/locales/customer/checkout';
import { LIMITS } from '@butcher/core/rules/limits';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { ChoiceChips } from '../../common/catalog/ChoiceChips';
import { EditableLine } from '../../common/catalog/EditableLine';
import { AllergenLine, ItemMarks } from '../../common/catalog/OfferDetails';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { aspectsOf, type Change, type PricedLine, type Wish } from '../basket/selection';

/** A line's choices and note, where they can only be read. */
export function LineWishes({ choices, note }: Pick<Wish, 'choices' | 'note'>): ReactNode {
  const say = useText(checkoutText);
  return (
    <>
      {choices.length > 0 && <Text variant="label">{choices.join(' · ')}</Text>}
      {note !== null && note.trim() !== '' && <Text variant="detail">{say.note(note)}</Text>}
    </>
  );
}

interface ChosenLineEditorProps {
  line: PricedLine;
  /** Those of the line's whole selection. */
  changes: readonly Change[];
  today: string;
  onChange: (wish: Partial<Wish>) => void;
}

/** A line of the basket, or one that an edit adds. */
export function ChosenLineEditor({ line, changes, today, onChange }: ChosenLineEditorProps): ReactNode {
  const { item, quantity, choices, note } = line;
  const say = useText(checkoutText);
  const { removeLine } = useText(catalogText);
  const format = useFormats();
  const [isNoting, setNoting] = useState(false);
  const hasNote = isNoting || note !== null;
  const repricing = changes.find(
    (change) => change.after.id === line.id && aspectsOf(change).includes('price'),
  );
  return (
    <EditableLine offer={item} quantity={quantity} onChange={(next) => onChange({ quantity: next })}>
      <ItemMarks item={item} today={today} />
      {repricing && <Badge tone="warn" text={say.repriced(format.unitPrice(repricing.before.terms))} />}
      <AllergenLine allergens={item.allergens} />
      <ChoiceChips choices={item.choices} value={choices} onChange={(next) => onChange({ choices: next })} />
      {hasNote && (
        <Field
          label={say.note(item.label)}
          placeholder={item.pricingMode === 'weight' ? say.noteExample : undefined}
          maxLength={LIMITS.lineNoteLength}
          autoFocus={isNoting}
          value={note ?? ''}
          onChangeText={(typed) => onChange({ note: typed })}
        />
      )}
      <Row wrap>
        {!hasNote && (
          <Button label={say.addNote} look="link" glyph={Pencil} onPress={() => setNoting(true)} />
        )}
        <Button
          // Under a note, a bare "Remove" would seem to be about the note.
          label={hasNote ? say.removeItem : removeLine}
          look="link"
          style={{ marginLeft: 'auto' }}
          onPress={() => onChange({ quantity: 0 })}
        />
      </Row>
    </EditableLine>
  );
}
