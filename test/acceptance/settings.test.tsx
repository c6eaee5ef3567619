import { act, fireEvent, screen } from 'expo-router/testing-library';

import { AppHarness } from '../../dev/app-harness';
import { createMemoryFile } from '../../dev/fake-platform/fake-files';
import { addSampleSetup } from '../../dev/samples/sample-backup';
import { stopListener } from '../../dev/samples/sample-health';
import { encodeUtf8 } from '../../src/band/bytes';
import { createPairedContext, createTestContext, createTestPlatform } from '../create-test-context';
import { advanceApp, renderApp } from '../render-app';

async function pressText(context, text) {
  fireEvent.press(screen.getByText(text));
  await advanceApp(context);
}

afterEach(() => jest.restoreAllMocks());

test('Settings omits the rows that the build does not configure', async () => {
  const platform = createTestPlatform();
  platform.diagnostics.isAvailable = false;
  platform.buildInfo.fullVersionUrl = null;

  await renderApp(new AppHarness(platform), '/settings');

  expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  expect(screen.queryByText('Send error reports')).toBeNull();
  expect(screen.queryByText('Get the full version')).toBeNull();
});

test('message text is deleted only after confirmation', async () => {
  const context = createTestContext();
  await renderApp(context, '/settings');
  await pressText(context, 'Message text in History');
  expect(context.services.historyStore.keepsMessageText).toBe(true);

  await pressText(context, 'Delete the text');

  expect(context.services.historyStore.keepsMessageText).toBe(false);
});

test("the owner's names are saved without blanks and duplicates", async () => {
  const context = createTestContext();
  await renderApp(context, '/settings');
  await pressText(context, 'Mentions of your name');

  fireEvent.changeText(screen.getByLabelText('Your names'), ' Sam,, sam , Samira');

  expect(context.services.forwardingSettings.get().ownerNames).toEqual(['Sam', 'Samira']);
});

test('a saved backup brings a deleted reminder back after its preview', async () => {
  const context = createTestContext();
  const { platform, services } = context;
  addSampleSetup(context);
  await renderApp(context, '/backup');
  await pressText(context, 'Save a backup');
  const [{ name, text }] = platform.files.sharedFiles;
  platform.files.nextPickedFile = createMemoryFile(name, encodeUtf8(text));
  act(() => services.reminderStore.deleteReminder('vitamins'));

  await pressText(context, 'Restore from a file');
  expect(screen.getByText('Vitamins')).toBeOnTheScreen();
  await pressText(context, 'Restore');

  expect(services.reminderStore.getReminder('vitamins')).toBeDefined();
});

test("Home's banner leads to the fix for a stopped listener", async () => {
  const context = await createPairedContext();
  await stopListener(context);
  context.platform.notificationListener.recoveryMethod = 'restart';
  await renderApp(context);

  await pressText(context, 'Run health check');
  await pressText(context, 'Restart reading');

  expect(screen.getByText('Alerts can reach your wrist')).toBeOnTheScreen();
});

test('a search result in Help opens its article', async () => {
  const context = createTestContext();
  await renderApp(context, '/help');

  fireEvent.changeText(screen.getByLabelText('Search help'), 'samsung');
  await pressText(context, 'Battery settings');

  expect(screen).toHavePathname('/help/battery-settings');
});

describe('after a render error', () => {
  async function renderFailingScreen() {
    const context = await createPairedContext();
    const error = new Error('Simulated render error');
    context.services.diagnosticsStore.setEnabled(true);
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const countRecords = jest.spyOn(context.services.backupStore, 'countRecords');
    countRecords.mockImplementation(() => {
      throw error;
    });
    await renderApp(context, '/backup');
    return { context, error, countRecords };
  }

  test('diagnostics receives it once', async () => {
    const { context, error } = await renderFailingScreen();

    expect(context.platform.diagnostics.sentReports).toEqual([error]);
  });

  test('the recovery screen renders the screen again', async () => {
    const { context, countRecords } = await renderFailingScreen();
    countRecords.mockRestore();

    await pressText(context, 'Try again');

    expect(screen.getByText('Save a backup')).toBeOnTheScreen();
  });

  test('the recovery screen leads to Home', async () => {
    const { context } = await renderFailingScreen();

    await pressText(context, 'Go to Home');

    expect(screen).toHavePathname('/');
  });
});
