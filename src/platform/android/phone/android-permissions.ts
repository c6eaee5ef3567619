import type { PermissionsAndroid } from 'react-native';
import type notifee from 'react-native-notify-kit';

import type { PermissionStatusModule } from '../../../../modules/phone-control';
import type { PermissionName, Permissions } from '../../permissions';
import { getRuntimePermissions } from './permission-requirements';
import {
  type AppIdentity,
  findSettingsPage,
  type IntentLauncherApi,
  openAppInfoPage,
} from './settings-pages';

interface PermissionsDependencies {
  statusModule: PermissionStatusModule;
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'requestMultiple'>;
  intentLauncher: IntentLauncherApi;
  notifee: Pick<typeof notifee, 'getPowerManagerInfo' | 'openPowerManagerSettings'>;
  identity: AppIdentity;
}

export class AndroidPermissions implements Permissions {
  constructor(private readonly dependencies: PermissionsDependencies) {}

  isGranted(name: PermissionName): boolean {
    const { statusModule, identity } = this.dependencies;
    switch (name) {
      case 'notificationAccess':
        return statusModule.hasNotificationAccess();
      case 'batteryExemption':
        return statusModule.hasBatteryExemption();
      case 'postNotifications':
        return statusModule.canPostNotifications();
      case 'exactAlarms':
        return statusModule.canScheduleExactAlarms();
      case 'doNotDisturbAccess':
        return statusModule.hasDoNotDisturbAccess();
      case 'overlay':
        return statusModule.canDrawOverlays();
      default: {
        const { required } = getRuntimePermissions(name, identity.apiLevel);
        return required.every((permission) => statusModule.hasPermission(permission));
      }
    }
  }

  async requestPermission(name: PermissionName): Promise<void> {
    // Android ignores a request for background location until foreground location is granted.
    if (name === 'backgroundLocation' && !this.isGranted('location')) {
      await this.requestPermission('location');
      if (!this.isGranted('location')) return;
    }
    const { permissionsAndroid, identity } = this.dependencies;
    const { required, optional = [] } = getRuntimePermissions(name, identity.apiLevel);
    if (required.length > 0) {
      const results = await permissionsAndroid.requestMultiple([...required, ...optional]);
      const isBlocked = required.some((permission) => results[permission] === 'never_ask_again');
      if (!isBlocked) return;
    }
    await this.openSettingsPage(name);
  }

  async openLocationSettings(): Promise<void> {
    const { intentLauncher } = this.dependencies;
    await intentLauncher.startActivityAsync('android.settings.LOCATION_SOURCE_SETTINGS');
  }

  async hasVendorPowerSettings(): Promise<boolean> {
    const { activity } = await this.dependencies.notifee.getPowerManagerInfo();
    return Boolean(activity);
  }

  openVendorPowerSettings(): Promise<void> {
    return this.dependencies.notifee.openPowerManagerSettings();
  }

  private async openSettingsPage(name: PermissionName): Promise<void> {
    const { intentLauncher, identity } = this.dependencies;
    const openAppInfo = () => openAppInfoPage(intentLauncher, identity.packageId);
    const page = findSettingsPage(name, identity);
    if (!page) return openAppInfo();
    const { action, ...parameters } = page;
    // Phone makers may leave out any settings page.
    await intentLauncher.startActivityAsync(action, parameters).catch(openAppInfo);
  }
}
