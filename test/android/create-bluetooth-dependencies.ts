import { EventEmitter } from 'node:events';

import { FakeErrorLog } from '../../dev/fake-platform/fake-error-log';
import { FakeNativeRuntime } from './fake-native-runtime';

export const BAND_ADDRESS = 'C8:0F:10:11:22:33';
export const CHARACTERISTIC_UUID = '00002a46-0000-1000-8000-00805f9b34fb';

/** The native APIs of a phone with one bonded band in range, on which every call succeeds. */
export function createBluetoothDependencies() {
  const nativeEvents = new EventEmitter();
  const addListener = (eventName, listener) => {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  };
  const characteristic = {
    uuid: CHARACTERISTIC_UUID,
    isWritableWithResponse: false,
    isWritableWithoutResponse: true,
    read: jest.fn(async () => ({ value: 'AQID' })),
    writeWithResponse: jest.fn(async () => {}),
    writeWithoutResponse: jest.fn(async () => {}),
    monitor: (listener) => addListener('monitor', listener),
  };

  return {
    nativeEvents,
    characteristic,
    runtime: new FakeNativeRuntime(),
    errorLog: new FakeErrorLog(),
    permissions: { isGranted: jest.fn(() => true) },
    bleManager: {
      startDeviceScan: async (_uuids, _options, listener) => addListener('scan', listener),
      connectToDevice: jest.fn(async () => {}),
      cancelDeviceConnection: jest.fn(async () => {}),
      cancelTransaction: jest.fn(async () => {}),
      onDeviceDisconnected: (_address, listener) => addListener('disconnection', listener),
      discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {}),
      servicesForDevice: async () => [{ characteristics: async () => [characteristic] }],
      requestMTUForDevice: async () => ({ mtu: 247 }),
    },
    devicesModule: {
      isEnabled: jest.fn(() => true),
      listBondedDevices: async () => [{ address: BAND_ADDRESS, name: 'Band' }],
      listGattDevices: jest.fn(async () => []),
      getBondState: jest.fn(() => 12),
      createBond: jest.fn(() => true),
    },
    rfcommModule: {
      addListener,
      createSocket: jest.fn(() => 7),
      connectSocket: jest.fn(async () => {}),
      startReading: jest.fn(),
      writeBytes: jest.fn(async () => {}),
      closeSocket: jest.fn(),
    },
  };
}
