import { reaction } from 'mobx';

import { createPairedContext, createTestContext } from '../../../test/create-test-context';
import { listShownAlerts } from '../../../test/reminder-context';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../scheduler/durations';

const TIME_UNTIL_DUE_MS = 6 * MINUTE_MS;
const FIRST_ALERT = '2027-01-12T09:30Z Time to wake up';

async function createWakeUpContext(options = {}) {
  const context = await createPairedContext(options);
  context.services.wakeUpStore.updateSettings({ isEnabled: true, time: '10:30', rampMinutes: 2 });
  return context;
}

describe('a custom wake-up', () => {
  test('builds up to the strongest pulse', async () => {
    const context = await createWakeUpContext();

    await context.advanceClock(TIME_UNTIL_DUE_MS + 3 * MINUTE_MS);

    const pulseLengthsMs = new Set(context.band.state.playedPulses.map(({ onMs }) => onMs));
    expect([...pulseLengthsMs]).toEqual([100, 300, 500, 700, 900]);
  });

  test('shows only its title on a Mi Band 2', async () => {
    const context = await createWakeUpContext({ modelId: 'mi-band-2' });

    await context.advanceClock(TIME_UNTIL_DUE_MS + 5 * SECOND_MS);

    expect(listShownAlerts(context)).toEqual([FIRST_ALERT]);
  });

  test.each([
    ['mi-band-2', { type: 'pressButton' }],
    ['mi-band-3', { type: 'setFindPhone', isActive: true }],
    ['mi-band-5', { type: 'setMusicScreen', isOpen: true }],
    ['smart-band-7', { type: 'dismissAlert', notificationId: 1 }],
    ['smart-band-9', { type: 'dismissAlert', notificationId: 1 }],
  ])('is stopped from %s by %j', async (modelId, input) => {
    const context = await createWakeUpContext({ modelId });
    await context.advanceClock(TIME_UNTIL_DUE_MS + MINUTE_MS);
    expect(context.services.wakeSessionStore.session).not.toBeNull();

    context.band.performInput(input);
    await context.advanceClock(SECOND_MS);

    expect(context.services.wakeSessionStore.session).toBeNull();
  });

  test("sends no pulse after the notification's Stop action", async () => {
    const context = await createWakeUpContext();
    const { phoneNotifications } = context.platform;
    await context.advanceClock(TIME_UNTIL_DUE_MS + 15 * SECOND_MS);
    const pulseCount = context.band.state.playedPulses.length;
    const { id, actions } = phoneNotifications.postedNotifications.at(-1);

    phoneNotifications.actionPresses.emit({ notificationId: id, actionId: actions[0].id });
    await context.advanceClock(HOUR_MS);

    expect(context.band.state.playedPulses).toHaveLength(pulseCount);
  });

  test('holds no timer 30 minutes after it started', async () => {
    const context = await createWakeUpContext();

    await context.advanceClock(TIME_UNTIL_DUE_MS + 31 * MINUTE_MS);

    expect(context.platform.clock.appTimerCount).toBe(0);
  });

  test('resumes after the process is killed', async () => {
    const context = await createWakeUpContext();
    await context.advanceClock(TIME_UNTIL_DUE_MS + MINUTE_MS);

    await context.restartProcess(MINUTE_MS);
    await context.advanceClock(MINUTE_MS);

    const lastPulse = context.band.state.playedPulses.at(-1);
    expect(context.nowMs - lastPulse.startedAtMs).toBeLessThan(10 * SECOND_MS);
  });

  test('leaves the phone silent when a new process connects in time', async () => {
    const context = await createWakeUpContext();

    await context.restartProcess(TIME_UNTIL_DUE_MS);
    await context.advanceClock(5 * MINUTE_MS);

    expect(context.platform.ringer.startCount).toBe(0);
  });

  test.each([
    { weekdayMask: 0, expected: [FIRST_ALERT] },
    { weekdayMask: 0b000_1010, expected: [FIRST_ALERT, '2027-01-14T09:30Z Time to wake up'] },
  ])('with weekdayMask $weekdayMask starts on its days only', async ({ weekdayMask, expected }) => {
    const context = await createWakeUpContext({ mode: 'relay' });

    context.services.wakeUpStore.updateSettings({ weekdayMask });
    await context.advanceClock(3 * DAY_MS);

    expect(listShownAlerts(context)).toEqual(expected);
  });

  test('does not start again after the clock is set back', async () => {
    const context = await createWakeUpContext();
    await context.advanceClock(TIME_UNTIL_DUE_MS + MINUTE_MS);
    context.services.wakeSessionStore.stopSession();

    context.platform.clock.setSystemTime(context.nowMs - HOUR_MS);
    await context.advanceClock(2 * HOUR_MS);

    expect(listShownAlerts(context)).toEqual([FIRST_ALERT]);
  });

  test('keeps its wall-clock time after a zone change while the process was dead', async () => {
    const context = await createWakeUpContext({ mode: 'relay' });
    await context.platform.process.terminate();

    context.platform.clock.setTimeZone('America/New_York');
    await context.restartProcess(TIME_UNTIL_DUE_MS);
    await context.advanceClock(7 * HOUR_MS);

    expect(listShownAlerts(context)).toEqual(['2027-01-12T15:30Z Time to wake up']);
  });
});

describe('the phone rings', () => {
  test('when the band is out of range at the due time', async () => {
    const context = await createWakeUpContext();
    context.band.setInRange(false);

    await context.advanceClock(TIME_UNTIL_DUE_MS + 10 * SECOND_MS);

    expect(context.platform.ringer.isRinging).toBe(true);
  });

  test('when the band stops answering during a wake-up', async () => {
    const context = await createWakeUpContext();
    await context.advanceClock(TIME_UNTIL_DUE_MS + MINUTE_MS);

    context.band.faults.isUnresponsive = true;
    await context.advanceClock(MINUTE_MS);

    expect(context.platform.ringer.isRinging).toBe(true);
  });

  test('in relay mode', async () => {
    const context = await createWakeUpContext({ mode: 'relay' });

    await context.advanceClock(TIME_UNTIL_DUE_MS);

    expect(context.platform.ringer.isRinging).toBe(true);
  });

  test('only until the ring is dismissed', async () => {
    const context = await createWakeUpContext({ mode: 'relay' });
    await context.advanceClock(TIME_UNTIL_DUE_MS);

    context.services.phoneRingStore.dismissRing('wakeUp');
    await context.advanceClock(MINUTE_MS);

    expect(context.platform.ringer.isRinging).toBe(false);
  });
});

describe('a nap', () => {
  test('ends on time after the process is killed', async () => {
    const context = await createPairedContext();
    context.services.napStore.startNap();

    await context.restartProcess(5 * MINUTE_MS);
    await context.advanceClock(16 * MINUTE_MS);

    expect(listShownAlerts(context)).toEqual(['2027-01-12T09:44Z Your nap is over']);
  });

  test('that is stopped does not alert', async () => {
    const context = await createPairedContext();
    context.services.napStore.startNap();

    context.services.napStore.stopNap();
    await context.advanceClock(HOUR_MS);

    expect(listShownAlerts(context)).toEqual([]);
  });

  test('reports its start and its end to observers of endsAtMs', async () => {
    const context = createTestContext();
    const { napStore } = context.services;
    const observedValues = [];
    reaction(
      () => napStore.endsAtMs,
      (endsAtMs) => observedValues.push(endsAtMs),
    );

    napStore.startNap();
    await context.advanceClock(21 * MINUTE_MS);

    expect(observedValues).toEqual([Date.parse('2027-01-12T10:44+01:00'), null]);
  });

  test.each([9, 91])('of %i minutes is rejected', (minutes) => {
    const { napStore } = createTestContext().services;

    expect(() => napStore.setDuration(minutes)).toThrow('durationMinutes');
  });
});

describe('a wake-up that a time-zone change skips', () => {
  test('rings at once if its time passed less than 30 minutes ago', async () => {
    const startTime = '2027-01-12T10:24+05:30';
    const context = await createWakeUpContext({ startTime, timeZoneId: 'Asia/Kolkata' });

    context.platform.clock.setTimeZone('Asia/Kathmandu');
    await context.advanceClock(SECOND_MS);

    expect(listShownAlerts(context)).toEqual(['2027-01-12T04:54Z Time to wake up']);
  });

  test('is recorded as missed otherwise', async () => {
    const context = await createWakeUpContext();

    context.platform.clock.setTimeZone('Asia/Kolkata');
    await context.advanceClock(SECOND_MS);

    expect(context.services.historyStore.listItems()).toMatchObject([{ status: 'missed' }]);
  });
});
