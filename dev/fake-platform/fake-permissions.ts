import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
} from '../../src/platform/permissions';
import type { FakeBackgroundRuntime } from './fake-background-runtime';

export class FakePermissions implements Permissions {
  readonly grantedNames = new Set<PermissionName>(PERMISSION_NAMES);
  /** The simulated owner grants every request except these. */
  readonly refusedNames = new Set<PermissionName>();
  readonly requestedNames: PermissionName[] = [];
  isVendorPowerManagerInstalled = true;
  vendorPowerSettingsOpenCount = 0;
  locationSettingsOpenCount = 0;

  constructor(private readonly backgroundRuntime: FakeBackgroundRuntime) {}

  /** Changes a permission in the system's settings, then returns to the app. */
  setGranted(name: PermissionName, isGranted: boolean): void {
    if (isGranted) this.grantedNames.add(name);
    else this.grantedNames.delete(name);
    this.backgroundRuntime.reconcileTriggers.emit('foreground');
  }

  isGranted(name: PermissionName): boolean {
    return this.grantedNames.has(name);
  }

  async requestPermission(name: PermissionName): Promise<void> {
    this.requestedNames.push(name);
    if (!this.refusedNames.has(name)) this.grantedNames.add(name);
  }

  async openLocationSettings(): Promise<void> {
    this.locationSettingsOpenCount += 1;
  }

  async hasVendorPowerSettings(): Promise<boolean> {
    return this.isVendorPowerManagerInstalled;
  }

  async openVendorPowerSettings(): Promise<void> {
    this.vendorPowerSettingsOpenCount += 1;
  }
}
