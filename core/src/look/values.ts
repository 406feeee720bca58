export const light = {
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

export const dark: typeof light = {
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

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 };
export const radius = { control: 10, card: 14, round: 999 };
/** The widest that a column of text gets, the width from which a window holds several, and their widest. */
export const width = { phone: 360, column: 680, tablet: 900, wide: 1400 };
