import { action, makeObservable } from 'mobx';
import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import { isDelivered } from '../../alerts/queued-alert';
import type { BandConnection } from '../../band/band-connection';
import { VIBRATION_PRESETS } from '../../band/vibration-pattern';
import type { Localization } from '../../i18n/localization';
import type { Emitter } from '../../platform/emitter';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import type { HistoryEvent } from '../history/history-event';
import type { PhoneRingStore } from './phone-ring-store';
import {
  COUNTDOWN_SECONDS_RANGE,
  countdownSecondsSchema,
  type ToolSettings,
} from './tool-settings';

const SOURCE_KEY = 'countdown';
const END_DEADLINE = ['countdown', 'end'] as const;
const DELIVERY_DEADLINE = ['countdown-delivery', 'timeout'] as const;

/** Long enough for a process that the wake alarm has just started to connect. */
const DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_LATENESS_MS = 10 * MINUTE_MS;
const RING_DURATION_MS = 2 * MINUTE_MS;

interface CountdownStoreOptions {
  platform: Pick<PlatformAdapters, 'clock'>;
  database: Database;
  scheduler: Scheduler;
  localization: Localization;
  historyEvents: Emitter<HistoryEvent>;
  bandConnection: BandConnection;
  alertQueue: AlertQueue;
  phoneRingStore: PhoneRingStore;
  toolSettings: RecordValue<ToolSettings>;
}

/** Vibrates the band at zero, or rings the phone if the band does not take the alert. */
export class CountdownStore {
  private readonly stored: RecordValue<{ durationSeconds: number }>;

  constructor(private readonly options: CountdownStoreOptions) {
    const { database, scheduler, alertQueue } = options;
    this.stored = database.openValue({
      name: 'countdown',
      schema: z.object({ durationSeconds: countdownSecondsSchema }),
      defaultValue: { durationSeconds: COUNTDOWN_SECONDS_RANGE.max },
    });
    makeObservable(this, { startCountdown: action, stopCountdown: action });
    this.registerHandler(END_DEADLINE[0], (dueAtMs) => this.announceEnd(dueAtMs));
    this.registerHandler(DELIVERY_DEADLINE[0], () => this.ringPhone());
    alertQueue.outcomes.subscribe(({ alert, outcome }) => {
      if (alert.sourceKey === SOURCE_KEY && isDelivered(outcome)) {
        scheduler.cancelDeadline(...DELIVERY_DEADLINE);
      }
    });
  }

  /** Observable. Null unless a countdown is running. */
  get endsAtMs(): number | null {
    return this.options.scheduler.getDueAtMs(...END_DEADLINE);
  }

  /** The full length of the running countdown. */
  get durationMs(): number {
    return this.stored.get().durationSeconds * SECOND_MS;
  }

  /** Replaces a running countdown. The default length is the one in the tool settings. */
  startCountdown(durationSeconds = this.options.toolSettings.get().countdownSeconds): void {
    if (!countdownSecondsSchema.safeParse(durationSeconds).success) {
      const { min, max } = COUNTDOWN_SECONDS_RANGE;
      throw new RangeError(
        `durationSeconds must be an integer between ${min} and ${max}, received ${durationSeconds}`,
      );
    }
    const { platform, scheduler } = this.options;
    this.stopCountdown();
    this.stored.update({ durationSeconds });
    scheduler.setDeadline(...END_DEADLINE, platform.clock.getNowMs() + this.durationMs);
  }

  /** Also silences a countdown that has ended. */
  stopCountdown(): void {
    const { scheduler, alertQueue, phoneRingStore } = this.options;
    scheduler.cancelDeadline(...END_DEADLINE);
    scheduler.cancelDeadline(...DELIVERY_DEADLINE);
    alertQueue.dropWaitingAlerts(SOURCE_KEY);
    phoneRingStore.stopRing('countdown');
  }

  shiftCountdown(offsetMs: number): void {
    this.options.scheduler.shiftDeadline(...END_DEADLINE, offsetMs);
    this.options.scheduler.shiftDeadline(...DELIVERY_DEADLINE, offsetMs);
  }

  /** A deadline that is too late to be of use is recorded as missed, and `handler` does not run. */
  private registerHandler(kind: string, handler: (dueAtMs: number) => void): void {
    const { platform, scheduler, localization, historyEvents } = this.options;
    scheduler.registerHandler(kind, ({ dueAtMs }) => {
      if (platform.clock.getNowMs() - dueAtMs <= MAX_LATENESS_MS) {
        handler(dueAtMs);
        return;
      }
      historyEvents.emit({
        type: 'reminderMissed',
        id: `${SOURCE_KEY}/${dueAtMs}`,
        title: localization.t('tools.countdown.title'),
        scheduledAt: dueAtMs,
        missedCount: 1,
      });
    });
  }

  private announceEnd(dueAtMs: number): void {
    const { platform, scheduler, localization, bandConnection, alertQueue } = this.options;
    if (bandConnection.state === 'disconnected') {
      this.ringPhone();
      return;
    }
    scheduler.setDeadline(...DELIVERY_DEADLINE, platform.clock.getNowMs() + DELIVERY_TIMEOUT_MS);
    alertQueue.enqueueAlert({
      id: `${SOURCE_KEY}/${dueAtMs}`,
      kind: 'alarm',
      sourceKey: SOURCE_KEY,
      iconId: 'timer',
      title: localization.t('tools.countdown.alertTitle'),
      body: localization.formatters.formatDuration(this.durationMs),
      vibration: VIBRATION_PRESETS.ring,
      repeatCount: 2,
    });
  }

  private ringPhone(): void {
    const { alertQueue, phoneRingStore, localization } = this.options;
    alertQueue.dropWaitingAlerts(SOURCE_KEY);
    phoneRingStore.startRing({
      reason: 'countdown',
      title: localization.t('tools.countdown.alertTitle'),
      body: localization.t('alarms.ringing.unreachable'),
      volume: 'current',
      maxDurationMs: RING_DURATION_MS,
    });
  }
}
