import { setAlarmOnBand } from '../../../dev/samples/sample-alarms';
import { createPairedContext, createTestContext } from '../../../test/create-test-context';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';
import { serializeTimeOfDay } from '../../scheduler/time-of-day';
import { ALARM_SLOT_INDEXES, ALARMS } from './alarm';

const WORKDAY_ALARM = { time: '06:45', weekdayMask: 0b001_1111 };

async function createAlarmContext(modelId = 'smart-band-7') {
  const context = await createPairedContext({ modelId });
  context.services.alarmStore.addAlarm(WORKDAY_ALARM);
  await context.advanceClock(MINUTE_MS);
  return context;
}

function listAlarmTimes({ band, services }) {
  return {
    phone: services.alarmStore.alarms.map(({ time }) => time),
    band: [...band.state.alarms.values()].map(serializeTimeOfDay).sort(),
  };
}

async function editWhileOutOfRange(context, performEdit) {
  context.band.setInRange(false);
  await context.advanceClock();
  performEdit(context.services.alarmStore);
  context.band.setInRange(true);
  await context.advanceClock(HOUR_MS);
}

describe.each(['mi-band-2', 'mi-band-5', 'mi-band-6', 'smart-band-7', 'smart-band-9'])(
  'on %s',
  (modelId) => {
    test('a new alarm is written to the band', async () => {
      const context = await createAlarmContext(modelId);

      expect([...context.band.state.alarms.values()]).toMatchObject([
        { hour: 6, minute: 45, weekdayMask: 0b001_1111, isEnabled: true },
      ]);
      expect(context.services.alarmStore.syncStatus).toBe('synced');
    });

    test('an alarm that is switched off stays on both sides', async () => {
      const context = await createAlarmContext(modelId);

      context.services.alarmStore.updateAlarm(0, { isEnabled: false });
      await context.advanceClock(MINUTE_MS);
      await context.restartProcess();

      expect([...context.band.state.alarms.values()]).toMatchObject([{ isEnabled: false }]);
      expect(context.services.alarmStore.alarms).toMatchObject([{ isEnabled: false }]);
    });

    test('an alarm switched off on the band is read back', async () => {
      const context = await createAlarmContext(modelId);

      await editWhileOutOfRange(context, () => setAlarmOnBand(context, { isEnabled: false }));

      expect(context.services.alarmStore.alarms).toMatchObject([{ isEnabled: false }]);
    });

    test('a restored collection replaces the alarms on the band', async () => {
      const context = await createAlarmContext(modelId);
      const [alarm] = context.services.alarmStore.alarms;

      context.services.database
        .openCollection(ALARMS)
        .replaceAll([{ ...alarm, slotIndex: 5, time: '09:00' }]);
      await context.advanceClock(MINUTE_MS);
      await context.restartProcess();

      expect(listAlarmTimes(context)).toEqual({ phone: ['09:00'], band: ['09:00'] });
    });

    test('a reconnection with nothing changed writes no alarm', async () => {
      const context = await createAlarmContext(modelId);
      const writeSlot = jest.spyOn(context.band.state.alarms, 'set');
      const clearSlot = jest.spyOn(context.band.state.alarms, 'delete');

      await context.restartProcess();
      await context.advanceClock(HOUR_MS);

      expect([...writeSlot.mock.calls, ...clearSlot.mock.calls]).toEqual([]);
    });

    test.each([1, 2, 3, 4])('a kill after write %i of adding leaves one alarm', async (count) => {
      const context = await createPairedContext({ modelId });
      await context.advanceClock(MINUTE_MS);
      context.platform.keyValueStorage.remainingWritesBeforeKill = count;
      context.services.alarmStore.addAlarm(WORKDAY_ALARM);
      await context.advanceClock(MINUTE_MS);
      context.platform.keyValueStorage.remainingWritesBeforeKill = null;

      await context.restartProcess();
      await context.advanceClock(MINUTE_MS);

      expect(listAlarmTimes(context)).toEqual({ phone: ['06:45'], band: ['06:45'] });
    });
  },
);

test('pairing keeps both the alarm on the phone and the one in the same slot on the band', async () => {
  const context = createTestContext({ modelId: 'smart-band-7' });
  context.services.alarmStore.addAlarm(WORKDAY_ALARM);
  setAlarmOnBand(context, { hour: 5, minute: 30 });

  await context.pairBand();

  const expectedTimes = ['05:30', '06:45'];
  expect(listAlarmTimes(context)).toEqual({ phone: expectedTimes, band: expectedTimes });
});

test('an edit on a connected band is read back at once', async () => {
  const context = await createAlarmContext();

  setAlarmOnBand(context, { hour: 7 });
  await context.advanceClock();

  expect(listAlarmTimes(context)).toEqual({ phone: ['07:45'], band: ['07:45'] });
});

test('an alarm deleted on the band is deleted on the phone', async () => {
  const context = await createAlarmContext();

  await editWhileOutOfRange(context, () => context.band.state.alarms.clear());

  expect(listAlarmTimes(context)).toEqual({ phone: [], band: [] });
});

test('the phone wins when both sides edited the same alarm', async () => {
  const context = await createAlarmContext();

  await editWhileOutOfRange(context, (alarmStore) => {
    alarmStore.updateAlarm(0, { time: '08:00' });
    setAlarmOnBand(context, { hour: 7 });
  });

  expect(listAlarmTimes(context)).toEqual({ phone: ['08:00'], band: ['08:00'] });
});

test.each(['mi-band-5', 'smart-band-7'])(
  'pairing an empty %s writes the alarms to it',
  async (modelId) => {
    const context = await createAlarmContext('smart-band-7');

    context.replaceBand(modelId);
    await context.pairBand();
    await context.advanceClock(MINUTE_MS);

    expect(listAlarmTimes(context)).toEqual({ phone: ['06:45'], band: ['06:45'] });
  },
);

test('an alarm added out of range is reported as missing on the band', async () => {
  const context = await createAlarmContext();
  context.band.setInRange(false);

  context.services.alarmStore.addAlarm({ time: '12:00' });
  await context.advanceClock();

  expect(context.services.alarmStore.findNextUnsyncedRingMs(context.nowMs)).toBe(
    Date.parse('2027-01-12T12:00+01:00'),
  );
});

describe('when the band discards a write', () => {
  async function createFailedSyncContext() {
    const context = await createAlarmContext();
    jest.spyOn(context.band.state.alarms, 'set').mockImplementationOnce(() => undefined);
    context.services.alarmStore.updateAlarm(0, { time: '08:00' });
    await context.advanceClock();
    return context;
  }

  test('the sync is reported as failed', async () => {
    const context = await createFailedSyncContext();

    expect(context.services.alarmStore.syncStatus).toBe('failed');
  });

  test('the write is repeated later', async () => {
    const context = await createFailedSyncContext();

    await context.advanceClock(HOUR_MS);

    expect(listAlarmTimes(context)).toEqual({ phone: ['08:00'], band: ['08:00'] });
  });
});

describe('on a band that reports no alarm times', () => {
  async function createOccupiedContext(occupiedSlotIndexes) {
    const context = createTestContext({ modelId: 'mi-band-3' });
    for (const slotIndex of occupiedSlotIndexes) setAlarmOnBand(context, { slotIndex });
    context.services.alarmStore.addAlarm(WORKDAY_ALARM);
    await context.pairBand();
    await context.advanceClock(MINUTE_MS);
    return context;
  }

  test('an occupied slot is shown as in use and is kept', async () => {
    const context = await createOccupiedContext([0]);

    expect(context.services.alarmStore.unreadableSlotIndexes).toEqual([0]);
    expect(listAlarmTimes(context).band).toEqual(['05:30', '06:45']);
  });

  test('a restored alarm whose slot is occupied moves to a free slot', async () => {
    const context = await createOccupiedContext([0]);
    const [alarm] = context.services.alarmStore.alarms;
    const restoredAlarms = [alarm, { ...alarm, slotIndex: 0, time: '09:00' }];

    context.services.database.openCollection(ALARMS).replaceAll(restoredAlarms);
    await context.advanceClock(MINUTE_MS);

    expect(listAlarmTimes(context).band).toEqual(['05:30', '06:45', '09:00']);
  });

  test('a full band is not overwritten without confirmation', async () => {
    const context = await createOccupiedContext(ALARM_SLOT_INDEXES);

    expect(context.services.alarmStore.syncStatus).toBe('blocked');
    expect(listAlarmTimes(context)).toEqual({ phone: ['06:45'], band: Array(8).fill('05:30') });
  });

  test('a confirmed overwrite replaces that slot only', async () => {
    const context = await createOccupiedContext(ALARM_SLOT_INDEXES);

    context.services.alarmStore.overwriteSlot(0, WORKDAY_ALARM);
    await context.advanceClock(MINUTE_MS);

    expect(listAlarmTimes(context).band).toEqual([...Array(7).fill('05:30'), '06:45']);
  });
});

test('an alarm that one damaged reply omits is kept', async () => {
  const context = await createAlarmContext('mi-band-2');
  jest.spyOn(context.services.bandConnection.adapter, 'readAlarms').mockResolvedValueOnce([]);

  await context.awaitTask(context.services.alarmStore.retrySync());

  expect(listAlarmTimes(context)).toEqual({ phone: ['06:45'], band: ['06:45'] });
});
