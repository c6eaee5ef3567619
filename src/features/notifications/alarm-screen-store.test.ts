import { buildNotification } from '../../../dev/fake-platform/notification-builders';
import { createTestContext } from '../../../test/create-test-context';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import { TEST_ALARM_SOURCE_KEY } from './alarm-screen-store';

let context;
let state;

async function connectBand({ modelId = 'smart-band-10', firmware, usesAlarmScreen = true } = {}) {
  context = createTestContext({ modelId });
  state = context.band.state;
  context.band.firmwareVersion = firmware ?? context.band.firmwareVersion;
  await context.pairBand();
  if (usesAlarmScreen) context.services.forwardingSettings.update({ usesAlarmScreen });
}

async function startPhoneAlarm(title = 'Gym') {
  const fields = { key: title, title, category: 'alarm', hasFullScreenIntent: true };
  const notification = buildNotification({ ...fields, postTime: context.nowMs });
  context.platform.notificationListener.postNotification(notification);
  await context.advanceClock(SECOND_MS);
}

async function stopPhoneAlarm(title = 'Gym') {
  context.platform.notificationListener.removeNotification(title);
  await context.advanceClock(SECOND_MS);
}

async function countPulsesInNextMinute() {
  const initialPulseCount = state.playedPulses.length;
  await context.advanceClock(MINUTE_MS);
  return state.playedPulses.length - initialPulseCount;
}

afterEach(() => {
  expect(state.protocolViolations).toEqual([]);
});

test('the alarm screen stays closed by default', async () => {
  await connectBand({ usesAlarmScreen: false });

  await startPhoneAlarm();

  expect(state.ringingPhoneAlarm).toBeNull();
});

describe.each([
  { transportName: 'BLE v1', modelId: 'smart-band-8' },
  { transportName: 'BLE v2', modelId: 'smart-band-11-active' },
  { transportName: 'SPP v1', modelId: 'smart-band-9', firmware: '1.3.2' },
  { transportName: 'SPP v2', modelId: 'smart-band-10' },
])('on $transportName', (setup) => {
  beforeEach(async () => {
    await connectBand(setup);
    await startPhoneAlarm();
  });

  test('a phone alarm opens the alarm screen with its title', () => {
    expect(state.ringingPhoneAlarm).toMatchObject({ label: 'Gym' });
  });

  test('stopping the phone alarm closes the screen', async () => {
    await stopPhoneAlarm();

    expect(state.ringingPhoneAlarm).toBeNull();
  });
});

describe('while the alarm screen is open', () => {
  beforeEach(async () => {
    await connectBand();
    await startPhoneAlarm();
  });

  test('the phone sends no further vibration', async () => {
    expect(await countPulsesInNextMinute()).toBe(0);
  });

  test('an unanswered alarm closes it after 10 minutes', async () => {
    await context.advanceClock(10 * MINUTE_MS + 10 * SECOND_MS);

    expect(state.ringingPhoneAlarm).toBeNull();
  });

  test('an alarm that stopped out of range closes it after the reconnection', async () => {
    context.band.setInRange(false);
    await stopPhoneAlarm();

    context.band.setInRange(true);
    await context.advanceClock(2 * MINUTE_MS);

    expect(state.ringingPhoneAlarm).toBeNull();
  });

  test('an alarm that stopped while the process was dead closes it', async () => {
    context.platform.notificationListener.activeNotifications.clear();

    await context.restartProcess(MINUTE_MS);
    await context.advanceClock(MINUTE_MS);

    expect(state.ringingPhoneAlarm).toBeNull();
  });

  test('vibrations replace it after a reconnection', async () => {
    context.band.dropLink();

    expect(await countPulsesInNextMinute()).toBeGreaterThan(0);
  });

  test('a second alarm stays on it when the first one stops', async () => {
    await startPhoneAlarm('Pasta');

    await stopPhoneAlarm('Gym');

    expect(state.ringingPhoneAlarm).toMatchObject({ label: 'Pasta' });
  });

  test('the first alarm vibrates again when a second one stops', async () => {
    await startPhoneAlarm('Pasta');

    await stopPhoneAlarm('Pasta');

    expect(await countPulsesInNextMinute()).toBeGreaterThan(0);
  });
});

test.each([
  { band: 'refuses the alarm screen', modelId: 'smart-band-8-active' },
  { band: 'has no alarm screen', modelId: 'smart-band-7' },
])('a band that $band keeps vibrating', async ({ modelId }) => {
  await connectBand({ modelId });

  await startPhoneAlarm();

  expect(await countPulsesInNextMinute()).toBeGreaterThan(0);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'the screen is closed after an alarm that lost its link at write %i',
  async (writeIndex) => {
    await connectBand();
    let writeCount = 0;
    context.band.operations.subscribe(() => {
      if (writeCount++ === writeIndex) context.band.dropLink();
    });
    await startPhoneAlarm();

    await stopPhoneAlarm();
    await context.advanceClock(MINUTE_MS);

    expect(state.ringingPhoneAlarm).toBeNull();
  },
);

test('hasFailed is true after a refusal', async () => {
  await connectBand({ modelId: 'smart-band-8-active' });

  await startPhoneAlarm();

  expect(context.services.alarmScreenStore.hasFailed).toBe(true);
});

test("the app's own alarm alert does not open the alarm screen", async () => {
  await connectBand();

  context.services.alertQueue.enqueueAlert({ kind: 'alarm', sourceKey: 'wake-session' });
  await context.advanceClock(SECOND_MS);

  expect(state.ringingPhoneAlarm).toBeNull();
});

test.each([
  { elapsedMs: 7_000, expected: expect.objectContaining({ label: 'Test' }) },
  { elapsedMs: 9_000, expected: null },
])('a test rings for 8 s: elapsedMs=$elapsedMs', async ({ elapsedMs, expected }) => {
  await connectBand();

  const request = { kind: 'alarm', title: 'Test', sourceKey: TEST_ALARM_SOURCE_KEY };
  context.services.alertQueue.enqueueAlert(request);
  await context.advanceClock(elapsedMs);

  expect(state.ringingPhoneAlarm).toEqual(expected);
});
