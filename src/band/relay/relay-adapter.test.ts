import { createPairedContext, createTestContext } from '../../../test/create-test-context';

async function relayMessage() {
  const context = await createPairedContext({ mode: 'relay' });
  context.services.alertQueue.enqueueAlert({ kind: 'message', title: 'Maya', body: 'Lunch?' });
  await context.advanceClock();
  return context;
}

test('the official app forwards a relayed alert to the band', async () => {
  const { band } = await relayMessage();

  expect(band.state.receivedAlerts).toMatchObject([{ title: 'Maya', body: 'Lunch?' }]);
});

test('relay mode opens no Bluetooth link', async () => {
  const { band } = await relayMessage();

  expect(band.link).toBeNull();
});

test('a relay notification is removed after delivery', async () => {
  const context = await relayMessage();

  await context.advanceClock(30_000);

  expect(context.platform.phoneNotifications.visibleNotifications.size).toBe(0);
});

test('callEnded removes the notification of the ringing call', async () => {
  const context = await createPairedContext({ mode: 'relay' });
  context.services.alertQueue.enqueueAlert({ kind: 'call', title: 'Maya' });
  await context.advanceClock();

  context.services.alertQueue.enqueueAlert({ kind: 'callEnded' });
  await context.advanceClock();

  expect(context.platform.phoneNotifications.visibleNotifications.size).toBe(0);
});

test('pairing in relay mode fails without the official app', async () => {
  const context = createTestContext();
  context.platform.installedApps.packageIds.clear();

  await expect(context.pairBand({ mode: 'relay' })).rejects.toMatchObject({
    code: 'official-app-missing',
  });
});
