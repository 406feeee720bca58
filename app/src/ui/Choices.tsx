import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  grid: { alignItems: 'stretch', marginHorizontal: -space.xs, marginBottom: -space.s },
  cell: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.xs },
  inCell: { flexGrow: 1, marginBottom: space.s },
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
  const styles = useStyles();
  const cell = [styles.cell, columns !== undefined && ({ minWidth: `${99.9 / columns}%` } as const)];
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row role="radiogroup" aria-label={label} gap="none" wrap style={styles.grid}>
        {options.map(({ value: each, ...option }) => (
          <View key={each} style={cell}>
            <Chip {...option} chosen={each === value} onPress={() => onChange(each)} style={styles.inCell} />
          </View>
        ))}
        {/* Empty cells keep a short last line from stretching. */}
        {Array.from({ length: (columns ?? 1) - 1 }, (_, index) => (
          <View key={index} style={cell} />
        ))}
      </Row>
    </Stack>
  );
}
