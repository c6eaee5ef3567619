import { reaction } from 'mobx';
import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import { MINUTE_MS } from '../../scheduler/durations';
import { toEpochMs, toLocalDateTime, toWallClockMs, UTC } from '../../scheduler/local-time';
import type { Scheduler } from '../../scheduler/scheduler';
import { timeOfDaySchema } from '../../scheduler/time-of-day';
import { weekdayMaskSchema, WORKDAYS_MASK } from '../../scheduler/weekdays';
import type { Database } from '../../storage/database';
import { createRangeSchema } from '../../storage/range-schema';
import type { ValueDefinition } from '../../storage/record-definition';
import type { RecordValue } from '../../storage/record-value';
import { findNextRingMs } from './alarm';
import type { WakeSessionStore } from './wake-session-store';

export const RAMP_MINUTES_RANGE = { min: 1, max: 10 };

const DEADLINE = ['wake-up', 'next'] as const;

const settingsSchema = z.object({
  isEnabled: z.boolean(),
  time: timeOfDaySchema,
  /** 0 means once. */
  weekdayMask: weekdayMaskSchema,
  rampMinutes: createRangeSchema(RAMP_MINUTES_RANGE),
});

type WakeUpSettings = z.infer<typeof settingsSchema>;

export const WAKE_UP_SETTINGS: ValueDefinition<WakeUpSettings> = {
  name: 'wake-up-settings',
  schema: settingsSchema,
  defaultValue: { isEnabled: false, time: '07:00', weekdayMask: WORKDAYS_MASK, rampMinutes: 3 },
};

const RING_TIME_FORMAT: Omit<ValueDefinition<{ wallClockMs: number | null }>, 'name'> = {
  schema: z.object({ wallClockMs: z.number().nullable() }),
  defaultValue: { wallClockMs: null },
};

/** The custom wake-up, which the phone starts and the band's alarm slots do not hold. */
export class WakeUpStore {
  private readonly storedSettings: RecordValue<WakeUpSettings>;
  private readonly lastRing: RecordValue<{ wallClockMs: number | null }>;
  private readonly nextRing: RecordValue<{ wallClockMs: number | null }>;

  constructor(
    database: Database,
    private readonly scheduler: Scheduler,
    private readonly clock: Clock,
    wakeSessionStore: WakeSessionStore,
  ) {
    this.storedSettings = database.openValue(WAKE_UP_SETTINGS);
    this.lastRing = database.openValue({ ...RING_TIME_FORMAT, name: 'wake-up-last-ring' });
    this.nextRing = database.openValue({ ...RING_TIME_FORMAT, name: 'wake-up-next-ring' });
    reaction(
      () => this.settings,
      () => this.scheduleRing(),
    );
    scheduler.registerHandler(DEADLINE[0], ({ dueAtMs }) => {
      const { isEnabled, weekdayMask, rampMinutes } = this.settings;
      if (!isEnabled) return;
      wakeSessionStore.startSession('wakeUp', dueAtMs, rampMinutes * MINUTE_MS);
      // In the other order, a kill between these writes would repeat a one-time wake-up a day later.
      if (weekdayMask === 0) this.updateSettings({ isEnabled: false });
      this.lastRing.update({ wallClockMs: toWallClockMs(dueAtMs, this.clock) });
      this.scheduleRing();
    });
  }

  get settings(): WakeUpSettings {
    return this.storedSettings.get();
  }

  updateSettings(changes: Partial<WakeUpSettings>): void {
    this.storedSettings.update(changes);
  }

  /** Skips a wall-clock time that has already rung, as after the clock is set back. */
  findNextWakeUpMs(nowMs: number): number {
    const ringMs = findNextRingMs(this.settings, nowMs, this.clock);
    return this.hasRung(ringMs) ? findNextRingMs(this.settings, ringMs, this.clock) : ringMs;
  }

  /** Follows clock and time-zone changes. A wall-clock time that one of them has skipped is due. */
  reconcileDeadline(): void {
    const overdueAtMs = this.findOverdueRingMs();
    if (overdueAtMs === null) this.scheduleRing();
    else this.scheduler.setDeadline(...DEADLINE, overdueAtMs);
  }

  private findOverdueRingMs(): number | null {
    const { clock, settings } = this;
    const { wallClockMs } = this.nextRing.get();
    if (wallClockMs === null || !settings.isEnabled) return null;
    const localDateTime = toLocalDateTime(wallClockMs, UTC);
    const ringMs = toEpochMs(localDateTime, localDateTime, clock);
    const matchesSettings = findNextRingMs(settings, ringMs - 1, clock) === ringMs;
    return matchesSettings && ringMs <= clock.getNowMs() && !this.hasRung(ringMs) ? ringMs : null;
  }

  private scheduleRing(): void {
    const ringMs = this.findNextWakeUpMs(this.clock.getNowMs());
    const wallClockMs = this.settings.isEnabled ? toWallClockMs(ringMs, this.clock) : null;
    if (wallClockMs !== this.nextRing.get().wallClockMs) this.nextRing.update({ wallClockMs });
    if (this.settings.isEnabled) this.scheduler.setDeadline(...DEADLINE, ringMs);
    else this.scheduler.cancelDeadline(...DEADLINE);
  }

  private hasRung(ringMs: number): boolean {
    return toWallClockMs(ringMs, this.clock) === this.lastRing.get().wallClockMs;
  }
}
