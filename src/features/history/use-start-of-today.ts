import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { getStartOfDayMs } from '../../scheduler/local-time';
import { useNowMs } from '../../ui/use-now';

/** The last local midnight. It advances while the screen is open. */
export function useStartOfTodayMs(): number {
  return getStartOfDayMs(useNowMs(MINUTE_MS), useFormatters().clock);
}
