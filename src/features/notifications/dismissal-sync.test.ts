import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext } from '../../../test/create-test-context';
import { MINUTE_MS } from '../../scheduler/durations';

const KEY = '0|com.example.messages|7|null|10100';

let context;
let listener;

beforeEach(async () => {
  context = await createPairedContext({ modelId: 'smart-band-7' });
  listener = context.platform.notificationListener;
});

async function postMessage(text) {
  postSampleMessage(context, { key: KEY, text });
  await context.advanceClock(6_000);
}

async function removeNotification() {
  listener.removeNotification(KEY);
  await context.advanceClock();
}

test.each([
  { dismissOnBand: true, expectedCount: 0 },
  { dismissOnBand: false, expectedCount: 1 },
])('dismissOnBand=$dismissOnBand leaves $expectedCount on the band', async (row) => {
  context.services.forwardingSettings.update({ dismissOnBand: row.dismissOnBand });
  await postMessage('Hello');

  await removeNotification();

  expect(context.band.state.listedAlerts).toHaveLength(row.expectedCount);
});

test.each([
  { dismissOnPhone: true, isActive: false },
  { dismissOnPhone: false, isActive: true },
])('dismissOnPhone=$dismissOnPhone leaves the notification active: $isActive', async (row) => {
  context.services.forwardingSettings.update({ dismissOnPhone: row.dismissOnPhone });
  await postMessage('Hello');

  const [{ notificationId }] = context.band.state.listedAlerts;
  context.band.performInput({ type: 'dismissAlert', notificationId });
  await context.advanceClock();

  expect(listener.activeNotifications.has(KEY)).toBe(row.isActive);
});

test('a queued message that was dismissed is not sent on reconnection', async () => {
  context.band.setInRange(false);
  await postMessage('Hello');

  await removeNotification();
  context.band.setInRange(true);
  await context.advanceClock(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual([]);
});

test('a queued message whose notification is recreated is sent on reconnection', async () => {
  context.band.setInRange(false);
  await postMessage('Hello');
  const notification = listener.activeNotifications.get(KEY);

  await removeNotification();
  listener.postNotification(notification);
  context.band.setInRange(true);
  await context.advanceClock(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Maya: Hello']);
});

test('every queued message of a recreated conversation is sent on reconnection', async () => {
  context.band.setInRange(false);
  const sender = { name: 'Maya', uri: null, key: null };
  const messages = ['One', 'Two'].map((text, index) => ({
    text,
    timestamp: context.nowMs + index,
    sender,
  }));
  postSampleMessage(context, { key: KEY, messages: messages.slice(0, 1) });
  postSampleMessage(context, { key: KEY, messages });
  await context.advanceClock(MINUTE_MS);

  await removeNotification();
  postSampleMessage(context, { key: KEY, messages });
  context.band.setInRange(true);
  await context.advanceClock(5 * MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Maya: One\nTwo']);
});

test.each([
  { burstState: 'merged into one waiting alert', delayMs: MINUTE_MS },
  { burstState: 'held for the duplicate window', delayMs: 1_000 },
])('a recreated chat loses no message that was $burstState', async ({ delayMs }) => {
  context.band.setInRange(false);
  const sender = { name: 'Maya', uri: null, key: null };
  const messages = [];
  for (const text of ['One', 'Two', 'Three']) {
    messages.push({ text, timestamp: context.nowMs + messages.length, sender });
    postSampleMessage(context, { key: KEY, messages: [...messages] });
  }
  await context.advanceClock(delayMs);

  await removeNotification();
  postSampleMessage(context, { key: KEY, messages });
  context.band.setInRange(true);
  await context.advanceClock(5 * MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Maya: One\nTwo\nThree']);
});
