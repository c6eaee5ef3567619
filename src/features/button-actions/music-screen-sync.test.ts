import { bindAction, SAMPLE_TRACK } from '../../../dev/samples/sample-bindings';
import { createPairedContext } from '../../../test/create-test-context';

async function setMusicScreen(context, isOpen) {
  context.band.performInput({ type: 'setMusicScreen', isOpen });
  await context.advanceClock(1_000);
}

async function setTrack(context, fields = {}) {
  context.platform.mediaControl.setNowPlaying({ ...SAMPLE_TRACK, ...fields });
  await context.advanceClock(1_000);
}

describe.each(['mi-band-4', 'mi-band-6', 'smart-band-7', 'smart-band-9'])('on %s', (modelId) => {
  test('the music screen shows the current track when it opens', async () => {
    const context = await createPairedContext({ modelId });
    bindAction(context, 'musicNext', { type: 'findPhone' });
    await setTrack(context);

    await setMusicScreen(context, true);

    expect(context.band.state.music).toEqual({
      track: 'Harbour Lights',
      artist: 'The Night Ferry',
      isPlaying: true,
    });
  });

  test('the music screen names the bound actions when nothing plays', async () => {
    const context = await createPairedContext({ modelId });
    bindAction(context, 'musicNext', { type: 'findPhone' });
    bindAction(context, 'doublePress', { type: 'taskerTask', taskName: 'Lights' });

    await setMusicScreen(context, true);

    expect(context.band.state.music.track).toBe('Next: Find phone, 2x: Lights');
  });
});

test('an open music screen follows a change of track', async () => {
  const context = await createPairedContext();
  await setMusicScreen(context, true);

  await setTrack(context, { track: 'Low Tide' });

  expect(context.band.state.music.track).toBe('Low Tide');
});

test('an open music screen follows a change of the bindings', async () => {
  const context = await createPairedContext();
  await setMusicScreen(context, true);

  bindAction(context, 'musicPlay', { type: 'findPhone' });
  await context.advanceClock(1_000);

  expect(context.band.state.music.track).toBe('Play: Find phone');
});

test('a closed music screen receives no track', async () => {
  const context = await createPairedContext();
  await setTrack(context);
  await setMusicScreen(context, true);
  await setMusicScreen(context, false);

  await setTrack(context, { track: 'Low Tide' });

  expect(context.band.state.music.track).toBe('Harbour Lights');
});

test('a change of only the position writes nothing to the band', async () => {
  const context = await createPairedContext();
  await setTrack(context);
  await setMusicScreen(context, true);
  const recordOperation = jest.fn();
  context.band.operations.subscribe(recordOperation);

  await setTrack(context, { positionSeconds: 43 });

  expect(recordOperation).not.toHaveBeenCalled();
});

test('on a shared link, the track is left to the official app', async () => {
  const context = await createPairedContext({ hasAuthKey: false });
  await setTrack(context);

  await setMusicScreen(context, true);

  expect(context.band.state.music).toBeNull();
});
