import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { VibrationBars } from './vibration-bars';

interface VibrationCaptionProps {
  /** Null shows the caption alone. */
  pattern: readonly number[] | null;
  caption: string;
}

/** A row's subtitle: a vibration pattern as bars, followed by a caption. */
export function VibrationCaption({ pattern, caption }: VibrationCaptionProps) {
  return (
    <View style={styles.container}>
      {pattern && <VibrationBars pattern={pattern} />}
      <Text variant="caption" tone="neutral" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: 6 },
  caption: { flexShrink: 1 },
});
