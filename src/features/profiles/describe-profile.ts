import type { Formatters } from '../../i18n/formatters';
import type { Translate } from '../../i18n/localization';
import { DAY_MS } from '../../scheduler/durations';
import { toLocalDateTime } from '../../scheduler/local-time';
import { parseTimeOfDay } from '../../scheduler/time-of-day';
import { EVERY_DAY_MASK } from '../../scheduler/weekdays';
import type { Profile } from './profile';
import type { ProfileStore } from './profile-store';

/** `200 m` or `1.5 km`. */
export function formatDistance(meters: number, formatters: Formatters, t: Translate): string {
  if (meters < 1_000)
    return t('profiles.distance.meters', { value: formatters.formatNumber(meters, 0) });
  const value = formatters.formatNumber(meters / 1_000, meters < 10_000 ? 1 : 0);
  return t('profiles.distance.kilometers', { value });
}

/** The weekday is named only for a boundary that is at least 24 hours ahead. */
function formatBoundary(epochMs: number, formatters: Formatters) {
  const { weekdayIndex } = toLocalDateTime(epochMs, formatters.clock);
  const isWithinDay = epochMs - formatters.clock.getNowMs() < DAY_MS;
  return {
    keySuffix: isWithinDay ? 'Until' : 'UntilWeekday',
    weekday: formatters.formatWeekday(weekdayIndex, 'short'),
    time: formatters.formatTime(epochMs),
  } as const;
}

/** `Work until 17:00`. */
export function describeActiveProfile(
  { activeProfile, activeUntilMs }: ProfileStore,
  formatters: Formatters,
  t: Translate,
): string {
  const name = activeProfile?.name ?? t('profiles.default');
  if (activeUntilMs === null) return name;
  const { keySuffix, ...values } = formatBoundary(activeUntilMs, formatters);
  return t(`profiles.week.active${keySuffix}`, { name, ...values });
}

/** Why the active profile is active, and until when. */
export function describeActivation(
  { manualOverride, activeUntilMs }: ProfileStore,
  formatters: Formatters,
  t: Translate,
): string {
  const source = manualOverride ? 'manual' : 'automatic';
  if (activeUntilMs === null) return t(`profiles.status.${source}`);
  const { keySuffix, ...values } = formatBoundary(activeUntilMs, formatters);
  return t(`profiles.status.${source}${keySuffix}`, values);
}

/** `Every day 22:30–06:45 · VIPs only`. */
export function describeProfile(profile: Profile, formatters: Formatters, t: Translate): string {
  return [...listConditions(profile, formatters, t), ...listOverrides(profile, t)].join(' · ');
}

function listConditions(profile: Profile, formatters: Formatters, t: Translate): string[] {
  const { isEnabled, weekdayMask, timeRange, geofence } = profile;
  if (!isEnabled) return [t('profiles.summary.manualOnly')];
  const days = formatters.formatWeekdayMask(weekdayMask);
  const conditions: string[] = [];
  if (timeRange) {
    const startTime = formatters.formatTimeOfDay(parseTimeOfDay(timeRange.startTime));
    const endTime = formatters.formatTimeOfDay(parseTimeOfDay(timeRange.endTime));
    conditions.push(t('profiles.summary.daysAndHours', { days, startTime, endTime }));
  } else if (weekdayMask !== EVERY_DAY_MASK) {
    conditions.push(days);
  }
  if (geofence) {
    const distance = formatDistance(geofence.radiusMeters, formatters, t);
    conditions.push(t('profiles.summary.within', { distance }));
  }
  return conditions.length > 0 ? conditions : [t('profiles.summary.always')];
}

function listOverrides({ overrides }: Profile, t: Translate): string[] {
  const { muteMode, muteGroups, vibrationStrength, appStates } = overrides;
  const appCount = Object.keys(appStates).length;
  return [
    muteMode !== 'none' && t(`profiles.mutes.${muteMode}`),
    muteMode === 'none' && muteGroups && t('profiles.summary.groupsMuted'),
    vibrationStrength !== 'normal' && t(`profiles.summary.${vibrationStrength}`),
    appCount > 0 && t('profiles.summary.apps', { count: appCount }),
  ].filter((description) => description !== false);
}
