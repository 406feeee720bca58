import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, themedStyles } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.card },
}));

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since the platform's own is too small a target. */
export function Toggle({ label, detail, value, onChange, disabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <Row>
        <Stack gap="none" fill>
          <Text variant="strong">{label}</Text>
          {detail !== undefined && <Text variant="detail">{detail}</Text>}
        </Stack>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Tappable>
  );
}
