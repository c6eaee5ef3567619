import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import type { WakeSessionStore } from './wake-session-store';

export const RingingWakeUpBanner = observer(function RingingWakeUpBanner(props: {
  wakeSessionStore: WakeSessionStore;
}) {
  const { wakeSessionStore } = props;
  const { t } = useTranslation();
  const { foreground, container } = useTheme().tones.amber;
  const { session } = wakeSessionStore;
  if (!session) return null;

  return (
    <Card style={[styles.card, { backgroundColor: container }]}>
      <View aria-live="assertive" style={styles.header}>
        <Icon name="weather-sunset-up" size={32} color={foreground} />
        <Text variant="screenTitle" tone="amber" style={styles.title}>
          {t(`alarms.ringing.${session.reason}`)}
        </Text>
      </View>
      <Button
        label={t('common.stop')}
        tone="amber"
        onPress={() => wakeSessionStore.stopSession()}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
