import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  paper: '#faf4e8',
  card: '#fffdf8',
  tint: '#f3e3d7',
  line: '#e2d6c3',
  outline: '#8a7b6d',
  ink: '#211a17',
  muted: '#5f534b',
  accent: '#7a1f23',
  onAccent: '#fffdf8',
  good: '#245c36',
  goodTint: '#e2eedd',
  warn: '#744a00',
  warnTint: '#fbebc3',
  bad: '#a3261c',
  badTint: '#fbe3dc',
  scrim: 'rgba(33, 26, 23, 0.55)',
};

const dark: typeof light = {
  paper: '#1b1513',
  card: '#271f1c',
  tint: '#3a2825',
  line: '#43372f',
  outline: '#94857a',
  ink: '#f5ede0',
  muted: '#c4b6a8',
  accent: '#f0a39c',
  onAccent: '#2b0d0e',
  good: '#a3d6ad',
  goodTint: '#1f3324',
  warn: '#f0cb7d',
  warnTint: '#3b2e12',
  bad: '#ffab9e',
  badTint: '#451e19',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Color = keyof typeof light;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 };
export const radius = { control: 10, card: 14, round: 999 };
/** The widest that a column of text gets, and the width from which a window holds several. */
export const width = { column: 680, tablet: 900 };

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
