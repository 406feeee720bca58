import { enteredLinesText } from '@butcher/core/locales/butcher/entered-lines';
import { catalogText } from '@butcher/core/locales/common/catalog';
import { instructionsOf } from '@butcher/core/locales/common/order-line';
import { tillText } from '@butcher/core/locales/common/till';
import type { EnteredLine } from '@butcher/core/rules/entered-lines';
import { LIMITS } from '@butcher/core/rules/limits';
import { itemIdOf } from '@butcher/core/rules/offers';
import { priceLine } from '@butcher/core/rules/pricing';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useLanguage, useText } from '../../device/language';
import { IconButton } from '../../ui/Button';
import type { FieldHandle, FieldProps } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Row, Ruled, Stack } from '../../ui/layout';
import { Badge } from '../../ui/Notice';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { LineSheet } from './LineSheet';
import { ProductSearch } from './ProductSearch';

const styles = StyleSheet.create({ line: { flex: 1, paddingVertical: space.s } });

interface LineRowProps {
  line: EnteredLine;
  warning: string | undefined;
  onEdit: () => void;
  onRemove: () => void;
}

function LineRow({ line, warning, onEdit, onRemove }: LineRowProps): ReactNode {
  const language = useLanguage();
  const format = useFormats();
  const priced = { ...line.offer, ...priceLine(line.offer, line.quantity) };
  const details = [...(itemIdOf(priced) ? [format.ordered(priced)] : []), ...instructionsOf(line, language)];
  return (
    <Row gap="none" role="group" aria-label={priced.label}>
      <Tappable style={styles.line} onPress={onEdit}>
        <Row gap="s">
          <Stack gap="none" fill>
            <Text variant="strong">{priced.label}</Text>
            {details.length > 0 && <Text>{details.join(' · ')}</Text>}
            {warning !== undefined && <Badge tone="warn" text={warning} />}
          </Stack>
          <Text variant="detail">
            {priced.priceCents > 0 ? format.euros(priced.estimateCents) : tillText[language].unpriced}
          </Text>
          <Icon glyph={Pencil} size={18} />
        </Row>
      </Tappable>
      <IconButton
        label={catalogText[language].remove(priced.label)}
        glyph={Trash}
        color="muted"
        onPress={onRemove}
      />
    </Row>
  );
}

export interface LinesEditorHandle {
  focusSearch: () => void;
}

interface LinesEditorProps {
  ref?: Ref<LinesEditorHandle>;
  lines: EnteredLine[];
  onChange: (lines: EnteredLine[]) => void;
  /** As for `LineSheet`. */
  needsPrice?: boolean;
  warningOf?: (line: EnteredLine) => string | undefined;
  search?: Pick<FieldProps, 'value' | 'onChangeText' | 'error'>;
}

/** An order's lines, and the search that adds the next one. */
export function LinesEditor({
  ref,
  lines,
  onChange,
  needsPrice,
  warningOf,
  search,
}: LinesEditorProps): ReactNode {
  const say = useText(enteredLinesText);
  const [picked, setPicked] = useState<EnteredLine>();
  const [edited, setEdited] = useState<{ line: EnteredLine; onDone: (line: EnteredLine) => void }>();
  const [lastAddedId, setLastAddedId] = useState<string>();

  const searchField = useRef<FieldHandle>(null);
  useImperativeHandle(ref, () => ({ focusSearch: () => searchField.current?.focus() }), []);
  useEffect(() => {
    if (lastAddedId) searchField.current?.focus();
  }, [lastAddedId]);

  function add(line: EnteredLine): void {
    onChange([...lines, line]);
    setLastAddedId(line.id);
  }

  /** The edit is to the lines as they were when the sheet hid them, so a change made behind it shows as one. */
  function edit(line: EnteredLine): void {
    setEdited({ line, onDone: (done) => onChange(lines.map((each) => (each === line ? done : each))) });
  }

  return (
    <Stack gap="s">
      {lines.length > 0 && (
        <Stack gap="none">
          <Ruled>
            {lines.map((line) => (
              <LineRow
                key={line.id}
                line={line}
                warning={warningOf?.(line)}
                onEdit={() => edit(line)}
                onRemove={() => onChange(lines.filter((each) => each !== line))}
              />
            ))}
          </Ruled>
        </Stack>
      )}
      {lines.length < LIMITS.basketLines ? (
        <ProductSearch {...search} ref={searchField} onPick={setPicked} />
      ) : (
        <Text variant="detail">{say.full(LIMITS.basketLines)}</Text>
      )}
      {picked && (
        <LineSheet
          line={picked}
          isNew
          needsPrice={needsPrice}
          onDone={add}
          onClose={() => setPicked(undefined)}
        />
      )}
      {edited && <LineSheet {...edited} needsPrice={needsPrice} onClose={() => setEdited(undefined)} />}
    </Stack>
  );
}
