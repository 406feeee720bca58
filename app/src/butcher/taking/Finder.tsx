import { useState, type ReactNode } from 'react';
import type { FieldProps } from '../../ui/Field';
import { Icon, type Glyph } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { useRevealed } from '../../ui/Scroller';
import { SearchField } from '../../ui/SearchField';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

const useStyles = themedStyles(({ colors }) => ({
  suggestion: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  marked: { borderColor: colors.accent, backgroundColor: colors.tint },
}));

export interface Suggestion {
  key: string;
  label: string;
  detail?: string;
  glyph?: Glyph;
  pick: () => void;
}

interface FinderProps extends FieldProps {
  value: string;
  found: Suggestion[];
  /** Comes last, and takes what was typed as it is. */
  otherwise: Omit<Suggestion, 'key'>;
  /** More may yet be found, so the return key does not settle for `otherwise`. */
  isSearching: boolean;
}

/** A search with its suggestions under it. The arrow keys mark one, and the return key takes it. */
export function Finder({ found, otherwise, isSearching, ...field }: FinderProps): ReactNode {
  const styles = useStyles();
  const { ref, onLayout } = useRevealed();
  const [mark, setMark] = useState<{ typed: string; key: string }>();
  const suggestions = field.value.trim() === '' ? [] : [...found, { ...otherwise, key: 'otherwise' }];
  const chosen = suggestions.find(({ key }) => key === mark?.key && mark.typed === field.value);
  const marked = chosen ?? (isSearching && found.length === 0 ? undefined : suggestions[0]);

  function moveMark(by: number): void {
    const next = suggestions[(marked ? suggestions.indexOf(marked) : -1) + by];
    if (next) setMark({ typed: field.value, key: next.key });
  }

  return (
    <Stack gap="xs" ref={ref} onLayout={(event) => suggestions.length > 0 && onLayout?.(event)}>
      <SearchField
        {...field}
        autoComplete="off"
        onKeyPress={(event) => {
          const { key } = event.nativeEvent;
          const isArrow = key === 'ArrowDown' || key === 'ArrowUp';
          if (isArrow) moveMark(key === 'ArrowDown' ? 1 : -1);
          // With nothing to take, a browser's return key would only drop the focus.
          if (isArrow || (key === 'Enter' && !marked)) event.preventDefault();
        }}
        onSubmitEditing={() => marked?.pick()}
      />
      {suggestions.map(({ key, label, detail, glyph, pick }) => (
        <Tappable key={key} style={[styles.suggestion, key === marked?.key && styles.marked]} onPress={pick}>
          <Row gap="s">
            {glyph && <Icon glyph={glyph} />}
            <Stack gap="none" fill>
              <Text variant="strong">{label}</Text>
              {detail !== undefined && <Text variant="detail">{detail}</Text>}
            </Stack>
          </Row>
        </Tappable>
      ))}
    </Stack>
  );
}
