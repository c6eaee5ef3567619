import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHaptics } from './haptics-context';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADII, useTheme } from './theme';
import { Touchable } from './touchable';
import { useIsRightToLeft } from './use-is-right-to-left';

const THUMB_TRAVEL = 20;

/** The Material 3 switch shape, for a control that handles the press itself. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const onOffset = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? onOffset : 0, { duration: MOTION_DURATION_MS }) },
      { scale: withTiming(isOn ? 1 : 0.67, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.raised, borderColor: colors.mutedText };
  const thumbColor = isOn ? colors.onPrimary : colors.mutedText;

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps) {
  const haptics = useHaptics();
  const toggleSwitch = () => {
    haptics.playFeedback('selection');
    onChange(!isOn);
  };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleSwitch}
      style={styles.touchTarget}
    >
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADII.field },
  track: { width: 52, height: 32, borderRadius: RADII.pill, borderWidth: 2, padding: 2 },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
