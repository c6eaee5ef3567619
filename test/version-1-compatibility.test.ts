import { AppHarness } from '../dev/app-harness';
import { restoreBackup } from '../dev/samples/sample-backup';
import { Database } from '../src/storage/database';
import { readBackedUpRecords } from './backup-records';
import { createTestContext, createTestPlatform } from './create-test-context';
import backupFile from './fixtures/version-1/backup.json';
import storageDump from './fixtures/version-1/storage.json';

function createPlatformWithDump() {
  const platform = createTestPlatform({ modelId: 'smart-band-7', startTime: backupFile.createdAt });
  for (const [name, entries] of Object.entries(storageDump)) {
    platform.keyValueStorage.stores.set(name, new Map(Object.entries(entries)));
  }
  return platform;
}

/** The definition of each store that the current code opens, by name. */
function collectDefinitions() {
  const openCollection = jest.spyOn(Database.prototype, 'openCollection');
  createTestContext();
  const definitions = openCollection.mock.calls.map(([definition]) => definition);
  openCollection.mockRestore();
  return new Map(definitions.map((definition) => [definition.name, definition]));
}

async function createRestoredContext() {
  const context = createTestContext({ startTime: backupFile.createdAt });
  await restoreBackup(context, JSON.stringify(backupFile));
  return context;
}

const definitions = collectDefinitions();
const storeNames = Object.keys(storageDump).filter((name) => name !== 'quarantine');

test.each(storeNames)('every version 1 record of %s opens', (name) => {
  const database = new Database(createPlatformWithDump().keyValueStorage);

  const records = database.openCollection(definitions.get(name)).getAll();

  expect(records).toHaveLength(Object.keys(storageDump[name]).length);
});

test('the app runs on the version 1 storage with no error and nothing quarantined', async () => {
  const context = new AppHarness(createPlatformWithDump());

  await context.advanceClock(3_600_000);

  expect(context.platform.errorLog.entries).toEqual([]);
  expect(context.services.database.quarantine.recordCount).toBe(0);
});

test('the version 1 backup restores every record', async () => {
  const records = readBackedUpRecords(await createRestoredContext());

  for (const [name, envelopes] of Object.entries(backupFile.stores)) {
    expect(Object.keys(records[name])).toHaveLength(envelopes.length);
  }
});

test('the version 1 backup and storage give the same settings', async () => {
  const storageContext = new AppHarness(createPlatformWithDump());

  const restoredContext = await createRestoredContext();

  expect(readBackedUpRecords(restoredContext)).toEqual(readBackedUpRecords(storageContext));
});
