import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from './button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Tone } from './theme';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-has-large-text';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
  status?: { label: string; tone: Tone };
}

export function SectionHeader({ title, action, status }: SectionHeaderProps) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.header, hasLargeText && styles.wrappingHeader]}>
      <Text variant="label" tone="neutral" role="heading" style={styles.title}>
        {title}
      </Text>
      {status && (
        <Text variant="label" tone={status.tone} style={styles.status}>
          {status.label}
        </Text>
      )}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" tone="primary" style={styles.label}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: 6,
    paddingTop: SPACING.smallGap,
  },
  wrappingHeader: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1, fontSize: 14 },
  status: { flexShrink: 1, fontSize: 14 },
  label: { fontSize: 14 },
  // The negative margins keep the header compact around a full-size touch target.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: -12,
    marginEnd: -6,
    paddingHorizontal: SPACING.smallGap,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
