import type * as IntentLauncher from 'expo-intent-launcher';

import type { PermissionName } from '../../permissions';

const ANDROID_11 = 30;

export type IntentLauncherApi = Pick<typeof IntentLauncher, 'startActivityAsync'>;

export interface AppIdentity {
  packageId: string;
  apiLevel: number;
  listenerComponentName: string;
}

type SettingsPage = { action: string } & IntentLauncher.IntentLauncherParams;

/** Resolves when the user is back in the app. */
export async function openAppInfoPage(
  intentLauncher: IntentLauncherApi,
  packageId: string,
): Promise<void> {
  const data = `package:${packageId}`;
  await intentLauncher.startActivityAsync('android.settings.APPLICATION_DETAILS_SETTINGS', {
    data,
  });
}

/** Returns null for a permission that is changed on the App info page. */
export function findSettingsPage(name: PermissionName, identity: AppIdentity): SettingsPage | null {
  const data = `package:${identity.packageId}`;
  switch (name) {
    case 'notificationAccess':
      return getNotificationAccessPage(identity);
    case 'batteryExemption':
      return { action: 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS', data };
    case 'postNotifications':
      return {
        action: 'android.settings.APP_NOTIFICATION_SETTINGS',
        extra: { 'android.provider.extra.APP_PACKAGE': identity.packageId },
      };
    case 'exactAlarms':
      return { action: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM', data };
    case 'doNotDisturbAccess':
      return { action: 'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS' };
    case 'overlay':
      return { action: 'android.settings.action.MANAGE_OVERLAY_PERMISSION', data };
    default:
      return null;
  }
}

function getNotificationAccessPage({ apiLevel, listenerComponentName }: AppIdentity): SettingsPage {
  if (apiLevel < ANDROID_11) {
    return { action: 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS' };
  }
  return {
    action: 'android.settings.NOTIFICATION_LISTENER_DETAIL_SETTINGS',
    extra: { 'android.provider.extra.NOTIFICATION_LISTENER_COMPONENT_NAME': listenerComponentName },
  };
}
