import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

export type Tone = 'primary' | 'blue' | 'amber' | 'violet' | 'red' | 'neutral';

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    surface: string;
    raised: string;
    text: string;
    mutedText: string;
    primary: string;
    onPrimary: string;
    scrim: string;
  };
  /** `foreground` is readable on `container`, on `surface` and on `background`. */
  tones: Record<Tone, { foreground: string; container: string }>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#F2F5F2',
    surface: '#FFFFFF',
    raised: '#E5EBE7',
    text: '#101815',
    mutedText: '#55635D',
    primary: '#086A55',
    onPrimary: '#FFFFFF',
    scrim: 'rgba(9, 14, 12, 0.45)',
  },
  tones: {
    primary: { foreground: '#086A55', container: '#CDF3E3' },
    blue: { foreground: '#1A56B8', container: '#DCE8FF' },
    amber: { foreground: '#855200', container: '#FFE8BD' },
    violet: { foreground: '#5E41BE', container: '#E9E1FF' },
    red: { foreground: '#B3261E', container: '#FFDFDB' },
    neutral: { foreground: '#55635D', container: '#E5EBE7' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#090E0C',
    surface: '#151D1A',
    raised: '#232E2A',
    text: '#E9F1ED',
    mutedText: '#9AABA4',
    primary: '#6FE3BC',
    onPrimary: '#04281F',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    primary: { foreground: '#6FE3BC', container: '#11392E' },
    blue: { foreground: '#A3C3FF', container: '#172D52' },
    amber: { foreground: '#FFCB70', container: '#40300F' },
    violet: { foreground: '#C9B8FF', container: '#2F2555' },
    red: { foreground: '#FFB2A9', container: '#4D1D19' },
    neutral: { foreground: '#9AABA4', container: '#232E2A' },
  },
};

/** The theme inside a hero card, which is dark in both modes. */
export const HERO_THEME: Theme = {
  ...DARK_THEME,
  colors: {
    ...DARK_THEME.colors,
    background: '#0D211B',
    surface: 'rgba(255, 255, 255, 0.08)',
    raised: 'rgba(255, 255, 255, 0.13)',
    text: '#FFFFFF',
    mutedText: '#C4DDD4',
  },
  tones: {
    ...DARK_THEME.tones,
    primary: { foreground: '#6FE3BC', container: '#1C473A' },
    neutral: { foreground: '#D3E6DF', container: 'rgba(255, 255, 255, 0.13)' },
  },
};

export const HERO_GRADIENTS = {
  active: { center: '#1F6B57', edge: '#0D211B' },
  inactive: { center: '#434D49', edge: '#171E1B' },
};

export const FONT_FAMILIES = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  figure: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  smallFigure: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
    fontVariant: ['tabular-nums'],
  },
  headline: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.7,
  },
  screenTitle: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 21,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  rowTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const SPACING = { screenMargin: 16, gap: 12, smallGap: 8, rowGap: 2 } as const;
export const RADII = { hero: 28, card: 24, field: 16, badge: 14, row: 4, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const DISABLED_OPACITY = 0.45;
export const MOTION_DURATION_MS = 200;

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
