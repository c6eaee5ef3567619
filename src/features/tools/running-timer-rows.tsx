import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { HOUR_MS, SECOND_MS } from '../../scheduler/durations';
import { RunningTimerRow } from '../../ui/running-timer-row';
import { useNowMs } from '../../ui/use-now';
import type { NapStore } from '../alarms/nap-store';
import { RunningNapRow } from '../alarms/running-nap-row';
import type { CountdownStore } from './countdown-store';
import type { TimerStore } from './timer-store';
import { TOOL_APPEARANCES } from './tool-appearances';

interface RunningTimerRowsProps {
  timerStore: TimerStore;
  countdownStore: CountdownStore;
  napStore: NapStore;
}

/** One row for each of the timer, the countdown and the nap that is running. */
export const RunningTimerRows = observer(function RunningTimerRows(props: RunningTimerRowsProps) {
  const { timerStore, countdownStore, napStore } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { startedAtMs } = timerStore;
  const { endsAtMs } = countdownStore;
  const nowMs = useNowMs(startedAtMs === null && endsAtMs === null ? HOUR_MS : SECOND_MS);

  return (
    <>
      {startedAtMs !== null && (
        <RunningTimerRow
          {...TOOL_APPEARANCES.timer}
          durationMs={nowMs - startedAtMs}
          caption={t('tools.timer.startedAt', { time: formatters.formatTime(startedAtMs) })}
          onStop={() => timerStore.stopTimer()}
        />
      )}
      {endsAtMs !== null && (
        <RunningTimerRow
          {...TOOL_APPEARANCES.countdown}
          durationMs={endsAtMs - nowMs}
          caption={t('tools.countdown.endsAt', { time: formatters.formatTime(endsAtMs) })}
          onStop={() => countdownStore.stopCountdown()}
        />
      )}
      <RunningNapRow napStore={napStore} />
    </>
  );
});
