import BTree from 'sorted-btree';
import { z } from 'zod';

import type { Database } from '../storage/database';
import type { RecordCollection } from '../storage/record-collection';
import type { RecordValue } from '../storage/record-value';

const deadlineSchema = z.object({ kind: z.string(), key: z.string(), dueAtMs: z.number() });
const summarySchema = z.object({ earliestDueAtMs: z.number().nullable() });

export type Deadline = z.infer<typeof deadlineSchema>;

function getDeadlineId({ kind, key }: Pick<Deadline, 'kind' | 'key'>): string {
  return `${kind}/${key}`;
}

function compareDeadlines(left: Deadline, right: Deadline): number {
  if (left.dueAtMs !== right.dueAtMs) return left.dueAtMs - right.dueAtMs;
  const leftId = getDeadlineId(left);
  const rightId = getDeadlineId(right);
  if (leftId === rightId) return 0;
  return leftId < rightId ? -1 : 1;
}

/**
 * Persisted deadlines in due order. The earliest due time is stored separately, so a process that
 * starts with nothing due reads no deadline. That value is never later than the true one, even if
 * the process dies between two writes.
 */
export class DeadlineStore {
  private readonly deadlines: RecordCollection<Deadline>;
  private readonly summary: RecordValue<z.infer<typeof summarySchema>>;
  private sortedIndex: BTree<Deadline, undefined> | null = null;

  constructor(database: Database) {
    this.deadlines = database.openCollection<Deadline>({
      name: 'deadlines',
      schema: deadlineSchema,
      getId: getDeadlineId,
    });
    this.summary = database.openValue({
      name: 'deadline-summary',
      schema: summarySchema,
      // A missing summary counts as due, which rebuilds it from the deadlines.
      defaultValue: { earliestDueAtMs: 0 },
    });
  }

  getEarliestDueAtMs(): number | null {
    return this.summary.get().earliestDueAtMs;
  }

  getDeadline(kind: string, key: string): Deadline | undefined {
    return this.deadlines.get(getDeadlineId({ kind, key }));
  }

  putDeadline(deadline: Deadline): void {
    const previous = this.getDeadline(deadline.kind, deadline.key);
    if (previous?.dueAtMs === deadline.dueAtMs) return;
    if (deadline.dueAtMs < (this.getEarliestDueAtMs() ?? Infinity)) {
      this.summary.update({ earliestDueAtMs: deadline.dueAtMs });
    }
    this.deadlines.put(deadline);
    this.sortedIndex?.set(deadline, undefined);
    if (previous) this.removeFromIndex(previous);
  }

  removeDeadline(kind: string, key: string): void {
    const previous = this.getDeadline(kind, key);
    if (!previous) return;
    this.deadlines.remove(getDeadlineId(previous));
    this.removeFromIndex(previous);
  }

  /** The earliest deadline that is due at `nowMs`. */
  findDueDeadline(nowMs: number): Deadline | undefined {
    if (nowMs < (this.getEarliestDueAtMs() ?? Infinity)) return undefined;
    const earliest = this.refreshSummary();
    return earliest && earliest.dueAtMs <= nowMs ? earliest : undefined;
  }

  private removeFromIndex(deadline: Deadline): void {
    this.sortedIndex?.delete(deadline);
    if (deadline.dueAtMs === this.getEarliestDueAtMs()) this.refreshSummary();
  }

  private refreshSummary(): Deadline | undefined {
    this.sortedIndex ??= new BTree(
      this.deadlines.getAll().map((deadline): [Deadline, undefined] => [deadline, undefined]),
      compareDeadlines,
    );
    const earliest = this.sortedIndex.minKey();
    const earliestDueAtMs = earliest?.dueAtMs ?? null;
    if (earliestDueAtMs !== this.getEarliestDueAtMs()) this.summary.update({ earliestDueAtMs });
    return earliest;
  }
}
