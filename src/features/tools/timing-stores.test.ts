import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext } from '../../../test/create-test-context';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../scheduler/durations';

let context;
let startMs;

beforeEach(async () => {
  context = await createPairedContext();
  startMs = context.nowMs;
});

function listAlertMinutes() {
  return context.band.state.receivedAlerts.map(
    ({ receivedAtMs }) => (receivedAtMs - startMs) / MINUTE_MS,
  );
}

describe('a timer with a 5-minute interval', () => {
  beforeEach(() => {
    context.services.toolSettings.update({ timerIntervalMinutes: 5 });
    context.services.timerStore.startTimer();
  });

  test('shows the elapsed time at each interval', async () => {
    await context.advanceClock(11 * MINUTE_MS);

    expect(listBandAlerts(context)).toEqual(['Timer: 5 min', 'Timer: 10 min']);
  });

  test('counts a changed interval from its start', async () => {
    await context.advanceClock(3 * MINUTE_MS);

    context.services.toolSettings.update({ timerIntervalMinutes: 2 });
    await context.advanceClock(4 * MINUTE_MS);

    expect(listAlertMinutes()).toEqual([4, 6]);
  });

  test('is silent once the interval is off', async () => {
    context.services.toolSettings.update({ timerIntervalMinutes: null });

    await context.advanceClock(HOUR_MS);

    expect(listBandAlerts(context)).toEqual([]);
  });

  test('is silent once it is stopped', async () => {
    context.services.timerStore.stopTimer();

    await context.advanceClock(HOUR_MS);

    expect(listBandAlerts(context)).toEqual([]);
  });

  test('sends one alert for all the intervals that passed while the process was dead', async () => {
    await context.restartProcess(17 * MINUTE_MS);
    await context.advanceClock(4 * MINUTE_MS);

    expect(listBandAlerts(context)).toEqual(['Timer: 17 min', 'Timer: 20 min']);
  });

  test('sends no outdated time after a reconnection', async () => {
    await context.advanceClock(4.9 * MINUTE_MS);
    context.band.setInRange(false);
    await context.advanceClock(3 * MINUTE_MS);

    context.band.setInRange(true);
    await context.advanceClock(3 * MINUTE_MS);

    expect(listBandAlerts(context)).toEqual(['Timer: 10 min']);
  });

  test('holds no timer between intervals', async () => {
    await context.advanceClock(7 * MINUTE_MS);

    expect(context.platform.clock.appTimerCount).toBe(0);
  });
});

describe('a 3-minute countdown', () => {
  beforeEach(() => context.services.countdownStore.startCountdown(180));

  test('alerts the band once, at zero', async () => {
    await context.advanceClock(HOUR_MS);

    expect(listAlertMinutes()).toEqual([3]);
  });

  test('leaves the phone silent when the band takes the alert', async () => {
    await context.advanceClock(HOUR_MS);

    expect(context.platform.ringer.startCount).toBe(0);
  });

  test.each([1, 3])('ends on time when the process is dead until minute %i', async (minute) => {
    await context.restartProcess(minute * MINUTE_MS);
    await context.advanceClock(HOUR_MS);

    expect(listAlertMinutes()).toEqual([3]);
  });

  test('rings the phone at zero when the band is out of range', async () => {
    context.band.setInRange(false);

    await context.advanceClock(3 * MINUTE_MS);

    expect(context.services.phoneRingStore.activeRing.reason).toBe('countdown');
  });

  test('rings the phone when a connected band does not answer', async () => {
    context.band.faults.isUnresponsive = true;

    await context.advanceClock(3 * MINUTE_MS + 10 * SECOND_MS);

    expect(context.platform.ringer.isRinging).toBe(true);
  });

  test('does not alert once it is stopped', async () => {
    context.services.countdownStore.stopCountdown();

    await context.advanceClock(HOUR_MS);

    expect(listBandAlerts(context)).toEqual([]);
  });

  test('is recorded as missed after a long downtime', async () => {
    await context.restartProcess(HOUR_MS);

    expect(context.services.historyStore.listItems()).toMatchObject([
      { entry: { type: 'reminderMissed', title: 'Countdown' } },
    ]);
  });
});

test.each([0, 1.5, 86_401, NaN])('startCountdown rejects %p seconds', (durationSeconds) => {
  expect(() => context.services.countdownStore.startCountdown(durationSeconds)).toThrow(RangeError);
});

test.each(['mi-band-2', 'mi-band-3', 'mi-band-4', 'mi-band-6', 'smart-band-7', 'smart-band-9'])(
  'a countdown on a connected %s does not ring the phone',
  async (modelId) => {
    context = await createPairedContext({ modelId });

    context.services.countdownStore.startCountdown(60);
    await context.advanceClock(5 * MINUTE_MS);

    expect(context.platform.ringer.startCount).toBe(0);
  },
);
