import { reaction } from 'mobx';

import type { BandConnection } from '../../band/band-connection';
import type { BandSync } from '../../band/band-sync';
import type { Localization } from '../../i18n/localization';
import { Emitter } from '../../platform/emitter';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import { HOUR_MS } from '../../scheduler/durations';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import { BatteryThreshold } from './battery-threshold';
import { showStatusNotification } from './status-notification';
import type { ToolSettings } from './tool-settings';

const NOTIFICATION_ID = 'band-battery-low';
const POLL_INTERVAL_MS = HOUR_MS;

interface BandBatteryMonitorOptions {
  platform: PlatformAdapters;
  database: Database;
  localization: Localization;
  bandConnection: BandConnection;
  bandSync: BandSync;
  toolSettings: RecordValue<ToolSettings>;
}

/** Notifies the phone when the band's battery is low. */
export class BandBatteryMonitor {
  /** Emits at each crossing, also while the notification is switched off. */
  readonly lowBatteryEvents = new Emitter<{ batteryPercent: number }>();
  private readonly threshold: BatteryThreshold;
  private reportedAtMs = 0;

  constructor(private readonly options: BandBatteryMonitorOptions) {
    const { platform, database, bandConnection, toolSettings } = options;
    this.threshold = new BatteryThreshold(database, {
      id: NOTIFICATION_ID,
      direction: 'falling',
      onCrossing: (percent) => this.reportLowBattery(percent),
      onRearm: () =>
        runBackgroundTask(platform, NOTIFICATION_ID, () =>
          platform.phoneNotifications.cancelNotification(NOTIFICATION_ID),
        ),
    });
    // Each session reads the level as it starts.
    bandConnection.connections.subscribe(() => (this.reportedAtMs = platform.clock.getNowMs()));
    bandConnection.events.subscribe((event) => {
      if (event.type !== 'battery') return;
      this.reportedAtMs = platform.clock.getNowMs();
      this.checkBattery();
    });
    reaction(
      () => toolSettings.get().lowBandBatteryPercent,
      () => this.checkBattery(),
    );
  }

  /** Some bands report their level only on request. */
  async pollBattery(): Promise<void> {
    const { platform, bandConnection, bandSync } = this.options;
    const isDue = Math.abs(platform.clock.getNowMs() - this.reportedAtMs) >= POLL_INTERVAL_MS;
    if (isDue && bandConnection.hasCapability('battery')) {
      await bandSync.runIfAvailable('battery', (adapter) => adapter.readBattery());
    }
  }

  private checkBattery(): void {
    const { bandConnection, toolSettings } = this.options;
    const percent = bandConnection.band?.batteryPercent ?? null;
    if (percent === null) return;
    this.threshold.checkLevel(percent, toolSettings.get().lowBandBatteryPercent);
  }

  private reportLowBattery(percent: number): void {
    const { platform, toolSettings } = this.options;
    const { t } = this.options.localization;
    if (toolSettings.get().isBandBatteryAlertEnabled) {
      showStatusNotification(platform, t, {
        id: NOTIFICATION_ID,
        title: t('tools.bandBattery.alertTitle'),
        body: t('tools.bandBattery.alertBody', { percent }),
      });
    }
    this.lowBatteryEvents.emit({ batteryPercent: percent });
  }
}
