import {
  compareStructural,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import { z } from 'zod';

import { cleanText } from '../../alerts/clean-text';
import { truncateToLength } from '../../band/text-truncation';
import type { Localization } from '../../i18n/localization';
import { runWithWakeLock } from '../../platform/background-runtime';
import type { CalendarOccurrence, PhoneCalendar } from '../../platform/calendars';
import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { coalesceRuns } from '../../scheduler/coalesce-runs';
import { DAY_MS, MINUTE_MS } from '../../scheduler/durations';
import { toEpochMs, toLocalDateTime, UTC } from '../../scheduler/local-time';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { ValueDefinition } from '../../storage/record-definition';
import type { RecordValue } from '../../storage/record-value';
import type { PermissionsStore } from '../permissions/permissions-store';
import {
  CALENDAR_REMINDER_ID_PREFIX,
  CALENDAR_REMINDERS,
  type CalendarReminder,
  MAX_REMINDER_TITLE_LENGTH,
} from './reminder';
import type { ReminderSchedule } from './reminder-schedule';
import { MAX_CLOCK_SETBACK_MS } from './schedule-entry';

export const MAX_LEAD_MINUTES = 60;
export const ALL_DAY_ALERT_TIME = { hour: 8, minute: 0 };

const TASK_NAME = 'calendar-sync';
const IMPORT_RANGE_MS = 14 * DAY_MS;
// Past events stay imported, so that they do not alert again after the clock is set back.
const RETENTION_MS = MAX_CLOCK_SETBACK_MS + DAY_MS;

const settingsSchema = z.object({
  isEnabled: z.boolean(),
  calendarIds: z.array(z.string()),
  leadMinutes: z.int().min(0).max(MAX_LEAD_MINUTES),
});

type CalendarSyncSettings = z.infer<typeof settingsSchema>;

export const CALENDAR_SYNC_SETTINGS: ValueDefinition<CalendarSyncSettings> = {
  name: 'calendar-sync-settings',
  schema: settingsSchema,
  defaultValue: { isEnabled: false, calendarIds: [], leadMinutes: 10 },
};

interface CalendarSyncOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'calendars' | 'clock' | 'errorLog'>;
  database: Database;
  localization: Localization;
  permissionsStore: PermissionsStore;
  reminderSchedule: ReminderSchedule;
}

/** Mirrors the chosen calendars' events as reminders. */
export class CalendarSyncStore {
  /** Null until the phone's calendars have been read. */
  calendars: PhoneCalendar[] | null = null;
  hasFailed = false;
  private readonly storedSettings: RecordValue<CalendarSyncSettings>;
  private readonly reminders: RecordCollection<CalendarReminder>;
  private readonly runImport = coalesceRuns(() =>
    runWithWakeLock(this.options.platform.backgroundRuntime, TASK_NAME, MINUTE_MS, () =>
      this.importEvents(),
    ),
  );

  constructor(private readonly options: CalendarSyncOptions) {
    const { platform, database } = options;
    this.storedSettings = database.openValue(CALENDAR_SYNC_SETTINGS);
    this.reminders = database.openCollection(CALENDAR_REMINDERS);
    makeObservable(this, { calendars: observableRef, hasFailed: observable });
    const startSync = () => runDetached(platform.errorLog, TASK_NAME, this.syncEvents());
    platform.calendars.changes.subscribe(startSync);
    reaction(() => this.settings, startSync);
  }

  get settings(): CalendarSyncSettings {
    return this.storedSettings.get();
  }

  get isActive(): boolean {
    return this.settings.isEnabled && this.options.permissionsStore.isGranted('calendar');
  }

  /** Leaves out chosen calendars that the phone no longer has. */
  get selectedCalendarCount(): number {
    const { calendarIds } = this.settings;
    return (
      this.calendars?.filter(({ id }) => calendarIds.includes(id)).length ?? calendarIds.length
    );
  }

  updateSettings(changes: Partial<CalendarSyncSettings>): void {
    this.storedSettings.update(changes);
  }

  setCalendarSelected(calendarId: string, isSelected: boolean): void {
    const otherIds = this.settings.calendarIds.filter((id) => id !== calendarId);
    this.updateSettings({ calendarIds: isSelected ? [...otherIds, calendarId] : otherIds });
  }

  async syncEvents(): Promise<void> {
    if (!this.isActive) {
      this.applyReminders([]);
      return;
    }
    // An event may have been deleted while the process was dead, so due reminders wait for this.
    await this.options.reminderSchedule.pauseDuring(this.runImport());
  }

  /** After a failure, the events that were already imported still alert. */
  private async importEvents(): Promise<void> {
    const { platform } = this.options;
    try {
      const calendars = await platform.calendars.listCalendars();
      const events = await this.readEvents(calendars);
      this.applyReminders(this.isActive ? events.map((event) => this.buildReminder(event)) : []);
      runInAction(() => {
        this.calendars = calendars;
        this.hasFailed = false;
      });
    } catch (error) {
      platform.errorLog.logError(TASK_NAME, error);
      runInAction(() => (this.hasFailed = true));
    }
  }

  private async readEvents(phoneCalendars: PhoneCalendar[]): Promise<CalendarOccurrence[]> {
    const { calendars, clock } = this.options.platform;
    const calendarIds = phoneCalendars
      .map(({ id }) => id)
      .filter((id) => this.settings.calendarIds.includes(id));
    if (calendarIds.length === 0) return [];
    const startMs = clock.getNowMs() - RETENTION_MS;
    const endMs = clock.getNowMs() + IMPORT_RANGE_MS;
    const events = await calendars.listOccurrences(calendarIds, startMs, endMs);
    return events.filter((event) => !event.isCancelled && !event.isDeclined);
  }

  private buildReminder(event: CalendarOccurrence): CalendarReminder {
    const { platform, localization } = this.options;
    const { eventId, startMs, isAllDay } = event;
    const title = truncateToLength(cleanText(event.title), MAX_REMINDER_TITLE_LENGTH);
    const utcDate = toLocalDateTime(startMs, UTC);
    return {
      id: `${CALENDAR_REMINDER_ID_PREFIX}${eventId}/${startMs}`,
      source: 'calendar',
      title: title || localization.t('reminders.calendar.untitled'),
      startMs,
      isAllDay,
      alertAtMs: isAllDay
        ? toEpochMs(utcDate, ALL_DAY_ALERT_TIME, platform.clock)
        : startMs - this.settings.leadMinutes * MINUTE_MS,
    };
  }

  /** Writes only the differences. */
  private applyReminders(reminders: CalendarReminder[]): void {
    const currentIds = new Set(reminders.map(({ id }) => id));
    const removedIds = this.reminders.getIds().filter((id) => !currentIds.has(id));
    const changedReminders = reminders.filter(
      (reminder) => !compareStructural(reminder, this.reminders.get(reminder.id)),
    );
    if (removedIds.length + changedReminders.length === 0) return;
    runInAction(() => {
      this.options.reminderSchedule.markStale();
      for (const id of removedIds) this.reminders.remove(id);
      for (const reminder of changedReminders) this.reminders.put(reminder);
    });
  }
}
