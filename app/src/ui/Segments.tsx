import type { ReactNode } from 'react';
import { Row, useIsNarrow } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space, themedStyles } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  segments: { alignItems: 'stretch' },
  intoMargins: { marginHorizontal: -space.m },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderBottomWidth: 3,
    borderColor: colors.line,
  },
  current: { borderColor: colors.accent },
}));

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Switches between the parts of one screen. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Row
      role="tablist"
      aria-label={label}
      gap="none"
      wrap
      style={[styles.segments, isNarrow && styles.intoMargins]}
    >
      {options.map((option) => {
        const isCurrent = option.value === value;
        const color = isCurrent ? 'accent' : 'muted';
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isCurrent}
            style={[styles.segment, isCurrent && styles.current]}
            onPress={() => onChange(option.value)}
          >
            {option.count !== undefined && (
              <Text variant="figure" color={color}>
                {option.count}
              </Text>
            )}
            <Text variant="label" color={color}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}
