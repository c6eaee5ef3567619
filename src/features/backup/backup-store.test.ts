import {
  addSampleSetup,
  exportBackup,
  pickBackup,
  restoreBackup,
} from '../../../dev/samples/sample-backup';
import { addProfile } from '../../../dev/samples/sample-profiles';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { buildReminder } from '../../../dev/samples/sample-reminders';
import { readBackedUpRecords } from '../../../test/backup-records';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext, createTestContext } from '../../../test/create-test-context';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';

function createBackupText(setUp) {
  const source = createTestContext();
  setUp(source);
  return exportBackup(source, true);
}

function addReminder({ services }, fields) {
  services.reminderStore.saveReminder(buildReminder(fields));
}

test('the preview lists what is added, changed and removed', async () => {
  const context = createTestContext();
  for (const title of ['Deleted', 'Edited', 'Unchanged']) addReminder(context, { title });
  const backupText = await exportBackup(context);
  context.services.reminderStore.deleteReminder('deleted');
  addReminder(context, { title: 'Edited', isEnabled: false });
  addReminder(context, { title: 'Created' });

  await pickBackup(context, backupText);

  expect(context.services.backupStore.restorePlan.changes).toEqual([
    { category: 'reminders', type: 'added', label: 'Deleted' },
    { category: 'reminders', type: 'changed', label: 'Edited' },
    { category: 'reminders', type: 'removed', label: 'Created' },
  ]);
});

test('the preview writes nothing', async () => {
  const backupText = await createBackupText(addSampleSetup);
  const context = createTestContext();
  await context.advanceClock();
  const { writeCount } = context.platform.keyValueStorage;

  await pickBackup(context, backupText);

  expect(context.services.backupStore.restorePlan.changes).not.toEqual([]);
  expect(context.platform.keyValueStorage.writeCount).toBe(writeCount);
});

test('a restored reminder alerts in place of the one that it removed', async () => {
  const context = await createPairedContext();
  addReminder(context, { title: 'Removed' });
  const backupText = await createBackupText((source) => addReminder(source, { title: 'Restored' }));

  await restoreBackup(context, backupText);
  await context.advanceClock(HOUR_MS);

  expect(listBandAlerts(context)).toEqual([expect.stringContaining('Restored')]);
});

test('restored alarms are written to the connected band', async () => {
  const context = await createPairedContext({ modelId: 'smart-band-7' });
  const backupText = await createBackupText(addSampleSetup);

  await restoreBackup(context, backupText);
  await context.advanceClock(MINUTE_MS);

  expect(context.band.state.alarms.size).toBe(JSON.parse(backupText).stores.alarms.length);
});

test('a restored profile becomes active at once', async () => {
  const context = createTestContext();

  await restoreBackup(context, await createBackupText(addSampleSetup));

  expect(context.services.profileStore.activeProfile.name).toBe('Work');
});

test('a restored VIP contact applies to the next message', async () => {
  const context = await createPairedContext();
  context.services.pauseStore.pauseAlerts(null);
  postSampleMessage(context, { text: 'Before' });
  await context.advanceClock(MINUTE_MS);
  const backupText = await createBackupText(({ services: { contactsStore } }) => {
    contactsStore.addContact({ contactId: '1', displayName: 'Maya', phoneNumbers: [] });
    contactsStore.updateRule('1', { isVip: true });
  });

  await restoreBackup(context, backupText);
  postSampleMessage(context, { text: 'After' });
  await context.advanceClock(MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Maya: After']);
});

describe('an interrupted restore', () => {
  async function openPreview(backupText) {
    const context = createTestContext();
    addReminder(context, { title: 'Previous', scheduledAt: '2027-01-12T10:30' });
    addProfile(context, { name: 'Previous' });
    await context.advanceClock();
    await pickBackup(context, backupText);
    return context;
  }

  function readState(context) {
    const { profileStore, reminderStore } = context.services;
    return {
      records: readBackedUpRecords(context),
      activeProfile: profileStore.activeProfile,
      nextOccurrence: reminderStore.nextOccurrence,
    };
  }

  test.each([
    ['replaces records', addSampleSetup],
    ['only removes records', () => undefined],
  ])('that %s is all or nothing, whichever write the kill precedes', async (_, setUp) => {
    const backupText = await createBackupText(setUp);
    const reference = await openPreview(backupText);
    const previousState = readState(reference);
    reference.platform.keyValueStorage.writeCount = 0;
    reference.services.backupStore.confirmRestore();
    const { writeCount } = reference.platform.keyValueStorage;
    const restoredState = readState(reference);
    expect(restoredState).not.toEqual(previousState);

    for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
      const context = await openPreview(backupText);
      context.platform.keyValueStorage.remainingWritesBeforeKill = writeIndex;

      context.services.backupStore.confirmRestore();
      await context.restartProcess();

      expect(readState(context)).toEqual(writeIndex === 0 ? previousState : restoredState);
    }
  });
});

test('a completed restore does not undo a later edit at the next start', async () => {
  const context = createTestContext();
  await restoreBackup(context, await createBackupText(addSampleSetup));
  addReminder(context, { title: 'Later' });

  await context.restartProcess();

  expect(readBackedUpRecords(context).reminders).toHaveProperty('later');
});
