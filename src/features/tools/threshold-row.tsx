import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToggleRow } from '../../ui/row';
import { Slider } from '../../ui/slider';
import type { RangeControlProps } from '../../ui/stepper';
import { RADII, SPACING, useTheme } from '../../ui/theme';

type ThresholdRowProps = ComponentProps<typeof ToggleRow> & { slider: RangeControlProps };

/** An alert's switch, with the slider for its threshold below it while it is on. */
export function ThresholdRow({ slider, ...rowProps }: ThresholdRowProps) {
  const backgroundColor = useTheme().colors.surface;
  const isOn = rowProps.isOn && !rowProps.isDisabled;

  return (
    <View style={[styles.container, { backgroundColor }]}>
      <ToggleRow {...rowProps} isOn={isOn} />
      {isOn && (
        <View style={styles.slider}>
          <Slider {...slider} isHeaderHidden />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.row },
  slider: {
    marginTop: -SPACING.smallGap,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.smallGap,
  },
});
