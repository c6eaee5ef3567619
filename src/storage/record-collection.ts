import { createAtom, type IAtom, transaction } from 'mobx';

import { Emitter } from '../platform/emitter';
import type { KeyValueStore } from '../platform/key-value-storage';
import type { Quarantine } from './quarantine';
import { unwrapRecord, wrapRecord } from './record-codec';
import type { CollectionDefinition } from './record-definition';

export interface RecordChange<Data> {
  id: string;
  previous: Data | undefined;
  /** Undefined if the record was removed. */
  current: Data | undefined;
}

/**
 * Records of one kind, one per storage key. Reads are lazy, cached and observable by MobX, so
 * start-up and writes cost the same however many records exist. Treat records as immutable.
 */
export class RecordCollection<Data> {
  readonly changes = new Emitter<RecordChange<Data>>();
  private readonly cache = new Map<string, Data>();
  private readonly listAtom = createAtom('RecordCollection.list');
  private readonly recordAtoms = new Map<string, IAtom>();
  private isFullyLoaded = false;

  constructor(
    private readonly definition: CollectionDefinition<Data>,
    private readonly store: KeyValueStore,
    private readonly quarantine: Quarantine,
  ) {}

  get(id: string): Data | undefined {
    this.observeRecord(id);
    return this.loadRecord(id);
  }

  /** The order is unspecified. The first call reads every record. */
  getAll(): Data[] {
    this.listAtom.reportObserved();
    if (!this.isFullyLoaded) {
      for (const id of this.store.getAllKeys()) this.loadRecord(id);
      this.isFullyLoaded = true;
    }
    return [...this.cache.values()];
  }

  /** Lists the stored ids without reading their records. */
  getIds(): string[] {
    this.listAtom.reportObserved();
    return this.store.getAllKeys();
  }

  /** Inserts or replaces a record. Throws a ZodError, and stores nothing, if it is invalid. */
  put(record: Data): void {
    const current = this.definition.schema.parse(record);
    const id = this.definition.getId(current);
    const previous = this.loadRecord(id);
    this.store.setString(id, JSON.stringify(wrapRecord(this.definition, current)));
    this.cache.set(id, current);
    this.reportChange({ id, previous, current });
  }

  remove(id: string): void {
    const previous = this.loadRecord(id);
    if (previous === undefined) return;
    this.store.removeKey(id);
    this.cache.delete(id);
    this.reportChange({ id, previous, current: undefined });
  }

  replaceAll(records: readonly Data[]): void {
    const retainedIds = new Set(records.map((record) => this.definition.getId(record)));
    transaction(() => {
      for (const record of records) this.put(record);
      for (const id of this.store.getAllKeys()) {
        if (!retainedIds.has(id)) this.remove(id);
      }
    });
  }

  private loadRecord(id: string): Data | undefined {
    const cachedRecord = this.cache.get(id);
    if (cachedRecord !== undefined || this.isFullyLoaded) return cachedRecord;
    const storedText = this.store.getString(id);
    if (storedText === undefined) return undefined;
    try {
      const record = unwrapRecord(this.definition, JSON.parse(storedText));
      this.cache.set(id, record);
      return record;
    } catch {
      this.quarantine.addRecord(this.definition.name, id, storedText);
      this.store.removeKey(id);
      return undefined;
    }
  }

  private observeRecord(id: string): void {
    const atom =
      this.recordAtoms.get(id) ??
      createAtom('RecordCollection.record', undefined, () => this.recordAtoms.delete(id));
    if (atom.reportObserved()) this.recordAtoms.set(id, atom);
  }

  private reportChange(change: RecordChange<Data>): void {
    transaction(() => {
      this.recordAtoms.get(change.id)?.reportChanged();
      this.listAtom.reportChanged();
      this.changes.emit(change);
    });
  }
}
