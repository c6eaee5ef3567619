import { bindAction, pressBandKey, SAMPLE_TRACK } from '../../../dev/samples/sample-bindings';
import { createPairedContext } from '../../../test/create-test-context';
import { EMPTY_DRAFT } from './action-draft';

const MUSIC_MODEL_IDS = ['mi-band-4', 'mi-band-6', 'smart-band-7', 'smart-band-8', 'smart-band-10'];

/** Binds each gesture to a broadcast whose action is the gesture's name. */
async function createBoundContext(gestures, options = {}) {
  const context = await createPairedContext(options);
  for (const gesture of gestures) {
    bindAction(context, gesture, { ...EMPTY_DRAFT, type: 'broadcast', intentAction: gesture });
  }
  return context;
}

async function createRelayContext() {
  const context = await createPairedContext({ mode: 'relay' });
  context.services.bindingStore.settings.update({ isRelaySessionEnabled: true });
  return context;
}

function listRunGestures(context) {
  return context.platform.broadcasts.sentBroadcasts.map(({ action }) => action);
}

describe.each([
  { modelId: 'mi-band-2', key: 'button' },
  { modelId: 'smart-band-7', key: 'play' },
])('on $modelId', ({ modelId, key }) => {
  test.each([
    { pressCount: 1, expected: ['singlePress'] },
    { pressCount: 2, expected: ['doublePress'] },
    { pressCount: 3, expected: ['triplePress'] },
    { pressCount: 4, expected: [] },
  ])('$pressCount presses run $expected', async ({ pressCount, expected }) => {
    const gestures = ['singlePress', 'doublePress', 'triplePress'];
    const context = await createBoundContext(gestures, { modelId });

    await pressBandKey(context, key, pressCount);
    await context.advanceClock(1_000);

    expect(listRunGestures(context)).toEqual(expected);
  });

  test('a single press does not wait when no multi-press action is bound', async () => {
    const context = await createBoundContext(['singlePress'], { modelId });

    await pressBandKey(context, key);

    expect(listRunGestures(context)).toEqual(['singlePress']);
  });
});

test('play followed by pause is a double press', async () => {
  const context = await createBoundContext(['doublePress']);

  await pressBandKey(context, 'play');
  await pressBandKey(context, 'pause');
  await context.advanceClock(1_000);

  expect(listRunGestures(context)).toEqual(['doublePress']);
});

test('one press runs only the Play action when a single press is bound too', async () => {
  const context = await createBoundContext(['singlePress', 'musicPlay']);

  await pressBandKey(context, 'play');

  expect(listRunGestures(context)).toEqual(['musicPlay']);
});

test('a press sequence that a disconnection interrupts runs nothing', async () => {
  const context = await createBoundContext(['doublePress', 'triplePress']);

  await pressBandKey(context, 'play', 2);
  context.band.setInRange(false);
  await context.advanceClock(5_000);

  expect(listRunGestures(context)).toEqual([]);
});

test.each(MUSIC_MODEL_IDS)('a key that %s reports twice runs its action once', async (modelId) => {
  const context = await createBoundContext(['musicNext'], { modelId });

  context.band.performInput({ type: 'pressMusicKey', key: 'next' });
  await context.advanceClock(20);
  await pressBandKey(context, 'next');

  expect(listRunGestures(context)).toEqual(['musicNext']);
});

test('a button event that arrives twice is not a double press', async () => {
  const context = await createBoundContext(['singlePress', 'doublePress'], {
    modelId: 'mi-band-2',
  });

  context.band.performInput({ type: 'pressButton' });
  await pressBandKey(context, 'button');
  await context.advanceClock(1_000);

  expect(listRunGestures(context)).toEqual(['singlePress']);
});

test('a binding runs after the process restarts', async () => {
  const context = await createBoundContext(['musicNext']);
  await context.restartProcess();
  await context.advanceClock(10_000);

  await pressBandKey(context, 'next');

  expect(listRunGestures(context)).toEqual(['musicNext']);
});

test('only unbound music keys reach the player', async () => {
  const context = await createBoundContext(['musicNext']);

  for (const key of ['next', 'previous', 'play']) await pressBandKey(context, key);

  expect(context.platform.mediaControl.sentKeys).toEqual(['previous', 'playPause']);
});

test('the key of a disabled binding reaches the player', async () => {
  const context = await createPairedContext();
  const binding = { gesture: 'musicNext', action: { type: 'findPhone' }, isEnabled: false };
  context.services.bindingStore.saveBinding(binding);

  await pressBandKey(context, 'next');

  expect(context.platform.mediaControl.sentKeys).toEqual(['next']);
});

test.each(MUSIC_MODEL_IDS)('volume keys of %s set the phone and band volume', async (modelId) => {
  const context = await createPairedContext({ modelId });
  context.band.performInput({ type: 'setMusicScreen', isOpen: true });
  await context.advanceClock(1_000);

  await pressBandKey(context, 'volumeUp', 3);
  await pressBandKey(context, 'volumeDown');

  expect(context.platform.mediaControl.getVolumePercent()).toBe(70);
  expect(context.band.state.volumePercent).toBe(70);
});

test('on a shared link, unbound keys and volume are left to the official app', async () => {
  const context = await createPairedContext({ hasAuthKey: false });

  for (const key of ['next', 'volumeUp']) await pressBandKey(context, key);

  expect(context.platform.mediaControl.sentKeys).toEqual([]);
  expect(context.platform.mediaControl.getVolumePercent()).toBe(50);
});

test('on a shared link, a bound key runs its action', async () => {
  const context = await createBoundContext(['musicNext'], { hasAuthKey: false });

  await pressBandKey(context, 'next');

  expect(listRunGestures(context)).toEqual(['musicNext']);
});

test('relay mode starts no media session by default', async () => {
  const context = await createPairedContext({ mode: 'relay' });

  bindAction(context, 'musicNext', { type: 'findPhone' });

  expect(context.platform.mediaControl.sessionMetadata).toBeNull();
});

test('a key of the relay session runs its action', async () => {
  const context = await createRelayContext();
  bindAction(context, 'musicNext', { type: 'findPhone' });

  context.platform.mediaControl.sessionKeys.emit('next');

  expect(context.services.findPhoneStore.isActive).toBe(true);
});

test.each(['http', 'webhook', 'speakerRoutine', 'broadcast', 'taskerTask'])(
  'a key of the relay session that is bound to %s goes to the player instead',
  async (type) => {
    const context = await createRelayContext();
    context.platform.httpAdapter = jest.fn();
    const fields = { url: 'https://hooks.example', intentAction: 'a.B', taskName: 'Task' };
    bindAction(context, 'musicNext', { ...EMPTY_DRAFT, ...fields, type });

    context.platform.mediaControl.sessionKeys.emit('next');
    await context.advanceClock();

    expect(context.platform.httpAdapter).not.toHaveBeenCalled();
    expect(context.platform.broadcasts.sentBroadcasts).toEqual([]);
    expect(context.platform.mediaControl.sentKeys).toEqual(['next']);
  },
);

test('the relay session shows the track of the player', async () => {
  const { mediaControl } = (await createRelayContext()).platform;

  mediaControl.setNowPlaying(SAMPLE_TRACK);

  expect(mediaControl.sessionMetadata).toEqual({
    track: 'Harbour Lights',
    artist: 'The Night Ferry',
  });
});

test('the relay session stops when the band changes to direct mode', async () => {
  const context = await createRelayContext();

  await context.pairBand({ mode: 'direct' });

  expect(context.platform.mediaControl.sessionMetadata).toBeNull();
});
