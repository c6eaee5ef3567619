import type { Translate } from '../../i18n/localization';
import type { AlarmStore } from './alarm-store';

/** The caption for Home, or undefined unless there are alarms and the band holds them all. */
export function describeAlarmSync(alarmStore: AlarmStore, t: Translate): string | undefined {
  const isInSync = alarmStore.syncStatus === 'synced' && alarmStore.alarms.length > 0;
  return isInSync ? t('alarms.inSyncCaption') : undefined;
}
