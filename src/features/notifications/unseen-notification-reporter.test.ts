import { buildChatNotification } from '../../../dev/fake-platform/notification-builders';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext, createTestPlatform } from '../../../test/create-test-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { createServices } from '../../services/create-services';

function listStatuses({ historyStore }) {
  return historyStore.listItems().map(({ status }) => status);
}

async function createContextWithUnseenMessage() {
  const context = await createPairedContext();
  await context.platform.process.terminate();
  postSampleMessage(context);
  await context.restartProcess();
  return context;
}

test('a message that was posted while the process was dead is listed as interrupted', async () => {
  const context = await createContextWithUnseenMessage();

  await context.advanceClock(MINUTE_MS);

  expect(listStatuses(context.services)).toEqual(['interrupted']);
});

test('a message that was posted while the listener was unbound is listed as interrupted', async () => {
  const context = await createPairedContext();
  context.platform.notificationListener.isServiceBound = false;

  postSampleMessage(context);
  await context.advanceClock(31 * MINUTE_MS);

  expect(listStatuses(context.services)).toEqual(['interrupted']);
});

test('an unseen message does not alert', async () => {
  const context = await createContextWithUnseenMessage();

  await context.advanceClock(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual([]);
});

test('a message whose event arrives after the start is listed only as sent', async () => {
  const context = await createContextWithUnseenMessage();
  const { activeNotifications, postedNotifications } = context.platform.notificationListener;

  for (const notification of activeNotifications.values()) postedNotifications.emit(notification);
  await context.advanceClock(MINUTE_MS);

  expect(listStatuses(context.services)).toEqual(['sent']);
});

test('an unseen message does not return to a cleared History', async () => {
  const context = await createContextWithUnseenMessage();
  await context.advanceClock(MINUTE_MS);

  context.services.historyStore.clearHistory();
  await context.restartProcess();
  await context.advanceClock(MINUTE_MS);

  expect(listStatuses(context.services)).toEqual([]);
});

test('a message from before the first start is not listed', async () => {
  const platform = createTestPlatform();
  platform.notificationListener.postNotification(buildChatNotification({ postTime: 1 }));

  const services = createServices(platform);
  await platform.clock.advanceTime(MINUTE_MS);

  expect(listStatuses(services)).toEqual([]);
});
