import { dark, light } from '@butcher/core/look/values';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export { radius, space, width } from '@butcher/core/look/values';

export type Color = keyof typeof light;

export interface Theme {
  colors: typeof light;
  /** The least size of anything that is tapped. */
  target: number;
}

/** Wet hands behind the counter get larger targets. */
export const THEMES = {
  light: { customer: { colors: light, target: 48 }, counter: { colors: light, target: 56 } },
  dark: { customer: { colors: dark, target: 48 }, counter: { colors: dark, target: 56 } },
};

export const ThemeContext = createContext<Theme>(THEMES.light.customer);

export const useTheme = (): Theme => use(ThemeContext);

/** Gives a hook for styles that depend on the theme. They are built once for each theme. */
export function themedStyles<const Styles extends Parameters<typeof StyleSheet.create>[0]>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}

export type Tone = 'neutral' | 'good' | 'warn' | 'bad';

export const TONES: Record<Tone, { ink: Color; ground: Color }> = {
  neutral: { ink: 'ink', ground: 'tint' },
  good: { ink: 'good', ground: 'goodTint' },
  warn: { ink: 'warn', ground: 'warnTint' },
  bad: { ink: 'bad', ground: 'badTint' },
};
