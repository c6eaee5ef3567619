import { z } from 'zod';

import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';

/** Device state: a restored backup does not skip the permission requests on a new phone. */
export class OnboardingStore {
  private readonly value: RecordValue<{ isComplete: boolean }>;

  constructor(database: Database) {
    this.value = database.openValue({
      name: 'onboarding',
      schema: z.object({ isComplete: z.boolean() }),
      defaultValue: { isComplete: false },
    });
  }

  /** Observable. */
  get isComplete(): boolean {
    return this.value.get().isComplete;
  }

  completeOnboarding(): void {
    this.value.update({ isComplete: true });
  }
}
