import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme, type Color } from './theme';
import { SERIF, textSize } from './typeface';

const sized = (
  points: number,
  leading: number,
  mostGrowth?: number,
): { fontSize: number; lineHeight: number } => ({
  fontSize: textSize(points, mostGrowth),
  lineHeight: textSize(leading, mostGrowth),
});

/** As on both platforms, what is large already grows less, or one long word would outgrow a phone. */
const MOST_GROWTH: Partial<Record<string, number>> = {
  title: 1.5,
  heading: 1.7,
  tabTitle: 1.3,
  barTitle: 1.3,
  figure: 1.7,
  code: 1,
};

const variants = StyleSheet.create({
  title: { ...sized(26, 32, MOST_GROWTH.title), fontFamily: SERIF },
  heading: { ...sized(21, 27, MOST_GROWTH.heading), fontFamily: SERIF },
  tabTitle: { ...sized(26, 32, MOST_GROWTH.tabTitle), fontFamily: SERIF },
  barTitle: { ...sized(21, 27, MOST_GROWTH.barTitle), fontFamily: SERIF },
  body: sized(17, 24),
  strong: { ...sized(17, 24), fontWeight: '600' },
  detail: sized(16, 22),
  label: { ...sized(16, 22), fontWeight: '600' },
  figure: { ...sized(22, 28, MOST_GROWTH.figure), fontWeight: '700' },
  code: { ...sized(56, 66, MOST_GROWTH.code), fontWeight: '700', letterSpacing: 2 },
});

const styles = StyleSheet.create({
  base: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
  fixedSize: { fontSize: 16, lineHeight: 22 },
});

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof variants;
  color?: Color;
  centered?: boolean;
  struck?: boolean;
  /** For a small label that has no room to follow the person's text size. */
  fixedSize?: boolean;
}

export function Text({
  variant = 'body',
  color,
  centered,
  struck,
  fixedSize,
  style,
  ...props
}: TextProps): ReactNode {
  const ink = useTheme().colors[color ?? (variant === 'detail' ? 'muted' : 'ink')];
  return (
    <NativeText
      allowFontScaling={!fixedSize}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      style={[
        styles.base,
        variants[variant],
        { color: ink },
        centered && styles.centered,
        struck && styles.struck,
        fixedSize && styles.fixedSize,
        style,
      ]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}

/** Lets a browser put the focus on the title without making it a stop for Tab. */
const FOCUS_TARGET: object = { tabIndex: -1 };

export function ScreenTitle(props: TextProps): ReactNode {
  return <Heading level={1} {...FOCUS_TARGET} {...props} />;
}
