import type { Offer } from '@butcher/core/contract/order-lines';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { repeatingSteps, stepsFrom, type Item } from '@butcher/core/rules/items';
import { measureOf } from '@butcher/core/rules/offers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { IconButton } from '../../ui/Button';
import { noteCorrection } from '../../ui/failure-causes';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { QuantitySheet } from './QuantitySheet';

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    marginLeft: 'auto',
    maxWidth: '100%',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  filled: { backgroundColor: colors.tint },
  quantity: { flexShrink: 1, minWidth: 72 },
  underlined: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  more: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.m },
}));

interface StepperProps {
  offer: Offer | Item;
  /** Zero when none is chosen. */
  quantity: number;
  /** False where there is no line yet to remove. */
  removable?: boolean;
  onChange: (quantity: number) => void;
  /** For a screen that shows the `QuantitySheet` itself, so that it outlives this stepper. */
  onChoose?: () => void;
}

/** Counts pieces, grams or guests within the offer's range. Below the least, the line goes. */
export function Stepper({ offer, quantity, removable = true, onChange, onChoose }: StepperProps): ReactNode {
  const styles = useStyles();
  const say = useText(catalogText);
  const format = useFormats();
  const { label, maxQuantity } = offer;
  const [isChoosing, setChoosing] = useState(false);
  const shown = format.quantity(measureOf(offer), quantity);
  const { less, more } = stepsFrom(offer, quantity);
  const repeats = repeatingSteps(offer, quantity);
  const removes = less === 0 && removable;

  function step(next: number): void {
    noteCorrection();
    onChange(next);
  }

  return (
    <Row gap="none" style={[styles.frame, quantity > 0 && styles.filled]}>
      {quantity > 0 && (
        <>
          <IconButton
            label={removes ? say.remove(label) : say.less(label)}
            glyph={removes ? Trash : Minus}
            repeats={repeats.less}
            disabled={less === 0 && !removable}
            onPress={() => step(less)}
          />
          <Tappable
            aria-label={`${label}, ${shown}`}
            style={styles.quantity}
            onPress={onChoose ?? (() => setChoosing(true))}
          >
            <Text variant="strong" centered aria-live="polite" style={styles.underlined}>
              {shown}
            </Text>
          </Tappable>
          {isChoosing && (
            <QuantitySheet
              offer={offer}
              quantity={quantity}
              removable={removable}
              onChange={onChange}
              onClose={() => setChoosing(false)}
            />
          )}
        </>
      )}
      {/* "Add" and "+" are one button, so that neither a thumb nor the keyboard's focus has to move. */}
      <Tappable
        aria-label={quantity > 0 ? say.more(label) : say.addNamed(label)}
        disabled={quantity >= maxQuantity}
        repeats={repeats.more}
        style={styles.more}
        onPress={() => step(more)}
      >
        {quantity === 0 && (
          <Text variant="strong" color="accent">
            {say.add}
          </Text>
        )}
        <Icon glyph={Plus} size={24} />
      </Tappable>
    </Row>
  );
}
