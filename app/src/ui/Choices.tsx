import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  unavailable: { borderColor: colors.line, backgroundColor: colors.line },
}));

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  detail?: string;
  /** Leave it out for a chip that acts instead of being chosen. */
  chosen?: boolean;
}

export function Chip({ label, detail, chosen, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, props.disabled && !chosen && styles.unavailable, style]}
      {...props}
    >
      <Text variant="label" color={chosen ? 'onAccent' : 'ink'} centered>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" color={chosen ? 'onAccent' : 'muted'} centered>
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

interface ChoicesProps<Value> {
  label: string;
  /** For choices that explain themselves. A screen reader still gets the label. */
  hideLabel?: boolean;
  options: readonly { value: Value; label: string; detail?: string; disabled?: boolean }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Lays the chips out as a grid. Large text gets fewer to a line. */
  columns?: number;
}

/** One choice among a few, all in sight. */
export function Choices<Value extends string | number>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  columns,
}: ChoicesProps<Value>): ReactNode {
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row role="radiogroup" aria-label={label} gap="s" wrap style={{ alignItems: 'stretch' }}>
        {options.map(({ value: each, ...option }) => (
          <Chip
            key={each}
            {...option}
            chosen={each === value}
            onPress={() => onChange(each)}
            style={columns ? { minWidth: `${(100 - 3 * (columns - 1)) / columns}%` } : { flexGrow: 1 }}
          />
        ))}
      </Row>
    </Stack>
  );
}
