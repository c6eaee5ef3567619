import {
  BAND_ADDRESS,
  CHARACTERISTIC_UUID,
  createBluetoothDependencies,
} from '../../../../test/android/create-bluetooth-dependencies';
import { AndroidBluetooth } from './android-bluetooth';

const BYTES = Uint8Array.of(1, 2, 3);
const BYTES_IN_BASE64 = 'AQID';

let dependencies;
let link;

beforeEach(async () => {
  dependencies = createBluetoothDependencies();
  link = await new AndroidBluetooth(dependencies).connectGatt(BAND_ADDRESS, { autoConnect: false });
});

function startPendingWrite() {
  dependencies.characteristic.writeWithResponse.mockReturnValue(new Promise(() => {}));
  return link.write(CHARACTERISTIC_UUID, BYTES, 'with-response');
}

test.each([
  { writeType: 'with-response', methodName: 'writeWithResponse' },
  { writeType: 'without-response', methodName: 'writeWithoutResponse' },
])('a write $writeType passes base64 to $methodName', async ({ writeType, methodName }) => {
  await link.write(CHARACTERISTIC_UUID, BYTES, writeType);

  expect(dependencies.characteristic[methodName].mock.calls).toEqual([
    [BYTES_IN_BASE64, expect.any(String)],
  ]);
});

test('read decodes the value', async () => {
  expect(await link.read(CHARACTERISTIC_UUID)).toEqual(BYTES);
});

test('requestMtu resolves with the granted MTU', async () => {
  expect(await link.requestMtu(517)).toBe(247);
});

test("getWriteTypes follows the characteristic's properties", () => {
  expect(link.getWriteTypes(CHARACTERISTIC_UUID)).toEqual(['without-response']);
});

test.each([
  { error: { errorCode: 402, attErrorCode: 2 }, expected: 'read-not-permitted' },
  { error: { errorCode: 402, attErrorCode: null }, expected: 'operation-failed' },
  { error: { errorCode: 205, attErrorCode: null }, expected: 'disconnected' },
])('read maps $error to $expected', async ({ error, expected }) => {
  dependencies.characteristic.read.mockRejectedValue(error);

  await expect(link.read(CHARACTERISTIC_UUID)).rejects.toMatchObject({ code: expected });
});

test('a lost connection rejects a pending write with disconnected', async () => {
  const write = startPendingWrite();

  dependencies.nativeEvents.emit('disconnection');

  await expect(write).rejects.toMatchObject({ code: 'disconnected' });
});

test("close cancels a pending write's transaction", async () => {
  const write = startPendingWrite();
  const [, transactionId] = dependencies.characteristic.writeWithResponse.mock.lastCall;

  link.close();
  await Promise.allSettled([write]);

  expect(dependencies.bleManager.cancelTransaction.mock.calls).toEqual([[transactionId]]);
});

test('closures emits once for close and the disconnection that follows', () => {
  const listener = jest.fn();
  link.closures.subscribe(listener);

  link.close();
  dependencies.nativeEvents.emit('disconnection');
  dependencies.nativeEvents.emit('monitor', { errorCode: 201 }, null);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a notification reaches the listener as bytes', () => {
  const listener = jest.fn();
  link.subscribe(CHARACTERISTIC_UUID, listener);

  dependencies.nativeEvents.emit('monitor', null, { value: BYTES_IN_BASE64 });

  expect(listener.mock.calls).toEqual([[BYTES]]);
});

test('a notification is handled under a wake lock', () => {
  link.subscribe(CHARACTERISTIC_UUID, jest.fn());

  dependencies.nativeEvents.emit('monitor', null, { value: BYTES_IN_BASE64 });

  expect(dependencies.runtime.callbackNames).toContain('ble-notification');
});

test('unsubscribing removes the monitor', () => {
  const unsubscribe = link.subscribe(CHARACTERISTIC_UUID, jest.fn());

  unsubscribe();

  expect(dependencies.nativeEvents.listenerCount('monitor')).toBe(0);
});

test('unsubscribing after close keeps the monitor, on which the official app depends', () => {
  const unsubscribe = link.subscribe(CHARACTERISTIC_UUID, jest.fn());
  link.close();

  unsubscribe();

  expect(dependencies.nativeEvents.listenerCount('monitor')).toBe(1);
});

test('a refused subscription leaves the link usable', async () => {
  link.subscribe(CHARACTERISTIC_UUID, jest.fn());

  dependencies.nativeEvents.emit('monitor', { errorCode: 403 }, null);

  expect(await link.read(CHARACTERISTIC_UUID)).toEqual(BYTES);
});
