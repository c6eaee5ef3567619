import fc from 'fast-check';

import { createPairedContext, createTestContext } from '../../test/create-test-context';
import { getUtf8Length } from '../band/text-truncation';

async function createStore(options = {}) {
  return (await createPairedContext(options)).services.bandTextStore;
}

test('a band without emoji receives placeholders', async () => {
  const context = await createPairedContext({ modelId: 'mi-band-5' });

  context.services.alertQueue.enqueueAlert({ kind: 'message', title: 'Maya', body: 'Yes 🌹' });
  await context.advanceClock(5_000);

  expect(context.band.state.receivedAlerts).toMatchObject([{ body: 'Yes [rose]' }]);
});

test('text is unchanged while no band is paired', () => {
  const text = { title: 'Αθήνα', body: '🌹' };

  expect(createTestContext().services.bandTextStore.previewText(text)).toEqual(text);
});

test('with the emoji font, the preview shows the emoji that the encoded text stands for', async () => {
  const store = await createStore();
  store.updateSettings({ hasEmojiFont: true });

  expect(store.encodeText({ title: '', body: '😀' }).body).toBe('\uAF00');
  expect(store.previewText({ title: '', body: '😀' }).body).toBe('😀');
});

test('with the emoji font, Korean is transliterated even if it is marked drawable', async () => {
  const store = await createStore();
  store.updateSettings({ hasEmojiFont: true, drawableScripts: ['korean'] });

  expect(store.encodeText({ title: '', body: '가' }).body).toBe('Ga');
});

test('drawableScripts overrides the default of the model', async () => {
  const store = await createStore();
  store.updateSettings({ drawableScripts: ['greek'] });

  expect(store.encodeText({ title: 'Вера', body: 'Αθήνα' })).toEqual({
    title: 'Vera',
    body: 'Αθήνα',
  });
});

test('the app name is converted like the title', async () => {
  const store = await createStore();

  expect(store.encodeText({ title: '', body: '', appName: 'Αθήνα' }).appName).toBe('Athina');
});

test('a band of another model does not inherit the settings', async () => {
  const context = await createPairedContext({ modelId: 'mi-band-5' });
  context.services.bandTextStore.updateSettings({ hasEmojiFont: true });

  context.replaceBand('mi-band-4');
  await context.pairBand();

  expect(context.services.bandTextStore.font.emojiSupport).toBe('none');
});

test('truncation keeps the logical start of reordered text', async () => {
  const store = await createStore();
  store.updateSettings({ drawableScripts: ['hebrew'], reordersRightToLeft: true });

  const { body } = store.encodeText({ title: '', body: `א${'ב'.repeat(200)}` });

  expect(body).toBe(`${'ב'.repeat(109)}א`);
});

test('relay mode leaves the byte limit to the official app', async () => {
  const store = await createStore({ modelId: 'mi-band-2', mode: 'relay' });
  const text = { title: 'Maya', body: 'A message that is longer than 18 bytes' };

  expect(store.encodeText(text)).toEqual(text);
});

test('relay mode leaves the text direction to the official app', async () => {
  const store = await createStore({ mode: 'relay' });
  store.updateSettings({ drawableScripts: ['hebrew'], reordersRightToLeft: true });

  expect(store.encodeText({ title: '', body: 'שלום' }).body).toBe('שלום');
});

test('encoded text fits every limit after conversion has lengthened it', async () => {
  const store = await createStore({ modelId: 'mi-band-5' });
  const arbitraryText = fc.string({ unit: 'grapheme', maxLength: 256, size: 'max' });

  fc.assert(
    fc.property(arbitraryText, arbitraryText, (title, body) => {
      const encodedText = store.encodeText({ title, body });

      expect(encodedText.title.length).toBeLessThanOrEqual(32);
      expect(getUtf8Length(encodedText.title + encodedText.body)).toBeLessThanOrEqual(220);
    }),
    { seed: 1 },
  );
});
