import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/icon-badge';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useNowMs } from '../../ui/use-now';
import { NAP_MINUTES_RANGE, type NapStore } from './nap-store';
import { RunningNapRow } from './running-nap-row';

export const NapCard = observer(function NapCard({ napStore }: { napStore: NapStore }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowMs = useNowMs(10 * SECOND_MS);
  if (napStore.endsAtMs !== null) return <RunningNapRow napStore={napStore} />;
  const durationMs = napStore.durationMinutes * MINUTE_MS;
  const duration = formatters.formatDuration(durationMs);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon="power-sleep" tone="violet" />
        <View style={styles.texts}>
          <Text variant="rowTitle">{t('alarms.nap.title')}</Text>
          <Text variant="caption" tone="neutral">
            {t('alarms.nap.summary', { duration, time: formatters.formatTime(nowMs + durationMs) })}
          </Text>
        </View>
        <Button
          label={t('common.start')}
          variant="tonal"
          isCompact
          onPress={() => napStore.startNap()}
        />
      </View>
      <Slider
        isHeaderHidden
        label={t('alarms.nap.length')}
        valueText={duration}
        value={napStore.durationMinutes}
        {...NAP_MINUTES_RANGE}
        step={5}
        onChange={(minutes) => napStore.setDuration(minutes)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: SPACING.smallGap },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 14 },
  texts: { flexGrow: 1, flexShrink: 1 },
});
