import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

interface RingingBannerProps {
  icon: IconName;
  title: string;
  message?: string;
  onStop: () => void;
}

export function RingingBanner({ icon, title, message, onStop }: RingingBannerProps) {
  const { t } = useTranslation();
  const { foreground, container } = useTheme().tones.amber;

  return (
    <Card style={[styles.card, { backgroundColor: container }]}>
      <View aria-live="assertive" style={styles.header}>
        <Icon name={icon} size={32} color={foreground} />
        <View style={styles.texts}>
          <Text variant="screenTitle" tone="amber">
            {title}
          </Text>
          {message !== undefined && <Text tone="amber">{message}</Text>}
        </View>
      </View>
      <Button label={t('common.stop')} tone="amber" onPress={onStop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
