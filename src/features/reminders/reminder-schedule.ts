import { transaction } from 'mobx';
import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import { Emitter } from '../../platform/emitter';
import { SECOND_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { RecordValue } from '../../storage/record-value';
import {
  CALENDAR_REMINDERS,
  type CalendarReminder,
  type CustomReminder,
  type Reminder,
  REMINDERS,
} from './reminder';
import {
  advanceEntry,
  getFingerprint,
  MAX_CLOCK_SETBACK_MS,
  type Occurrence,
  planEntry,
} from './schedule-entry';
import { ScheduleIndex } from './schedule-index';
import {
  listUpcomingOccurrences,
  UPCOMING_OCCURRENCE_COUNT,
  type UpcomingOccurrence,
  upcomingOccurrenceSchema,
} from './upcoming-occurrences';

const DEADLINE = ['reminder', 'next'] as const;
const MAX_PAUSE_MS = 5 * SECOND_MS;

const summarySchema = z.object({
  upcoming: z.array(upcomingOccurrenceSchema),
  timeZoneId: z.string(),
  updatedAtMs: z.number(),
  /** The offset at `updatedAtMs`, in the time zone that the phone had then. */
  utcOffsetMs: z.number(),
  /** True while a change is being written, so that a process killed meanwhile plans again. */
  isStale: z.boolean(),
});

export interface DueReminder {
  reminder: Reminder;
  /** Oldest first. */
  occurrences: Occurrence[];
}

/**
 * Decides when each reminder is due. A stored summary holds the nearest occurrences, and one
 * scheduler deadline the earliest, so a process that starts with nothing due reads no reminder.
 */
export class ReminderSchedule {
  /** Emits again if the process dies before the occurrences are recorded as handled. */
  readonly dueReminders = new Emitter<DueReminder>();
  readonly index: ScheduleIndex;
  private readonly customReminders: RecordCollection<CustomReminder>;
  private readonly calendarReminders: RecordCollection<CalendarReminder>;
  private readonly summary: RecordValue<z.infer<typeof summarySchema>>;
  private isIndexRepaired = false;
  private pausedUntilMs = 0;

  constructor(
    database: Database,
    private readonly scheduler: Scheduler,
    private readonly clock: Clock,
  ) {
    this.index = new ScheduleIndex(database);
    this.customReminders = database.openCollection(REMINDERS);
    this.calendarReminders = database.openCollection(CALENDAR_REMINDERS);
    this.summary = database.openValue({
      name: 'reminder-summary',
      schema: summarySchema,
      defaultValue: { upcoming: [], timeZoneId: '', updatedAtMs: 0, utcOffsetMs: 0, isStale: true },
    });
    this.customReminders.changes.subscribe(({ id }) => this.handleReminderChange(id));
    this.calendarReminders.changes.subscribe(({ id }) => this.handleReminderChange(id));
    scheduler.registerHandler(DEADLINE[0], () => this.handleDeadline());
    this.index.subscribeToChanges(() => this.refreshSummary());
  }

  /** Observable. Nearest first. */
  get upcomingOccurrences(): UpcomingOccurrence[] {
    return this.summary.get().upcoming;
  }

  getReminder(id: string): Reminder | undefined {
    return this.customReminders.get(id) ?? this.calendarReminders.get(id);
  }

  /** Call before writing a reminder, so that a kill right after that write loses nothing. */
  markStale(): void {
    if (!this.summary.get().isStale) this.summary.update({ isStale: true });
  }

  /** Plans every reminder again after a time-zone change, a corrected date or an interrupted write. */
  reconcileSchedule(): void {
    const { isStale, timeZoneId, updatedAtMs } = this.summary.get();
    const wasClockWrong = updatedAtMs > this.clock.getNowMs() + MAX_CLOCK_SETBACK_MS;
    if (isStale || wasClockWrong || timeZoneId !== this.clock.getTimeZoneId()) {
      transaction(() => {
        this.summary.update({ isStale: true, timeZoneId: this.clock.getTimeZoneId() });
        if (!isStale) this.repairIndex();
        for (const id of this.listReminderIds()) this.planReminder(id);
        this.refreshSummary();
      });
    }
    this.applyDeadline();
  }

  /** Delays due reminders until `task` settles, for at most MAX_PAUSE_MS. */
  async pauseDuring(task: Promise<void>): Promise<void> {
    this.pausedUntilMs = this.clock.getNowMs() + MAX_PAUSE_MS;
    try {
      await task;
    } finally {
      this.pausedUntilMs = 0;
      this.applyDeadline();
    }
  }

  /** Once per process, restores the entries that were lost and drops those without a reminder. */
  repairIndex(): void {
    if (this.isIndexRepaired) return;
    this.isIndexRepaired = true;
    const unplannedIds = new Set(this.listReminderIds());
    transaction(() => {
      for (const { reminderId } of this.index.listEntries()) {
        if (!unplannedIds.delete(reminderId)) this.index.removeEntry(reminderId);
      }
      // Every occurrence after the wall-clock time of the summary's last update is still unhandled.
      const { updatedAtMs, utcOffsetMs } = this.summary.get();
      const fromMs = updatedAtMs + utcOffsetMs - this.clock.getUtcOffsetMs(updatedAtMs);
      for (const id of unplannedIds) this.planReminder(id, fromMs);
    });
  }

  private listReminderIds(): string[] {
    return [...this.customReminders.getIds(), ...this.calendarReminders.getIds()];
  }

  private handleReminderChange(id: string): void {
    this.markStale();
    const reminder = this.getReminder(id);
    const entry = this.index.getEntry(id);
    // Writing an unchanged entry keeps its pending occurrence, and refreshes the summary's titles.
    if (reminder && entry?.fingerprint === getFingerprint(reminder)) this.index.putEntry(entry);
    else this.planReminder(id);
  }

  private planReminder(id: string, fromMs = this.clock.getNowMs()): void {
    const { clock, index } = this;
    const reminder = this.getReminder(id);
    if (reminder) index.putEntry(planEntry(reminder, index.getEntry(id), fromMs, clock));
    else index.removeEntry(id);
  }

  private handleDeadline(): void {
    const nowMs = this.clock.getNowMs();
    if (nowMs < this.pausedUntilMs) {
      this.scheduler.setDeadline(...DEADLINE, this.pausedUntilMs);
      return;
    }
    transaction(() => {
      this.repairIndex();
      this.emitDueReminders(nowMs);
      this.refreshSummary();
    });
  }

  private emitDueReminders(nowMs: number): void {
    for (;;) {
      const [entry] = this.index.listEntries(1);
      if (!entry?.pending || entry.pending.dueAtMs > nowMs) return;
      const reminder = this.getReminder(entry.reminderId);
      if (reminder && entry.fingerprint === getFingerprint(reminder)) {
        const { dueOccurrences, nextEntry } = advanceEntry(reminder, entry, nowMs, this.clock);
        this.dueReminders.emit({ reminder, occurrences: dueOccurrences });
        this.index.putEntry(nextEntry);
      } else {
        this.planReminder(entry.reminderId);
      }
    }
  }

  private refreshSummary(): void {
    this.repairIndex();
    const pendingOccurrences = this.index
      .listEntries(UPCOMING_OCCURRENCE_COUNT)
      .flatMap(({ reminderId, pending }) => {
        const reminder = this.getReminder(reminderId);
        if (!reminder) this.index.removeEntry(reminderId);
        return reminder && pending ? [{ reminder, occurrence: pending }] : [];
      });
    this.summary.update({
      upcoming: listUpcomingOccurrences(pendingOccurrences, this.clock),
      updatedAtMs: this.clock.getNowMs(),
      utcOffsetMs: this.clock.getUtcOffsetMs(this.clock.getNowMs()),
      isStale: false,
    });
    this.applyDeadline();
  }

  private applyDeadline(): void {
    const [nextOccurrence] = this.upcomingOccurrences;
    if (nextOccurrence) this.scheduler.setDeadline(...DEADLINE, nextOccurrence.dueAtMs);
    else this.scheduler.cancelDeadline(...DEADLINE);
  }
}
