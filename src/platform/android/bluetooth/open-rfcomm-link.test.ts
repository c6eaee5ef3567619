import { setImmediate as flushTasks } from 'node:timers/promises';

import {
  BAND_ADDRESS,
  createBluetoothDependencies,
} from '../../../../test/android/create-bluetooth-dependencies';
import { AndroidBluetooth } from './android-bluetooth';

const BOND_NONE = 10;
const BOND_BONDED = 12;

let dependencies;
let bluetooth;

beforeEach(() => {
  dependencies = createBluetoothDependencies();
  bluetooth = new AndroidBluetooth(dependencies);
});

function connectUnbondedBand() {
  dependencies.devicesModule.getBondState.mockReturnValue(BOND_NONE);
  return bluetooth.connectRfcomm(BAND_ADDRESS);
}

function changeBondState(address, bondState) {
  dependencies.runtime.emitEvent('bondStateChanged', { address, bondState });
}

test('an existing bond is reused', async () => {
  await bluetooth.connectRfcomm(BAND_ADDRESS);

  expect(dependencies.devicesModule.createBond).not.toHaveBeenCalled();
});

test('the serial port opens once the band is bonded', async () => {
  const request = connectUnbondedBand();

  changeBondState(BAND_ADDRESS, BOND_BONDED);
  await request;

  expect(dependencies.rfcommModule.createSocket).toHaveBeenCalledWith(
    BAND_ADDRESS,
    '00001101-0000-1000-8000-00805f9b34fb',
  );
});

test("another device's bond does not open the socket", async () => {
  void connectUnbondedBand();

  changeBondState('00:11:22:33:44:55', BOND_BONDED);
  await flushTasks();

  expect(dependencies.rfcommModule.createSocket).not.toHaveBeenCalled();
});

test('a declined bonding dialog rejects with bond-failed', async () => {
  const request = connectUnbondedBand();

  changeBondState(BAND_ADDRESS, BOND_NONE);

  await expect(request).rejects.toMatchObject({ code: 'bond-failed' });
});

test.each([
  { lastAclEvent: 'aclConnected', expected: 'channel-busy' },
  { lastAclEvent: 'aclDisconnected', expected: 'connection-failed' },
])('a refused socket after $lastAclEvent is $expected', async ({ lastAclEvent, expected }) => {
  dependencies.runtime.emitEvent(lastAclEvent, { address: BAND_ADDRESS });
  dependencies.rfcommModule.connectSocket.mockRejectedValue(new Error('read failed'));

  await expect(bluetooth.connectRfcomm(BAND_ADDRESS)).rejects.toMatchObject({ code: expected });
});

test('a cancelled attempt on a linked band is connection-failed, not channel-busy', async () => {
  dependencies.runtime.emitEvent('aclConnected', { address: BAND_ADDRESS });
  const request = bluetooth.connectRfcomm(BAND_ADDRESS);

  bluetooth.cancelConnect(BAND_ADDRESS);

  await expect(request).rejects.toMatchObject({ code: 'connection-failed' });
});

test('cancelConnect closes a socket that is connecting', async () => {
  dependencies.rfcommModule.connectSocket.mockReturnValue(new Promise(() => {}));
  const request = bluetooth.connectRfcomm(BAND_ADDRESS);
  await flushTasks();

  bluetooth.cancelConnect(BAND_ADDRESS);
  await Promise.allSettled([request]);

  expect(dependencies.rfcommModule.closeSocket).toHaveBeenCalledWith(7);
});

test("a link receives only its own socket's bytes", async () => {
  const listener = jest.fn();
  (await bluetooth.connectRfcomm(BAND_ADDRESS)).receivedBytes.subscribe(listener);

  dependencies.nativeEvents.emit('onData', { socketId: 6, bytes: Uint8Array.of(6) });
  dependencies.nativeEvents.emit('onData', { socketId: 7, bytes: Uint8Array.of(7) });

  expect(listener.mock.calls).toEqual([[Uint8Array.of(7)]]);
});

test('a write after the socket has closed rejects with disconnected', async () => {
  const link = await bluetooth.connectRfcomm(BAND_ADDRESS);

  dependencies.nativeEvents.emit('onClosed', { socketId: 7 });

  await expect(link.write(Uint8Array.of(1))).rejects.toMatchObject({ code: 'disconnected' });
});
