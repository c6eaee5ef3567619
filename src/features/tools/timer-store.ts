import { reaction } from 'mobx';
import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandConnection } from '../../band/band-connection';
import type { BandSync } from '../../band/band-sync';
import { VIBRATION_PRESETS } from '../../band/vibration-pattern';
import type { Localization } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { MINUTE_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import type { ToolSettings } from './tool-settings';

const SOURCE_KEY = 'timer';
const DEADLINE = ['timer-interval', 'next'] as const;

interface TimerStoreOptions {
  platform: Pick<PlatformAdapters, 'clock'>;
  database: Database;
  scheduler: Scheduler;
  localization: Localization;
  bandConnection: BandConnection;
  bandSync: BandSync;
  alertQueue: AlertQueue;
  toolSettings: RecordValue<ToolSettings>;
}

/** Counts up, and shows the elapsed time on the band at each multiple of the interval. */
export class TimerStore {
  private readonly stored: RecordValue<{ startedAtMs: number | null }>;

  constructor(private readonly options: TimerStoreOptions) {
    this.stored = options.database.openValue({
      name: 'timer',
      schema: z.object({ startedAtMs: z.number().nullable() }),
      defaultValue: { startedAtMs: null },
    });
    options.scheduler.registerHandler(DEADLINE[0], ({ dueAtMs }) => {
      this.sendElapsedTime(dueAtMs);
      this.scheduleInterval();
    });
    reaction(
      () => options.toolSettings.get().timerIntervalMinutes,
      () => this.scheduleInterval(),
    );
    reaction(
      () => this.isBandUnavailable,
      (isBandUnavailable) => {
        if (isBandUnavailable) options.alertQueue.dropWaitingAlerts(SOURCE_KEY);
      },
    );
  }

  /** Observable. Null unless the timer is running. */
  get startedAtMs(): number | null {
    return this.stored.get().startedAtMs;
  }

  /** Restarts a running timer from zero. */
  startTimer(): void {
    this.stopTimer();
    this.stored.update({ startedAtMs: this.options.platform.clock.getNowMs() });
    this.scheduleInterval();
  }

  stopTimer(): void {
    this.stored.reset();
    this.scheduleInterval();
    this.options.alertQueue.dropWaitingAlerts(SOURCE_KEY);
  }

  shiftTimer(offsetMs: number): void {
    if (this.startedAtMs === null) return;
    this.stored.update({ startedAtMs: this.startedAtMs + offsetMs });
    this.options.scheduler.shiftDeadline(...DEADLINE, offsetMs);
  }

  /** Restores the deadline after an interrupted `startTimer` or `shiftTimer`. */
  reconcileTimer(): void {
    const nowMs = this.options.platform.clock.getNowMs();
    if (nowMs < (this.startedAtMs ?? nowMs)) this.stored.update({ startedAtMs: nowMs });
    const isDue = (this.options.scheduler.getDueAtMs(...DEADLINE) ?? Infinity) <= nowMs;
    if (!isDue) this.scheduleInterval(nowMs);
  }

  /** An alert that waited for a reconnection or for an upload would show a wrong time. */
  private get isBandUnavailable(): boolean {
    const { bandConnection, bandSync } = this.options;
    return bandConnection.state === 'disconnected' || bandSync.isLinkReserved;
  }

  private scheduleInterval(nowMs = this.options.platform.clock.getNowMs()): void {
    const { scheduler, toolSettings } = this.options;
    const { timerIntervalMinutes } = toolSettings.get();
    if (this.startedAtMs === null || timerIntervalMinutes === null) {
      scheduler.cancelDeadline(...DEADLINE);
      return;
    }
    const intervalMs = timerIntervalMinutes * MINUTE_MS;
    const intervalCount = Math.floor((nowMs - this.startedAtMs) / intervalMs) + 1;
    scheduler.setDeadline(...DEADLINE, this.startedAtMs + intervalCount * intervalMs);
  }

  private sendElapsedTime(dueAtMs: number): void {
    const { platform, alertQueue, localization } = this.options;
    if (this.startedAtMs === null || this.isBandUnavailable) return;
    const elapsedMinutes = Math.floor((platform.clock.getNowMs() - this.startedAtMs) / MINUTE_MS);
    alertQueue.dropWaitingAlerts(SOURCE_KEY);
    alertQueue.enqueueAlert({
      id: `${SOURCE_KEY}/${dueAtMs}`,
      kind: 'status',
      sourceKey: SOURCE_KEY,
      iconId: 'timer',
      title: localization.t('tools.timer.title'),
      body: localization.formatters.formatDuration(elapsedMinutes * MINUTE_MS),
      vibration: VIBRATION_PRESETS.double,
    });
  }
}
