import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Clipboard } from '../../platform/clipboard';
import { Icon } from '../../ui/icon';
import { useSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface CopyableValueProps {
  clipboard: Clipboard;
  label: string;
  value: string;
}

export function CopyableValue({ clipboard, label, value }: CopyableValueProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showSnackbar = useSnackbar();
  const copyValue = async () => {
    await clipboard.copyText(value);
    showSnackbar(t('automation.copied'));
  };

  return (
    <Touchable
      accessibilityHint={t('automation.copy')}
      onPress={() => void copyValue()}
      style={[styles.container, { backgroundColor: colors.background }]}
    >
      <View style={styles.texts}>
        <Text variant="label" tone="neutral">
          {label}
        </Text>
        <Text style={styles.value}>{value}</Text>
      </View>
      <Icon name="content-copy" size={20} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    borderRadius: RADII.field,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.smallGap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
  },
  texts: { flex: 1 },
  value: { fontFamily: 'monospace', fontSize: 12.5 },
});
