import { createAtom, reaction } from 'mobx';
import BTree from 'sorted-btree';

import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import { type ScheduleEntry, scheduleEntrySchema } from './schedule-entry';

function compareEntries(left: ScheduleEntry, right: ScheduleEntry): number {
  const leftDueAtMs = left.pending?.dueAtMs ?? Infinity;
  const rightDueAtMs = right.pending?.dueAtMs ?? Infinity;
  if (leftDueAtMs !== rightDueAtMs) return leftDueAtMs < rightDueAtMs ? -1 : 1;
  if (left.reminderId === right.reminderId) return 0;
  return left.reminderId < right.reminderId ? -1 : 1;
}

/**
 * One persisted entry per reminder, in due order, followed by those with nothing pending. The first
 * ordered read loads every entry; each operation after that takes logarithmic time.
 */
export class ScheduleIndex {
  private readonly orderAtom = createAtom('ScheduleIndex.order');
  private readonly entries: RecordCollection<ScheduleEntry>;
  private sortedEntries: BTree<ScheduleEntry, undefined> | null = null;

  constructor(database: Database) {
    this.entries = database.openCollection({
      name: 'reminder-schedule',
      schema: scheduleEntrySchema,
      getId: (entry) => entry.reminderId,
    });
    this.entries.changes.subscribe(({ previous, current }) => {
      if (previous) this.sortedEntries?.delete(previous);
      if (current) this.sortedEntries?.set(current, undefined);
      this.orderAtom.reportChanged();
    });
  }

  /** Calls `listener` after each change, and only once for all changes in a MobX transaction. */
  subscribeToChanges(listener: () => void): void {
    reaction(() => this.orderAtom.reportObserved(), listener, { equals: () => false });
  }

  getEntry(reminderId: string): ScheduleEntry | undefined {
    return this.entries.get(reminderId);
  }

  putEntry(entry: ScheduleEntry): void {
    this.entries.put(entry);
  }

  removeEntry(reminderId: string): void {
    this.entries.remove(reminderId);
  }

  /** Observable. */
  listEntries(maxCount?: number): ScheduleEntry[] {
    this.orderAtom.reportObserved();
    this.sortedEntries ??= new BTree(
      this.entries.getAll().map((entry): [ScheduleEntry, undefined] => [entry, undefined]),
      compareEntries,
    );
    const entries: ScheduleEntry[] = [];
    for (const entry of this.sortedEntries.keys()) {
      if (entries.length === maxCount) break;
      entries.push(entry);
    }
    return entries;
  }
}
