import { createMemoryFile } from '../../../dev/fake-platform/fake-files';
import {
  addSampleSetup,
  exportBackup,
  pickBackup,
  restoreBackup,
} from '../../../dev/samples/sample-backup';
import { readBackedUpRecords } from '../../../test/backup-records';
import { createTestContext } from '../../../test/create-test-context';
import { createAppRule } from '../../rules/app-rule';

const source = createTestContext();
let backupText = '';

beforeAll(async () => {
  addSampleSetup(source);
  backupText = await exportBackup(source, true);
});

function editFile(text, applyEdit) {
  const file = JSON.parse(text);
  applyEdit(file);
  return JSON.stringify(file);
}

test.each([
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['no whitespace', (text) => JSON.stringify(JSON.parse(text))],
])('a backup saved with %s restores the same records', async (_, convertText) => {
  const context = createTestContext();

  await restoreBackup(context, convertText(backupText));

  expect(readBackedUpRecords(context)).toEqual(readBackedUpRecords(source));
});

test.each([
  ['no content', 'empty', () => ''],
  ['other JSON', 'not-a-backup', () => '{"version": 1}'],
  ['UTF-16 encoding', 'not-utf8', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['a missing end', 'damaged', (text) => text.slice(0, -10)],
])('a file with %s is refused as %s', async (_, errorCode, convertText) => {
  const context = createTestContext();

  await pickBackup(context, convertText(backupText));

  expect(context.services.backupStore.restoreState).toEqual({ status: 'failed', errorCode });
});

test.each([
  ['a later format version', 'newer-version', (file) => (file.version = 2)],
  ['a later record version', 'newer-version', (file) => (file.stores.alarms[0].version = 99)],
  ['an unknown store', 'newer-version', (file) => (file.stores.workouts = [])],
  ['no stores', 'invalid-value', (file) => delete file.stores],
  ['an invalid record', 'invalid-value', (file) => (file.stores.alarms[0].data.time = '25:00')],
  ['a duplicate id', 'invalid-value', (file) => file.stores.alarms.push(file.stores.alarms[0])],
])('a backup with %s is refused as %s', async (_, errorCode, applyEdit) => {
  const context = createTestContext();

  await pickBackup(context, editFile(backupText, applyEdit));

  expect(context.services.backupStore.restoreState).toEqual({ status: 'failed', errorCode });
});

test('a file over 20 MB is refused without being read', async () => {
  const { platform, services } = createTestContext();
  const readBytes = jest.fn();
  const file = createMemoryFile('large.json', new Uint8Array());
  platform.files.nextPickedFile = { ...file, sizeBytes: 20 * 1024 * 1024 + 1, readBytes };

  await services.backupStore.pickBackup();

  expect(services.backupStore.restoreState).toEqual({ status: 'failed', errorCode: 'too-large' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a backup that would be too large to restore is not shared', async () => {
  const { services } = createTestContext();
  const label = 'x'.repeat(20 * 1024 * 1024);
  services.appRulesStore.saveRule(createAppRule({ packageId: 'a.b', label, isMessagingApp: true }));

  expect(await services.backupStore.shareBackup(false)).toBe('too-large');
});

test('a store that the backup lacks keeps its records', async () => {
  const context = createTestContext();
  context.services.appearanceSettings.update({ theme: 'dark' });

  await restoreBackup(
    context,
    editFile(backupText, (file) => delete file.stores['appearance-settings']),
  );

  expect(context.services.backupStore.restoreState.status).toBe('restored');
  expect(context.services.appearanceSettings.get().theme).toBe('dark');
});

test("the picked file's temporary copy is deleted", async () => {
  const context = createTestContext();

  await pickBackup(context, backupText);

  expect(context.platform.files.temporaryUris.size).toBe(0);
});
