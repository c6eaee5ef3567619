import { fireEvent, screen } from 'expo-router/testing-library';

import { createPairedContext } from '../../../test/create-test-context';
import { advanceApp, renderApp } from '../../../test/render-app';

let context;

beforeEach(async () => {
  context = await createPairedContext({ modelId: 'smart-band-7' });
  await renderApp(context, '/quick-replies');
});

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceApp(context);
}

async function addReply(text) {
  await pressButton('Add reply');
  fireEvent.changeText(screen.getByLabelText('Reply'), text);
  await pressButton('Save');
}

test('a saved reply is listed and written to the band', async () => {
  await addReply('Five minutes');

  expect(screen.getByLabelText('Reorder: Five minutes')).toBeOnTheScreen();
  expect(context.band.state.quickReplies.at(-1)).toBe('Five minutes');
});

test('a reply of 61 characters is refused with its length', async () => {
  await addReply('a'.repeat(61));

  expect(screen.getByText('Shorten it to 60 characters. It has 61 now.')).toBeOnTheScreen();
});

test('Undo restores a deleted reply at its index', async () => {
  await pressButton('Yes');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(context.band.state.quickReplies.slice(0, 3)).toEqual(['OK', 'Yes', 'No']);
});

test("the screen reader's action moves a reply up", async () => {
  const event = { nativeEvent: { actionName: 'moveUp' } };

  fireEvent(screen.getByLabelText('Reorder: Yes'), 'accessibilityAction', event);
  await advanceApp(context);

  expect(context.band.state.quickReplies.slice(0, 2)).toEqual(['Yes', 'OK']);
});
