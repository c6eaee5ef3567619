import { buildNotification } from '../../../dev/fake-platform/notification-builders';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { createPairedContext } from '../../../test/create-test-context';

let context;

beforeEach(async () => {
  context = await createPairedContext({ modelId: 'mi-band-5' });
  context.services.forwardingSettings.update({ newAppDefault: 'on' });
});

async function postNotice(fields) {
  const notification = buildNotification({ postTime: context.nowMs, text: 'Hello', ...fields });
  context.platform.notificationListener.postNotification(notification);
  await context.advanceClock(6_000);
}

async function postMessage(packageId) {
  postSampleMessage(context, { packageId });
  await context.advanceClock(6_000);
}

function listIconIds() {
  return context.band.state.receivedAlerts.map(({ iconId }) => iconId);
}

test.each([
  { packageId: 'com.example.chat', expected: 'message' },
  { packageId: 'com.whatsapp', expected: 'whatsapp' },
])('a message from $packageId has the built-in icon $expected', async ({ packageId, expected }) => {
  await postMessage(packageId);

  expect(listIconIds()).toEqual([expected]);
});

test.each([
  { category: 'email', expected: 'mail' },
  { category: null, expected: 'app' },
])('category $category from an app without a logo has the icon $expected', async (row) => {
  await postNotice({ packageId: 'com.example.other', category: row.category });

  expect(listIconIds()).toEqual([row.expected]);
});

test('a chat app that first posted a notice has the speech bubble from its first message', async () => {
  await postNotice({ packageId: 'com.example.chat' });

  await postMessage('com.example.chat');

  expect(listIconIds()).toEqual(['app', 'message']);
});
