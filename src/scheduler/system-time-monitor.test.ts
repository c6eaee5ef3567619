import { listBandAlerts } from '../../test/band-alerts';
import { createPairedContext } from '../../test/create-test-context';
import { HOUR_MS, MINUTE_MS } from './durations';

let context;

beforeEach(async () => {
  context = await createPairedContext();
  await context.advanceClock(2 * HOUR_MS);
});

async function rebootPhone(downtimeMs, offsetMs = 0) {
  const { clock, process } = context.platform;
  await process.terminate();
  await context.advanceClock(downtimeMs);
  clock.setSystemTime(context.nowMs + offsetMs);
  clock.bootedAtMs = context.nowMs;
}

describe.each([HOUR_MS, -5 * MINUTE_MS])('after the system time moves by %i ms', (offsetMs) => {
  async function adjustTimeAfter(elapsedMs) {
    await context.advanceClock(elapsedMs);
    context.platform.clock.setSystemTime(context.nowMs + offsetMs);
  }

  test('a timer shows each interval once', async () => {
    context.services.toolSettings.update({ timerIntervalMinutes: 5 });
    context.services.timerStore.startTimer();

    await adjustTimeAfter(6 * MINUTE_MS);
    await context.advanceClock(5 * MINUTE_MS);

    expect(listBandAlerts(context)).toEqual(['Timer: 5 min', 'Timer: 10 min']);
  });

  test('a countdown keeps its remaining time', async () => {
    context.services.countdownStore.startCountdown(180);

    await adjustTimeAfter(MINUTE_MS);

    expect(context.services.countdownStore.endsAtMs).toBe(context.nowMs + 2 * MINUTE_MS);
  });

  test('a nap keeps its remaining time', async () => {
    context.services.napStore.startNap();

    await adjustTimeAfter(MINUTE_MS);

    expect(context.services.napStore.endsAtMs).toBe(context.nowMs + 19 * MINUTE_MS);
  });

  test('a nap keeps its remaining time if the process was dead', async () => {
    context.services.napStore.startNap();
    await context.platform.process.terminate();

    await adjustTimeAfter(MINUTE_MS);
    await context.restartProcess();

    expect(context.services.napStore.endsAtMs).toBe(context.nowMs + 19 * MINUTE_MS);
  });

  test('a pause keeps its remaining time', async () => {
    context.services.pauseStore.pauseAlerts(30 * MINUTE_MS);

    await adjustTimeAfter(MINUTE_MS);

    expect(context.services.pauseStore.pausedUntilMs).toBe(context.nowMs + 29 * MINUTE_MS);
  });

  test('a manual override keeps its remaining time', async () => {
    context.services.profileStore.setManualOverride(null, context.nowMs + 30 * MINUTE_MS);

    await adjustTimeAfter(MINUTE_MS);

    expect(context.services.profileStore.activeUntilMs).toBe(context.nowMs + 29 * MINUTE_MS);
  });
});

describe('after a reboot', () => {
  beforeEach(() => context.services.countdownStore.startCountdown(10 * 3_600));

  test.each([0, 3])('a countdown ends on time if the app starts at uptime %i h', async (hours) => {
    const { endsAtMs } = context.services.countdownStore;

    await rebootPhone(HOUR_MS);
    await context.restartProcess(hours * HOUR_MS);

    expect(context.services.countdownStore.endsAtMs).toBe(endsAtMs);
  });

  test('an earlier system time does not extend a countdown', async () => {
    await rebootPhone(0, -HOUR_MS);
    await context.restartProcess();

    expect(context.services.countdownStore.endsAtMs).toBe(context.nowMs + 10 * HOUR_MS);
  });
});
