import { createPairedContext } from '../../../test/create-test-context';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';

const SMART_ALARM = { time: '11:00', smartWindowMinutes: 20 };

test.each(['mi-band-5', 'smart-band-7'])(
  '%s gets growing pulses across the window',
  async (modelId) => {
    const context = await createPairedContext({ modelId });
    const { formatters } = context.services.localization;
    context.services.alarmStore.addAlarm(SMART_ALARM);

    await context.restartProcess();
    await context.advanceClock(HOUR_MS);

    const pulses = context.band.state.playedPulses.map(({ startedAtMs, onMs }) => [
      formatters.formatTime(startedAtMs),
      onMs,
    ]);
    expect(Object.fromEntries(pulses)).toEqual({
      '10:40': 100,
      '10:44': 160,
      '10:48': 220,
      '10:52': 280,
      '10:56': 340,
    });
  },
);

test("the band's own smart wake replaces the pulses", async () => {
  const context = await createPairedContext({ modelId: 'smart-band-7' });

  context.services.alarmStore.addAlarm({ ...SMART_ALARM, usesBandSmartWake: true });
  await context.advanceClock(HOUR_MS);

  expect(context.band.state.alarms.get(0).isSmart).toBe(true);
  expect(context.band.state.playedPulses).toEqual([]);
});

test('a window that passed during downtime sends no pulse', async () => {
  const context = await createPairedContext();
  context.services.alarmStore.addAlarm(SMART_ALARM);

  await context.restartProcess(HOUR_MS);
  await context.advanceClock(MINUTE_MS);

  expect(context.band.state.playedPulses).toEqual([]);
});

test.each([
  { elapsedMinutes: 36, expected: true },
  { elapsedMinutes: 38, expected: false },
])(
  'a one-time alarm due in 36 minutes has isEnabled $expected after $elapsedMinutes',
  async (row) => {
    const context = await createPairedContext();
    context.services.alarmStore.addAlarm({ time: '11:00' });

    await context.advanceClock(row.elapsedMinutes * MINUTE_MS);

    expect(context.band.state.alarms.get(0).isEnabled).toBe(row.expected);
  },
);

test('a smart window above 30 minutes is rejected', async () => {
  const { alarmStore } = (await createPairedContext()).services;

  expect(() => alarmStore.addAlarm({ ...SMART_ALARM, smartWindowMinutes: 31 })).toThrow(
    'smartWindowMinutes',
  );
});
