import { createAtom, untracked } from 'mobx';
import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import { DAY_MS } from '../../scheduler/durations';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import { type HistoryEntry, historyEntrySchema } from './history-entry';

const MAX_ENTRY_COUNT = 5_000;
const RETENTION_MS = 7 * DAY_MS;
const BOUNDS_ID = 'value';

// Bounds the work at start-up after the phone has been off for days.
const MAX_REMOVALS_PER_CALL = 200;

const slotSchema = z.object({
  sequenceNumber: z.int().min(0),
  recordedAt: z.number(),
  lookupKeys: z.array(z.string()),
  entry: historyEntrySchema,
});

const indexRecordSchema = z.object({ lookupKey: z.string(), sequenceNumber: z.int().min(0) });

const boundsSchema = z.object({
  firstSequenceNumber: z.int().min(0),
  nextSequenceNumber: z.int().min(0),
  /** Lets `removeExpiredEntries` return without reading an entry. Null if the log is empty. */
  firstRecordedAt: z.number().nullable(),
});

type Slot = z.infer<typeof slotSchema>;
type Bounds = z.infer<typeof boundsSchema>;

function getSlotId(sequenceNumber: number): string {
  return String(sequenceNumber % MAX_ENTRY_COUNT);
}

/**
 * A persistent ring buffer of entries, with an index by lookup key. A kill between two writes
 * leaves at most an empty slot or an index record without a slot, and reads skip both.
 */
export class HistoryLog {
  private readonly slots: RecordCollection<Slot>;
  private readonly index: RecordCollection<z.infer<typeof indexRecordSchema>>;
  private readonly bounds: RecordCollection<Bounds>;
  private readonly entriesAtom = createAtom('HistoryLog.entries');

  constructor(
    database: Database,
    private readonly clock: Pick<Clock, 'getNowMs'>,
  ) {
    this.slots = database.openCollection({
      name: 'history-entries',
      schema: slotSchema,
      getId: (slot) => getSlotId(slot.sequenceNumber),
    });
    this.index = database.openCollection({
      name: 'history-index',
      schema: indexRecordSchema,
      getId: (record) => record.lookupKey,
    });
    this.bounds = database.openCollection({
      name: 'history-bounds',
      schema: boundsSchema,
      getId: () => BOUNDS_ID,
    });
    this.slots.changes.subscribe(() => this.entriesAtom.reportChanged());
  }

  /** Observable. The unexpired entries recorded from `startMs` on, the last recorded first. */
  listEntries(startMs: number): HistoryEntry[] {
    this.entriesAtom.reportObserved();
    return untracked(() => {
      const { firstSequenceNumber, nextSequenceNumber } = this.getBounds();
      const entries: HistoryEntry[] = [];
      for (let number = nextSequenceNumber - 1; number >= firstSequenceNumber; number -= 1) {
        const slot = this.getSlot(number);
        if (slot && slot.recordedAt < startMs) break;
        if (slot && !this.isExpired(slot.recordedAt)) entries.push(slot.entry);
      }
      return entries;
    });
  }

  findEntry(lookupKey: string): HistoryEntry | undefined {
    return this.findSlot(lookupKey)?.entry;
  }

  /** Replaces the entry with the same id, or appends. `aliases` are further lookup keys. */
  putEntry(entry: HistoryEntry, aliases: readonly string[] = []): void {
    const slot = this.findSlot(entry.id) ?? this.allocateSlot();
    const { sequenceNumber } = slot;
    const lookupKeys = [...new Set([...slot.lookupKeys, entry.id, ...aliases])];
    for (const lookupKey of lookupKeys.slice(slot.lookupKeys.length)) {
      this.index.put({ lookupKey, sequenceNumber });
    }
    this.slots.put({ ...slot, lookupKeys, entry });
  }

  rewriteEntries(rewriteEntry: (entry: HistoryEntry) => HistoryEntry): void {
    for (const slot of this.slots.getAll()) {
      this.slots.put({ ...slot, entry: rewriteEntry(slot.entry) });
    }
  }

  removeExpiredEntries(): void {
    for (let removalCount = 0; removalCount < MAX_REMOVALS_PER_CALL; removalCount += 1) {
      const { firstRecordedAt } = this.getBounds();
      if (firstRecordedAt === null || !this.isExpired(firstRecordedAt)) return;
      this.removeFirstSlot();
    }
  }

  removeAllEntries(): void {
    this.slots.replaceAll([]);
    this.index.replaceAll([]);
    this.bounds.replaceAll([]);
  }

  /** An entry dated far in the future, before the clock was corrected, expires too. */
  private isExpired(recordedAt: number): boolean {
    return Math.abs(this.clock.getNowMs() - recordedAt) >= RETENTION_MS;
  }

  private getSlot(sequenceNumber: number): Slot | undefined {
    const slot = this.slots.get(getSlotId(sequenceNumber));
    return slot?.sequenceNumber === sequenceNumber ? slot : undefined;
  }

  private findSlot(lookupKey: string): Slot | undefined {
    const indexRecord = this.index.get(lookupKey);
    const slot = indexRecord && this.getSlot(indexRecord.sequenceNumber);
    return slot?.lookupKeys.includes(lookupKey) ? slot : undefined;
  }

  private allocateSlot(): Omit<Slot, 'entry'> {
    const { firstSequenceNumber, nextSequenceNumber: sequenceNumber } = this.getBounds();
    if (sequenceNumber - firstSequenceNumber >= MAX_ENTRY_COUNT) this.removeFirstSlot();
    const recordedAt = this.clock.getNowMs();
    const bounds = this.getBounds();
    this.bounds.put({
      ...bounds,
      nextSequenceNumber: sequenceNumber + 1,
      firstRecordedAt: bounds.firstRecordedAt ?? recordedAt,
    });
    return { sequenceNumber, recordedAt, lookupKeys: [] };
  }

  private removeFirstSlot(): void {
    const bounds = this.getBounds();
    const sequenceNumber = bounds.firstSequenceNumber;
    for (const lookupKey of this.getSlot(sequenceNumber)?.lookupKeys ?? []) {
      // A later entry may have taken over an alias.
      if (this.index.get(lookupKey)?.sequenceNumber === sequenceNumber)
        this.index.remove(lookupKey);
    }
    this.slots.remove(getSlotId(sequenceNumber));

    const firstSequenceNumber = sequenceNumber + 1;
    const isEmpty = firstSequenceNumber >= bounds.nextSequenceNumber;
    const recordedAt = this.getSlot(firstSequenceNumber)?.recordedAt ?? bounds.firstRecordedAt;
    this.bounds.put({
      ...bounds,
      firstSequenceNumber,
      firstRecordedAt: isEmpty ? null : recordedAt,
    });
  }

  private getBounds(): Bounds {
    return this.bounds.get(BOUNDS_ID) ?? this.computeBounds();
  }

  /** Runs for an empty log, and after a damaged bounds record was quarantined. */
  private computeBounds(): Bounds {
    const slots = this.slots.getAll();
    slots.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    return {
      firstSequenceNumber: slots[0]?.sequenceNumber ?? 0,
      nextSequenceNumber: (slots.at(-1)?.sequenceNumber ?? -1) + 1,
      firstRecordedAt: slots[0]?.recordedAt ?? null,
    };
  }
}
