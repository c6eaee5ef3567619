import { stopListener } from '../../../dev/samples/sample-health';
import { createPairedContext, createTestPlatform } from '../../../test/create-test-context';
import { AppHarness } from '../../../dev/app-harness';
import { HOUR_MS } from '../../scheduler/durations';

const isOutageNotice = ({ title }) => title === "Alerts aren't reaching your band";

function listPostedNotices({ platform }) {
  return platform.phoneNotifications.postedNotifications.filter(isOutageNotice);
}

function listVisibleNotices({ platform }) {
  return [...platform.phoneNotifications.visibleNotifications.values()].filter(isOutageNotice);
}

async function setAccess(context, isGranted) {
  context.platform.permissions.setGranted('notificationAccess', isGranted);
  await context.advanceClock(HOUR_MS);
}

function changeBandKey({ band }) {
  band.authKey = new Uint8Array(16);
  band.dropLink();
}

test.each([
  ['revoked access', (context) => setAccess(context, false), 'allow notification access'],
  ['a stopped listener', stopListener, 'stopped passing notifications'],
  ['a refused key', changeBandKey, "didn't accept the key"],
  [
    'a revoked Bluetooth permission',
    ({ platform }) => platform.permissions.setGranted('bluetooth', false),
    'Nearby devices',
  ],
])('%s is notified once, also across a restart', async (_, injectFault, expectedText) => {
  const context = await createPairedContext();

  await injectFault(context);
  await context.advanceClock(HOUR_MS);
  await context.restartProcess();
  await context.advanceClock(HOUR_MS);

  expect(listPostedNotices(context)).toMatchObject([
    { body: expect.stringContaining(expectedText) },
  ]);
  expect(listVisibleNotices(context)).toHaveLength(1);
});

test.each([
  ['a band out of range', ({ band }) => band.setInRange(false)],
  ['Bluetooth switched off', ({ platform }) => platform.bluetooth.setEnabled(false)],
  ["the owner's disconnection", ({ services }) => services.bandConnection.disconnect()],
  [
    'a listener that the watchdog restarts',
    ({ platform }) => {
      platform.notificationListener.isServiceBound = false;
      platform.notificationListener.recoveryMethod = 'restart';
    },
  ],
])('%s is not notified', async (_, changeState) => {
  const context = await createPairedContext();

  changeState(context);
  await context.advanceClock(HOUR_MS);

  expect(listPostedNotices(context)).toEqual([]);
});

test('access that was never granted is not notified', async () => {
  const platform = createTestPlatform();
  platform.permissions.grantedNames.delete('notificationAccess');
  const context = new AppHarness(platform);

  await context.pairBand();
  await context.advanceClock(HOUR_MS);

  expect(listPostedNotices(context)).toEqual([]);
});

test('granting access again withdraws the notice', async () => {
  const context = await createPairedContext();
  await setAccess(context, false);

  await setAccess(context, true);

  expect(listVisibleNotices(context)).toEqual([]);
});

test('pairing with the new key withdraws the notice', async () => {
  const context = await createPairedContext();
  changeBandKey(context);
  await context.advanceClock(HOUR_MS);

  await context.pairBand();

  expect(listVisibleNotices(context)).toEqual([]);
});

test('a second outage is notified again', async () => {
  const context = await createPairedContext();
  await setAccess(context, false);
  await setAccess(context, true);

  await setAccess(context, false);

  expect(listPostedNotices(context)).toHaveLength(2);
});
