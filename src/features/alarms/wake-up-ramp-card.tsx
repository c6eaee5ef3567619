import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { Card } from '../../ui/card';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { RAMP_MINUTES_RANGE } from './wake-up-store';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 10;
const BARS_PER_MINUTE = 2;
const BAR_COUNT = RAMP_MINUTES_RANGE.max * BARS_PER_MINUTE + 2;

interface WakeUpRampCardProps {
  ringMs: number;
  rampMinutes: number;
  isDisabled: boolean;
  /** Says why the ramp is disabled, or that it is experimental. */
  notice: ReactNode;
  onChange: (rampMinutes: number) => void;
}

/** Draws the vibration's strength over time, below the slider that sets it. */
export function WakeUpRampCard(props: WakeUpRampCardProps) {
  const { ringMs, rampMinutes, isDisabled, notice, onChange } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const backgroundColor = useTheme().tones[isDisabled ? 'neutral' : 'primary'].foreground;
  const rampMs = rampMinutes * MINUTE_MS;

  return (
    <Card>
      <Slider
        label={t('alarms.wakeUp.ramp')}
        valueText={formatters.formatDuration(rampMs)}
        value={rampMinutes}
        {...RAMP_MINUTES_RANGE}
        isDisabled={isDisabled}
        onChange={onChange}
      />
      <View aria-hidden style={styles.chart}>
        {Array.from({ length: BAR_COUNT }, (_, index) => {
          const strength = Math.min(1, index / (rampMinutes * BARS_PER_MINUTE));
          const height = MIN_BAR_HEIGHT + strength * (CHART_HEIGHT - MIN_BAR_HEIGHT);
          const opacity = isDisabled ? 0.25 : 0.3 + 0.7 * strength;
          return <View key={index} style={[styles.bar, { height, opacity, backgroundColor }]} />;
        })}
      </View>
      <View style={styles.captions}>
        <Text variant="caption" tone="neutral">
          {t('alarms.wakeUp.softest', { time: formatters.formatTime(ringMs) })}
        </Text>
        <Text variant="caption" tone="neutral">
          {t('alarms.wakeUp.strongest', { time: formatters.formatTime(ringMs + rampMs) })}
        </Text>
      </View>
      {notice}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { flex: 1, borderRadius: RADII.pill },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
