import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildSampleFile } from '../../dev/samples/sample-upload-files';
import { installFile, uploadUntil } from '../../dev/samples/sample-uploads';
import { MINUTE_MS } from '../../src/scheduler/durations';
import { createPairedContext } from '../create-test-context';
import { advanceApp, renderApp } from '../render-app';

const LOW_BATTERY_MESSAGE = "Your band's battery is too low. Charge it to at least 30% first.";

async function pressButton(context, name, durationMs = 0) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceApp(context, durationMs);
}

async function openFirmwareFile(context) {
  context.platform.files.nextPickedFile = buildSampleFile('mi-band-5', 'firmware');
  await renderApp(context, '/uploads');
  await pressButton(context, 'Choose a file');
}

test('acceptance 11: a firmware upload started at 25% battery is refused with a message', async () => {
  const context = await createPairedContext();
  await openFirmwareFile(context);
  context.band.state.batteryPercent = 25;

  await pressButton(context, 'Install');
  await pressButton(context, 'Install firmware');

  expect(screen.getByText(LOW_BATTERY_MESSAGE)).toBeOnTheScreen();
  expect(context.band.state.installedFiles).toEqual([]);
});

test('firmware chosen at 25% battery has no Install button', async () => {
  const context = await createPairedContext();
  context.band.state.batteryPercent = 25;

  await openFirmwareFile(context);

  expect(screen.getByText(LOW_BATTERY_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Install' })).toBeNull();
});

test('a firmware update continues with the resource file', async () => {
  const context = await createPairedContext();
  await openFirmwareFile(context);
  await pressButton(context, 'Install');
  await pressButton(context, 'Install firmware', MINUTE_MS);
  expect(screen.getByText('Your band now runs version 1.0.2.24.')).toBeOnTheScreen();

  context.platform.files.nextPickedFile = buildSampleFile('mi-band-5', 'resource');
  await pressButton(context, 'Choose the resource file');
  await pressButton(context, 'Install');

  expect(screen.getByText('Resources installed')).toBeOnTheScreen();
});

test('Cancel is disabled from the commit on', async () => {
  const context = await createPairedContext();
  await uploadUntil(context, 'watchface', 'committed');

  await renderApp(context, '/uploads');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('"Reconnect and retry" completes an upload that lost its link', async () => {
  const context = await createPairedContext();
  await uploadUntil(context, 'watchface', 'partly-sent');
  await renderApp(context, '/uploads');
  await act(async () => context.band.dropLink());
  await advanceApp(context);

  await pressButton(context, 'Reconnect and retry', 2 * MINUTE_MS);

  expect(screen.getByText('Watchface installed')).toBeOnTheScreen();
});

test('a font upload offers the emoji test', async () => {
  const context = await createPairedContext();
  await installFile(context, 'font');
  await renderApp(context, '/uploads');

  await pressButton(context, 'Test emoji');

  expect(screen).toHavePathname('/band-text');
});
