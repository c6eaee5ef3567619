import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_STYLES, type Tone, useTheme } from './theme';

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
  const ariaLive = textProps['aria-live'];

  return (
    <NativeText
      // On Android, only View and Pressable convert aria-live.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyle, { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
