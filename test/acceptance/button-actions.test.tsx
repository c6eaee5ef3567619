import { act, fireEvent, screen } from 'expo-router/testing-library';
import { when } from 'mobx';

import {
  bindAction,
  buildHttpAction,
  pressBandKey,
  stubHttpAdapter,
} from '../../dev/samples/sample-bindings';
import { sendCommand } from '../../dev/samples/sample-commands';
import { listBandAlerts } from '../band-alerts';
import { createPairedContext } from '../create-test-context';
import { HttpTestServer } from '../http-test-server';
import { loadNodeHttpAdapter } from '../node-http-adapter';
import { advanceApp, renderApp } from '../render-app';

const SELFIE = { type: 'selfie', facing: 'front', delaySeconds: 3 };

async function pressButton(context, name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceApp(context);
}

async function openEditor(actionName, options = {}) {
  const context = await createPairedContext(options);
  await renderApp(context, '/button-actions');
  await pressButton(context, /Double press/);
  await pressButton(context, actionName);
  return context;
}

describe('with an HTTP server on loopback', () => {
  let server;

  beforeEach(() => {
    jest.useRealTimers();
    server = new HttpTestServer();
    return server.startListening();
  });

  afterEach(() => server.stopListening());

  test.each([
    { modelId: 'mi-band-2', key: 'button' },
    { modelId: 'smart-band-7', key: 'play' },
  ])(
    'acceptance 8: a double press on $modelId sends the GET request, and the band shows OK 200',
    async ({ modelId, key }) => {
      const httpAdapter = loadNodeHttpAdapter();
      const context = await openEditor(/Web request/, { modelId, httpAdapter });
      fireEvent.changeText(screen.getByLabelText('Address (URL)'), ` ${server.origin}/door `);
      await pressButton(context, 'Save');

      await act(async () => {
        await pressBandKey(context, key, 2);
        await context.advanceClock(1_000);
        await when(() => Boolean(context.services.gestureStore.getLastRun('doublePress')?.result));
      });
      await advanceApp(context, 5_000);

      expect(server.requests).toMatchObject([{ method: 'GET', url: '/door' }]);
      expect(listBandAlerts(context)).toEqual([expect.stringContaining('OK 200')]);
      expect(screen.getByRole('button', { name: /Double press/ })).toHaveTextContent(/OK 200/);
    },
  );
});

test('an address without a scheme is refused beside its field', async () => {
  const context = await openEditor(/Web request/);

  fireEvent.changeText(screen.getByLabelText('Address (URL)'), 'garage.example');
  await pressButton(context, 'Save');

  expect(screen.getByText(/Start the address with/)).toBeOnTheScreen();
  expect(context.services.bindingStore.getBinding('doublePress')).toBeUndefined();
});

test('Test shows the cause of a failure without saving the action', async () => {
  const context = await openEditor(/Web request/);
  stubHttpAdapter(context, 404);

  fireEvent.changeText(screen.getByLabelText('Address (URL)'), buildHttpAction().url);
  await pressButton(context, 'Test');

  expect(screen.getByText('The server answered 404')).toBeOnTheScreen();
  expect(context.services.bindingStore.getBinding('doublePress')).toBeUndefined();
});

test('saving the voice assistant offers the companion association', async () => {
  const context = await openEditor(/Voice assistant/);
  act(() => context.platform.permissions.setGranted('overlay', false));

  await pressButton(context, 'Save');
  await pressButton(context, /Link your band/);

  expect(context.platform.activityLauncher.isAssociated).toBe(true);
});

test('a deep link to the camera screen takes no photo', async () => {
  const context = await createPairedContext();
  context.platform.activityLauncher.isForeground = true;

  await renderApp(context, '/selfie');
  await advanceApp(context, 60_000);

  expect(screen.getByText('Tap the shutter, or use your band')).toBeOnTheScreen();
  expect(context.platform.camera.savedPhotoCount).toBe(0);
});

test('a photo that cannot be saved is reported on the camera screen', async () => {
  const context = await createPairedContext();
  context.platform.activityLauncher.isForeground = true;
  context.platform.camera.isStorageFull = true;
  await renderApp(context, '/selfie');

  await pressButton(context, 'Take a photo');
  await advanceApp(context, 3_000);

  expect(screen.getByText(/The photo wasn't saved/)).toBeOnTheScreen();
});

test('a selfie gesture opens the camera screen, which saves one photo', async () => {
  const context = await createPairedContext();
  const { activityLauncher, camera, phoneStatus } = context.platform;
  phoneStatus.setInUse(true);
  bindAction(context, 'musicNext', SELFIE);
  await pressBandKey(context, 'next');
  activityLauncher.isForeground = true;

  await renderApp(context, activityLauncher.openedRoutePaths[0]);
  await advanceApp(context, 3_000);

  expect(screen.getByText('Saved to your gallery')).toBeOnTheScreen();
  expect(camera.savedPhotoCount).toBe(1);
});

test('a command with the token copied from the screen is shown as accepted', async () => {
  const context = await createPairedContext();
  await renderApp(context, '/automation');
  fireEvent.press(screen.getByRole('switch', { name: /Accept commands/ }));
  await pressButton(context, /Your token/);

  act(() => sendCommand(context, { command: 'pause', token: context.platform.clipboard.text }));

  expect(screen.getByText('Accepted: Pause')).toBeOnTheScreen();
});
