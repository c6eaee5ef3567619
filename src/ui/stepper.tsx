import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from './haptics-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { RADII, useTheme } from './theme';

export interface RangeControlProps {
  label: string;
  /** The value with its unit, as it is shown and spoken. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper(props: RangeControlProps) {
  const { label, valueText, value, min, max, step = 1, onChange, isDisabled = false } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const haptics = useHaptics();
  const changeValue = (change: number) => {
    haptics.playFeedback('selection');
    onChange(Math.min(max, Math.max(min, value + change)));
  };

  return (
    <View style={styles.stepper}>
      <View style={[styles.background, { backgroundColor: colors.raised }]} />
      <IconButton
        icon="minus"
        tone="neutral"
        label={t('common.decrease', { label })}
        isDisabled={isDisabled || value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text variant="rowTitle" aria-live="polite" tone={isDisabled ? 'neutral' : undefined}>
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        tone="neutral"
        label={t('common.increase', { label })}
        isDisabled={isDisabled || value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  background: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 4,
    bottom: 4,
    borderRadius: RADII.pill,
  },
});
