import type { Translate } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { type ActionResult, createFailure, createSuccess } from './action-result';
import {
  ACTION_PERMISSIONS,
  type ActionOfType,
  type ActionType,
  startsActivity,
} from './button-action';
import type { SelfieStore } from './selfie-store';

/** Android reports neither a blocked Activity start nor a blocked broadcast, so this runs first. */
export function hasActionPermissions(type: ActionType, platform: PlatformAdapters): boolean {
  const { activityLauncher, permissions } = platform;
  const permissionName = ACTION_PERMISSIONS[type];
  if (permissionName && !permissions.isGranted(permissionName)) return false;
  return (
    !startsActivity(type) ||
    activityLauncher.isAppInForeground() ||
    activityLauncher.hasCompanionAssociation() ||
    permissions.isGranted('overlay')
  );
}

export function startVoiceAssistant(platform: PlatformAdapters, t: Translate): ActionResult {
  if (platform.activityLauncher.startVoiceAssistant()) return createSuccess();
  return createFailure('unavailable', t('buttonActions.result.noAssistant'));
}

export function takeSelfie(
  action: ActionOfType<'selfie'>,
  { phoneStatus }: PlatformAdapters,
  selfieStore: SelfieStore,
): ActionResult {
  // Showing the camera over the lock screen would expose the whole app.
  if (phoneStatus.isLocked() || !phoneStatus.isScreenOn()) return createFailure('phone-locked');
  selfieStore.requestPhoto(action);
  return createSuccess();
}
