import { connectXiaomiSession } from '../../../test/xiaomi-test-session';

let session;

function buildAlarm(overrides = {}) {
  const schedule = { hour: 6, minute: 45, weekdayMask: 31, isEnabled: true, isSmart: false };
  return { slotIndex: 5, ...schedule, ...overrides };
}

function setAlarm(overrides) {
  return session.awaitTask(session.adapter.setAlarm(buildAlarm(overrides)));
}

function readAlarms() {
  return session.awaitTask(session.adapter.readAlarms());
}

function createAlarmsOnBand(alarmCount) {
  for (let index = 0; index < alarmCount; index += 1) {
    session.band.state.alarms.set(index, buildAlarm({ slotIndex: index, hour: 10 + index }));
  }
}

beforeEach(async () => {
  session = await connectXiaomiSession('SPP v1');
});

afterEach(() => expect(session.band.state.protocolViolations).toEqual([]));

test.each([{ weekdayMask: 0 }, { weekdayMask: 127 }, { isEnabled: false }, { isSmart: true }])(
  'an alarm with %j reads back unchanged',
  async (overrides) => {
    await setAlarm(overrides);

    expect(await readAlarms()).toEqual([{ hasTime: true, ...buildAlarm(overrides) }]);
  },
);

test('an alarm keeps its slot on the next connection', async () => {
  await setAlarm({ slotIndex: 5 });

  await session.connect();

  expect(await readAlarms()).toMatchObject([{ slotIndex: 5 }]);
});

test('setAlarm on an occupied slot edits its alarm', async () => {
  await setAlarm({ hour: 6 });

  await setAlarm({ hour: 9 });

  expect([...session.band.state.alarms.values()]).toMatchObject([{ hour: 9 }]);
});

test('setAlarm only reads the list when nothing changed', async () => {
  await setAlarm();
  session.operations = [];

  await setAlarm();

  expect(session.operations).toHaveLength(1);
});

test('an alarm whose creation was not confirmed is not created again', async () => {
  session.runAtOperation(1, () => (session.band.faults.transformFrame = () => []));
  await expect(setAlarm()).rejects.toMatchObject({ code: 'timeout' });
  session.band.faults.transformFrame = null;
  await session.connect();

  await setAlarm();

  expect(await readAlarms()).toMatchObject([{ slotIndex: 5 }]);
});

test('an alarm created on the band takes the first free slot', async () => {
  await setAlarm({ slotIndex: 0 });

  session.band.state.alarms.set(6, buildAlarm({ hour: 22 }));

  expect(await readAlarms()).toMatchObject([{ slotIndex: 0 }, { slotIndex: 1, hour: 22 }]);
});

test('a ninth alarm on the band does not move into a slot that is freed', async () => {
  createAlarmsOnBand(9);

  await session.awaitTask(session.adapter.deleteAlarm(2));

  expect((await readAlarms()).map(({ slotIndex }) => slotIndex)).toEqual([0, 1, 3, 4, 5, 6, 7]);
});

test('a damaged slot map loses no alarm', async () => {
  await setAlarm();

  session.adapterState.set('alarmSlots', '{"alarmIds":');

  expect(await readAlarms()).toMatchObject([{ hour: 6, minute: 45 }]);
});

test('setAlarm rejects when the list on the band is full', async () => {
  session.runAtOperation(1, () => createAlarmsOnBand(10));

  await expect(setAlarm()).rejects.toMatchObject({ code: 'rejected' });
});
