import { action, makeObservable, observable } from 'mobx';

import { type BandModel, detectModel } from '../../band/band-models';
import type { BluetoothError, KnownDevice, ScannedDevice } from '../../platform/bluetooth';
import type { Unsubscribe } from '../../platform/emitter';
import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';

const SCAN_DURATION_MS = 20_000;
const STRONG_SIGNAL_RSSI = -65;
const FAIR_SIGNAL_RSSI = -80;

export type SignalStrength = 'strong' | 'fair' | 'weak';

export type ScanProblem =
  'no-devices' | 'bluetooth-off' | 'permission-denied' | 'location-off' | 'scan-failed';

export interface DiscoveredBand {
  address: string;
  name: string;
  /** Null for an unsupported model. */
  model: BandModel | null;
  source: 'connected' | 'bonded' | 'nearby';
  /** Null for a band that is not advertising. */
  signalStrength: SignalStrength | null;
}

function getSignalStrength(rssi: number): SignalStrength {
  if (rssi >= STRONG_SIGNAL_RSSI) return 'strong';
  return rssi >= FAIR_SIGNAL_RSSI ? 'fair' : 'weak';
}

function toScanProblem({ code }: BluetoothError): ScanProblem {
  const hasFix =
    code === 'bluetooth-off' || code === 'permission-denied' || code === 'location-off';
  return hasFix ? code : 'scan-failed';
}

/** Lists the bands that are connected, bonded or advertising, in order of discovery. */
export class BandScanStore {
  isScanning = false;
  problem: ScanProblem | null = null;
  private readonly bandsByAddress = observable.map<string, DiscoveredBand>([], { deep: false });
  private cancelScan: (() => void) | null = null;

  constructor(
    private readonly platform: Pick<
      PlatformAdapters,
      'backgroundRuntime' | 'bluetooth' | 'clock' | 'errorLog' | 'permissions'
    >,
  ) {
    makeObservable<this, 'stopScan' | 'addBand'>(this, {
      isScanning: observable,
      problem: observable,
      startScan: action,
      stopScan: action,
      addBand: action,
    });
  }

  get bands(): DiscoveredBand[] {
    return [...this.bandsByAddress.values()];
  }

  /** Scans now, and again whenever a problem may have been fixed, until unsubscribed. */
  startDiscovery(): Unsubscribe {
    const { backgroundRuntime, bluetooth } = this.platform;
    const subscriptions = [
      bluetooth.enabledChanges.subscribe(() => this.startScan()),
      backgroundRuntime.reconcileTriggers.subscribe((trigger) => {
        if (trigger === 'foreground' && this.problem !== null) this.startScan();
      }),
    ];
    this.startScan();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.stopScan(null);
    };
  }

  startScan(): void {
    const { bluetooth, clock, errorLog } = this.platform;
    this.stopScan(this.findBlockingProblem());
    this.bandsByAddress.clear();
    if (this.problem !== null) return;

    const stopRadio = bluetooth.startScan(
      (device) => this.addScannedDevice(device),
      (error) => this.stopScan(toScanProblem(error)),
    );
    const cancelTimer = clock.startTimer(SCAN_DURATION_MS, () =>
      this.stopScan(this.bandsByAddress.size === 0 ? 'no-devices' : null),
    );
    this.cancelScan = () => {
      stopRadio();
      cancelTimer();
    };
    this.isScanning = true;
    runDetached(errorLog, 'list-known-devices', this.addKnownDevices());
  }

  private findBlockingProblem(): ScanProblem | null {
    const { bluetooth, permissions } = this.platform;
    if (!permissions.isGranted('bluetooth')) return 'permission-denied';
    return bluetooth.isEnabled() ? null : 'bluetooth-off';
  }

  private stopScan(problem: ScanProblem | null): void {
    this.cancelScan?.();
    this.cancelScan = null;
    this.isScanning = false;
    this.problem = problem;
  }

  private async addKnownDevices(): Promise<void> {
    for (const device of await this.platform.bluetooth.listKnownDevices()) {
      const signalStrength = this.bandsByAddress.get(device.address)?.signalStrength ?? null;
      this.addBand(device, device.isConnected ? 'connected' : 'bonded', signalStrength);
    }
  }

  private addScannedDevice({ address, name, rssi }: ScannedDevice): void {
    const listedBand = this.bandsByAddress.get(address);
    const signalStrength = getSignalStrength(rssi);
    if (listedBand?.signalStrength === signalStrength) return;
    // A bonded band may advertise without its name.
    this.addBand(listedBand ?? { address, name }, listedBand?.source ?? 'nearby', signalStrength);
  }

  private addBand(
    { address, name }: Pick<KnownDevice, 'address' | 'name'>,
    source: DiscoveredBand['source'],
    signalStrength: SignalStrength | null,
  ): void {
    if (name === null) return;
    const detectedModel = detectModel(name);
    if (detectedModel === null) return;
    const model = detectedModel === 'unsupported-pro' ? null : detectedModel;
    this.bandsByAddress.set(address, { address, name, model, source, signalStrength });
  }
}
