import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { z } from 'zod';

import type { SecureStorage } from '../platform/secure-storage';
import type { Database } from '../storage/database';
import type { RecordValue } from '../storage/record-value';
import { BandError } from './band-error';
import { type Band, bandSchema } from './band-record';

/** The Band record, and its auth key in secure storage. */
export class PairedBandStore {
  private readonly value: RecordValue<{ band: Band | null }>;

  constructor(
    database: Database,
    private readonly secureStorage: SecureStorage,
  ) {
    this.value = database.openValue({
      name: 'band',
      schema: z.object({ band: bandSchema.nullable() }),
      defaultValue: { band: null },
    });
  }

  get band(): Band | null {
    return this.value.get().band;
  }

  updateBand(changes: Partial<Band>): void {
    if (this.band) this.value.update({ band: { ...this.band, ...changes } });
  }

  /** Replaces the record at once, then deletes the previous record's key. */
  async replaceBand(band: Band | null): Promise<void> {
    const previousKeyRef = this.band?.authKeyRef;
    this.value.update({ band });
    if (previousKeyRef) await this.secureStorage.removeSecret(previousKeyRef);
  }

  async saveAuthKey(authKeyRef: string, authKey: Uint8Array): Promise<void> {
    await this.secureStorage.setSecret(authKeyRef, bytesToHex(authKey));
  }

  /** Resolves null if the band was paired without a key. */
  async loadAuthKey(): Promise<Uint8Array | null> {
    const authKeyRef = this.band?.authKeyRef;
    if (!authKeyRef) return null;
    const authKeyHex = await this.secureStorage.getSecret(authKeyRef);
    if (authKeyHex === null) {
      throw new BandError('key-required', 'Secure storage has no value for authKeyRef');
    }
    return hexToBytes(authKeyHex);
  }
}
