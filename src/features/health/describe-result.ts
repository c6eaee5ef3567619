import type { Localization } from '../../i18n/localization';
import { PERMISSION_NAMES, type PermissionName } from '../../platform/permissions';
import { toLocalDateTime } from '../../scheduler/local-time';
import type { GapMonitor } from './gap-monitor';
import type { HealthCheckId } from './health-result';
import type { HealthStore } from './health-store';

export interface ResultSources {
  gapMonitor: GapMonitor;
  healthStore: HealthStore;
  localization: Localization;
}

/** The id of a check that needs a permission is that permission's name. */
export function getPermissionName(checkId: HealthCheckId): PermissionName {
  const permissionName = PERMISSION_NAMES.find((name) => name === checkId);
  if (!permissionName) throw new RangeError(`checkId must name a permission, received ${checkId}`);
  return permissionName;
}

/** One sentence on the current result of a check. Observable. */
export function describeResult(checkId: HealthCheckId, sources: ResultSources): string {
  const { gapMonitor, healthStore } = sources;
  const { t, formatters } = sources.localization;
  const resultCode = healthStore.results[checkId];
  switch (resultCode) {
    case 'permissionRequired':
    case 'permissionAdvised':
      return t(`permissions.missing.${getPermissionName(checkId)}`);
    case 'storageDamaged':
      return t('health.results.storageDamaged', { count: healthStore.damagedRecordCount });
    case 'watchdogGap': {
      const { durationMs = 0, endedAtMs = 0 } = gapMonitor.latestGap ?? {};
      return t('health.results.watchdogGap', {
        duration: formatters.formatMinutes(durationMs),
        time: formatters.formatTime(endedAtMs),
        date: formatters.formatDate(toLocalDateTime(endedAtMs, formatters.clock)),
      });
    }
    default:
      return t(`health.results.${resultCode}`);
  }
}
