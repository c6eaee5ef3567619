import type * as IntentLauncher from 'expo-intent-launcher';

import type { WakeLocks } from '../../background-runtime';
import {
  type Bluetooth,
  BluetoothError,
  type GattLink,
  type KnownDevice,
  type RfcommLink,
  type ScannedDevice,
} from '../../bluetooth';
import { Emitter, type Unsubscribe } from '../../emitter';
import { runDetached } from '../../error-log';
import type { Permissions } from '../../permissions';
import type { GattDependencies } from './android-gatt-link';
import { convertBleError } from './ble-errors';
import { LinkLifetime } from './link-lifetime';
import { openGattLink } from './open-gatt-link';
import { openRfcommLink, type RfcommDependencies } from './open-rfcomm-link';

const ADAPTER_STATE_OFF = 10;
const ADAPTER_STATE_ON = 12;
const ACTION_REQUEST_ENABLE = 'android.bluetooth.adapter.action.REQUEST_ENABLE';

/** `scanMode` 2 is the library's `ScanMode.LowLatency`. */
const SCAN_OPTIONS = { scanMode: 2 };

type BluetoothDependencies = GattDependencies &
  RfcommDependencies & {
    runtime: WakeLocks;
    permissions: Pick<Permissions, 'isGranted'>;
    intentLauncher: Pick<typeof IntentLauncher, 'startActivityAsync'>;
  };

export class AndroidBluetooth implements Bluetooth {
  readonly enabledChanges = new Emitter<boolean>();
  readonly deviceConnections = new Emitter<string>();
  private readonly pendingLifetimes = new Map<string, LinkLifetime>();
  private readonly openLifetimes = new Set<LinkLifetime>();
  /** No public API lists Bluetooth Classic links, so these come from ACL broadcasts. */
  private readonly linkedAddresses = new Set<string>();

  constructor(private readonly dependencies: BluetoothDependencies) {
    const { runtime } = dependencies;
    runtime.subscribe('adapterStateChanged', ({ state }) => this.handleAdapterState(state));
    runtime.subscribe('aclDisconnected', ({ address }) => this.linkedAddresses.delete(address));
    runtime.subscribe('aclConnected', ({ address }) => {
      this.linkedAddresses.add(address);
      this.deviceConnections.emit(address);
    });
  }

  isEnabled(): boolean {
    return this.dependencies.devicesModule.isEnabled();
  }

  async requestEnable(): Promise<void> {
    this.assertPermission();
    await this.dependencies.intentLauncher.startActivityAsync(ACTION_REQUEST_ENABLE);
  }

  async listKnownDevices(): Promise<KnownDevice[]> {
    const { devicesModule, permissions } = this.dependencies;
    if (!permissions.isGranted('bluetooth') || !this.isEnabled()) return [];
    const devicesByAddress = new Map<string, KnownDevice>();
    for (const device of await devicesModule.listBondedDevices()) {
      const isConnected = this.linkedAddresses.has(device.address);
      devicesByAddress.set(device.address, { ...device, isConnected });
    }
    for (const device of await devicesModule.listGattDevices()) {
      devicesByAddress.set(device.address, { ...device, isConnected: true });
    }
    return [...devicesByAddress.values()];
  }

  startScan(
    onDevice: (device: ScannedDevice) => void,
    onError: (error: BluetoothError) => void,
  ): Unsubscribe {
    const { bleManager, errorLog } = this.dependencies;
    const reportError = (error: unknown) => onError(convertBleError(error, 'scan'));
    bleManager
      .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
        if (error) reportError(error);
        if (!device || device.rssi === null) return;
        onDevice({ address: device.id, name: device.localName ?? device.name, rssi: device.rssi });
      })
      .catch(reportError);
    return () => runDetached(errorLog, 'ble-stop-scan', bleManager.stopDeviceScan());
  }

  connectGatt(address: string, { autoConnect }: { autoConnect: boolean }): Promise<GattLink> {
    return this.runAttempt(address, (lifetime) =>
      openGattLink(this.dependencies, address, autoConnect, lifetime),
    );
  }

  connectRfcomm(address: string): Promise<RfcommLink> {
    return this.runAttempt(address, async (lifetime) => {
      try {
        return await openRfcommLink(this.dependencies, address, lifetime);
      } catch (error) {
        // Android reports a busy channel like any other failure. A band that has a link to the
        // phone and still refuses the socket is serving another client.
        const isRefusal = error instanceof BluetoothError && error.code === 'connection-failed';
        if (isRefusal && (await lifetime.runOperation(() => this.isLinkedToPhone(address)))) {
          throw new BluetoothError('channel-busy', 'RFCOMM channel is in use', { cause: error });
        }
        throw error;
      }
    });
  }

  cancelConnect(address: string): void {
    this.pendingLifetimes.get(address)?.close();
  }

  private async runAttempt<Link>(
    address: string,
    openLink: (lifetime: LinkLifetime) => Promise<Link>,
  ): Promise<Link> {
    this.assertPermission();
    if (!this.isEnabled()) throw new BluetoothError('bluetooth-off', 'Bluetooth is disabled');
    this.cancelConnect(address);
    const lifetime = new LinkLifetime();
    this.pendingLifetimes.set(address, lifetime);
    this.openLifetimes.add(lifetime);
    lifetime.addCleanup(() => this.openLifetimes.delete(lifetime));
    try {
      const link = await openLink(lifetime);
      lifetime.markConnected();
      return link;
    } catch (error) {
      lifetime.close();
      throw error;
    } finally {
      if (this.pendingLifetimes.get(address) === lifetime) this.pendingLifetimes.delete(address);
    }
  }

  private async isLinkedToPhone(address: string): Promise<boolean> {
    const devices = await this.listKnownDevices();
    return devices.some((device) => device.address === address && device.isConnected);
  }

  private handleAdapterState(state: number): void {
    if (state === ADAPTER_STATE_ON) this.enabledChanges.emit(true);
    if (state === ADAPTER_STATE_OFF) {
      // Android does not always report each link's end when the adapter turns off.
      this.linkedAddresses.clear();
      for (const lifetime of [...this.openLifetimes]) lifetime.close();
      this.enabledChanges.emit(false);
    }
  }

  private assertPermission(): void {
    if (this.dependencies.permissions.isGranted('bluetooth')) return;
    throw new BluetoothError('permission-denied', 'Permission is not granted: bluetooth');
  }
}
