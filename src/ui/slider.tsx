import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useHaptics } from './haptics-context';
import { KeyboardButton } from './keyboard-button';
import type { RangeControlProps } from './stepper';
import { Text } from './text';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING, useTheme } from './theme';
import { useIsRightToLeft } from './use-is-right-to-left';

// A smaller horizontal movement leaves the gesture to the scroll view.
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps extends RangeControlProps {
  /** For a slider whose row or card already shows the label and value. */
  isHeaderHidden?: boolean;
  /** Omits the keyboard buttons, whose labels would repeat those of an adjacent Stepper. */
  hasStepper?: boolean;
}

export function Slider(props: SliderProps) {
  const { label, valueText, value, min, max, step = 1, onChange, isDisabled = false } = props;
  const { t } = useTranslation();
  const { foreground, container } = useTheme().tones.primary;
  const haptics = useHaptics();
  const isRightToLeft = useIsRightToLeft();
  const [trackWidth, setTrackWidth] = useState(1);
  const fraction = (value - min) / (max - min);

  const changeValue = (rawValue: number) => {
    const nextValue = Math.min(max, Math.max(min, Math.round(rawValue / step) * step));
    if (isDisabled || nextValue === value) return;
    haptics.playFeedback('selection');
    onChange(nextValue);
  };
  const moveThumb = ({ x }: { x: number }) => {
    const distance = isRightToLeft ? trackWidth - x : x;
    changeValue(min + (distance / trackWidth) * (max - min));
  };
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    changeValue(value + (nativeEvent.actionName === 'increment' ? step : -step));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(moveThumb)
      .runOnJS(true),
    Gesture.Tap().maxDistance(10).onStart(moveThumb).runOnJS(true),
  );

  return (
    <View aria-disabled={isDisabled} style={isDisabled && styles.disabled}>
      {!props.isHeaderHidden && (
        <View style={styles.header}>
          <Text variant="rowTitle" style={styles.text}>
            {label}
          </Text>
          <Text variant="caption" tone="neutral" style={styles.text}>
            {valueText}
          </Text>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          aria-disabled={isDisabled}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          <View style={[styles.activeSegment, { flex: fraction, backgroundColor: foreground }]} />
          <View style={[styles.thumb, { backgroundColor: foreground }]} />
          <View style={[styles.idleSegment, { flex: 1 - fraction, backgroundColor: container }]} />
        </View>
      </GestureDetector>
      {/* React Native delivers no arrow keys on Android, so a keyboard steps through buttons. */}
      {!isDisabled && !props.hasStepper && (
        <View style={styles.keyboardButtons}>
          <KeyboardButton
            icon="minus"
            label={t('common.decrease', { label })}
            onPress={() => changeValue(value - step)}
          />
          <KeyboardButton
            icon="plus"
            label={t('common.increase', { label })}
            onPress={() => changeValue(value + step)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  text: { flexShrink: 1 },
  track: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 5 },
  activeSegment: {
    height: 14,
    borderRadius: 3,
    borderTopStartRadius: 7,
    borderBottomStartRadius: 7,
  },
  idleSegment: { height: 14, borderRadius: 3, borderTopEndRadius: 7, borderBottomEndRadius: 7 },
  keyboardButtons: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  thumb: { width: 4, height: 34, borderRadius: 2 },
});
