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
