import type { OfficialApp } from '../../band/official-apps';
import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { PermissionsStore } from '../permissions/permissions-store';
import type { ConnectionFix } from './connection-problems';

const STORE_PAGE_URL = 'https://play.google.com/store/apps/details?id=';

type AppLaunchPlatform = Pick<PlatformAdapters, 'errorLog' | 'installedApps'>;

interface ConnectionFixContext {
  platform: AppLaunchPlatform & Pick<PlatformAdapters, 'bluetooth'>;
  permissionsStore: PermissionsStore;
  officialApp: OfficialApp;
  openKeyEntry: () => void;
  /** Called when the fix is known to have worked. A fix in another app reports no result. */
  retryConnection: () => void;
}

/** Opens the app, or its store page if it is not installed. */
export function openOfficialApp(platform: AppLaunchPlatform, { packageId }: OfficialApp): void {
  const { errorLog, installedApps } = platform;
  const task = installedApps.isAppInstalled(packageId)
    ? installedApps.openApp(packageId)
    : installedApps.openUrl(STORE_PAGE_URL + packageId);
  runDetached(errorLog, 'open-official-app', task);
}

async function performFix(fix: ConnectionFix, context: ConnectionFixContext): Promise<void> {
  const { platform, permissionsStore, officialApp, openKeyEntry, retryConnection } = context;
  switch (fix) {
    case 'enableBluetooth':
      await platform.bluetooth.requestEnable();
      if (platform.bluetooth.isEnabled()) retryConnection();
      break;
    case 'allowBluetooth':
      if (await permissionsStore.requestPermission('bluetooth')) retryConnection();
      break;
    case 'allowNotifications':
      if (await permissionsStore.requestPermission('postNotifications')) retryConnection();
      break;
    case 'enterKey':
      openKeyEntry();
      break;
    case 'openAppInfo':
      await platform.installedApps.openAppSettings(officialApp.packageId);
      break;
    case 'openOfficialApp':
    case 'installOfficialApp':
      openOfficialApp(platform, officialApp);
  }
}

export function applyConnectionFix(fix: ConnectionFix, context: ConnectionFixContext): void {
  runDetached(context.platform.errorLog, 'connection-fix', performFix(fix, context));
}
