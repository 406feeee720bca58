import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../api/connection';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { radius, space, themedStyles, useTheme, type Color } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  main: { minHeight: 56, backgroundColor: colors.accent },
  outline: { borderWidth: 1.5, borderColor: colors.accent },
  quiet: { paddingHorizontal: space.s },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  danger: { paddingHorizontal: space.s },
  iconOnly: { alignItems: 'center', borderRadius: radius.round },
}));

const INKS = {
  main: 'onAccent',
  outline: 'accent',
  quiet: 'accent',
  link: 'accent',
  danger: 'bad',
} satisfies Record<string, Color>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  /** A screen has one `main` button. */
  look?: keyof typeof INKS;
  glyph?: Glyph;
  busy?: boolean;
  /** It changes something on the server, so it is disabled offline. */
  writes?: boolean;
}

export function Button({
  label,
  look = 'main',
  glyph,
  busy = false,
  writes = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCutOff = useIsOnline((isOnline) => writes && !isOnline);
  return (
    <Tappable
      aria-busy={busy}
      disabled={busy || isCutOff || disabled}
      style={[styles.base, styles[look], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INKS[look]]} />
      ) : (
        glyph && <Icon glyph={glyph} color={INKS[look]} />
      )}
      <Text variant="strong" color={INKS[look]} centered={look !== 'link'}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  label,
  glyph,
  color,
  style,
  ...props
}: TappableProps & { label: string; glyph: Glyph; color?: Color }): ReactNode {
  return (
    <Tappable aria-label={label} style={[useStyles().iconOnly, style]} {...props}>
      <Icon glyph={glyph} color={color} size={26} />
    </Tappable>
  );
}
