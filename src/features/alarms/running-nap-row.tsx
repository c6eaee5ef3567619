import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { HOUR_MS, SECOND_MS } from '../../scheduler/durations';
import { RunningTimerRow } from '../../ui/running-timer-row';
import { useNowMs } from '../../ui/use-now';
import type { NapStore } from './nap-store';

export const RunningNapRow = observer(function RunningNapRow({ napStore }: { napStore: NapStore }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { endsAtMs } = napStore;
  const nowMs = useNowMs(endsAtMs === null ? HOUR_MS : SECOND_MS);
  if (endsAtMs === null) return null;

  return (
    <RunningTimerRow
      icon="power-sleep"
      tone="violet"
      durationMs={endsAtMs - nowMs}
      caption={t('alarms.nap.endsAt', { time: formatters.formatTime(endsAtMs) })}
      onStop={() => napStore.stopNap()}
    />
  );
});
