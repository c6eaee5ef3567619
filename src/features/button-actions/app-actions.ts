import type { Localization } from '../../i18n/localization';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import type { PauseStore } from '../notifications/pause-store';
import type { ProfileStore } from '../profiles/profile-store';
import type { CountdownStore } from '../tools/countdown-store';
import type { FindPhoneStore } from '../tools/find-phone-store';
import { type ActionResult, createFailure, createSuccess } from './action-result';

export interface AppActionStores {
  localization: Localization;
  countdownStore: CountdownStore;
  findPhoneStore: FindPhoneStore;
  pauseStore: PauseStore;
  profileStore: ProfileStore;
}

export function toggleFindPhone({ findPhoneStore }: AppActionStores): ActionResult {
  if (findPhoneStore.isActive) findPhoneStore.stopFindPhone();
  else findPhoneStore.startFindPhone();
  return createSuccess();
}

/** Selects the profile, or returns to automatic selection if it is already selected manually. */
export function toggleProfile(profileId: string | null, stores: AppActionStores): ActionResult {
  const { profileStore } = stores;
  const { t } = stores.localization;
  const profile = profileId === null ? null : profileStore.getProfile(profileId);
  if (profileId !== null && !profile) {
    return createFailure('unavailable', t('buttonActions.result.profileDeleted'));
  }
  if (profileStore.manualOverride?.profileId === profileId) {
    profileStore.clearManualOverride();
    return createSuccess(t('buttonActions.result.profileAutomatic'));
  }
  profileStore.setManualOverride(profileId);
  const name = profile?.name ?? t('buttonActions.defaultProfile');
  return createSuccess(t('buttonActions.result.profileSelected', { name }));
}

export function togglePause(pauseMinutes: number | null, stores: AppActionStores): ActionResult {
  const { pauseStore } = stores;
  const { t } = stores.localization;
  if (pauseStore.isPaused) {
    pauseStore.resumeAlerts();
    return createSuccess(t('buttonActions.result.resumed'));
  }
  pauseStore.pauseAlerts(pauseMinutes === null ? null : pauseMinutes * MINUTE_MS);
  return createSuccess(t('buttonActions.result.paused'));
}

export function startCountdown(countdownMinutes: number, stores: AppActionStores): ActionResult {
  const { t, formatters } = stores.localization;
  const durationMs = countdownMinutes * MINUTE_MS;
  stores.countdownStore.startCountdown(durationMs / SECOND_MS);
  const duration = formatters.formatDuration(durationMs);
  return createSuccess(t('buttonActions.result.countdownStarted', { duration }));
}
