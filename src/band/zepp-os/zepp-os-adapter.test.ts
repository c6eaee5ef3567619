import fc from 'fast-check';

import { connectZeppOsAdapter } from '../../../test/connect-zepp-os-adapter';
import { FrameEncoder } from '../huami-2021/frame-encoder';

const NOTIFY_UUID = '00000017-0000-3512-2118-0009af100700';
const HOUR_MS = 3_600_000;

let session;
let adapter;
let band;
let clock;

beforeEach(async () => {
  session = await connectZeppOsAdapter();
  ({ adapter, band, clock } = session);
});

afterEach(() => {
  expect(band.state.protocolViolations).toEqual([]);
});

describe('session', () => {
  test('authenticate takes 7 requests besides the read after subscribing', () => {
    const linkRequests = session.operations.filter(({ type }) => type !== 'write');

    expect(linkRequests.map(({ type }) => type)).toEqual(['subscribe', 'read', 'requestMtu']);
    expect(session.listFirstFrames()).toHaveLength(5);
  });

  test('the first handshake command is repeated if its reply is lost', async () => {
    band.faults.transformFrame = (frame) => (frame[3] === 1 ? [] : [frame]);

    const { countMessages } = await connectZeppOsAdapter(session.platform);

    expect(countMessages(0x82)).toBe(3);
  });

  test('a handshake beside the official app fails as a conflict, not as a wrong key', async () => {
    band.isOfficialAppConnected = true;

    await expect(connectZeppOsAdapter(session.platform)).rejects.toMatchObject({
      code: 'official-app-conflict',
    });
  });

  test('a message under the key of another app fails the session', async () => {
    session.dropBandMessages(0x82);
    band.setOfficialAppConnected(true);

    band.performInput({ type: 'rejectCall' });
    await clock.advanceTime(0);

    expect(session.events).toMatchObject([{ error: { code: 'official-app-conflict' } }]);
  });

  test('a lost link rejects a pending request with disconnected', async () => {
    session.dropBandMessages(0x29);
    const request = adapter.readBattery();
    await clock.advanceTime(0);

    band.dropLink();

    await expect(request).rejects.toMatchObject({ code: 'disconnected' });
  });

  test('dispose cancels every timer', async () => {
    band.performInput({ type: 'setMusicScreen', isOpen: true });
    await session.awaitTask(adapter.startFindBand());

    band.dropLink();

    expect(clock.appTimerCount).toBe(0);
  });

  test('requests still succeed after arbitrary messages on any service endpoint', async () => {
    const encoder = new FrameEncoder();
    const payloads = fc.tuple(fc.nat(0x15), fc.uint8Array({ maxLength: 24 }));
    const property = fc.asyncProperty(fc.nat(0x47), payloads, async (endpoint, [opcode, rest]) => {
      const message = { endpoint, payload: Uint8Array.of(opcode, ...rest), isEncrypted: false };
      session.link.notify(NOTIFY_UUID, ...encoder.encodeMessage(message, 247));
      await clock.advanceTime(0);

      expect(await session.awaitTask(adapter.readBattery())).toMatchObject({ batteryPercent: 82 });
    });
    await fc.assert(property, { seed: 7, numRuns: 1000 });
  });
});

test.each([
  { input: { type: 'rejectCall' }, expected: { type: 'callRejected' } },
  { input: { type: 'silenceCall' }, expected: { type: 'callSilenced' } },
  { input: { type: 'reportAlarmEdit' }, expected: { type: 'alarmsChanged' } },
  { input: { type: 'stopFindBand' }, expected: { type: 'findBandStopped' } },
  { input: { type: 'reportBattery' }, expected: { type: 'battery', batteryPercent: 82 } },
  { input: { type: 'pressMusicKey', key: 'next' }, expected: { type: 'musicKey', key: 'next' } },
  { input: { type: 'connectOfficialApp' }, expected: { error: { code: 'official-app-conflict' } } },
  {
    input: { type: 'setFindPhone', isActive: true },
    expected: { type: 'findPhone', isActive: true },
  },
  {
    input: { type: 'dismissAlert', notificationId: 9 },
    expected: { type: 'alertDismissed', notificationId: 9 },
  },
  {
    input: { type: 'sendReply', notificationId: 9, text: 'Später 👍' },
    expected: { type: 'reply', notificationId: 9, text: 'Später 👍' },
  },
])('$input.type emits one event when its frame arrives twice', async ({ input, expected }) => {
  band.faults.transformFrame = (frame) => [frame, frame];

  band.performInput(input);
  await clock.advanceTime(0);

  expect(session.events).toMatchObject([expected]);
});

describe('quick replies', () => {
  test('setQuickReplies replaces the stored list', async () => {
    band.state.quickReplies = ['One', 'Two', 'Three'];

    await session.awaitTask(adapter.setQuickReplies(['Yes', 'Später 👍']));

    expect(band.state.quickReplies).toEqual(['Yes', 'Später 👍']);
  });

  test('setQuickReplies only reads if the band holds the same list', async () => {
    band.state.quickReplies = ['Yes', 'No'];

    await session.awaitTask(adapter.setQuickReplies(['Yes', 'No']));

    expect(session.countMessages(0x13)).toBe(1);
  });
});

describe('alarms and reminders', () => {
  function setReminder(title) {
    const reminder = { slotIndex: 3, scheduledAt: clock.getNowMs() + HOUR_MS, title };
    return session.awaitTask(adapter.setReminder(reminder));
  }

  test('readAlarms omits slots 8 and 9', async () => {
    const alarm = { hour: 6, minute: 45, weekdayMask: 31, isEnabled: true, isSmart: true };
    for (const slotIndex of [7, 8, 9]) band.state.alarms.set(slotIndex, { ...alarm, slotIndex });

    const slots = await session.awaitTask(adapter.readAlarms());

    expect(slots).toEqual([{ ...alarm, slotIndex: 7, hasTime: true }]);
  });

  test('setReminder updates an occupied slot', async () => {
    await setReminder('Tea');

    await setReminder('Stretch');

    expect(await session.awaitTask(adapter.readReminders())).toEqual({
      slotCount: 50,
      reminders: [{ slotIndex: 3, scheduledAt: clock.getNowMs() + HOUR_MS, title: 'Stretch' }],
    });
  });

  test('the band fires a reminder while it is out of range', async () => {
    await setReminder('Tea');
    band.setInRange(false);

    await clock.advanceTime(HOUR_MS);

    expect(band.state.receivedAlerts).toMatchObject([{ kind: 'nativeReminder', title: 'Tea' }]);
  });

  test('a deleted reminder does not fire', async () => {
    await setReminder('Tea');

    await session.awaitTask(adapter.deleteReminder(3));
    await clock.advanceTime(HOUR_MS);

    expect(band.state.receivedAlerts).toEqual([]);
  });

  test('deleteReminder succeeds for an empty slot', async () => {
    await expect(session.awaitTask(adapter.deleteReminder(3))).resolves.toBeUndefined();
  });
});

describe('music and find', () => {
  test('setMusicInfo waits until a music screen that has just opened accepts it', async () => {
    const music = { track: 'Aurora', artist: 'Söhne', isPlaying: true };
    const nowPlaying = { ...music, album: '', positionSeconds: 5, durationSeconds: 200 };
    band.performInput({ type: 'setMusicScreen', isOpen: true });
    await clock.advanceTime(0);

    await session.awaitTask(adapter.setMusicInfo({ nowPlaying, volumePercent: 60 }));

    expect(band.state).toMatchObject({ music, volumePercent: 60 });
  });

  test('the band still signals after its pattern has ended', async () => {
    await session.awaitTask(adapter.startFindBand());

    await clock.advanceTime(35_000);

    expect(band.state.isFindBandActive).toBe(true);
  });

  test.each([
    { device: 'phone', stopSignal: () => adapter.stopFindBand() },
    { device: 'band', stopSignal: () => band.performInput({ type: 'stopFindBand' }) },
  ])('the signal does not restart after a stop on the $device', async ({ stopSignal }) => {
    await session.awaitTask(adapter.startFindBand());

    await stopSignal();
    await clock.advanceTime(15_000);

    expect(band.state.isFindBandActive).toBe(false);
  });

  test('stopFindPhone ends the search on the band', async () => {
    band.performInput({ type: 'setFindPhone', isActive: true });

    await session.awaitTask(adapter.stopFindPhone());

    expect(band.state.isFindPhoneActive).toBe(false);
  });
});
