import { reaction } from 'mobx';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandConnection } from '../../band/band-connection';
import { VIBRATION_PRESETS } from '../../band/vibration-pattern';
import type { Localization } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import { BatteryThreshold } from './battery-threshold';
import { showStatusNotification } from './status-notification';
import type { ToolSettings } from './tool-settings';

const NOTIFICATION_ID = 'phone-battery';

const THRESHOLDS = {
  low: { id: 'phone-battery-low', direction: 'falling', switchName: 'isLowBatteryAlertEnabled' },
  high: { id: 'phone-battery-high', direction: 'rising', switchName: 'isHighBatteryAlertEnabled' },
} as const;

type ThresholdName = keyof typeof THRESHOLDS;

interface PhoneBatteryMonitorOptions {
  platform: PlatformAdapters;
  database: Database;
  localization: Localization;
  bandConnection: BandConnection;
  alertQueue: AlertQueue;
  toolSettings: RecordValue<ToolSettings>;
}

/** Alerts the band when the phone's battery is low or charged, or the phone if that fails. */
export class PhoneBatteryMonitor {
  private readonly lowThreshold: BatteryThreshold;
  private readonly highThreshold: BatteryThreshold;

  constructor(private readonly options: PhoneBatteryMonitorOptions) {
    const { platform, alertQueue, toolSettings } = options;
    this.lowThreshold = this.createThreshold('low');
    this.highThreshold = this.createThreshold('high');
    platform.phoneStatus.batteryChanges.subscribe(() => this.checkBattery());
    reaction(
      () => toolSettings.get(),
      () => this.checkBattery(),
    );
    alertQueue.outcomes.subscribe(({ alert, outcome }) => {
      const isBatteryAlert = Object.values(THRESHOLDS).some(({ id }) => id === alert.sourceKey);
      if (isBatteryAlert && (outcome === 'expired' || outcome === 'failed')) {
        this.notifyPhone(alert.title, alert.body);
      }
    });
  }

  checkBattery(): void {
    const { percent } = this.options.platform.phoneStatus.getBatteryStatus();
    const { lowBatteryPercent, highBatteryPercent } = this.options.toolSettings.get();
    this.lowThreshold.checkLevel(percent, lowBatteryPercent);
    this.highThreshold.checkLevel(percent, highBatteryPercent);
  }

  private createThreshold(name: ThresholdName): BatteryThreshold {
    const { database, alertQueue, toolSettings } = this.options;
    const { id, direction, switchName } = THRESHOLDS[name];
    return new BatteryThreshold(database, {
      id,
      direction,
      onCrossing: (percent, crossingId) => {
        if (toolSettings.get()[switchName]) this.sendAlert(name, percent, crossingId);
      },
      onRearm: () => alertQueue.dropWaitingAlerts(id),
    });
  }

  private sendAlert(name: ThresholdName, percent: number, alertId: string): void {
    const { alertQueue, bandConnection, localization } = this.options;
    const title = localization.t(`tools.phoneBattery.${name}.alertTitle`);
    const body = localization.t(`tools.phoneBattery.${name}.alertBody`, { percent });
    if (!bandConnection.band) {
      this.notifyPhone(title, body);
      return;
    }
    alertQueue.enqueueAlert({
      id: alertId,
      kind: 'status',
      sourceKey: THRESHOLDS[name].id,
      iconId: 'battery',
      title,
      body,
      vibration: VIBRATION_PRESETS.double,
    });
  }

  private notifyPhone(title: string, body: string): void {
    const { platform, localization } = this.options;
    showStatusNotification(platform, localization.t, { id: NOTIFICATION_ID, title, body });
  }
}
