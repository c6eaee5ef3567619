import { ZodError } from 'zod';

import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { createPairedContext } from '../../../test/create-test-context';
import { MINUTE_MS } from '../../scheduler/durations';

const KEY = '0|com.example.messages|7|null|10100';

let context;
let store;

beforeEach(async () => {
  context = await createPairedContext({ modelId: 'smart-band-7' });
  store = context.services.quickRepliesStore;
});

async function postMessage(fields = {}) {
  postSampleMessage(context, { key: KEY, ...fields });
  await context.advanceClock(MINUTE_MS);
}

async function replyToFirstAlert() {
  const [{ notificationId }] = context.band.state.receivedAlerts;
  context.band.performInput({ type: 'sendReply', notificationId, text: 'On my way' });
  await context.advanceClock(MINUTE_MS);
}

test('the band receives the default replies after pairing', () => {
  expect(context.band.state.quickReplies.slice(0, 4)).toEqual(['OK', 'Yes', 'No', 'On my way']);
});

test('a moved reply is written to the band at its new index', async () => {
  store.moveReply(2, 0);
  await context.advanceClock();

  expect(context.band.state.quickReplies.slice(0, 3)).toEqual(['No', 'OK', 'Yes']);
});

test('a reply that is added out of range is written on reconnection', async () => {
  context.band.setInRange(false);
  store.saveReply({ text: 'Five minutes' });

  context.band.setInRange(true);
  await context.advanceClock(MINUTE_MS);

  expect(context.band.state.quickReplies.at(-1)).toBe('Five minutes');
});

test('a band without quick replies is not asked to store them', async () => {
  context = await createPairedContext({ modelId: 'mi-band-5' });

  context.services.quickRepliesStore.saveReply({ text: 'Five minutes' });
  await context.advanceClock();

  expect(context.platform.errorLog.entries).toEqual([]);
});

test('saveReply collapses the spacing and line ends of pasted text', () => {
  store.saveReply({ text: '  See you\r\nsoon ' });

  expect(store.replies.at(-1).text).toBe('See you soon');
});

test.each(['  ', 'a'.repeat(61)])('saveReply refuses the text "%s"', (text) => {
  expect(() => store.saveReply({ text })).toThrow(ZodError);
});

test('saveReply refuses a 17th reply', () => {
  while (store.replies.length < 16) store.saveReply({ text: 'a'.repeat(60) });

  expect(() => store.saveReply({ text: 'One more' })).toThrow(ZodError);
});

test.each([
  ['at once', () => undefined],
  ['after a restart', () => context.restartProcess()],
  ['after a newer message in the chat', () => postMessage({ text: 'Hello?' })],
])("a reply reaches the alert's chat %s", async (_, changeState) => {
  await postMessage();
  await changeState();

  await replyToFirstAlert();

  expect(context.platform.notificationListener.sentReplies).toEqual([
    { key: KEY, text: 'On my way' },
  ]);
});

test.each([
  ['is gone', () => context.platform.notificationListener.removeNotification(KEY)],
  ['shows another chat', () => postMessage({ senderName: 'Boss' })],
  ['shows a group with the same name', () => postMessage({ senderName: 'Ben', groupName: 'Maya' })],
  ['has no reply action', () => postMessage({ actions: [] })],
])('a reply is unavailable if the notification %s', async (_, changeNotification) => {
  await postMessage();
  await changeNotification();

  await replyToFirstAlert();

  expect(context.platform.notificationListener.sentReplies).toEqual([]);
  expect(context.band.state.receivedAlerts.at(-1).title).toBe('Reply unavailable');
});

test('a reply is not sent if a notification without a chat name shows another text', async () => {
  await postMessage({ messages: [], title: 'Messages', text: 'Maya: Lunch?' });
  await postMessage({ messages: [], title: 'Messages', text: 'Boss: Where are you?' });

  await replyToFirstAlert();

  expect(context.platform.notificationListener.sentReplies).toEqual([]);
});
