import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { MIN_TOUCH_SIZE, RADII, useTheme } from './theme';
import { Touchable } from './touchable';

interface KeyboardButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A button that is drawn only while it has keyboard focus. Touches pass through it. */
export function KeyboardButton({ icon, label, onPress }: KeyboardButtonProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Touchable
      aria-label={label}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onPress={() => onPress()}
      style={[styles.button, isFocused && { backgroundColor: colors.text }]}
    >
      {isFocused && <Icon name={icon} color={colors.background} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
