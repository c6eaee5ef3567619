import { fireEvent, screen } from 'expo-router/testing-library';

import { BluetoothError } from '../src/platform/bluetooth';
import { createPairedContext } from './create-test-context';
import { advanceApp, renderApp } from './render-app';

let context;
let platform;

beforeEach(async () => {
  context = await createPairedContext();
  platform = context.platform;
});

async function pressControl(route, name, role = 'button') {
  await renderApp(context, route);
  await advanceApp(context, 2_000);
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp(context);
}

test('the full version row opens the configured URL', async () => {
  await pressControl('/settings', /Get the full version/);

  expect(platform.installedApps.openedUrls).toEqual(['https://example.com/full-version']);
});

test("the battery article opens the phone maker's power settings", async () => {
  await pressControl('/help/battery-settings', 'Open power settings');

  expect(platform.permissions.vendorPowerSettingsOpenCount).toBe(1);
});

test('a scan with Location off leads to the location settings', async () => {
  platform.bluetooth.scanError = new BluetoothError('location-off', 'Location is disabled');

  await pressControl('/pair', 'Turn on Location');

  expect(platform.permissions.locationSettingsOpenCount).toBe(1);
});

test("the play button vibrates the phone with the editor's pattern", async () => {
  await pressControl('/calls/missed', 'Play the vibration');

  expect(platform.haptics.lastPattern).toEqual([200, 150, 200]);
});

test('a switch gives selection feedback', async () => {
  await pressControl('/tools', /Navigation/, 'switch');

  expect(platform.haptics.lastFeedback).toBe('selection');
});
