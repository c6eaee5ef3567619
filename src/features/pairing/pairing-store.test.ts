import type { AppHarness } from '../../../dev/app-harness';
import { SIMULATED_AUTH_KEY_HEX } from '../../../dev/band-simulator/simulated-models';
import { createPairedContext, createTestContext } from '../../../test/create-test-context';

const WRONG_KEY_HEX = 'f'.repeat(32);

function selectSimulatedBand(
  { band, services }: AppHarness,
  { authKeyText = '', isKnownToPhone = false } = {},
) {
  const { pairingStore } = services;
  pairingStore.selectBand(
    { macAddress: band.address, name: band.name, model: band.model },
    isKnownToPhone,
  );
  pairingStore.setAuthKeyText(authKeyText);
  return pairingStore;
}

test.each([
  { modelId: 'mi-band-5', isKnownToPhone: true, expected: 'shared' },
  { modelId: 'mi-band-5', isKnownToPhone: false, expected: 'direct' },
  { modelId: 'smart-band-9', isKnownToPhone: true, expected: 'relay' },
  { modelId: 'smart-band-9', isKnownToPhone: false, expected: 'direct' },
] as const)(
  '$expected is recommended for $modelId when isKnownToPhone is $isKnownToPhone',
  ({ modelId, isKnownToPhone, expected }) => {
    const store = selectSimulatedBand(createTestContext({ modelId }), { isKnownToPhone });

    expect(store.candidate?.recommendedMode).toBe(expected);
  },
);

test('direct is recommended when no official app is installed', () => {
  const context = createTestContext();
  context.platform.installedApps.packageIds.clear();

  const store = selectSimulatedBand(context, { isKnownToPhone: true });

  expect(store.candidate?.recommendedMode).toBe('direct');
});

test('pairing moves the key from the text field to secure storage', async () => {
  const context = createTestContext();
  const store = selectSimulatedBand(context, { authKeyText: SIMULATED_AUTH_KEY_HEX });

  await context.awaitTask(store.pairCandidate('direct'));

  expect([...context.platform.secureStorage.secrets.values()]).toContain(SIMULATED_AUTH_KEY_HEX);
  expect(store.authKeyText).toBe('');
});

test('a wrong key fails the attempt and creates no Band record', async () => {
  const context = createTestContext();
  const store = selectSimulatedBand(context, { authKeyText: WRONG_KEY_HEX });

  await context.awaitTask(store.pairCandidate('direct'));

  expect(store.attempt).toMatchObject({ status: 'failed', errorCode: 'wrong-key' });
  expect(context.services.bandConnection.band).toBeNull();
});

test('a failure is reported to diagnostics with only its code and model', async () => {
  const context = createTestContext();
  context.platform.diagnostics.setEnabled(true);
  const store = selectSimulatedBand(context, { authKeyText: WRONG_KEY_HEX });

  await context.awaitTask(store.pairCandidate('direct'));

  expect(context.platform.diagnostics.sentReports).toEqual([
    { category: 'pairing', errorCode: 'wrong-key', model: 'mi-band-5', firmwareVersion: null },
  ]);
});

test('a shared link fails while the official app is not connected', async () => {
  const context = createTestContext();
  const store = selectSimulatedBand(context);

  await context.awaitTask(store.pairCandidate('shared'));

  expect(store.attempt).toMatchObject({ errorCode: 'official-app-disconnected' });
});

test('cancelling during the handshake leaves no Band record and no error', async () => {
  const context = createTestContext();
  context.band.faults.operationDelayMs = 1_000;
  const store = selectSimulatedBand(context, { authKeyText: SIMULATED_AUTH_KEY_HEX });
  const pairing = store.pairCandidate('direct');
  await context.advanceClock(1_500);

  store.cancelAttempt();
  await context.awaitTask(pairing);

  expect(store.attempt).toBeNull();
  expect(context.services.bandConnection.band).toBeNull();
});

test('an attempt that replaced a pending one can be cancelled', async () => {
  const context = createTestContext();
  context.band.faults.operationDelayMs = 1_000;
  const store = selectSimulatedBand(context, { authKeyText: SIMULATED_AUTH_KEY_HEX });
  void store.pairCandidate('direct');
  await context.advanceClock(500);
  void store.pairCandidate('direct');
  await context.advanceClock(500);

  store.cancelAttempt();
  await context.advanceClock(60_000);

  expect(context.services.bandConnection.band).toBeNull();
});

test('a wrong replacement key leaves the band connected with its stored key', async () => {
  const context = await createPairedContext();
  const store = selectSimulatedBand(context, { authKeyText: WRONG_KEY_HEX });

  await context.awaitTask(store.pairCandidate('direct'));
  await context.advanceClock(5_000);

  expect(context.services.bandConnection.state).toBe('connected');
});

test('the stored key survives a change to relay mode and back', async () => {
  const context = await createPairedContext();
  const store = selectSimulatedBand(context, { authKeyText: WRONG_KEY_HEX });
  await context.awaitTask(store.pairCandidate('relay'));

  await context.awaitTask(store.pairCandidate('direct'));

  expect(store.attempt).toEqual({ mode: 'direct', status: 'paired' });
});

test('selecting another band clears the entered key', () => {
  const context = createTestContext();
  const store = selectSimulatedBand(context, { authKeyText: SIMULATED_AUTH_KEY_HEX });

  store.selectBand({ macAddress: 'E1:52:9A:30:1F:5B', name: 'Other', model: context.band.model });

  expect(store.authKeyText).toBe('');
});

test('an abandoned key change does not affect a later change of mode', async () => {
  const context = await createPairedContext({ mode: 'relay', hasAuthKey: true });
  const { address, model, name } = context.band;
  const store = selectSimulatedBand(context, { authKeyText: WRONG_KEY_HEX });

  store.selectBand({ macAddress: address, name, model });
  await context.awaitTask(store.pairCandidate('direct'));

  expect(store.attempt).toEqual({ mode: 'direct', status: 'paired' });
});

test('a confirmationRequested event puts the attempt in awaitingConfirmation', async () => {
  const context = createTestContext();
  context.band.faults.operationDelayMs = 1_000;
  const store = selectSimulatedBand(context, { authKeyText: SIMULATED_AUTH_KEY_HEX });
  void store.pairCandidate('direct');
  await context.advanceClock(500);

  context.services.bandConnection.events.emit({ type: 'confirmationRequested' });

  expect(store.attempt?.status).toBe('awaitingConfirmation');
});

test('relay mode pairs with Bluetooth off and no address', async () => {
  const context = createTestContext();
  const store = context.services.pairingStore;
  context.platform.bluetooth.setEnabled(false);
  store.selectBand({ macAddress: null, name: 'Mi Band 5', model: context.band.model });

  await context.awaitTask(store.pairCandidate('relay'));

  expect(context.services.bandConnection.band).toMatchObject({ mode: 'relay', macAddress: null });
});
