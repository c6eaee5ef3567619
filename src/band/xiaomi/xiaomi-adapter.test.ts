import { hex } from '@scure/base';

import { connectXiaomiSession, XiaomiTestSession } from '../../../test/xiaomi-test-session';

const NOW_PLAYING = {
  track: 'Aria',
  artist: 'Lumen',
  isPlaying: true,
  positionSeconds: 3,
  durationSeconds: 200,
};

let session;

beforeEach(async () => {
  session = await connectXiaomiSession('SPP v1');
});

afterEach(() => expect(session.band.state.protocolViolations).toEqual([]));

test.each([
  [{ type: 'rejectCall' }, { type: 'callRejected' }],
  [{ type: 'silenceCall' }, { type: 'callSilenced' }],
  [{ type: 'stopFindBand' }, { type: 'findBandStopped' }],
  [{ type: 'reportAlarmEdit' }, { type: 'alarmsChanged' }],
  [{ type: 'reportBattery' }, { type: 'battery', batteryPercent: 82, isCharging: false }],
  [
    { type: 'setFindPhone', isActive: true },
    { type: 'findPhone', isActive: true },
  ],
  [
    { type: 'setMusicScreen', isOpen: true },
    { type: 'musicScreen', isOpen: true },
  ],
  [
    { type: 'dismissAlert', notificationId: 9 },
    { type: 'alertDismissed', notificationId: 9 },
  ],
])('input %j emits %j', async (input, expectedEvent) => {
  await session.performInput(input);

  expect(session.events).toEqual([expectedEvent]);
});

test('each music key emits its own event', async () => {
  const keys = ['play', 'pause', 'next', 'previous', 'volumeUp', 'volumeUp', 'volumeDown'];

  for (const key of keys) await session.performInput({ type: 'pressMusicKey', key });

  expect(session.events.map((event) => event.key)).toEqual(keys);
});

test('volume up at full volume is not reported as volume down', async () => {
  await session.adapter.setMusicInfo({ nowPlaying: null, volumePercent: 100 });

  await session.performInput({ type: 'pressMusicKey', key: 'volumeUp' });

  expect(session.events).toEqual([{ type: 'musicKey', key: 'volumeUp' }]);
});

test.each([
  { title: 'a track', overrides: {} },
  { title: 'a live stream', overrides: { positionSeconds: 1.5, durationSeconds: -1 } },
])('setMusicInfo shows $title', async ({ overrides }) => {
  const nowPlaying = { ...NOW_PLAYING, ...overrides };

  await session.adapter.setMusicInfo({ nowPlaying, volumePercent: 46.7 });

  expect(session.band.state.music).toEqual({ track: 'Aria', artist: 'Lumen', isPlaying: true });
});

test('initialize emits deviceInfo and battery once', async () => {
  session = new XiaomiTestSession();
  await session.authenticate();

  await session.awaitTask(session.adapter.initialize());

  expect(session.events.map((event) => event.type)).toEqual(['deviceInfo', 'battery']);
});

test('initialize repeats the start-up requests whose responses were lost', async () => {
  session = new XiaomiTestSession('SPP v1');
  session.runAtOperation(3, () => (session.band.faults.transformFrame = () => []));
  await session.authenticate();
  session.band.faults.transformFrame = null;

  await session.awaitTask(session.adapter.initialize());

  expect(session.events[0]).toMatchObject({ type: 'deviceInfo', firmwareVersion: '1.3.2' });
});

test('syncTime includes daylight saving west of UTC', async () => {
  session.clock.setTimeZone('America/New_York');
  session.clock.setSystemTime(Date.UTC(2027, 6, 4));

  await session.adapter.syncTime();

  expect(session.band.state.utcOffsetMinutes).toBe(-240);
});

test('setQuickReplies stores no more replies than the band holds', async () => {
  const replies = Array.from({ length: 20 }, (_, index) => `Reply ${index}`);

  await session.adapter.setQuickReplies(replies);

  expect(session.band.state.quickReplies).toEqual(replies.slice(0, 16));
});

test('setQuickReplies only reads the list when nothing changed', async () => {
  await session.adapter.setQuickReplies(['Yes 👍', 'No']);
  session.operations = [];

  await session.adapter.setQuickReplies(['Yes 👍', 'No']);

  expect(session.operations).toHaveLength(1);
});

test('a reply has its emoji back, not the code point of the band', async () => {
  await session.performInput({ type: 'sendReply', notificationId: 7, text: 'Yes \ua009' });

  expect(session.events).toEqual([{ type: 'reply', notificationId: 7, text: 'Yes 👍' }]);
});

test('a reply to a call emits nothing', async () => {
  await session.performInput({ type: 'sendReply', notificationId: 0, text: 'Later' });

  expect(session.events).toEqual([]);
});

test('stopFindPhone ends the search on the band', async () => {
  await session.performInput({ type: 'setFindPhone', isActive: true });

  await session.adapter.stopFindPhone();

  expect(session.band.state.isFindPhoneActive).toBe(false);
});

test('startFindBand rejects on a model without it', async () => {
  session = await connectXiaomiSession(undefined, { modelId: 'smart-band-9-active' });

  await expect(session.adapter.startFindBand()).rejects.toMatchObject({
    code: 'unsupported-operation',
  });
});

test('a request that gets status 1 rejects with unsupported-operation', async () => {
  const plaintextStatusFrame = hex.decode('badcfe01000a0002090208111000a00601ef');
  session.band.faults.transformFrame = () => [plaintextStatusFrame];

  await expect(session.adapter.readAlarms()).rejects.toMatchObject({
    code: 'unsupported-operation',
  });
});

test('an exception from a subscriber is logged and does not reach the link', async () => {
  session.adapter.events.subscribe(() => {
    throw new Error('Subscriber failed');
  });

  await session.performInput({ type: 'rejectCall' });

  expect(session.platform.errorLog.entries).toMatchObject([{ operationName: 'xiaomi:emit-event' }]);
});
