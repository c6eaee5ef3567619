import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { SECOND_MS } from '../../scheduler/durations';
import { useNowMs } from '../../ui/use-now';

/** What a TimingSheet shows for a tool that counts down. A null `endsAtMs` previews a start now. */
export function useRemainingTime(endsAtMs: number | null, totalMs: number) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowMs = useNowMs(SECOND_MS);
  const durationMs = endsAtMs === null ? totalMs : Math.max(0, endsAtMs - nowMs);

  return {
    durationMs,
    progress: Math.min(1, durationMs / totalMs),
    caption: t('tools.until', { time: formatters.formatTime(nowMs + durationMs) }),
    isRunning: endsAtMs !== null,
  };
}
