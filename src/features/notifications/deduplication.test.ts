import { buildNotification } from '../../../dev/fake-platform/notification-builders';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext, createTestContext } from '../../../test/create-test-context';
import { NOTIFICATION_FLAGS } from '../../platform/raw-notification';
import { DAY_MS, MINUTE_MS } from '../../scheduler/durations';

const KEY = '0|com.example.messages|7|null|10100';

let context;
let messages;

beforeEach(async () => {
  context = await createPairedContext({ modelId: 'smart-band-7' });
  context.services.forwardingSettings.update({ newAppDefault: 'on' });
  messages = [];
});

/** Posts the conversation again with one more message, as chat apps do. */
function appendMessage(text, name = 'Maya', fields = {}) {
  messages = [
    ...messages,
    { text, timestamp: context.nowMs, sender: { name, uri: null, key: null } },
  ];
  postSampleMessage(context, { key: KEY, messages, ...fields });
}

async function postNotice(fields, durationMs = MINUTE_MS) {
  const notification = buildNotification({ key: KEY, postTime: context.nowMs, ...fields });
  context.platform.notificationListener.postNotification(notification);
  await context.advanceClock(durationMs);
}

async function removeNotification(durationMs) {
  context.platform.notificationListener.removeNotification(KEY);
  await context.advanceClock(durationMs);
}

async function postBurst(...texts) {
  for (const text of texts) {
    appendMessage(text);
    await context.advanceClock(1_000);
  }
}

test('messages within 5 s of an alert do not alert before the window ends', async () => {
  await postBurst('Eins', 'Zwei', 'Drei');
  await context.advanceClock(1_999);

  expect(listBandAlerts(context)).toEqual(['Maya: Eins']);
});

test('messages within 5 s of an alert become one alert when the window ends', async () => {
  await postBurst('Eins', 'Zwei', 'Drei');
  await context.advanceClock(2_000);

  expect(listBandAlerts(context)).toEqual(['Maya: Eins', 'Maya: Zwei\nDrei']);
});

test('a muted keyword removes only its own message from the held alert', async () => {
  await postBurst('Eins');
  context.services.appRulesStore.updateRule('com.example.messages', { muteKeywords: ['lotto'] });

  await postBurst('Lotto', 'Drei');
  await context.advanceClock(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Maya: Eins', 'Maya: Drei']);
});

test('a held message that is read on the phone does not alert', async () => {
  await postBurst('Eins', 'Zwei');

  await removeNotification(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Maya: Eins']);
});

test('a held message alerts although the app recreates its notification', async () => {
  await postBurst('Eins', 'Zwei');

  await removeNotification(50);
  postSampleMessage(context, { key: KEY, messages });
  await context.advanceClock(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Maya: Eins', 'Maya: Zwei']);
});

test('a held message is delivered after a kill', async () => {
  await postBurst('Eins', 'Zwei');

  await context.restartProcess(MINUTE_MS);
  await context.advanceClock(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Maya: Eins', 'Maya: Zwei']);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
  'a message alerts once if the process dies after %i storage writes',
  async (writeCount) => {
    context.band.setInRange(false);
    await context.advanceClock();
    context.platform.keyValueStorage.remainingWritesBeforeKill = writeCount;
    appendMessage('Eins');
    context.platform.keyValueStorage.remainingWritesBeforeKill = null;

    await context.restartProcess();
    context.band.setInRange(true);
    await context.advanceClock(MINUTE_MS);
    await postBurst('Zwei');

    expect(listBandAlerts(context)).toEqual(['Maya: Eins', 'Maya: Zwei']);
  },
);

test.each([
  ['the same key', KEY],
  ['a new key', '0|com.example.messages|8|null|10100'],
])('a repost under %s does not alert after a restart a day later', async (_, key) => {
  await postBurst('Eins');
  await context.restartProcess(DAY_MS);

  postSampleMessage(context, { key, messages });
  await context.advanceClock(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Maya: Eins']);
});

test('a conversation that is first seen with old history alerts only its new message', async () => {
  const sender = { name: 'Maya', uri: null, key: null };
  messages = [{ text: 'Gestern', timestamp: context.nowMs - DAY_MS, sender }];

  await postBurst('Heute');

  expect(listBandAlerts(context)).toEqual(['Maya: Heute']);
});

test('two group members with the same text and timestamp both alert', async () => {
  appendMessage('Ja', 'Ana', { groupName: 'Chor' });
  appendMessage('Ja', 'Ben', { groupName: 'Chor' });
  await context.advanceClock(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Chor: Ana: Ja', 'Chor: Ben: Ja']);
});

test('an inbox that lists its newest line last alerts only that line', async () => {
  await postNotice({ category: 'email', title: 'Luc', text: 'Facture' });

  await postNotice({ category: 'email', title: '2', textLines: ['Luc : Facture', 'Eve : Devis'] });

  expect(listBandAlerts(context)).toEqual(['Luc: Facture', '2: Eve : Devis']);
});

test('a notice that changes within 5 s alerts once', async () => {
  await postNotice({ title: 'Pedido', text: 'Recibido' }, 2_000);

  await postNotice({ title: 'Pedido', text: 'Confirmado' });

  expect(listBandAlerts(context)).toEqual(['Pedido: Recibido']);
});

test('a daily notice without a timestamp alerts again after its dismissal', async () => {
  const notice = { title: 'Pills', text: 'Now', when: 0, flags: NOTIFICATION_FLAGS.onlyAlertOnce };
  await postNotice(notice);
  await removeNotification(DAY_MS);

  await postNotice(notice);

  expect(listBandAlerts(context)).toEqual(['Pills: Now', 'Pills: Now']);
});

test('a daily notice alerts again after a reboot removed it', async () => {
  const notice = { title: 'Pills', text: 'Now', flags: NOTIFICATION_FLAGS.onlyAlertOnce };
  await postNotice(notice);
  context.platform.notificationListener.activeNotifications.clear();
  await context.restartProcess(DAY_MS);

  await postNotice(notice);

  expect(listBandAlerts(context)).toEqual(['Pills: Now', 'Pills: Now']);
});

test('a summary does not alert after a restart while its child is on the phone', async () => {
  await postNotice({ groupKey: 'inbox', title: 'Luc', text: 'Facture' });
  await context.restartProcess();

  const flags = NOTIFICATION_FLAGS.groupSummary;
  await postNotice({ key: 'summary', groupKey: 'inbox', flags, title: '1 nouveau message' });

  expect(listBandAlerts(context)).toEqual(['Luc: Facture']);
});

test('the stored state holds at most 2,048 notification keys', () => {
  context = createTestContext();
  for (let index = 0; index < 3_000; index += 1) {
    const notification = buildNotification({ key: `0|app|${index}`, title: `Offer ${index}` });
    context.platform.notificationListener.postNotification(notification);
  }

  const buckets = [
    ...context.platform.keyValueStorage.stores.get('seen-notification-keys').values(),
  ];
  const states = buckets.flatMap((bucket) => JSON.parse(bucket).data.states);
  expect(states.length).toBeLessThanOrEqual(2_048);
});
