import { REMINDERS } from '../../src/features/reminders/reminder';
import type { AppHarness } from '../app-harness';
import { addSampleSetup, exportBackup, pickBackup } from '../samples/sample-backup';
import { bindAction, buildHttpAction } from '../samples/sample-bindings';
import { addManyReminders, buildReminder } from '../samples/sample-reminders';
import type { Scenario } from './scenario';

/** Saves a backup of the sample setup, applies `changeSetup`, and opens the backup's preview. */
async function openPreview(harness: AppHarness, changeSetup?: (harness: AppHarness) => void) {
  addSampleSetup(harness);
  const backupText = await exportBackup(harness);
  changeSetup?.(harness);
  await pickBackup(harness, backupText);
}

function editSetup({ services }: AppHarness): void {
  services.database.openCollection(REMINDERS).remove('vitamins');
  services.database.openCollection(REMINDERS).remove('drink-water');
  services.reminderStore.saveReminder(buildReminder({ title: 'Book flights' }));
  services.contactsStore.removeRule('2');
  services.contactsStore.updateRule('1', { isVip: false });
  services.forwardingSettings.update({ skipWhilePhoneInUse: true });
}

function moveWebAction(harness: AppHarness): void {
  harness.services.bindingStore.removeBinding('musicNext');
  bindAction(harness, 'doublePress', buildHttpAction({ name: 'Porch light' }));
}

const route = '/backup';

export const scenarios: Scenario[] = [
  { name: 'backup-empty', route },
  { name: 'backup-filled', route, setUp: addSampleSetup },
  {
    name: 'backup-with-web-actions',
    route,
    setUp: addSampleSetup,
    getSteps: (t) => [{ press: t('backup.webActions.include') }],
  },
  {
    name: 'restore-loading',
    route,
    setUp: ({ platform }) => {
      platform.files.pickFile = () => new Promise(() => undefined);
    },
    getSteps: (t) => [{ press: t('backup.pick') }],
  },
  { name: 'restore-preview', route, setUp: (harness) => openPreview(harness, editSetup) },
  { name: 'restore-web-actions', route, setUp: (harness) => openPreview(harness, moveWebAction) },
  {
    name: 'restore-long',
    route,
    setUp: (harness) => openPreview(harness, () => addManyReminders(harness, 300)),
  },
  { name: 'restore-identical', route, setUp: (harness) => openPreview(harness) },
  {
    name: 'restore-done',
    route,
    setUp: (harness) => openPreview(harness, editSetup),
    getSteps: (t) => [{ press: t('backup.restore') }],
  },
  {
    name: 'restore-damaged',
    route,
    setUp: async (harness) => pickBackup(harness, (await exportBackup(harness)).slice(0, 200)),
  },
];
