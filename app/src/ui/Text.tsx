import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme, type Color } from './theme';
import { SERIF, textSize } from './typeface';

const sized = (points: number, leading: number): { fontSize: number; lineHeight: number } => ({
  fontSize: textSize(points),
  lineHeight: textSize(leading),
});

const variants = StyleSheet.create({
  title: { ...sized(26, 32), fontFamily: SERIF },
  heading: { ...sized(21, 27), fontFamily: SERIF },
  body: sized(17, 24),
  strong: { ...sized(17, 24), fontWeight: '600' },
  detail: sized(16, 22),
  label: { ...sized(16, 22), fontWeight: '600' },
  figure: { ...sized(22, 28), fontWeight: '700' },
  // Already as wide as a small phone, so it does not grow with the text size.
  code: { fontSize: 56, lineHeight: 66, fontWeight: '700', letterSpacing: 2 },
});

const styles = StyleSheet.create({
  base: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof variants;
  color?: Color;
  centered?: boolean;
  struck?: boolean;
}

export function Text({ variant = 'body', color, centered, struck, style, ...props }: TextProps): ReactNode {
  const ink = useTheme().colors[color ?? (variant === 'detail' ? 'muted' : 'ink')];
  return (
    <NativeText
      allowFontScaling={variant !== 'code'}
      style={[
        styles.base,
        variants[variant],
        { color: ink },
        centered && styles.centered,
        struck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}

/** Level 1 is the screen's title, which `Screen` writes. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
