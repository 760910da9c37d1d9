/** The one palette. It feeds Tailwind, Paper, navigation and the charts. */
export const colors = {
  page: '#0f1729',
  well: '#0a1120',
  card: '#212b42',
  pressed: '#2a3654',
  ink: '#eef3fb',
  muted: '#aab4c6',
  outline: '#7483a3',
  accent: '#4fd6b8',
  warm: '#ffb583',
  caution: '#f5c84c',
  danger: '#ff9185',
  calm: '#93b8ff'
} as const;

export const fonts = { regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black' } as const;

/** From cool to warm. None is red: a low day is not an error. */
export const moodColors = { 1: '#b7a6ff', 2: colors.calm, 3: colors.muted, 4: colors.accent, 5: colors.warm } as const;
