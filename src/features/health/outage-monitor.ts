import { reaction } from 'mobx';
import { z } from 'zod';

import type { BandConnection } from '../../band/band-connection';
import type { Localization } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import { MINUTE_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import { getConnectionStatus } from '../home/connection-status';
import { showStatusNotification } from '../tools/status-notification';

/** Gives the listener's watchdog and the band's reconnection time to recover first. */
export const OUTAGE_GRACE_PERIOD_MS = 2 * MINUTE_MS;

const DEADLINE_KIND = 'outage-notice';
const OUTAGE_SOURCES = ['listener', 'band'] as const;

type OutageSource = (typeof OUTAGE_SOURCES)[number];

/** `unknown` neither starts nor ends an outage. */
type SourceStatus = { type: 'working' | 'unknown' } | { type: 'stopped'; message: string };

const stateSchema = z.object({
  /** Access that the owner never granted is not an outage. */
  wasAccessGranted: z.boolean(),
  notifiedSources: z.array(z.enum(OUTAGE_SOURCES)),
});

interface OutageMonitorOptions {
  platform: PlatformAdapters;
  database: Database;
  scheduler: Scheduler;
  bandConnection: BandConnection;
  localization: Localization;
}

/** Posts one phone notification for each outage of forwarding, and withdraws it on recovery. */
export class OutageMonitor {
  private readonly state: RecordValue<z.infer<typeof stateSchema>>;

  constructor(private readonly options: OutageMonitorOptions) {
    const { database, scheduler, bandConnection } = options;
    this.state = database.openValue({
      name: 'forwarding-outages',
      schema: stateSchema,
      defaultValue: { wasAccessGranted: false, notifiedSources: [] },
    });
    scheduler.registerHandler(DEADLINE_KIND, ({ key }) => this.notifyOutage(key as OutageSource));
    reaction(
      () => [this.isForwardingExpected, bandConnection.state, bandConnection.errorCode].join(),
      () => this.reconcileOutages(),
    );
  }

  /** Observable. */
  hasOutage(source: OutageSource): boolean {
    return this.state.get().notifiedSources.includes(source);
  }

  reconcileOutages(): void {
    const isAccessGranted = this.options.platform.permissions.isGranted('notificationAccess');
    if (isAccessGranted && !this.state.get().wasAccessGranted) {
      this.state.update({ wasAccessGranted: true });
    }
    for (const source of OUTAGE_SOURCES) {
      const { type } = this.getStatus(source);
      if (type === 'stopped') this.scheduleNotice(source);
      if (type === 'working') this.endOutage(source);
    }
  }

  private get isForwardingExpected(): boolean {
    const { band } = this.options.bandConnection;
    return band !== null && !band.isDisconnectedByUser;
  }

  private getStatus(source: OutageSource): SourceStatus {
    if (!this.isForwardingExpected) return { type: 'working' };
    return source === 'listener' ? this.getListenerStatus() : this.getBandStatus();
  }

  private getListenerStatus(): SourceStatus {
    const { notificationListener, permissions } = this.options.platform;
    const { t } = this.options.localization;
    if (notificationListener.isConnected()) return { type: 'working' };
    if (!this.state.get().wasAccessGranted) return { type: 'unknown' };
    const message = permissions.isGranted('notificationAccess')
      ? t('health.results.listenerStopped')
      : t('permissions.missing.notificationAccess');
    return { type: 'stopped', message };
  }

  /** A band that is out of range, and Bluetooth that the owner switched off, are not faults. */
  private getBandStatus(): SourceStatus {
    const { band, state, errorCode } = this.options.bandConnection;
    if (state === 'connected') return { type: 'working' };
    // The state is ignored, because the last error still applies during an automatic retry.
    const status = getConnectionStatus({ band, errorCode, state: 'disconnected' });
    if (errorCode === null || status !== 'needsAttention') return { type: 'unknown' };
    return { type: 'stopped', message: this.options.localization.t(`band.error.${errorCode}`) };
  }

  private scheduleNotice(source: OutageSource): void {
    const { platform, scheduler } = this.options;
    if (this.hasOutage(source) || scheduler.getDueAtMs(DEADLINE_KIND, source) !== null) return;
    const dueAtMs = platform.clock.getNowMs() + OUTAGE_GRACE_PERIOD_MS;
    scheduler.setDeadline(DEADLINE_KIND, source, dueAtMs);
  }

  private notifyOutage(source: OutageSource): void {
    const { t } = this.options.localization;
    const status = this.getStatus(source);
    if (status.type !== 'stopped' || this.hasOutage(source)) return;
    this.state.update({ notifiedSources: [...this.state.get().notifiedSources, source] });
    showStatusNotification(this.options.platform, t, {
      id: getNotificationId(source),
      title: t('health.outageTitle'),
      body: status.message,
    });
  }

  private endOutage(source: OutageSource): void {
    const { platform, scheduler } = this.options;
    scheduler.cancelDeadline(DEADLINE_KIND, source);
    if (!this.hasOutage(source)) return;
    runBackgroundTask(platform, 'withdraw-outage-notice', async () => {
      await platform.phoneNotifications.cancelNotification(getNotificationId(source));
      const { notifiedSources } = this.state.get();
      this.state.update({ notifiedSources: notifiedSources.filter((item) => item !== source) });
    });
  }
}

function getNotificationId(source: OutageSource): string {
  return `outage-${source}`;
}
