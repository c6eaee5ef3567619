import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { SECOND_MS } from '../../scheduler/durations';
import type { RecordValue } from '../../storage/record-value';
import { DurationCard } from '../../ui/duration-card';
import { Text } from '../../ui/text';
import type { CountdownStore } from './countdown-store';
import { TimingSheet, type ToolSheetProps } from './timing-sheet';
import { COUNTDOWN_SECONDS_RANGE, type ToolSettings } from './tool-settings';
import { useRemainingTime } from './use-remaining-time';

const COMMON_LENGTHS_SECONDS = [0.5, 1, 2, 3, 5, 7, 10, 15, 20, 25, 30, 45, 60, 90, 120, 180].map(
  (minutes) => minutes * 60,
);
const FINE_STEP_SECONDS = 15;
const COARSE_STEP_SECONDS = 60;
const FINE_STEP_LIMIT_SECONDS = 300;

interface CountdownSheetProps extends ToolSheetProps {
  bandConnection: BandConnection;
  countdownStore: CountdownStore;
  toolSettings: RecordValue<ToolSettings>;
}

export const CountdownSheet = observer(function CountdownSheet(props: CountdownSheetProps) {
  const { bandConnection, countdownStore, toolSettings } = props;
  const { t } = useTranslation();
  const { endsAtMs } = countdownStore;
  const { countdownSeconds } = toolSettings.get();
  const totalMs = endsAtMs === null ? countdownSeconds * SECOND_MS : countdownStore.durationMs;
  const remainingTime = useRemainingTime(endsAtMs, totalMs);
  const connectedMode = bandConnection.state === 'connected' ? bandConnection.band?.mode : null;

  return (
    <TimingSheet
      {...props}
      {...remainingTime}
      toolId="countdown"
      title={t('tools.countdown.title')}
      onStart={() => countdownStore.startCountdown()}
      onStop={() => countdownStore.stopCountdown()}
    >
      {endsAtMs === null && (
        <DurationCard
          label={t('tools.countdown.length')}
          unitMs={SECOND_MS}
          stops={COMMON_LENGTHS_SECONDS}
          min={FINE_STEP_SECONDS}
          max={COUNTDOWN_SECONDS_RANGE.max}
          step={
            countdownSeconds < FINE_STEP_LIMIT_SECONDS ? FINE_STEP_SECONDS : COARSE_STEP_SECONDS
          }
          value={countdownSeconds}
          onChange={(seconds) => toolSettings.update({ countdownSeconds: seconds })}
        />
      )}
      <Text variant="caption" tone={connectedMode ? 'neutral' : 'amber'} isCentered>
        {t(`tools.countdown.hint.${connectedMode ?? 'offline'}`)}
      </Text>
    </TimingSheet>
  );
});
