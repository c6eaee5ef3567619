import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILIES, TEXT_STYLES, type Tone, useTheme } from './theme';

// Large type is already readable, and at 200% it would leave no room for anything else.
const MAX_FONT_SCALES: Record<keyof typeof TEXT_STYLES, number> = {
  figure: 1.3,
  smallFigure: 1.3,
  headline: 1.3,
  screenTitle: 1.5,
  rowTitle: 2,
  body: 2,
  label: 2,
  caption: 2,
};

// Manrope has no Arabic, kana or Han glyphs, and their fallback font would ignore its weight.
const FALLBACK_SCRIPT_PATTERN = /[\u0621-\u064A\u3041-\u3096\u30A1-\u30FA\u4E00-\u9FFF]/;
const SYSTEM_BOLD_STYLE = {
  fontFamily: 'sans-serif',
  fontWeight: '700',
  letterSpacing: 0,
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** `neutral` is muted text. */
  tone?: Tone;
  isCentered?: boolean;
}

export function Text({ variant = 'body', tone, isCentered, style, ...textProps }: TextProps) {
  const { colors, tones } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const color = tone ? tones[tone].foreground : colors.text;
  const needsSystemFont =
    textStyle.fontFamily !== FONT_FAMILIES.medium &&
    typeof textProps.children === 'string' &&
    FALLBACK_SCRIPT_PATTERN.test(textProps.children);
  const ariaLive = textProps['aria-live'];

  return (
    <NativeText
      // On Android, only View and Pressable convert aria-live.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        textStyle,
        needsSystemFont && SYSTEM_BOLD_STYLE,
        { color },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
