import type { Linking } from 'react-native';

import type { InstalledAppsModule } from '../../../../modules/notification-listener';
import type { InstalledApps } from '../../installed-apps';
import { type IntentLauncherApi, openAppInfoPage } from './settings-pages';

const ICON_SIZE_PIXELS = 144;

export class AndroidInstalledApps implements InstalledApps {
  /** Rows of one app ask at the same time, and must not rewrite a file that another is loading. */
  private readonly iconRequests = new Map<string, Promise<string | null>>();

  constructor(
    private readonly nativeModule: InstalledAppsModule,
    private readonly intentLauncher: IntentLauncherApi,
    private readonly linking: Pick<typeof Linking, 'openURL'>,
  ) {}

  isAppInstalled(packageId: string): boolean {
    return this.nativeModule.isAppInstalled(packageId);
  }

  getAppIconUri(packageId: string): Promise<string | null> {
    const request =
      this.iconRequests.get(packageId) ??
      this.nativeModule.saveAppIcon(packageId, ICON_SIZE_PIXELS);
    this.iconRequests.set(packageId, request);
    return request;
  }

  async openApp(packageId: string): Promise<void> {
    const isOpened = await this.nativeModule.openApp(packageId);
    // A disabled app cannot be launched, and its App info page has the button that enables it.
    if (!isOpened) await this.openAppSettings(packageId);
  }

  openAppSettings(packageId: string): Promise<void> {
    return openAppInfoPage(this.intentLauncher, packageId);
  }

  async openUrl(url: string): Promise<void> {
    await this.linking.openURL(url);
  }
}
