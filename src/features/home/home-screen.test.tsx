import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPairedContext, createTestContext } from '../../../test/create-test-context';
import { advanceApp, renderApp } from '../../../test/render-app';

const ACCESS_MESSAGE = "Messages can't reach your band until you allow notification access.";

test('a fresh install opens onboarding', async () => {
  await renderApp(createTestContext());

  expect(screen).toHavePathname('/onboarding');
});

test('revoking notification access shows a banner', async () => {
  const context = await createPairedContext();
  await renderApp(context);

  act(() => context.platform.permissions.setGranted('notificationAccess', false));

  expect(screen.getByText(ACCESS_MESSAGE)).toBeOnTheScreen();
});

test('a permission of a feature that is not in use shows no banner', async () => {
  const context = await createPairedContext();
  context.platform.permissions.setGranted('calendar', false);

  await renderApp(context);

  expect(screen.queryByText('Permission needed')).toBeNull();
});

test('Reconnect connects a band that the owner disconnected', async () => {
  const context = await createPairedContext();
  context.services.bandConnection.disconnect();
  await renderApp(context);

  fireEvent.press(screen.getByRole('button', { name: 'Reconnect' }));
  await advanceApp(context);

  expect(context.band.isConnected).toBe(true);
});

test('a refused request for notification access explains restricted settings', async () => {
  const context = await createPairedContext();
  context.platform.permissions.refusedNames.add('notificationAccess');
  context.platform.permissions.setGranted('notificationAccess', false);
  await renderApp(context);

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  await advanceApp(context);

  expect(screen.getByText('Was the switch greyed out?')).toBeOnTheScreen();
});

test('a row of the permissions sheet requests its permission', async () => {
  const context = await createPairedContext();
  context.platform.permissions.setGranted('notificationAccess', false);
  context.platform.permissions.setGranted('exactAlarms', false);
  await renderApp(context);

  fireEvent.press(screen.getByRole('button', { name: '1 more' }));
  fireEvent.press(screen.getByText('Alarms and reminders'));
  await advanceApp(context);

  expect(context.platform.permissions.requestedNames).toEqual(['exactAlarms']);
});
