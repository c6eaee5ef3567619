import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADII, type Tone, useTheme } from './theme';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
}

export function StatusPill({ label, tone = 'primary', hasDot }: StatusPillProps) {
  const { foreground, container } = useTheme().tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: container }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: foreground }]} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: RADII.card,
    paddingHorizontal: 11,
    paddingVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1 },
});
