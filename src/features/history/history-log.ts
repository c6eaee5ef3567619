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
  entry: historyEntrySchema,
});

const indexRecordSchema = z.object({ entryId: z.string(), sequenceNumber: z.int().min(0) });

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
 * A persistent ring buffer of entries, with an index by entry id. A kill between two writes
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
      getId: (record) => record.entryId,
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
      for (let offset = 1; offset <= nextSequenceNumber - firstSequenceNumber; offset += 1) {
        const slot = this.getSlot(nextSequenceNumber - offset);
        if (slot && slot.recordedAt < startMs) break;
        if (slot && !this.isExpired(slot.recordedAt)) entries.push(slot.entry);
      }
      return entries;
    });
  }

  findEntry(entryId: string): HistoryEntry | undefined {
    return this.findSlot(entryId)?.entry;
  }

  /** Replaces the entry with the same id, or appends. */
  putEntry(entry: HistoryEntry): void {
    this.slots.put({ ...(this.findSlot(entry.id) ?? this.allocateSlot(entry.id)), entry });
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

  private findSlot(entryId: string): Slot | undefined {
    const indexRecord = this.index.get(entryId);
    const slot = indexRecord && this.getSlot(indexRecord.sequenceNumber);
    return slot?.entry.id === entryId ? slot : undefined;
  }

  private allocateSlot(entryId: string): Omit<Slot, 'entry'> {
    const { firstSequenceNumber, nextSequenceNumber: sequenceNumber } = this.getBounds();
    if (sequenceNumber - firstSequenceNumber >= MAX_ENTRY_COUNT) this.removeFirstSlot();
    const recordedAt = this.clock.getNowMs();
    const bounds = this.getBounds();
    this.bounds.put({
      ...bounds,
      nextSequenceNumber: sequenceNumber + 1,
      firstRecordedAt: bounds.firstRecordedAt ?? recordedAt,
    });
    this.index.put({ entryId, sequenceNumber });
    return { sequenceNumber, recordedAt };
  }

  private removeFirstSlot(): void {
    const bounds = this.getBounds();
    const sequenceNumber = bounds.firstSequenceNumber;
    const slot = this.getSlot(sequenceNumber);
    if (slot) this.index.remove(slot.entry.id);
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
