import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import type { RecordValue } from '../../storage/record-value';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { Text } from '../../ui/text';
import { useNowMs } from '../../ui/use-now';
import type { TimerStore } from './timer-store';
import { TimingSheet, type ToolSheetProps } from './timing-sheet';
import type { ToolSettings } from './tool-settings';

const INTERVALS_MINUTES = [1, 2, 5, 10, 15, 30, 60];

interface TimerSheetProps extends ToolSheetProps {
  bandConnection: BandConnection;
  timerStore: TimerStore;
  toolSettings: RecordValue<ToolSettings>;
}

export const TimerSheet = observer(function TimerSheet(props: TimerSheetProps) {
  const { bandConnection, timerStore, toolSettings } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowMs = useNowMs(SECOND_MS);
  const { startedAtMs } = timerStore;
  const { timerIntervalMinutes } = toolSettings.get();
  const elapsedMs = nowMs - (startedAtMs ?? nowMs);
  const revolutionMs = (timerIntervalMinutes ?? 1) * MINUTE_MS;
  const caption =
    startedAtMs === null
      ? t('tools.timer.idle')
      : t('tools.since', { time: formatters.formatTime(startedAtMs) });
  const options = INTERVALS_MINUTES.map((value) => ({
    value,
    label: formatters.formatDuration(value * MINUTE_MS),
  }));

  return (
    <TimingSheet
      {...props}
      toolId="timer"
      title={t('tools.timer.title')}
      durationMs={elapsedMs}
      progress={(elapsedMs % revolutionMs) / revolutionMs}
      caption={caption}
      isRunning={startedAtMs !== null}
      onStart={() => timerStore.startTimer()}
      onStop={() => timerStore.stopTimer()}
    >
      <Card title={t('tools.timer.interval')}>
        <ChoiceChips
          label={t('tools.timer.interval')}
          options={[{ value: null, label: t('tools.timer.noInterval') }, ...options]}
          value={timerIntervalMinutes}
          onChange={(minutes) => toolSettings.update({ timerIntervalMinutes: minutes })}
        />
        {timerIntervalMinutes !== null && bandConnection.state !== 'connected' && (
          <Text variant="caption" tone="amber">
            {t('tools.timer.offline')}
          </Text>
        )}
      </Card>
    </TimingSheet>
  );
});
