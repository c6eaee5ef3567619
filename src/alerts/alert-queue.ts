import type { BandAdapter } from '../band/band-adapter';
import type { BandConnection } from '../band/band-connection';
import type { BandSync } from '../band/band-sync';
import type { Translate } from '../i18n/localization';
import { runWithWakeLock } from '../platform/background-runtime';
import { Emitter } from '../platform/emitter';
import { runDetached } from '../platform/error-log';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { MINUTE_MS } from '../scheduler/durations';
import type { Scheduler } from '../scheduler/scheduler';
import type { Database } from '../storage/database';
import type { RecordCollection } from '../storage/record-collection';
import { AlertFactory } from './alert-factory';
import { buildSummaryRequest } from './alert-summary';
import type { BandTextStore } from './band-text-store';
import {
  type AlertRequest,
  canSummarize,
  compareAlerts,
  type DeliveryOutcome,
  getExpiryMs,
  isCallAlert,
  QUEUED_ALERTS,
  type QueuedAlert,
} from './queued-alert';

const EXPIRY_DEADLINE = ['alert-expiry', 'next'] as const;
const MAX_FAILURE_COUNT = 3;
const SEND_WAKE_LOCK_MS = MINUTE_MS;

/** A larger backlog of ordinary alerts becomes one summary. */
const MAX_BACKLOG_AFTER_RECONNECTION = 3;
const MAX_BACKLOG_WHILE_CONNECTED = 10;

/** Each lane sends one alert at a time, so a call never waits for another kind of alert. */
type Lane = 'call' | 'ordinary';

function getLane(alert: QueuedAlert): Lane {
  return isCallAlert(alert) ? 'call' : 'ordinary';
}

export interface AlertQueueOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock' | 'errorLog' | 'secureRandom'>;
  database: Database;
  scheduler: Scheduler;
  bandConnection: BandConnection;
  bandSync: BandSync;
  bandTextStore: BandTextStore;
  t: Translate;
}

/** The only path to the band's screen. It owns priority, expiry, retry and persistence. */
export class AlertQueue {
  /** Emits once per alert, before the alert leaves storage. */
  readonly outcomes = new Emitter<{ alert: QueuedAlert; outcome: DeliveryOutcome }>();
  private readonly alerts: RecordCollection<QueuedAlert>;
  private readonly factory: AlertFactory;
  private readonly runningLanes = new Map<Lane, Promise<void>>();
  /** Alerts that are being written, each with whether its source was dismissed meanwhile. */
  private readonly inFlightAlerts = new Map<string, { isDismissed: boolean }>();

  constructor(private readonly options: AlertQueueOptions) {
    const { platform, database, scheduler, bandConnection, bandSync, t } = options;
    this.alerts = database.openCollection(QUEUED_ALERTS);
    this.factory = new AlertFactory(database, platform, t);
    scheduler.registerHandler(EXPIRY_DEADLINE[0], () => this.expireAlerts());
    bandConnection.disconnections.subscribe(() => this.expireAlerts());
    bandSync.setAlertFlush(() => this.flushBacklog());
  }

  /** Observable. */
  get waitingCount(): number {
    return this.alerts.getAll().filter((alert) => alert.kind !== 'callEnded').length;
  }

  /** Observable. */
  isWaiting(alertId: string): boolean {
    return this.alerts.get(alertId) !== undefined;
  }

  /** Returns the alert's id. Does nothing if an alert with `request.id` is already waiting. */
  enqueueAlert(request: AlertRequest): string {
    const { platform, scheduler, bandConnection, bandSync } = this.options;
    if (request.id !== undefined && this.isWaiting(request.id)) return request.id;
    if (request.kind === 'callEnded') this.dropAlerts((alert) => alert.kind === 'call');
    const alert = this.factory.createAlert(request);
    this.alerts.put(alert);

    if (bandSync.availableAdapter) {
      const task = this.runLane(getLane(alert), MAX_BACKLOG_WHILE_CONNECTED);
      runDetached(platform.errorLog, 'alert-queue', task);
    } else {
      const nextExpiryMs = scheduler.getDueAtMs(...EXPIRY_DEADLINE) ?? Infinity;
      scheduler.setDeadline(...EXPIRY_DEADLINE, Math.min(nextExpiryMs, getExpiryMs(alert)));
      bandConnection.expediteReconnect();
    }
    return alert.id;
  }

  /** Drops and returns the waiting alerts of a source that has ended or was dismissed on the phone. */
  dropWaitingAlerts(sourceKey: string): QueuedAlert[] {
    return this.dropAlerts((alert) => alert.sourceKey === sourceKey && alert.kind !== 'callEnded');
  }

  /** Drops the alerts that have waited too long, and schedules the next such check. */
  expireAlerts(): void {
    const { scheduler, platform } = this.options;
    this.removeExpiredAlerts();
    const nextExpiryMs = this.alerts
      .getAll()
      .map(getExpiryMs)
      .filter((expiryMs) => expiryMs > platform.clock.getNowMs())
      .reduce((earliestMs, expiryMs) => Math.min(earliestMs, expiryMs), Infinity);
    if (nextExpiryMs === Infinity) scheduler.cancelDeadline(...EXPIRY_DEADLINE);
    else scheduler.setDeadline(...EXPIRY_DEADLINE, nextExpiryMs);
  }

  private async flushBacklog(): Promise<void> {
    this.dropEndedCalls();
    await this.runLane('call', MAX_BACKLOG_AFTER_RECONNECTION);
    await this.runLane('ordinary', MAX_BACKLOG_AFTER_RECONNECTION);
    this.expireAlerts();
  }

  private runLane(lane: Lane, maxBacklog: number): Promise<void> {
    const task = this.runningLanes.get(lane) ?? this.drainLane(lane, maxBacklog);
    this.runningLanes.set(lane, task);
    return task;
  }

  private async drainLane(lane: Lane, maxBacklog: number): Promise<void> {
    // Lets the caller of enqueueAlert finish its own writes before an outcome is emitted.
    await Promise.resolve();
    try {
      for (;;) {
        const adapter = this.options.bandSync.availableAdapter;
        const batch = this.selectNextBatch(lane, maxBacklog);
        if (!adapter || batch.length === 0) return;
        await this.sendBatch(adapter, batch);
      }
    } finally {
      this.runningLanes.delete(lane);
    }
  }

  /** Returns the next alert, or all the alerts that the next summary covers. */
  private selectNextBatch(lane: Lane, maxBacklog: number): QueuedAlert[] {
    this.removeExpiredAlerts();
    const waitingAlerts = this.alerts.getAll().filter((alert) => getLane(alert) === lane);
    const [nextAlert] = waitingAlerts.sort(compareAlerts);
    if (!nextAlert) return [];
    const backlog = waitingAlerts.filter(canSummarize);
    return canSummarize(nextAlert) && backlog.length > maxBacklog ? backlog : [nextAlert];
  }

  private async sendBatch(adapter: BandAdapter, batch: QueuedAlert[]): Promise<void> {
    const { platform, bandConnection, bandTextStore, t } = this.options;
    const singleAlert = batch.length === 1 ? batch[0] : undefined;
    const alert = singleAlert ?? this.factory.createAlert(buildSummaryRequest(batch, t));
    const deliveredOutcome = bandConnection.band?.mode === 'relay' ? 'relayed' : 'sent';
    for (const { id } of batch) this.inFlightAlerts.set(id, { isDismissed: false });
    try {
      await runWithWakeLock(platform.backgroundRuntime, 'send-alert', SEND_WAKE_LOCK_MS, () =>
        adapter.sendAlert({ ...alert, ...bandTextStore.encodeText(alert) }),
      );
    } catch (error) {
      const isLinkLost = bandConnection.adapter !== adapter;
      if (!isLinkLost) platform.errorLog.logError('send-alert', error);
      for (const failedAlert of batch) this.handleSendFailure(failedAlert, isLinkLost);
      return;
    } finally {
      for (const { id } of batch) this.inFlightAlerts.delete(id);
    }
    for (const sentAlert of batch) {
      this.finishAlert(sentAlert, singleAlert ? deliveredOutcome : 'summarized');
    }
  }

  /** A lost link does not count as a failure: the alert waits for the next session. */
  private handleSendFailure(alert: QueuedAlert, isLinkLost: boolean): void {
    const failureCount = alert.failureCount + (isLinkLost ? 0 : 1);
    if (this.inFlightAlerts.get(alert.id)?.isDismissed) this.finishAlert(alert, 'dismissed');
    else if (failureCount >= MAX_FAILURE_COUNT) this.finishAlert(alert, 'failed');
    else this.alerts.put({ ...alert, failureCount });
  }

  /** A call that ended during its write stays in storage if the process dies before that fails. */
  private dropEndedCalls(): void {
    for (const ending of this.alerts.getAll().filter(({ kind }) => kind === 'callEnded')) {
      this.dropAlerts((alert) => alert.kind === 'call' && compareAlerts(alert, ending) < 0);
    }
  }

  private dropAlerts(shouldDrop: (alert: QueuedAlert) => boolean): QueuedAlert[] {
    const matchingAlerts = this.alerts.getAll().filter(shouldDrop);
    for (const alert of matchingAlerts) {
      const inFlightState = this.inFlightAlerts.get(alert.id);
      if (inFlightState) inFlightState.isDismissed = true;
      else this.finishAlert(alert, 'dismissed');
    }
    return matchingAlerts.filter(({ id }) => !this.inFlightAlerts.has(id));
  }

  private removeExpiredAlerts(): void {
    const nowMs = this.options.platform.clock.getNowMs();
    for (const alert of this.alerts.getAll()) {
      if (getExpiryMs(alert) <= nowMs && !this.inFlightAlerts.has(alert.id)) {
        this.finishAlert(alert, 'expired');
      } else if (alert.createdAt > nowMs) {
        // The system time was set back, which would extend the alert's lifetime by as much.
        this.alerts.put({ ...alert, createdAt: nowMs });
      }
    }
  }

  private finishAlert(alert: QueuedAlert, outcome: DeliveryOutcome): void {
    try {
      this.outcomes.emit({ alert, outcome });
    } finally {
      this.alerts.remove(alert.id);
    }
  }
}
