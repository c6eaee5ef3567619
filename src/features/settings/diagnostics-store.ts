import { compareStructural, reaction } from 'mobx';
import { z } from 'zod';

import type { PairedBandStore } from '../../band/paired-band-store';
import type { Diagnostics } from '../../platform/diagnostics';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';

/** The owner's consent to diagnostics. It is device state, so a restore cannot give it. */
export class DiagnosticsStore {
  readonly isAvailable: boolean;
  private readonly consent: RecordValue<{ isEnabled: boolean }>;

  constructor(database: Database, diagnostics: Diagnostics, pairedBandStore: PairedBandStore) {
    this.isAvailable = diagnostics.isAvailable;
    this.consent = database.openValue({
      name: 'diagnostics-consent',
      schema: z.object({ isEnabled: z.boolean() }),
      defaultValue: { isEnabled: false },
    });
    reaction(
      () => ({
        model: pairedBandStore.band?.modelId ?? null,
        firmwareVersion: pairedBandStore.band?.firmwareVersion ?? null,
      }),
      (metadata) => diagnostics.setBandMetadata(metadata),
      { fireImmediately: true, equals: compareStructural },
    );
    reaction(
      () => this.isEnabled,
      (isEnabled) => diagnostics.setEnabled(isEnabled),
      { fireImmediately: true },
    );
  }

  /** Observable. */
  get isEnabled(): boolean {
    return this.consent.get().isEnabled;
  }

  setEnabled(isEnabled: boolean): void {
    this.consent.update({ isEnabled });
  }
}
