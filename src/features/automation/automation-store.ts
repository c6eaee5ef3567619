import { bytesToHex, equalBytes } from '@noble/ciphers/utils.js';
import { reaction } from 'mobx';
import { z } from 'zod';

import { encodeUtf8 } from '../../band/bytes';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { Database } from '../../storage/database';
import type { ValueDefinition } from '../../storage/record-definition';
import type { RecordValue } from '../../storage/record-value';

const TOKEN_BYTE_COUNT = 16;

const automationSettingsSchema = z.object({
  areCommandsEnabled: z.boolean(),
  areEventsEnabled: z.boolean(),
});

type AutomationSettings = z.infer<typeof automationSettingsSchema>;

export const AUTOMATION_SETTINGS: ValueDefinition<AutomationSettings> = {
  name: 'automation-settings',
  schema: automationSettingsSchema,
  defaultValue: { areCommandsEnabled: false, areEventsEnabled: false },
};

/** The switches for automation apps, and the token that their commands must carry. */
export class AutomationStore {
  readonly settings: RecordValue<AutomationSettings>;
  /** Separate from the settings, so that no backup holds it. */
  private readonly credentials: RecordValue<{ token: string | null }>;

  constructor(
    database: Database,
    private readonly platform: Pick<PlatformAdapters, 'broadcasts' | 'secureRandom'>,
  ) {
    this.settings = database.openValue(AUTOMATION_SETTINGS);
    this.credentials = database.openValue({
      name: 'automation-token',
      schema: z.object({ token: z.string().min(1).nullable() }),
      defaultValue: { token: null },
    });
    reaction(
      () => this.settings.get().areCommandsEnabled,
      (areCommandsEnabled) => {
        if (areCommandsEnabled && this.token === null) this.regenerateToken();
        platform.broadcasts.setCommandReceiverEnabled(areCommandsEnabled);
      },
      { fireImmediately: true },
    );
  }

  /** Observable. Null until commands are first enabled. */
  get token(): string | null {
    return this.credentials.get().token;
  }

  regenerateToken(): void {
    const bytes = this.platform.secureRandom.getRandomBytes(TOKEN_BYTE_COUNT);
    this.credentials.update({ token: bytesToHex(bytes) });
  }

  /** Compares in constant time, and ignores letter case. */
  isTokenValid(candidate: string): boolean {
    const { token } = this;
    return token !== null && equalBytes(encodeUtf8(candidate.toLowerCase()), encodeUtf8(token));
  }
}
