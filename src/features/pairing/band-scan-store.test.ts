import { SAMPLE_NEARBY_DEVICES } from '../../../dev/samples/sample-pairing';
import { createTestContext } from '../../../test/create-test-context';
import { BluetoothError } from '../../platform/bluetooth';

function createScanContext() {
  const context = createTestContext();
  return { context, platform: context.platform, store: context.services.bandScanStore };
}

test('a scan lists each band once with its signal strength, and no other device', async () => {
  const { context, platform, store } = createScanContext();
  platform.bluetooth.otherDevices = SAMPLE_NEARBY_DEVICES;

  store.startDiscovery();
  await context.advanceClock(3_000);

  expect(store.bands).toMatchObject([
    { model: { id: 'mi-band-5' }, signalStrength: 'strong' },
    { model: { id: 'smart-band-7' }, signalStrength: 'strong' },
    { model: { id: 'smart-band-10' }, signalStrength: 'weak' },
    { model: null, signalStrength: 'fair' },
  ]);
});

test('a connected band is listed although it does not advertise', async () => {
  const { context, store } = createScanContext();
  context.band.setOfficialAppConnected(true);

  store.startDiscovery();
  await context.advanceClock();

  expect(store.bands).toMatchObject([{ source: 'connected', signalStrength: null }]);
});

test('a bonded band that advertises without a name gets its signal strength', async () => {
  const { context, platform, store } = createScanContext();
  context.band.setInRange(false);
  platform.bluetooth.isBandBonded = true;
  platform.bluetooth.otherDevices = [{ address: context.band.address, name: null, rssi: -90 }];

  store.startDiscovery();
  await context.advanceClock(1_000);

  expect(store.bands).toMatchObject([
    { name: 'Mi Smart Band 5', source: 'bonded', signalStrength: 'weak' },
  ]);
});

test('a scan with no result ends in no-devices after 20 s', async () => {
  const { context, store } = createScanContext();
  context.band.setInRange(false);

  store.startDiscovery();
  await context.advanceClock(20_000);

  expect(store.problem).toBe('no-devices');
});

test('unsubscribing stops the scan', async () => {
  const { context, store } = createScanContext();

  const stopDiscovery = store.startDiscovery();
  stopDiscovery();
  await context.advanceClock(3_000);

  expect(store.bands).toEqual([]);
});

test('turning Bluetooth off ends the scan in bluetooth-off', () => {
  const { platform, store } = createScanContext();
  store.startDiscovery();

  platform.bluetooth.setEnabled(false);

  expect(store.problem).toBe('bluetooth-off');
});

test('the scan starts when the owner returns with the permission granted', () => {
  const { platform, store } = createScanContext();
  platform.permissions.setGranted('bluetooth', false);
  store.startDiscovery();

  platform.permissions.setGranted('bluetooth', true);

  expect(store.isScanning).toBe(true);
});

test.each([
  { code: 'location-off', expected: 'location-off' },
  { code: 'permission-denied', expected: 'permission-denied' },
  { code: 'operation-failed', expected: 'scan-failed' },
] as const)('the scan error $code is reported as $expected', async ({ code, expected }) => {
  const { context, platform, store } = createScanContext();
  platform.bluetooth.scanError = new BluetoothError(code, 'Scan failed');

  store.startDiscovery();
  await context.advanceClock(1_000);

  expect(store.problem).toBe(expected);
});
