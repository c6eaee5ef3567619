export interface InstalledApps {
  isAppInstalled(packageId: string): boolean;
  /** A URI that an Image can load, or null if the app is not visible to this one. */
  getAppIconUri(packageId: string): Promise<string | null>;
  openApp(packageId: string): Promise<void>;
  /** Opens the system's App info page. */
  openAppSettings(packageId: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}
