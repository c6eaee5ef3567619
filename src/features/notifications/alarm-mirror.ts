import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { DeliveredAlerts } from '../../alerts/delivered-alerts';
import { VIBRATION_PRESETS } from '../../band/vibration-pattern';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import type { ClassifiedNotification } from '../../rules/classified-notification';
import { getSourceKey } from '../../rules/source-key';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { AlarmScreenStore } from './alarm-screen-store';
import type { AlertDispatcher } from './alert-dispatcher';

const PULSE_DEADLINE_KIND = 'alarm-mirror';
const PULSE_INTERVAL_MS = 10 * SECOND_MS;

// Clock apps silence an unanswered alarm after about this long.
const MAX_RINGING_MS = 10 * MINUTE_MS;

const ringingAlarmSchema = z.object({
  key: z.string(),
  sourceKey: z.string(),
  startedAtMs: z.number(),
});

interface AlarmMirrorOptions {
  platform: PlatformAdapters;
  database: Database;
  scheduler: Scheduler;
  alertQueue: AlertQueue;
  deliveredAlerts: DeliveredAlerts;
  alertDispatcher: AlertDispatcher;
  alarmScreenStore: AlarmScreenStore;
}

/**
 * Shows a ringing phone alarm on the band. Until the alarm stops, it then repeats the vibration,
 * except while the band's own alarm screen is open.
 */
export class AlarmMirror {
  private readonly alarms: RecordCollection<z.infer<typeof ringingAlarmSchema>>;

  constructor(private readonly options: AlarmMirrorOptions) {
    this.alarms = options.database.openCollection({
      name: 'ringing-phone-alarms',
      schema: ringingAlarmSchema,
      getId: (alarm) => alarm.key,
    });
    options.scheduler.registerHandler(PULSE_DEADLINE_KIND, ({ key }) => this.sendPulse(key));
    options.alertQueue.outcomes.subscribe(({ alert, outcome }) => {
      if (alert.kind !== 'alarm' || outcome !== 'sent') return;
      const isRinging = this.alarms.getAll().some(({ sourceKey }) => sourceKey === alert.sourceKey);
      if (isRinging) options.alarmScreenStore.openScreen(alert);
    });
  }

  startAlarm(notification: ClassifiedNotification): void {
    const { platform, alertDispatcher } = this.options;
    const { key } = notification;
    if (this.alarms.get(key)) return;
    const id = platform.secureRandom.createUuid();
    const isAllowed = alertDispatcher.dispatchItems([{ id, notification }]);
    const startedAtMs = platform.clock.getNowMs();
    this.alarms.put({ key, sourceKey: getSourceKey(notification), startedAtMs });
    if (isAllowed) this.schedulePulse(key);
  }

  /** Does nothing unless `key` is a ringing alarm's notification. */
  stopAlarm(key: string): void {
    const { platform, scheduler, alertQueue, deliveredAlerts, alarmScreenStore } = this.options;
    const alarm = this.alarms.get(key);
    if (!alarm) return;
    alertQueue.dropWaitingAlerts(alarm.sourceKey);
    this.alarms.remove(key);
    scheduler.cancelDeadline(PULSE_DEADLINE_KIND, key);
    alarmScreenStore.closeScreen(alarm.sourceKey);
    runBackgroundTask(platform, 'remove-alarm', () =>
      deliveredAlerts.removeFromBand(alarm.sourceKey),
    );
  }

  /** Stops the alarms whose removal was missed, as after a kill. */
  async reconcileAlarms(): Promise<void> {
    const alarms = this.alarms.getAll();
    if (alarms.length === 0) return;
    const notifications = await this.options.platform.notificationListener.getActiveNotifications();
    for (const { key } of alarms) {
      if (!notifications.some((notification) => notification.key === key)) this.stopAlarm(key);
    }
  }

  private sendPulse(key: string): void {
    const { platform, alertQueue, alarmScreenStore } = this.options;
    const alarm = this.alarms.get(key);
    if (!alarm) return;
    const { sourceKey } = alarm;
    if (platform.clock.getNowMs() - alarm.startedAtMs > MAX_RINGING_MS) {
      alarmScreenStore.closeScreen(sourceKey);
      return;
    }
    if (!alarmScreenStore.isOpen) {
      const vibration = VIBRATION_PRESETS.ring;
      alertQueue.enqueueAlert({ kind: 'wakePulse', iconId: 'alarm', vibration, sourceKey });
    }
    this.schedulePulse(key);
  }

  private schedulePulse(key: string): void {
    const { platform, scheduler } = this.options;
    scheduler.setDeadline(PULSE_DEADLINE_KIND, key, platform.clock.getNowMs() + PULSE_INTERVAL_MS);
  }
}
