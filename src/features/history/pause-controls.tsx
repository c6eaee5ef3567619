import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row, RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHasLargeText } from '../../ui/use-has-large-text';
import type { PauseStore } from '../notifications/pause-store';

const PAUSE_DURATIONS_MS = [30 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS, 8 * HOUR_MS];

interface PauseProps {
  pauseStore: PauseStore;
}

/** A header action that opens a sheet of pause durations. */
export const PauseButton = observer(function PauseButton({ pauseStore }: PauseProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { container } = useTheme().tones.violet;
  const tileBasis = useHasLargeText() ? '100%' : '40%';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { isPaused } = pauseStore;
  const nowMs = formatters.clock.getNowMs();

  const pauseAlerts = (durationMs: number | null) => {
    setIsSheetVisible(false);
    pauseStore.pauseAlerts(durationMs);
  };
  const resumeAlerts = () => {
    setIsSheetVisible(false);
    pauseStore.resumeAlerts();
  };

  return (
    <>
      <IconButton
        icon={isPaused ? 'bell-sleep' : 'bell-sleep-outline'}
        label={t('history.pause.title')}
        tone={isPaused ? 'violet' : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('history.pause.title')}
        footer={isPaused && <Button label={t('history.pause.resume')} onPress={resumeAlerts} />}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text tone="neutral" style={styles.message}>
          {t('history.pause.message')}
        </Text>
        <View style={styles.tiles}>
          {PAUSE_DURATIONS_MS.map((durationMs) => (
            <Touchable
              key={durationMs}
              onPress={() => pauseAlerts(durationMs)}
              style={[styles.tile, { flexBasis: tileBasis, backgroundColor: container }]}
            >
              <Text variant="smallFigure" tone="violet">
                {formatters.formatDuration(durationMs)}
              </Text>
              <Text variant="caption" tone="violet">
                {t('history.pause.until', { time: formatters.formatTime(nowMs + durationMs) })}
              </Text>
            </Touchable>
          ))}
        </View>
        <RowGroup>
          <Row
            icon="infinity"
            tone="violet"
            title={t('history.pause.indefinite')}
            onPress={() => pauseAlerts(null)}
          />
        </RowGroup>
      </Sheet>
    </>
  );
});

/** Renders nothing unless alerts are paused. */
export const PausedBanner = observer(function PausedBanner({ pauseStore }: PauseProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { isPaused, pausedUntilMs } = pauseStore;
  if (!isPaused) return null;
  const title =
    pausedUntilMs === null
      ? t('history.pause.active')
      : t('history.pause.activeUntil', { time: formatters.formatTime(pausedUntilMs) });

  return (
    <Banner
      tone="violet"
      icon="bell-sleep-outline"
      title={title}
      message={t('history.pause.message')}
      action={{ label: t('history.pause.resume'), onPress: () => pauseStore.resumeAlerts() }}
    />
  );
});

const styles = StyleSheet.create({
  message: { paddingHorizontal: 6 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  tile: { flexGrow: 1, borderRadius: RADII.card, padding: SPACING.screenMargin },
});
