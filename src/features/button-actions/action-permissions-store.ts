import { action, makeObservable, observable } from 'mobx';

import type { ActivityLauncher } from '../../platform/activity-launcher';
import type { PermissionName } from '../../platform/permissions';
import type { PermissionsStore } from '../permissions/permissions-store';
import type { BindingStore } from './binding-store';
import { ACTION_PERMISSIONS, type ActionType, startsActivity } from './button-action';

/** What the bound actions need from Android in order to work with the app in the background. */
export class ActionPermissionsStore {
  hasAssociation = false;

  constructor(
    private readonly activityLauncher: ActivityLauncher,
    private readonly permissionsStore: PermissionsStore,
    private readonly bindingStore: BindingStore,
  ) {
    makeObservable(this, { hasAssociation: observable, refreshAssociation: action });
  }

  /** Observable. */
  get canStartFromBackground(): boolean {
    return this.hasAssociation || this.permissionsStore.isGranted('overlay');
  }

  /** Observable. Includes granted permissions. A companion association replaces `overlay`. */
  get requiredPermissions(): PermissionName[] {
    const types = this.bindingStore.activeBindings.map((binding) => binding.action.type);
    const permissionNames = new Set(types.flatMap((type) => ACTION_PERMISSIONS[type] ?? []));
    if (types.some(startsActivity) && !this.hasAssociation) permissionNames.add('overlay');
    return [...permissionNames];
  }

  refreshAssociation(): void {
    this.hasAssociation = this.activityLauncher.hasCompanionAssociation();
  }

  /** Resolves with whether the association exists afterwards. */
  async requestAssociation(macAddress: string): Promise<boolean> {
    await this.activityLauncher.requestCompanionAssociation(macAddress);
    this.refreshAssociation();
    return this.hasAssociation;
  }

  async requestActionPermission(type: ActionType): Promise<void> {
    const permissionName = ACTION_PERMISSIONS[type];
    if (permissionName) await this.permissionsStore.requestPermission(permissionName);
  }
}
