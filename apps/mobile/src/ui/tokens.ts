export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { pill: 7, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, input: 48, mainButton: 56, rail: 84, panel: 400 } as const;

export const MOTION_DURATION_MS = 200;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontSize: 36, lineHeight: 42, letterSpacing: -0.9, fontFamily: fontFamilies.bold },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.7, fontFamily: fontFamilies.bold },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.5, fontFamily: fontFamilies.bold },
  subheading: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 20, letterSpacing: -0.1, fontFamily: fontFamilies.regular },
  secondary: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;
export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** Upper bound of the system text scale for text inside a fixed-size shape, such as an avatar or a tab. */
export const FIXED_SHAPE_MAX_FONT_SCALE = 1.2;

export const lightColors = {
  background: '#F6F7F9',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F3F6',
  surfaceRaised: '#FFFFFF',
  surfaceSelected: '#F4F7FF',
  track: '#EAEDF1',
  border: '#E5E8ED',
  inputBorder: '#CFD5DE',
  text: '#111827',
  textMuted: '#5B6575',
  primary: '#111827',
  onPrimary: '#FFFFFF',
  success: '#0F7553',
  successTint: '#E3F5EC',
  info: '#1F5EEA',
  infoTint: '#E8EFFE',
  danger: '#C42828',
  dangerTint: '#FDECEC',
  warning: '#9A5B00',
  warningTint: '#FEF3DC',
  neutral: '#5B6575',
  neutralTint: '#EEF0F3',
  chartBar: '#DCE6FD',
  scrim: 'rgba(17, 24, 39, 0.45)',
  brand: '#1F5EEA',
  rail: '#111827',
  railSelected: '#273043',
  onRail: '#FFFFFF',
  onRailMuted: '#9BA5B5',
  white: '#FFFFFF',
  black: '#000000',
};
export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0E121A',
  surface: '#171C26',
  surfaceMuted: '#212835',
  surfaceRaised: '#3A4456',
  surfaceSelected: '#18233A',
  track: '#212835',
  border: '#2A3241',
  inputBorder: '#3A4456',
  text: '#F3F5F8',
  textMuted: '#9BA5B5',
  primary: '#F3F5F8',
  onPrimary: '#111827',
  success: '#4CCB97',
  successTint: '#12301F',
  info: '#7AA5FF',
  infoTint: '#172747',
  danger: '#FF8585',
  dangerTint: '#3A1A1C',
  warning: '#F5B84C',
  warningTint: '#372A10',
  neutral: '#9BA5B5',
  neutralTint: '#262D3A',
  chartBar: '#24396A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  rail: '#080B11',
  railSelected: '#212835',
};

/** A status colour. `colors[tone]` is its foreground and `colors[`${tone}Tint`]` its background. */
export type Tone = 'success' | 'info' | 'danger' | 'warning' | 'neutral';

/** Values for the `boxShadow` style. */
export const shadows = {
  raised: '0 1px 3px rgba(17, 24, 39, 0.14)',
  // The 1-point ring separates the surface from a dark background, where a shadow is invisible.
  floating: '0 0 0 1px rgba(155, 165, 181, 0.18), 0 1px 2px rgba(17, 24, 39, 0.06), 0 6px 20px rgba(17, 24, 39, 0.12)',
} as const;
