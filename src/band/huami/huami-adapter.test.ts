import fc from 'fast-check';

import { createPairedHuamiContext } from '../../../test/huami-test-context';

const NOW_PLAYING = {
  track: 'Blue',
  artist: 'Nina',
  album: 'Pastel',
  isPlaying: true,
  positionSeconds: 75,
  durationSeconds: 301,
};

function buildAlarm(slotIndex) {
  return { slotIndex, hour: 6, minute: 45, weekdayMask: 0, isEnabled: true, isSmart: false };
}

test.each([
  { modelId: 'mi-band-2', input: { type: 'pressButton' }, expected: { type: 'buttonPressed' } },
  { modelId: 'mi-band-3', input: { type: 'rejectCall' }, expected: { type: 'callRejected' } },
  { modelId: 'mi-band-4', input: { type: 'reportAlarmEdit' }, expected: { type: 'alarmsChanged' } },
  {
    modelId: 'mi-band-6',
    input: { type: 'pressMusicKey', key: 'next' },
    expected: { type: 'musicKey', key: 'next' },
  },
])('$input.type on $modelId emits $expected.type', async ({ modelId, input, expected }) => {
  const context = await createPairedHuamiContext(modelId);

  await context.performInput(input);

  expect(context.events).toEqual([expected]);
});

test('a find-phone request is acknowledged', async () => {
  const context = await createPairedHuamiContext('mi-band-4');

  await context.performInput({ type: 'setFindPhone', isActive: true });

  expect(context.listWrites('configuration')[0].bytes).toEqual(Uint8Array.of(0x06, 0x14, 0, 0));
});

test('stopFindPhone ends the search on the band', async () => {
  const context = await createPairedHuamiContext('mi-band-6');
  await context.performInput({ type: 'setFindPhone', isActive: true });

  await context.getAdapter().stopFindPhone();

  expect(context.band.state.isFindPhoneActive).toBe(false);
});

test.each(['mi-band-4', 'mi-band-6'])('setMusicInfo reaches %s', async (modelId) => {
  const context = await createPairedHuamiContext(modelId);

  await context.getAdapter().setMusicInfo({ nowPlaying: NOW_PLAYING, volumePercent: 60 });

  expect(context.band.state).toMatchObject({
    music: { track: 'Blue', artist: 'Nina', isPlaying: true },
    volumePercent: 60,
  });
});

test('setMusicInfo writes nothing within 100 ms after the music screen opens', async () => {
  const context = await createPairedHuamiContext('mi-band-5');
  await context.performInput({ type: 'setMusicScreen', isOpen: true });

  context.getAdapter().setMusicInfo({ nowPlaying: NOW_PLAYING, volumePercent: 60 });
  await context.advanceClock(99);

  expect(context.listWrites('chunked')).toEqual([]);
});

test.each(['removeAlert', 'setQuickReplies', 'readReminders', 'setMusicInfo', 'stopFindPhone'])(
  '%s on a Mi Band 2 fails with unsupported-operation',
  async (methodName) => {
    const context = await createPairedHuamiContext('mi-band-2');

    await expect(context.getAdapter()[methodName]({})).rejects.toMatchObject({
      code: 'unsupported-operation',
    });
  },
);

describe('readAlarms', () => {
  test('reports the time of an alarm', async () => {
    const context = await createPairedHuamiContext('mi-band-6');
    context.band.state.alarms.set(7, buildAlarm(7));

    expect(await context.getAdapter().readAlarms()).toEqual([{ ...buildAlarm(7), hasTime: true }]);
  });

  test('omits the slots above 7', async () => {
    const context = await createPairedHuamiContext('mi-band-6');
    context.band.state.alarms.set(8, buildAlarm(8));

    expect(await context.getAdapter().readAlarms()).toEqual([]);
  });

  test('reports slot states if the band does not answer the list query', async () => {
    const context = await createPairedHuamiContext('mi-band-4');
    context.band.state.alarms.set(3, buildAlarm(3));
    context.band.faults.transformFrame = (frame) => (frame[0] === 0x80 ? [] : [frame]);

    const slots = await context.awaitTask(context.getAdapter().readAlarms());

    expect(slots).toEqual([{ hasTime: false, slotIndex: 3, isEnabled: true }]);
  });

  test('fails with timeout if the band answers neither query', async () => {
    const context = await createPairedHuamiContext('mi-band-4');
    context.band.faults.transformFrame = () => [];

    await expect(context.awaitTask(context.getAdapter().readAlarms())).rejects.toMatchObject({
      code: 'timeout',
    });
  });
});

describe.each(['mi-band-2', 'mi-band-5', 'mi-band-6'])('find band on %s', (modelId) => {
  let context;

  beforeEach(async () => {
    context = await createPairedHuamiContext(modelId);
    await context.getAdapter().startFindBand();
    await context.advanceClock(35_000);
  });

  test('continues until it is stopped', () => {
    expect(context.band.state.isFindBandActive).toBe(true);
  });

  test('stopFindBand ends the signal and its timer', async () => {
    await context.awaitTask(context.getAdapter().stopFindBand());

    expect(context.band.state.isFindBandActive).toBe(false);
    expect(context.platform.clock.appTimerCount).toBe(0);
  });

  test('a call emits findBandStopped', async () => {
    await context.sendAlert({ kind: 'call', title: 'Mum' });

    expect(context.events).toEqual([{ type: 'findBandStopped' }]);
  });

  test('stopFindBand does not end a call that began meanwhile', async () => {
    await context.sendAlert({ kind: 'call', title: 'Mum' });

    await context.getAdapter().stopFindBand();

    expect(context.band.state.ringingCall).toMatchObject({ title: 'Mum' });
  });
});

test('rejecting the find-band call on a Mi Band 6 does not emit callRejected', async () => {
  const context = await createPairedHuamiContext('mi-band-6');
  await context.getAdapter().startFindBand();

  await context.performInput({ type: 'rejectCall' });

  expect(context.events).toEqual([{ type: 'findBandStopped' }]);
});

test.each(['mi-band-2', 'mi-band-3', 'mi-band-5', 'mi-band-6'])(
  'an alert reaches %s after arbitrary notifications on every characteristic',
  async (modelId) => {
    const context = await createPairedHuamiContext(modelId);
    const { link, state } = context.band;
    const uuids = fc.constantFrom(...Object.keys(link.session.characteristics));
    const prefixes = fc.constantFrom(
      [],
      [0x16],
      [0x10, 0x0d, 0x01],
      [0x80, 0x01, 0x00, 0x00, 0x01],
    );
    const frames = fc.array(fc.tuple(uuids, prefixes, fc.uint8Array()), { size: 'medium' });

    const property = fc.asyncProperty(frames, async (notifications) => {
      state.listedAlerts = [];
      for (const [uuid, prefix, bytes] of notifications) {
        link.notify(uuid, Uint8Array.of(...prefix, ...bytes));
      }
      await context.advanceClock(10_000);

      await context.sendAlert({ body: 'Lunch?' });

      expect(state.listedAlerts.at(-1)).toMatchObject({ body: 'Lunch?' });
    });
    await fc.assert(property, { seed: 5, numRuns: 30 });
  },
);
