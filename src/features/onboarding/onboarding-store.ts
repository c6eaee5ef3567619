import { makeObservable, observable, runInAction } from 'mobx';
import { z } from 'zod';

import type { Permissions } from '../../platform/permissions';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';

export type OnboardingStep = 'welcome' | 'bands' | 'permissions' | 'power';

/** Device state: a restored backup does not skip the permission requests on a new phone. */
export class OnboardingStore {
  private readonly value: RecordValue<{ isComplete: boolean }>;
  private hasVendorPowerSettings = false;

  constructor(
    database: Database,
    private readonly permissions: Permissions,
  ) {
    this.value = database.openValue({
      name: 'onboarding',
      schema: z.object({ isComplete: z.boolean() }),
      defaultValue: { isComplete: false },
    });
    makeObservable<this, 'hasVendorPowerSettings'>(this, { hasVendorPowerSettings: observable });
  }

  /** Observable. */
  get isComplete(): boolean {
    return this.value.get().isComplete;
  }

  /** Observable. Includes `power` once `loadSteps` has found the phone maker's settings page. */
  get steps(): OnboardingStep[] {
    const commonSteps: OnboardingStep[] = ['welcome', 'bands', 'permissions'];
    return this.hasVendorPowerSettings ? [...commonSteps, 'power'] : commonSteps;
  }

  async loadSteps(): Promise<void> {
    const hasVendorPowerSettings = await this.permissions.hasVendorPowerSettings();
    runInAction(() => {
      this.hasVendorPowerSettings = hasVendorPowerSettings;
    });
  }

  completeOnboarding(): void {
    if (!this.isComplete) this.value.update({ isComplete: true });
  }
}
