import { makeAutoObservable } from 'mobx';

import type { KeyValueStore } from '../platform/key-value-storage';

/** Keeps the stored text of records that failed validation, so that no data is ever deleted. */
export class Quarantine {
  recordCount: number;

  constructor(private readonly store: KeyValueStore) {
    this.recordCount = store.getAllKeys().length;
    makeAutoObservable<this, 'store'>(this, { store: false });
  }

  addRecord(collectionName: string, id: string, storedText: string): void {
    const sequenceNumber = this.store.getAllKeys().length;
    this.store.setString(`${sequenceNumber}/${collectionName}/${id}`, storedText);
    // A record can be read for the first time during a render, where state must not change.
    void Promise.resolve().then(() => this.refreshRecordCount());
  }

  private refreshRecordCount(): void {
    this.recordCount = this.store.getAllKeys().length;
  }
}
