import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../ui/icon';
import { SwitchIndicator } from '../../ui/switch';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';

interface ExcerptLine {
  icon: IconName;
  label: string;
  /** A switch in that position, or a marker on the line to tap. */
  control?: 'on' | 'off' | 'tap';
}

/** A non-interactive drawing of a few lines of another app's screen. */
export function ScreenExcerpt({ lines }: { lines: ExcerptLine[] }) {
  const { colors } = useTheme();
  const frameColors = { backgroundColor: colors.background, borderColor: colors.mutedText };

  return (
    <View aria-hidden style={[styles.frame, frameColors]}>
      {lines.map(({ icon, label, control }) => (
        <View key={label} style={styles.line}>
          <Icon name={icon} size={20} color={colors.mutedText} />
          <Text variant="label" numberOfLines={1} allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
          {control === 'tap' && <Icon name="gesture-tap" color={colors.primary} />}
          {(control === 'on' || control === 'off') && (
            <View style={styles.switch}>
              <SwitchIndicator isOn={control === 'on'} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'stretch',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 4,
  },
  line: { height: 36, flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  label: { flex: 1 },
  switch: { marginHorizontal: -8, transform: [{ scale: 0.65 }] },
});
