import { encodeUtf8 } from '../../src/band/bytes';
import type { AppHarness } from '../app-harness';
import { createMemoryFile } from '../fake-platform/fake-files';
import { addSampleAlarms } from './sample-alarms';
import { addSampleBindings } from './sample-bindings';
import { addSampleContacts } from './sample-contacts';
import { addSampleAppRules } from './sample-history';
import { addSampleProfiles } from './sample-profiles';
import { addSampleReminders } from './sample-reminders';

/** Fills each list that a backup holds. */
export function addSampleSetup(harness: AppHarness): void {
  addSampleAppRules(harness);
  addSampleContacts(harness);
  addSampleReminders(harness);
  addSampleAlarms(harness);
  addSampleProfiles(harness);
  addSampleBindings(harness);
}

/** Saves a backup, and returns the text that reached the share sheet. */
export async function exportBackup(harness: AppHarness, includesWebActions = false) {
  const result = await harness.services.backupStore.shareBackup(includesWebActions);
  const sharedFile = harness.platform.files.sharedFiles.at(-1);
  if (result !== 'shared' || !sharedFile) throw new Error(`shareBackup failed: result=${result}`);
  return sharedFile.text;
}

/** Picks a file with `content`, which opens the restore preview or an error. */
export async function pickBackup(harness: AppHarness, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
  const { files } = harness.platform;
  files.nextPickedFile = createMemoryFile('backup.json', bytes);
  await harness.services.backupStore.pickBackup();
  files.nextPickedFile = undefined;
}

export async function restoreBackup(harness: AppHarness, content: string): Promise<void> {
  await pickBackup(harness, content);
  harness.services.backupStore.confirmRestore();
}
