import { compareStructural, reaction } from 'mobx';
import { z } from 'zod';

import type { BandTextStore } from '../../alerts/band-text-store';
import { limitAlertText } from '../../alerts/format-alert';
import type { BandAdapter, BandReminder } from '../../band/band-adapter';
import type { BandConnection } from '../../band/band-connection';
import type { BandSync } from '../../band/band-sync';
import { runWithWakeLock } from '../../platform/background-runtime';
import type { Subscribable } from '../../platform/emitter';
import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { coalesceRuns } from '../../scheduler/coalesce-runs';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import { awaitWithTimeout } from '../../scheduler/timers';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { ReminderSchedule } from './reminder-schedule';
import type { UpcomingOccurrence } from './upcoming-occurrences';

const TASK_NAME = 'native-reminders';

// The band's clock may differ from the phone's, so a slot is neither filled this shortly before its
// time nor cleared this shortly after it.
const CLOCK_TOLERANCE_MS = 30 * SECOND_MS;
const RELEASE_TIMEOUT_MS = 5 * SECOND_MS;

const ownedSlotSchema = z.object({
  slotIndex: z.int().min(0),
  scheduledAt: z.number(),
  title: z.string(),
  occurrenceId: z.string(),
  macAddress: z.string().nullable(),
  /** Whether the band is known to fire it. If not, the phone sends the alert. */
  isConfirmed: z.boolean(),
});

type OwnedSlot = z.infer<typeof ownedSlotSchema>;

interface NativeReminderSyncOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock' | 'errorLog'>;
  database: Database;
  bandConnection: BandConnection;
  bandSync: BandSync;
  bandTextStore: BandTextStore;
  reminderSchedule: ReminderSchedule;
  timeAdjustments: Subscribable<number>;
}

/** The band stores only the start of a title. */
function isSameReminder(slot: OwnedSlot, bandReminder: BandReminder): boolean {
  return (
    slot.slotIndex === bandReminder.slotIndex &&
    slot.scheduledAt === bandReminder.scheduledAt &&
    slot.title.startsWith(bandReminder.title)
  );
}

/** Keeps the nearest occurrences in the band's free reminder slots, so they fire out of range. */
export class NativeReminderSync {
  private readonly ownedSlots: RecordCollection<OwnedSlot>;
  private isSyncPending = false;
  private isReleasingSlots = false;
  private readonly syncBand = coalesceRuns(async () => {
    const { platform, bandConnection, bandSync } = this.options;
    if (!bandConnection.hasCapability('nativeReminders')) return;
    const isSynced = await runWithWakeLock(platform.backgroundRuntime, TASK_NAME, MINUTE_MS, () =>
      bandSync.runIfAvailable(TASK_NAME, (adapter) => this.syncSlots(adapter)),
    );
    this.isSyncPending = !isSynced;
  });

  constructor(private readonly options: NativeReminderSyncOptions) {
    const { platform, database, bandSync, reminderSchedule } = options;
    this.ownedSlots = database.openCollection({
      name: 'native-reminder-slots',
      schema: ownedSlotSchema,
      getId: (slot) => String(slot.slotIndex),
    });
    const startSync = () => runDetached(platform.errorLog, TASK_NAME, this.syncBand());
    bandSync.addSyncStep(TASK_NAME, this.syncBand);
    options.timeAdjustments.subscribe((offsetMs) => this.handleAdjustment(offsetMs));
    platform.clock.timeChanges.subscribe(startSync);
    reaction(() => reminderSchedule.upcomingOccurrences, startSync, { equals: compareStructural });
  }

  hasFiredOnBand(occurrenceId: string): boolean {
    const { bandConnection, platform } = this.options;
    if (!bandConnection.hasCapability('nativeReminders')) return false;
    const slot = this.findSlot(occurrenceId);
    if (!slot?.isConfirmed || slot.macAddress !== bandConnection.band?.macAddress) return false;
    return slot.scheduledAt <= platform.clock.getNowMs();
  }

  /** Clears the app's slots on a connected band that it is about to stop managing. Never rejects. */
  async releaseSlots(): Promise<void> {
    const { clock, errorLog } = this.options.platform;
    const createError = () => new Error(`Slots were not cleared: timeoutMs=${RELEASE_TIMEOUT_MS}`);
    this.isReleasingSlots = true;
    try {
      await awaitWithTimeout(clock, this.syncBand(), RELEASE_TIMEOUT_MS, createError);
    } catch (error) {
      errorLog.logError(TASK_NAME, error);
    }
    this.isReleasingSlots = false;
    // Fills the slots again if the band stays connected after all.
    this.isSyncPending = true;
  }

  async retryPendingSync(): Promise<void> {
    if (this.isSyncPending) await this.syncBand();
  }

  /**
   * A band skips a reminder that its clock is set past. After the phone's clock is set, a slot that
   * has not fired therefore counts again only once a sync has found it still ahead.
   */
  private handleAdjustment(offsetMs: number): void {
    const bandTimeMs = this.options.platform.clock.getNowMs() - offsetMs;
    for (const slot of this.ownedSlots.getAll()) {
      if (slot.scheduledAt > bandTimeMs) this.ownedSlots.put({ ...slot, isConfirmed: false });
    }
  }

  private async syncSlots(adapter: BandAdapter): Promise<void> {
    const { platform, reminderSchedule } = this.options;
    if (reminderSchedule.upcomingOccurrences.length + this.ownedSlots.getIds().length === 0) return;
    const { slotCount, reminders } = await this.readSlots(adapter);
    const occupiedIndexes = new Set(reminders.map(({ slotIndex }) => slotIndex));

    for (const slot of this.ownedSlots.getAll()) {
      const isOnBand = reminders.some((reminder) => isSameReminder(slot, reminder));
      if (this.shouldKeepSlot(slot, isOnBand)) {
        const isAhead = slot.scheduledAt > platform.clock.getNowMs();
        if (isAhead && !slot.isConfirmed) this.ownedSlots.put({ ...slot, isConfirmed: true });
        occupiedIndexes.add(slot.slotIndex);
        continue;
      }
      if (isOnBand) {
        this.ownedSlots.put({ ...slot, isConfirmed: false });
        await adapter.deleteReminder(slot.slotIndex);
        occupiedIndexes.delete(slot.slotIndex);
      }
      this.ownedSlots.remove(String(slot.slotIndex));
    }

    if (this.isReleasingSlots) return;
    for (let slotIndex = 0; slotIndex < slotCount; slotIndex += 1) {
      if (occupiedIndexes.has(slotIndex)) continue;
      const occurrence = this.findOccurrenceWithoutSlot();
      if (!occurrence) return;
      const slot = this.buildSlot(slotIndex, occurrence);
      this.ownedSlots.put(slot);
      await adapter.setReminder({ slotIndex, scheduledAt: slot.scheduledAt, title: slot.title });
      this.ownedSlots.put({ ...slot, isConfirmed: true });
    }
  }

  /**
   * The list has no checksum. A slot that a damaged list hides would be given up but still fire, so
   * a missing one is looked for twice.
   */
  private async readSlots(adapter: BandAdapter): ReturnType<BandAdapter['readReminders']> {
    const result = await adapter.readReminders();
    const hasAllSlots = this.ownedSlots
      .getAll()
      .every((slot) => result.reminders.some((reminder) => isSameReminder(slot, reminder)));
    if (hasAllSlots) return result;
    const { reminders } = await adapter.readReminders();
    return { ...result, reminders: [...result.reminders, ...reminders] };
  }

  private shouldKeepSlot(slot: OwnedSlot, isOnBand: boolean): boolean {
    const { platform, reminderSchedule } = this.options;
    const occurrence = reminderSchedule.upcomingOccurrences.find(
      ({ occurrenceId }) => occurrenceId === slot.occurrenceId,
    );
    const ageMs = platform.clock.getNowMs() - slot.scheduledAt;
    // A fired slot is the only record of that alert until the schedule has handled the occurrence.
    if (ageMs >= 0) return occurrence !== undefined || ageMs < CLOCK_TOLERANCE_MS;
    if (!isOnBand || !occurrence || this.isReleasingSlots) return false;
    const expected = this.buildSlot(slot.slotIndex, occurrence);
    return slot.scheduledAt === expected.scheduledAt && slot.title === expected.title;
  }

  private findOccurrenceWithoutSlot(): UpcomingOccurrence | undefined {
    const { platform, reminderSchedule } = this.options;
    const earliestMs = platform.clock.getNowMs() + CLOCK_TOLERANCE_MS;
    return reminderSchedule.upcomingOccurrences.find(
      ({ occurrenceId, dueAtMs }) => dueAtMs >= earliestMs && !this.findSlot(occurrenceId),
    );
  }

  private findSlot(occurrenceId: string): OwnedSlot | undefined {
    return this.ownedSlots.getAll().find((slot) => slot.occurrenceId === occurrenceId);
  }

  private buildSlot(slotIndex: number, occurrence: UpcomingOccurrence): OwnedSlot {
    const { bandConnection, bandTextStore } = this.options;
    const { occurrenceId, dueAtMs, title } = occurrence;
    return {
      slotIndex,
      scheduledAt: Math.floor(dueAtMs / SECOND_MS) * SECOND_MS,
      title: bandTextStore.encodeText(limitAlertText({ title, body: '' })).title,
      occurrenceId,
      macAddress: bandConnection.band?.macAddress ?? null,
      isConfirmed: false,
    };
  }
}
