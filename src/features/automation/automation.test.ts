import { pressBandKey } from '../../../dev/samples/sample-bindings';
import { sendCommand } from '../../../dev/samples/sample-commands';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext } from '../../../test/create-test-context';
import { COMMAND_NAMES } from './command';
import { buildExampleExtras } from './command-examples';

async function createEnabledContext(options = {}) {
  const context = await createPairedContext({ modelId: 'smart-band-7', ...options });
  const { settings } = context.services.automationStore;
  settings.update({ areCommandsEnabled: true, areEventsEnabled: true });
  return context;
}

function sendCommands(context, commandCount, extras) {
  for (let index = 0; index < commandCount; index += 1) sendCommand(context, extras);
}

const getLastStatus = (context) => context.services.commandStore.lastResult.status;
const listEvents = (context) =>
  context.platform.broadcasts.sentBroadcasts.map(({ extras }) => extras);

test('the command receiver is disabled by default', async () => {
  const context = await createPairedContext();

  expect(context.platform.broadcasts.isCommandReceiverEnabled).toBe(false);
});

test('a queued command is ignored after commands are turned off', async () => {
  const { platform, services } = await createEnabledContext();
  const { settings, token } = services.automationStore;
  settings.update({ areCommandsEnabled: false });

  platform.broadcasts.receivedCommands.emit({ token, command: 'pause' });

  expect(services.pauseStore.isPaused).toBe(false);
});

test.each(COMMAND_NAMES)('the example of %s is accepted', async (commandName) => {
  const context = await createEnabledContext();
  const { automationStore, localization } = context.services;

  sendCommand(context, buildExampleExtras(commandName, automationStore.token, localization.t));

  expect(getLastStatus(context)).toBe('accepted');
});

test('an alert reaches the band with its text unchanged', async () => {
  const context = await createEnabledContext();

  sendCommand(context, { command: 'alert', title: 'Oven', text: '{body} $t(x)', icon: 'Mail' });
  await context.advanceClock(5_000);

  expect(context.band.state.receivedAlerts).toMatchObject([
    { title: 'Oven', body: '{body} $t(x)', iconId: 'mail' },
  ]);
});

test.each(['', 'wrong', '0'.repeat(32)])('the token %j is refused', async (token) => {
  const context = await createEnabledContext();

  sendCommand(context, { command: 'alert', text: 'Hello', token });
  await context.advanceClock(5_000);

  expect(getLastStatus(context)).toBe('wrongToken');
  expect(listBandAlerts(context)).toEqual([]);
});

test('regenerating the token invalidates the previous one', async () => {
  const context = await createEnabledContext();
  const { token } = context.services.automationStore;

  context.services.automationStore.regenerateToken();
  sendCommand(context, { command: 'resume', token });

  expect(getLastStatus(context)).toBe('wrongToken');
});

test('the token stays valid after the process restarts', async () => {
  const context = await createEnabledContext();
  const { token } = context.services.automationStore;

  await context.restartProcess();
  sendCommand(context, { command: 'resume', token });

  expect(getLastStatus(context)).toBe('accepted');
});

// The names of the extras, the token and the command take 53 bytes.
test.each([
  { byteCount: 4_096, text: 'a'.repeat(4_043), expected: 'accepted' },
  { byteCount: 4_097, text: 'é'.repeat(2_022), expected: 'oversized' },
])('a command of $byteCount bytes is $expected', async ({ text, expected }) => {
  const context = await createEnabledContext();

  sendCommand(context, { command: 'alert', text });

  expect(getLastStatus(context)).toBe(expected);
});

test('the 61st command within a minute is refused', async () => {
  const context = await createEnabledContext();
  sendCommands(context, 60, { command: 'resume' });
  expect(getLastStatus(context)).toBe('accepted');

  await context.advanceClock(59_999);
  sendCommand(context, { command: 'pause' });

  expect(getLastStatus(context)).toBe('rateLimited');
  expect(context.services.pauseStore.isPaused).toBe(false);
});

test('commands are accepted again a minute after the rate limit was reached', async () => {
  const context = await createEnabledContext();
  sendCommands(context, 100, { command: 'resume' });

  await context.advanceClock(60_000);
  sendCommand(context, { command: 'resume' });

  expect(getLastStatus(context)).toBe('accepted');
});

test('commands with a wrong token do not count against the rate limit', async () => {
  const context = await createEnabledContext();
  sendCommands(context, 100, { command: 'resume', token: 'wrong' });

  sendCommand(context, { command: 'resume' });

  expect(getLastStatus(context)).toBe('accepted');
});

test('spaces and letter case in names, keywords and the token are ignored', async () => {
  const context = await createEnabledContext();
  const token = ` ${context.services.automationStore.token.toUpperCase()}\n`;

  context.platform.broadcasts.deliverCommand({ 'Token ': token, Command: ' Find_Band ' });
  await context.advanceClock();

  expect(context.band.state.isFindBandActive).toBe(true);
});

test.each([
  [{}, 'command'],
  [{ command: 'reboot' }, 'command'],
  [{ command: 'alert', text: ' ' }, 'text'],
  [{ command: 'alert', text: 'Hi', icon: 'rocket' }, 'icon'],
  [{ command: 'alert', text: 'Hi', repeat: '6' }, 'repeat'],
  [{ command: 'profile' }, 'name'],
  [{ command: 'pause', minutes: '%minutes' }, 'minutes'],
  [{ command: 'countdown', seconds: '0' }, 'seconds'],
])('%j is refused because of the extra "%s"', async (extras, extraName) => {
  const context = await createEnabledContext();

  sendCommand(context, extras);

  expect(context.services.commandStore.lastResult).toMatchObject({
    status: 'invalidExtra',
    extraName,
  });
});

test('profile selects a profile by name for the given minutes', async () => {
  const context = await createEnabledContext();
  const { profileStore } = context.services;
  profileStore.saveProfile({ ...profileStore.createDraft(), id: 'gym', name: 'Gym' });

  sendCommand(context, { command: 'profile', name: ' GYM ', minutes: '2' });

  expect(profileStore.manualOverride).toEqual({
    profileId: 'gym',
    endsAtMs: context.nowMs + 120_000,
  });
});

test('profile with the name auto ends a manual selection', async () => {
  const context = await createEnabledContext();
  context.services.profileStore.setManualOverride(null);

  sendCommand(context, { command: 'profile', name: 'Auto' });

  expect(context.services.profileStore.manualOverride).toBeNull();
});

test('profile reports an unknown name', async () => {
  const context = await createEnabledContext();

  sendCommand(context, { command: 'profile', name: 'Holiday' });

  expect(getLastStatus(context)).toBe('unknownProfile');
});

test('pause lasts for the given minutes', async () => {
  const context = await createEnabledContext();

  sendCommand(context, { command: 'pause', minutes: '30' });

  expect(context.services.pauseStore.pausedUntilMs).toBe(context.nowMs + 1_800_000);
});

test('an alert command is not muted by a pause', async () => {
  const context = await createEnabledContext();
  context.services.pauseStore.pauseAlerts(null);

  sendCommand(context, { command: 'alert', title: 'Oven', text: 'Ready' });
  await context.advanceClock(5_000);

  expect(listBandAlerts(context)).toEqual(['Oven: Ready']);
});

test('resume ends a pause', async () => {
  const context = await createEnabledContext();
  context.services.pauseStore.pauseAlerts(null);

  sendCommand(context, { command: 'resume' });

  expect(context.services.pauseStore.isPaused).toBe(false);
});

test('countdown accepts seconds that the sender wrote as a decimal', async () => {
  const context = await createEnabledContext();

  sendCommand(context, { command: 'countdown', seconds: '90.0' });

  expect(context.services.countdownStore.endsAtMs).toBe(context.nowMs + 90_000);
});

test('no event is sent by default', async () => {
  const context = await createPairedContext();

  await pressBandKey(context, 'next');

  expect(listEvents(context)).toEqual([]);
});

test('a reconnection sends the disconnected and connected events', async () => {
  const context = await createEnabledContext();

  context.band.dropLink();
  await context.advanceClock(60_000);

  expect(listEvents(context)).toEqual([{ event: 'disconnected' }, { event: 'connected' }]);
});

test('a gesture event holds its name and no message text', async () => {
  const context = await createEnabledContext();
  postSampleMessage(context);

  await pressBandKey(context, 'next');

  expect(listEvents(context)).toEqual([{ event: 'gesture', gesture: 'musicNext' }]);
});

test('a low band battery sends an event with its level', async () => {
  const context = await createEnabledContext();

  context.band.setBattery(5);
  await context.advanceClock();

  expect(listEvents(context)).toEqual([{ event: 'batteryLow', percent: '5' }]);
});

test('a key of the relay session sends no gesture event', async () => {
  const context = await createEnabledContext({ mode: 'relay' });
  context.services.bindingStore.settings.update({ isRelaySessionEnabled: true });

  context.platform.mediaControl.sessionKeys.emit('next');

  expect(listEvents(context)).toEqual([]);
});
