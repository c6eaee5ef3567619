import * as base64 from 'base64-js';
import type { BleManager, Characteristic, ConnectionPriority } from 'react-native-ble-plx';

import { BluetoothError, type GattLink, type WriteType } from '../../bluetooth';
import type { Subscribable, Unsubscribe } from '../../emitter';
import { type ErrorLog, runDetached } from '../../error-log';
import type { CallbackRunner } from '../runtime/android-background-runtime';
import { convertBleError } from './ble-errors';
import type { LinkLifetime } from './link-lifetime';

// Transaction ids are global in the library, and reusing one cancels its pending operation.
let lastTransactionNumber = 0;

export interface GattDependencies {
  bleManager: BleManager;
  connectionPriorities: typeof ConnectionPriority;
  runtime: CallbackRunner;
  errorLog: ErrorLog;
}

export class AndroidGattLink implements GattLink {
  readonly closures: Subscribable<void>;
  private readonly pendingTransactionIds = new Set<string>();

  constructor(
    private readonly dependencies: GattDependencies,
    private readonly address: string,
    private readonly lifetime: LinkLifetime,
    private readonly characteristics: Map<string, Characteristic>,
  ) {
    this.closures = lifetime.closures;
    lifetime.addCleanup(() => this.cancelTransactions());
  }

  close(): void {
    this.lifetime.close();
  }

  hasCharacteristic(uuid: string): boolean {
    return this.characteristics.has(uuid);
  }

  getWriteTypes(uuid: string): WriteType[] {
    const characteristic = this.characteristics.get(uuid);
    const writeTypes: WriteType[] = [];
    if (characteristic?.isWritableWithResponse) writeTypes.push('with-response');
    if (characteristic?.isWritableWithoutResponse) writeTypes.push('without-response');
    return writeTypes;
  }

  async requestMtu(mtu: number): Promise<number> {
    const device = await this.runTransaction((transactionId) =>
      this.dependencies.bleManager.requestMTUForDevice(this.address, mtu, transactionId),
    );
    return device.mtu;
  }

  async requestPriority(priority: 'balanced' | 'high'): Promise<void> {
    const { Balanced, High } = this.dependencies.connectionPriorities;
    await this.runTransaction((transactionId) =>
      this.dependencies.bleManager.requestConnectionPriorityForDevice(
        this.address,
        priority === 'high' ? High : Balanced,
        transactionId,
      ),
    );
  }

  async read(uuid: string): Promise<Uint8Array> {
    const { value } = await this.runTransaction((transactionId) =>
      this.getCharacteristic(uuid).read(transactionId),
    );
    return base64.toByteArray(value ?? '');
  }

  async write(uuid: string, bytes: Uint8Array, writeType: WriteType): Promise<void> {
    const characteristic = this.getCharacteristic(uuid);
    const value = base64.fromByteArray(bytes);
    await this.runTransaction((transactionId) =>
      writeType === 'with-response'
        ? characteristic.writeWithResponse(value, transactionId)
        : characteristic.writeWithoutResponse(value, transactionId),
    );
  }

  subscribe(uuid: string, listener: (bytes: Uint8Array) => void): Unsubscribe {
    let isSubscribed = true;
    const monitor = this.getCharacteristic(uuid).monitor((error, characteristic) => {
      // The library reports the removal of a monitor as an error.
      if (!isSubscribed || !this.lifetime.isOpen) return;
      this.dependencies.runtime.runCallback('ble-notification', () => {
        if (error) this.handleMonitorError(convertBleError(error, 'operation'));
        else listener(base64.toByteArray(characteristic?.value ?? ''));
      });
    });
    return () => {
      isSubscribed = false;
      // A closing link ends its monitors without disabling the official app's notifications.
      if (this.lifetime.isOpen) monitor.remove();
    };
  }

  // A refused subscription leaves the link open: a request that depends on it times out.
  private handleMonitorError(error: BluetoothError): void {
    if (error.code === 'disconnected') this.close();
    if (this.lifetime.isOpen) this.dependencies.errorLog.logError('ble-monitor', error);
  }

  private getCharacteristic(uuid: string): Characteristic {
    const characteristic = this.characteristics.get(uuid);
    if (characteristic) return characteristic;
    throw new BluetoothError('operation-failed', `Characteristic not found: uuid=${uuid}`);
  }

  private async runTransaction<Result>(
    operation: (transactionId: string) => Promise<Result>,
  ): Promise<Result> {
    lastTransactionNumber += 1;
    const transactionId = `gatt-${lastTransactionNumber}`;
    this.pendingTransactionIds.add(transactionId);
    try {
      return await this.lifetime.runOperation(() => operation(transactionId));
    } catch (error) {
      throw convertBleError(error, 'operation');
    } finally {
      this.pendingTransactionIds.delete(transactionId);
    }
  }

  private cancelTransactions(): void {
    const { bleManager, errorLog } = this.dependencies;
    for (const transactionId of this.pendingTransactionIds) {
      runDetached(errorLog, 'ble-cancel-transaction', bleManager.cancelTransaction(transactionId));
    }
  }
}
