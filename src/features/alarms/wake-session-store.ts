import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { DeliveredAlerts } from '../../alerts/delivered-alerts';
import type { BandConnection } from '../../band/band-connection';
import type { BandEvent } from '../../band/band-event';
import type { BandSync } from '../../band/band-sync';
import type { Localization } from '../../i18n/localization';
import { MAX_TIMER_DELAY_MS } from '../../platform/clock';
import type { Emitter } from '../../platform/emitter';
import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import type { HistoryEvent } from '../history/history-event';
import type { PhoneRingStore } from '../tools/phone-ring-store';
import { getWakeUpPattern, WAKE_LEVEL_COUNT } from './wake-patterns';
import { getWakeStopMethod } from './wake-stop-method';

/** A session ends this long after it starts, and does not start later than this after it was due. */
const MAX_SESSION_MS = 30 * MINUTE_MS;

const SESSION_KEY = 'wake-session';
const STEP_DEADLINE = [SESSION_KEY, 'next'] as const;
const STEP_INTERVAL_MS = 10 * SECOND_MS;
// Someone who has just woken up often presses more than once.
const INPUT_SUPPRESSION_MS = 3 * SECOND_MS;

const wakeSessionSchema = z.object({
  reason: z.enum(['wakeUp', 'nap']),
  startedAtMs: z.number(),
  /** The time from the softest pattern to the strongest. */
  rampMs: z.number().positive(),
});

type WakeSession = z.infer<typeof wakeSessionSchema>;

interface WakeSessionOptions {
  platform: Pick<PlatformAdapters, 'clock' | 'errorLog' | 'phoneNotifications'>;
  database: Database;
  scheduler: Scheduler;
  localization: Localization;
  bandConnection: BandConnection;
  bandSync: BandSync;
  alertQueue: AlertQueue;
  deliveredAlerts: DeliveredAlerts;
  phoneRingStore: PhoneRingStore;
  historyEvents: Emitter<HistoryEvent>;
}

/**
 * A wake-up or nap ending in progress: pulses that grow until the owner stops them, and the phone's
 * ringer whenever the band cannot vibrate. It resumes after the process is killed.
 */
export class WakeSessionStore {
  private readonly stored: RecordValue<{ session: WakeSession | null }>;
  private stopInputAtMs = -Infinity;
  private hasStopNotification = false;

  constructor(private readonly options: WakeSessionOptions) {
    const { database, scheduler, bandConnection, alertQueue, phoneRingStore, platform } = options;
    this.stored = database.openValue({
      name: SESSION_KEY,
      schema: z.object({ session: wakeSessionSchema.nullable() }),
      defaultValue: { session: null },
    });
    scheduler.registerHandler(STEP_DEADLINE[0], () => this.runStep());
    bandConnection.events.subscribe((event) => {
      if (!this.session || !this.isStopEvent(event)) return;
      this.stopInputAtMs = platform.clock.getNowMs();
      this.stopSession();
    });
    platform.phoneNotifications.actionPresses.subscribe(({ notificationId }) => {
      if (notificationId === SESSION_KEY) this.stopSession();
    });
    phoneRingStore.dismissals.subscribe((reason) => {
      if (reason === this.session?.reason) this.stopSession();
    });
    alertQueue.outcomes.subscribe(({ alert, outcome }) => {
      const isUndelivered = outcome === 'failed' || outcome === 'expired';
      if (alert.sourceKey === SESSION_KEY && isUndelivered) this.ringPhone();
    });
  }

  get session(): WakeSession | null {
    return this.stored.get().session;
  }

  /** True while the band's keys and its find-phone request only stop a session. */
  get isCapturingBandInput(): boolean {
    const elapsedMs = Math.abs(this.options.platform.clock.getNowMs() - this.stopInputAtMs);
    return this.session !== null || elapsedMs < INPUT_SUPPRESSION_MS;
  }

  /** Records the session as missed instead if `dueAtMs` is too long ago. */
  startSession(reason: WakeSession['reason'], dueAtMs: number, rampMs: number): void {
    const { platform, scheduler, bandConnection, alertQueue, historyEvents } = this.options;
    const nowMs = platform.clock.getNowMs();
    const { t } = this.options.localization;
    const title = t(`alarms.ringing.${reason}`);
    const id = `${reason}/${dueAtMs}`;
    if (nowMs - dueAtMs > MAX_SESSION_MS) {
      historyEvents.emit({
        type: 'reminderMissed',
        id,
        title,
        scheduledAt: dueAtMs,
        missedCount: 1,
      });
      return;
    }
    this.stopSession();
    scheduler.setDeadline(...STEP_DEADLINE, nowMs + STEP_INTERVAL_MS);
    this.stored.update({ session: { reason, startedAtMs: nowMs, rampMs } });
    const stopMethod = getWakeStopMethod(bandConnection);
    alertQueue.enqueueAlert({
      kind: 'alarm',
      sourceKey: SESSION_KEY,
      iconId: 'alarm',
      title,
      // The bands with a button show 18 bytes, which would cut the hint after its first word.
      body: stopMethod === 'button' ? '' : t(`alarms.stopHint.${stopMethod}`),
      vibration: getWakeUpPattern(0),
    });

    // A process that the wake alarm has just started gets until the next step to connect.
    const isConnecting = ['connecting', 'authenticating'].includes(bandConnection.state);
    if (this.canPulse || isConnecting) this.showStopNotification(reason);
    else this.ringPhone();
  }

  stopSession(): void {
    const { platform, scheduler, alertQueue, deliveredAlerts, phoneRingStore } = this.options;
    const { session } = this;
    if (!session) return;
    this.stored.update({ session: null });
    scheduler.cancelDeadline(...STEP_DEADLINE);
    alertQueue.dropWaitingAlerts(SESSION_KEY);
    phoneRingStore.stopRing(session.reason);
    this.cancelStopNotification();
    runDetached(platform.errorLog, SESSION_KEY, deliveredAlerts.removeFromBand(SESSION_KEY));
  }

  /** Keeps the steps coming after the clock is set back. */
  reconcileSession(): void {
    const { platform, scheduler } = this.options;
    const latestStepMs = platform.clock.getNowMs() + STEP_INTERVAL_MS;
    if (this.session && (scheduler.getDueAtMs(...STEP_DEADLINE) ?? Infinity) > latestStepMs) {
      scheduler.setDeadline(...STEP_DEADLINE, latestStepMs);
    }
  }

  private get canPulse(): boolean {
    const { bandConnection, bandSync } = this.options;
    return bandConnection.band?.mode === 'direct' && bandSync.availableAdapter !== null;
  }

  /** The absolute value bounds a session during which the clock is set back. */
  private getElapsedMs(session: WakeSession): number {
    return Math.abs(this.options.platform.clock.getNowMs() - session.startedAtMs);
  }

  private runStep(): void {
    const { platform, scheduler, alertQueue, phoneRingStore } = this.options;
    const { session } = this;
    if (!session || this.getElapsedMs(session) >= MAX_SESSION_MS) {
      this.stopSession();
      return;
    }
    scheduler.setDeadline(...STEP_DEADLINE, platform.clock.getNowMs() + STEP_INTERVAL_MS);
    if (!this.canPulse) {
      this.ringPhone();
      return;
    }
    // A ring has its own Stop notification, which ends with it.
    if (!phoneRingStore.activeRing) this.showStopNotification(session.reason);
    const progress = Math.min(1, this.getElapsedMs(session) / session.rampMs);
    const vibration = getWakeUpPattern(Math.floor(progress * (WAKE_LEVEL_COUNT - 1)));
    alertQueue.enqueueAlert({ kind: 'wakePulse', sourceKey: SESSION_KEY, vibration });
  }

  private isStopEvent(event: BandEvent): boolean {
    const { bandConnection, deliveredAlerts } = this.options;
    switch (event.type) {
      case 'buttonPressed':
      case 'musicKey':
        return true;
      case 'findPhone':
        return event.isActive;
      // Newer bands also report an open music screen when they merely refresh it.
      case 'musicScreen':
        return event.isOpen && getWakeStopMethod(bandConnection) === 'music';
      case 'alertDismissed':
        return deliveredAlerts.findAlert(event.notificationId)?.sourceKey === SESSION_KEY;
      default:
        return false;
    }
  }

  private ringPhone(): void {
    const { phoneRingStore, localization, bandConnection } = this.options;
    const { session } = this;
    if (!session || this.getElapsedMs(session) >= MAX_SESSION_MS || phoneRingStore.activeRing)
      return;
    const isRelay = bandConnection.band?.mode === 'relay';
    this.cancelStopNotification();
    phoneRingStore.startRing({
      reason: session.reason,
      title: localization.t(`alarms.ringing.${session.reason}`),
      body: localization.t(isRelay ? 'alarms.ringing.untilStopped' : 'alarms.ringing.unreachable'),
      volume: 'current',
      maxDurationMs: MAX_TIMER_DELAY_MS,
    });
  }

  private showStopNotification(reason: WakeSession['reason']): void {
    if (this.hasStopNotification) return;
    this.hasStopNotification = true;
    const { errorLog, phoneNotifications } = this.options.platform;
    const { t } = this.options.localization;
    const task = phoneNotifications.showNotification({
      id: SESSION_KEY,
      channelId: 'ringing',
      channelName: t('common.ringChannelName'),
      title: t(`alarms.ringing.${reason}`),
      body: t('alarms.ringing.untilStopped'),
      actions: [{ id: 'stop', label: t('common.stop') }],
      isOngoing: true,
      timeoutMs: MAX_SESSION_MS,
    });
    runDetached(errorLog, SESSION_KEY, task);
  }

  private cancelStopNotification(): void {
    const { errorLog, phoneNotifications } = this.options.platform;
    this.hasStopNotification = false;
    runDetached(errorLog, SESSION_KEY, phoneNotifications.cancelNotification(SESSION_KEY));
  }
}
