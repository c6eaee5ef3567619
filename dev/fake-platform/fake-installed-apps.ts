import { OFFICIAL_APPS } from '../../src/band/official-apps';
import type { InstalledApps } from '../../src/platform/installed-apps';

export class FakeInstalledApps implements InstalledApps {
  readonly packageIds = new Set(OFFICIAL_APPS.map((app) => app.packageId));
  readonly iconUris = new Map<string, string>();
  readonly openedPackageIds: string[] = [];
  readonly openedSettingsPackageIds: string[] = [];
  readonly openedUrls: string[] = [];

  isAppInstalled(packageId: string): boolean {
    return this.packageIds.has(packageId);
  }

  async getAppIconUri(packageId: string): Promise<string | null> {
    return this.iconUris.get(packageId) ?? null;
  }

  async openApp(packageId: string): Promise<void> {
    this.openedPackageIds.push(packageId);
  }

  async openAppSettings(packageId: string): Promise<void> {
    this.openedSettingsPackageIds.push(packageId);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
