import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import type { PhoneRingStore } from './phone-ring-store';

/** Renders nothing for a wake-up or a nap, which have their own banner. */
export const PhoneRingBanner = observer(function PhoneRingBanner(props: {
  phoneRingStore: PhoneRingStore;
}) {
  const { phoneRingStore } = props;
  const { t } = useTranslation();
  const { foreground, container } = useTheme().tones.amber;
  const ring = phoneRingStore.activeRing;
  if (!ring || ring.reason === 'wakeUp' || ring.reason === 'nap') return null;
  const dismissRing = () => phoneRingStore.dismissRing(ring.reason);

  return (
    <Card style={[styles.card, { backgroundColor: container }]}>
      <View aria-live="assertive" style={styles.header}>
        <Icon name="cellphone-sound" size={32} color={foreground} />
        <View style={styles.texts}>
          <Text variant="screenTitle" tone="amber">
            {ring.title}
          </Text>
          <Text tone="amber">{ring.body}</Text>
        </View>
      </View>
      <Button label={t('common.stop')} tone="amber" onPress={dismissRing} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
