import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Slider } from '../../ui/slider';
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
      <Row
        icon="power-sleep"
        tone="violet"
        title={t('alarms.nap.title')}
        subtitle={t('alarms.nap.summary', {
          duration,
          time: formatters.formatTime(nowMs + durationMs),
        })}
        control={
          <Button
            label={t('common.start')}
            variant="tonal"
            isCompact
            onPress={() => napStore.startNap()}
          />
        }
      />
      <View style={styles.slider}>
        <Slider
          isHeaderHidden
          label={t('alarms.nap.length')}
          valueText={duration}
          value={napStore.durationMinutes}
          {...NAP_MINUTES_RANGE}
          step={5}
          onChange={(minutes) => napStore.setDuration(minutes)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACING.smallGap, gap: 0, overflow: 'hidden' },
  slider: { paddingHorizontal: SPACING.screenMargin },
});
