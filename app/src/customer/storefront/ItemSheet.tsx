import { describePrice, storefrontText } from '@butcher/core/locales/customer/storefront';
import { drawingOf } from '@butcher/core/look/drawings';
import { canStillBeOrdered } from '@butcher/core/rules/availability';
import type { Item } from '@butcher/core/rules/items';
import { LIMITS } from '@butcher/core/rules/limits';
import { familyBeside, measureOf } from '@butcher/core/rules/offers';
import { priceLine } from '@butcher/core/rules/pricing';
import { useState, type ReactNode } from 'react';
import { ChoiceChips } from '../../common/catalog/ChoiceChips';
import { AllergenLine, ItemMarks } from '../../common/catalog/OfferDetails';
import { Stepper } from '../../common/catalog/Stepper';
import { useFormats, useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { amendLine, useBasket } from '../basket/basket';
import { findLine, followItem, type ChosenLine, type Wish } from '../basket/selection';
import { Contents } from './ItemRow';
import type { Addition } from './use-adding';

function Presentation({ item, today }: { item: Item; today: string }): ReactNode {
  const say = useText(storefrontText);
  const { price, detail } = describePrice(item, 0, useLanguage());
  return (
    <>
      <Picture
        banner
        photoUrl={item.photoUrl}
        drawing={drawingOf(item)}
        size={item.photoUrl === null ? 112 : 240}
      />
      <Stack gap="xs">
        <Text variant="strong">{[familyBeside(item), price, detail].filter(Boolean).join(' · ')}</Text>
        {item.description !== null && <Text>{item.description}</Text>}
        {item.origin !== null && <Text variant="detail">{say.origin(item.origin)}</Text>}
        <AllergenLine allergens={item.allergens} />
        <ItemMarks item={item} today={today} />
      </Stack>
    </>
  );
}

const wishOf = ({ quantity, choices, note }: ChosenLine): Wish => ({ quantity, choices, note });

interface ItemSheetProps {
  item: Item;
  /** The basket's line to change. By default, the item's first. */
  lineId?: string;
  today: string;
  /** Why the shop can take no order, if it cannot. */
  refusal: string | null;
  onAdd: (addition: Addition) => void;
  onClose: () => void;
}

/** All about one product. Nothing reaches the basket until the button at the bottom is pressed. */
export function ItemSheet({ item, lineId, today, refusal, onAdd, onClose }: ItemSheetProps): ReactNode {
  const say = useText(storefrontText);
  const format = useFormats();
  const lines = useBasket((basket) => basket.lines);
  const opened = lines.find((each) => (lineId ? each.id === lineId : each.itemId === item.id));
  const [wish, setWish] = useState<Wish>(() =>
    opened ? wishOf(opened) : { quantity: item.usualQuantity, choices: [], note: null },
  );
  const [seen, setSeen] = useState(item);
  if (seen !== item) {
    setSeen(item);
    setWish(followItem(wish, seen, item));
  }
  const lineWith = (choices: string[]): ChosenLine | undefined =>
    findLine(opened ? [opened, ...lines] : lines, item.id, choices);
  const alike = lineWith(wish.choices);
  const line = alike ?? opened;
  const typedNote = wish.note?.trim() ?? '';
  const hasNewNote = typedNote !== '' && typedNote !== line?.note?.trim();

  /** Choices that another line has already turn the sheet to that line, so that it is not overwritten unseen. */
  function choose(choices: string[]): void {
    const twin = lineWith(choices);
    const base = twin && twin !== line ? { ...wishOf(twin), ...(hasNewNote && { note: wish.note }) } : wish;
    setWish({ ...base, choices });
  }

  function save(into: ChosenLine | undefined): void {
    const saved = { ...wish, note: typedNote || null };
    onClose();
    if (into) amendLine(into.id, saved);
    else onAdd({ item, ...saved });
  }

  if (!line && (refusal !== null || !canStillBeOrdered(item)))
    return (
      <Sheet
        title={item.label}
        onClose={onClose}
        footer={refusal !== null && <Notice tone="warn" text={refusal} />}
      >
        <Presentation item={item} today={today} />
        <Contents item={item} guests={item.usualQuantity} />
      </Sheet>
    );

  const changeLabel = wish.quantity > 0 ? say.updateBasket : say.removeFromBasket;
  return (
    <Sheet
      title={item.label}
      onClose={onClose}
      unsaved={hasNewNote}
      footer={
        <>
          {line && (
            <Text variant="detail">
              {say.alreadyInBasket(
                [format.quantity(measureOf(item), line.quantity), ...line.choices].join(', '),
              )}
            </Text>
          )}
          <Row wrap gap="s">
            <Text variant="figure">{format.euros(priceLine(item, wish.quantity).estimateCents)}</Text>
            <Stepper
              offer={item}
              quantity={wish.quantity}
              removable={line !== undefined}
              onChange={(quantity) => setWish({ ...wish, quantity })}
            />
          </Row>
          {line && !alike && wish.quantity > 0 && (
            <Button label={say.addAsWell} look="outline" onPress={() => save(undefined)} />
          )}
          <Button label={line ? changeLabel : say.addToBasket} onPress={() => save(line)} />
        </>
      }
    >
      <Presentation item={item} today={today} />
      <Contents item={item} guests={wish.quantity || item.usualQuantity} />
      <ChoiceChips choices={item.choices} value={wish.choices} onChange={choose} />
      <Field
        label={say.note}
        maxLength={LIMITS.lineNoteLength}
        value={wish.note ?? ''}
        onChangeText={(note) => setWish({ ...wish, note })}
      />
    </Sheet>
  );
}
