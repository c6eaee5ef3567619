import { action, computed, makeObservable, observable, runInAction } from 'mobx';
import { z } from 'zod';

import type { BandConnection } from '../../band/band-connection';
import type { PermissionName } from '../../platform/permissions';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { SECOND_MS } from '../../scheduler/durations';
import { waitForDelay } from '../../scheduler/timers';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import { type ConnectionStatus, getConnectionStatus } from '../home/connection-status';
import type { PauseStore } from '../notifications/pause-store';
import type { PermissionsStore } from '../permissions/permissions-store';
import type { GapMonitor } from './gap-monitor';
import {
  type HealthCheckId,
  type HealthResultCode,
  isProblem,
  RESULT_STATUSES,
} from './health-result';
import type { OutageMonitor } from './outage-monitor';

const LISTENER_RESTART_TIMEOUT_MS = 5 * SECOND_MS;
const STATUSES_BY_SEVERITY = ['failed', 'running', 'warning'] as const;

const BAND_RESULT_CODES: Record<ConnectionStatus, HealthResultCode> = {
  unpaired: 'bandUnpaired',
  connected: 'bandConnected',
  relay: 'bandRelayed',
  connecting: 'bandConnecting',
  authenticating: 'bandConnecting',
  disconnected: 'bandDisconnected',
  outOfRange: 'bandDisconnected',
  bluetoothOff: 'bandWithoutBluetooth',
  needsAttention: 'bandRefused',
};

const acknowledgementsSchema = z.object({
  /** No API reads the phone maker's autostart setting, so the owner confirms it. */
  isAutostartConfirmed: z.boolean(),
  quarantinedRecordCount: z.int().min(0),
});

interface PhoneState {
  isBluetoothEnabled: boolean;
  isListenerConnected: boolean;
  hasVendorPowerSettings: boolean;
  /** The listener's result while it is not connected. */
  listenerResultCode: HealthResultCode;
}

interface HealthStoreOptions {
  platform: Pick<PlatformAdapters, 'bluetooth' | 'clock' | 'notificationListener' | 'permissions'>;
  database: Database;
  bandConnection: BandConnection;
  gapMonitor: GapMonitor;
  outageMonitor: OutageMonitor;
  pauseStore: PauseStore;
  permissionsStore: PermissionsStore;
}

/** The result of each check between a notification and the band. Every getter is observable. */
export class HealthStore {
  private readonly phoneState = observable<PhoneState>({
    isBluetoothEnabled: true,
    isListenerConnected: true,
    hasVendorPowerSettings: true,
    listenerResultCode: 'listenerStopped',
  });
  private readonly acknowledgements: RecordValue<z.infer<typeof acknowledgementsSchema>>;

  constructor(private readonly options: HealthStoreOptions) {
    this.acknowledgements = options.database.openValue({
      name: 'health-acknowledgements',
      schema: acknowledgementsSchema,
      defaultValue: { isAutostartConfirmed: false, quarantinedRecordCount: 0 },
    });
    makeObservable(this, { results: computed, refreshPhoneState: action });
  }

  get results(): Record<HealthCheckId, HealthResultCode> {
    const { gapMonitor, pauseStore } = this.options;
    return {
      notificationAccess: this.checkPermission('notificationAccess', 'permissionRequired'),
      listener: this.checkListener(),
      pause: pauseStore.isPaused ? 'alertsPaused' : 'alertsActive',
      bluetooth: this.checkBluetooth(),
      band: this.checkBand(),
      batteryExemption: this.checkPermission('batteryExemption', 'permissionAdvised'),
      exactAlarms: this.checkPermission('exactAlarms', 'permissionAdvised'),
      autostart: this.checkAutostart(),
      watchdog: gapMonitor.latestGap ? 'watchdogGap' : 'watchdogRegular',
      postNotifications: this.checkPermission('postNotifications', 'permissionAdvised'),
      storage: this.damagedRecordCount > 0 ? 'storageDamaged' : 'storageIntact',
    };
  }

  get problemCount(): number {
    return Object.values(this.results).filter(isProblem).length;
  }

  get overallStatus() {
    const statuses = Object.values(this.results).map((resultCode) => RESULT_STATUSES[resultCode]);
    return STATUSES_BY_SEVERITY.find((status) => statuses.includes(status)) ?? 'passed';
  }

  /** The quarantined records that the owner has not acknowledged. */
  get damagedRecordCount(): number {
    const { recordCount } = this.options.database.quarantine;
    return Math.max(0, recordCount - this.acknowledgements.get().quarantinedRecordCount);
  }

  /** The most serious problem that is neither a missing permission nor a connection error. */
  get bannerCheckId(): 'listener' | 'storage' | 'watchdog' | null {
    const { gapMonitor, outageMonitor } = this.options;
    const isListenerStopped = RESULT_STATUSES[this.results.listener] === 'failed';
    if (isListenerStopped && outageMonitor.hasOutage('listener')) return 'listener';
    if (this.damagedRecordCount > 0) return 'storage';
    return gapMonitor.latestGap ? 'watchdog' : null;
  }

  refreshPhoneState(): void {
    const { bluetooth, notificationListener } = this.options.platform;
    const { phoneState } = this;
    phoneState.isBluetoothEnabled = bluetooth.isEnabled();
    phoneState.isListenerConnected = notificationListener.isConnected();
    if (phoneState.isListenerConnected) phoneState.listenerResultCode = 'listenerStopped';
  }

  async detectVendorPowerSettings(): Promise<void> {
    const isPresent = await this.options.platform.permissions.hasVendorPowerSettings();
    runInAction(() => (this.phoneState.hasVendorPowerSettings = isPresent));
  }

  async restartListener(): Promise<void> {
    const { clock, notificationListener } = this.options.platform;
    notificationListener.restartComponent();
    this.setListenerResult('listenerRestarting');
    await waitForDelay(clock, LISTENER_RESTART_TIMEOUT_MS);
    this.setListenerResult('listenerRestartFailed');
  }

  confirmAutostart(): void {
    this.acknowledgements.update({ isAutostartConfirmed: true });
  }

  acknowledgeDamagedRecords(): void {
    const quarantinedRecordCount = this.options.database.quarantine.recordCount;
    this.acknowledgements.update({ quarantinedRecordCount });
  }

  private setListenerResult(resultCode: HealthResultCode): void {
    runInAction(() => {
      this.phoneState.listenerResultCode = resultCode;
      this.refreshPhoneState();
    });
  }

  private checkPermission(name: PermissionName, missingCode: HealthResultCode): HealthResultCode {
    return this.options.permissionsStore.isGranted(name) ? 'permissionGranted' : missingCode;
  }

  private checkListener(): HealthResultCode {
    const { permissionsStore } = this.options;
    const { isListenerConnected, listenerResultCode } = this.phoneState;
    if (!permissionsStore.isGranted('notificationAccess')) return 'listenerWithoutAccess';
    return isListenerConnected ? 'listenerConnected' : listenerResultCode;
  }

  private checkBluetooth(): HealthResultCode {
    const { bandConnection, permissionsStore } = this.options;
    const needsPermission = bandConnection.band?.mode !== 'relay';
    if (needsPermission && !permissionsStore.isGranted('bluetooth')) return 'permissionRequired';
    return this.phoneState.isBluetoothEnabled ? 'bluetoothOn' : 'bluetoothOff';
  }

  private checkBand(): HealthResultCode {
    const { bandConnection } = this.options;
    const isBlocked = bandConnection.band !== null && this.checkBluetooth() !== 'bluetoothOn';
    if (isBlocked) return 'bandWithoutBluetooth';
    return BAND_RESULT_CODES[getConnectionStatus(bandConnection)];
  }

  private checkAutostart(): HealthResultCode {
    if (!this.phoneState.hasVendorPowerSettings) return 'autostartAbsent';
    const { isAutostartConfirmed } = this.acknowledgements.get();
    return isAutostartConfirmed ? 'autostartConfirmed' : 'autostartUnconfirmed';
  }
}
