import type { KeyValueStorage } from '../platform/key-value-storage';
import { Quarantine } from './quarantine';
import { RecordCollection } from './record-collection';
import type { CollectionDefinition, ValueDefinition } from './record-definition';
import { RecordValue, toCollectionDefinition } from './record-value';

export class Database {
  readonly quarantine: Quarantine;
  private readonly collections = new Map<string, unknown>();

  constructor(private readonly storage: KeyValueStorage) {
    this.quarantine = new Quarantine(storage.openStore('quarantine'));
  }

  /** Every call with the same `definition.name` returns the same collection. */
  openCollection<Data>(definition: CollectionDefinition<Data>): RecordCollection<Data> {
    if (!this.collections.has(definition.name)) {
      const store = this.storage.openStore(definition.name);
      this.collections.set(
        definition.name,
        new RecordCollection(definition, store, this.quarantine),
      );
    }
    return this.collections.get(definition.name) as RecordCollection<Data>;
  }

  openValue<Data extends object>(definition: ValueDefinition<Data>): RecordValue<Data> {
    const collection = this.openCollection(toCollectionDefinition(definition));
    return new RecordValue(collection, definition.defaultValue);
  }
}
