import type { TextStyle } from 'react-native';

export const colors = {
  background: '#121216',
  sheet: '#17171D',
  surface: '#1C1C23',
  input: '#212129',
  translucentSurface: 'rgba(255, 255, 255, 0.05)',
  tabBar: 'rgba(33, 33, 41, 0.96)',
  backdrop: '#000000',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: '#3C3C47',
  text: '#F7F4EF',
  secondary: '#B4B4BD',
  muted: '#9494A1',
  accent: '#FF6B35',
  accentBorder: 'rgba(255, 107, 53, 0.45)',
  accentText: '#FFCDB8',
  // White on the accent has a contrast of only 2.8:1.
  onAccent: '#190B05',
  success: '#34D27B',
  warning: '#F5B23B',
  info: '#A78BFA',
  danger: '#FF7A7A',
} as const;

export type ColorName = keyof typeof colors;

/** `color` is the foreground, `fill` the same color at 14% and `wash` at 6%. */
export const tones = {
  accent: { color: colors.accent, fill: '#FF6B3524', wash: '#FF6B350F' },
  success: { color: colors.success, fill: '#34D27B24', wash: '#34D27B0F' },
  warning: { color: colors.warning, fill: '#F5B23B24', wash: '#F5B23B0F' },
  info: { color: colors.info, fill: '#A78BFA24', wash: '#A78BFA0F' },
  danger: { color: colors.danger, fill: '#FF7A7A24', wash: '#FF7A7A0F' },
  neutral: { color: colors.secondary, fill: '#B4B4BD24', wash: '#B4B4BD0F' },
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  highlight: ['#402826', '#252024'],
  footerFade: ['#12121600', colors.background],
  performer: ['#4A3BB8', '#2A2075'],
  booker: ['#9E4C15', '#6B300A'],
} as const;

export const avatarGradients = [
  ['#7C4DE8', '#4A2A9C'],
  ['#C2367E', '#7A1740'],
  ['#2F6BD8', '#1E3A8A'],
  ['#C4501B', '#86360C'],
  ['#14806A', '#0B4F45'],
] as const;

export const spotlightColors = {
  lamp: '#FFC9A0',
  warmBeam: colors.accent,
  coolBeam: '#8B5CF6',
  silhouette: '#0A0A0D',
} as const;

export const fonts = {
  serif: 'DMSerifDisplay_400Regular',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  mono: 'SpaceMono_400Regular',
} as const;

// Phones clip glyphs at the line box. The serif's descenders need 1.18 em, and É needs 1.23 em.
export const typography = {
  hero: { fontFamily: fonts.serif, fontSize: 60, lineHeight: 68 },
  display: { fontFamily: fonts.serif, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 37, letterSpacing: -0.3 },
  wordmark: { fontFamily: fonts.serif, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.serif, fontSize: 21, lineHeight: 26 },
  section: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.secondary },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  badge: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  overline: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
    color: colors.muted,
  },
  time: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export const radii = { small: 6, input: 12, card: 16, sheet: 24, tabBar: 28, full: 999 } as const;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const sizes = { icon: 20, touchTarget: 44, input: 50, button: 54, tabBar: 64 } as const;
