import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Tone, useTheme } from './theme';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-has-large-text';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  /** `inverse` is for hero cards. */
  variant?: 'filled' | 'tonal' | 'text' | 'inverse';
  tone?: Tone;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const { colors, tones } = useTheme();
  const hasLargeText = useHasLargeText();
  const { foreground, container } = tones[tone];
  const { color, backgroundColor } = {
    filled: { color: colors.onPrimary, backgroundColor: foreground },
    tonal: { color: foreground, backgroundColor: container },
    text: { color: foreground, backgroundColor: 'transparent' },
    inverse: { color: colors.background, backgroundColor: colors.text },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compactButton, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={20} color={color} />}
      {!isLoading && !hasLargeText && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="rowTitle" isCentered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    maxWidth: '100%',
    borderRadius: RADII.hero,
    paddingHorizontal: 24,
    paddingVertical: SPACING.smallGap,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
