import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { MIN_TOUCH_SIZE, RADII, type Tone, useTheme } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Draws the tone's container behind the icon. */
  isTonal?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isTonal, isDisabled }: IconButtonProps) {
  const { colors, tones } = useTheme();
  const { foreground, container } = tones[tone ?? 'primary'];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isTonal && { backgroundColor: container, borderRadius: RADII.field }]}
    >
      <Icon name={icon} color={(tone ?? isTonal) ? foreground : colors.text} />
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
  },
});
