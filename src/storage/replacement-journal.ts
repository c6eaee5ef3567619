import { transaction } from 'mobx';
import { z } from 'zod';

import type { Database } from './database';
import { recordEnvelopeSchema, unwrapRecord, wrapRecord } from './record-codec';
import type { CollectionDefinition } from './record-definition';
import type { RecordValue } from './record-value';

/** Records by the name of their store. */
export const storeContentsSchema = z.record(z.string(), z.array(recordEnvelopeSchema));

const journalSchema = z.object({
  /** Null while no replacement is pending. */
  replacement: z
    .object({ nextRecords: storeContentsSchema, removedRecords: storeContentsSchema })
    .nullable(),
});

interface StoreContent {
  definition: CollectionDefinition<unknown>;
  records: unknown[];
}

export function wrapStoreContents(contents: readonly StoreContent[]) {
  return Object.fromEntries(
    contents.map(({ definition, records }) => [
      definition.name,
      records.map((record) => wrapRecord(definition, record)),
    ]),
  );
}

/**
 * Replaces the content of several stores as one operation. Storage has no transactions, so the
 * single write of the journal record commits it, and `replayJournal` completes it after a kill.
 */
export class ReplacementJournal {
  private readonly journal: RecordValue<z.infer<typeof journalSchema>>;

  /** `definitions` lists every store that can be replaced. */
  constructor(
    private readonly database: Database,
    private readonly definitions: readonly CollectionDefinition<unknown>[],
  ) {
    this.journal = database.openValue({
      name: 'replacement-journal',
      schema: journalSchema,
      defaultValue: { replacement: null },
    });
  }

  replaceStores(contents: readonly StoreContent[]): void {
    const nextRecords = wrapStoreContents(contents);
    const removedRecords = wrapStoreContents(contents.map((item) => this.findRemovedRecords(item)));
    this.journal.update({ replacement: { nextRecords, removedRecords } });
    transaction(() => {
      for (const { definition, records } of contents) {
        this.database.openCollection(definition).replaceAll(records);
      }
    });
    // Reactions write derived records when the transaction ends, so the journal outlives it.
    this.journal.reset();
  }

  /** Emits every change of the pending replacement again. Does nothing if there is none. */
  replayJournal(): void {
    const { replacement } = this.journal.get();
    if (!replacement) return;
    transaction(() => {
      for (const definition of this.definitions) {
        const nextRecords = replacement.nextRecords[definition.name];
        if (!nextRecords) continue;
        const collection = this.database.openCollection(definition);
        // The kill may have come between a removal and its listeners, so each one is repeated.
        for (const envelope of replacement.removedRecords[definition.name] ?? []) {
          collection.put(unwrapRecord(definition, envelope));
        }
        collection.replaceAll(nextRecords.map((envelope) => unwrapRecord(definition, envelope)));
      }
    });
    this.journal.reset();
  }

  private findRemovedRecords({ definition, records }: StoreContent): StoreContent {
    const retainedIds = new Set(records.map((record) => definition.getId(record)));
    const storedRecords = this.database.openCollection(definition).getAll();
    return {
      definition,
      records: storedRecords.filter((record) => !retainedIds.has(definition.getId(record))),
    };
  }
}
