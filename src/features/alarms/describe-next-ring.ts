import type { Formatters } from '../../i18n/formatters';
import type { Translate } from '../../i18n/localization';

/** `Tomorrow, in 20 h 21 min`. */
export function describeNextRing(ringMs: number, formatters: Formatters, t: Translate): string {
  return t('alarms.nextRing', {
    day: formatters.formatDay(ringMs),
    duration: formatters.formatMinutes(ringMs - formatters.clock.getNowMs()),
  });
}
