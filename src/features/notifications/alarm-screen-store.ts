import { makeObservable, observable, runInAction } from 'mobx';
import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandTextStore } from '../../alerts/band-text-store';
import type { QueuedAlert } from '../../alerts/queued-alert';
import type { BandAdapter, PhoneAlarm } from '../../band/band-adapter';
import type { BandConnection } from '../../band/band-connection';
import type { BandSync } from '../../band/band-sync';
import type { CancelTimer } from '../../platform/clock';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import type { ForwardingSettings } from '../../rules/forwarding-settings';
import { coalesceRuns } from '../../scheduler/coalesce-runs';
import { SECOND_MS } from '../../scheduler/durations';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';

/** The `sourceKey` of an alert that opens the alarm screen for TEST_DURATION_MS. */
export const TEST_ALARM_SOURCE_KEY = 'test-alarm';

const TEST_DURATION_MS = 8 * SECOND_MS;
const OPERATION_NAME = 'alarm-screen';

const phoneAlarmSchema = z.object({ alarmId: z.int(), startedAtMs: z.number(), label: z.string() });

interface AlarmScreenStoreOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock' | 'errorLog'>;
  database: Database;
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  bandSync: BandSync;
  bandTextStore: BandTextStore;
  forwardingSettings: RecordValue<ForwardingSettings>;
}

/** Opens the band's own alarm screen for one alarm at a time, and closes it again. */
export class AlarmScreenStore {
  /** Whether the last attempt to open the screen failed in this session. */
  hasFailed = false;
  /** Ends with the session, because nothing shows whether a band still rings after that. */
  private request: { sourceKey: string | null; alarm: PhoneAlarm } | null = null;
  /** The alarm that the band may be ringing for, until the band has received its ending. */
  private readonly stored: RecordValue<{ bandAlarm: PhoneAlarm | null }>;
  private cancelTestTimeout: CancelTimer | null = null;
  private readonly syncBand = coalesceRuns(async () => {
    const { request } = this;
    const isWritten = await this.options.bandSync.runIfAvailable(OPERATION_NAME, (adapter) =>
      this.writeAlarm(adapter, request?.alarm ?? null),
    );
    if (!request || request !== this.request) return;
    runInAction(() => (this.hasFailed = !isWritten));
    if (!isWritten) this.request = null;
  });

  constructor(private readonly options: AlarmScreenStoreOptions) {
    const { database, alertQueue, bandConnection, bandSync } = options;
    makeObservable(this, { hasFailed: observable });
    this.stored = database.openValue({
      name: 'alarm-screen',
      schema: z.object({ bandAlarm: phoneAlarmSchema.nullable() }),
      defaultValue: { bandAlarm: null },
    });
    bandSync.addSyncStep(OPERATION_NAME, this.syncBand);
    bandConnection.disconnections.subscribe(() => {
      this.request = null;
      runInAction(() => (this.hasFailed = false));
    });
    alertQueue.outcomes.subscribe(({ alert, outcome }) => {
      if (alert.sourceKey === TEST_ALARM_SOURCE_KEY && outcome === 'sent') this.startTest(alert);
    });
  }

  get isEnabled(): boolean {
    const { bandConnection, forwardingSettings } = this.options;
    return forwardingSettings.get().usesAlarmScreen && bandConnection.hasCapability('alarmScreen');
  }

  get isOpen(): boolean {
    return this.request !== null;
  }

  /** Replaces an earlier alarm. Does nothing unless `isEnabled`. */
  openScreen(alert: QueuedAlert): void {
    if (!this.isEnabled) return;
    const { notificationId: alarmId, createdAt: startedAtMs, sourceKey } = alert;
    const label = this.options.bandTextStore.encodeText(alert).title;
    this.request = { sourceKey, alarm: { alarmId, startedAtMs, label } };
    runBackgroundTask(this.options.platform, OPERATION_NAME, this.syncBand);
  }

  /** Leaves the screen open if it belongs to another source. */
  closeScreen(sourceKey: string): void {
    if (this.request?.sourceKey === sourceKey) this.request = null;
    runBackgroundTask(this.options.platform, OPERATION_NAME, this.syncBand);
  }

  private startTest(alert: QueuedAlert): void {
    this.openScreen(alert);
    this.cancelTestTimeout?.();
    this.cancelTestTimeout = this.options.platform.clock.startTimer(TEST_DURATION_MS, () =>
      this.closeScreen(TEST_ALARM_SOURCE_KEY),
    );
  }

  private async writeAlarm(adapter: BandAdapter, alarm: PhoneAlarm | null): Promise<void> {
    const { bandAlarm } = this.stored.get();
    if (bandAlarm?.alarmId === alarm?.alarmId) return;
    if (bandAlarm && this.options.bandConnection.hasCapability('alarmScreen')) {
      await adapter.closeAlarmScreen(bandAlarm);
    }
    this.stored.update({ bandAlarm: alarm });
    if (alarm) await adapter.openAlarmScreen(alarm);
  }
}
