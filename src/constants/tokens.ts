export type ColorScheme = 'dark' | 'light';

export interface Colors {
  background: string;
  surface: string;
  surfaceRaised: string;
  surfaceInset: string;
  divider: string;
  textPrimary: string;
  textSecondary: string;
  /** For fills. Text on it is `onAccent`. */
  accent: string;
  /** The fill of a tinted button. */
  accentTint: string;
  accentText: string;
  onAccent: string;
  error: string;
  success: string;
  /** Voices and tracks, by index, repeating. */
  palette: readonly string[];
  /** Text on a palette, error or success fill. */
  onPalette: string;
}

export const COLORS: Record<ColorScheme, Colors> = {
  dark: {
    background: '#1C1C1C',
    surface: '#252525',
    surfaceRaised: '#333333',
    surfaceInset: '#141414',
    divider: '#383838',
    textPrimary: '#ECEFF4',
    textSecondary: '#A3AAB8',
    accent: '#FFB606',
    accentTint: '#3C3219',
    accentText: '#FFB606',
    onAccent: '#1C1C1C',
    error: '#FF6B63',
    success: '#8BD649',
    palette: [
      '#FFB606',
      '#5CC8FF',
      '#FF7A8A',
      '#8BD649',
      '#B79CFF',
      '#4FE0C5',
      '#FF9452',
      '#F58AE0',
    ],
    onPalette: '#1C1C1C',
  },
  light: {
    background: '#ECEFF4',
    surface: '#FFFFFF',
    surfaceRaised: '#D8DEE9',
    surfaceInset: '#E3E7EF',
    divider: '#D8DEE9',
    textPrimary: '#1C1C1C',
    textSecondary: '#4B5563',
    accent: '#FFB606',
    accentTint: '#FBE7B8',
    accentText: '#805600',
    onAccent: '#1C1C1C',
    error: '#B3261E',
    success: '#1B5E20',
    palette: [
      '#9C6800',
      '#0B72B5',
      '#C62F4B',
      '#3F7D12',
      '#6B4BD1',
      '#0A7F6D',
      '#B9500F',
      '#A8359A',
    ],
    onPalette: '#FFFFFF',
  },
};

export const FONT_FAMILY = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  semiBold: 'Rubik-SemiBold',
} as const;

export const TYPOGRAPHY = {
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
  detail: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 20 },
  heading: { fontFamily: FONT_FAMILY.semiBold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: FONT_FAMILY.semiBold, fontSize: 21, lineHeight: 26 },
  display: { fontFamily: FONT_FAMILY.semiBold, fontSize: 32, lineHeight: 38 },
} as const;

export const RADIUS = { control: 8, card: 12, sheet: 20, pill: 999 } as const;
export const SPACING = { xs: 4, gap: 8, screen: 12, card: 14, section: 20 } as const;

export const MIN_TOUCH_SIZE = 44;
export const ICON_STROKE_WIDTH = 1.5;
export const DISABLED_OPACITY = 0.38;
/** The widest that a column of text or cards grows on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
