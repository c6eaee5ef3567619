import { quarantineRecord, stopListener } from '../../../dev/samples/sample-health';
import { createPairedContext } from '../../../test/create-test-context';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';
import { listFixActions } from './health-fixes';

const revokePermission =
  (name) =>
  ({ platform }) =>
    platform.permissions.setGranted(name, false);

async function applyFix(context, checkId) {
  const [fixAction] = listFixActions(checkId, context.services, jest.fn());
  fixAction.onPress();
  await context.advanceClock(MINUTE_MS);
}

test.each(['direct', 'relay'])('a working phone in %s mode has no problem', async (mode) => {
  const { services } = await createPairedContext({ mode });

  expect(services.healthStore).toMatchObject({ problemCount: 0, bannerCheckId: null });
});

describe.each([
  ['notificationAccess', revokePermission('notificationAccess')],
  ['bluetooth', revokePermission('bluetooth')],
  ['batteryExemption', revokePermission('batteryExemption')],
  ['exactAlarms', revokePermission('exactAlarms')],
  ['postNotifications', revokePermission('postNotifications')],
  ['bluetooth', ({ platform }) => platform.bluetooth.setEnabled(false)],
  ['pause', ({ services }) => services.pauseStore.pauseAlerts(null)],
  ['band', ({ services }) => services.bandConnection.disconnect()],
  [
    'listener',
    async (context) => {
      await stopListener(context);
      await context.advanceClock(MINUTE_MS);
      context.platform.notificationListener.recoveryMethod = 'restart';
    },
  ],
])('a fault in the %s check (%#)', (checkId, injectFault) => {
  test('counts as one problem', async () => {
    const context = await createPairedContext();

    await injectFault(context);

    expect(context.services.healthStore.problemCount).toBe(1);
  });

  test('is resolved by its button', async () => {
    const context = await createPairedContext();
    await injectFault(context);

    await applyFix(context, checkId);

    expect(context.services.healthStore.overallStatus).toBe('passed');
  });
});

test('a listener restart that fails leads to the notification access page', async () => {
  const context = await createPairedContext();
  await stopListener(context);
  await applyFix(context, 'listener');

  await applyFix(context, 'listener');

  expect(context.platform.permissions.requestedNames).toEqual(['notificationAccess']);
});

test.each([
  ['listener', stopListener],
  ['storage', quarantineRecord],
  ['watchdog', (context) => context.restartProcess(5 * HOUR_MS)],
])('the banner reports a fault in the %s check', async (checkId, injectFault) => {
  const context = await createPairedContext();

  await injectFault(context);

  expect(context.services.healthStore.bannerCheckId).toBe(checkId);
});

test('the banner leaves revoked access to the permission banner', async () => {
  const context = await createPairedContext();

  context.platform.permissions.setGranted('notificationAccess', false);
  await context.advanceClock(HOUR_MS);

  expect(context.services.healthStore.bannerCheckId).toBeNull();
});

test('acknowledging a damaged record keeps it in quarantine', async () => {
  const context = await createPairedContext();
  await quarantineRecord(context);
  const { database, healthStore } = context.services;

  healthStore.acknowledgeDamagedRecords();

  expect(healthStore.results.storage).toBe('storageIntact');
  expect(database.quarantine.recordCount).toBe(1);
});
