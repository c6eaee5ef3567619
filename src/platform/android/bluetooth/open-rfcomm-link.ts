import type { BluetoothDevicesModule, RfcommModule } from '../../../../modules/bluetooth-classic';
import { BluetoothError, type BluetoothErrorCode, type RfcommLink } from '../../bluetooth';
import { Emitter } from '../../emitter';
import type { CallbackRunner } from '../runtime/android-background-runtime';
import type { NativeEvents } from '../runtime/native-event';
import type { LinkLifetime } from './link-lifetime';

const SERIAL_PORT_UUID = '00001101-0000-1000-8000-00805f9b34fb';
const BOND_NONE = 10;
const BOND_BONDED = 12;

export interface RfcommDependencies {
  devicesModule: BluetoothDevicesModule;
  rfcommModule: RfcommModule;
  runtime: CallbackRunner & NativeEvents;
}

/** The caller closes `lifetime` after a rejection, or to cancel the attempt. */
export async function openRfcommLink(
  dependencies: RfcommDependencies,
  address: string,
  lifetime: LinkLifetime,
): Promise<RfcommLink> {
  const { rfcommModule } = dependencies;
  try {
    await lifetime.runOperation(() => ensureBonded(dependencies, address, lifetime));
    const socketId = rfcommModule.createSocket(address, SERIAL_PORT_UUID);
    lifetime.addCleanup(() => rfcommModule.closeSocket(socketId));
    await lifetime.runOperation(() => rfcommModule.connectSocket(socketId));
    return createLink(dependencies, socketId, lifetime);
  } catch (error) {
    throw convertSocketError(error, 'connection-failed');
  }
}

async function ensureBonded(
  { devicesModule, runtime }: RfcommDependencies,
  address: string,
  lifetime: LinkLifetime,
): Promise<void> {
  const initialState = devicesModule.getBondState(address);
  if (initialState === BOND_BONDED) return;
  if (initialState === BOND_NONE && !devicesModule.createBond(address)) {
    throw new BluetoothError('bond-failed', 'createBond returned false');
  }
  await new Promise<void>((resolve, reject) => {
    const unsubscribe = runtime.subscribe('bondStateChanged', (change) => {
      if (change.address !== address) return;
      if (change.bondState === BOND_BONDED) resolve();
      if (change.bondState === BOND_NONE) {
        reject(new BluetoothError('bond-failed', `Bonding ended: bondState=${BOND_NONE}`));
      }
    });
    lifetime.addCleanup(unsubscribe);
  });
}

function createLink(
  { rfcommModule, runtime }: RfcommDependencies,
  socketId: number,
  lifetime: LinkLifetime,
): RfcommLink {
  const receivedBytes = new Emitter<Uint8Array>();
  const dataSubscription = rfcommModule.addListener('onData', (event) => {
    if (event.socketId !== socketId) return;
    runtime.runCallback('rfcomm-data', () => receivedBytes.emit(event.bytes));
  });
  const closeSubscription = rfcommModule.addListener('onClosed', (event) => {
    if (event.socketId !== socketId) return;
    runtime.runCallback('rfcomm-disconnection', () => lifetime.close());
  });
  lifetime.addCleanup(() => {
    dataSubscription.remove();
    closeSubscription.remove();
  });
  rfcommModule.startReading(socketId);

  return {
    closures: lifetime.closures,
    receivedBytes,
    close: () => lifetime.close(),
    write: async (bytes) => {
      try {
        await lifetime.runOperation(() => rfcommModule.writeBytes(socketId, bytes));
      } catch (error) {
        lifetime.close();
        throw convertSocketError(error, 'disconnected');
      }
    },
  };
}

function convertSocketError(error: unknown, code: BluetoothErrorCode): BluetoothError {
  if (error instanceof BluetoothError) return error;
  return new BluetoothError(code, 'RFCOMM socket operation failed', { cause: error });
}
