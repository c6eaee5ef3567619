import type { Characteristic } from 'react-native-ble-plx';

import type { WakeLocks } from '../../background-runtime';
import type { GattLink } from '../../bluetooth';
import { runDetached } from '../../error-log';
import { AndroidGattLink, type GattDependencies } from './android-gatt-link';
import { convertBleError } from './ble-errors';
import type { LinkLifetime } from './link-lifetime';

// The library gives up on service discovery after 20 s.
const DISCOVERY_WAKE_LOCK_MS = 30_000;

/** The caller closes `lifetime` after a rejection, or to cancel the attempt. */
export async function openGattLink(
  dependencies: GattDependencies & { runtime: WakeLocks },
  address: string,
  autoConnect: boolean,
  lifetime: LinkLifetime,
): Promise<GattLink> {
  const { bleManager, errorLog, runtime } = dependencies;
  lifetime.addCleanup(() =>
    runDetached(errorLog, 'ble-disconnect', disconnectDevice(dependencies, address)),
  );
  try {
    await lifetime.runOperation(async () => {
      await bleManager.connectToDevice(address, { autoConnect });
      // The library awaits a native call before it connects, and misses a cancellation until then.
      if (!lifetime.isOpen) await disconnectDevice(dependencies, address);
    });
    // Subscribing any earlier would also report the end of the previous connection.
    const subscription = bleManager.onDeviceDisconnected(address, () =>
      runtime.runCallback('ble-disconnection', () => lifetime.close()),
    );
    lifetime.addCleanup(() => subscription.remove());

    // An autoConnect request completes while nothing else holds a wake lock.
    const releaseWakeLock = runtime.acquireWakeLock('ble-discovery', DISCOVERY_WAKE_LOCK_MS);
    const characteristics = await lifetime
      .runOperation(() => discoverCharacteristics(dependencies, address))
      .finally(() => runtime.runCallback('ble-connection', releaseWakeLock));
    return new AndroidGattLink(dependencies, address, lifetime, characteristics);
  } catch (error) {
    throw convertBleError(error, 'connection');
  }
}

async function discoverCharacteristics(
  { bleManager }: GattDependencies,
  address: string,
): Promise<Map<string, Characteristic>> {
  await bleManager.discoverAllServicesAndCharacteristicsForDevice(address);
  const services = await bleManager.servicesForDevice(address);
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return new Map(
    characteristics.flat().map((characteristic) => [characteristic.uuid, characteristic]),
  );
}

async function disconnectDevice({ bleManager }: GattDependencies, address: string): Promise<void> {
  try {
    await bleManager.cancelDeviceConnection(address);
  } catch (error) {
    const bluetoothError = convertBleError(error, 'operation');
    if (bluetoothError.code !== 'disconnected') throw bluetoothError;
  }
}
