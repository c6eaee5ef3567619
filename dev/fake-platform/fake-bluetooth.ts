import {
  type Bluetooth,
  BluetoothError,
  type GattLink,
  type KnownDevice,
  type RfcommLink,
  type ScannedDevice,
} from '../../src/platform/bluetooth';
import type { Emitter, Unsubscribe } from '../../src/platform/emitter';
import type { BandSimulator } from '../band-simulator/band-simulator';
import type { FakeClock } from './fake-clock';
import type { FakeProcess } from './fake-process';

const ADVERTISING_INTERVAL_MS = 500;
const CONNECTION_FAILURE_DELAY_MS = 3_000;

export class FakeBluetooth implements Bluetooth {
  readonly enabledChanges: Emitter<boolean>;
  readonly deviceConnections: Emitter<string>;
  /** Devices that advertise beside the simulated band. None of them accepts a connection. */
  otherDevices: ScannedDevice[] = [];
  isBandBonded = false;
  scanError: BluetoothError | null = null;
  private isRadioEnabled = true;
  private pendingRequest: { stopWaiting: () => void; reject: () => void } | null = null;

  constructor(
    process: FakeProcess,
    private readonly clock: FakeClock,
    public band: BandSimulator,
  ) {
    this.enabledChanges = process.createEmitter();
    this.deviceConnections = process.createEmitter();
    process.terminations.subscribe(() => {
      this.pendingRequest?.stopWaiting();
      this.pendingRequest = null;
      this.band.dropLink();
    });
  }

  /** Takes the current band away and puts `band` in range. */
  replaceBand(band: BandSimulator): void {
    this.band.setInRange(false);
    this.cancelConnect();
    this.band = band;
  }

  isEnabled(): boolean {
    return this.isRadioEnabled;
  }

  setEnabled(isEnabled: boolean): void {
    this.isRadioEnabled = isEnabled;
    if (!isEnabled) this.band.dropLink();
    this.enabledChanges.emit(isEnabled);
  }

  async requestEnable(): Promise<void> {
    this.setEnabled(true);
  }

  async listKnownDevices(): Promise<KnownDevice[]> {
    const { address, name } = this.band;
    const isConnected = this.isBandConnectedToPhone();
    return isConnected || this.isBandBonded ? [{ address, name, isConnected }] : [];
  }

  startScan(
    onDevice: (device: ScannedDevice) => void,
    onError: (error: BluetoothError) => void,
  ): Unsubscribe {
    const reportDevices = () => {
      if (this.scanError) {
        onError(this.scanError);
        return;
      }
      cancelTimer = this.clock.startExternalTimer(ADVERTISING_INTERVAL_MS, reportDevices);
      const { address, name, isReachable } = this.band;
      if (isReachable && !this.isBandConnectedToPhone()) onDevice({ address, name, rssi: -52 });
      this.otherDevices.forEach((device) => onDevice(device));
    };
    let cancelTimer = this.clock.startExternalTimer(ADVERTISING_INTERVAL_MS, reportDevices);
    return () => cancelTimer();
  }

  async connectGatt(address: string, options: { autoConnect: boolean }): Promise<GattLink> {
    await this.waitUntilReachable(address, options.autoConnect);
    return this.band.openGattLink();
  }

  async connectRfcomm(address: string): Promise<RfcommLink> {
    await this.waitUntilReachable(address, false);
    this.isBandBonded = true;
    return this.band.openRfcommLink();
  }

  cancelConnect(): void {
    this.pendingRequest?.stopWaiting();
    this.pendingRequest?.reject();
    this.pendingRequest = null;
  }

  private isBandConnectedToPhone(): boolean {
    const { isReachable, isConnected, isOfficialAppConnected } = this.band;
    return isReachable && (isConnected || isOfficialAppConnected);
  }

  private async waitUntilReachable(address: string, autoConnect: boolean): Promise<void> {
    if (!this.isRadioEnabled) throw new BluetoothError('bluetooth-off', 'Bluetooth is disabled');
    if (address === this.band.address && this.band.isReachable) return;
    await new Promise<void>((resolve, reject) => {
      const cancelTimer = autoConnect
        ? null
        : this.clock.startExternalTimer(CONNECTION_FAILURE_DELAY_MS, () => this.cancelConnect());
      const unsubscribe = this.band.appearances.subscribe(() => {
        if (address !== this.band.address) return;
        this.pendingRequest?.stopWaiting();
        resolve();
      });
      this.pendingRequest = {
        stopWaiting: () => {
          cancelTimer?.();
          unsubscribe();
        },
        reject: () => reject(new BluetoothError('connection-failed', 'Device is unreachable')),
      };
    });
  }
}
