import { observable, runInAction } from 'mobx';

import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
} from '../../platform/permissions';

/** An observable copy of the system's permission state. */
export class PermissionsStore {
  private readonly grants = observable.map<PermissionName, boolean>();

  constructor(
    private readonly permissions: Permissions,
    private readonly reconcileState: () => void,
  ) {
    this.refreshPermissions();
  }

  isGranted(name: PermissionName): boolean {
    return this.grants.get(name) ?? false;
  }

  refreshPermissions(): void {
    runInAction(() => {
      for (const name of PERMISSION_NAMES) this.grants.set(name, this.permissions.isGranted(name));
    });
  }

  /** Asks only if the permission is missing. Resolves with whether it is granted afterwards. */
  async requestPermission(name: PermissionName): Promise<boolean> {
    if (!this.permissions.isGranted(name)) await this.permissions.requestPermission(name);
    this.reconcileState();
    return this.isGranted(name);
  }
}
