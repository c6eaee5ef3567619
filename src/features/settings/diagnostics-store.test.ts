import { createPairedContext, createTestContext } from '../../../test/create-test-context';

async function pairWithWrongKey(context) {
  const { band, services } = context;
  services.pairingStore.selectBand({
    macAddress: band.address,
    name: band.name,
    model: band.model,
  });
  services.pairingStore.setAuthKeyText('f'.repeat(32));
  await context.awaitTask(services.pairingStore.pairCandidate('direct'));
}

test('a pairing failure is not reported by default', async () => {
  const context = createTestContext();

  await pairWithWrongKey(context);

  expect(context.platform.diagnostics.sentReports).toEqual([]);
});

test('with consent, a pairing failure is reported with the model only', async () => {
  const context = createTestContext();
  context.services.diagnosticsStore.setEnabled(true);

  await pairWithWrongKey(context);

  expect(context.platform.diagnostics.sentReports).toEqual([
    { category: 'pairing', errorCode: 'wrong-key', model: 'mi-band-5', firmwareVersion: null },
  ]);
});

test('withdrawing consent disables the client', () => {
  const { platform, services } = createTestContext();
  services.diagnosticsStore.setEnabled(true);

  services.diagnosticsStore.setEnabled(false);

  expect(platform.diagnostics.isEnabled).toBe(false);
});

test('stored consent enables the client at start-up', async () => {
  const context = createTestContext();
  context.services.diagnosticsStore.setEnabled(true);
  context.platform.diagnostics.isEnabled = false;

  await context.restartProcess();

  expect(context.platform.diagnostics.isEnabled).toBe(true);
});

test("crash metadata is the paired band's model and firmware", async () => {
  const { platform, services } = await createPairedContext();

  const { firmwareVersion } = services.pairedBandStore.band;
  expect(firmwareVersion).not.toBeNull();
  expect(platform.diagnostics.bandMetadata).toEqual({ model: 'mi-band-5', firmwareVersion });
});
