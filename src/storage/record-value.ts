import type { RecordCollection } from './record-collection';
import type { CollectionDefinition, ValueDefinition } from './record-definition';

const VALUE_ID = 'value';

/** A single value is stored as a collection of at most one record. */
export function toCollectionDefinition<Data>(
  definition: ValueDefinition<Data>,
): CollectionDefinition<Data> {
  return { ...definition, getId: () => VALUE_ID };
}

/** One observable record with a default, such as a group of settings. */
export class RecordValue<Data extends object> {
  constructor(
    private readonly collection: RecordCollection<Data>,
    private readonly defaultValue: Data,
  ) {}

  get(): Data {
    return this.collection.get(VALUE_ID) ?? this.defaultValue;
  }

  /** Throws a ZodError, and stores nothing, if the result is invalid. */
  update(changes: Partial<Data>): void {
    this.collection.put({ ...this.get(), ...changes });
  }

  reset(): void {
    this.collection.remove(VALUE_ID);
  }
}
