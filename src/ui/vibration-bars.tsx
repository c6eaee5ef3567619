import { View } from 'react-native';

import { type Tone, useTheme } from './theme';

const SIZES = {
  small: { height: 8, borderRadius: 3, pointsPerMs: 0.045, maxWidth: 72, minWidth: 3 },
  large: { height: 32, borderRadius: 11, pointsPerMs: 0.3, maxWidth: 320, minWidth: 4 },
};

// Gaps are drawn shorter than pulses of the same duration, so that the pulses stay prominent.
const GAP_SCALE = 0.55;

interface VibrationBarsProps {
  /** Durations that alternate between on and off. */
  pattern: readonly number[];
  size?: keyof typeof SIZES;
  tone?: Tone;
}

/** Draws each pulse as a bar whose length is its duration. */
export function VibrationBars({ pattern, size = 'small', tone = 'primary' }: VibrationBarsProps) {
  const { foreground } = useTheme().tones[tone];
  const { height, borderRadius, pointsPerMs, maxWidth, minWidth } = SIZES[size];
  const weights = pattern.map((durationMs, index) => durationMs * (index % 2 ? GAP_SCALE : 1));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const width = Math.min(totalWeight * pointsPerMs, maxWidth);

  return (
    <View aria-hidden style={{ width, height, flexShrink: 1, flexDirection: 'row' }}>
      {weights.map((weight, index) => (
        <View
          key={index}
          style={[
            { flex: weight, minWidth, borderRadius },
            index % 2 === 0 && { backgroundColor: foreground },
          ]}
        />
      ))}
    </View>
  );
}
