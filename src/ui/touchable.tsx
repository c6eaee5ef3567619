import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, useTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. False keeps a disabled control's text readable. */
  isDimmed?: boolean;
  children?: ReactNode;
}

/** The base of every control: a ripple that follows the rounded corners, and a disabled look. */
export function Touchable(props: TouchableProps) {
  const { style, disabled, isDimmed = disabled, role = 'button', ...pressableProps } = props;
  const { isDark } = useTheme();
  const rippleColor = isDark ? 'rgba(255, 255, 255, 0.14)' : 'rgba(16, 24, 21, 0.12)';

  return (
    <Pressable
      role={role}
      disabled={disabled}
      android_ripple={{ color: rippleColor, foreground: true }}
      style={({ pressed }) => [
        { overflow: 'hidden' },
        style,
        pressed && { opacity: 0.85 },
        isDimmed && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
