import { setImmediate as flushTasks } from 'node:timers/promises';

import {
  BAND_ADDRESS,
  createBluetoothDependencies,
} from '../../../../test/android/create-bluetooth-dependencies';
import { AndroidBluetooth } from './android-bluetooth';

let dependencies;
let bluetooth;

beforeEach(() => {
  dependencies = createBluetoothDependencies();
  bluetooth = new AndroidBluetooth(dependencies);
});

const connectGatt = () => bluetooth.connectGatt(BAND_ADDRESS, { autoConnect: true });

test.each([
  { errorCode: 2, expected: 'connection-failed' },
  { errorCode: 101, expected: 'permission-denied' },
  { errorCode: 102, expected: 'bluetooth-off' },
  { errorCode: 201, expected: 'connection-failed' },
])('connectGatt maps errorCode $errorCode to $expected', async ({ errorCode, expected }) => {
  dependencies.bleManager.connectToDevice.mockRejectedValue({ errorCode });

  await expect(connectGatt()).rejects.toMatchObject({ name: 'BluetoothError', code: expected });
});

test('connectGatt rejects without the Bluetooth permission', async () => {
  dependencies.permissions.isGranted.mockReturnValue(false);

  await expect(connectGatt()).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a pending autoConnect request holds no wake lock', async () => {
  dependencies.bleManager.connectToDevice.mockReturnValue(new Promise(() => {}));

  void connectGatt();
  await flushTasks();

  expect(dependencies.runtime.heldWakeLockCount).toBe(0);
});

test('an open link holds no wake lock', async () => {
  await connectGatt();

  expect(dependencies.runtime.heldWakeLockCount).toBe(0);
});

test('cancelConnect rejects a pending request with connection-failed', async () => {
  dependencies.bleManager.connectToDevice.mockReturnValue(new Promise(() => {}));
  const request = connectGatt();

  bluetooth.cancelConnect(BAND_ADDRESS);

  await expect(request).rejects.toMatchObject({ code: 'connection-failed' });
});

test('a connection that completes after cancelConnect is disconnected', async () => {
  const request = connectGatt();
  bluetooth.cancelConnect(BAND_ADDRESS);
  dependencies.bleManager.cancelDeviceConnection.mockClear();

  await Promise.allSettled([request]);

  expect(dependencies.bleManager.cancelDeviceConnection).toHaveBeenCalledWith(BAND_ADDRESS);
});

test('a failed service discovery disconnects the device', async () => {
  const { bleManager } = dependencies;
  bleManager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue({ errorCode: 300 });

  await Promise.allSettled([connectGatt()]);

  expect(bleManager.cancelDeviceConnection).toHaveBeenCalledWith(BAND_ADDRESS);
});

test('enabledChanges skips the turning-on and turning-off states', () => {
  const listener = jest.fn();
  bluetooth.enabledChanges.subscribe(listener);

  for (const state of [13, 10, 11, 12]) {
    dependencies.runtime.emitEvent('adapterStateChanged', { state });
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('turning Bluetooth off closes an open link', async () => {
  const listener = jest.fn();
  (await connectGatt()).closures.subscribe(listener);

  dependencies.runtime.emitEvent('adapterStateChanged', { state: 10 });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('listKnownDevices lists a bonded and connected device once', async () => {
  const device = { address: BAND_ADDRESS, name: 'Band' };
  dependencies.devicesModule.listGattDevices.mockResolvedValue([device]);

  expect(await bluetooth.listKnownDevices()).toEqual([{ ...device, isConnected: true }]);
});

test("a scan result has the advertised name rather than Android's cached one", () => {
  const onDevice = jest.fn();
  bluetooth.startScan(onDevice, jest.fn());
  const device = { id: BAND_ADDRESS, name: 'Cached', localName: 'Advertised', rssi: -60 };

  dependencies.nativeEvents.emit('scan', null, device);

  expect(onDevice).toHaveBeenCalledWith({ address: BAND_ADDRESS, name: 'Advertised', rssi: -60 });
});

test.each([
  { errorCode: 600, expected: 'scan-failed' },
  { errorCode: 601, expected: 'location-off' },
])('startScan maps errorCode $errorCode to $expected', ({ errorCode, expected }) => {
  const onError = jest.fn();
  bluetooth.startScan(jest.fn(), onError);

  dependencies.nativeEvents.emit('scan', { errorCode }, null);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: expected }));
});
