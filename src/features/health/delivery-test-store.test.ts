import { stopListener } from '../../../dev/samples/sample-health';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext } from '../../../test/create-test-context';
import { BandError } from '../../band/band-error';

async function runTest(context) {
  const { deliveryTestStore } = context.services;
  await context.awaitTask(deliveryTestStore.runTest());
  return deliveryTestStore.state;
}

function rejectAlerts({ services }) {
  const error = new BandError('rejected', 'Simulated refusal');
  jest.spyOn(services.bandConnection.adapter, 'sendAlert').mockRejectedValue(error);
}

test('the test notification reaches the band once', async () => {
  const context = await createPairedContext();

  expect(await runTest(context)).toBe('sent');
  expect(listBandAlerts(context)).toEqual(['Health check: Alerts are working']);
});

test('in relay mode the test ends at the official app', async () => {
  const context = await createPairedContext({ mode: 'relay' });

  expect(await runTest(context)).toBe('relayed');
});

test.each([
  ['notPosted', ({ platform }) => platform.permissions.setGranted('postNotifications', false)],
  ['notReceived', stopListener],
  ['notConnected', ({ band }) => band.setInRange(false)],
  ['notAccepted', rejectAlerts],
])('the test stops at %s and leaves no alert queued', async (expectedState, injectFault) => {
  const context = await createPairedContext();
  await injectFault(context);

  expect(await runTest(context)).toBe(expectedState);
  expect(context.services.alertQueue.waitingCount).toBe(0);
});

test('the test removes its notification from the phone', async () => {
  const context = await createPairedContext();

  await runTest(context);

  const { postedNotifications, visibleNotifications } = context.platform.phoneNotifications;
  expect(postedNotifications).toMatchObject([{ channelId: 'health-check' }]);
  expect(visibleNotifications.size).toBe(0);
});
