import { computed, makeObservable, observable, runInAction } from 'mobx';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { HOUR_MS } from '../../scheduler/durations';
import { toLocalDateTime } from '../../scheduler/local-time';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import { type CustomReminder, type Reminder, REMINDERS } from './reminder';
import { buildReminderListItems, type ReminderListItem } from './reminder-list-items';
import type { ReminderSchedule } from './reminder-schedule';
import type { UpcomingOccurrence } from './upcoming-occurrences';

/** The reminders as the screens read and edit them. */
export class ReminderStore {
  private isListLoaded = false;
  private readonly reminders: RecordCollection<CustomReminder>;

  constructor(
    database: Database,
    private readonly schedule: ReminderSchedule,
    private readonly platform: Pick<PlatformAdapters, 'clock' | 'secureRandom'>,
  ) {
    this.reminders = database.openCollection(REMINDERS);
    makeObservable<this, 'isListLoaded'>(this, { isListLoaded: observable, listItems: computed });
  }

  get nextOccurrence(): UpcomingOccurrence | null {
    return this.schedule.upcomingOccurrences[0] ?? null;
  }

  /** Null until `loadList` is called. */
  get listItems(): ReminderListItem[] | null {
    if (!this.isListLoaded) return null;
    return buildReminderListItems(this.schedule.index.listEntries(), this.platform.clock);
  }

  loadList(): void {
    this.schedule.repairIndex();
    runInAction(() => (this.isListLoaded = true));
  }

  getReminder(id: string): Reminder | undefined {
    return this.schedule.getReminder(id);
  }

  /** An unsaved reminder for the next full hour. */
  createDraft(): CustomReminder {
    const { clock, secureRandom } = this.platform;
    const { year, month, day, hour } = toLocalDateTime(clock.getNowMs() + HOUR_MS, clock);
    return {
      id: secureRandom.createUuid(),
      source: 'custom',
      title: '',
      scheduledAt: { year, month, day, hour, minute: 0 },
      repeatRule: { type: 'none' },
      isEnabled: true,
    };
  }

  saveReminder(reminder: CustomReminder): void {
    this.schedule.markStale();
    this.reminders.put(reminder);
  }

  deleteReminder(id: string): void {
    this.schedule.markStale();
    this.reminders.remove(id);
  }
}
