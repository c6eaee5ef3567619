import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/formatters-context';
import { hasWeekday, toggleWeekday } from '../scheduler/weekdays';
import { useHaptics } from './haptics-context';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, useTheme } from './theme';
import { Touchable } from './touchable';

interface WeekdayPickerProps {
  weekdayMask: number;
  onChange: (weekdayMask: number) => void;
  isDisabled?: boolean;
}

/** Made for a Card: the outer circles align with its content. At 360 dp, targets overlap by 4 dp. */
export function WeekdayPicker({ weekdayMask, onChange, isDisabled }: WeekdayPickerProps) {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const haptics = useHaptics();
  const toggleDay = (weekdayIndex: number) => {
    haptics.playFeedback('selection');
    onChange(toggleWeekday(weekdayMask, weekdayIndex));
  };

  return (
    <View style={styles.picker}>
      {formatters.weekdayIndexes.map((weekdayIndex) => {
        const isSelected = hasWeekday(weekdayMask, weekdayIndex);
        const backgroundColor = isSelected ? colors.primary : colors.raised;
        const color = isSelected ? colors.onPrimary : colors.mutedText;
        return (
          <Touchable
            key={weekdayIndex}
            role="checkbox"
            aria-label={formatters.formatWeekday(weekdayIndex, 'long')}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => toggleDay(weekdayIndex)}
            style={styles.touchTarget}
          >
            <View aria-hidden style={[styles.day, { backgroundColor }]}>
              <Text variant="label" maxFontSizeMultiplier={1.3} style={{ color }}>
                {formatters.formatWeekday(weekdayIndex, 'narrow')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -6 },
  touchTarget: {
    marginHorizontal: -2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 34,
    height: 34,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
