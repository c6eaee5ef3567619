import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { strToU8 } from 'fflate';

import type { AppHarness } from '../../dev/app-harness';
import { SIMULATED_AUTH_KEY_HEX } from '../../dev/band-simulator/simulated-models';
import { createMemoryFile } from '../../dev/fake-platform/fake-files';
import { buildMiFitnessLog, SAMPLE_PRO_DEVICE } from '../../dev/samples/sample-pairing';
import { createPairedContext, createTestContext } from '../create-test-context';
import { advanceApp, renderApp } from '../render-app';

/** Presses each text in turn, with time for a scan result or a handshake in between. */
async function pressTexts(context: AppHarness, ...texts: string[]) {
  for (const text of texts) {
    await advanceApp(context, 1_000);
    fireEvent.press(screen.getByText(text));
  }
  await advanceApp(context, 1_000);
}

async function submitKey(context: AppHarness, authKeyText: string) {
  fireEvent.changeText(screen.getByLabelText('Auth key'), authKeyText);
  await pressTexts(context, 'Connect');
}

const ONBOARDING_BUTTONS = ['Get started', 'Continue', 'Continue', 'Continue'];

test('acceptance 1: pairing with a valid key shows the connected band and its battery on Home', async () => {
  const context = createTestContext();
  await renderApp(context);

  await pressTexts(context, ...ONBOARDING_BUTTONS, 'Mi Smart Band 5', 'Continue');
  await submitKey(context, SIMULATED_AUTH_KEY_HEX);

  expect(screen).toHavePathname('/');
  // The status card and the drawer's header.
  expect(screen.getAllByText('Connected')).toHaveLength(2);
  expect(screen.getByText('82%')).toBeOnTheScreen();
});

test('acceptance 2: selecting a Pro model shows "Model not supported" and creates no Band record', async () => {
  const context = createTestContext();
  context.platform.bluetooth.otherDevices = [SAMPLE_PRO_DEVICE];
  await renderApp(context, '/pair');

  await pressTexts(context, 'Xiaomi Smart Band 9 Pro 77A2');

  expect(screen.getByRole('heading', { name: 'Model not supported' })).toBeOnTheScreen();
  expect(context.services.pairedBandStore.band).toBeNull();
});

test('postponing pairing opens Home with no setup screen behind it', async () => {
  const context = createTestContext();
  await renderApp(context, '/onboarding');

  await pressTexts(context, ...ONBOARDING_BUTTONS, 'Not now');

  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

test('refused notification access leads to the App info page for restricted settings', async () => {
  const context = createTestContext();
  const { installedApps, permissions } = context.platform;
  permissions.refusedNames.add('notificationAccess');
  permissions.setGranted('notificationAccess', false);
  await renderApp(context, '/onboarding/permissions');

  await pressTexts(context, 'Notification access', 'Open App info');

  expect(installedApps.openedSettingsPackageIds).toEqual(['app.smartband.notification']);
});

test('the scan stops when Pair loses focus', async () => {
  const context = createTestContext();
  await renderApp(context, '/pair');

  await pressTexts(context, 'Mi Smart Band 5');

  expect(context.services.bandScanStore.isScanning).toBe(false);
});

test('turning Bluetooth on from Pair lists the band', async () => {
  const context = createTestContext();
  context.platform.bluetooth.setEnabled(false);
  await renderApp(context, '/pair');

  await pressTexts(context, 'Turn on Bluetooth');

  expect(screen.getByText('Mi Smart Band 5')).toBeOnTheScreen();
});

test('a short key shows its length beside the field', async () => {
  const context = createTestContext();
  await renderApp(context, '/pair');
  await pressTexts(context, 'Mi Smart Band 5', 'Continue');

  await submitKey(context, '0x0123 4567');

  expect(screen.getByText('A key has 32 characters. This one has 8.')).toBeOnTheScreen();
});

test('a refused key can be corrected', async () => {
  const context = createTestContext();
  await renderApp(context, '/pair');
  await pressTexts(context, 'Mi Smart Band 5', 'Continue');
  await submitKey(context, 'f'.repeat(32));

  await pressTexts(context, 'Enter the key');
  await submitKey(context, SIMULATED_AUTH_KEY_HEX);

  expect(context.services.bandConnection.state).toBe('connected');
});

test('Cancel ends the attempt and keeps the entered key', async () => {
  const context = createTestContext();
  context.band.faults.operationDelayMs = 2_000;
  await renderApp(context, '/pair');
  await pressTexts(context, 'Mi Smart Band 5', 'Continue');
  await submitKey(context, SIMULATED_AUTH_KEY_HEX);

  await pressTexts(context, 'Cancel');
  await advanceApp(context, 60_000);

  expect(context.services.pairedBandStore.band).toBeNull();
  expect(screen.getByLabelText('Auth key')).toHaveDisplayValue(SIMULATED_AUTH_KEY_HEX);
});

test('a key imported from a log fills the key field', async () => {
  const context = createTestContext({ modelId: 'smart-band-9' });
  const logBytes = strToU8(buildMiFitnessLog(SIMULATED_AUTH_KEY_HEX));
  context.platform.files.nextPickedFile = createMemoryFile('XiaomiFit.main.log', logBytes);
  await renderApp(context, '/pair');

  await pressTexts(context, context.band.name, 'Continue', 'Get the key', 'Import from a log');

  expect(screen.getByLabelText('Auth key')).toHaveDisplayValue(SIMULATED_AUTH_KEY_HEX);
});

test('a conflict with the official app offers relay mode', async () => {
  const context = createTestContext({ modelId: 'smart-band-9' });
  context.band.setOfficialAppConnected(true);
  await renderApp(context, '/pair');
  await pressTexts(context, context.band.name, 'Direct', 'Continue');
  await submitKey(context, SIMULATED_AUTH_KEY_HEX);

  await pressTexts(context, 'Use relay mode');

  expect(screen).toHavePathname('/pair/relay');
});

test("a shared link ends in the step that switches the official app's alerts off", async () => {
  const context = createTestContext();
  context.band.setOfficialAppConnected(true);
  await renderApp(context, '/pair');

  await pressTexts(context, 'Mi Smart Band 5', 'Connect');

  expect(screen.getByText('Switch app alerts off')).toBeOnTheScreen();
});

test("direct mode beside the official app also has the owner switch that app's alerts off", async () => {
  const context = createTestContext();
  context.band.setOfficialAppConnected(true);
  await renderApp(context, '/pair');
  await pressTexts(context, 'Mi Smart Band 5', 'Direct', 'Continue');

  await submitKey(context, SIMULATED_AUTH_KEY_HEX);

  expect(screen).toHavePathname('/pair/shared-link');
});

test('relay setup for an unlisted band ends on Home after a confirmed test alert', async () => {
  const context = createTestContext({ modelId: 'smart-band-9' });
  context.band.setOfficialAppConnected(true);
  context.platform.permissions.setGranted('bluetooth', false);
  await renderApp(context, '/pair');
  await pressTexts(context, "My band isn't listed", 'Smart Band 9', 'Set up relay mode');

  await pressTexts(context, 'Send a test alert', 'Yes, it arrived');

  expect(context.band.state.receivedAlerts).toMatchObject([{ title: 'Test alert' }]);
  expect(screen).toHavePathname('/');
});

test("a changed key is fixed from the connection problem's banner", async () => {
  const context = await createPairedContext();
  context.band.authKey = new Uint8Array(16).fill(0xab);
  context.band.dropLink();
  await context.advanceClock(300_000);
  await renderApp(context, '/band');

  await pressTexts(context, 'Enter the key');
  await submitKey(context, 'ab'.repeat(16));

  expect(context.services.bandConnection.state).toBe('connected');
});

test('forgetting a band removes its record and key', async () => {
  const context = await createPairedContext();
  await renderApp(context, '/band');

  await pressTexts(context, 'Forget this band', 'Forget');

  expect(context.services.pairedBandStore.band).toBeNull();
  expect([...context.platform.secureStorage.secrets.values()]).not.toContain(
    SIMULATED_AUTH_KEY_HEX,
  );
});
